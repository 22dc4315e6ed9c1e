import pytest

from dev.socket_client import DISCONNECT, SocketClient
from system_tests.api_user import ApiUser


@pytest.fixture
def user(cluster):
    return ApiUser(cluster.first_api_url)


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
