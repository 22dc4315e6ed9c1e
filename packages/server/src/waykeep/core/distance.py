"""Great-circle distance, for coordinates that are not in the database."""

from math import asin, cos, radians, sin, sqrt
from typing import Protocol

EARTH_RADIUS_METERS = 6_371_000
METERS_PER_DEGREE = EARTH_RADIUS_METERS * radians(1)


class Position(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def calculate_distance_meters(start: Position, end: Position) -> float:
    lat_haversine = sin(radians(end.lat - start.lat) / 2) ** 2
    lng_haversine = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_haversine + cos(radians(start.lat)) * cos(radians(end.lat)) * lng_haversine
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(haversine, 1)))
