"""The push notification interface."""

from typing import Protocol
from uuid import UUID


class PushGateway(Protocol):
    def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        """Notify the user's registered devices, or raise `GatewayError`."""
        ...
