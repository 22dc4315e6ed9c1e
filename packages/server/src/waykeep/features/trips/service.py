"""Trips, and the transitions that the traveller makes. Repeating one changes nothing."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.errors import ConflictError, InvalidInputError
from waykeep.core.pagination import fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.contacts.models import Contact
from waykeep.features.contacts.service import get_contacts_by_ids, list_contacts
from waykeep.features.deliveries.models import MessageKind
from waykeep.features.deliveries.queue import enqueue_messages
from waykeep.features.deliveries.service import get_notification_fields
from waykeep.features.drivers.models import DriverProfile
from waykeep.features.links.service import list_links
from waykeep.features.tracking import service as tracking
from waykeep.features.tracking.locations import get_last_location
from waykeep.features.tracking.replays import lock_user, record_request
from waykeep.features.trips.models import Trip, TripPlace, TripStatus
from waykeep.features.trips.schemas import (
    TripExtensionRequest,
    TripQuery,
    TripRequest,
    TripResponse,
    TripSummaryResponse,
)

CONFLICT_CODES_BY_STATUS = {
    TripStatus.PLANNED: "trip_not_started",
    TripStatus.ALERTED: "trip_already_alerted",
    TripStatus.CHECKED_IN: "trip_ended",
    TripStatus.CANCELLED: "trip_ended",
}


def create_trip(user: User, request: TripRequest) -> Trip:
    lock_user(user)
    if trip := tracking.find_replayed_event(Trip, user, request.id):
        return trip
    if request.expected_arrive_at <= request.depart_at:
        raise InvalidInputError(
            "arrival_before_departure",
            "expectedArriveAt must be after departAt",
            field="expectedArriveAt",
        )
    trip = Trip(
        id=request.id or uuid4(),
        user_id=user.id,
        origin=TripPlace(**request.origin.model_dump()),
        destination=TripPlace(**request.destination.model_dump()),
        mode=request.mode,
        depart_at=request.depart_at,
        expected_arrive_at=request.expected_arrive_at,
        grace_minutes=request.grace_minutes,
        driver=get_listed_driver(request.driver_id) if request.driver_id else None,
        chosen_contacts=(
            list_contacts(user.id, Contact.on_trip)
            if request.contact_ids is None
            else get_contacts_by_ids(user.id, request.contact_ids, field="contactIds")
        ),
    )
    db.session.add(trip)
    return commit_trip(trip)


def get_listed_driver(driver_id: UUID) -> DriverProfile:
    driver = db.session.get(DriverProfile, driver_id)
    if driver is None or driver.hidden:
        raise InvalidInputError("unknown_driver", f"no driver has id={driver_id}", field="driverId")
    return driver


def start_trip(user: User, trip_id: UUID, started_at: datetime | None) -> Trip:
    trip = tracking.lock_event(Trip, user, trip_id)
    if trip.started_at:
        return trip
    require_status(trip, TripStatus.PLANNED)
    if open_trip := tracking.find_open_event(Trip, user):
        raise ConflictError("trip_already_active", f"the trip with id={open_trip.id} is active")
    now = get_current_time()
    trip.started_at = min(started_at or now, now)
    activate_trip(trip)
    return commit_trip(trip)


def extend_trip(user: User, trip_id: UUID, request: TripExtensionRequest) -> Trip:
    trip = tracking.lock_event(Trip, user, trip_id)
    if not record_request(request.id, trip):
        return trip
    require_status(trip, TripStatus.ACTIVE, TripStatus.OVERDUE)
    now = get_current_time()
    base_time = now if trip.deadline_at <= now else trip.expected_arrive_at
    trip.expected_arrive_at = base_time + timedelta(minutes=request.extension_minutes)
    activate_trip(trip)
    return commit_trip(trip)


def check_in(user: User, trip_id: UUID) -> Trip:
    trip = tracking.lock_event(Trip, user, trip_id)
    if trip.status is TripStatus.CHECKED_IN:
        return trip
    require_status(trip, TripStatus.ACTIVE, TripStatus.OVERDUE, TripStatus.ALERTED)
    if trip.status is TripStatus.ALERTED:
        enqueue_messages(trip, list_links(trip), MessageKind.TRIP_ALL_CLEAR)
    trip.resolved_at = get_current_time()
    end_trip(trip, TripStatus.CHECKED_IN)
    return commit_trip(trip)


def cancel_trip(user: User, trip_id: UUID) -> Trip:
    trip = tracking.lock_event(Trip, user, trip_id)
    if trip.status is TripStatus.CANCELLED:
        return trip
    require_status(trip, TripStatus.PLANNED, TripStatus.ACTIVE, TripStatus.OVERDUE)
    end_trip(trip, TripStatus.CANCELLED)
    return commit_trip(trip)


def require_status(trip: Trip, *allowed_statuses: TripStatus) -> None:
    if trip.status not in allowed_statuses:
        raise ConflictError(
            CONFLICT_CODES_BY_STATUS[trip.status],
            f"the trip with id={trip.id} has status={trip.status}",
        )


def activate_trip(trip: Trip) -> None:
    trip.status = TripStatus.ACTIVE
    trip.next_escalation_at = trip.deadline_at


def end_trip(trip: Trip, status: TripStatus) -> None:
    trip.status = status
    trip.next_escalation_at = None
    tracking.end_event(trip)


def commit_trip(trip: Trip) -> Trip:
    tracking.publish_event_change(trip)
    db.session.commit()
    return trip


def get_trip(user: User, trip_id: UUID) -> Trip:
    return tracking.get_event(Trip, user, trip_id)


def list_trips(user: User, query: TripQuery) -> tuple[list[Trip], str | None]:
    statement = (
        select(Trip)
        .where(Trip.user_id == user.id)
        .options(selectinload(Trip.chosen_contacts), selectinload(Trip.driver))
    )
    if query.status:
        statement = statement.where(Trip.status == query.status)
    return fetch_page(statement, [Trip.depart_at, Trip.id], query)


def build_trip_response(trip: Trip) -> TripResponse:
    return TripResponse(
        **dict(TripSummaryResponse.model_validate(trip)),
        **dict(get_last_location(trip)),
        **dict(get_notification_fields(trip)),
    )
