from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from waykeep.core.pagination import Page
from waykeep.core.schemas import ApiSchema
from waykeep.features.drivers.models import VehicleType
from waykeep.features.hazards.schemas import HazardNoteResponse, HazardResponse
from waykeep.features.moderation.models import ModerationDecision, ReportTargetType


class ReportRequest(ApiSchema):
    id: UUID = Field(default_factory=uuid4)
    target_type: ReportTargetType
    target_id: UUID
    reason: str = Field(min_length=1, max_length=280)


class ModerationDecisionRequest(ApiSchema):
    decision: ModerationDecision


class ReportResponse(ApiSchema):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: str
    created_at: datetime


class ReportedHazardResponse(HazardResponse):
    street: str | None


class ReportedDriverResponse(ApiSchema):
    id: UUID
    display_name: str
    vehicle_type: VehicleType
    area: str
    plate: str | None
    make: str | None
    colour: str | None
    photo_url: str | None


class ReportedReviewResponse(ApiSchema):
    id: UUID
    stars: int
    comment: str | None
    created_at: datetime


class ReportedTourResponse(ApiSchema):
    id: UUID
    title: str
    description: str
    price_text: str
    area: str


class ModerationCaseResponse(ApiSchema):
    """The field named by `targetType` holds the item.

    A note also has its `hazard`, and a review or a tour its `driver`. `reports` holds the latest
    few of `reportCount`. `moderatorName` is null in an open case and after that account's deletion.
    """

    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    hidden: bool
    created_at: datetime
    report_count: int
    reports: list[ReportResponse]
    hazard: ReportedHazardResponse | None
    note: HazardNoteResponse | None
    driver: ReportedDriverResponse | None
    review: ReportedReviewResponse | None
    tour: ReportedTourResponse | None
    decision: ModerationDecision | None
    decided_at: datetime | None
    moderator_name: str | None


class ModerationCasePage(Page[ModerationCaseResponse]):
    pass
