from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from waykeep.core.geometry import Coordinates
from waykeep.core.schemas import ApiSchema, Timestamp
from waykeep.features.places.schemas import LocationDescription

MAX_BATCH_POINT_COUNT = 500


def convert_invalid_to_none(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


def build_range_filter(maximum: float) -> AfterValidator:
    """Phones report an unknown measurement as a negative number."""
    return AfterValidator(lambda value: value if value is None or 0 <= value <= maximum else None)


NoneIfInvalid = WrapValidator(convert_invalid_to_none)
Speed = Annotated[float | None, build_range_filter(1000), NoneIfInvalid]
Heading = Annotated[float | None, build_range_filter(360), NoneIfInvalid]
AccuracyMeters = Annotated[float | None, build_range_filter(40_000_000), NoneIfInvalid]
BatteryPercent = Annotated[float | None, build_range_filter(100), NoneIfInvalid]


class LocationPointRequest(Coordinates):
    at: Timestamp
    speed: Speed = None
    heading: Heading = None
    accuracy_meters: AccuracyMeters = None
    battery_percent: BatteryPercent = None


class LocationBatchRequest(ApiSchema):
    """`sentAt` is the phone's time of this attempt. An invalid point is skipped."""

    sent_at: Timestamp | None = None
    points: list[Annotated[LocationPointRequest | None, NoneIfInvalid]] = Field(
        max_length=MAX_BATCH_POINT_COUNT
    )


class LocationBatchResponse(ApiSchema):
    # The points that were new and plausible for at least one open event.
    accepted_count: int
    is_tracking: bool


class LocationPointResponse(ApiSchema):
    lat: float
    lng: float
    at: datetime
    speed: float | None
    heading: float | None
    accuracy_meters: float | None
    battery_percent: int | None


class LocationPointsEvent(ApiSchema):
    event_id: UUID
    points: list[LocationPointResponse]


class LastLocationFields(ApiSchema):
    last_lat: float | None
    last_lng: float | None
    last_seen_at: datetime | None
    last_point: LocationPointResponse | None
    location_description: LocationDescription | None


class SafetyEventFields(ApiSchema):
    id: UUID
    user_id: UUID
    created_at: datetime
    ended_at: datetime | None
    is_open: bool
