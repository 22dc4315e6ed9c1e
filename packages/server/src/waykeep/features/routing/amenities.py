"""The nearest amenities of a category, with the travel to each."""

from sqlalchemy import func, select

from waykeep.core.database import fetch_rows
from waykeep.core.distance import calculate_distance_meters
from waykeep.core.geometry import Coordinates, build_point
from waykeep.features.places.models import Place, PlaceCategory
from waykeep.features.places.schemas import PlaceSummary
from waykeep.features.routing.engine import (
    get_covering_graph_id,
    reserve_routing_capacity,
    use_routing_engine,
)
from waykeep.features.routing.schemas import AmenityQuery, AmenityResponse
from waykeep.gateways.routing import MAX_SNAP_DISTANCE_METERS

MAX_AMENITY_COUNT = 15
SEARCH_RADIUS_METERS = 100_000


@reserve_routing_capacity()
def list_amenities(query: AmenityQuery) -> list[AmenityResponse]:
    graph_id = get_covering_graph_id(query)
    places = list_nearest_places(PlaceCategory(query.category), query)
    if not places:
        return []
    destinations = [Coordinates(lat=place.lat, lng=place.lng) for place in places]
    with use_routing_engine() as engine:
        estimates = engine.estimate_travel(graph_id, query, destinations, query.mode)
    amenities = [
        AmenityResponse(
            **dict(place),
            distance_meters=estimate.distance_meters,
            duration_seconds=estimate.duration_seconds,
        )
        for place, estimate in zip(places, estimates, strict=True)
        if estimate and calculate_distance_meters(place, estimate.end) <= MAX_SNAP_DISTANCE_METERS
    ]
    return sorted(amenities, key=lambda amenity: amenity.distance_meters)


def list_nearest_places(category: PlaceCategory, origin: Coordinates) -> list[PlaceSummary]:
    point = func.geography(build_point(origin.lat, origin.lng))
    rows = fetch_rows(
        select(Place.id, Place.name, Place.category, Place.address, Place.lat, Place.lng)
        .where(
            Place.category == category,
            func.ST_DWithin(Place.location, point, SEARCH_RADIUS_METERS, False),
        )
        .order_by(Place.location.op("<->")(point))
        .limit(MAX_AMENITY_COUNT)
    )
    return [PlaceSummary.model_validate(row) for row in rows]
