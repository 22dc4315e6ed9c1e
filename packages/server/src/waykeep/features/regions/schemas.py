from uuid import UUID

from waykeep.core.schemas import ApiSchema
from waykeep.features.regions.models import DrivingSide


class RegionResponse(ApiSchema):
    id: UUID
    name: str
    country_code: str
    emergency_number: str
    driving_side: DrivingSide
    west: float
    south: float
    east: float
    north: float
