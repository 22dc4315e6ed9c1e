import factory

from tests.factories.base import ModelFactory
from waykeep.features.accounts.models import User


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
