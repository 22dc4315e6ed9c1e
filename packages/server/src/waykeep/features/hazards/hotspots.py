"""Crash hotspots, derived from crash reports on each request."""

from datetime import timedelta

from sqlalchemy import ARRAY, ColumnElement, Double, Subquery, Uuid, cast, func, select

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.distance import Position, calculate_distance_meters
from waykeep.features.hazards.areas import (
    BoundingBox,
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


def list_hotspots_in_box(box: BoundingBox) -> list[HotspotResponse]:
    hotspots = derive_hotspots(box.expand(SEARCH_MARGIN_METERS).build_condition(HazardReport))
    return [hotspot for hotspot in hotspots if box.expand(hotspot.radius_meters).contains(hotspot)]


def list_hotspots_near(center: Position, radius_meters: float) -> list[HotspotResponse]:
    box = BoundingBox(center.lng, center.lat, center.lng, center.lat).expand(radius_meters)
    return [
        hotspot
        for hotspot in list_hotspots_in_box(box)
        if calculate_distance_meters(center, hotspot) <= radius_meters + hotspot.radius_meters
    ]


def list_hotspots_along_path(sections: Subquery) -> list[HotspotResponse]:
    """Return the hotspots whose circle the result of `build_path_sections` enters."""
    nearby_report_ids = (
        select(HazardReport.id)
        .join(
            sections,
            build_distance_condition(HazardReport.geography, sections.c.line, SEARCH_MARGIN_METERS),
        )
        .where(HazardReport.hotspot_cell_ids.is_not(None))
    )
    hotspots = derive_hotspots(HazardReport.id.in_(nearby_report_ids))
    if not hotspots:
        return []

    circles = (
        func.unnest(
            cast([hotspot.id for hotspot in hotspots], ARRAY(Uuid)),
            cast([hotspot.lat for hotspot in hotspots], ARRAY(Double)),
            cast([hotspot.lng for hotspot in hotspots], ARRAY(Double)),
            cast([hotspot.radius_meters for hotspot in hotspots], ARRAY(Double)),
        )
        .table_valued("id", "lat", "lng", "radius_meters")
        .render_derived()
    )
    center = func.geography(func.ST_Point(circles.c.lng, circles.c.lat))
    is_entered = build_distance_condition(center, sections.c.line, circles.c.radius_meters)
    entered_ids = set(db.session.scalars(select(circles.c.id).join(sections, is_entered)))
    return [hotspot for hotspot in hotspots if hotspot.id in entered_ids]


def derive_hotspots(area_condition: ColumnElement[bool]) -> list[HotspotResponse]:
    """Return the hotspots of the reports that match `area_condition`, most crashes first."""
    crashes = (
        select(
            func.unnest(HazardReport.hotspot_cell_ids).label("cell_id"),
            HazardReport.created_at,
            HazardReport.id,
            HazardReport.lat,
            HazardReport.lng,
        )
        .join(Hazard, Hazard.id == HazardReport.hazard_id)
        .where(
            area_condition,
            HazardReport.hotspot_cell_ids.is_not(None),
            HazardReport.created_at > get_current_time() - CRASH_WINDOW,
            ~Hazard.hidden,
        )
        .subquery()
    )
    cell_id, *crash_columns = crashes.c
    cells = db.session.execute(
        select(cell_id, *(func.array_agg(column) for column in crash_columns))
        .group_by(cell_id)
        .having(func.count() >= MIN_CRASH_COUNT)
        .order_by(func.count().desc(), cell_id)
        .limit(MAX_CELL_COUNT)
    )
    hotspots = merge_cells({cell[0]: set(map(Crash, *cell[1:])) for cell in cells})
    hotspots.sort(key=lambda hotspot: hotspot.crash_count_90d, reverse=True)
    return hotspots[:MAX_HOTSPOT_COUNT]
