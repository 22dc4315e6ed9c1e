import pytest
from limits.storage import RedisStorage

from tests.factories.accounts import UserFactory
from tests.factories.trips import TripFactory

REQUEST_LIMIT = 3


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"requests_per_minute": REQUEST_LIMIT})


def exhaust_limit(client, path="/api/me"):
    for _ in range(REQUEST_LIMIT):
        assert client.get(path).status_code != 429


def test_request_above_the_limit_is_told_when_to_retry(user_client, clock):
    exhaust_limit(user_client)
    clock.advance_time(seconds=45)

    response = user_client.get("/api/me")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


def test_limit_resets_in_the_next_minute(user_client, clock):
    exhaust_limit(user_client)
    clock.advance_time(minutes=1)

    assert user_client.get("/api/me").status_code == 200


def test_each_route_has_its_own_limit(user_client):
    exhaust_limit(user_client)

    assert user_client.patch("/api/me", json={}).status_code == 200


def test_other_clients_at_the_same_address_do_not_limit_a_user(client, user_client):
    exhaust_limit(client)
    exhaust_limit(client.sign_in(UserFactory()))

    assert user_client.get("/api/me").status_code == 200


def test_invalid_token_is_counted_by_address(client):
    exhaust_limit(client)

    assert client.use_token("invalid").get("/api/me").status_code == 429


def test_forwarded_address_is_ignored_without_a_trusted_proxy(client):
    exhaust_limit(client)

    assert client.get("/api/me", headers={"X-Forwarded-For": "192.0.2.1"}).status_code == 429


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/api/panic-alerts", {}),
        ("/api/panic-alerts/{id}/resolve", None),
        ("/api/trips/{id}/start", None),
        ("/api/trips/{id}/check-in", None),
        ("/api/trips/{id}/extend", {"extensionMinutes": 15}),
        ("/api/location-points", {"points": []}),
    ],
)
def test_safety_write_is_not_counted_in_redis(user, user_client, monkeypatch, path, body):
    trip = TripFactory(user=user)
    counted_keys = []
    monkeypatch.setattr(RedisStorage, "incr", lambda _, key, *__, **___: counted_keys.append(key))

    user_client.post(path.format(id=trip.id), json=body)

    assert counted_keys == []
