import factory

from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from waykeep.core.clock import get_current_time
from waykeep.features.quiz.models import QuizRound


class QuizResultFactory(ModelFactory):
    class Meta:
        model = QuizRound

    user_id = factory.LazyFunction(lambda: UserFactory().id)
    question_ids = factory.List([])
    score = 3
    played_at = factory.LazyFunction(get_current_time)
