from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from waykeep.core.pagination import PageQuery
from waykeep.core.rate_limits import limiter
from waykeep.features.accounts.authentication import (
    get_current_user,
    get_current_user_key,
    token_auth,
)
from waykeep.features.tours import booking_lists, bookings, catalog, service
from waykeep.features.tours.schemas import (
    BookingPage,
    BookingQuery,
    BookingRequest,
    BookingResponse,
    TourCreationRequest,
    TourPage,
    TourQuery,
    TourRequest,
    TourResponse,
)

blueprint = APIBlueprint("tours", __name__, url_prefix="/api")


@blueprint.get("/tours")
@blueprint.auth_required(token_auth)
@blueprint.input(TourQuery, location="query")
@blueprint.output(TourPage)
def list_tours(query_data: TourQuery) -> TourPage:
    return catalog.list_tours(get_current_user(), query_data)


@blueprint.get("/tours/mine")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(TourPage)
def list_own_tours(query_data: PageQuery) -> TourPage:
    return catalog.list_own_tours(get_current_user(), query_data)


@blueprint.post("/tours")
@blueprint.auth_required(token_auth)
@limiter.limit("60 per hour", key_func=get_current_user_key)
@blueprint.input(TourCreationRequest)
@blueprint.output(TourResponse, status_code=201)
def create_tour(json_data: TourCreationRequest) -> TourResponse:
    tour_id = service.create_tour(get_current_user(), json_data)
    return catalog.get_tour(get_current_user(), tour_id)


@blueprint.get("/tours/<uuid:tour_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(TourResponse)
def get_tour(tour_id: UUID) -> TourResponse:
    return catalog.get_tour(get_current_user(), tour_id)


@blueprint.put("/tours/<uuid:tour_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(TourRequest)
@blueprint.output(TourResponse)
def update_tour(tour_id: UUID, json_data: TourRequest) -> TourResponse:
    service.update_tour(get_current_user(), tour_id, json_data)
    return catalog.get_tour(get_current_user(), tour_id)


@blueprint.delete("/tours/<uuid:tour_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def withdraw_tour(tour_id: UUID) -> None:
    service.withdraw_tour(get_current_user(), tour_id)


@blueprint.get("/bookings")
@blueprint.auth_required(token_auth)
@blueprint.input(BookingQuery, location="query")
@blueprint.output(BookingPage)
def list_own_bookings(query_data: BookingQuery) -> BookingPage:
    return booking_lists.list_own_bookings(get_current_user(), query_data)


@blueprint.get("/bookings/inbox")
@blueprint.auth_required(token_auth)
@blueprint.input(BookingQuery, location="query")
@blueprint.output(BookingPage)
def list_incoming_bookings(query_data: BookingQuery) -> BookingPage:
    return booking_lists.list_incoming_bookings(get_current_user(), query_data)


@blueprint.post("/bookings")
@blueprint.auth_required(token_auth)
@limiter.limit("60 per hour", key_func=get_current_user_key)
@blueprint.input(BookingRequest)
@blueprint.output(BookingResponse, status_code=201)
def create_booking(json_data: BookingRequest) -> BookingResponse:
    booking_id = bookings.create_booking(get_current_user(), json_data)
    return booking_lists.get_booking(get_current_user(), booking_id)


@blueprint.get("/bookings/<uuid:booking_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(BookingResponse)
def get_booking(booking_id: UUID) -> BookingResponse:
    return booking_lists.get_booking(get_current_user(), booking_id)


@blueprint.post("/bookings/<uuid:booking_id>/accept")
@blueprint.auth_required(token_auth)
@blueprint.output(BookingResponse)
def accept_booking(booking_id: UUID) -> BookingResponse:
    bookings.accept_booking(get_current_user(), booking_id)
    return booking_lists.get_booking(get_current_user(), booking_id)


@blueprint.post("/bookings/<uuid:booking_id>/decline")
@blueprint.auth_required(token_auth)
@blueprint.output(BookingResponse)
def decline_booking(booking_id: UUID) -> BookingResponse:
    bookings.decline_booking(get_current_user(), booking_id)
    return booking_lists.get_booking(get_current_user(), booking_id)


@blueprint.post("/bookings/<uuid:booking_id>/cancel")
@blueprint.auth_required(token_auth)
@blueprint.output(BookingResponse)
def cancel_booking(booking_id: UUID) -> BookingResponse:
    bookings.cancel_booking(get_current_user(), booking_id)
    return booking_lists.get_booking(get_current_user(), booking_id)
