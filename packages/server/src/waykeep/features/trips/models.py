from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from waykeep.core.database import Model
from waykeep.features.contacts.models import Contact
from waykeep.features.drivers.models import DriverProfile
from waykeep.features.tracking.models import EventKind, SafetyEvent
from waykeep.gateways.routing import TripMode

# The time that the traveller has to answer "Are you safe?".
ANSWER_TIMEOUT = timedelta(minutes=5)


class TripStatus(StrEnum):
    PLANNED = "planned"
    ACTIVE = "active"
    CHECKED_IN = "checkedIn"
    OVERDUE = "overdue"
    ALERTED = "alerted"
    CANCELLED = "cancelled"


@dataclass
class TripPlace:
    name: str
    lat: float
    lng: float


class TripContact(Model):
    __tablename__ = "trip_contacts"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey(Contact.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class Trip(SafetyEvent):
    """`status` changes only while the row is locked."""

    __tablename__ = "trips"
    __table_args__ = (
        Index(None, "next_escalation_at", postgresql_where=text("next_escalation_at IS NOT NULL")),
    )
    __mapper_args__ = {"polymorphic_identity": EventKind.TRIP}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(
        ForeignKey(SafetyEvent.id, ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[TripStatus] = mapped_column(default=TripStatus.PLANNED)
    origin: Mapped[TripPlace] = composite(
        mapped_column("origin_name"), mapped_column("origin_lat"), mapped_column("origin_lng")
    )
    destination: Mapped[TripPlace] = composite(
        mapped_column("destination_name"),
        mapped_column("destination_lat"),
        mapped_column("destination_lng"),
    )
    mode: Mapped[TripMode]
    depart_at: Mapped[datetime]
    expected_arrive_at: Mapped[datetime]
    grace_minutes: Mapped[int]
    driver_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(DriverProfile.id, ondelete="SET NULL"), index=True
    )
    # When an active trip becomes overdue, or an overdue trip alerted. Otherwise null.
    next_escalation_at: Mapped[datetime | None]
    # How often the traveller was asked "Are you safe?"; an extension allows another prompt.
    prompt_count: Mapped[int] = mapped_column(default=0)
    alerted_at: Mapped[datetime | None]
    # The time of the check-in.
    resolved_at: Mapped[datetime | None]

    driver: Mapped[DriverProfile | None] = relationship()
    chosen_contacts: Mapped[list[Contact]] = relationship(
        secondary=TripContact.__table__, order_by=(Contact.created_at, Contact.name)
    )

    @property
    def contacts(self) -> list[Contact]:
        """The contacts that an alert would reach now."""
        return [contact for contact in self.chosen_contacts if contact.on_trip]

    @property
    def contact_ids(self) -> list[UUID]:
        return [contact.id for contact in self.contacts]

    @property
    def deadline_at(self) -> datetime:
        return self.expected_arrive_at + timedelta(minutes=self.grace_minutes)

    @property
    def alert_contacts_at(self) -> datetime:
        if self.status is TripStatus.OVERDUE and self.next_escalation_at:
            return self.next_escalation_at
        return self.alerted_at or self.deadline_at + ANSWER_TIMEOUT


class DeadlineScan(Model):
    """The single row holds the time of the last scan, for the health check."""

    __tablename__ = "deadline_scans"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    scanned_at: Mapped[datetime]
