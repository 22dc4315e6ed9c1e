"""The hazards on a route, and the search for an alternative that passes fewer."""

from dataclasses import dataclass, replace
from typing import Literal
from uuid import UUID

from waykeep.core.concurrency import run_concurrently
from waykeep.core.distance import calculate_distance_meters
from waykeep.core.geometry import Coordinates
from waykeep.features.hazards.area_snapshot import AreaSnapshot, load_area_snapshot
from waykeep.features.hazards.areas import BoundingBox
from waykeep.features.hazards.models import HazardType
from waykeep.features.hazards.search import list_hazards_along_path
from waykeep.features.routing.engine import compute_route
from waykeep.gateways.routing import AreaPenalty, Route, RouteParameters, TripMode

MAX_EXTRA_DURATION_RATIO = 0.25
MIN_ALLOWED_EXTRA_SECONDS = 180
MAX_ATTEMPT_COUNT = 3
MAX_PENALTY_COUNT = 100
# One hotspot stands for at least three crashes.
HOTSPOT_WEIGHT = 3
AREA_MARGIN_RATIO = 0.5
MIN_AREA_MARGIN_METERS = 1000


@dataclass(frozen=True)
class RouteHazard:
    id: UUID
    kind: HazardType | Literal["hotspot"]
    lat: float
    lng: float
    # 0 stands for the nearest road only.
    radius_meters: float = 0
    weight: int = 1


@dataclass(frozen=True)
class AssessedRoute:
    route: Route
    hazards: set[RouteHazard]

    @property
    def hazard_weight(self) -> int:
        return sum(hazard.weight for hazard in self.hazards)


def list_relevant_types(mode: TripMode) -> set[HazardType]:
    return set(HazardType) - {HazardType.POTHOLE} if mode is TripMode.WALK else set(HazardType)


def estimate_route_area(parameters: RouteParameters) -> BoundingBox:
    """Return a box that most routes between the two points stay in."""
    origin, destination = parameters.origin, parameters.destination
    box = BoundingBox.from_points([(origin.lng, origin.lat), (destination.lng, destination.lat)])
    margin_meters = calculate_distance_meters(origin, destination) * AREA_MARGIN_RATIO
    return box.expand(max(margin_meters, MIN_AREA_MARGIN_METERS))


def load_route_snapshot(parameters: RouteParameters) -> AreaSnapshot | None:
    return load_area_snapshot(estimate_route_area(parameters), list_relevant_types(parameters.mode))


def is_route_clear(route: Route, snapshot: AreaSnapshot) -> bool:
    """Test the bounding box first, which needs no decoding of the polyline."""
    box = BoundingBox.from_points(route.corners)
    return snapshot.is_box_clear(box) or snapshot.is_path_clear(route.geometry)


def compute_fastest_route(graph_id: UUID, parameters: RouteParameters) -> AssessedRoute:
    """Load the area's hazards while the engine works, so that a clear route waits for no query."""
    route, snapshot = run_concurrently(
        lambda: compute_route(graph_id, parameters), lambda: load_route_snapshot(parameters)
    )
    if snapshot and is_route_clear(route, snapshot):
        return AssessedRoute(route, hazards=set())
    return assess_route(route, parameters.mode)


def compute_detour(graph_id: UUID, parameters: RouteParameters) -> AssessedRoute:
    return assess_route(compute_route(graph_id, parameters), parameters.mode)


def assess_route(route: Route, mode: TripMode) -> AssessedRoute:
    found = list_hazards_along_path(route.geometry)
    types = list_relevant_types(mode)
    hazards = {
        RouteHazard(hazard.id, hazard.type, hazard.lat, hazard.lng)
        for hazard in found.hazards
        if hazard.type in types
    }
    hotspots = {
        RouteHazard(spot.id, "hotspot", spot.lat, spot.lng, spot.radius_meters, HOTSPOT_WEIGHT)
        for spot in found.hotspots
    }
    return AssessedRoute(route, hazards | hotspots)


def find_route_with_fewer_hazards(
    graph_id: UUID, parameters: RouteParameters, fastest: AssessedRoute
) -> AssessedRoute | None:
    """Return a route that takes at most 25% or 3 minutes longer, whichever is larger."""
    fastest_seconds = fastest.route.duration_seconds
    allowed_extra_seconds = max(
        fastest_seconds * MAX_EXTRA_DURATION_RATIO, MIN_ALLOWED_EXTRA_SECONDS
    )
    best = fastest
    known_hazards = set(fastest.hazards)
    # The first attempt lets a single hazard justify the longest allowed detour.
    seconds_per_weight = allowed_extra_seconds
    for _ in range(MAX_ATTEMPT_COUNT):
        if not best.hazards:
            break
        penalties = build_penalties(known_hazards, seconds_per_weight)
        candidate = compute_detour(graph_id, replace(parameters, penalties=penalties))
        extra_seconds = candidate.route.duration_seconds - fastest_seconds
        if extra_seconds > allowed_extra_seconds:
            # Below the price per hazard of this detour, the engine chooses a shorter one.
            avoided_weight = max(fastest.hazard_weight - candidate.hazard_weight, 1)
            seconds_per_weight = min(seconds_per_weight, extra_seconds / avoided_weight) / 2
            continue
        if candidate.hazard_weight < best.hazard_weight:
            best = candidate
        if candidate.hazards <= known_hazards:
            break
        # The detour has hazards of its own, which the next attempt avoids as well.
        known_hazards |= candidate.hazards
    return None if best is fastest else best


def build_penalties(hazards: set[RouteHazard], seconds_per_weight: float) -> list[AreaPenalty]:
    heaviest_first = sorted(hazards, key=lambda hazard: (-hazard.weight, hazard.id))
    return [
        AreaPenalty(
            center=Coordinates(lat=hazard.lat, lng=hazard.lng),
            radius_meters=hazard.radius_meters,
            penalty_seconds=hazard.weight * seconds_per_weight,
        )
        for hazard in heaviest_first[:MAX_PENALTY_COUNT]
    ]
