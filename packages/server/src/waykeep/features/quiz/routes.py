from uuid import UUID

from apiflask import APIBlueprint

from waykeep.core.pagination import PageQuery
from waykeep.core.rate_limits import limiter
from waykeep.features.accounts.authentication import (
    get_current_user,
    get_current_user_key,
    token_auth,
)
from waykeep.features.quiz import service
from waykeep.features.quiz.schemas import QuizAnswerRequest, QuizResultPage, QuizRoundResponse

blueprint = APIBlueprint("quiz", __name__, url_prefix="/api")


@blueprint.post("/quiz/rounds")
@blueprint.auth_required(token_auth)
@limiter.limit("200 per hour", key_func=get_current_user_key)
@blueprint.output(QuizRoundResponse, status_code=201)
def start_quiz_round() -> QuizRoundResponse:
    return service.start_round(get_current_user())


@blueprint.put("/quiz/rounds/<uuid:round_id>/answers/<question_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(QuizAnswerRequest)
@blueprint.output(QuizRoundResponse)
def answer_quiz_question(
    round_id: UUID, question_id: str, json_data: QuizAnswerRequest
) -> QuizRoundResponse:
    return service.answer_question(
        get_current_user(), round_id, question_id, json_data.selected_index
    )


@blueprint.get("/quiz/results")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(QuizResultPage)
def list_quiz_results(query_data: PageQuery) -> QuizResultPage:
    return service.list_results(get_current_user(), query_data)
