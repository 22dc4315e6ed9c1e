from uuid import UUID

from apiflask import APIBlueprint
from flask import Response
from flask_limiter import RateLimitExceeded

from waykeep.core.json_provider import build_json_response
from waykeep.core.pagination import PageQuery
from waykeep.features.accounts.authentication import get_current_user, token_auth
from waykeep.features.accounts.user_rate_limits import format_limit_error, limit_per_user
from waykeep.features.hazards import hotspots, reporting, search, service
from waykeep.features.hazards.models import HazardNote
from waykeep.features.hazards.schemas import (
    BoundingBoxQuery,
    HazardDetailResponse,
    HazardNotePage,
    HazardNoteRequest,
    HazardNoteResponse,
    HazardPage,
    HazardReportRequest,
    HazardVoteRequest,
    HotspotPage,
    NearbyHazardsQuery,
    NearbyHazardsResponse,
    RouteHazardsRequest,
    RouteHazardsResponse,
)

blueprint = APIBlueprint("hazards", __name__, url_prefix="/api")
blueprint.register_error_handler(RateLimitExceeded, format_limit_error)


@blueprint.get("/hazards")
@blueprint.auth_required(token_auth)
@blueprint.input(BoundingBoxQuery, location="query")
@blueprint.output(HazardPage)
def list_hazards(query_data: BoundingBoxQuery) -> Response:
    page_json = search.fetch_box_page_json(query_data.bounding_box)
    return Response(page_json, mimetype="application/json")


@blueprint.get("/hazards/nearby")
@blueprint.auth_required(token_auth)
@blueprint.input(NearbyHazardsQuery, location="query")
@blueprint.output(NearbyHazardsResponse)
def list_nearby_hazards(query_data: NearbyHazardsQuery) -> Response:
    return build_json_response(search.list_hazards_near(query_data, query_data.radius_meters))


@blueprint.post("/hazards/along-route")
@blueprint.auth_required(token_auth)
@blueprint.input(RouteHazardsRequest)
@blueprint.output(RouteHazardsResponse)
def list_route_hazards(json_data: RouteHazardsRequest) -> Response:
    path = [(point.lng, point.lat) for point in json_data.path]
    return build_json_response(search.list_hazards_along_path(path))


@blueprint.get("/hotspots")
@blueprint.auth_required(token_auth)
@blueprint.input(BoundingBoxQuery, location="query")
@blueprint.output(HotspotPage)
def list_hotspots(query_data: BoundingBoxQuery) -> HotspotPage:
    items = hotspots.list_hotspots_in_box(query_data.bounding_box)
    return HotspotPage(items=items, next_cursor=None)


@blueprint.post("/hazards")
@blueprint.auth_required(token_auth)
@limit_per_user("100 per hour; 300 per day", "hazard_limit_reached")
@blueprint.input(HazardReportRequest)
@blueprint.output(HazardDetailResponse, status_code=201)
def report_hazard(json_data: HazardReportRequest) -> HazardDetailResponse:
    user = get_current_user()
    return service.describe_hazard(user, reporting.report_hazard(user, json_data))


@blueprint.get("/hazards/<uuid:hazard_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(HazardDetailResponse)
def get_hazard(hazard_id: UUID) -> HazardDetailResponse:
    user = get_current_user()
    return service.describe_hazard(user, service.get_hazard(user, hazard_id))


@blueprint.put("/hazards/<uuid:hazard_id>/vote")
@blueprint.auth_required(token_auth)
@limit_per_user("300 per hour", "vote_limit_reached")
@blueprint.input(HazardVoteRequest)
@blueprint.output(HazardDetailResponse)
def submit_vote(hazard_id: UUID, json_data: HazardVoteRequest) -> HazardDetailResponse:
    user = get_current_user()
    hazard = service.get_hazard(user, hazard_id)
    service.submit_vote(user, hazard, json_data.vote)
    return service.describe_hazard(user, hazard)


@blueprint.get("/hazards/<uuid:hazard_id>/notes")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(HazardNotePage)
def list_notes(hazard_id: UUID, query_data: PageQuery) -> HazardNotePage:
    user = get_current_user()
    return service.list_notes(user, service.get_hazard(user, hazard_id), query_data)


@blueprint.post("/hazards/<uuid:hazard_id>/notes")
@blueprint.auth_required(token_auth)
@limit_per_user("30 per hour; 100 per day", "note_limit_reached")
@blueprint.input(HazardNoteRequest)
@blueprint.output(HazardNoteResponse, status_code=201)
def add_note(hazard_id: UUID, json_data: HazardNoteRequest) -> HazardNote:
    user = get_current_user()
    return service.add_note(user, service.get_hazard(user, hazard_id), json_data)
