import signal

import pytest
from redis import Redis

from dev.processes import wait_until
from dev.socket_client import SocketClient
from system_tests.api_user import get_health, skip_answer_timeout
from system_tests.faults.services import RedisServer
from waykeep.features.trips.tasks import process_trip_deadlines

with_each_outage = pytest.mark.parametrize("start_outage", [RedisServer.freeze, RedisServer.kill])


def wait_for_next_scans(system):
    """Wait for two, since the first may have been queued before this call."""
    scan_times = set()

    def count_scan_times():
        scan_times.add(get_health(system.api_url).json()["lastDeadlineScanAt"])
        return len(scan_times)

    wait_until(lambda: count_scan_times() > 2)


def test_no_alert_is_lost_when_redis_is_flushed(
    system, redis_server, user, list_unreached_contacts
):
    client = Redis.from_url(redis_server.url)
    queue_key = f"{system.deployment.environment['REDIS_KEY_PREFIX']}:celery"
    # A paused worker leaves the panic's task in Redis, where the flush deletes it.
    system.worker.send_signal(signal.SIGSTOP)
    try:
        wait_until(lambda: client.llen(queue_key))
        alert = user.raise_panic()
        wait_until(lambda: b"send_panic" in b"".join(client.lrange(queue_key, 0, -1)))
        client.flushall()
    finally:
        system.worker.send_signal(signal.SIGCONT)

    wait_until(lambda: user.list_delivery_states(alert) == {"sent"})
    assert list_unreached_contacts() == []


@with_each_outage
def test_panic_is_sent_without_redis(redis_server, start_outage, user, list_unreached_contacts):
    start_outage(redis_server)

    alert = user.raise_panic()

    wait_until(lambda: user.list_delivery_states(alert) == {"sent"})
    assert list_unreached_contacts() == []


@with_each_outage
def test_trip_that_became_overdue_in_an_outage_alerts_its_contacts(
    redis_server, start_outage, user, list_unreached_contacts
):
    start_outage(redis_server)
    trip = user.start_overdue_trip()

    redis_server.resume()
    skip_answer_timeout(user, trip)

    wait_until(lambda: list_unreached_contacts() == [])


def test_worker_that_holds_a_task_resumes_after_redis_restarts(system, redis_server):
    # The worker acknowledges a delayed task only when it starts.
    process_trip_deadlines.apply_async(countdown=3600)
    wait_for_next_scans(system)
    log_length = len(system.deployment.read_log())

    redis_server.kill()
    wait_until(lambda: "Connection to broker lost" in system.deployment.read_log()[log_length:])
    redis_server.start()

    wait_for_next_scans(system)
    assert system.worker.poll() is None


def test_location_and_check_in_are_stored_while_redis_is_frozen(redis_server, user):
    trip = user.start_overdue_trip()
    redis_server.freeze()

    user.post_location()
    trip = user.send_request("POST", f"/trips/{trip['id']}/check-in")

    assert (trip["status"], trip["lastLat"] is not None) == ("checkedIn", True)


def test_open_socket_receives_events_after_redis_restarts(system, redis_server, user):
    socket = SocketClient(system.api_url, {"token": user.token})
    channel = f"{system.deployment.environment['REDIS_KEY_PREFIX']}:events"

    redis_server.kill()
    redis_server.start()
    wait_until(lambda: Redis.from_url(redis_server.url).pubsub_channels(channel))
    user.raise_panic()

    assert socket.receive_event("resourceChanged")["resource"] in ("panic-alerts", "activity")


def test_health_is_degraded_while_redis_is_frozen(system, redis_server):
    redis_server.freeze()

    health = get_health(system.api_url).json()

    assert (health["status"], health["isRedisReachable"]) == ("degraded", False)
