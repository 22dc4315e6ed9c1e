from apiflask import APIBlueprint

from waykeep.features.accounts.authentication import get_current_user, token_auth
from waykeep.features.activity import service
from waykeep.features.activity.schemas import ActivityResponse

blueprint = APIBlueprint("activity", __name__, url_prefix="/api")


@blueprint.get("/activity")
@blueprint.auth_required(token_auth)
@blueprint.output(ActivityResponse)
def get_activity() -> ActivityResponse:
    return service.get_activity(get_current_user())
