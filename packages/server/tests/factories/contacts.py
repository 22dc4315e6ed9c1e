import factory

from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from waykeep.features.contacts.models import Contact


class ContactFactory(ModelFactory):
    """Has an e-mail address only, and no account."""

    class Meta:
        model = Contact
        exclude = ("owner",)

    owner = factory.SubFactory(UserFactory)
    owner_id = factory.SelfAttribute("owner.id")
    name = factory.Sequence(lambda index: f"Contact {index:05}")
    email = factory.Sequence(lambda index: f"contact{index}@example.com")


class SmsContactFactory(ContactFactory):
    email = None
    phone = "+33639980101"
