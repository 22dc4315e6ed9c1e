from datetime import datetime
from uuid import UUID

from pydantic import Field

from waykeep.core.pagination import Page
from waykeep.core.schemas import ApiSchema
from waykeep.features.contacts.schemas import ContactIds
from waykeep.features.deliveries.schemas import NotificationFields
from waykeep.features.sharing.models import ShareStatus
from waykeep.features.tracking.schemas import (
    LastLocationFields,
    LocationPointResponse,
    SafetyEventFields,
)


class ShareSessionRequest(ApiSchema):
    """Without `durationMinutes`, the share lasts until it is stopped."""

    id: UUID | None = None
    viewer_contact_ids: ContactIds = Field(min_length=1)
    duration_minutes: int | None = Field(default=None, ge=15, le=8 * 60)


class ShareSessionSummaryResponse(SafetyEventFields):
    status: ShareStatus
    started_at: datetime
    ends_at: datetime | None
    viewer_contact_ids: list[UUID]


class ShareSessionResponse(ShareSessionSummaryResponse, LastLocationFields, NotificationFields):
    points: list[LocationPointResponse]


class ShareSessionPage(Page[ShareSessionSummaryResponse]):
    pass
