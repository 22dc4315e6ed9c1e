from dev.processes import kill_process_group, wait_until


def test_no_alert_is_lost_when_the_worker_is_killed_in_mid_send(
    system, smtp_server, user, alert_in_mid_send, list_unreached_contacts
):
    kill_process_group(system.worker)

    smtp_server.is_hanging = False
    system.worker = system.deployment.start_worker()

    wait_until(lambda: user.list_delivery_states(alert_in_mid_send) == {"sent"})
    assert list_unreached_contacts() == []
