"""Changes to tour offers, and their effect on existing bookings."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from waykeep.core.database import db
from waykeep.core.errors import ConflictError, InvalidInputError, NotFoundError
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile
from waykeep.features.drivers.service import lock_driver
from waykeep.features.tours.availability import count_reserved_seats, get_local_date
from waykeep.features.tours.models import (
    OPEN_STATUSES,
    Booking,
    BookingStatus,
    TourCover,
    TourOffer,
)
from waykeep.features.tours.notifications import notify_operator, notify_traveller
from waykeep.features.tours.schemas import TourCreationRequest, TourRequest


def lock_tours(*conditions: ColumnElement[bool]) -> Sequence[TourOffer]:
    """Return the matching tours with current values, locked until the transaction ends."""
    return db.session.scalars(
        select(TourOffer)
        .where(*conditions)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def lock_own_tour(operator: User, tour_id: UUID) -> TourOffer:
    tours = lock_tours(TourOffer.id == tour_id, TourOffer.operator_id == operator.id)
    if not tours:
        raise NotFoundError(f"the user operates no tour with tour_id={tour_id}")
    return tours[0]


def lock_open_bookings(condition: ColumnElement[bool], first_date: date) -> Sequence[Booking]:
    return db.session.scalars(
        select(Booking)
        .where(condition, Booking.date >= first_date, Booking.status.in_(OPEN_STATUSES))
        .order_by(Booking.id)
        .with_for_update()
    ).all()


def create_tour(operator: User, offer: TourCreationRequest) -> UUID:
    if lock_driver(DriverProfile.user_id == operator.id) is None:
        raise ConflictError("no_driver_profile", f"user_id={operator.id} has no driver profile")
    if offer.id and db.session.get(TourOffer, offer.id):
        update_tour(operator, offer.id, TourRequest.model_validate(dict(offer)))
        return offer.id
    validate_upcoming_dates(operator, offer.dates, field="dates")
    tour = TourOffer(
        id=offer.id or uuid4(),
        operator_id=operator.id,
        cover=offer.cover or TourCover.COAST_ROAD,
        **offer.model_dump(exclude={"id", "cover"}),
    )
    db.session.add(tour)
    db.session.commit()
    return tour.id


def update_tour(operator: User, tour_id: UUID, offer: TourRequest) -> None:
    """Refuse an edit that breaks an accepted booking; decline the requests that no longer fit."""
    tour = lock_own_tour(operator, tour_id)
    if tour.withdrawn:
        raise ConflictError("tour_unavailable", f"tour_id={tour_id} is withdrawn")
    validate_upcoming_dates(operator, set(offer.dates) - set(tour.dates), field="dates")
    today = get_local_date(operator)
    validate_reserved_seats(tour, offer, today)

    has_new_terms = (tour.price_text, tour.description) != (offer.price_text, offer.description)
    for name, value in offer.model_dump(exclude_none=True).items():
        setattr(tour, name, value)
    for booking in lock_open_bookings(Booking.tour_id == tour.id, today):
        if booking.date not in tour.dates or booking.party_size > tour.seats:
            booking.status = BookingStatus.DECLINED
            notify_traveller(booking, "Booking declined")
        elif has_new_terms:
            notify_traveller(booking, "Tour details changed")
    db.session.commit()


def validate_upcoming_dates(user: User, dates: Collection[date], field: str) -> None:
    today = get_local_date(user)
    if dates and min(dates) < today:
        raise InvalidInputError("date_in_past", f"date={min(dates)} is before {today}", field=field)


def validate_reserved_seats(tour: TourOffer, offer: TourRequest, today: date) -> None:
    for (_, tour_date), seat_count in count_reserved_seats([tour.id], today).items():
        if tour_date not in offer.dates:
            raise ConflictError(
                "date_has_bookings", f"date={tour_date} has accepted bookings", field="dates"
            )
        if offer.seats < seat_count:
            raise ConflictError(
                "seats_below_reserved",
                f"seats={offer.seats} is below reserved_seats={seat_count} on date={tour_date}",
                field="seats",
            )


def withdraw_tour(operator: User, tour_id: UUID) -> None:
    apply_withdrawal(lock_own_tour(operator, tour_id), get_local_date(operator))
    db.session.commit()


def apply_withdrawal(tour: TourOffer, today: date) -> None:
    tour.withdrawn = True
    for booking in lock_open_bookings(Booking.tour_id == tour.id, today):
        booking.status = BookingStatus.CANCELLED
        notify_traveller(booking, "Tour cancelled by the operator")


def end_tours_and_bookings(user: User) -> None:
    """Notify the other side of each open booking before the user's account is deleted.

    The caller commits.
    """
    today = get_local_date(user)
    for tour in lock_tours(TourOffer.operator_id == user.id):
        apply_withdrawal(tour, today)
    for booking in lock_open_bookings(Booking.user_id == user.id, today):
        notify_operator(booking, "Booking cancelled")


def set_tour_hidden(tour_id: UUID, hidden: bool) -> None:
    """Hide or restore a tour; its bookings are unchanged. The caller commits."""
    db.session.execute(update(TourOffer).where(TourOffer.id == tour_id).values(hidden=hidden))
