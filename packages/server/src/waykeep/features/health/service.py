"""Whether an alert would be accepted and sent now."""

from datetime import datetime, timedelta

from redis import Redis, RedisError
from sqlalchemy import exc, func, select

from waykeep.core.clock import get_current_time
from waykeep.core.config import get_settings
from waykeep.core.database import db
from waykeep.core.redis import REDIS_TIMEOUT_OPTIONS
from waykeep.features.deliveries.models import Delivery
from waykeep.features.health.schemas import HealthResponse, HealthStatus
from waykeep.features.trips.deadlines import find_last_scan_time

MAX_SCAN_AGE = timedelta(seconds=30)
MAX_DELIVERY_AGE = timedelta(seconds=60)


def check_health() -> HealthResponse:
    is_redis_reachable = ping_redis()
    try:
        scan_time, queue_time = find_last_scan_time(), find_oldest_queue_time()
    except (exc.OperationalError, exc.TimeoutError):
        return HealthResponse(
            status=HealthStatus.DOWN,
            is_database_reachable=False,
            is_redis_reachable=is_redis_reachable,
            last_deadline_scan_at=None,
            oldest_queued_delivery_age_seconds=None,
        )
    now = get_current_time()
    is_scanning = scan_time is not None and now - scan_time <= MAX_SCAN_AGE
    is_sending = queue_time is None or now - queue_time <= MAX_DELIVERY_AGE
    is_ok = is_redis_reachable and is_scanning and is_sending
    return HealthResponse(
        status=HealthStatus.OK if is_ok else HealthStatus.DEGRADED,
        is_database_reachable=True,
        is_redis_reachable=is_redis_reachable,
        last_deadline_scan_at=scan_time,
        oldest_queued_delivery_age_seconds=queue_time and (now - queue_time).total_seconds(),
    )


def ping_redis() -> bool:
    try:
        with Redis.from_url(str(get_settings().redis_url), **REDIS_TIMEOUT_OPTIONS) as client:
            return bool(client.ping())
    except RedisError:
        return False


def find_oldest_queue_time() -> datetime | None:
    """A failed delivery counts while it is still retried, so that an outage stays visible."""
    return db.session.scalar(
        select(func.min(Delivery.created_at)).where(Delivery.next_attempt_at.is_not(None))
    )
