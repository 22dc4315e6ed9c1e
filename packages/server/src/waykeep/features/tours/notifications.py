"""Live updates and push notifications about bookings, sent once the transaction commits."""

import logging
from uuid import UUID

from waykeep.core.database import run_after_commit
from waykeep.dependencies import get_dependencies
from waykeep.features.accounts.events import publish_resource_change
from waykeep.features.tours.models import Booking

logger = logging.getLogger(__name__)


def notify_traveller(booking: Booking, title: str) -> None:
    notify_user(booking.user_id, "traveller", booking, title)


def notify_operator(booking: Booking, title: str) -> None:
    notify_user(booking.tour.operator_id, "operator", booking, title)


def notify_user(user_id: UUID, role: str, booking: Booking, title: str) -> None:
    """Refresh the open apps of both sides, and send a push notification to `user_id`."""
    publish_resource_change([booking.user_id, booking.tour.operator_id], "bookings", "tours")
    party = "1 person" if booking.party_size == 1 else f"{booking.party_size} people"
    body = f"{booking.tour.title}, {booking.date:%a} {booking.date.day} {booking.date:%b}, {party}"
    data = {"type": "booking", "bookingId": str(booking.id), "role": role}
    run_after_commit(lambda: send_push(user_id, title, body, data))


def send_push(user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
    push_gateway = get_dependencies().push_gateway
    if push_gateway is None:
        return
    try:
        push_gateway.send(user_id, title, body, data)
    except Exception as error:
        # The change is already committed, so no failure here may fail the request.
        logger.warning("push for booking_id=%s failed: %s", data["bookingId"], type(error).__name__)
