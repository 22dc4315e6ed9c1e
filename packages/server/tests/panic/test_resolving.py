from uuid import uuid4

import pytest

from tests.factories.contacts import ContactFactory
from tests.factories.tracking import format_relative_timestamp
from waykeep.features.deliveries.sender import send_due_deliveries


@pytest.fixture(autouse=True)
def contact(user):
    user.display_name = "Camille"
    return ContactFactory(owner=user)


@pytest.fixture
def alert_url(user_client):
    return f"/api/panic-alerts/{user_client.post('/api/panic-alerts', json={}).json['id']}"


def list_subjects(email_outbox):
    send_due_deliveries()
    return [message.subject for message in email_outbox]


def test_resolving_tells_the_contacts(user_client, alert_url, email_outbox):
    send_due_deliveries()

    alert = user_client.post(f"{alert_url}/resolve").json

    assert alert["status"] == "resolved"
    assert list_subjects(email_outbox) == ["SOS: Camille needs help", "Camille is safe"]


def test_replayed_resolve_sends_one_all_clear(user_client, alert_url, email_outbox):
    user_client.post(f"{alert_url}/resolve")
    send_due_deliveries()

    user_client.post(f"{alert_url}/resolve")

    assert list_subjects(email_outbox) == ["Camille is safe"]


def test_all_clear_replaces_an_unsent_alert(user_client, alert_url, email_outbox):
    user_client.post(f"{alert_url}/resolve")

    assert list_subjects(email_outbox) == ["Camille is safe"]


def test_alert_resolved_offline_sends_one_message_that_says_both(user_client, email_outbox):
    times = {
        "raisedAt": format_relative_timestamp(minutes=-30),
        "resolvedAt": format_relative_timestamp(minutes=-10),
    }

    user_client.post("/api/panic-alerts", json=times)
    send_due_deliveries()

    [message] = email_outbox
    assert "raised an SOS at 11:30" in message.text
    assert "ended it at 11:50" in message.text


def test_sos_resolved_offline_does_not_end_a_later_alert(user_client, alert_url, email_outbox):
    times = {
        "raisedAt": format_relative_timestamp(minutes=-30),
        "resolvedAt": format_relative_timestamp(minutes=-10),
    }

    user_client.post("/api/panic-alerts", json=times)

    assert list_subjects(email_outbox) == ["SOS: Camille needs help"]


def test_resolution_time_needs_no_raising_time(user_client):
    response = user_client.post(
        "/api/panic-alerts", json={"resolvedAt": format_relative_timestamp(minutes=-10)}
    )

    assert response.json["status"] == "resolved"


def test_replay_that_adds_a_resolution_time_resolves_the_alert(user_client):
    request = {"id": str(uuid4())}
    user_client.post("/api/panic-alerts", json=request)

    response = user_client.post(
        "/api/panic-alerts", json={**request, "resolvedAt": format_relative_timestamp()}
    )

    assert response.json["status"] == "resolved"


def test_id_of_a_second_sos_resolves_the_alert_that_it_joined(user_client, alert_url):
    request_id = str(uuid4())
    user_client.post("/api/panic-alerts", json={"id": request_id})

    user_client.post(f"/api/panic-alerts/{request_id}/resolve")

    assert user_client.get(alert_url).json["status"] == "resolved"


def test_replay_does_not_reopen_a_resolved_alert(user_client, alert_url):
    alert_id = user_client.post(f"{alert_url}/resolve").json["id"]

    assert user_client.post("/api/panic-alerts", json={"id": alert_id}).json["status"] == "resolved"


def test_sos_right_after_an_all_clear_alerts_the_contacts(user_client, alert_url, email_outbox):
    user_client.post(f"{alert_url}/resolve")
    send_due_deliveries()

    user_client.post("/api/panic-alerts", json={})

    assert list_subjects(email_outbox)[-1] == "SOS: Camille needs help"


def test_delayed_all_clear_does_not_follow_a_newer_sos(user_client, alert_url, email_outbox, clock):
    user_client.post(f"{alert_url}/resolve")
    clock.advance_time(seconds=1)

    user_client.post("/api/panic-alerts", json={})

    assert list_subjects(email_outbox) == ["SOS: Camille needs help"]


def test_expired_alert_can_still_be_resolved(user_client, alert_url, clock, email_outbox):
    clock.advance_time(hours=25)

    user_client.post(f"{alert_url}/resolve")

    assert list_subjects(email_outbox) == ["Camille is safe"]
