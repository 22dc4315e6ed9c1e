"""The wording of the contact's web page."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from waykeep.core.clock import get_current_time
from waykeep.features.links.schemas import WatchEndReason, WatchResponse, WatchStatus
from waykeep.features.tracking.models import EventKind


@dataclass(frozen=True)
class Summary:
    badge: str
    # The name of a CSS class, and of an icon in icons.html.
    tone: str
    icon: str
    # Follows the traveller's name.
    headline: str
    explanation: str


def build_summary(watch: WatchResponse) -> Summary:
    if watch.ended_at and not watch.is_open:
        return build_ended_summary(watch, format_local_time(watch.ended_at, watch.time_zone))
    if watch.kind == EventKind.PANIC:
        raised_time = format_local_time(watch.alerted_at or watch.started_at, watch.time_zone)
        explanation = f"They raised an SOS at {raised_time}, and chose you to be told."
        return Summary("SOS", "danger", "siren", "needs help", explanation)
    if watch.trip:
        due_time = format_local_time(watch.trip.expected_arrive_at, watch.time_zone)
        explanation = (
            f"Due at {watch.trip.destination.name} at {due_time}. "
            "No check-in, and no reply when we asked “Are you safe?”"
        )
        return Summary("Trip overdue", "danger", "clock", "hasn’t checked in", explanation)
    end = (
        format_local_time(watch.ends_at, watch.time_zone) if watch.ends_at else "they stop sharing"
    )
    headline, explanation = "is sharing their location", f"You can follow them until {end}."
    if watch.status == WatchStatus.STALE:
        return Summary("Stale", "warning", "clock", headline, explanation)
    return Summary("Live", "success", "radio", headline, explanation)


def build_ended_summary(watch: WatchResponse, end_time: str) -> Summary:
    if watch.end_reason == WatchEndReason.SAFE:
        action = "ended the SOS" if watch.kind == EventKind.PANIC else "checked in"
        explanation = f"They {action} at {end_time}, so their location is no longer shown."
        return Summary("Safe", "success", "shield-check", "is safe", explanation)
    if watch.kind == EventKind.SHARE:
        explanation = f"The share ended at {end_time}."
        return Summary("Ended", "neutral", "eye-off", "is no longer sharing", explanation)
    explanation = (
        f"This alert expired at {end_time}, so their location is no longer shown. "
        "If you haven’t heard from them, try to reach them now."
    )
    return Summary("Expired", "warning", "clock", "hasn’t said they’re safe", explanation)


def format_local_time(time: datetime, time_zone: str) -> str:
    """Return the traveller's local time, with the date unless it is today."""
    zone = ZoneInfo(time_zone)
    local_time = time.astimezone(zone)
    if local_time.date() == get_current_time().astimezone(zone).date():
        return f"{local_time:%H:%M}"
    return f"{local_time:%H:%M} on {local_time.day} {local_time:%B}"


def build_directions_url(lat: float, lng: float, user_agent: str) -> str:
    """Return a link that opens the maps app of the recipient's platform."""
    if "Android" in user_agent:
        return f"geo:{lat},{lng}?q={lat},{lng}"
    if "Mac OS X" in user_agent:
        return f"https://maps.apple.com/?daddr={lat},{lng}"
    return f"https://www.openstreetmap.org/directions?to={lat},{lng}"
