"""Request rate limits, counted in Redis and in memory while Redis is unreachable."""

from collections.abc import Callable

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from waykeep.core.config import Settings, get_settings
from waykeep.core.redis import REDIS_TIMEOUT_OPTIONS

limiter = Limiter(get_remote_address)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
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
