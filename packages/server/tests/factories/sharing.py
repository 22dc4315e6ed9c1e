import factory

from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from waykeep.core.clock import get_current_time
from waykeep.features.sharing.models import ShareSession


class ShareSessionFactory(ModelFactory):
    class Meta:
        model = ShareSession

    user = factory.SubFactory(UserFactory)
    started_at = factory.LazyFunction(get_current_time)
