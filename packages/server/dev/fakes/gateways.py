"""Message gateways that record what they send. Setting `error` makes a gateway fail."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

from waykeep.gateways.email import EmailConnection, EmailMessage
from waykeep.gateways.errors import GatewayError


@dataclass(frozen=True)
class SentMessage:
    channel: Literal["email", "sms", "push"]
    to: str
    subject: str
    body: str
    data: dict[str, str] = field(default_factory=dict)


class FakeEmailGateway:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.error: GatewayError | None = None

    @contextmanager
    def open_connection(self) -> Iterator[EmailConnection]:
        yield self

    def send_email(self, message: EmailMessage) -> None:
        if self.error:
            raise self.error
        self.messages.append(message)


class RecordingGateway:
    def __init__(self, on_send: Callable[[SentMessage], None] | None = None) -> None:
        self.messages: list[SentMessage] = []
        self.error: GatewayError | None = None
        self.on_send = on_send

    def record_message(self, message: SentMessage) -> None:
        if self.error:
            raise self.error
        if self.on_send:
            self.on_send(message)
        self.messages.append(message)


class FakeSmsGateway(RecordingGateway):
    def send(self, phone_number: str, body: str) -> None:
        self.record_message(SentMessage("sms", phone_number, "", body))


class FakePushGateway(RecordingGateway):
    def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        self.record_message(SentMessage("push", str(user_id), title, body, data))
