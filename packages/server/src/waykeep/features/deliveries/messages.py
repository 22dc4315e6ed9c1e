"""The text of each message, from the event's state at the time of sending."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from waykeep.core.clock import get_current_time
from waykeep.features.accounts.models import User
from waykeep.features.deliveries.models import Delivery, MessageKind
from waykeep.features.drivers.models import DriverProfile
from waykeep.features.links.watches import get_traveller_name
from waykeep.features.panic.models import PanicAlert
from waykeep.features.regions.service import find_region
from waykeep.features.sharing.models import ShareSession
from waykeep.features.tracking.locations import get_last_location
from waykeep.features.tracking.models import SafetyEvent
from waykeep.features.tracking.service import find_open_event
from waykeep.features.trips.models import Trip

# A message that is sent later than this also says how long ago the alert was raised.
DELAY_THRESHOLD = timedelta(minutes=2)


@dataclass(frozen=True)
class Message:
    """`sentences` are complete without `title`, which an SMS omits."""

    title: str
    sentences: list[str]
    traveller_name: str
    # None if the message does not include the recipient's link.
    link_label: str | None = None
    is_urgent: bool = False


def build_message(delivery: Delivery) -> Message:
    event = delivery.event
    name = get_traveller_name(event.user)
    match delivery.kind, event:
        case MessageKind.PANIC_ALERT, PanicAlert():
            return build_panic_alert(event, name)
        case MessageKind.PANIC_ALL_CLEAR, PanicAlert(resolved_at=datetime() as resolved_at):
            return build_panic_all_clear(event, name, resolved_at)
        case MessageKind.TRIP_OVERDUE, Trip():
            return build_trip_prompt(event, name)
        case MessageKind.TRIP_ALERT, Trip():
            return build_trip_alert(event, name)
        case MessageKind.TRIP_ALL_CLEAR, Trip(resolved_at=datetime() as resolved_at):
            return build_trip_all_clear(event, name, resolved_at)
        case MessageKind.SHARE_INVITATION, ShareSession():
            return build_share_invitation(event, name)
    raise ValueError(f"kind={delivery.kind} does not apply to event_id={event.id}")


def build_panic_alert(alert: PanicAlert, name: str) -> Message:
    raised_time = format_local_time(alert.alerted_at, alert.user)
    if get_current_time() - alert.alerted_at > DELAY_THRESHOLD:
        raised_time += f" ({format_age(alert.alerted_at)})"
    repetition = " again" if alert.round_number > 1 else ""
    sentences = [
        f"{name} needs help. SOS raised{repetition} at {raised_time}.",
        describe_last_location(alert),
        describe_numbers_to_call(alert.user),
    ]
    return Message(f"SOS: {name} needs help", sentences, name, "See live location", is_urgent=True)


def build_panic_all_clear(alert: PanicAlert, name: str, resolved_at: datetime) -> Message:
    """It names the SOS too, since it replaces an alert that was not sent yet."""
    sentences = [
        f"{name} is safe.",
        f"They raised an SOS at {format_local_time(alert.alerted_at, alert.user)} "
        f"and ended it at {format_local_time(resolved_at, alert.user)}.",
    ]
    return Message(f"{name} is safe", sentences, name)


def build_trip_prompt(trip: Trip, name: str) -> Message:
    sentences = [
        f"You were due at {describe_arrival(trip)}.",
        "Check in or add time, or your contacts will be alerted "
        f"at {format_local_time(trip.alert_contacts_at, trip.user)}.",
    ]
    return Message("Are you safe?", sentences, name)


def build_trip_alert(trip: Trip, name: str) -> Message:
    sentences = [
        f"{name} hasn't checked in.",
        f"They were due at {describe_arrival(trip)}, coming from {trip.origin.name}.",
        describe_last_location(trip),
        *([describe_driver(trip.driver)] if trip.driver else []),
        describe_numbers_to_call(trip.user),
    ]
    title = f"{name} hasn't checked in"
    return Message(title, sentences, name, "See last location", is_urgent=True)


def build_trip_all_clear(trip: Trip, name: str, resolved_at: datetime) -> Message:
    has_open_sos = find_open_event(PanicAlert, trip.user) is not None
    title = (
        f"{name} checked in, but their SOS is still active" if has_open_sos else f"{name} is safe"
    )
    sentences = [
        f"{title}.",
        f"They were due at {describe_arrival(trip)} "
        f"and checked in at {format_local_time(resolved_at, trip.user)}.",
    ]
    return Message(title, sentences, name)


def build_share_invitation(share: ShareSession, name: str) -> Message:
    title = f"{name} is sharing their location with you"
    end = f" until {format_local_time(share.ends_at, share.user)}" if share.ends_at else ""
    return Message(title, [f"{title}{end}."], name, "See live location")


def describe_arrival(trip: Trip) -> str:
    return f"{trip.destination.name} at {format_local_time(trip.expected_arrive_at, trip.user)}"


def describe_last_location(event: SafetyEvent) -> str:
    location = get_last_location(event)
    point = location.last_point
    if point is None:
        return "Their location is not known."
    position = f"{point.lat:.5f}, {point.lng:.5f}"
    if location.location_description:
        position = f"{location.location_description.name} ({position})"
    return f"Last seen {format_age(point.at)}: {position}."


def describe_driver(driver: DriverProfile) -> str:
    vehicle = " ".join(filter(None, [driver.colour, driver.make or driver.vehicle_type]))
    plate = f", plate {driver.plate}" if driver.plate else ""
    return f"Driver: {driver.display_name}, {vehicle}{plate}."


def describe_numbers_to_call(user: User) -> str:
    region = find_region()
    emergency_number = region.emergency_number if region else "the emergency services"
    if user.phone:
        return f"Call them on {user.phone}. No answer? Call {emergency_number}."
    return f"If you can't reach them, call {emergency_number}."


def format_local_time(time: datetime, user: User) -> str:
    local_time = time.astimezone(ZoneInfo(user.time_zone))
    # The zone is named, because a visitor's contacts are often in another one.
    return f"{local_time:%H:%M %Z} on {local_time.day} {local_time:%B}"


def format_age(time: datetime) -> str:
    minutes = (get_current_time() - time) // timedelta(minutes=1)
    if minutes < 1:
        return "less than 1 min ago"
    if minutes < 120:
        return f"{minutes} min ago"
    hours = minutes // 60
    return f"{hours} hours ago" if hours < 48 else f"{hours // 24} days ago"
