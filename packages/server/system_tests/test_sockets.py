import pytest

from dev.socket_client import DISCONNECT, SocketClient
from system_tests.api_user import ApiUser, skip_answer_timeout


@pytest.mark.parametrize("credentials", [{}, {"token": "invalid"}, {"token": 1}, []])
def test_socket_without_a_valid_token_is_refused(cluster, credentials):
    assert not SocketClient(cluster.first_api_url, credentials).is_accepted


def test_socket_with_a_revoked_token_is_refused(cluster, user):
    user.send_request("DELETE", "/auth/sessions/current")

    assert not SocketClient(cluster.first_api_url, {"token": user.token}).is_accepted


@pytest.mark.parametrize("path", ["/auth/sessions/current", "/me"])
def test_revocation_disconnects_a_socket_on_another_process(cluster, user, path):
    socket = SocketClient(cluster.second_api_url, {"token": user.token})

    user.send_request("DELETE", path)

    assert socket.receive_packet() == DISCONNECT


def test_location_reaches_a_watcher_on_another_process(cluster, user):
    watcher = ApiUser(cluster.second_api_url)
    share = user.start_share(user.add_contact(email=watcher.email))
    socket = SocketClient(cluster.second_api_url, {"token": watcher.token})

    user.post_location()

    assert socket.receive_event("locationPoints")["eventId"] == share["id"]


def test_location_does_not_reach_a_stranger(cluster, user):
    stranger = ApiUser(cluster.first_api_url)
    user.start_share(user.add_contact())
    socket = SocketClient(cluster.second_api_url, {"token": stranger.token})

    user.post_location()
    # One process publishes in order, so the disconnection follows any location event.
    stranger.send_request("DELETE", "/auth/sessions/current")

    assert socket.receive_packet() == DISCONNECT


def test_event_of_a_worker_reaches_a_socket(cluster, user):
    watcher = ApiUser(cluster.second_api_url)
    user.add_contact(email=watcher.email)
    trip = user.start_overdue_trip()
    socket = SocketClient(cluster.second_api_url, {"token": watcher.token})

    skip_answer_timeout(user, trip)

    assert socket.receive_event("resourceChanged") == {"resource": "watches"}
