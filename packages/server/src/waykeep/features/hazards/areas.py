"""Bounding boxes and paths, and the SQL conditions that select the rows in them.

The conditions take bound parameters, because building a statement costs more than executing it.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Double, Text, bindparam, func, or_, select

from waykeep.core.distance import METERS_PER_DEGREE, Position
from waykeep.core.geometry import WGS84_SRID
from waykeep.features.hazards.models import LocationColumns

# PostGIS then measures on a sphere, as calculate_distance_meters does.
USE_SPHEROID = False
# A short section has a small bounding box, which makes the spatial index selective.
SEGMENTS_PER_SECTION = 16
PATH_SECTIONS = select(
    func.ST_GeogFromText(func.unnest(bindparam("lines", type_=ARRAY(Text)))).label("line")
).subquery()


def wrap_longitude(lng: float) -> float:
    return lng if -180 <= lng <= 180 else (lng + 180) % 360 - 180


@dataclass(frozen=True)
class BoundingBox:
    """Crosses the antimeridian if `west > east`, or if a longitude exceeds ±180."""

    west: float
    south: float
    east: float
    north: float

    @property
    def width_degrees(self) -> float:
        difference = self.east - self.west
        return min(difference, 360) if difference >= 0 else difference % 360

    def list_longitude_ranges(self) -> list[tuple[float, float]]:
        if self.width_degrees == 360:
            return [(-180, 180)]
        west, east = wrap_longitude(self.west), wrap_longitude(self.east)
        return [(west, east)] if west <= east else [(west, 180), (-180, east)]

    def expand(self, margin_meters: float) -> "BoundingBox":
        lat_margin = margin_meters / METERS_PER_DEGREE
        south, north = max(self.south - lat_margin, -90), min(self.north + lat_margin, 90)
        lng_margin = min(lat_margin / math.cos(math.radians(max(-south, north))), 180)
        east = self.west + self.width_degrees
        return BoundingBox(self.west - lng_margin, south, east + lng_margin, north)

    def contains(self, position: Position) -> bool:
        return self.south <= position.lat <= self.north and any(
            west <= position.lng <= east for west, east in self.list_longitude_ranges()
        )

    @property
    def range_count(self) -> int:
        return len(self.list_longitude_ranges())

    def build_parameters(self) -> dict[str, float]:
        parameters = {"south": self.south, "north": self.north}
        for index, (west, east) in enumerate(self.list_longitude_ranges()):
            parameters |= {f"west_{index}": west, f"east_{index}": east}
        return parameters


def build_box_condition(model: type[LocationColumns], range_count: int) -> ColumnElement[bool]:
    """Execute it with `build_parameters` of a box that has this `range_count`."""
    conditions = []
    for index in range(range_count):
        names = (f"west_{index}", "south", f"east_{index}", "north")
        bounds: list[ColumnElement[float]] = [bindparam(name, type_=Double()) for name in names]
        conditions.append(model.geometry.bool_op("&&")(func.ST_MakeEnvelope(*bounds, WGS84_SRID)))
    return or_(*conditions)


def build_path_parameters(path: Sequence[Position]) -> dict[str, list[str]]:
    """Return the parameters of PATH_SECTIONS for a path of 2 or more points."""
    points = [f"{position.lng} {position.lat}" for position in path]
    lines = [
        f"LINESTRING({','.join(points[index : index + SEGMENTS_PER_SECTION + 1])})"
        for index in range(0, len(points) - 1, SEGMENTS_PER_SECTION)
    ]
    return {"lines": lines}


def build_distance_condition(
    geography: Any, other_geography: Any, distance_meters: float | ColumnElement[float]
) -> ColumnElement[bool]:
    return func.ST_DWithin(geography, other_geography, distance_meters, USE_SPHEROID)
