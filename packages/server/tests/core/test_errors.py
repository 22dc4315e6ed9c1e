import pytest
from psycopg.errors import AdminShutdown, ForeignKeyViolation
from sqlalchemy import exc

from waykeep.app import MAX_REQUEST_BYTES
from waykeep.core.errors import ConflictError


@pytest.fixture
def request_failing_route(app, client):
    def request_route_that_raises(error):
        @app.get("/failing")
        def raise_error():
            raise error

        app.config["PROPAGATE_EXCEPTIONS"] = False
        return client.get("/failing")

    return request_route_that_raises


def get_status_and_code(response):
    return response.status_code, response.json["code"]


def test_service_error_has_its_code_message_and_field(request_failing_route):
    response = request_failing_route(ConflictError("full", "no seats", field="partySize"))

    assert response.status_code == 409
    assert response.json == {
        "code": "full",
        "message": "no seats",
        "fields": {"partySize": "no seats"},
    }


def test_unexpected_error_reveals_nothing(request_failing_route):
    response = request_failing_route(RuntimeError("internal detail"))

    assert response.status_code == 500
    assert response.json == {"code": "server_error", "message": "Internal Server Error"}


@pytest.mark.parametrize(
    "error",
    [exc.OperationalError(None, None, ConnectionError()), exc.TimeoutError(), AdminShutdown()],
)
def test_database_outage_is_503(request_failing_route, error):
    assert get_status_and_code(request_failing_route(error)) == (503, "unavailable")


def test_concurrent_deletion_gets_a_status_that_the_app_retries(request_failing_route):
    response = request_failing_route(exc.IntegrityError(None, None, ForeignKeyViolation()))

    assert get_status_and_code(response) == (503, "unavailable")


def test_unknown_path_is_404(client):
    assert get_status_and_code(client.get("/api/unknown")) == (404, "not_found")


def test_unsupported_method_is_405(client):
    assert get_status_and_code(client.put("/api/me")) == (405, "method_not_allowed")


def test_missing_token_is_401(client):
    assert get_status_and_code(client.get("/api/me")) == (401, "unauthorized")


def test_invalid_field_is_named_as_in_json(user_client):
    response = user_client.patch("/api/me", json={"displayName": ""})

    assert get_status_and_code(response) == (422, "invalid_input")
    assert list(response.json["fields"]) == ["displayName"]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe{", id="not UTF-8"),
        pytest.param(b"[1]", id="array"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b'{"phone": "\\u0000"}', id="NUL character"),
        pytest.param(b'{"phone": "\\ud800"}', id="lone surrogate"),
        pytest.param(b'{"phone": ' + b"9" * 5000 + b"}", id="5,000 digits"),
    ],
)
def test_malformed_body_is_a_client_error(user_client, body):
    response = user_client.patch("/api/me", data=body, content_type="application/json")

    assert get_status_and_code(response) in [(400, "malformed_request"), (422, "invalid_input")]


def test_oversized_body_is_413(user_client):
    response = user_client.patch("/api/me", json={"padding": "a" * MAX_REQUEST_BYTES})

    assert get_status_and_code(response) == (413, "request_too_large")


def test_email_address_that_smtp_cannot_carry_is_422(client):
    response = client.post("/api/auth/codes", json={"email": "zoé@example.com"})

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])
