"""The Socket.IO server, and publishing to its rooms from any process."""

import logging
import time
from concurrent.futures import ThreadPoolExecutor
from typing import Any, Protocol

from flask import Flask
from flask_socketio import SocketIO
from socketio import RedisManager

from waykeep.core.config import Settings
from waykeep.core.redis import REDIS_TIMEOUT_OPTIONS

logger = logging.getLogger(__name__)

# Older events are dropped, which bounds the backlog while Redis is unreachable.
MAX_EVENT_AGE_SECONDS = 10
# A client sends only its token.
MAX_CLIENT_MESSAGE_BYTES = 4096


class EventPublisher(Protocol):
    def publish_event(self, rooms: list[str], name: str, payload: dict[str, Any]) -> None: ...

    def disconnect_room(self, room: str) -> None: ...


class RedisEventPublisher:
    """Publishes in order from a background thread, so that no caller waits on Redis."""

    def __init__(self, settings: Settings) -> None:
        # A separate connection: a timeout on the subscriber's connection would drop events.
        self.manager = RedisManager(
            str(settings.redis_url),
            channel=get_channel_name(settings),
            write_only=True,
            logger=logger,
            redis_options=dict(REDIS_TIMEOUT_OPTIONS),
        )
        self.executor = ThreadPoolExecutor(max_workers=1)

    def publish_event(self, rooms: list[str], name: str, payload: dict[str, Any]) -> None:
        expiry_seconds = time.monotonic() + MAX_EVENT_AGE_SECONDS

        def emit_unless_expired() -> None:
            if time.monotonic() < expiry_seconds:
                self.manager.emit(name, payload, namespace="/", room=rooms)

        self.executor.submit(emit_unless_expired)

    def disconnect_room(self, room: str) -> None:
        self.executor.submit(self.manager.close_room, room, namespace="/")


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Disconnects a room's sockets when it closes; the library has no such broadcast."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:events"


def create_socket_server(app: Flask, settings: Settings) -> SocketIO:
    return SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        transports=["websocket"],
        client_manager=DisconnectingRedisManager(
            str(settings.redis_url),
            channel=get_channel_name(settings),
            logger=logger,
            # Without it, an idle subscriber never notices that the Redis host is gone.
            redis_options={"socket_keepalive": True},
        ),
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        cors_allowed_origins=[settings.public_origin, *settings.cors_origins],
    )
