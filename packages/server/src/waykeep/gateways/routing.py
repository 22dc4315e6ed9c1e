"""The routing interface."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from pathlib import Path
from typing import Protocol
from uuid import UUID

from valhalla.midgard.utils import decode_polyline

from waykeep.core.geometry import Coordinates, LngLat

# A route starts and ends on the nearest road, if that is within this distance.
MAX_SNAP_DISTANCE_METERS = 1000
# Decimal places of the coordinates in an encoded polyline.
POLYLINE_PRECISION = 6


class TripMode(StrEnum):
    DRIVE = "drive"
    BUS = "bus"
    WALK = "walk"


class Maneuver(StrEnum):
    DEPART = "depart"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slightLeft"
    LEFT = "left"
    SHARP_LEFT = "sharpLeft"
    U_TURN_LEFT = "uTurnLeft"
    SLIGHT_RIGHT = "slightRight"
    RIGHT = "right"
    SHARP_RIGHT = "sharpRight"
    U_TURN_RIGHT = "uTurnRight"
    KEEP_LEFT = "keepLeft"
    KEEP_RIGHT = "keepRight"
    EXIT_LEFT = "exitLeft"
    EXIT_RIGHT = "exitRight"
    MERGE = "merge"
    ROUNDABOUT = "roundabout"
    FERRY = "ferry"
    STAIRS = "stairs"
    ELEVATOR = "elevator"
    ARRIVE = "arrive"


# Not frozen, which would triple the time to build the steps of a route.
@dataclass(slots=True)
class RouteStep:
    """A maneuver at point `start_index` of the polyline, and the travel to the next maneuver."""

    maneuver: Maneuver
    start_index: int
    distance_meters: float
    duration_seconds: float
    street_name: str | None
    roundabout_exit_number: int | None
    instruction: str
    # Contains no distance, so that the app can add one in the user's units.
    spoken_instruction: str


@dataclass(frozen=True)
class Route:
    distance_meters: float
    duration_seconds: float
    polyline: str
    # The south-west and north-east corners of the polyline's bounding box, to about 0.1 m.
    corners: tuple[LngLat, LngLat]
    steps: list[RouteStep]

    @cached_property
    def geometry(self) -> list[LngLat]:
        positions: list[LngLat] = decode_polyline(self.polyline, POLYLINE_PRECISION)
        return positions


@dataclass(frozen=True)
class AreaPenalty:
    """An extra cost for each road within `radius_meters` of a point."""

    center: Coordinates
    radius_meters: float
    penalty_seconds: float


@dataclass(frozen=True)
class RouteParameters:
    origin: Coordinates
    destination: Coordinates
    mode: TripMode
    # The direction of travel at the origin, clockwise from north.
    heading_degrees: float | None = None
    penalties: Sequence[AreaPenalty] = ()


@dataclass(frozen=True)
class TravelEstimate:
    distance_meters: float
    duration_seconds: float
    # The point of a road that is nearest to the destination, at any distance from it.
    end: Coordinates


class NoRouteError(Exception):
    """The graph does not connect the points in the requested mode."""


class OutsideGraphError(Exception):
    """The graph has no road near one of the points."""


class MissingGraphError(Exception):
    """This host has not built the graph."""


class GraphBuildError(Exception):
    """The engine could not build a graph from the roads."""


class RoutingService(Protocol):
    """Routes on the graph of one imported region. A graph never changes once it is built."""

    def build_graph(self, graph_id: UUID, roads_path: Path, drives_on_right: bool) -> None:
        """Build from an OpenStreetMap PBF file that has a country boundary around its roads."""

    def has_graph(self, graph_id: UUID) -> bool: ...

    def delete_other_graphs(self, retained_graph_ids: Collection[UUID]) -> None: ...

    def compute_route(self, graph_id: UUID, parameters: RouteParameters) -> Route: ...

    def estimate_travel(
        self,
        graph_id: UUID,
        origin: Coordinates,
        destinations: Sequence[Coordinates],
        mode: TripMode,
    ) -> list[TravelEstimate | None]:
        """Return one estimate per destination, or None for one that is unreachable."""
