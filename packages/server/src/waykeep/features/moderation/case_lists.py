"""The moderators' queue and the record of decisions, with each item in its context."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from waykeep.core.pagination import PageQuery, SortColumns, fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile, DriverReview
from waykeep.features.hazards.models import HazardNote
from waykeep.features.hazards.schemas import HazardResponse
from waykeep.features.hazards.service import find_street_name
from waykeep.features.moderation.models import ModerationCase
from waykeep.features.moderation.schemas import (
    ModerationCasePage,
    ModerationCaseResponse,
    ReportedHazardResponse,
)
from waykeep.features.moderation.service import require_moderator
from waykeep.features.tours.models import TourOffer

LATEST_REPORT_COUNT = 10


def list_open_cases(user: User, query: PageQuery) -> ModerationCasePage:
    """List hidden items first, then the newest."""
    # A case loses its reports with their users' accounts; a hidden item still needs a decision.
    needs_decision = ModerationCase.hidden | ModerationCase.reports.any()
    sort_columns: SortColumns = [
        ModerationCase.hidden,
        ModerationCase.created_at,
        ModerationCase.id,
    ]
    return list_cases(user, ModerationCase.decision.is_(None) & needs_decision, sort_columns, query)


def list_decided_cases(user: User, query: PageQuery) -> ModerationCasePage:
    sort_columns: SortColumns = [ModerationCase.decided_at, ModerationCase.id]
    return list_cases(user, ModerationCase.decided_at.is_not(None), sort_columns, query)


def list_cases(
    user: User, condition: ColumnElement[bool], sort_columns: SortColumns, query: PageQuery
) -> ModerationCasePage:
    require_moderator(user)
    statement = (
        select(ModerationCase)
        .where(condition)
        .options(
            selectinload(ModerationCase.reports),
            selectinload(ModerationCase.moderator),
            selectinload(ModerationCase.hazard),
            selectinload(ModerationCase.note).joinedload(HazardNote.hazard),
            selectinload(ModerationCase.driver),
            selectinload(ModerationCase.review).joinedload(DriverReview.driver),
            selectinload(ModerationCase.tour).joinedload(TourOffer.operator),
        )
    )
    cases, next_cursor = fetch_page(statement, sort_columns, query)
    return ModerationCasePage(items=list(map(describe_case, cases)), next_cursor=next_cursor)


def describe_case(case: ModerationCase) -> ModerationCaseResponse:
    moderator = case.moderator
    return ModerationCaseResponse(
        id=case.id,
        target_type=case.target_type,
        target_id=case.target_id,
        hidden=case.hidden,
        created_at=case.created_at,
        report_count=len(case.reports),
        reports=case.reports[:LATEST_REPORT_COUNT],
        hazard=describe_case_hazard(case),
        note=case.note,
        driver=get_case_driver(case),
        review=case.review,
        tour=case.tour,
        decision=case.decision,
        decided_at=case.decided_at,
        moderator_name=(moderator.display_name or moderator.email) if moderator else None,
    )


def describe_case_hazard(case: ModerationCase) -> ReportedHazardResponse | None:
    hazard = case.note.hazard if case.note else case.hazard
    if hazard is None:
        return None
    return ReportedHazardResponse(
        **dict(HazardResponse.model_validate(hazard)), street=find_street_name(hazard)
    )


def get_case_driver(case: ModerationCase) -> DriverProfile | None:
    if case.review:
        return case.review.driver
    if case.tour:
        return case.tour.operator
    return case.driver
