from uuid import UUID

from apiflask import APIBlueprint

from waykeep.features.accounts.authentication import get_current_user, token_auth
from waykeep.features.trips import service
from waykeep.features.trips.schemas import (
    TripExtensionRequest,
    TripPage,
    TripQuery,
    TripRequest,
    TripResponse,
    TripStartQuery,
)

blueprint = APIBlueprint("trips", __name__, url_prefix="/api")


@blueprint.post("/trips")
@blueprint.auth_required(token_auth)
@blueprint.input(TripRequest)
@blueprint.output(TripResponse, status_code=201)
def create_trip(json_data: TripRequest) -> TripResponse:
    return service.build_trip_response(service.create_trip(get_current_user(), json_data))


@blueprint.get("/trips")
@blueprint.auth_required(token_auth)
@blueprint.input(TripQuery, location="query")
@blueprint.output(TripPage)
def list_trips(query_data: TripQuery) -> TripPage:
    trips, next_cursor = service.list_trips(get_current_user(), query_data)
    return TripPage.model_validate({"items": trips, "next_cursor": next_cursor})


@blueprint.get("/trips/<uuid:trip_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(TripResponse)
def get_trip(trip_id: UUID) -> TripResponse:
    return service.build_trip_response(service.get_trip(get_current_user(), trip_id))


@blueprint.post("/trips/<uuid:trip_id>/start")
@blueprint.auth_required(token_auth)
@blueprint.input(TripStartQuery, location="query")
@blueprint.output(TripResponse)
def start_trip(trip_id: UUID, query_data: TripStartQuery) -> TripResponse:
    trip = service.start_trip(get_current_user(), trip_id, query_data.started_at)
    return service.build_trip_response(trip)


@blueprint.post("/trips/<uuid:trip_id>/check-in")
@blueprint.auth_required(token_auth)
@blueprint.output(TripResponse)
def check_in(trip_id: UUID) -> TripResponse:
    return service.build_trip_response(service.check_in(get_current_user(), trip_id))


@blueprint.post("/trips/<uuid:trip_id>/extend")
@blueprint.auth_required(token_auth)
@blueprint.input(TripExtensionRequest)
@blueprint.output(TripResponse)
def extend_trip(trip_id: UUID, json_data: TripExtensionRequest) -> TripResponse:
    return service.build_trip_response(service.extend_trip(get_current_user(), trip_id, json_data))


@blueprint.post("/trips/<uuid:trip_id>/cancel")
@blueprint.auth_required(token_auth)
@blueprint.output(TripResponse)
def cancel_trip(trip_id: UUID) -> TripResponse:
    return service.build_trip_response(service.cancel_trip(get_current_user(), trip_id))
