from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_, or_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waykeep.core.clock import get_current_time
from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.features.accounts.models import User


class EventKind(StrEnum):
    PANIC = "panic"
    TRIP = "trip"
    SHARE = "share"


class SafetyEvent(Model):
    """What a panic alert, a trip and a share have in common: a period of tracking.

    An event is open from `started_at` until `ended_at` or `expires_at`, whichever comes first.
    """

    __tablename__ = "safety_events"
    __table_args__: tuple[Index, ...] = (
        Index(None, "user_id", "kind", "created_at"),
        Index("ix_safety_events_open", "user_id", postgresql_where=text("ended_at IS NULL")),
        Index(None, "expires_at", postgresql_where=text("ended_at IS NULL")),
        Index(None, "ended_at", postgresql_where=text("NOT is_purged")),
    )
    __mapper_args__: dict[str, Any] = {"polymorphic_on": "kind"}  # noqa: RUF012

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    kind: Mapped[EventKind]
    created_at: Mapped[CreationTime]
    # Null while a trip is planned.
    started_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # Whether the location points were deleted after their retention period.
    is_purged: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship()

    @property
    def end_time(self) -> datetime | None:
        """`ended_at`, or a past `expires_at` that the expiry task has not processed yet."""
        if self.ended_at is None and self.expires_at and self.expires_at <= get_current_time():
            return self.expires_at
        return self.ended_at

    @property
    def is_open(self) -> bool:
        return self.started_at is not None and self.end_time is None

    @classmethod
    def build_open_condition(cls, now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
        return and_(
            cls.started_at.is_not(None),
            cls.ended_at.is_(None),
            or_(cls.expires_at.is_(None), cls.expires_at > now),
        )


class LocationPoint(Model):
    __tablename__ = "location_points"
    __table_args__ = (Index(None, "event_id", "at"),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey(SafetyEvent.id, ondelete="CASCADE"), primary_key=True
    )
    # The phone's uncorrected time, which identifies the fix when its batch is replayed.
    device_time: Mapped[datetime] = mapped_column(primary_key=True)
    at: Mapped[datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    speed: Mapped[float | None]
    heading: Mapped[float | None]
    accuracy_meters: Mapped[float | None]
    battery_percent: Mapped[int | None]
    # An outlier is never shown. It is kept as evidence in case later fixes agree with it.
    is_outlier: Mapped[bool] = mapped_column(default=False)


class RequestReceipt(Model):
    """The client-generated id of a request that changed an existing event."""

    __tablename__ = "request_receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey(SafetyEvent.id, ondelete="CASCADE"), index=True
    )
