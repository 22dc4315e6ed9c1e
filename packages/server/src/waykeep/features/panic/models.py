from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waykeep.features.tracking.models import EventKind, SafetyEvent


class PanicAlert(SafetyEvent):
    __tablename__ = "panic_alerts"
    __mapper_args__ = {"polymorphic_identity": EventKind.PANIC}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(
        ForeignKey(SafetyEvent.id, ondelete="CASCADE"), primary_key=True
    )
    # A repeated SOS starts another round of messages.
    round_number: Mapped[int] = mapped_column(default=1)
    # When the SOS of the current round was raised on the phone.
    alerted_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
