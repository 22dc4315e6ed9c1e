from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from waykeep.features.accounts.authentication import get_current_user, token_auth
from waykeep.features.links import service
from waykeep.features.links.schemas import WatchPage, WatchQuery, WatchResponse
from waykeep.features.links.watches import build_watch, build_watch_summary

blueprint = APIBlueprint("links", __name__, url_prefix="/api")


@blueprint.get("/watches")
@blueprint.auth_required(token_auth)
@blueprint.input(WatchQuery, location="query")
@blueprint.output(WatchPage)
def list_watches(query_data: WatchQuery) -> WatchPage:
    links, next_cursor = service.list_incoming_links(get_current_user(), query_data)
    return WatchPage(items=list(map(build_watch_summary, links)), next_cursor=next_cursor)


@blueprint.get("/watches/<uuid:watch_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(WatchResponse)
def get_watch(watch_id: UUID) -> WatchResponse:
    return build_watch(service.get_incoming_link(get_current_user(), watch_id))


@blueprint.post("/watches/<uuid:watch_id>/view")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def record_view(watch_id: UUID) -> None:
    service.record_view(service.get_incoming_link(get_current_user(), watch_id))


@blueprint.post("/watches/<uuid:watch_id>/acknowledge")
@blueprint.auth_required(token_auth)
@blueprint.output(WatchResponse)
def acknowledge_alert(watch_id: UUID) -> WatchResponse:
    link = service.get_incoming_link(get_current_user(), watch_id)
    service.acknowledge_alert(link)
    return build_watch(link)


@blueprint.put("/watches/<uuid:watch_id>/opt-out")
@blueprint.auth_required(token_auth)
@blueprint.output(WatchResponse)
def create_opt_out(watch_id: UUID) -> WatchResponse:
    return set_opt_out(watch_id, is_opted_out=True)


@blueprint.delete("/watches/<uuid:watch_id>/opt-out")
@blueprint.auth_required(token_auth)
@blueprint.output(WatchResponse)
def delete_opt_out(watch_id: UUID) -> WatchResponse:
    return set_opt_out(watch_id, is_opted_out=False)


def set_opt_out(watch_id: UUID, is_opted_out: bool) -> WatchResponse:
    link = service.get_incoming_link(get_current_user(), watch_id)
    service.set_opt_out(link, is_opted_out)
    return build_watch(link)
