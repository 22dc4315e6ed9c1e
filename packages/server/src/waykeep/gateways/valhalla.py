"""Routes computed in-process by Valhalla."""

import shutil
from collections import defaultdict
from collections.abc import Collection, Hashable, Iterator, Sequence
from contextlib import suppress
from itertools import batched
from pathlib import Path
from typing import Any
from uuid import UUID

from valhalla import ValhallaError
from valhalla.midgard.utils import decode_polyline

from waykeep.core.concurrency import run_on_native_thread
from waykeep.core.config import Settings
from waykeep.core.geometry import Coordinates
from waykeep.gateways.routing import (
    MAX_SNAP_DISTANCE_METERS,
    AreaPenalty,
    NoRouteError,
    OutsideGraphError,
    Route,
    RouteParameters,
    TravelEstimate,
    TripMode,
)
from waykeep.gateways.valhalla_actors import Action, ActorPool
from waykeep.gateways.valhalla_graphs import build_graph_directory
from waykeep.gateways.valhalla_responses import parse_matrix, parse_route

COSTINGS_BY_MODE = {TripMode.DRIVE: "auto", TripMode.BUS: "bus", TripMode.WALK: "pedestrian"}
MAX_PENALIZED_ROAD_COUNT = 100
LOCATE_BATCH_SIZE = 5
WALKING_SPEED_KMH = 5

NO_EDGE_NEAR_LOCATION_ERROR_CODE = 171
# Distance limit exceeded, unconnected regions, unreachable location, no path.
NO_ROUTE_ERROR_CODES = {154, 170, 441, 442}
UNMATCHED_SHAPE_ERROR_CODE = 233


# A GeoJSON feature.
CostFactor = dict[str, Any]


class UnmatchedShapeError(Exception):
    """The shape of a cost factor matches no road of the graph."""


def build_shape_key(graph_id: UUID, request: dict[str, Any], factor: CostFactor) -> Hashable:
    return graph_id, request["costing"], tuple(factor["geometry"]["coordinates"])


def format_location(point: Coordinates, **options: float) -> dict[str, float]:
    return {"lat": point.lat, "lon": point.lng, **options}


def build_route_request(parameters: RouteParameters) -> dict[str, Any]:
    origin, destination = (
        format_location(point, search_cutoff=MAX_SNAP_DISTANCE_METERS)
        for point in (parameters.origin, parameters.destination)
    )
    if parameters.heading_degrees is not None:
        origin["heading"] = round(parameters.heading_degrees)
    return {
        "locations": [origin, destination],
        "costing": COSTINGS_BY_MODE[parameters.mode],
    }


def build_matrix_request(
    origin: Coordinates, destinations: Sequence[Coordinates], mode: TripMode
) -> dict[str, Any]:
    return {
        "sources": [format_location(origin, search_cutoff=MAX_SNAP_DISTANCE_METERS)],
        # No cutoff, because one destination without a road would fail the whole request.
        "targets": [format_location(point) for point in destinations],
        "costing": COSTINGS_BY_MODE[mode],
    }


