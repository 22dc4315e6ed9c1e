"""An SMTP server on loopback that records arrival times and can be made to hang."""

import asyncio
import time
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.inbox import SmtpSink
from dev.processes import find_free_port


class SmtpServer(SmtpSink):
    def __init__(self) -> None:
        super().__init__([])
        self.port = find_free_port()
        # The Unix time of each recipient's first message.
        self.arrival_seconds: dict[str, float] = {}
        # While set, a message gets no reply and is not recorded.
        self.is_hanging = False
        self.unanswered_count = 0

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.is_hanging:
            self.unanswered_count += 1
            # aiosmtpd cancels the wait when the client disconnects.
            await asyncio.Event().wait()
        for recipient in envelope.rcpt_tos:
            self.arrival_seconds.setdefault(recipient, time.time())
        return await super().handle_DATA(server, session, envelope)

    def list_bodies(self, recipient: str) -> list[str]:
        return [message.body for message in self.messages if message.to == recipient]


@contextmanager
def run_smtp_server() -> Iterator[SmtpServer]:
    server = SmtpServer()
    controller = Controller(server, hostname="127.0.0.1", port=server.port, ready_timeout=60)
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
