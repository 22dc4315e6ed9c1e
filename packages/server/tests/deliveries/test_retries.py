import pytest

from tests.factories.accounts import UserFactory
from tests.factories.contacts import ContactFactory
from waykeep.features.deliveries.sender import send_due_deliveries
from waykeep.gateways.errors import GatewayOutageError, MessageRejectedError


@pytest.fixture
def gateway(dependencies):
    dependencies.email_gateway.error = GatewayOutageError("SMTP is down")
    return dependencies.email_gateway


@pytest.fixture
def alert_url(user, user_client, gateway):
    ContactFactory(owner=user)
    return f"/api/panic-alerts/{user_client.post('/api/panic-alerts', json={}).json['id']}"


@pytest.fixture
def send_after(user_client, alert_url, clock):
    """Run the sender after each delay in seconds, and return the alert's delivery."""

    def send(*delays_seconds):
        for delay_seconds in delays_seconds:
            clock.advance_time(seconds=delay_seconds)
            send_due_deliveries()
        [delivery] = user_client.get(alert_url).json["deliveries"]
        return delivery

    return send


def test_retries_wait_2_15_and_60_seconds(send_after):
    delays_seconds = [0, 1, 1, 14, 1, 59, 1]

    attempt_counts = [send_after(delay)["attemptCount"] for delay in delays_seconds]

    assert attempt_counts == [1, 1, 2, 2, 3, 3, 4]


def test_delivery_is_queued_while_retries_remain(send_after):
    assert send_after(0, 2, 15)["state"] == "queued"


def test_delivery_fails_after_the_third_retry(send_after):
    delivery = send_after(0, 2, 15, 60)

    assert (delivery["state"], delivery["sentAt"]) == ("failed", None)


def test_outage_is_retried_every_five_minutes(send_after, gateway):
    send_after(0, 2, 15, 60, 300)
    gateway.error = None

    assert [send_after(delay)["state"] for delay in (299, 1)] == ["failed", "sent"]


def test_outage_is_not_retried_after_a_day(send_after):
    assert send_after(0, 2, 15, 60, 24 * 3600)["nextAttemptAt"] is None


def test_rejection_is_not_retried_after_it_failed(send_after, gateway):
    gateway.error = MessageRejectedError("no such mailbox")

    delivery = send_after(0, 2, 15, 60, 300)

    assert (delivery["failureReason"], delivery["attemptCount"]) == ("rejected", 4)


def test_failed_alert_is_not_sent_once_it_is_resolved(send_after, gateway, user_client, alert_url):
    send_after(0, 2, 15, 60)
    user_client.post(f"{alert_url}/resolve")
    gateway.error = None

    send_after(300)

    assert [message.subject.endswith("is safe") for message in gateway.messages] == [True]


def test_send_again_sends_a_failed_delivery(send_after, gateway, user_client):
    delivery = send_after(0, 2, 15, 60)
    gateway.error = None

    response = user_client.post(f"/api/deliveries/{delivery['id']}/resend")

    assert (response.json["state"], send_after(0)["state"]) == ("queued", "sent")


def test_send_again_does_not_repeat_a_sent_delivery(send_after, gateway, user_client):
    gateway.error = None
    delivery = send_after(0)

    user_client.post(f"/api/deliveries/{delivery['id']}/resend")
    send_after(0)

    assert len(gateway.messages) == 1


def test_stranger_cannot_send_again(send_after, client):
    delivery = send_after(0, 2, 15, 60)

    response = client.sign_in(UserFactory()).post(f"/api/deliveries/{delivery['id']}/resend")

    assert response.status_code == 404


def test_unexpected_error_counts_as_a_failed_attempt(send_after, gateway):
    gateway.error = RuntimeError("a defect in the gateway")

    delivery = send_after(0)

    assert (delivery["state"], delivery["attemptCount"]) == ("queued", 1)
