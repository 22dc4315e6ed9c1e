from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from waykeep.features.accounts.authentication import (
    get_current_session,
    get_current_user,
    token_auth,
)
from waykeep.features.deliveries import service
from waykeep.features.deliveries.models import Delivery
from waykeep.features.deliveries.schemas import DeliveryResponse, DeviceTokenRequest

blueprint = APIBlueprint("deliveries", __name__, url_prefix="/api")


@blueprint.post("/deliveries/<uuid:delivery_id>/resend")
@blueprint.auth_required(token_auth)
@blueprint.output(DeliveryResponse)
def resend_delivery(delivery_id: UUID) -> Delivery:
    return service.resend_delivery(get_current_user(), delivery_id)


@blueprint.put("/me/device-token")
@blueprint.auth_required(token_auth)
@blueprint.input(DeviceTokenRequest)
@blueprint.output(EmptySchema, status_code=204)
def register_device_token(json_data: DeviceTokenRequest) -> None:
    service.register_device_token(get_current_session().id, json_data)


@blueprint.delete("/me/device-token")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_device_token() -> None:
    service.delete_device_token(get_current_session().id)
