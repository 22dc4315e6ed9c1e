import pytest

from tests.factories.accounts import UserFactory
from tests.factories.hazards import HazardNoteFactory


@pytest.fixture
def moderator(app):
    return UserFactory(is_moderator=True, display_name="Nadia")


@pytest.fixture
def moderator_client(client, moderator):
    return client.sign_in(moderator)


@pytest.fixture
def note(app):
    return HazardNoteFactory(text="Cheap tyres here")


@pytest.fixture
def report_as_new_users(client):
    """Return a function that reports an item and returns the reporters' clients."""

    def report(target_type, item, user_count):
        body = {"targetType": target_type, "targetId": str(item.id), "reason": "Spam"}
        clients = [client.sign_in(user) for user in UserFactory.create_batch(user_count)]
        for reporter_client in clients:
            reporter_client.post("/api/reports", json=body)
        return clients

    return report
