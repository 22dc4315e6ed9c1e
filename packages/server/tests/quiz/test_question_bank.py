from collections import Counter

from waykeep.features.quiz.question_bank import load_questions

QUESTIONS = list(load_questions().values())


def test_bank_has_at_least_60_distinct_questions():
    assert len({question.text for question in QUESTIONS}) >= 60


def test_options_of_a_question_are_distinct():
    assert [question.id for question in QUESTIONS if len(set(question.options)) != 4] == []


def test_correct_indexes_are_evenly_spread():
    counts = Counter(question.correct_index for question in QUESTIONS)

    assert min(counts[index] for index in range(4)) >= 0.2 * len(QUESTIONS)


def test_choosing_the_longest_option_is_little_better_than_chance():
    correct_count = sum(
        max(question.options, key=len) == question.options[question.correct_index]
        for question in QUESTIONS
    )

    assert correct_count <= 0.35 * len(QUESTIONS)
