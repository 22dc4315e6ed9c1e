"""Panic alerts. Nothing here waits on Redis, a gateway or reverse geocoding before the commit."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.pagination import PageQuery, fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.contacts.models import Contact
from waykeep.features.contacts.service import list_contacts
from waykeep.features.deliveries.models import DeliveryState, MessageKind
from waykeep.features.deliveries.queue import enqueue_messages
from waykeep.features.deliveries.service import get_notification_fields
from waykeep.features.links.service import create_links, list_links
from waykeep.features.panic.models import PanicAlert
from waykeep.features.panic.schemas import (
    PanicAlertRequest,
    PanicAlertResponse,
    PanicAlertSummaryResponse,
    PanicStatus,
)
from waykeep.features.tracking import service as tracking
from waykeep.features.tracking.fixes import build_fixes, get_clock_offset
from waykeep.features.tracking.locations import get_last_location
from waykeep.features.tracking.models import RequestReceipt
from waykeep.features.tracking.replays import lock_user, record_request
from waykeep.features.tracking.schemas import LocationPointRequest
from waykeep.features.tracking.uploads import find_last_fix, store_fixes

REPEAT_INTERVAL = timedelta(minutes=2)


def raise_alert(user: User, request: PanicAlertRequest) -> PanicAlert:
    lock_user(user)
    alert_id = get_alert_id(request.id) if request.id else None
    replayed_alert = tracking.find_replayed_event(PanicAlert, user, alert_id)
    alert = replayed_alert or record_sos(user, request)
    resolved_at = request.resolved_at and convert_phone_time(request.resolved_at, request.sent_at)
    # An SOS that was resolved offline must not end a later one from another of the user's phones.
    if resolved_at and alert.alerted_at - resolved_at <= REPEAT_INTERVAL:
        mark_resolved(alert, resolved_at)
    elif not replayed_alert:
        enqueue_messages(alert, list_links(alert), MessageKind.PANIC_ALERT, alert.round_number)
    tracking.publish_event_change(alert)
    db.session.commit()
    return alert


def record_sos(user: User, request: PanicAlertRequest) -> PanicAlert:
    """Add the SOS to the user's open alert, or to a new one."""
    raised_at = convert_phone_time(request.raised_at or request.resolved_at, request.sent_at)
    alert = tracking.find_open_event(PanicAlert, user)
    if alert is None:
        alert = PanicAlert(
            id=request.id or uuid4(), user_id=user.id, started_at=raised_at, alerted_at=raised_at
        )
        db.session.add(alert)
    else:
        record_request(request.id, alert)
        if raised_at - alert.alerted_at > REPEAT_INTERVAL:
            start_next_round(alert, raised_at)
    alert.expires_at = get_current_time() + tracking.UNRESOLVED_ALERT_LIFETIME
    db.session.flush()
    record_location(alert, request)
    create_links(alert, list_contacts(user.id, Contact.on_panic))
    return alert


def start_next_round(alert: PanicAlert, raised_at: datetime) -> None:
    alert.round_number += 1
    alert.alerted_at = raised_at
    # A contact who saw the previous round must be shown this one too.
    for link in list_links(alert):
        link.seen_at = None


def record_location(alert: PanicAlert, request: PanicAlertRequest) -> None:
    """Store the request's fix, or else the last one that any of the user's events received."""
    now = get_current_time()
    fixes = []
    if request.lat is not None and request.lng is not None:
        point = LocationPointRequest(
            lat=request.lat,
            lng=request.lng,
            at=request.located_at or request.raised_at or request.sent_at or now,
            accuracy_meters=request.accuracy_meters,
            battery_percent=request.battery_percent,
        )
        # A phone clock that is fast must not discard the fix as one from the future.
        clock_offset = min(get_clock_offset(request.sent_at, now), now - point.at)
        fixes = build_fixes([point], clock_offset, now)
    last_fix = find_last_fix(alert.user_id)
    if last_fix and (not fixes or last_fix.at > fixes[0].at):
        fixes = [last_fix]
    store_fixes(alert.id, fixes, last_fix=None)


def convert_phone_time(phone_time: datetime | None, sent_at: datetime | None) -> datetime:
    now = get_current_time()
    return min(phone_time + get_clock_offset(sent_at, now), now) if phone_time else now


def resolve_alert(user: User, request_id: UUID) -> PanicAlert:
    alert = tracking.lock_event(PanicAlert, user, get_alert_id(request_id))
    mark_resolved(alert, get_current_time())
    tracking.publish_event_change(alert)
    db.session.commit()
    return alert


def mark_resolved(alert: PanicAlert, resolved_at: datetime) -> None:
    if alert.resolved_at is None:
        alert.resolved_at = max(resolved_at, alert.alerted_at)
        tracking.end_event(alert)
        enqueue_messages(alert, list_links(alert), MessageKind.PANIC_ALL_CLEAR)


def get_alert_id(request_id: UUID) -> UUID:
    """The id of an SOS that joined an open alert stands for that alert."""
    receipt = db.session.get(RequestReceipt, request_id)
    return receipt.event_id if receipt else request_id


def get_alert(user: User, request_id: UUID) -> PanicAlert:
    return tracking.get_event(PanicAlert, user, get_alert_id(request_id))


def list_alerts(user: User, query: PageQuery) -> tuple[list[PanicAlert], str | None]:
    statement = select(PanicAlert).where(PanicAlert.user_id == user.id)
    return fetch_page(statement, [PanicAlert.created_at, PanicAlert.id], query)


def build_alert_response(alert: PanicAlert) -> PanicAlertResponse:
    notifications = get_notification_fields(alert)
    states = {delivery.state for delivery in notifications.deliveries}
    if alert.resolved_at:
        status = PanicStatus.RESOLVED
    elif DeliveryState.QUEUED in states and DeliveryState.SENT not in states:
        status = PanicStatus.SENDING
    else:
        status = PanicStatus.ACTIVE
    return PanicAlertResponse(
        **dict(PanicAlertSummaryResponse.model_validate(alert)),
        **dict(get_last_location(alert)),
        **dict(notifications),
        status=status,
    )
