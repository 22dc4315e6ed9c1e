"""Quiz rounds, their scoring and the user's results."""

import random
from uuid import UUID

from sqlalchemy import func, select

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.core.pagination import PageQuery, fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.quiz.models import QuizRound
from waykeep.features.quiz.question_bank import QuizQuestion, load_questions
from waykeep.features.quiz.schemas import (
    QuizAnswerResponse,
    QuizQuestionResponse,
    QuizResultPage,
    QuizRoundResponse,
)

QUESTIONS_PER_ROUND = 5
# A new round has no question from this many preceding rounds.
RECENT_ROUND_COUNT = 8
BEST_RESULT_COUNT = 3


def start_round(user: User) -> QuizRoundResponse:
    recent_rounds = db.session.scalars(
        select(QuizRound.question_ids)
        .where(QuizRound.user_id == user.id)
        .order_by(QuizRound.created_at.desc())
        .limit(RECENT_ROUND_COUNT)
    )
    candidate_ids = list(set(load_questions()).difference(*recent_rounds))
    quiz_round = QuizRound(
        user_id=user.id, question_ids=random.sample(candidate_ids, QUESTIONS_PER_ROUND)
    )
    db.session.add(quiz_round)
    db.session.commit()
    return build_round_response(quiz_round)


def answer_question(
    user: User, round_id: UUID, question_id: str, selected_index: int
) -> QuizRoundResponse:
    """Record the first answer to a question. A later one changes nothing."""
    quiz_round = db.session.get(QuizRound, round_id, with_for_update=True)
    if quiz_round is None or quiz_round.user_id != user.id:
        raise NotFoundError(f"no round has round_id={round_id}")
    if question_id not in quiz_round.question_ids:
        raise NotFoundError(f"round_id={round_id} has no question_id={question_id}")

    if question_id not in quiz_round.answers:
        quiz_round.answers = {**quiz_round.answers, question_id: selected_index}
        if len(quiz_round.answers) == len(quiz_round.question_ids):
            quiz_round.score = count_correct_answers(quiz_round.answers)
            quiz_round.played_at = get_current_time()
    db.session.commit()
    return build_round_response(quiz_round)


def count_correct_answers(answers: dict[str, int]) -> int:
    questions = load_questions()
    return sum(
        questions[question_id].correct_index == selected_index
        for question_id, selected_index in answers.items()
    )


def build_round_response(quiz_round: QuizRound) -> QuizRoundResponse:
    questions = load_questions()
    return QuizRoundResponse(
        id=quiz_round.id,
        questions=[
            build_question_response(questions[question_id], quiz_round.answers.get(question_id))
            for question_id in quiz_round.question_ids
        ],
        score=quiz_round.score,
        played_at=quiz_round.played_at,
    )


def build_question_response(
    question: QuizQuestion, selected_index: int | None
) -> QuizQuestionResponse:
    answer = None
    if selected_index is not None:
        answer = QuizAnswerResponse(
            selected_index=selected_index,
            correct_index=question.correct_index,
            is_correct=selected_index == question.correct_index,
            tip=question.tip,
            explanation=question.explanation,
        )
    return QuizQuestionResponse(
        id=question.id,
        topic=question.topic,
        text=question.text,
        options=question.options,
        answer=answer,
    )


def list_results(user: User, query: PageQuery) -> QuizResultPage:
    """Return finished rounds, newest first. Of equal best scores, the earlier ranks higher."""
    statement = select(QuizRound).where(QuizRound.user_id == user.id, QuizRound.score.is_not(None))
    results, next_cursor = fetch_page(statement, [QuizRound.played_at, QuizRound.id], query)
    best_results = db.session.scalars(
        statement.order_by(QuizRound.score.desc(), QuizRound.played_at).limit(BEST_RESULT_COUNT)
    )
    return QuizResultPage(
        items=results,
        next_cursor=next_cursor,
        best_results=best_results.all(),
        total_count=db.session.scalar(select(func.count()).select_from(statement.subquery())),
    )
