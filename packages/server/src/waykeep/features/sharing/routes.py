from uuid import UUID

from apiflask import APIBlueprint

from waykeep.core.pagination import PageQuery
from waykeep.core.rate_limits import limiter
from waykeep.features.accounts.authentication import (
    get_current_user,
    get_current_user_key,
    token_auth,
)
from waykeep.features.sharing import service
from waykeep.features.sharing.schemas import (
    ShareSessionPage,
    ShareSessionRequest,
    ShareSessionResponse,
)

blueprint = APIBlueprint("sharing", __name__, url_prefix="/api")


@blueprint.post("/share-sessions")
@blueprint.auth_required(token_auth)
@limiter.limit("60 per hour", key_func=get_current_user_key)
@blueprint.input(ShareSessionRequest)
@blueprint.output(ShareSessionResponse, status_code=201)
def start_share(json_data: ShareSessionRequest) -> ShareSessionResponse:
    return service.build_share_response(service.start_share(get_current_user(), json_data))


@blueprint.get("/share-sessions")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(ShareSessionPage)
def list_shares(query_data: PageQuery) -> ShareSessionPage:
    shares, next_cursor = service.list_shares(get_current_user(), query_data)
    return ShareSessionPage.model_validate({"items": shares, "next_cursor": next_cursor})


@blueprint.get("/share-sessions/<uuid:share_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(ShareSessionResponse)
def get_share(share_id: UUID) -> ShareSessionResponse:
    return service.build_share_response(service.get_share(get_current_user(), share_id))


@blueprint.post("/share-sessions/<uuid:share_id>/stop")
@blueprint.auth_required(token_auth)
@blueprint.output(ShareSessionResponse)
def stop_share(share_id: UUID) -> ShareSessionResponse:
    return service.build_share_response(service.stop_share(get_current_user(), share_id))
