from uuid import UUID

from apiflask import APIBlueprint
from flask_limiter import RateLimitExceeded

from waykeep.core.pagination import PageQuery
from waykeep.features.accounts.authentication import get_current_user, token_auth
from waykeep.features.accounts.user_rate_limits import format_limit_error, limit_per_user
from waykeep.features.moderation import case_lists, service
from waykeep.features.moderation.models import Report
from waykeep.features.moderation.schemas import (
    ModerationCasePage,
    ModerationCaseResponse,
    ModerationDecisionRequest,
    ReportRequest,
    ReportResponse,
)

blueprint = APIBlueprint("moderation", __name__, url_prefix="/api")
blueprint.register_error_handler(RateLimitExceeded, format_limit_error)


@blueprint.post("/reports")
@blueprint.auth_required(token_auth)
@limit_per_user("30 per hour; 100 per day", "report_limit_reached")
@blueprint.input(ReportRequest)
@blueprint.output(ReportResponse, status_code=201)
def report_item(json_data: ReportRequest) -> Report:
    return service.report_item(get_current_user(), json_data)


@blueprint.get("/moderation/queue")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(ModerationCasePage)
def list_open_cases(query_data: PageQuery) -> ModerationCasePage:
    return case_lists.list_open_cases(get_current_user(), query_data)


@blueprint.get("/moderation/decisions")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(ModerationCasePage)
def list_decided_cases(query_data: PageQuery) -> ModerationCasePage:
    return case_lists.list_decided_cases(get_current_user(), query_data)


@blueprint.put("/moderation/cases/<uuid:case_id>/decision")
@blueprint.auth_required(token_auth)
@blueprint.input(ModerationDecisionRequest)
@blueprint.output(ModerationCaseResponse)
def decide_case(case_id: UUID, json_data: ModerationDecisionRequest) -> ModerationCaseResponse:
    case = service.decide_case(get_current_user(), case_id, json_data.decision)
    return case_lists.describe_case(case)
