import pytest
from limits.storage import RedisStorage

from dev.processes import find_free_port


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{find_free_port()}"})


def request_code(client):
    return client.post("/api/auth/codes", json={"email": "ana@example.com"})


def test_sign_in_limit_holds_without_redis(client):
    status_codes = [request_code(client).status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_route_without_its_own_limit_never_probes_redis(client, user_client, monkeypatch):
    request_code(client)
    probes = []
    monkeypatch.setattr(RedisStorage, "check", probes.append)
    # Flask-Limiter spaces its probes by the system time.
    monkeypatch.setattr("flask_limiter._extension.time.time", lambda: 1e12)

    user_client.get("/api/me")

    assert probes == []
