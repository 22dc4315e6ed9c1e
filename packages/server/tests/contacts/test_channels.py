from dataclasses import replace

import pytest

from tests.factories.contacts import ContactFactory, SmsContactFactory
from tests.factories.regions import RegionFactory


def get_contact(client):
    [contact] = client.get("/api/contacts").json["items"]
    return contact


def test_contact_with_an_email_is_ready(user, user_client):
    ContactFactory(owner=user)

    contact = get_contact(user_client)

    assert contact["channels"] == {"push": "available", "sms": "noAddress", "email": "available"}
    assert contact["isReady"]


def test_contact_with_only_push_is_not_ready(user, user_client):
    ContactFactory(owner=user, via_email=False)

    contact = get_contact(user_client)

    assert (contact["channels"]["email"], contact["isReady"]) == ("off", False)


def test_phone_without_an_sms_gateway_is_not_ready(app, dependencies, user, user_client):
    app.extensions["dependencies"] = replace(dependencies, sms_gateway=None)
    SmsContactFactory(owner=user)

    contact = get_contact(user_client)

    assert (contact["channels"]["sms"], contact["isReady"]) == ("notConfigured", False)


@pytest.mark.parametrize(
    ("calling_codes", "phone", "expected_status"),
    [
        ([], "+377612345678", "available"),
        ([], "+33639980101", "countryNotAllowed"),
        ([33], "+33639980101", "available"),
        ([33], "+377612345678", "countryNotAllowed"),
    ],
)
def test_sms_is_limited_to_allowed_countries(
    settings, user, user_client, calling_codes, phone, expected_status
):
    settings.sms_country_codes = calling_codes
    RegionFactory(country_code="MC")
    SmsContactFactory(owner=user, phone=phone)

    assert get_contact(user_client)["channels"]["sms"] == expected_status
