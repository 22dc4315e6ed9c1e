"""Sends due deliveries at least once. A delivery is `sent` only after its gateway accepted it."""

import logging
from collections.abc import Iterable
from contextlib import closing

from sqlalchemy.exc import OperationalError

from waykeep.core.database import db
from waykeep.features.contacts.channels import Channel
from waykeep.features.deliveries import leases
from waykeep.features.deliveries.availability import find_unavailability_reason, is_obsolete
from waykeep.features.deliveries.messages import build_message
from waykeep.features.deliveries.models import Delivery, FailureReason
from waykeep.features.deliveries.sms_limits import count_sms, is_sms_limit_reached
from waykeep.features.deliveries.transports import TRANSPORT_CLASSES, Transport
from waykeep.gateways.errors import GatewayError, MessageRejectedError

logger = logging.getLogger(__name__)


def send_due_deliveries(channels: Iterable[Channel] = Channel, panic_only: bool = False) -> None:
    for channel in channels:
        with closing(TRANSPORT_CLASSES[channel]()) as transport:
            while delivery := leases.lease_next_delivery(channel, panic_only):
                process_delivery(delivery, transport)
                db.session.commit()
                # The next delivery must see the current state of its event and contact.
                db.session.expire_all()
        db.session.commit()


def process_delivery(delivery: Delivery, transport: Transport) -> None:
    try:
        if reason := find_reason_to_skip(delivery):
            leases.record_unavailability(delivery, reason)
            return
        message = build_message(delivery)
        # Stores the lease, and returns the connection to the pool while the gateway is called.
        db.session.commit()
        transport.send_message(delivery, message)
    except GatewayError as error:
        logger.warning("delivery_id=%s failed: %s", delivery.id, error)
        is_rejected = isinstance(error, MessageRejectedError)
        reason = FailureReason.REJECTED if is_rejected else FailureReason.OUTAGE
        leases.record_failure(delivery, reason)
    except OperationalError:
        raise
    except Exception as error:
        # One delivery that cannot be processed must not stop those behind it.
        logger.error("delivery_id=%s failed with %s", delivery.id, type(error).__name__)
        db.session.rollback()
        leases.record_failure(delivery, FailureReason.OUTAGE)
    else:
        if leases.record_success(delivery) and delivery.channel is Channel.SMS:
            # Counting locks the user's row, which a concurrent account deletion locks first.
            db.session.commit()
            count_sms(delivery.event.user_id)


def find_reason_to_skip(delivery: Delivery) -> FailureReason | None:
    if is_obsolete(delivery):
        return FailureReason.OBSOLETE
    if reason := find_unavailability_reason(delivery.link, delivery.channel):
        return reason
    if delivery.channel is Channel.SMS and is_sms_limit_reached(
        delivery.event.user_id, delivery.kind
    ):
        return FailureReason.SMS_LIMIT_REACHED
    return None
