"""The types of item that can be reported."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import InstrumentedAttribute

from waykeep.core.database import Model
from waykeep.features.drivers.models import DriverProfile, DriverReview
from waykeep.features.drivers.service import set_driver_hidden, set_review_hidden
from waykeep.features.hazards.models import Hazard, HazardNote
from waykeep.features.hazards.service import set_hazard_hidden, set_note_hidden
from waykeep.features.moderation.models import ModerationCase, ReportTargetType
from waykeep.features.tours.models import TourOffer
from waykeep.features.tours.service import set_tour_hidden


@dataclass(frozen=True)
class Target:
    model: type[Model]
    case_column: InstrumentedAttribute[UUID | None]
    set_hidden: Callable[[UUID, bool], None]


TARGETS_BY_TYPE = {
    ReportTargetType.HAZARD: Target(Hazard, ModerationCase.hazard_id, set_hazard_hidden),
    ReportTargetType.NOTE: Target(HazardNote, ModerationCase.note_id, set_note_hidden),
    ReportTargetType.DRIVER: Target(DriverProfile, ModerationCase.driver_id, set_driver_hidden),
    ReportTargetType.REVIEW: Target(DriverReview, ModerationCase.review_id, set_review_hidden),
    ReportTargetType.TOUR: Target(TourOffer, ModerationCase.tour_id, set_tour_hidden),
}
