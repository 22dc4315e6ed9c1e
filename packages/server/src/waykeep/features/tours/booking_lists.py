"""Reading bookings, as their traveller or as the tour's operator."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.orm import contains_eager, joinedload

from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.core.pagination import fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile
from waykeep.features.tours.availability import count_reserved_seats, get_local_date, get_seats_left
from waykeep.features.tours.models import Booking, BookingStatus, TourOffer
from waykeep.features.tours.schemas import BookingPage, BookingQuery, BookingResponse


def select_bookings() -> Select[Booking]:
    return (
        select(Booking)
        .join(Booking.tour)
        .options(
            joinedload(Booking.user),
            contains_eager(Booking.tour)
            .joinedload(TourOffer.operator)
            .joinedload(DriverProfile.user),
        )
    )


def list_own_bookings(traveller: User, query: BookingQuery) -> BookingPage:
    return fetch_booking_page(traveller, Booking.user_id == traveller.id, query)


def list_incoming_bookings(operator: User, query: BookingQuery) -> BookingPage:
    return fetch_booking_page(operator, TourOffer.operator_id == operator.id, query)


def fetch_booking_page(
    user: User, ownership_condition: ColumnElement[bool], query: BookingQuery
) -> BookingPage:
    statement = select_bookings().where(ownership_condition)
    if query.status:
        statement = statement.where(Booking.status == query.status)
    if query.is_past is not None:
        is_past = Booking.date < get_local_date(user)
        statement = statement.where(is_past if query.is_past else ~is_past)
    bookings, next_cursor = fetch_page(statement, [Booking.created_at, Booking.id], query)
    return BookingPage(
        items=build_booking_responses(user, bookings),
        next_cursor=next_cursor,
        total_count=db.session.scalar(select(func.count()).select_from(statement.subquery())),
    )


def find_booking(user: User, booking_id: UUID) -> Booking | None:
    """Return the booking only to its traveller and its operator."""
    return db.session.scalar(
        select_bookings().where(
            Booking.id == booking_id,
            or_(Booking.user_id == user.id, TourOffer.operator_id == user.id),
        )
    )


def get_booking(user: User, booking_id: UUID) -> BookingResponse:
    booking = find_booking(user, booking_id)
    if booking is None:
        raise NotFoundError(f"no booking has booking_id={booking_id}")
    return build_booking_responses(user, [booking])[0]


def build_booking_responses(user: User, bookings: list[Booking]) -> list[BookingResponse]:
    today = get_local_date(user)
    reserved_seats = count_reserved_seats(
        {booking.tour_id for booking in bookings},
        first_date=min((booking.date for booking in bookings), default=today),
    )
    responses = []
    for booking in bookings:
        is_accepted = booking.status == BookingStatus.ACCEPTED
        responses.append(
            BookingResponse(
                id=booking.id,
                tour_id=booking.tour_id,
                user_id=booking.user_id,
                date=booking.date,
                party_size=booking.party_size,
                pickup=booking.pickup,
                status=booking.status,
                created_at=booking.created_at,
                tour=booking.tour,
                traveller_name=booking.user.display_name,
                traveller_phone=booking.user.phone if is_accepted else None,
                operator_phone=booking.tour.operator.user.phone if is_accepted else None,
                seats_left=get_seats_left(booking.tour, booking.date, reserved_seats),
                is_past=booking.date < today,
            )
        )
    return responses
