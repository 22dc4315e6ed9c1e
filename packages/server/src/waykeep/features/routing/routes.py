from apiflask import APIBlueprint
from flask import Response

from waykeep.core.json_provider import build_json_response
from waykeep.core.rate_limits import enforce_process_limit
from waykeep.features.accounts.authentication import get_current_session, token_auth
from waykeep.features.routing import amenities, service
from waykeep.features.routing.schemas import AmenityPage, AmenityQuery, RoutePage, RouteRequest

blueprint = APIBlueprint("routing", __name__, url_prefix="/api")

# A preview requests three modes at once.
MAX_REQUESTS_PER_MINUTE = 240


def enforce_routing_limit() -> None:
    """Keep one account from occupying this process's routing threads."""
    enforce_process_limit(("routing", get_current_session().user_id), MAX_REQUESTS_PER_MINUTE)


@blueprint.post("/routes")
@blueprint.auth_required(token_auth)
@blueprint.input(RouteRequest)
@blueprint.output(RoutePage)
def compute_routes(json_data: RouteRequest) -> Response:
    enforce_routing_limit()
    return build_json_response(RoutePage(items=service.compute_routes(json_data), next_cursor=None))


@blueprint.get("/amenities")
@blueprint.auth_required(token_auth)
@blueprint.input(AmenityQuery, location="query")
@blueprint.output(AmenityPage)
def list_amenities(query_data: AmenityQuery) -> AmenityPage:
    enforce_routing_limit()
    return AmenityPage(items=amenities.list_amenities(query_data), next_cursor=None)
