from typing import Any

from apiflask import APIBlueprint

from waykeep.features.health import service
from waykeep.features.health.schemas import HealthResponse, HealthStatus

blueprint = APIBlueprint("health", __name__, url_prefix="/api")

HEALTH_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/HealthResponse"}}}
ERROR_RESPONSES: dict[int | str, Any] = {
    503: {"description": "The database is unreachable", "content": HEALTH_CONTENT}
}


@blueprint.get("/health")
@blueprint.output(HealthResponse)
@blueprint.doc(responses=ERROR_RESPONSES)
def get_health() -> tuple[HealthResponse, int]:
    health = service.check_health()
    # A degraded process must stay in the load balancer: it still sends panic alerts.
    return health, 503 if health.status is HealthStatus.DOWN else 200
