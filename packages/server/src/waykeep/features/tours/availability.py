"""Which dates are upcoming, and how many of their seats are reserved."""

from collections import Counter
from collections.abc import Collection
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.features.accounts.models import User
from waykeep.features.tours.models import Booking, BookingStatus, TourOffer

# Keyed by tour id and date.
ReservedSeats = Counter[tuple[UUID, date]]


def get_local_date(user: User) -> date:
    return get_current_time().astimezone(ZoneInfo(user.time_zone)).date()


def count_reserved_seats(tour_ids: Collection[UUID], first_date: date) -> ReservedSeats:
    """Sum the accepted bookings from `first_date` on. No stored total can drift from them."""
    rows = db.session.execute(
        select(Booking.tour_id, Booking.date, func.sum(Booking.party_size))
        .where(
            Booking.tour_id.in_(tour_ids),
            Booking.date >= first_date,
            Booking.status == BookingStatus.ACCEPTED,
        )
        .group_by(Booking.tour_id, Booking.date)
    )
    return Counter({(tour_id, tour_date): seat_count for tour_id, tour_date, seat_count in rows})


def get_seats_left(tour: TourOffer, tour_date: date, reserved_seats: ReservedSeats) -> int:
    # An edit may reduce the seats below what a past date had reserved.
    return max(0, tour.seats - reserved_seats[tour.id, tour_date])
