from datetime import datetime
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AfterValidator, Field

from waykeep.core.pagination import Page, PageQuery
from waykeep.core.schemas import ApiSchema, PersonName, collapse_whitespace
from waykeep.features.drivers.models import VehicleType

MAX_SEAT_COUNT = 100

SingleLine = AfterValidator(collapse_whitespace)
AreaName = Annotated[str, Field(min_length=1, max_length=60), SingleLine]
SeatCount = Annotated[int, Field(ge=1, le=MAX_SEAT_COUNT, strict=True)]


class DriverProfileRequest(ApiSchema):
    display_name: PersonName
    vehicle_type: VehicleType
    seats: SeatCount
    area: AreaName
    plate: Annotated[str, Field(max_length=16), SingleLine, AfterValidator(str.upper)] | None = None
    make: Annotated[str, Field(max_length=40), SingleLine] | None = None
    colour: Annotated[str, Field(max_length=24), SingleLine] | None = None


class DriverPhotoRequest(ApiSchema):
    photo: UploadFile


class DriverQuery(PageQuery):
    """Every word of `query` must occur in the driver's name or area."""

    query: str = Field(default="", max_length=80)
    area: str = Field(default="", max_length=60)
    vehicle_type: VehicleType | None = None


class DriverReviewRequest(ApiSchema):
    """An omitted `upvoted` leaves the upvote unchanged."""

    stars: int = Field(ge=1, le=5, strict=True)
    comment: str | None = Field(default=None, max_length=500)
    upvoted: bool | None = None


class DriverSummaryResponse(ApiSchema):
    id: UUID
    user_id: UUID
    display_name: str
    vehicle_type: VehicleType
    seats: int
    area: str
    plate: str | None
    make: str | None
    colour: str | None
    photo_url: str | None
    rating_sum: int
    rating_count: int
    rating_average: float | None
    upvotes: int
    score: float
    hidden: bool


class DriverResponse(DriverSummaryResponse):
    upvoted: bool


class DriverPage(Page[DriverResponse]):
    total_count: int


class DriverReviewResponse(ApiSchema):
    id: UUID
    driver_id: UUID
    author_id: UUID | None
    author_name: str | None
    stars: int
    comment: str | None
    upvoted: bool
    hidden: bool
    created_at: datetime


class DriverReviewPage(Page[DriverReviewResponse]):
    pass


class StarCountResponse(ApiSchema):
    stars: int
    count: int


class DriverDetailResponse(DriverResponse):
    star_counts: list[StarCountResponse]
    my_review: DriverReviewResponse | None


class DriverAreaResponse(ApiSchema):
    name: str
    driver_count: int


class DriverAreaPage(Page[DriverAreaResponse]):
    pass
