from collections.abc import Collection, Sequence
from pathlib import Path
from uuid import UUID

import polyline

from waykeep.core.distance import calculate_distance_meters
from waykeep.core.geometry import Coordinates
from waykeep.gateways.routing import (
    POLYLINE_PRECISION,
    Maneuver,
    Route,
    RouteParameters,
    RouteStep,
    TravelEstimate,
    TripMode,
)

METERS_PER_SECOND_BY_MODE = {TripMode.DRIVE: 10.0, TripMode.BUS: 8.0, TripMode.WALK: 1.4}


def estimate_straight_line(
    origin: Coordinates, destination: Coordinates, mode: TripMode
) -> TravelEstimate:
    distance_meters = calculate_distance_meters(origin, destination)
    duration_seconds = distance_meters / METERS_PER_SECOND_BY_MODE[mode]
    return TravelEstimate(distance_meters, duration_seconds, end=destination)


def build_step(
    maneuver: Maneuver, start_index: int, travel: TravelEstimate, instruction: str
) -> RouteStep:
    return RouteStep(
        maneuver=maneuver,
        start_index=start_index,
        distance_meters=travel.distance_meters,
        duration_seconds=travel.duration_seconds,
        street_name=None,
        roundabout_exit_number=None,
        instruction=instruction,
        spoken_instruction=instruction,
    )


class FakeRoutingService:
    """Returns a straight-line route with steps."""

    def __init__(self) -> None:
        self.graph_ids: set[UUID] = set()

    def build_graph(self, graph_id: UUID, roads_path: Path, drives_on_right: bool) -> None:
        self.graph_ids.add(graph_id)

    def has_graph(self, graph_id: UUID) -> bool:
        return graph_id in self.graph_ids

    def delete_other_graphs(self, retained_graph_ids: Collection[UUID]) -> None:
        self.graph_ids.intersection_update(retained_graph_ids)

    def compute_route(self, graph_id: UUID, parameters: RouteParameters) -> Route:
        origin, destination = parameters.origin, parameters.destination
        travel = estimate_straight_line(origin, destination, parameters.mode)
        lats, lngs = (origin.lat, destination.lat), (origin.lng, destination.lng)
        return Route(
            distance_meters=travel.distance_meters,
            duration_seconds=travel.duration_seconds,
            polyline=polyline.encode(list(zip(lats, lngs, strict=True)), POLYLINE_PRECISION),
            corners=((min(lngs), min(lats)), (max(lngs), max(lats))),
            steps=[
                build_step(Maneuver.DEPART, 0, travel, "Head towards your destination"),
                build_step(
                    Maneuver.ARRIVE, 1, TravelEstimate(0, 0, destination), "You have arrived"
                ),
            ],
        )

    def estimate_travel(
        self,
        graph_id: UUID,
        origin: Coordinates,
        destinations: Sequence[Coordinates],
        mode: TripMode,
    ) -> list[TravelEstimate | None]:
        return [estimate_straight_line(origin, point, mode) for point in destinations]
