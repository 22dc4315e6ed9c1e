from uuid import UUID

from apiflask import APIBlueprint

from waykeep.core.pagination import PageQuery
from waykeep.features.accounts.authentication import get_current_user, token_auth
from waykeep.features.panic import service
from waykeep.features.panic.schemas import PanicAlertPage, PanicAlertRequest, PanicAlertResponse

blueprint = APIBlueprint("panic", __name__, url_prefix="/api")


@blueprint.post("/panic-alerts")
@blueprint.auth_required(token_auth)
@blueprint.input(PanicAlertRequest)
@blueprint.output(PanicAlertResponse, status_code=201)
def raise_alert(json_data: PanicAlertRequest) -> PanicAlertResponse:
    return service.build_alert_response(service.raise_alert(get_current_user(), json_data))


@blueprint.get("/panic-alerts")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(PanicAlertPage)
def list_alerts(query_data: PageQuery) -> PanicAlertPage:
    alerts, next_cursor = service.list_alerts(get_current_user(), query_data)
    return PanicAlertPage.model_validate({"items": alerts, "next_cursor": next_cursor})


@blueprint.get("/panic-alerts/<uuid:alert_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(PanicAlertResponse)
def get_alert(alert_id: UUID) -> PanicAlertResponse:
    return service.build_alert_response(service.get_alert(get_current_user(), alert_id))


@blueprint.post("/panic-alerts/<uuid:alert_id>/resolve")
@blueprint.auth_required(token_auth)
@blueprint.output(PanicAlertResponse)
def resolve_alert(alert_id: UUID) -> PanicAlertResponse:
    return service.build_alert_response(service.resolve_alert(get_current_user(), alert_id))
