import factory

from tests.factories.base import ModelFactory
from tests.factories.contacts import ContactFactory
from tests.factories.panic import PanicAlertFactory
from waykeep.features.links.models import Link


class LinkFactory(ModelFactory):
    class Meta:
        model = Link

    event = factory.SubFactory(PanicAlertFactory)
    contact = factory.SubFactory(ContactFactory, owner=factory.SelfAttribute("..event.user"))
