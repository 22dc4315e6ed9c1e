"""The reasons not to send a delivery."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from waykeep.core.database import db
from waykeep.features.contacts.channels import (
    Channel,
    ChannelStatus,
    get_channel_status,
    is_channel_configured,
)
from waykeep.features.deliveries.models import Delivery, FailureReason, MessageKind
from waykeep.features.links.models import Link
from waykeep.features.trips.models import Trip, TripStatus

ALERT_KINDS = (MessageKind.PANIC_ALERT, MessageKind.TRIP_ALERT)
ALL_CLEAR_KINDS = (MessageKind.PANIC_ALL_CLEAR, MessageKind.TRIP_ALL_CLEAR)


def find_unavailability_reason(link: Link | None, channel: Channel) -> FailureReason | None:
    """A `link` of None stands for the traveller."""
    if link is None:
        return None if is_channel_configured(channel) else FailureReason.NOT_CONFIGURED
    if channel is Channel.PUSH and link.contact.app_user_id is None:
        return FailureReason.NO_ADDRESS
    status = get_channel_status(link.contact, channel)
    return None if status is ChannelStatus.AVAILABLE else FailureReason(status)


def is_obsolete(delivery: Delivery) -> bool:
    """Whether the message has become untrue, or a newer one to the same recipient replaces it."""
    event = delivery.event
    if delivery.kind is MessageKind.SHARE_INVITATION:
        return not event.is_open
    if delivery.kind is MessageKind.TRIP_OVERDUE and isinstance(event, Trip):
        return event.status is not TripStatus.OVERDUE or event.prompt_count > delivery.round_number
    parameters = {
        "link_id": delivery.link_id,
        "contact_id": delivery.contact_id,
        "channel": delivery.channel,
        "sequence_number": delivery.sequence_number,
    }
    statement = select_replacement(is_all_clear=delivery.kind in ALL_CLEAR_KINDS)
    return db.session.scalar(statement, parameters) is not None


@cache
def select_replacement(is_all_clear: bool) -> Select[UUID]:
    """Cached, because building the statement takes longer than executing it."""
    replaces_delivery = Delivery.link_id == bindparam("link_id")
    if is_all_clear:
        # A delayed "is safe" must not arrive after the alert of a later event.
        replaces_delivery = Delivery.kind.in_(ALERT_KINDS)
    return (
        select(Delivery.id)
        .join(Delivery.link)
        .where(
            Link.contact_id == bindparam("contact_id"),
            Delivery.channel == bindparam("channel"),
            Delivery.sequence_number > bindparam("sequence_number"),
            replaces_delivery,
        )
        .limit(1)
    )
