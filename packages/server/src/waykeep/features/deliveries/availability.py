"""The reasons not to send a delivery."""

from sqlalchemy import select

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
    replaces_delivery = Delivery.link_id == delivery.link_id
    if delivery.kind in ALL_CLEAR_KINDS:
        # A delayed "is safe" must not arrive after the alert of a later event.
        replaces_delivery = Delivery.kind.in_(ALERT_KINDS)
    newer_deliveries = (
        select(Delivery.id)
        .join(Delivery.link)
        .where(
            Link.contact_id == delivery.contact_id,
            Delivery.channel == delivery.channel,
            Delivery.sequence_number > delivery.sequence_number,
            replaces_delivery,
        )
    )
    return db.session.scalar(newer_deliveries.limit(1)) is not None
