import pytest
from sqlalchemy import select

from tests.factories.accounts import UserFactory
from waykeep.core.database import db
from waykeep.features.accounts.models import SignInCode
from waykeep.features.accounts.sign_in_codes import delete_expired_codes
from waykeep.gateways.errors import GatewayOutageError

EMAIL = "ana@example.com"


@pytest.fixture
def code(client, email_outbox):
    client.post("/api/auth/codes", json={"email": EMAIL})
    return email_outbox[-1].subject[:6]


def submit_code(client, code, email=EMAIL):
    return client.post("/api/auth/sessions", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_returns_a_working_token(client, code):
    token = submit_code(client, code).json["token"]

    assert client.use_token(token).get("/api/me").json["email"] == EMAIL


def test_email_address_ignores_case_and_surrounding_spaces(client, code):
    user = UserFactory(email=EMAIL)

    response = submit_code(client, code, email="  Ana@Example.COM ")

    assert response.json["user"]["id"] == str(user.id)


def test_code_may_contain_a_separator(client, code):
    assert submit_code(client, f"{code[:3]} {code[3:]}").status_code == 201


def test_code_is_stored_hashed(code):
    assert db.session.scalar(select(SignInCode.code_hash)) not in (None, code)


def test_code_works_once(client, code):
    submit_code(client, code)

    assert submit_code(client, code).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(client, clock, code):
    clock.advance_time(minutes=10)

    assert submit_code(client, code).json["code"] == "code_expired"


def test_wrong_code_is_refused(client, code):
    assert submit_code(client, get_wrong_code(code)).json["code"] == "code_incorrect"


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 201), (5, 422)])
def test_code_allows_five_attempts(client, code, failed_attempt_count, expected_status):
    for _ in range(failed_attempt_count):
        submit_code(client, get_wrong_code(code))

    assert submit_code(client, code).status_code == expected_status


def test_code_request_does_not_reveal_an_account(client, user):
    known_response = client.post("/api/auth/codes", json={"email": user.email})
    unknown_response = client.post("/api/auth/codes", json={"email": EMAIL})

    assert known_response.status_code == unknown_response.status_code == 204


def test_code_requests_are_limited_per_email_address(client):
    responses = [client.post("/api/auth/codes", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_code_requests_are_limited_per_client_address(client):
    for index in range(30):
        client.post("/api/auth/codes", json={"email": f"person{index}@example.com"})

    assert client.post("/api/auth/codes", json={"email": EMAIL}).json["code"] == "rate_limited"


def test_smtp_outage_is_reported(client, dependencies):
    dependencies.email_gateway.error = GatewayOutageError("SMTP failed")

    response = client.post("/api/auth/codes", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "email_unavailable")


def test_malformed_email_address_names_the_field(client):
    response = client.post("/api/auth/codes", json={"email": "ana@"})

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


@pytest.mark.usefixtures("code")
def test_expired_codes_are_deleted(clock):
    clock.advance_time(minutes=11)

    delete_expired_codes()

    assert db.session.scalars(select(SignInCode)).all() == []
