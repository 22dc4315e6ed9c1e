"""The injected source of the current time."""

from datetime import UTC, datetime
from typing import Protocol

from flask import current_app


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_current_time() -> datetime:
    clock: Clock = current_app.extensions["clock"]
    return clock.get_current_time()
