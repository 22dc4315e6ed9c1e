from apiflask import APIBlueprint, EmptySchema

from waykeep.features.account_deletion import service
from waykeep.features.accounts.authentication import get_current_user, token_auth

blueprint = APIBlueprint("account_deletion", __name__, url_prefix="/api")


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> None:
    service.delete_account(get_current_user())
