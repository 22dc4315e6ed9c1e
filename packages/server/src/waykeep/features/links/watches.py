"""What a recipient sees of an event, in the app and on the web page alike."""

from datetime import datetime, timedelta

from waykeep.core.clock import get_current_time
from waykeep.features.accounts.models import User
from waykeep.features.links.models import Link
from waykeep.features.links.schemas import (
    AcknowledgementResponse,
    WatchedTripResponse,
    WatchEndReason,
    WatchResponse,
    WatchStatus,
    WatchSummaryResponse,
)
from waykeep.features.links.service import list_links
from waykeep.features.panic.models import PanicAlert
from waykeep.features.sharing.models import ShareSession
from waykeep.features.tracking.locations import NO_LOCATION, get_last_location, list_trail_points
from waykeep.features.tracking.models import SafetyEvent
from waykeep.features.trips.models import Trip

STALE_LOCATION_AGE = timedelta(minutes=2)


def build_watch_summary(link: Link) -> WatchSummaryResponse:
    event = link.event
    return WatchSummaryResponse(
        id=link.id,
        event_id=event.id,
        kind=event.kind,
        is_open=event.is_open,
        end_reason=get_end_reason(event),
        traveller_name=get_traveller_name(event.user),
        started_at=event.started_at or event.created_at,
        alerted_at=event.alerted_at if isinstance(event, PanicAlert | Trip) else None,
        ends_at=event.expires_at,
        ended_at=event.end_time,
        seen_at=link.seen_at,
        acknowledged_at=link.acknowledged_at,
    )


def build_watch(link: Link) -> WatchResponse:
    event = link.event
    summary = build_watch_summary(link)
    is_open = summary.is_open
    location = get_last_location(event) if is_open else NO_LOCATION
    has_trip = is_open and isinstance(event, Trip)
    return WatchResponse(
        **dict(summary),
        status=get_status(is_open, location.last_seen_at or summary.started_at),
        server_time=get_current_time(),
        time_zone=event.user.time_zone,
        is_opted_out=link.contact.is_opted_out,
        traveller_phone=event.user.phone if is_open else None,
        last_point=location.last_point,
        location_description=location.location_description,
        trail=list_trail_points(event) if is_open else [],
        trip=WatchedTripResponse.model_validate(event) if has_trip else None,
        acknowledgements=[
            AcknowledgementResponse(name=other.contact.name, acknowledged_at=other.acknowledged_at)
            for other in list_links(event, Link.id != link.id)
            if is_open and other.acknowledged_at
        ],
    )


def get_status(is_open: bool, last_update_time: datetime) -> WatchStatus:
    if not is_open:
        return WatchStatus.ENDED
    is_stale = get_current_time() - last_update_time > STALE_LOCATION_AGE
    return WatchStatus.STALE if is_stale else WatchStatus.LIVE


def get_end_reason(event: SafetyEvent) -> WatchEndReason | None:
    if event.is_open:
        return None
    if isinstance(event, PanicAlert | Trip) and event.resolved_at:
        return WatchEndReason.SAFE
    if isinstance(event, ShareSession) and event.end_time != event.expires_at:
        return WatchEndReason.STOPPED
    return WatchEndReason.EXPIRED


def get_traveller_name(user: User) -> str:
    """SOS works before the first run has asked for a name."""
    return user.display_name or user.email
