from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, request, send_from_directory

from waykeep.core.pagination import PageQuery
from waykeep.core.rate_limits import limiter
from waykeep.features.accounts.authentication import (
    get_current_user,
    get_current_user_key,
    token_auth,
)
from waykeep.features.drivers import directory, photos, reviews, service
from waykeep.features.drivers.schemas import (
    DriverAreaPage,
    DriverDetailResponse,
    DriverPage,
    DriverPhotoRequest,
    DriverProfileRequest,
    DriverQuery,
    DriverReviewPage,
    DriverReviewRequest,
)
from waykeep.gateways.photo_storage import get_photo_path

blueprint = APIBlueprint("drivers", __name__, url_prefix="/api")


@blueprint.before_request
def raise_upload_limit() -> None:
    if request.endpoint == "drivers.replace_driver_photo":
        request.max_content_length = photos.MAX_UPLOAD_BYTES


@blueprint.get("/drivers")
@blueprint.auth_required(token_auth)
@blueprint.input(DriverQuery, location="query")
@blueprint.output(DriverPage)
def search_drivers(query_data: DriverQuery) -> DriverPage:
    return directory.search_drivers(get_current_user(), query_data)


@blueprint.get("/drivers/areas")
@blueprint.auth_required(token_auth)
@blueprint.output(DriverAreaPage)
def list_driver_areas() -> DriverAreaPage:
    return directory.list_areas()


@blueprint.get("/drivers/<uuid:driver_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(DriverDetailResponse)
def get_driver(driver_id: UUID) -> DriverDetailResponse:
    return directory.get_driver_detail(get_current_user(), driver_id)


@blueprint.get("/drivers/<uuid:driver_id>/reviews")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(DriverReviewPage)
def list_driver_comments(driver_id: UUID, query_data: PageQuery) -> DriverReviewPage:
    return directory.list_driver_comments(get_current_user(), driver_id, query_data)


@blueprint.put("/drivers/<uuid:driver_id>/review")
@blueprint.auth_required(token_auth)
@blueprint.input(DriverReviewRequest)
@blueprint.output(DriverDetailResponse)
def save_review(driver_id: UUID, json_data: DriverReviewRequest) -> DriverDetailResponse:
    reviews.save_review(get_current_user(), driver_id, json_data)
    return directory.get_driver_detail(get_current_user(), driver_id)


@blueprint.put("/drivers/<uuid:driver_id>/upvote")
@blueprint.auth_required(token_auth)
@blueprint.output(DriverDetailResponse)
def add_upvote(driver_id: UUID) -> DriverDetailResponse:
    reviews.set_upvote(get_current_user(), driver_id, upvoted=True)
    return directory.get_driver_detail(get_current_user(), driver_id)


@blueprint.delete("/drivers/<uuid:driver_id>/upvote")
@blueprint.auth_required(token_auth)
@blueprint.output(DriverDetailResponse)
def remove_upvote(driver_id: UUID) -> DriverDetailResponse:
    reviews.set_upvote(get_current_user(), driver_id, upvoted=False)
    return directory.get_driver_detail(get_current_user(), driver_id)


@blueprint.get("/me/driver-profile")
@blueprint.auth_required(token_auth)
@blueprint.output(DriverDetailResponse)
def get_driver_profile() -> DriverDetailResponse:
    return directory.get_own_profile(get_current_user())


@blueprint.put("/me/driver-profile")
@blueprint.auth_required(token_auth)
@blueprint.input(DriverProfileRequest)
@blueprint.output(DriverDetailResponse)
def save_driver_profile(json_data: DriverProfileRequest) -> DriverDetailResponse:
    service.save_profile(get_current_user(), json_data)
    return directory.get_own_profile(get_current_user())


@blueprint.delete("/me/driver-profile")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_driver_profile() -> None:
    service.delete_profile(get_current_user())


@blueprint.put("/me/driver-profile/photo")
@blueprint.auth_required(token_auth)
@limiter.limit("30 per hour", key_func=get_current_user_key)
@blueprint.input(DriverPhotoRequest, location="files")
@blueprint.output(DriverDetailResponse)
def replace_driver_photo(files_data: DriverPhotoRequest) -> DriverDetailResponse:
    photos.replace_photo(get_current_user(), files_data.photo.stream)
    return directory.get_own_profile(get_current_user())


@blueprint.delete("/me/driver-profile/photo")
@blueprint.auth_required(token_auth)
@blueprint.output(DriverDetailResponse)
def remove_driver_photo() -> DriverDetailResponse:
    photos.remove_photo(get_current_user())
    return directory.get_own_profile(get_current_user())


@blueprint.get("/driver-photos/<uuid:photo_id>")
@blueprint.output(FileSchema(type="string", format="binary"), content_type="image/jpeg")
def get_driver_photo(photo_id: UUID) -> Response:
    """Needs no token, so that image views can load it; `photo_id` is random."""
    path = get_photo_path(photo_id)
    response = send_from_directory(path.parent, path.name)
    # A shared cache could keep serving a deleted photo.
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
