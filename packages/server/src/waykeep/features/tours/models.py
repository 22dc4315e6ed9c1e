import datetime
import enum
from uuid import UUID

from sqlalchemy import Date, ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile


class TourCover(enum.StrEnum):
    COAST_ROAD = "coast-road"
    LIGHTHOUSE = "lighthouse"
    TOWN = "town"


class BookingStatus(enum.StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"


OPEN_STATUSES = (BookingStatus.REQUESTED, BookingStatus.ACCEPTED)


class TourOffer(Model):
    """A tour and its bookings change only while this row is locked."""

    __tablename__ = "tour_offers"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    # The id of a user who has a driver profile.
    operator_id: Mapped[UUID] = mapped_column(
        ForeignKey(DriverProfile.user_id, ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    description: Mapped[str]
    seats: Mapped[int]
    price_text: Mapped[str]
    # Distinct and ascending.
    dates: Mapped[list[datetime.date]] = mapped_column(ARRAY(Date))
    area: Mapped[str]
    cover: Mapped[TourCover]
    withdrawn: Mapped[bool] = mapped_column(default=False)
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    operator: Mapped[DriverProfile] = relationship()

    @property
    def is_on_offer(self) -> bool:
        return not (self.withdrawn or self.hidden or self.operator.hidden)


class Booking(Model):
    __tablename__ = "bookings"
    __table_args__ = (Index(None, "tour_id", "date"), Index(None, "user_id", "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    tour_id: Mapped[UUID] = mapped_column(ForeignKey(TourOffer.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    date: Mapped[datetime.date]
    party_size: Mapped[int]
    pickup: Mapped[str]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.REQUESTED)
    created_at: Mapped[CreationTime]

    tour: Mapped[TourOffer] = relationship()
    user: Mapped[User] = relationship()
