from typing import Any

from apiflask import APIBlueprint

from waykeep.features.health import service
from waykeep.features.health.schemas import HealthResponse, HealthStatus

blueprint = APIBlueprint("health", __name__, url_prefix="/api")

DOWN_RESPONSE: dict[str, Any] = {
    "description": "The database is unreachable",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/HealthResponse"}}},
}


@blueprint.get("/health")
@blueprint.output(HealthResponse)
@blueprint.doc(responses={503: DOWN_RESPONSE})
def get_health() -> tuple[HealthResponse, int]:
    health = service.check_health()
    # A degraded process must stay in the load balancer: it still sends panic alerts.
    return health, 503 if health.status is HealthStatus.DOWN else 200
