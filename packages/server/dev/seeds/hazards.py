"""Fictional hazards on Monaco's roads, created through the services at past times.

Coordinates are from the demo extract, © OpenStreetMap contributors, ODbL.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from unittest.mock import patch
from uuid import UUID

from flask import current_app

from dev.fakes.clock import FakeClock
from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.features.accounts.models import User
from waykeep.features.hazards.models import Hazard, HazardType, VoteKind
from waykeep.features.hazards.reporting import report_hazard
from waykeep.features.hazards.schemas import HazardNoteRequest, HazardReportRequest
from waykeep.features.hazards.service import add_note, submit_vote
from waykeep.features.moderation.models import ReportTargetType
from waykeep.features.moderation.schemas import ReportRequest
from waykeep.features.moderation.service import report_item

RESIDENT_NAMES = ["Luca", "Elise", "Paolo", "Ines", "Hugo", "Chiara", "Remy", "Yasmine"]


@dataclass(frozen=True)
class DemoHazard:
    type: HazardType
    lat: float
    lng: float
    age_days: float
    confirmations: int = 1
    gone_votes: int = 0
    notes: Sequence[str] = ()


POTHOLE, CRASH, OTHER = HazardType.POTHOLE, HazardType.CRASH, HazardType.OTHER

# The only hazard within 300 m of Boulevard Albert 1er, which the simulator drives along.
SIMULATOR_POTHOLE = DemoHazard(
    POTHOLE,
    43.734622,
    7.421341,
    age_days=3,
    confirmations=7,
    notes=["Right lane, just after the crossing.", "Deep enough to hurt on a scooter. Keep left."],
)
# On Boulevard Louis II. With the hotspot, they give the drive from Place d'Armes to Larvotto an
# alternative with fewer hazards.
SEAFRONT_HAZARDS = [
    DemoHazard(CRASH, 43.739124, 7.429951, age_days=74),
    DemoHazard(CRASH, 43.739487, 7.430122, age_days=66, confirmations=2),
    DemoHazard(CRASH, 43.738852, 7.429751, age_days=31, gone_votes=3),
    DemoHazard(
        CRASH, 43.739487, 7.430122, 0.1, 3, notes=["Two cars in the tunnel bend. One lane open."]
    ),
    DemoHazard(POTHOLE, 43.737664, 7.427715, age_days=12, confirmations=4),
]
# Close enough together to form a cluster on the map.
FONTVIEILLE_HAZARDS = [
    DemoHazard(POTHOLE, 43.728877, 7.414234, 21, 5, notes=["Fills with water when it rains."]),
    DemoHazard(POTHOLE, 43.729331, 7.413949, age_days=9, confirmations=2),
    DemoHazard(POTHOLE, 43.729534, 7.415147, age_days=44, confirmations=3, gone_votes=1),
    DemoHazard(OTHER, 43.728613, 7.415164, 1, 2, notes=["Loose gravel from the building site."]),
]
SCATTERED_HAZARDS = [
    DemoHazard(OTHER, 43.730633, 7.424788, 0.3, notes=["Fallen branch on the sea side."]),
    DemoHazard(POTHOLE, 43.735225, 7.415699, 17, 6, notes=["Sunken drain cover, downhill lane."]),
    DemoHazard(OTHER, 43.749049, 7.434683, 5, 3, notes=["Roadworks. Temporary lights at night."]),
]
HAZARD_WITH_REPORTED_NOTE = DemoHazard(POTHOLE, 43.747072, 7.430929, age_days=6, confirmations=2)
REPORTED_HAZARD = DemoHazard(OTHER, 43.727594, 7.416866, age_days=2)


def seed_hazards(users_by_role: dict[str, User]) -> None:
    """Residents cast the votes, so that a test login can still vote on every hazard."""
    residents = [
        User(email=f"{name.lower()}.resident@example.com", display_name=name)
        for name in RESIDENT_NAMES
    ]
    db.session.add_all(residents)
    db.session.commit()

    for demo in [SIMULATOR_POTHOLE, *SEAFRONT_HAZARDS, *FONTVIEILLE_HAZARDS, *SCATTERED_HAZARDS]:
        create_hazard(demo, residents)

    hazard = create_hazard(HAZARD_WITH_REPORTED_NOTE, residents)
    with use_past_time(age_days=1):
        request = HazardNoteRequest(text="Bent rim? Best prices on the coast, message me today!")
        note = add_note(residents[-1], hazard, request)
    reasons = ["Spam or advertising", "It is an advert for a garage", "Not about the hazard"]
    create_reports(ReportTargetType.NOTE, note.id, residents, reasons)

    hazard = create_hazard(REPORTED_HAZARD, residents)
    reasons = ["I pass here daily and the road is clear"]
    create_reports(ReportTargetType.HAZARD, hazard.id, [users_by_role["operator"]], reasons)


@contextmanager
def use_past_time(age_days: float) -> Iterator[None]:
    clock = FakeClock(get_current_time() - timedelta(days=age_days))
    with patch.dict(current_app.extensions, clock=clock):
        yield


def create_hazard(demo: DemoHazard, residents: list[User]) -> Hazard:
    with use_past_time(demo.age_days):
        request = HazardReportRequest(type=demo.type, lat=demo.lat, lng=demo.lng)
        hazard = report_hazard(residents[0], request)
    votes = [VoteKind.CONFIRM] * (demo.confirmations - 1) + [VoteKind.GONE] * demo.gone_votes
    for index, vote in enumerate(votes, start=1):
        with use_past_time(demo.age_days * (1 - index / 100)):
            submit_vote(residents[index], hazard, vote)
    for index, text in enumerate(demo.notes):
        with use_past_time(demo.age_days / (index * 2 + 1)):
            add_note(residents[index], hazard, HazardNoteRequest(text=text))
    return hazard


def create_reports(
    target_type: ReportTargetType, target_id: UUID, reporters: list[User], reasons: list[str]
) -> None:
    for index, reason in enumerate(reasons):
        with use_past_time(age_days=0.5 / (index + 1)):
            request = ReportRequest(target_type=target_type, target_id=target_id, reason=reason)
            report_item(reporters[index], request)
