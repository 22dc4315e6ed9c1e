from waykeep.core.database import db
from waykeep.features.accounts.events import publish_resource_change


def test_request_without_a_token_is_unauthorized(client):
    response = client.get("/api/me")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_malformed_token_is_unauthorized(client):
    assert client.use_token("not.a.token").get("/api/me").status_code == 401


def test_token_does_not_expire(user_client, clock):
    clock.advance_time(days=3650)

    assert user_client.get("/api/me").status_code == 200


def test_sign_out_revokes_the_token(user_client):
    user_client.delete("/api/auth/sessions/current")

    assert user_client.get("/api/me").status_code == 401


def test_sign_out_disconnects_the_sockets(user_client, dependencies):
    user_client.delete("/api/auth/sessions/current")

    assert len(dependencies.event_publisher.disconnected_rooms) == 1


def test_signed_out_session_receives_no_event(user, user_client, published_events):
    user_client.delete("/api/auth/sessions/current")

    publish_resource_change([user.id], "contacts")
    db.session.commit()

    assert published_events == []


def test_signing_out_other_phones_keeps_only_this_one(client, user, user_client):
    other_client = client.sign_in(user)

    user_client.delete("/api/auth/sessions/others")

    assert user_client.get("/api/me").status_code == 200
    assert other_client.get("/api/me").status_code == 401


def test_account_deletion_revokes_the_token(user_client):
    user_client.delete("/api/me")

    assert user_client.get("/api/me").status_code == 401
