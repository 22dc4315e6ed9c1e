from waykeep.core.geometry import Coordinates
from waykeep.core.schemas import ApiSchema


class ReverseGeocodingQuery(Coordinates):
    pass


class LocationDescription(ApiSchema):
    """What is near a point. At least one of `street`, `locality` and `landmark` is set."""

    # One line for display, such as "Avenue d'Ostende, Monte-Carlo".
    name: str
    street: str | None
    locality: str | None
    landmark: str | None
