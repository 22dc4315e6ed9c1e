"""Active hazards by bounding box, around a point and along a path."""

import math
from collections.abc import Sequence
from functools import cache

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, Subquery, Text, cast, func, literal, select

from waykeep.core.database import fetch_rows
from waykeep.core.distance import Position, calculate_distance_meters
from waykeep.core.geometry import LngLat, build_point
from waykeep.features.hazards import hotspots
from waykeep.features.hazards.areas import (
    PATH_SECTIONS,
    USE_SPHEROID,
    BoundingBox,
    build_box_condition,
    build_distance_condition,
    build_path_parameters,
)
from waykeep.features.hazards.models import Hazard, HazardStatus, build_active_condition
from waykeep.features.hazards.schemas import (
    HazardClusterResponse,
    HazardPage,
    HazardResponse,
    NearbyHazardsResponse,
    RouteHazardsResponse,
)

MAX_BOX_HAZARD_COUNT = 500
MAX_NEARBY_HAZARD_COUNT = 2000
MAX_ROUTE_HAZARD_COUNT = 5000
MAX_CLUSTER_CELLS_PER_SIDE = 16
MIN_CLUSTER_CELL_DEGREES = 1e-6
ROUTE_CORRIDOR_METERS = 20
HAZARDS_ADAPTER = TypeAdapter(list[HazardResponse])

# The fields of HazardResponse under their JSON names.
ACTIVE_HAZARD_COLUMNS = [
    literal(HazardStatus.ACTIVE.value).label("status"),
    *(
        getattr(Hazard, name).label(field.alias)
        for name, field in HazardResponse.model_fields.items()
        if name != "status"
    ),
]


def select_active_hazards() -> Select[*tuple[object, ...]]:
    return select(*ACTIVE_HAZARD_COLUMNS).where(build_active_condition())


def aggregate_json(hazards: Subquery) -> ColumnElement[str]:
    return func.coalesce(cast(func.json_agg(hazards.table_valued()), Text), "[]")


@cache
def select_box_json(range_count: int, limit: int) -> Select[int, str]:
    hazards = select_active_hazards().where(build_box_condition(Hazard, range_count)).limit(limit)
    return select(func.count(), aggregate_json(hazards.subquery()))


@cache
def select_path_json() -> Select[str, str]:
    """Select a path's hazards and crash cells together, since every route waits for both."""
    line = PATH_SECTIONS.c.line
    is_on_path = build_distance_condition(Hazard.geography, line, ROUTE_CORRIDOR_METERS)
    hazards = (
        select_active_hazards()
        .join_from(Hazard, PATH_SECTIONS, is_on_path)
        .distinct()
        .limit(MAX_ROUTE_HAZARD_COUNT)
    )
    return select(
        aggregate_json(hazards.subquery()), hotspots.select_path_cells().scalar_subquery()
    )


def fetch_box_page_json(box: BoundingBox) -> str:
    """Return a HazardPage with the box's hazards, or with their clusters if there are too many.

    Every movement of the map makes this request, so PostgreSQL serializes the hazards: doing it
    in Python takes several times as long as the query.
    """
    statement = select_box_json(box.range_count, MAX_BOX_HAZARD_COUNT + 1)
    ((hazard_count, items_json),) = fetch_rows(statement, box.build_parameters())
    if hazard_count <= MAX_BOX_HAZARD_COUNT:
        return f'{{"items":{items_json},"clusters":[],"nextCursor":null}}'
    page = HazardPage(items=[], clusters=list_clusters(box), next_cursor=None)
    return page.model_dump_json(by_alias=True)


def list_clusters(box: BoundingBox) -> list[HazardClusterResponse]:
    side_degrees = max(box.width_degrees, box.north - box.south)
    min_cell_degrees = max(side_degrees / MAX_CLUSTER_CELLS_PER_SIDE, MIN_CLUSTER_CELL_DEGREES)
    # A power of two keeps the grid fixed while the map pans.
    cell_degrees = 2.0 ** math.ceil(math.log2(min_cell_degrees))
    rows = fetch_rows(
        select(func.avg(Hazard.lat), func.avg(Hazard.lng), func.count())
        .where(build_active_condition(), build_box_condition(Hazard, box.range_count))
        .group_by(func.floor(Hazard.lat / cell_degrees), func.floor(Hazard.lng / cell_degrees)),
        box.build_parameters(),
    )
    return [HazardClusterResponse(lat=lat, lng=lng, hazard_count=count) for lat, lng, count in rows]


def list_hazards_near(center: Position, radius_meters: int) -> NearbyHazardsResponse:
    """Return the hazards, nearest first, and the hotspots around `center`."""
    point = func.geography(build_point(center.lat, center.lng))
    nearest = (
        select_active_hazards()
        .where(build_distance_condition(Hazard.geography, point, radius_meters))
        # Not the <-> operator, whose index scan can fail with "tuples in wrong order".
        .order_by(func.ST_Distance(Hazard.geography, point, USE_SPHEROID))
        .limit(MAX_NEARBY_HAZARD_COUNT + 1)
    )
    ((hazards_json,),) = fetch_rows(select(aggregate_json(nearest.subquery())))
    hazards = HAZARDS_ADAPTER.validate_json(hazards_json)
    if len(hazards) > MAX_NEARBY_HAZARD_COUNT:
        first_omitted_hazard = hazards.pop()
        radius_meters = math.floor(calculate_distance_meters(center, first_omitted_hazard))
    return NearbyHazardsResponse(
        hazards=hazards,
        hotspots=hotspots.list_hotspots_near(center, radius_meters),
        radius_meters=radius_meters,
    )


def list_hazards_along_path(path: Sequence[LngLat]) -> RouteHazardsResponse:
    """Return the active hazards and the hotspots on a path, in no particular order."""
    if len(path) < 2:
        return RouteHazardsResponse(hazards=[], hotspots=[])
    parameters = build_path_parameters(path)
    ((hazards_json, cells_json),) = fetch_rows(select_path_json(), parameters)
    return RouteHazardsResponse(
        hazards=HAZARDS_ADAPTER.validate_json(hazards_json),
        hotspots=hotspots.list_hotspots_along_path(cells_json, parameters),
    )
