import pytest

from tests.factories.contacts import SmsContactFactory
from waykeep.features.deliveries.sender import send_due_deliveries


@pytest.fixture(autouse=True)
def contacts(settings, user):
    settings.sms_daily_limit = 2
    return SmsContactFactory.create_batch(3, owner=user)


def raise_alert(client):
    alert = client.post("/api/panic-alerts", json={}).json
    send_due_deliveries()
    return client.get(f"/api/panic-alerts/{alert['id']}").json


def test_message_over_the_limit_is_unavailable(user_client):
    deliveries = raise_alert(user_client)["deliveries"]

    assert [
        (delivery["state"], delivery["failureReason"])
        for delivery in deliveries
        if delivery["state"] != "sent"
    ] == [("unavailable", "smsLimitReached")]


def test_limit_resets_the_next_day(user_client, clock, sms_outbox):
    raise_alert(user_client)
    clock.advance_time(hours=12)

    raise_alert(user_client)

    assert len(sms_outbox) == 4


def test_deleting_contacts_does_not_reset_the_limit(user, user_client, contacts, sms_outbox):
    raise_alert(user_client)
    for contact_id in [contact.id for contact in contacts]:
        user_client.delete(f"/api/contacts/{contact_id}")
    SmsContactFactory(owner=user)

    raise_alert(user_client)

    assert len(sms_outbox) == 2


def test_shares_leave_half_of_the_limit_for_alerts(user_client, contacts, sms_outbox):
    contact_ids = [str(contact.id) for contact in contacts]
    user_client.post("/api/share-sessions", json={"viewerContactIds": contact_ids})
    send_due_deliveries()

    raise_alert(user_client)

    assert ["SOS" in message.body for message in sms_outbox] == [False, True]
