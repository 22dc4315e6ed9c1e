from collections import Counter, defaultdict

from waykeep.features.hazards.models import HazardType
from waykeep.features.routing.engine import get_covering_graph_id, reserve_routing_capacity
from waykeep.features.routing.hazard_avoidance import (
    AssessedRoute,
    RouteHazard,
    compute_fastest_route,
    find_route_with_fewer_hazards,
)
from waykeep.features.routing.schemas import (
    RouteHazardCounts,
    RouteKind,
    RouteRequest,
    RouteResponse,
)
from waykeep.gateways.routing import Route, RouteParameters


@reserve_routing_capacity()
def compute_routes(request: RouteRequest) -> list[RouteResponse]:
    graph_id = get_covering_graph_id(request.origin, request.destination)
    parameters = RouteParameters(
        request.origin, request.destination, request.mode, request.heading_degrees
    )
    fastest = compute_fastest_route(graph_id, parameters)
    alternative = find_route_with_fewer_hazards(graph_id, parameters, fastest)
    # The engine minimises a cost that includes turn penalties, so a detour can take less time.
    if alternative and alternative.route.duration_seconds <= fastest.route.duration_seconds:
        fastest, alternative = alternative, None
    responses = [build_route_response(RouteKind.FASTEST, fastest, avoided_hazards=set())]
    if alternative:
        avoided_hazards = fastest.hazards - alternative.hazards
        responses.append(
            build_route_response(RouteKind.FEWER_HAZARDS, alternative, avoided_hazards)
        )
    return responses


def build_route_response(
    kind: RouteKind, assessed: AssessedRoute, avoided_hazards: set[RouteHazard]
) -> RouteResponse:
    route = assessed.route
    return RouteResponse(
        kind=kind,
        distance_meters=route.distance_meters,
        duration_seconds=route.duration_seconds,
        main_street_name=find_main_street_name(route),
        polyline=route.polyline,
        steps=route.steps,
        passed_hazards=count_hazards(assessed.hazards),
        avoided_hazards=count_hazards(avoided_hazards),
    )


def find_main_street_name(route: Route) -> str | None:
    meters_by_name: dict[str, float] = defaultdict(float)
    for step in route.steps:
        if step.street_name:
            meters_by_name[step.street_name] += step.distance_meters
    return max(meters_by_name, key=lambda name: meters_by_name[name], default=None)


def count_hazards(hazards: set[RouteHazard]) -> RouteHazardCounts:
    counts = Counter(hazard.kind for hazard in hazards)
    return RouteHazardCounts(
        pothole_count=counts[HazardType.POTHOLE],
        crash_count=counts[HazardType.CRASH],
        other_count=counts[HazardType.OTHER],
        hotspot_count=counts["hotspot"],
    )
