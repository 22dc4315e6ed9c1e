import pytest

from tests.factories.regions import RegionFactory


@pytest.mark.parametrize("phone", ["(658) 555-0142", "658.555.0142", "+1 658 555 0142"])
def test_phone_is_stored_as_e164(user_client, phone):
    RegionFactory(country_code="JM")

    assert user_client.patch("/api/me", json={"phone": phone}).json["phone"] == "+16585550142"


@pytest.mark.parametrize("phone", ["555-0142", "call me"])
def test_incomplete_phone_is_refused(user_client, phone):
    RegionFactory(country_code="JM")

    response = user_client.patch("/api/me", json={"phone": phone})

    assert response.json["code"] == "invalid_phone_number"


def test_omitted_fields_are_unchanged(user, user_client):
    user_client.patch("/api/me", json={"phone": "+33639980101"})

    user_client.patch("/api/me", json={"displayName": "Ana"})

    assert (user.display_name, user.phone) == ("Ana", "+33639980101")


def test_display_name_is_stored_on_one_line(user, user_client):
    user_client.patch("/api/me", json={"displayName": " Ana\r\nLopez "})

    assert user.display_name == "Ana Lopez"


@pytest.mark.parametrize(
    "changes", [{"timeZone": "Mars/Olympus"}, {"displayName": "  "}, {"displayName": "A\0"}]
)
def test_invalid_change_names_the_field(user_client, changes):
    assert user_client.patch("/api/me", json=changes).json["fields"].keys() == changes.keys()


def test_command_grants_the_moderator_role(app, user):
    app.test_cli_runner().invoke(args=["accounts", "grant-moderator", user.email.upper()])

    assert user.is_moderator


def test_command_names_an_unknown_address(app):
    result = app.test_cli_runner().invoke(args=["accounts", "grant-moderator", "no@example.com"])

    assert "no account has email=no@example.com" in result.output
