from enum import StrEnum

from pydantic import Field

from waykeep.core.geometry import Coordinates
from waykeep.core.pagination import Page
from waykeep.core.schemas import ApiSchema
from waykeep.features.places.models import AmenityCategory
from waykeep.features.places.schemas import PlaceSummary
from waykeep.gateways.routing import RouteStep, TripMode


class RouteKind(StrEnum):
    FASTEST = "fastest"
    FEWER_HAZARDS = "fewerHazards"


class RouteRequest(ApiSchema):
    origin: Coordinates
    destination: Coordinates
    mode: TripMode
    # The direction of travel, so that a reroute starts the way the vehicle is facing.
    heading_degrees: float | None = Field(default=None, ge=0, le=360)


class RouteHazardCounts(ApiSchema):
    pothole_count: int
    crash_count: int
    other_count: int
    hotspot_count: int


class RouteResponse(ApiSchema):
    """`polyline` is encoded with precision 6. `avoidedHazards` are those of the fastest route."""

    kind: RouteKind
    distance_meters: float
    duration_seconds: float
    # The street that the route follows for the longest distance.
    main_street_name: str | None
    polyline: str
    steps: list[RouteStep]
    passed_hazards: RouteHazardCounts
    avoided_hazards: RouteHazardCounts


class RoutePage(Page[RouteResponse]):
    """The fastest route, then one with fewer hazards if there is one. There is one page."""


class AmenityQuery(Coordinates):
    category: AmenityCategory
    mode: TripMode = TripMode.DRIVE


class AmenityResponse(PlaceSummary):
    """The distance and duration are along the roads, in the requested mode."""

    distance_meters: float
    duration_seconds: float


class AmenityPage(Page[AmenityResponse]):
    """In ascending order of `distanceMeters`. There is one page."""
