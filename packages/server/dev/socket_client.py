"""A minimal Socket.IO client without threads, so that one process can hold thousands."""

import json
import time
from typing import Any

import websocket

TIMEOUT_SECONDS = 60

# Engine.IO and Socket.IO packet types.
PING = "2"
PONG = "3"
CONNECT = "40"
DISCONNECT = "41"
EVENT = "42"


class SocketClient:
    def __init__(self, api_url: str, credentials: object) -> None:
        url = f"{api_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self.connection = websocket.create_connection(url, TIMEOUT_SECONDS, suppress_origin=True)
        self.connection.recv()
        self.connection.send(CONNECT + json.dumps(credentials))
        self.is_accepted = self.receive_packet().startswith(CONNECT)

    def receive_packet(self) -> str:
        """Return the next packet other than a ping, or "" once the connection has closed."""
        # Pings restart the socket's own timeout.
        deadline_seconds = time.monotonic() + TIMEOUT_SECONDS
        while (packet := self.connection.recv()) == PING:
            if time.monotonic() > deadline_seconds:
                raise TimeoutError(f"no packet within timeout_seconds={TIMEOUT_SECONDS}")
            self.connection.send(PONG)
        return str(packet)

    def receive_event(self, name: str) -> Any:
        """Return the payload of the next event called `name`."""
        while (packet := self.receive_packet()).startswith(EVENT):
            event_name, payload = json.loads(packet.removeprefix(EVENT))
            if event_name == name:
                return payload
        raise ConnectionError(f"expected event={name}, received packet={packet!r}")

    def close(self) -> None:
        self.connection.close(timeout=0)
