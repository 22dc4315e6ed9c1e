import factory

from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from waykeep.core.clock import get_current_time
from waykeep.features.panic.models import PanicAlert
from waykeep.features.tracking.service import UNRESOLVED_ALERT_LIFETIME


class PanicAlertFactory(ModelFactory):
    class Meta:
        model = PanicAlert

    user = factory.SubFactory(UserFactory)
    started_at = factory.LazyFunction(get_current_time)
    alerted_at = factory.SelfAttribute("started_at")
    expires_at = factory.LazyAttribute(lambda alert: alert.started_at + UNRESOLVED_ALERT_LIFETIME)
