"""Request rate limits.

Every route has a general limit, counted in the process so that no safety write waits on Redis.
A route can add a stricter one with `limiter`, which counts in Redis, and in memory while Redis
is unreachable.
"""

from collections import Counter
from collections.abc import Callable, Hashable
from uuid import UUID

from apiflask import abort
from flask import Flask, current_app, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from waykeep.core.clock import get_current_time
from waykeep.core.config import Settings, get_settings
from waykeep.core.redis import REDIS_TIMEOUT_OPTIONS


class RouteLimiter(Limiter):
    """Uses Redis only in the routes that it decorates.

    After an outage, Flask-Limiter's request hook pings Redis from every route.
    """

    def _check_request_limit(
        self, callable_name: str | None = None, in_middleware: bool = True
    ) -> None:
        if not in_middleware:
            super()._check_request_limit(callable_name, in_middleware)


limiter = RouteLimiter(get_remote_address)


class MinuteCounter:
    """Counts this process's requests in the current minute."""

    def __init__(self) -> None:
        self.minute = 0.0
        self.request_counts: Counter[Hashable] = Counter()

    def count_request(self, key: Hashable, max_request_count: int) -> None:
        minute, second = divmod(get_current_time().timestamp(), 60)
        if minute != self.minute:
            self.minute = minute
            self.request_counts.clear()
        self.request_counts[key] += 1
        if self.request_counts[key] > max_request_count:
            abort(429, headers={"Retry-After": str(60 - int(second))})


def enforce_process_limit(key: Hashable, requests_per_minute: int) -> None:
    current_app.extensions["minute_counter"].count_request(key, requests_per_minute)


def configure_rate_limits(
    app: Flask, settings: Settings, read_session_id: Callable[[str], UUID | None]
) -> None:
    """`read_session_id` returns the sign-in of a correctly signed token, without I/O."""
    app.extensions["minute_counter"] = MinuteCounter()

    @app.before_request
    def enforce_general_limit() -> None:
        """Count per route, for each sign-in or, without one, each client address."""
        authorization = request.authorization
        token = authorization.token if authorization else None
        session_id = read_session_id(token) if token else None
        factor = 1 if session_id else settings.address_rate_limit_factor
        key = (request.endpoint, session_id or get_remote_address())
        enforce_process_limit(key, settings.requests_per_minute * factor)

    app.config.update(
        RATELIMIT_STORAGE_URI=str(settings.redis_url),
        RATELIMIT_STORAGE_OPTIONS={
            **REDIS_TIMEOUT_OPTIONS,
            "key_prefix": f"{settings.redis_key_prefix}:limits",
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def build_address_limit(request_count: int, period: str) -> Callable[[], str]:
    """Return a limit per client address that follows `address_rate_limit_factor`."""
    return lambda: f"{request_count * get_settings().address_rate_limit_factor} per {period}"
