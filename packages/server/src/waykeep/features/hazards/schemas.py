from datetime import datetime
from itertools import pairwise
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from waykeep.core.distance import calculate_distance_meters
from waykeep.core.geometry import Coordinates
from waykeep.core.pagination import Page
from waykeep.core.schemas import ApiSchema
from waykeep.features.hazards.areas import BoundingBox
from waykeep.features.hazards.models import HazardSource, HazardStatus, HazardType, VoteKind

MAX_NOTE_LENGTH = 280
MAX_PATH_POINT_COUNT = 4000
MAX_PATH_LENGTH_METERS = 1_000_000
# A zoomed-out map reports longitudes beyond ±180.
MAX_BOX_LONGITUDE = 3600


def parse_bounding_box(text: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError as error:
        raise ValueError("bbox must be four numbers: west,south,east,north") from error
    if not -90 <= south <= north <= 90:
        raise ValueError("bbox must satisfy -90 <= south <= north <= 90")
    if not all(abs(lng) <= MAX_BOX_LONGITUDE for lng in (west, east)):
        raise ValueError(f"bbox west and east must be within ±{MAX_BOX_LONGITUDE}")
    return BoundingBox(west, south, east, north)


def validate_bounding_box(text: str) -> str:
    parse_bounding_box(text)
    return text


def validate_path_length(path: list[Coordinates]) -> list[Coordinates]:
    length_meters = sum(calculate_distance_meters(start, end) for start, end in pairwise(path))
    if length_meters > MAX_PATH_LENGTH_METERS:
        raise ValueError(f"path is longer than {MAX_PATH_LENGTH_METERS} meters")
    return path


class BoundingBoxQuery(ApiSchema):
    bbox: Annotated[str, AfterValidator(validate_bounding_box)] = Field(
        max_length=200, description="west,south,east,north in degrees"
    )

    @property
    def bounding_box(self) -> BoundingBox:
        return parse_bounding_box(self.bbox)


class NearbyHazardsQuery(Coordinates):
    radius_meters: int = Field(default=5000, ge=100, le=20_000)


class RouteHazardsRequest(ApiSchema):
    path: Annotated[list[Coordinates], AfterValidator(validate_path_length)] = Field(
        min_length=2, max_length=MAX_PATH_POINT_COUNT
    )


class HazardReportRequest(Coordinates):
    id: UUID = Field(default_factory=uuid4)
    type: HazardType
    source: HazardSource = HazardSource.MANUAL
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)


class HazardNoteRequest(ApiSchema):
    id: UUID = Field(default_factory=uuid4)
    text: str = Field(min_length=1, max_length=MAX_NOTE_LENGTH)


class HazardVoteRequest(ApiSchema):
    vote: VoteKind


class HazardNoteResponse(ApiSchema):
    """Only a moderator receives a hidden note."""

    id: UUID
    hazard_id: UUID
    text: str
    hidden: bool
    created_at: datetime


class HazardNotePage(Page[HazardNoteResponse]):
    pass


class HazardResponse(ApiSchema):
    id: UUID
    type: HazardType
    lat: float
    lng: float
    source: HazardSource
    confirmations: int
    gone_votes: int
    status: HazardStatus
    created_at: datetime
    last_confirmed_at: datetime


class HazardDetailResponse(HazardResponse):
    """`notes` holds the latest few of `noteCount`, newest first."""

    street: str | None
    notes: list[HazardNoteResponse]
    note_count: int
    my_vote: VoteKind | None


class HazardClusterResponse(ApiSchema):
    lat: float
    lng: float
    hazard_count: int


class HazardPage(Page[HazardResponse]):
    """Each hazard of the box is in `items` or counted in one of `clusters`. There is one page."""

    clusters: list[HazardClusterResponse]


class HotspotResponse(ApiSchema):
    id: UUID
    cell_id: str
    lat: float
    lng: float
    radius_meters: int
    crash_count_90d: int = Field(alias="crashCount90d")
    last_crash_at: datetime


class HotspotPage(Page[HotspotResponse]):
    """Most crashes first. There is one page."""


class RouteHazardsResponse(ApiSchema):
    hazards: list[HazardResponse]
    hotspots: list[HotspotResponse]


class NearbyHazardsResponse(RouteHazardsResponse):
    """Complete within `radiusMeters`, which is below the requested radius in a dense area."""

    radius_meters: int
