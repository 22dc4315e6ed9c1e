import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from waykeep.core.pagination import Page, PageQuery
from waykeep.core.schemas import ApiSchema
from waykeep.features.drivers.schemas import AreaName, DriverSummaryResponse, SeatCount, SingleLine
from waykeep.features.tours.models import BookingStatus, TourCover


def sort_distinct_dates(dates: list[datetime.date]) -> list[datetime.date]:
    return sorted(set(dates))


class TourRequest(ApiSchema):
    """An omitted cover is `coast-road` for a new tour, and unchanged for an existing one."""

    title: Annotated[str, Field(min_length=1, max_length=80), SingleLine]
    description: str = Field(max_length=2000)
    seats: SeatCount
    price_text: Annotated[str, Field(min_length=1, max_length=60), SingleLine]
    dates: Annotated[
        list[datetime.date],
        Field(min_length=1, max_length=100),
        AfterValidator(sort_distinct_dates),
    ]
    area: AreaName
    cover: TourCover | None = None


class TourCreationRequest(TourRequest):
    """A repeated `id` edits the tour that the first request created."""

    id: UUID | None = None


class TourQuery(PageQuery):
    driver_id: UUID | None = None


class TourSummaryResponse(ApiSchema):
    id: UUID
    operator_id: UUID
    operator: DriverSummaryResponse
    title: str
    description: str
    seats: int
    price_text: str
    dates: list[datetime.date]
    area: str
    cover: TourCover
    withdrawn: bool
    hidden: bool


class TourDateResponse(ApiSchema):
    date: datetime.date
    seats_left: int


class TourResponse(TourSummaryResponse):
    upcoming_dates: list[TourDateResponse]


class TourPage(Page[TourResponse]):
    pass


class BookingRequest(ApiSchema):
    id: UUID | None = None
    tour_id: UUID
    date: datetime.date
    party_size: SeatCount
    pickup: Annotated[str, Field(min_length=1, max_length=200), SingleLine]


class BookingQuery(PageQuery):
    status: BookingStatus | None = None
    is_past: bool | None = None


class BookingResponse(ApiSchema):
    """The phone numbers are null unless the booking is accepted."""

    id: UUID
    tour_id: UUID
    user_id: UUID
    date: datetime.date
    party_size: int
    pickup: str
    status: BookingStatus
    created_at: datetime.datetime
    tour: TourSummaryResponse
    traveller_name: str
    traveller_phone: str | None
    operator_phone: str | None
    seats_left: int
    is_past: bool


class BookingPage(Page[BookingResponse]):
    total_count: int
