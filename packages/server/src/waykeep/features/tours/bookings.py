"""Booking requests and their status changes. Repeating a request changes nothing."""

from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from waykeep.core.database import db
from waykeep.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from waykeep.features.accounts.models import User
from waykeep.features.tours.availability import count_reserved_seats, get_seats_left
from waykeep.features.tours.booking_lists import find_booking
from waykeep.features.tours.models import OPEN_STATUSES, Booking, BookingStatus, TourOffer
from waykeep.features.tours.notifications import notify_operator, notify_traveller
from waykeep.features.tours.schemas import BookingRequest
from waykeep.features.tours.service import lock_tours, validate_upcoming_dates


def create_booking(traveller: User, details: BookingRequest) -> UUID:
    """A request reserves nothing, so it may exceed the seats that are left."""
    tours = lock_tours(TourOffer.id == details.tour_id)
    if not tours:
        raise NotFoundError(f"no tour has tour_id={details.tour_id}")
    booking_id = details.id or uuid4()
    existing_booking = db.session.get(Booking, booking_id)
    if existing_booking and existing_booking.user_id == traveller.id:
        return booking_id

    validate_request(traveller, tours[0], details)
    booking = db.session.scalar(
        insert(Booking)
        .values(id=booking_id, user_id=traveller.id, **details.model_dump(exclude={"id"}))
        .on_conflict_do_nothing()
        .returning(Booking)
    )
    if booking is None:
        raise ConflictError("id_conflict", f"id={booking_id} belongs to another booking")
    notify_operator(booking, "New booking request")
    db.session.commit()
    return booking_id


def validate_request(traveller: User, tour: TourOffer, details: BookingRequest) -> None:
    validate_on_offer(tour)
    if tour.operator_id == traveller.id:
        raise ForbiddenError("own_tour", f"tour_id={tour.id} is the user's own tour")
    validate_upcoming_dates(traveller, [details.date], field="date")
    if details.date not in tour.dates:
        raise InvalidInputError(
            "date_not_offered", f"tour_id={tour.id} has no date={details.date}", field="date"
        )
    if details.party_size > tour.seats:
        raise InvalidInputError(
            "party_too_large",
            f"party_size={details.party_size} exceeds seats={tour.seats} for tour_id={tour.id}",
            field="partySize",
        )


def accept_booking(operator: User, booking_id: UUID) -> None:
    booking = lock_booking(operator, booking_id)
    validate_role(operator, booking.tour.operator_id, "operator")
    if booking.status == BookingStatus.ACCEPTED:
        return
    validate_status(booking, BookingStatus.REQUESTED)
    validate_on_offer(booking.tour)
    validate_upcoming_dates(operator, [booking.date], field="date")
    reserved_seats = count_reserved_seats([booking.tour_id], booking.date)
    seats_left = get_seats_left(booking.tour, booking.date, reserved_seats)
    if booking.party_size > seats_left:
        raise ConflictError(
            "not_enough_seats",
            f"party_size={booking.party_size} exceeds seats_left={seats_left} "
            f"on date={booking.date}",
        )
    booking.status = BookingStatus.ACCEPTED
    notify_traveller(booking, "Booking accepted")
    db.session.commit()


def decline_booking(operator: User, booking_id: UUID) -> None:
    booking = lock_booking(operator, booking_id)
    validate_role(operator, booking.tour.operator_id, "operator")
    if booking.status == BookingStatus.DECLINED:
        return
    validate_status(booking, BookingStatus.REQUESTED)
    booking.status = BookingStatus.DECLINED
    notify_traveller(booking, "Booking declined")
    db.session.commit()


def cancel_booking(traveller: User, booking_id: UUID) -> None:
    booking = lock_booking(traveller, booking_id)
    validate_role(traveller, booking.user_id, "traveller")
    if booking.status == BookingStatus.CANCELLED:
        return
    validate_status(booking, *OPEN_STATUSES)
    booking.status = BookingStatus.CANCELLED
    notify_operator(booking, "Booking cancelled")
    db.session.commit()


def lock_booking(user: User, booking_id: UUID) -> Booking:
    """Lock the tour and then the booking, in the same order as tour edits do."""
    booking = find_booking(user, booking_id)
    if booking:
        lock_tours(TourOffer.id == booking.tour_id)
        booking = db.session.get(Booking, booking_id, with_for_update=True, populate_existing=True)
    if booking is None:
        raise NotFoundError(f"no booking has booking_id={booking_id}")
    return booking


def validate_role(user: User, expected_user_id: UUID, role: str) -> None:
    if user.id != expected_user_id:
        raise ForbiddenError("forbidden", f"user_id={user.id} is not the booking's {role}")


def validate_status(booking: Booking, *allowed_statuses: BookingStatus) -> None:
    if booking.status not in allowed_statuses:
        raise ConflictError(
            "booking_status_changed", f"booking_id={booking.id} has status={booking.status}"
        )


def validate_on_offer(tour: TourOffer) -> None:
    if not tour.is_on_offer:
        raise ConflictError("tour_unavailable", f"tour_id={tour.id} is withdrawn or hidden")
