"""Crash hotspots, derived from crash reports on each request."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Double,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    extract,
    func,
    select,
)

from waykeep.core.clock import get_current_time
from waykeep.core.database import fetch_rows
from waykeep.core.distance import Position, calculate_distance_meters
from waykeep.features.hazards.areas import (
    PATH_GEOMETRY,
    PATH_SECTIONS,
    BoundingBox,
    build_box_condition,
    build_distance_condition,
)
from waykeep.features.hazards.hotspot_cells import Crash, merge_cells
from waykeep.features.hazards.models import Hazard, HazardReport
from waykeep.features.hazards.schemas import HotspotResponse

CRASH_WINDOW = timedelta(days=90)
MIN_CRASH_COUNT = 3
MAX_CELL_COUNT = 2000
MAX_HOTSPOT_COUNT = 500
# Crashes this far outside an area can belong to a hotspot that reaches into it.
SEARCH_MARGIN_METERS = 1500
CIRCLE_TYPES = {"id": Uuid, "lat": Double, "lng": Double, "radius_meters": Integer}
CELLS_ADAPTER = TypeAdapter(dict[int, set[Crash]])


def list_hotspots_in_box(box: BoundingBox) -> list[HotspotResponse]:
    area = box.expand(SEARCH_MARGIN_METERS)
    ((cells_json,),) = fetch_rows(select_box_cells(area.range_count), area.build_parameters())
    hotspots = derive_hotspots(cells_json)
    return [hotspot for hotspot in hotspots if box.expand(hotspot.radius_meters).contains(hotspot)]


def list_hotspots_near(center: Position, radius_meters: float) -> list[HotspotResponse]:
    box = BoundingBox(center.lng, center.lat, center.lng, center.lat).expand(radius_meters)
    return [
        hotspot
        for hotspot in list_hotspots_in_box(box)
        if calculate_distance_meters(center, hotspot) <= radius_meters + hotspot.radius_meters
    ]


def list_hotspots_along_path(
    cells_json: str, path_parameters: Mapping[str, object]
) -> list[HotspotResponse]:
    """Return the hotspots, of the result of `select_path_cells`, whose circle the path enters."""
    hotspots = derive_hotspots(cells_json)
    if not hotspots:
        return []

    parameters = {
        **path_parameters,
        **{name: [getattr(hotspot, name) for hotspot in hotspots] for name in CIRCLE_TYPES},
    }
    entered_ids = {hotspot_id for (hotspot_id,) in fetch_rows(select_entered_ids(), parameters)}
    return [hotspot for hotspot in hotspots if hotspot.id in entered_ids]


@cache
def select_entered_ids() -> Select[UUID]:
    """Execute it with a path's parameters, and with one list for each name in CIRCLE_TYPES."""
    rows = func.unnest(
        *(bindparam(name, type_=ARRAY(type_)) for name, type_ in CIRCLE_TYPES.items())
    )
    circles = rows.table_valued(*CIRCLE_TYPES).render_derived()
    center = func.geography(func.ST_Point(circles.c.lng, circles.c.lat))
    # The whole path, which PostGIS indexes once for all the circles.
    path = select(func.geography(PATH_GEOMETRY)).scalar_subquery()
    return select(circles.c.id).where(
        build_distance_condition(center, path, circles.c.radius_meters)
    )


@cache
def select_box_cells(range_count: int) -> Select[str]:
    return select_cells(build_box_condition(HazardReport, range_count))


@cache
def select_path_cells() -> Select[str]:
    line = PATH_SECTIONS.c.line
    is_near_path = build_distance_condition(HazardReport.geography, line, SEARCH_MARGIN_METERS)
    nearby_report_ids = (
        select(HazardReport.id)
        .join(PATH_SECTIONS, is_near_path)
        .where(HazardReport.hotspot_cell_ids.is_not(None))
    )
    return select_cells(HazardReport.id.in_(nearby_report_ids))


def get_window_start() -> datetime:
    return get_current_time() - CRASH_WINDOW


def select_cells(area_condition: ColumnElement[bool]) -> Select[str]:
    """Select as JSON the cells with enough recent crashes among the reports in `area_condition`."""
    window_start = bindparam("window_start", callable_=get_window_start, type_=DateTime(True))
    crashes = (
        select(
            func.unnest(HazardReport.hotspot_cell_ids).label("cell_id"),
            extract("epoch", HazardReport.created_at).label("reported_at_seconds"),
            HazardReport.id,
            HazardReport.lat,
            HazardReport.lng,
        )
        .join(Hazard, Hazard.id == HazardReport.hazard_id)
        .where(
            area_condition,
            HazardReport.hotspot_cell_ids.is_not(None),
            HazardReport.created_at > window_start,
            ~Hazard.hidden,
        )
        .subquery()
    )
    cell_id, *crash_columns = crashes.c
    cells = (
        select(cell_id, func.json_agg(func.json_build_array(*crash_columns)).label("crashes"))
        .group_by(cell_id)
        .having(func.count() >= MIN_CRASH_COUNT)
        .order_by(func.count().desc(), cell_id)
        .limit(MAX_CELL_COUNT)
        .subquery()
    )
    return select(func.coalesce(cast(func.json_object_agg(*cells.c), Text), "{}"))


def derive_hotspots(cells_json: str) -> list[HotspotResponse]:
    """Return the hotspots of the result of `select_cells`, most crashes first."""
    hotspots = merge_cells(CELLS_ADAPTER.validate_json(cells_json))
    hotspots.sort(key=lambda hotspot: hotspot.crash_count_90d, reverse=True)
    return hotspots[:MAX_HOTSPOT_COUNT]
