"""Calls to the routing engine, with its failures as service errors."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore
from uuid import UUID

from waykeep.core.errors import NotFoundError, UnavailableError
from waykeep.core.geometry import Coordinates
from waykeep.dependencies import get_dependencies
from waykeep.features.regions.service import get_region_bounds
from waykeep.gateways.routing import (
    MissingGraphError,
    NoRouteError,
    OutsideGraphError,
    Route,
    RouteParameters,
    RoutingService,
)

# Wider than the engine's own limit, which decides for a point near the region's edge.
BOUNDS_MARGIN_DEGREES = 0.05
# Per process. The others wait, which leaves the event loop and the processors free for alerts.
MAX_CONCURRENT_REQUEST_COUNT = 2
CAPACITY_TIMEOUT_SECONDS = 8

capacity = BoundedSemaphore(MAX_CONCURRENT_REQUEST_COUNT)


@contextmanager
def reserve_routing_capacity() -> Iterator[None]:
    if not capacity.acquire(timeout=CAPACITY_TIMEOUT_SECONDS):
        raise UnavailableError(
            "routing_unavailable",
            f"routing stayed busy for timeout_seconds={CAPACITY_TIMEOUT_SECONDS}",
        )
    try:
        yield
    finally:
        capacity.release()


def get_covering_graph_id(*points: Coordinates) -> UUID:
    region = get_region_bounds()
    margin = BOUNDS_MARGIN_DEGREES
    for point in points:
        if not (
            region.south - margin <= point.lat <= region.north + margin
            and region.west - margin <= point.lng <= region.east + margin
        ):
            raise NotFoundError(
                f"lat={point.lat}, lng={point.lng} is outside region={region.name}",
                code="outside_covered_area",
            )
    return region.id


@contextmanager
def use_routing_engine() -> Iterator[RoutingService]:
    try:
        yield get_dependencies().routing_service
    except NoRouteError as error:
        raise NotFoundError(str(error), code="no_route") from error
    except OutsideGraphError as error:
        raise NotFoundError(str(error), code="outside_covered_area") from error
    except MissingGraphError as error:
        raise UnavailableError("routing_unavailable", str(error)) from error


def compute_route(graph_id: UUID, parameters: RouteParameters) -> Route:
    with use_routing_engine() as engine:
        return engine.compute_route(graph_id, parameters)
