"""Reading tours."""

from uuid import UUID

from sqlalchemy import Select, any_, literal, select
from sqlalchemy.orm import contains_eager

from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.core.pagination import PageQuery, fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile
from waykeep.features.tours.availability import count_reserved_seats, get_local_date, get_seats_left
from waykeep.features.tours.models import TourOffer
from waykeep.features.tours.schemas import (
    TourDateResponse,
    TourPage,
    TourQuery,
    TourResponse,
    TourSummaryResponse,
)


def select_tours() -> Select[TourOffer]:
    return select(TourOffer).join(TourOffer.operator).options(contains_eager(TourOffer.operator))


def list_tours(user: User, query: TourQuery) -> TourPage:
    """Return the tours that can be booked, newest first."""
    statement = select_tours().where(
        ~TourOffer.withdrawn,
        ~TourOffer.hidden,
        ~DriverProfile.hidden,
        literal(get_local_date(user)) <= any_(TourOffer.dates),
    )
    if query.driver_id:
        statement = statement.where(DriverProfile.id == query.driver_id)
    return fetch_tour_page(user, statement, query)


def list_own_tours(operator: User, query: PageQuery) -> TourPage:
    statement = select_tours().where(TourOffer.operator_id == operator.id, ~TourOffer.withdrawn)
    return fetch_tour_page(operator, statement, query)


def fetch_tour_page(user: User, statement: Select[TourOffer], query: PageQuery) -> TourPage:
    tours, next_cursor = fetch_page(statement, [TourOffer.created_at, TourOffer.id], query)
    return TourPage(items=build_tour_responses(user, tours), next_cursor=next_cursor)


def get_tour(user: User, tour_id: UUID) -> TourResponse:
    """A tour that is not on offer is visible only to its operator and to moderators."""
    tour = db.session.scalar(select_tours().where(TourOffer.id == tour_id))
    if tour is None or not (tour.is_on_offer or tour.operator_id == user.id or user.is_moderator):
        raise NotFoundError(f"no tour has tour_id={tour_id}")
    return build_tour_responses(user, [tour])[0]


def build_tour_responses(user: User, tours: list[TourOffer]) -> list[TourResponse]:
    today = get_local_date(user)
    reserved_seats = count_reserved_seats([tour.id for tour in tours], today)
    return [
        TourResponse(
            **dict(TourSummaryResponse.model_validate(tour)),
            upcoming_dates=[
                TourDateResponse(date=date, seats_left=get_seats_left(tour, date, reserved_seats))
                for date in tour.dates
                if date >= today
            ],
        )
        for tour in tours
    ]
