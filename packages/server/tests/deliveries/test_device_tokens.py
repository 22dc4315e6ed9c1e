import pytest
from sqlalchemy import select

from tests.factories.accounts import UserFactory
from waykeep.core.database import db
from waykeep.features.accounts.models import AuthSession
from waykeep.features.deliveries.models import DeviceToken


def register_token(client, token):
    client.put("/api/me/device-token", json={"token": token, "platform": "ios"})


def list_tokens():
    statement = select(DeviceToken.token, AuthSession.user_id).join(AuthSession)
    return db.session.execute(statement).all()


def test_new_token_replaces_the_previous_one(user, user_client):
    register_token(user_client, "first")

    register_token(user_client, "second")

    assert list_tokens() == [("second", user.id)]


def test_token_moves_to_the_phones_next_user(client, user_client):
    register_token(user_client, "token")
    next_user = UserFactory()

    register_token(client.sign_in(next_user), "token")

    assert list_tokens() == [("token", next_user.id)]


@pytest.mark.parametrize("url", ["/api/me/device-token", "/api/auth/sessions/current"])
def test_unregistering_or_signing_out_removes_the_token(user_client, url):
    register_token(user_client, "token")

    user_client.delete(url)

    assert list_tokens() == []
