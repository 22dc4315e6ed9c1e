from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.features.accounts.models import AuthSession, User
from waykeep.features.contacts.channels import Channel
from waykeep.features.links.models import Link
from waykeep.features.tracking.models import SafetyEvent


class MessageKind(StrEnum):
    PANIC_ALERT = "panicAlert"
    PANIC_ALL_CLEAR = "panicAllClear"
    TRIP_OVERDUE = "tripOverdue"
    TRIP_ALERT = "tripAlert"
    TRIP_ALL_CLEAR = "tripAllClear"
    SHARE_INVITATION = "shareInvitation"


class DeliveryState(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"
    UNAVAILABLE = "unavailable"


class FailureReason(StrEnum):
    OUTAGE = "outage"
    REJECTED = "rejected"
    OBSOLETE = "obsolete"
    SMS_LIMIT_REACHED = "smsLimitReached"
    # The remaining values are those of `ChannelStatus`.
    OFF = "off"
    NO_ADDRESS = "noAddress"
    NOT_CONFIGURED = "notConfigured"
    COUNTRY_NOT_ALLOWED = "countryNotAllowed"
    OPTED_OUT = "optedOut"


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


PANIC_PRIORITY = 0
# Lower values are sent first.
PRIORITIES = {
    MessageKind.PANIC_ALERT: PANIC_PRIORITY,
    MessageKind.PANIC_ALL_CLEAR: PANIC_PRIORITY,
    MessageKind.TRIP_OVERDUE: 1,
    MessageKind.TRIP_ALERT: 2,
    MessageKind.TRIP_ALL_CLEAR: 3,
    MessageKind.SHARE_INVITATION: 4,
}


class Delivery(Model):
    """One message to one recipient on one channel. Its text is rendered at each attempt."""

    __tablename__ = "deliveries"
    __table_args__ = (
        UniqueConstraint(
            "event_id",
            "link_id",
            "channel",
            "kind",
            "round_number",
            postgresql_nulls_not_distinct=True,
        ),
        Index(
            None,
            "channel",
            "priority",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
        Index(None, "leased_until", postgresql_where=text("leased_until IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # Orders the messages to one recipient.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    event_id: Mapped[UUID] = mapped_column(ForeignKey(SafetyEvent.id, ondelete="CASCADE"))
    # Null for the "Are you safe?" prompt, which goes to the traveller.
    link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Link.id, ondelete="CASCADE"), index=True
    )
    channel: Mapped[Channel]
    kind: Mapped[MessageKind]
    round_number: Mapped[int]
    priority: Mapped[int]
    state: Mapped[DeliveryState]
    failure_reason: Mapped[FailureReason | None]
    # The attempts that have finished.
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once no further attempt is planned.
    next_attempt_at: Mapped[datetime | None]
    # Set while a sender works on the row. If that sender dies, the lease expires.
    leased_until: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    sent_at: Mapped[datetime | None]

    event: Mapped[SafetyEvent] = relationship()
    link: Mapped[Link | None] = relationship()

    @property
    def contact_id(self) -> UUID | None:
        return self.link.contact_id if self.link else None


class SmsUsage(Model):
    """Separate from `Delivery`, so that deleting a contact does not reset the count."""

    __tablename__ = "sms_usage"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    utc_date: Mapped[date] = mapped_column(primary_key=True)
    message_count: Mapped[int]


class DeviceToken(Model):
    """The push token of a signed-in phone, for implementations of `PushGateway`."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(AuthSession.id, ondelete="CASCADE"), index=True
    )
    platform: Mapped[DevicePlatform]