class ValhallaRoutingService:
    def __init__(self, settings: Settings) -> None:
        self.graphs_directory = settings.data_directory / "graphs"
        self.actor_pool = ActorPool()
        self.unmatched_shape_keys: set[Hashable] = set()

    def get_graph_directory(self, graph_id: UUID) -> Path:
        return self.graphs_directory / str(graph_id)

    def build_graph(self, graph_id: UUID, roads_path: Path, drives_on_right: bool) -> None:
        build_graph_directory(self.get_graph_directory(graph_id), roads_path, drives_on_right)

    def has_graph(self, graph_id: UUID) -> bool:
        return self.get_graph_directory(graph_id).is_dir()

    def delete_other_graphs(self, retained_graph_ids: Collection[UUID]) -> None:
        retained_directories = map(self.get_graph_directory, retained_graph_ids)
        for directory in set(self.graphs_directory.glob("*/")).difference(retained_directories):
            shutil.rmtree(directory)

    @run_on_native_thread
    def compute_route(self, graph_id: UUID, parameters: RouteParameters) -> Route:
        request = build_route_request(parameters)
        factors = self.compute_cost_factors(graph_id, parameters) if parameters.penalties else []
        try:
            response = self.run_route(graph_id, request, factors)
        except UnmatchedShapeError:
            self.record_unmatched_shapes(graph_id, request, factors)
            response = self.run_route(graph_id, request, factors)
        return parse_route(response, parameters.mode)

    def run_route(self, graph_id: UUID, request: dict[str, Any], factors: list[CostFactor]) -> Any:
        matched_factors = [
            factor
            for factor in factors
            if build_shape_key(graph_id, request, factor) not in self.unmatched_shape_keys
        ]
        if matched_factors:
            request = request | {"linear_cost_factors": matched_factors}
        return self.run_action(graph_id, "route", request)

    def record_unmatched_shapes(
        self, graph_id: UUID, request: dict[str, Any], factors: list[CostFactor]
    ) -> None:
        """Find the shapes for which Valhalla refused `factors`, by bisection with empty routes.

        It fails to match some short, tightly curved roads to their own shapes, and does not say
        which.
        """
        if len(factors) == 1:
            self.unmatched_shape_keys.add(build_shape_key(graph_id, request, factors[0]))
            return
        probe = request | {"locations": [request["locations"][-1]] * 2}
        middle_index = len(factors) // 2
        for half in (factors[:middle_index], factors[middle_index:]):
            try:
                with suppress(NoRouteError):
                    self.run_route(graph_id, probe, half)
            except UnmatchedShapeError:
                self.record_unmatched_shapes(graph_id, request, half)

    @run_on_native_thread
    def estimate_travel(
        self,
        graph_id: UUID,
        origin: Coordinates,
        destinations: Sequence[Coordinates],
        mode: TripMode,
    ) -> list[TravelEstimate | None]:
        request = build_matrix_request(origin, destinations, mode)
        try:
            return parse_matrix(self.run_action(graph_id, "matrix", request), mode)
        except NoRouteError:
            return [None] * len(destinations)

    def locate_edges(
        self, graph_id: UUID, parameters: RouteParameters
    ) -> Iterator[tuple[AreaPenalty, list[Any]]]:
        """Yield each penalty with its edges. Batches let the caller stop once it has enough."""
        for penalties in batched(parameters.penalties, LOCATE_BATCH_SIZE):
            request = {
                "locations": [
                    # The default would search outward from every edge, to test its connectivity.
                    format_location(
                        penalty.center, radius=round(penalty.radius_meters), minimum_reachability=0
                    )
                    for penalty in penalties
                ],
                "costing": COSTINGS_BY_MODE[parameters.mode],
                "verbose": True,
            }
            locations = self.run_action(graph_id, "locate", request)
            for penalty, location in zip(penalties, locations, strict=True):
                yield penalty, location["edges"] or []

    def compute_cost_factors(self, graph_id: UUID, parameters: RouteParameters) -> list[CostFactor]:
        """Express the penalties as cost factors on road shapes, in both directions."""
        factors_by_shape: dict[str, float] = defaultdict(lambda: 1.0)
        for penalty, edges in self.locate_edges(graph_id, parameters):
            # The two directions of a road share one shape.
            edges_by_shape = {edge["edge_info"]["shape"]: edge for edge in edges}
            for shape, edge in edges_by_shape.items():
                travel_seconds = estimate_edge_seconds(edge["edge"], parameters.mode)
                factors_by_shape[shape] += penalty.penalty_seconds / travel_seconds
            if len(factors_by_shape) >= MAX_PENALIZED_ROAD_COUNT:
                break
        return [
            {
                "type": "Feature",
                "geometry": {
                    "type": "LineString",
                    "coordinates": decode_polyline(shape)[::direction],
                },
                "properties": {"factor": factor},
            }
            for shape, factor in list(factors_by_shape.items())[:MAX_PENALIZED_ROAD_COUNT]
            for direction in (1, -1)
        ]

    def run_action(self, graph_id: UUID, action: Action, request: dict[str, Any]) -> Any:
        try:
            return self.actor_pool.run_action(self.get_graph_directory(graph_id), action, request)
        except ValhallaError as error:
            if error.code == NO_EDGE_NEAR_LOCATION_ERROR_CODE:
                raise OutsideGraphError(
                    f"no road is within {MAX_SNAP_DISTANCE_METERS} m of a requested point"
                ) from error
            if error.code in NO_ROUTE_ERROR_CODES:
                raise NoRouteError(
                    f"no route connects the points with costing={request['costing']}"
                ) from error
            if error.code == UNMATCHED_SHAPE_ERROR_CODE:
                raise UnmatchedShapeError(str(error)) from error
            raise


def estimate_edge_seconds(edge: dict[str, Any], mode: TripMode) -> float:
    speed_kmh = WALKING_SPEED_KMH if mode is TripMode.WALK else edge["speeds"]["default"]
    return float(max(edge["geo_attributes"]["length"], 1) / (max(speed_kmh, 1) / 3.6))
