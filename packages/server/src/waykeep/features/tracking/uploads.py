"""Storage of uploaded fixes. This is the most frequent request, so statements are built once."""

from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, func, select, text, true
from sqlalchemy.dialects.postgresql import insert

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.features.accounts.events import publish_event
from waykeep.features.links.models import select_watcher_ids
from waykeep.features.tracking.fixes import (
    CLOCK_TOLERANCE,
    Fix,
    build_fixes,
    get_clock_offset,
    is_confirmed_jump,
    is_consistent,
)
from waykeep.features.tracking.models import LocationPoint, SafetyEvent
from waykeep.features.tracking.schemas import (
    LocationBatchRequest,
    LocationBatchResponse,
    LocationPointResponse,
    LocationPointsEvent,
)

MAX_OUTLIER_COUNT = 100

FIX_COLUMNS = [getattr(LocationPoint, name) for name in Fix._fields]
LAST_FIX = (
    select(*FIX_COLUMNS)
    .where(LocationPoint.event_id == SafetyEvent.id, ~LocationPoint.is_outlier)
    .order_by(LocationPoint.at.desc())
    .limit(1)
    .lateral()
)
SELECT_OPEN_EVENTS = (
    select(
        SafetyEvent.id,
        SafetyEvent.started_at,
        func.array(select_watcher_ids(SafetyEvent.id).scalar_subquery()),
        LAST_FIX,
    )
    .outerjoin_from(SafetyEvent, LAST_FIX, true())
    .where(
        SafetyEvent.user_id == bindparam("user_id"),
        SafetyEvent.build_open_condition(bindparam("now")),
    )
    # Keeps a concurrent account deletion from removing the event before its points are inserted.
    .with_for_update(read=True, key_share=True, of=SafetyEvent.id)
)
# One JSON parameter keeps the SQL the same for any batch size, so that it is parsed once.
POINT_COLUMN_NAMES = LocationPoint.__table__.columns.keys()
UPLOADED_POINTS = func.json_populate_recordset(
    text(f"NULL::{LocationPoint.__tablename__}"), cast(bindparam("rows", type_=Text), JSON)
).table_valued(*POINT_COLUMN_NAMES)
INSERT_POINTS = (
    insert(LocationPoint)
    .from_select(POINT_COLUMN_NAMES, select(UPLOADED_POINTS))
    .on_conflict_do_nothing()
    .returning(LocationPoint.device_time)
)


def record_batch(user_id: UUID, batch: LocationBatchRequest) -> LocationBatchResponse:
    """Add the batch to each of the user's open events."""
    now = get_current_time()
    fixes = build_fixes(filter(None, batch.points), get_clock_offset(batch.sent_at, now), now)
    connection = db.session.connection()
    open_events = connection.execute(SELECT_OPEN_EVENTS, {"user_id": user_id, "now": now}).all()
    accepted_fixes: set[Fix] = set()
    for event_id, started_at, watcher_ids, *last_fix_values in open_events:
        last_fix = Fix(*last_fix_values) if last_fix_values[0] else None
        event_fixes = [fix for fix in fixes if fix.at >= started_at - CLOCK_TOLERANCE]
        new_fixes = store_fixes(event_id, event_fixes, last_fix)
        if new_fixes and watcher_ids:
            points = [LocationPointResponse.model_validate(fix) for fix in new_fixes]
            payload = LocationPointsEvent(event_id=event_id, points=points)
            publish_event(watcher_ids, "locationPoints", payload)
        accepted_fixes.update(new_fixes)
    db.session.commit()
    return LocationBatchResponse(accepted_count=len(accepted_fixes), is_tracking=bool(open_events))


def store_fixes(event_id: UUID, fixes: list[Fix], last_fix: Fix | None) -> list[Fix]:
    """Insert `fixes`, which are in time order, and return those that are new and plausible."""
    if not fixes:
        return []
    outliers = find_outliers(event_id, fixes, last_fix)
    rows = [{**fix._asdict(), "event_id": event_id, "is_outlier": fix in outliers} for fix in fixes]
    parameters = {"rows": to_json(rows).decode()}
    inserted_times = set(db.session.connection().scalars(INSERT_POINTS, parameters))
    return [fix for fix in fixes if fix.device_time in inserted_times and fix not in outliers]


def find_outliers(event_id: UUID, fixes: list[Fix], last_fix: Fix | None) -> set[Fix]:
    outliers: set[Fix] = set()
    # The outliers since `last_fix`, loaded only once a fix disagrees with it.
    recent_outliers: list[Fix] | None = None
    for fix in fixes:
        if last_fix and not is_consistent(last_fix, fix):
            if recent_outliers is None:
                recent_outliers = list_outliers_after(event_id, last_fix.at)
            if not is_confirmed_jump(recent_outliers, fix):
                recent_outliers.append(fix)
                outliers.add(fix)
                continue
        if last_fix is None or fix.at > last_fix.at:
            last_fix, recent_outliers = fix, None
    return outliers


def list_outliers_after(event_id: UUID, time: datetime) -> list[Fix]:
    statement = (
        select(*FIX_COLUMNS)
        .where(
            LocationPoint.event_id == event_id, LocationPoint.at > time, LocationPoint.is_outlier
        )
        .order_by(LocationPoint.at.desc())
        .limit(MAX_OUTLIER_COUNT)
    )
    return [Fix(*row) for row in db.session.execute(statement)]


def find_last_fix(user_id: UUID) -> Fix | None:
    """Return the newest plausible fix of any of the user's events."""
    statement = (
        select(LAST_FIX)
        .join_from(SafetyEvent, LAST_FIX, true())
        .where(SafetyEvent.user_id == user_id, ~SafetyEvent.is_purged)
        .order_by(LAST_FIX.c.at.desc())
        .limit(1)
    )
    row = db.session.execute(statement).one_or_none()
    return Fix(*row) if row else None
