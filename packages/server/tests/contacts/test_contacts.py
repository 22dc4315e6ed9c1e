from uuid import uuid4

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.contacts import ContactFactory
from tests.factories.regions import RegionFactory
from tests.simultaneous_calls import call_simultaneously

SOFIA = {"name": "Sofia", "email": "sofia@example.com"}


def list_names(client):
    return [contact["name"] for contact in client.get("/api/contacts").json["items"]]


def test_added_contact_is_listed(user_client):
    user_client.post("/api/contacts", json=SOFIA)

    assert list_names(user_client) == ["Sofia"]


def test_deleted_contact_is_not_listed(user, user_client):
    user_client.delete(f"/api/contacts/{ContactFactory(owner=user).id}")

    assert list_names(user_client) == []


def test_switches_are_on_by_default(user_client):
    contact = user_client.post("/api/contacts", json=SOFIA).json

    switches = ["onPanic", "onTrip", "onShare", "viaPush", "viaSms", "viaEmail"]
    assert all(contact[switch] for switch in switches)


def test_addresses_are_normalised(user_client):
    RegionFactory(country_code="JM")
    addresses = {"phone": "(658) 555-0142", "email": " Sofia@Example.COM "}

    contact = user_client.post("/api/contacts", json={**SOFIA, **addresses}).json

    assert (contact["phone"], contact["email"]) == ("+16585550142", "sofia@example.com")


@pytest.mark.parametrize("addresses", [{}, {"phone": "", "email": " "}])
def test_contact_needs_an_address(user_client, addresses):
    response = user_client.post("/api/contacts", json={"name": "Sofia", **addresses})

    assert response.json["code"] == "contact_address_required"


def test_invalid_email_names_the_field(user_client):
    response = user_client.post("/api/contacts", json={**SOFIA, "email": "sofia@"})

    assert list(response.json["fields"]) == ["email"]


def test_last_address_cannot_be_removed(user, user_client):
    contact = ContactFactory(owner=user, email="sofia@example.com")

    response = user_client.patch(f"/api/contacts/{contact.id}", json={"email": None})

    assert (response.status_code, contact.email) == (422, "sofia@example.com")


def test_update_changes_only_the_given_fields(user, user_client):
    contact = ContactFactory(owner=user, name="Sofia")

    user_client.patch(f"/api/contacts/{contact.id}", json={"onPanic": False})

    assert (contact.name, contact.on_panic, contact.on_trip) == ("Sofia", False, True)


def test_eleventh_contact_is_refused(user, user_client):
    ContactFactory.create_batch(10, owner=user)

    assert user_client.post("/api/contacts", json=SOFIA).json["code"] == "contact_limit_reached"


def test_concurrent_additions_respect_the_limit(user, user_client):
    ContactFactory.create_batch(9, owner=user)

    call_simultaneously([lambda: user_client.post("/api/contacts", json=SOFIA)] * 4)

    assert len(list_names(user_client)) == 10


def test_replayed_addition_creates_one_contact(user_client):
    request = {**SOFIA, "id": str(uuid4())}

    user_client.post("/api/contacts", json=request)
    user_client.post("/api/contacts", json=request)

    assert list_names(user_client) == ["Sofia"]


def test_id_of_another_users_contact_is_refused(user_client):
    response = user_client.post("/api/contacts", json={**SOFIA, "id": str(ContactFactory().id)})

    assert response.json["code"] == "id_conflict"


def test_response_does_not_reveal_an_account(user_client):
    without_account = user_client.post("/api/contacts", json=SOFIA).json
    UserFactory(email=SOFIA["email"])

    with_account = user_client.post("/api/contacts", json=SOFIA).json

    assert with_account | {"id": None} == without_account | {"id": None}


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_stranger_cannot_change_a_contact(user_client, method):
    response = user_client.open(f"/api/contacts/{ContactFactory().id}", method=method, json={})

    assert response.status_code == 404


def test_list_omits_other_users_contacts(user_client):
    ContactFactory()

    assert list_names(user_client) == []
