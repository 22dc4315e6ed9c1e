from datetime import datetime
from uuid import UUID

from pydantic import Field

from waykeep.core.pagination import Page
from waykeep.core.schemas import ApiSchema
from waykeep.features.quiz.question_bank import OPTION_COUNT, QuizTopic


class QuizAnswerRequest(ApiSchema):
    selected_index: int = Field(ge=0, lt=OPTION_COUNT, strict=True)


class QuizAnswerResponse(ApiSchema):
    selected_index: int
    correct_index: int
    is_correct: bool
    tip: str
    explanation: str


class QuizQuestionResponse(ApiSchema):
    """`answer` is null until the user has answered."""

    id: str
    topic: QuizTopic
    text: str
    options: list[str]
    answer: QuizAnswerResponse | None


class QuizRoundResponse(ApiSchema):
    """`score` and `playedAt` are null until every question is answered."""

    id: UUID
    questions: list[QuizQuestionResponse]
    score: int | None
    played_at: datetime | None


class QuizResultResponse(ApiSchema):
    id: UUID
    user_id: UUID
    score: int
    played_at: datetime


class QuizResultPage(Page[QuizResultResponse]):
    total_count: int
    best_results: list[QuizResultResponse]
