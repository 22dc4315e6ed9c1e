"""The transitions that the server makes when a trip's deadline passes."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.features.deliveries.models import MessageKind
from waykeep.features.deliveries.queue import enqueue_messages, enqueue_trip_prompt
from waykeep.features.links.service import create_links, list_links
from waykeep.features.tracking.service import UNRESOLVED_ALERT_LIFETIME, publish_event_change
from waykeep.features.trips.models import ANSWER_TIMEOUT, DeadlineScan, Trip, TripStatus

# Small, because a check-in waits for the batch that has locked its trip.
BATCH_TRIP_COUNT = 20


def process_trip_deadlines() -> None:
    while True:
        trips = lock_due_trips()
        for trip in trips:
            if trip.status is TripStatus.ACTIVE:
                prompt_traveller(trip)
            else:
                alert_contacts(trip)
            publish_event_change(trip)
        record_scan_time()
        db.session.commit()
        if len(trips) < BATCH_TRIP_COUNT:
            return


def lock_due_trips() -> list[Trip]:
    """PostgreSQL evaluates the conditions again on a row that changed before it was locked."""
    statement = (
        select(Trip)
        .where(
            Trip.next_escalation_at <= get_current_time(),
            Trip.status.in_([TripStatus.ACTIVE, TripStatus.OVERDUE]),
        )
        .order_by(Trip.next_escalation_at)
        .limit(BATCH_TRIP_COUNT)
        .with_for_update(key_share=True, skip_locked=True)
        .options(selectinload(Trip.chosen_contacts))
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def prompt_traveller(trip: Trip) -> None:
    trip.status = TripStatus.OVERDUE
    # Counted from the prompt rather than the deadline, so that a Start that was queued past the
    # deadline leaves time for the check-in that is queued behind it.
    trip.next_escalation_at = get_current_time() + ANSWER_TIMEOUT
    trip.prompt_count += 1
    enqueue_trip_prompt(trip, trip.prompt_count)


def alert_contacts(trip: Trip) -> None:
    now = get_current_time()
    trip.status = TripStatus.ALERTED
    trip.next_escalation_at = None
    trip.alerted_at = now
    trip.expires_at = now + UNRESOLVED_ALERT_LIFETIME
    create_links(trip, trip.contacts)
    enqueue_messages(trip, list_links(trip), MessageKind.TRIP_ALERT)


def record_scan_time() -> None:
    values = {"scanned_at": get_current_time()}
    db.session.execute(
        insert(DeadlineScan)
        .values(id=1, **values)
        .on_conflict_do_update(index_elements=[DeadlineScan.id], set_=values)
    )


def find_last_scan_time() -> datetime | None:
    return db.session.scalar(select(DeadlineScan.scanned_at))
