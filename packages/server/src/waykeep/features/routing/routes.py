from apiflask import APIBlueprint

from waykeep.core.database import read_without_transaction
from waykeep.core.rate_limits import limiter
from waykeep.features.accounts.authentication import get_current_user_key, token_auth
from waykeep.features.routing import amenities, service
from waykeep.features.routing.schemas import AmenityPage, AmenityQuery, RoutePage, RouteRequest

blueprint = APIBlueprint("routing", __name__, url_prefix="/api")

# Keeps one account from occupying every routing thread. A preview requests three modes at once.
limit_routing_requests = limiter.shared_limit(
    "240 per minute", scope="routing", key_func=get_current_user_key
)


@blueprint.post("/routes")
@read_without_transaction()
@blueprint.auth_required(token_auth)
@limit_routing_requests
@blueprint.input(RouteRequest)
@blueprint.output(RoutePage)
def compute_routes(json_data: RouteRequest) -> RoutePage:
    return RoutePage(items=service.compute_routes(json_data), next_cursor=None)


@blueprint.get("/amenities")
@blueprint.auth_required(token_auth)
@limit_routing_requests
@blueprint.input(AmenityQuery, location="query")
@blueprint.output(AmenityPage)
def list_amenities(query_data: AmenityQuery) -> AmenityPage:
    return AmenityPage(items=amenities.list_amenities(query_data), next_cursor=None)
