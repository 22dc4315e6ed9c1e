"""Reports of hazards, and their merging into a nearby hazard of the same type."""

import math

from sqlalchemy import exists, func, select

from waykeep.core.database import db
from waykeep.core.distance import METERS_PER_DEGREE
from waykeep.core.errors import ConflictError
from waykeep.core.geometry import build_point
from waykeep.core.locks import acquire_lock
from waykeep.features.accounts.models import User
from waykeep.features.hazards.areas import build_distance_condition
from waykeep.features.hazards.hotspot_cells import list_cell_ids
from waykeep.features.hazards.models import (
    Hazard,
    HazardNote,
    HazardReport,
    HazardType,
    VoteKind,
    build_active_condition,
)
from waykeep.features.hazards.schemas import HazardReportRequest
from waykeep.features.hazards.service import get_hazard, record_vote

MERGE_RADIUS_METERS = 25
LOCK_BAND_METERS = 1000


def report_hazard(user: User, request: HazardReportRequest) -> Hazard:
    """Confirm the nearest matching hazard, or create one. A replayed id changes nothing."""
    acquire_lock(f"hazard-report:{request.id}")
    previous_report = db.session.get(HazardReport, request.id)
    if previous_report and previous_report.reporter_id == user.id:
        return get_hazard(user, previous_report.hazard_id)
    if previous_report or db.session.get(Hazard, request.id):
        raise ConflictError("id_conflict", f"id={request.id} belongs to another report", field="id")

    lock_merge_area(request)
    hazard = find_merge_target(request) or create_hazard(request)
    record_vote(user, hazard, VoteKind.CONFIRM)
    counts_as_crash = request.type is HazardType.CRASH and not has_reported(user, hazard)
    db.session.add(
        HazardReport(
            id=request.id,
            hazard_id=hazard.id,
            reporter_id=user.id,
            lat=request.lat,
            lng=request.lng,
            hotspot_cell_ids=list_cell_ids(request.lat, request.lng) if counts_as_crash else None,
        )
    )
    if request.note:
        db.session.add(HazardNote(hazard_id=hazard.id, author_id=user.id, text=request.note))
    db.session.commit()
    return hazard


def lock_merge_area(request: HazardReportRequest) -> None:
    """Serialize reports that could merge: a hazard that is not yet inserted has no row to lock.

    Two reports within the merge radius always share a latitude band. Bands are locked in
    ascending order, which prevents deadlocks.
    """
    northing_meters = request.lat * METERS_PER_DEGREE
    first_band = math.floor((northing_meters - MERGE_RADIUS_METERS) / LOCK_BAND_METERS)
    last_band = math.floor((northing_meters + MERGE_RADIUS_METERS) / LOCK_BAND_METERS)
    for band in range(first_band, last_band + 1):
        acquire_lock(f"hazard-band:{request.type}:{band}")


def find_merge_target(request: HazardReportRequest) -> Hazard | None:
    point = func.geography(build_point(request.lat, request.lng))
    return db.session.scalar(
        select(Hazard)
        .where(
            build_active_condition(),
            Hazard.type == request.type,
            build_distance_condition(Hazard.geography, point, MERGE_RADIUS_METERS),
        )
        .order_by(func.ST_Distance(Hazard.geography, point))
        .limit(1)
        .with_for_update(key_share=True)
    )


def create_hazard(request: HazardReportRequest) -> Hazard:
    hazard = Hazard(
        id=request.id, type=request.type, source=request.source, lat=request.lat, lng=request.lng
    )
    db.session.add(hazard)
    db.session.flush()
    return hazard


def has_reported(user: User, hazard: Hazard) -> bool:
    condition = exists().where(
        HazardReport.hazard_id == hazard.id, HazardReport.reporter_id == user.id
    )
    return db.session.scalars(select(condition)).one()
