from apiflask import APIBlueprint

from waykeep.features.accounts.authentication import token_auth
from waykeep.features.places import search, service
from waykeep.features.places.schemas import (
    LocationDescription,
    PlacePage,
    PlaceSearchQuery,
    ReverseGeocodingQuery,
)

blueprint = APIBlueprint("places", __name__, url_prefix="/api")


@blueprint.get("/places")
@blueprint.auth_required(token_auth)
@blueprint.input(PlaceSearchQuery, location="query")
@blueprint.output(PlacePage)
def search_places(query_data: PlaceSearchQuery) -> PlacePage:
    return PlacePage(items=search.search_places(query_data), next_cursor=None)


@blueprint.get("/places/reverse")
@blueprint.auth_required(token_auth)
@blueprint.input(ReverseGeocodingQuery, location="query")
@blueprint.output(LocationDescription)
def describe_location(query_data: ReverseGeocodingQuery) -> LocationDescription:
    return service.get_location_description(query_data.lat, query_data.lng)
