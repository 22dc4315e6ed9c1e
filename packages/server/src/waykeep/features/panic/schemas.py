from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from waykeep.core.geometry import Latitude, Longitude
from waykeep.core.pagination import Page
from waykeep.core.schemas import ApiSchema, Timestamp
from waykeep.features.deliveries.schemas import NotificationFields
from waykeep.features.tracking.schemas import (
    AccuracyMeters,
    BatteryPercent,
    LastLocationFields,
    NoneIfInvalid,
    SafetyEventFields,
)

PhoneTime = Annotated[Timestamp | None, NoneIfInvalid]


class PanicStatus(StrEnum):
    SENDING = "sending"
    ACTIVE = "active"
    RESOLVED = "resolved"


class PanicAlertRequest(ApiSchema):
    """An invalid field is ignored, because refusing the request would lose the alert."""

    id: Annotated[UUID | None, NoneIfInvalid] = None
    lat: Annotated[Latitude | None, NoneIfInvalid] = None
    lng: Annotated[Longitude | None, NoneIfInvalid] = None
    accuracy_meters: AccuracyMeters = None
    battery_percent: BatteryPercent = None
    located_at: PhoneTime = None
    raised_at: PhoneTime = None
    resolved_at: PhoneTime = None
    sent_at: PhoneTime = None


class PanicAlertSummaryResponse(SafetyEventFields):
    started_at: datetime
    resolved_at: datetime | None


class PanicAlertResponse(PanicAlertSummaryResponse, LastLocationFields, NotificationFields):
    status: PanicStatus


class PanicAlertPage(Page[PanicAlertSummaryResponse]):
    pass
