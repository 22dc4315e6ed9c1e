"""What the traveller sees of deliveries and can do with them, and device tokens."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.features.accounts.models import User
from waykeep.features.deliveries.models import Delivery, DeliveryState, DeviceToken
from waykeep.features.deliveries.queue import wake_sender_after_commit
from waykeep.features.deliveries.schemas import (
    DeliveryResponse,
    DeviceTokenRequest,
    NotificationFields,
)
from waykeep.features.links.service import list_recipients
from waykeep.features.tracking.models import SafetyEvent
from waykeep.features.tracking.service import publish_owner_change


def get_notification_fields(event: SafetyEvent) -> NotificationFields:
    deliveries = db.session.scalars(
        select(Delivery)
        .join(Delivery.link)
        .options(contains_eager(Delivery.link))
        .where(Delivery.event_id == event.id)
        .order_by(Delivery.sequence_number)
    )
    newest_deliveries = {(delivery.link_id, delivery.channel): delivery for delivery in deliveries}
    return NotificationFields(
        recipients=list_recipients(event),
        deliveries=list(map(DeliveryResponse.model_validate, newest_deliveries.values())),
    )


def resend_delivery(user: User, delivery_id: UUID) -> Delivery:
    """Queue a failed delivery again, with its three retries. Any other state is unchanged."""
    delivery = db.session.scalar(
        select(Delivery)
        .join(Delivery.event)
        .join(Delivery.link)
        .where(Delivery.id == delivery_id, SafetyEvent.user_id == user.id)
    )
    if delivery is None:
        raise NotFoundError(f"no delivery has id={delivery_id}")
    db.session.execute(
        update(Delivery)
        .where(Delivery.id == delivery.id, Delivery.state == DeliveryState.FAILED)
        .values(
            state=DeliveryState.QUEUED,
            failure_reason=None,
            attempt_count=0,
            next_attempt_at=get_current_time(),
        )
    )
    wake_sender_after_commit(delivery.channel, delivery.priority)
    publish_owner_change(delivery.event)
    db.session.commit()
    return delivery


def register_device_token(session_id: UUID, request: DeviceTokenRequest) -> None:
    """Replace the sign-in's token. A token that an earlier sign-in registered moves to this one."""
    db.session.execute(delete(DeviceToken).where(DeviceToken.session_id == session_id))
    values = {"session_id": session_id, "platform": request.platform}
    db.session.execute(
        insert(DeviceToken)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
    db.session.commit()


def delete_device_token(session_id: UUID) -> None:
    db.session.execute(delete(DeviceToken).where(DeviceToken.session_id == session_id))
    db.session.commit()
