"""Calls to the routing engine, with its failures as service errors."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from waykeep.core.database import db
from waykeep.core.errors import NotFoundError, UnavailableError
from waykeep.core.geometry import Coordinates
from waykeep.dependencies import get_dependencies
from waykeep.features.regions.service import get_region
from waykeep.gateways.routing import (
    NoRouteError,
    OutsideGraphError,
    RoutingService,
    RoutingUnavailableError,
)

# Wider than the engine's own limit, which decides for a point near the region's edge.
BOUNDS_MARGIN_DEGREES = 0.05


def get_covering_graph_id(*points: Coordinates) -> UUID:
    region = get_region()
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
    # Returns the connection to the pool, which slow routes would otherwise exhaust.
    db.session.commit()
    try:
        yield get_dependencies().routing_service
    except NoRouteError as error:
        raise NotFoundError(str(error), code="no_route") from error
    except OutsideGraphError as error:
        raise NotFoundError(str(error), code="outside_covered_area") from error
    except RoutingUnavailableError as error:
        raise UnavailableError("routing_unavailable", str(error)) from error
