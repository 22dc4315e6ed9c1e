from functools import partial

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.quiz import QuizResultFactory
from tests.simultaneous_calls import call_simultaneously
from waykeep.features.quiz.question_bank import load_questions


@pytest.fixture
def quiz_round(user_client):
    return user_client.post("/api/quiz/rounds").json


def answer_question(client, quiz_round, index, is_correct=True):
    question = load_questions()[quiz_round["questions"][index]["id"]]
    selected_index = question.correct_index if is_correct else (question.correct_index + 1) % 4
    return client.put(
        f"/api/quiz/rounds/{quiz_round['id']}/answers/{question.id}",
        json={"selectedIndex": selected_index},
    )


def list_scores(client, key="items"):
    return [result["score"] for result in client.get("/api/quiz/results").json[key]]


def test_new_round_has_five_questions_and_reveals_no_answer(quiz_round):
    assert [question["answer"] for question in quiz_round["questions"]] == [None] * 5


def test_nine_consecutive_rounds_repeat_no_question(user_client):
    rounds = [user_client.post("/api/quiz/rounds").json for _ in range(9)]

    assert len({question["id"] for each in rounds for question in each["questions"]}) == 45


def test_answering_reveals_only_that_questions_explanation(user_client, quiz_round):
    first, *others = answer_question(user_client, quiz_round, 0).json["questions"]

    assert first["answer"]["explanation"] == load_questions()[first["id"]].explanation
    assert [question["answer"] for question in others] == [None] * 4


def test_first_answer_is_final(user_client, quiz_round):
    answer_question(user_client, quiz_round, 0, is_correct=False)

    result = answer_question(user_client, quiz_round, 0, is_correct=True).json

    assert result["questions"][0]["answer"]["isCorrect"] is False


@pytest.mark.parametrize("correct_count", [0, 3, 5])
def test_finished_round_adds_its_score_to_the_history(user_client, quiz_round, correct_count):
    for index in range(5):
        response = answer_question(user_client, quiz_round, index, index < correct_count)

    assert (response.json["score"], list_scores(user_client)) == (correct_count, [correct_count])


def test_unfinished_round_is_not_in_the_history(user_client, quiz_round):
    answer_question(user_client, quiz_round, 0)

    assert list_scores(user_client) == []


def test_simultaneous_and_replayed_answers_give_one_result(user_client, quiz_round):
    call_simultaneously(
        [partial(answer_question, user_client, quiz_round, index) for index in (0, 1, 2, 3, 4, 4)]
    )

    assert list_scores(user_client) == [5]


def test_another_users_round_is_not_found(client, quiz_round):
    assert answer_question(client.sign_in(UserFactory()), quiz_round, 0).status_code == 404


def test_question_outside_the_round_is_not_found(user_client, quiz_round):
    url = f"/api/quiz/rounds/{quiz_round['id']}/answers/unknown"

    assert user_client.put(url, json={"selectedIndex": 0}).status_code == 404


def test_history_is_newest_first_with_the_three_best_scores(user, user_client, clock):
    for score in (2, 5, 1, 4):
        QuizResultFactory(user_id=user.id, score=score)
        clock.advance_time(days=1)

    assert list_scores(user_client) == [4, 1, 5, 2]
    assert list_scores(user_client, "bestResults") == [5, 4, 2]


def test_history_excludes_other_users(user_client):
    QuizResultFactory()

    assert list_scores(user_client) == []
