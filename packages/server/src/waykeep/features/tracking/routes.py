from apiflask import APIBlueprint

from waykeep.features.accounts.authentication import get_current_session, token_auth
from waykeep.features.tracking import uploads
from waykeep.features.tracking.schemas import LocationBatchRequest, LocationBatchResponse

blueprint = APIBlueprint("tracking", __name__, url_prefix="/api")


@blueprint.post("/location-points")
@blueprint.auth_required(token_auth)
@blueprint.input(LocationBatchRequest)
@blueprint.output(LocationBatchResponse)
def upload_location_points(json_data: LocationBatchRequest) -> LocationBatchResponse:
    return uploads.record_batch(get_current_session().user_id, json_data)
