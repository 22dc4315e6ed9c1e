from dev.processes import wait_until


def test_alert_is_not_shown_as_sent_until_a_hanging_smtp_server_accepts_it(
    smtp_server, user, alert_in_mid_send, list_unreached_contacts
):
    alert = alert_in_mid_send
    wait_until(lambda: any(delivery["attemptCount"] for delivery in user.list_deliveries(alert)))
    assert user.list_delivery_states(alert) == {"queued"}

    smtp_server.is_hanging = False

    wait_until(lambda: user.list_delivery_states(alert) == {"sent"})
    assert list_unreached_contacts() == []
