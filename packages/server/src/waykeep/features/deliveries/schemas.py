from datetime import datetime
from uuid import UUID

from pydantic import Field

from waykeep.core.schemas import ApiSchema
from waykeep.features.contacts.channels import Channel
from waykeep.features.deliveries.models import (
    DeliveryState,
    DevicePlatform,
    FailureReason,
    MessageKind,
)
from waykeep.features.links.schemas import RecipientResponse


class DeliveryResponse(ApiSchema):
    id: UUID
    contact_id: UUID
    channel: Channel
    kind: MessageKind
    state: DeliveryState
    failure_reason: FailureReason | None
    attempt_count: int
    next_attempt_at: datetime | None
    sent_at: datetime | None


class NotificationFields(ApiSchema):
    recipients: list[RecipientResponse]
    # The newest message to each recipient on each channel.
    deliveries: list[DeliveryResponse]


class DeviceTokenRequest(ApiSchema):
    token: str = Field(min_length=1, max_length=512)
    platform: DevicePlatform
