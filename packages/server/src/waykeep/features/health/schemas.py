from datetime import datetime
from enum import StrEnum

from waykeep.core.schemas import ApiSchema


class HealthStatus(StrEnum):
    OK = "ok"
    # Alerts are accepted, but may be late.
    DEGRADED = "degraded"
    # Alerts cannot be accepted.
    DOWN = "down"


class HealthResponse(ApiSchema):
    status: HealthStatus
    is_database_reachable: bool
    is_redis_reachable: bool
    last_deadline_scan_at: datetime | None
    oldest_queued_delivery_age_seconds: float | None
