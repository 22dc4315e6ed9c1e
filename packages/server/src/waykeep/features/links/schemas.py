from datetime import datetime
from enum import StrEnum
from uuid import UUID

from waykeep.core.pagination import Page, PageQuery
from waykeep.core.schemas import ApiSchema
from waykeep.features.drivers.models import VehicleType
from waykeep.features.places.schemas import LocationDescription
from waykeep.features.tracking.models import EventKind
from waykeep.features.tracking.schemas import LocationPointResponse


class WatchStatus(StrEnum):
    LIVE = "live"
    STALE = "stale"
    ENDED = "ended"


class WatchEndReason(StrEnum):
    SAFE = "safe"
    STOPPED = "stopped"
    EXPIRED = "expired"


class RecipientResponse(ApiSchema):
    contact_id: UUID
    name: str
    link_url: str
    seen_at: datetime | None
    acknowledged_at: datetime | None
    is_watching: bool


class AcknowledgementResponse(ApiSchema):
    name: str
    acknowledged_at: datetime


class TripPlaceResponse(ApiSchema):
    name: str
    lat: float
    lng: float


class TripDriverResponse(ApiSchema):
    id: UUID
    display_name: str
    vehicle_type: VehicleType
    plate: str | None
    make: str | None
    colour: str | None


class WatchedTripResponse(ApiSchema):
    destination: TripPlaceResponse
    expected_arrive_at: datetime
    driver: TripDriverResponse | None


class WatchQuery(PageQuery):
    is_open: bool | None = None


class WatchSummaryResponse(ApiSchema):
    id: UUID
    event_id: UUID
    kind: EventKind
    is_open: bool
    end_reason: WatchEndReason | None
    traveller_name: str
    started_at: datetime
    # When the SOS was last raised, or the trip's contacts were alerted. Null for a share.
    alerted_at: datetime | None
    ends_at: datetime | None
    ended_at: datetime | None
    seen_at: datetime | None
    acknowledged_at: datetime | None


class WatchResponse(WatchSummaryResponse):
    """Once the event has ended, it has no phone number, location, trail or trip."""

    status: WatchStatus
    # Lets a phone with a wrong clock compute ages and the end time.
    server_time: datetime
    time_zone: str
    is_opted_out: bool
    traveller_phone: str | None
    last_point: LocationPointResponse | None
    location_description: LocationDescription | None
    trail: list[LocationPointResponse]
    trip: WatchedTripResponse | None
    # Those of the other recipients.
    acknowledgements: list[AcknowledgementResponse]


class WatchPage(Page[WatchSummaryResponse]):
    pass
