"""Bounding boxes and paths, and the SQL conditions that select the rows in them.

The conditions take bound parameters, because building a statement costs more than executing it.
"""

import math
import struct
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain
from typing import Any

from sqlalchemy import ColumnElement, Double, LargeBinary, bindparam, func, or_, select

from waykeep.core.distance import METERS_PER_DEGREE, Position
from waykeep.core.geometry import WGS84_SRID, LngLat
from waykeep.features.hazards.models import LocationColumns

# PostGIS then measures on a sphere, as calculate_distance_meters does.
USE_SPHEROID = False
# A short section has a small bounding box, which makes the spatial index selective.
SEGMENTS_PER_SECTION = 16
# The subquery hides the parameter from the planner, which would otherwise plan each execution.
PATH_WKB = select(bindparam("path_wkb", type_=LargeBinary)).scalar_subquery()
PATH_GEOMETRY = func.ST_GeomFromWKB(PATH_WKB, WGS84_SRID)
PATH_LINES = func.ST_Dump(PATH_GEOMETRY).table_valued("geom")
PATH_SECTIONS = select(func.geography(PATH_LINES.c.geom).label("line")).cte("path_sections")
# Byte order, geometry type and element count.
WKB_HEADER = struct.Struct("<BII")
WKB_LITTLE_ENDIAN = 1
WKB_LINE_STRING = 2
WKB_MULTI_LINE_STRING = 5


def wrap_longitude(lng: float) -> float:
    return lng if -180 <= lng <= 180 else (lng + 180) % 360 - 180


@dataclass(frozen=True)
class BoundingBox:
    """Crosses the antimeridian if `west > east`, or if a longitude exceeds ±180."""

    west: float
    south: float
    east: float
    north: float

    @classmethod
    def from_points(cls, points: Sequence[LngLat]) -> "BoundingBox":
        lngs, lats = zip(*points, strict=True)
        return cls(min(lngs), min(lats), max(lngs), max(lats))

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

    def encloses(self, other: "BoundingBox") -> bool:
        """Neither box may cross the antimeridian."""
        return (self.west <= other.west and other.east <= self.east) and (
            self.south <= other.south and other.north <= self.north
        )

    def overlaps(self, other: "BoundingBox") -> bool:
        """Neither box may cross the antimeridian."""
        return (self.west <= other.east and other.west <= self.east) and (
            self.south <= other.north and other.south <= self.north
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


def split_path(path: Sequence[LngLat]) -> list[Sequence[LngLat]]:
    start_indexes = range(0, len(path) - 1, SEGMENTS_PER_SECTION)
    return [path[index : index + SEGMENTS_PER_SECTION + 1] for index in start_indexes]


def build_path_parameters(path: Sequence[LngLat]) -> dict[str, bytes]:
    """Return the parameters of PATH_SECTIONS for a path of 2 or more points."""
    sections = split_path(path)
    parts = [WKB_HEADER.pack(WKB_LITTLE_ENDIAN, WKB_MULTI_LINE_STRING, len(sections))]
    for section in sections:
        parts.append(WKB_HEADER.pack(WKB_LITTLE_ENDIAN, WKB_LINE_STRING, len(section)))
        parts.append(struct.pack(f"<{2 * len(section)}d", *chain.from_iterable(section)))
    return {"path_wkb": b"".join(parts)}


def build_distance_condition(
    geography: Any, other_geography: Any, distance_meters: float | ColumnElement[float]
) -> ColumnElement[bool]:
    return func.ST_DWithin(geography, other_geography, distance_meters, USE_SPHEROID)
