"""The model-written questions, loaded from one TOML file per topic.

Stored rounds refer to a question's id and option indexes, so keep both when editing it.
"""

import enum
import tomllib
from functools import cache
from pathlib import Path

from pydantic import BaseModel, Field

QUESTIONS_DIRECTORY = Path(__file__).with_name("questions")
OPTION_COUNT = 4


class QuizTopic(enum.StrEnum):
    WEATHER = "weather"
    AWARENESS = "awareness"
    FITNESS = "fitness"
    VEHICLE = "vehicle"
    SHARING = "sharing"
    EMERGENCIES = "emergencies"


class QuizQuestion(BaseModel, frozen=True):
    id: str
    topic: QuizTopic
    text: str
    options: list[str] = Field(min_length=OPTION_COUNT, max_length=OPTION_COUNT)
    correct_index: int = Field(ge=0, lt=OPTION_COUNT)
    # A one-line heading for the explanation.
    tip: str
    explanation: str


@cache
def load_questions() -> dict[str, QuizQuestion]:
    """Return every question by its id."""
    questions = {}
    for topic in QuizTopic:
        document = (QUESTIONS_DIRECTORY / f"{topic}.toml").read_text(encoding="utf-8")
        for question_id, fields in tomllib.loads(document).items():
            if question_id in questions:
                raise ValueError(f"two topics have question_id={question_id}")
            questions[question_id] = QuizQuestion(id=question_id, topic=topic, **fields)
    return questions
