"""Rate limits per user whose 429 response has its own error code."""

from flask_limiter import RateLimitExceeded, RouteLimit

from waykeep.core.errors import ErrorResponse
from waykeep.core.rate_limits import limiter
from waykeep.features.accounts.authentication import get_current_user_key


def limit_per_user(limit: str, error_code: str) -> RouteLimit:
    """Declare it below `auth_required`, on a blueprint that registers `format_limit_error`."""
    return limiter.limit(limit, key_func=get_current_user_key, error_message=error_code)


def format_limit_error(error: RateLimitExceeded) -> ErrorResponse:
    return {"code": error.description, "message": f"user exceeded limit={error.limit.limit}"}, 429
