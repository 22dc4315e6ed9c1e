from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from waykeep.core.geometry import Coordinates
from waykeep.core.pagination import Page, PageQuery
from waykeep.core.schemas import ApiSchema, Timestamp, collapse_whitespace
from waykeep.features.contacts.schemas import ContactIds
from waykeep.features.deliveries.schemas import NotificationFields
from waykeep.features.links.schemas import TripDriverResponse, TripPlaceResponse
from waykeep.features.tracking.schemas import LastLocationFields, SafetyEventFields
from waykeep.features.trips.models import TripStatus
from waykeep.gateways.routing import TripMode


class TripPlaceRequest(Coordinates):
    name: Annotated[str, Field(min_length=1, max_length=200), AfterValidator(collapse_whitespace)]


class TripRequest(ApiSchema):
    """Past times are valid, since the request may have been queued offline.

    Without `contactIds`, the trip alerts every contact that has `onTrip` set.
    """

    id: UUID | None = None
    origin: TripPlaceRequest
    destination: TripPlaceRequest
    mode: TripMode
    depart_at: Timestamp
    expected_arrive_at: Timestamp
    grace_minutes: int = Field(default=10, ge=0, le=120)
    contact_ids: ContactIds | None = None
    driver_id: UUID | None = None


class TripStartQuery(ApiSchema):
    """`startedAt` is when a queued Start was tapped; points from then on belong to the trip."""

    started_at: Timestamp | None = None


class TripExtensionRequest(ApiSchema):
    id: UUID | None = None
    extension_minutes: Literal[15, 30, 60]


class TripQuery(PageQuery):
    status: TripStatus | None = None


class TripSummaryResponse(SafetyEventFields):
    status: TripStatus
    origin: TripPlaceResponse
    destination: TripPlaceResponse
    mode: TripMode
    depart_at: datetime
    expected_arrive_at: datetime
    grace_minutes: int
    deadline_at: datetime
    alert_contacts_at: datetime
    started_at: datetime | None
    alerted_at: datetime | None
    contact_ids: list[UUID]
    driver_id: UUID | None
    driver: TripDriverResponse | None


class TripResponse(TripSummaryResponse, LastLocationFields, NotificationFields):
    pass


class TripPage(Page[TripSummaryResponse]):
    pass
