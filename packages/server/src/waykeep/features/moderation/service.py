"""Users' reports and moderators' decisions, which hide and restore items."""

from uuid import UUID

from sqlalchemy import select

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.errors import ConflictError, ForbiddenError, NotFoundError
from waykeep.core.locks import acquire_lock
from waykeep.features.accounts.events import publish_resource_change
from waykeep.features.accounts.models import User
from waykeep.features.hazards.service import resolve_hazard_id
from waykeep.features.moderation.models import (
    ModerationCase,
    ModerationDecision,
    Report,
    ReportTargetType,
)
from waykeep.features.moderation.schemas import ReportRequest
from waykeep.features.moderation.targets import TARGETS_BY_TYPE

REPORT_COUNT_TO_HIDE = 3


def report_item(user: User, request: ReportRequest) -> Report:
    """Store the user's one report on an item.

    A repeat returns the first report even after it was dismissed, so that the same three users
    cannot hide a restored item again.
    """
    target_id = request.target_id
    if request.target_type is ReportTargetType.HAZARD:
        target_id = resolve_hazard_id(target_id)
    acquire_lock(f"report:{request.id}")
    lock_target(request.target_type, target_id)

    is_case_of_target = TARGETS_BY_TYPE[request.target_type].case_column == target_id
    previous_report = db.session.scalar(
        select(Report).join(Report.case).where(is_case_of_target, Report.reporter_id == user.id)
    )
    if previous_report:
        return previous_report
    if db.session.get(Report, request.id):
        raise ConflictError("id_conflict", f"id={request.id} belongs to another report", field="id")

    case = find_or_open_case(request.target_type, target_id)
    report = Report(id=request.id, reporter_id=user.id, reason=request.reason)
    case.reports.append(report)
    if len(case.reports) >= REPORT_COUNT_TO_HIDE:
        set_item_hidden(case, True)
    notify_moderators()
    db.session.commit()
    return report


def lock_target(target_type: ReportTargetType, target_id: UUID) -> None:
    """Serialize the moderation of an item, and delay its deletion, until the transaction ends."""
    acquire_lock(f"moderation:{target_type}:{target_id}")
    model = TARGETS_BY_TYPE[target_type].model
    if not db.session.get(model, target_id, with_for_update={"read": True, "key_share": True}):
        raise NotFoundError(f"no {target_type} has id={target_id}", code="target_not_found")


def find_or_open_case(target_type: ReportTargetType, target_id: UUID) -> ModerationCase:
    """Return the item's open case, or the case that removed it, or a new case."""
    case_column = TARGETS_BY_TYPE[target_type].case_column
    case = db.session.scalar(
        select(ModerationCase).where(
            case_column == target_id,
            ModerationCase.decision.is_distinct_from(ModerationDecision.RESTORE),
        )
    )
    if case is None:
        case = ModerationCase(target_type=target_type, **{case_column.key: target_id})
        db.session.add(case)
    return case


def decide_case(user: User, case_id: UUID, decision: ModerationDecision) -> ModerationCase:
    """Close a case. Repeating its decision changes nothing; a different one is a conflict."""
    require_moderator(user)
    case = db.session.get(ModerationCase, case_id)
    if case is None:
        raise NotFoundError(f"no moderation case has id={case_id}", code="case_not_found")
    lock_target(case.target_type, case.target_id)
    db.session.refresh(case)

    if case.decision is None:
        case.decision = decision
        case.decided_at = get_current_time()
        case.moderator = user
        set_item_hidden(case, decision is ModerationDecision.REMOVE)
        notify_moderators()
    elif case.decision is not decision:
        raise ConflictError("already_decided", f"case_id={case_id} has decision={case.decision}")
    db.session.commit()
    return case


def require_moderator(user: User) -> None:
    if not user.is_moderator:
        raise ForbiddenError("moderator_required", f"user_id={user.id} is not a moderator")


def set_item_hidden(case: ModerationCase, hidden: bool) -> None:
    case.hidden = hidden
    TARGETS_BY_TYPE[case.target_type].set_hidden(case.target_id, hidden)


def notify_moderators() -> None:
    moderator_ids = db.session.scalars(select(User.id).where(User.is_moderator)).all()
    publish_resource_change(moderator_ids, "moderation")
