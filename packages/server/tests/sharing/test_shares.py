from uuid import uuid4

import pytest

from tests.factories.contacts import ContactFactory
from tests.factories.tracking import format_relative_timestamp
from waykeep.features.deliveries.sender import send_due_deliveries


@pytest.fixture
def start_share(user, user_client):
    contact_id = str(ContactFactory(owner=user).id)
    return lambda **fields: user_client.post(
        "/api/share-sessions", json={"viewerContactIds": [contact_id], **fields}
    )


def get_status(client, share):
    return client.get(f"/api/share-sessions/{share['id']}").json["status"]


def test_only_chosen_contacts_are_invited(user, start_share, email_outbox):
    ContactFactory(owner=user)

    [recipient] = start_share().json["recipients"]
    send_due_deliveries()

    assert [recipient["linkUrl"] in message.text for message in email_outbox] == [True]


def test_each_viewer_has_their_own_link(user, start_share):
    contact_ids = [str(contact.id) for contact in ContactFactory.create_batch(2, owner=user)]

    recipients = start_share(viewerContactIds=contact_ids).json["recipients"]

    assert len({recipient["linkUrl"] for recipient in recipients}) == 2


def test_share_ends_after_its_duration(user_client, start_share, clock):
    share = start_share(durationMinutes=15).json

    clock.advance_time(minutes=15)

    assert (share["endsAt"], get_status(user_client, share)) == (
        format_relative_timestamp(),
        "ended",
    )


def test_share_without_a_duration_continues(user_client, start_share, clock):
    share = start_share().json

    clock.advance_time(days=2)

    assert get_status(user_client, share) == "active"


@pytest.mark.parametrize("duration_minutes", [0, 14, 481])
def test_duration_outside_the_range_is_refused(start_share, duration_minutes):
    assert list(start_share(durationMinutes=duration_minutes).json["fields"]) == ["durationMinutes"]


def test_replayed_stop_keeps_the_end_time(user_client, start_share, clock):
    stop_url = f"/api/share-sessions/{start_share().json['id']}/stop"
    user_client.post(stop_url)
    clock.advance_time(minutes=5)

    share = user_client.post(stop_url).json

    assert (share["status"], share["endedAt"]) == ("ended", format_relative_timestamp(minutes=-5))


def test_replayed_start_sends_one_invitation(start_share, email_outbox):
    share_id = str(uuid4())

    for _ in range(2):
        start_share(id=share_id)
        send_due_deliveries()

    assert len(email_outbox) == 1


def test_new_share_ends_the_previous_one_and_has_new_links(user_client, start_share):
    previous_share = start_share().json

    share = start_share().json

    assert get_status(user_client, previous_share) == "ended"
    assert share["recipients"][0]["linkUrl"] != previous_share["recipients"][0]["linkUrl"]


def test_another_users_contact_is_refused(start_share):
    response = start_share(viewerContactIds=[str(ContactFactory().id)])

    assert response.json["code"] == "unknown_contact"


def test_share_needs_a_viewer_with_sharing_on(user, start_share):
    response = start_share(viewerContactIds=[str(ContactFactory(owner=user, on_share=False).id)])

    assert response.json["code"] == "no_viewers"
