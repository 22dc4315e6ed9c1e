from uuid import UUID

from waykeep.core.schemas import ApiSchema
from waykeep.features.panic.schemas import PanicAlertResponse
from waykeep.features.sharing.schemas import ShareSessionResponse
from waykeep.features.tracking.models import EventKind
from waykeep.features.trips.schemas import TripResponse


class ViewerResponse(ApiSchema):
    contact_id: UUID
    name: str
    # The open events through which the contact can see the user's location.
    kinds: list[EventKind]
    is_watching: bool


class ActivityResponse(ApiSchema):
    panic_alert: PanicAlertResponse | None
    trip: TripResponse | None
    share_session: ShareSessionResponse | None
    viewers: list[ViewerResponse]
