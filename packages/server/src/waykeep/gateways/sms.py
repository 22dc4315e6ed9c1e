"""The SMS interface."""

from typing import Protocol


class SmsGateway(Protocol):
    def send(self, phone_number: str, body: str) -> None:
        """Send `body` to the E.164 `phone_number`, or raise `GatewayError`."""
        ...
