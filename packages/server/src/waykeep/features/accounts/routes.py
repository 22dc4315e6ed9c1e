from apiflask import APIBlueprint, EmptySchema

from waykeep.core.rate_limits import build_address_limit, limiter
from waykeep.features.accounts import service, sign_in_codes
from waykeep.features.accounts.authentication import (
    get_current_session,
    get_current_user,
    token_auth,
)
from waykeep.features.accounts.models import User
from waykeep.features.accounts.schemas import (
    SignInCodeRequest,
    SignInRequest,
    SignInResponse,
    UserResponse,
    UserUpdateRequest,
)

blueprint = APIBlueprint("accounts", __name__, url_prefix="/api")


@blueprint.post("/auth/codes")
@limiter.limit(build_address_limit(30, "hour"))
@blueprint.input(SignInCodeRequest)
@blueprint.output(EmptySchema, status_code=204)
def send_sign_in_code(json_data: SignInCodeRequest) -> None:
    with limiter.limit("5 per 10 minutes; 30 per day", key_func=lambda: json_data.email):
        sign_in_codes.send_sign_in_code(json_data.email)


@blueprint.post("/auth/sessions")
@limiter.limit(build_address_limit(100, "hour"))
@blueprint.input(SignInRequest)
@blueprint.output(SignInResponse, status_code=201)
def sign_in(json_data: SignInRequest) -> SignInResponse:
    return service.sign_in(json_data.email, json_data.code)


@blueprint.delete("/auth/sessions/current")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> None:
    service.sign_out(get_current_session())


@blueprint.delete("/auth/sessions/others")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out_other_sessions() -> None:
    service.sign_out_other_sessions(get_current_session())


@blueprint.get("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(UserResponse)
def get_user() -> User:
    return get_current_user()


@blueprint.patch("/me")
@blueprint.auth_required(token_auth)
@blueprint.input(UserUpdateRequest)
@blueprint.output(UserResponse)
def update_user(json_data: UserUpdateRequest) -> User:
    return service.update_user(get_current_user(), json_data)
