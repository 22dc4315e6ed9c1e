import requests

from dev.processes import wait_until
from system_tests.api_user import get_health


def test_no_alert_is_lost_when_postgres_restarts_in_mid_send(
    system, postgres_server, smtp_server, user, alert_in_mid_send, list_unreached_contacts
):
    postgres_server.crash()

    smtp_server.is_hanging = False
    # The sender times out, and then cannot record its failed attempt.
    wait_until(lambda: "Task send_panic_deliveries" in system.deployment.read_log())
    postgres_server.start()

    wait_until(lambda: user.list_delivery_states(alert_in_mid_send) == {"sent"})
    assert list_unreached_contacts() == []


def test_panic_without_postgres_gets_a_status_that_the_app_retries(postgres_server, user):
    postgres_server.crash()

    response = requests.post(
        f"{user.api_url}/api/panic-alerts",
        json={},
        headers={"Authorization": f"Bearer {user.token}"},
    )

    assert response.status_code == 503


def test_health_is_down_without_postgres(system, postgres_server):
    postgres_server.crash()

    response = get_health(system.api_url)

    assert (response.status_code, response.json()["isDatabaseReachable"]) == (503, False)
