"""The life cycle that panic alerts, trips and shares have in common."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.errors import ConflictError, NotFoundError
from waykeep.features.accounts.events import publish_resource_change
from waykeep.features.accounts.models import User
from waykeep.features.links.models import select_watcher_ids
from waykeep.features.tracking.models import EventKind, LocationPoint, SafetyEvent
from waykeep.features.tracking.replays import find_replayed_row, lock_user

UNRESOLVED_ALERT_LIFETIME = timedelta(hours=24)
POINT_RETENTION_PERIOD = timedelta(days=7)
BATCH_EVENT_COUNT = 100

RESOURCE_NAMES = {
    EventKind.PANIC: "panic-alerts",
    EventKind.TRIP: "trips",
    EventKind.SHARE: "share-sessions",
}


def get_event[Event: SafetyEvent](model: type[Event], user: User, event_id: UUID) -> Event:
    event = db.session.scalar(select(model).where(model.id == event_id, model.user_id == user.id))
    if event is None:
        raise NotFoundError(f"no {model.__name__} has id={event_id}")
    return event


def lock_event[Event: SafetyEvent](model: type[Event], user: User, event_id: UUID) -> Event:
    """Return the event's current state, which no request or task can change until the commit."""
    lock_user(user)
    event = get_event(model, user, event_id)
    db.session.refresh(event, with_for_update={"key_share": True})
    return event


def find_open_event[Event: SafetyEvent](model: type[Event], user: User) -> Event | None:
    """A user has at most one open event of each kind."""
    return db.session.scalar(
        select(model).where(
            model.user_id == user.id, model.build_open_condition(get_current_time())
        )
    )


def find_replayed_event[Event: SafetyEvent](
    model: type[Event], user: User, event_id: UUID | None
) -> Event | None:
    event = find_replayed_row(SafetyEvent, event_id, SafetyEvent.user_id == user.id)
    if event is None or isinstance(event, model):
        return event
    raise ConflictError("id_conflict", f"id={event_id} belongs to an event of kind={event.kind}")


def end_event(event: SafetyEvent) -> None:
    event.ended_at = event.end_time or get_current_time()


def publish_event_change(event: SafetyEvent) -> None:
    """Make the traveller's and the watchers' apps refetch the event after the commit."""
    publish_owner_change(event)
    publish_resource_change(db.session.scalars(select_watcher_ids(event.id)).all(), "watches")


def publish_owner_change(event: SafetyEvent) -> None:
    publish_resource_change([event.user_id], RESOURCE_NAMES[event.kind], "activity")


def end_expired_events() -> None:
    """Record expiry and notify open apps. Access ends at `expires_at` without this task."""
    statement = (
        select(SafetyEvent)
        .where(SafetyEvent.ended_at.is_(None), SafetyEvent.expires_at <= get_current_time())
        .limit(BATCH_EVENT_COUNT)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    while events := db.session.scalars(statement).all():
        for event in events:
            end_event(event)
            publish_event_change(event)
        db.session.commit()


def purge_location_points() -> None:
    cutoff_time = get_current_time() - POINT_RETENTION_PERIOD
    due_event_ids = (
        select(SafetyEvent.id)
        .where(~SafetyEvent.is_purged, SafetyEvent.ended_at <= cutoff_time)
        .limit(BATCH_EVENT_COUNT)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while event_ids := db.session.scalars(due_event_ids).all():
        db.session.execute(delete(LocationPoint).where(LocationPoint.event_id.in_(event_ids)))
        db.session.execute(
            update(SafetyEvent).where(SafetyEvent.id.in_(event_ids)).values(is_purged=True)
        )
        db.session.commit()
