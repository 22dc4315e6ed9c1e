from pydantic import Field

from waykeep.core.geometry import Coordinates, Latitude, Longitude
from waykeep.core.pagination import Page
from waykeep.core.schemas import ApiSchema
from waykeep.features.places.models import PlaceCategory


class PlaceSearchQuery(ApiSchema):
    """Without `lat` and `lng`, the search starts from the centre of the region."""

    query: str = Field(max_length=200)
    lat: Latitude | None = None
    lng: Longitude | None = None


class PlaceSummary(ApiSchema):
    id: int
    name: str
    category: PlaceCategory
    address: str | None
    lat: float
    lng: float


class PlaceResponse(PlaceSummary):
    # In a straight line. Null if the query has no position.
    distance_meters: int | None


class PlacePage(Page[PlaceResponse]):
    """Best match first, and nearest first among equal matches. There is one page."""


class ReverseGeocodingQuery(Coordinates):
    pass


class LocationDescription(ApiSchema):
    """What is near a point. At least one of `street`, `locality` and `landmark` is set."""

    # One line for display, such as "Avenue d'Ostende, Monte-Carlo".
    name: str
    street: str | None
    locality: str | None
    landmark: str | None
