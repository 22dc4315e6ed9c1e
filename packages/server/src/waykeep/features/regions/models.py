from enum import StrEnum

from sqlalchemy.orm import Mapped

from waykeep.core.database import Model, UuidPrimaryKey


class DrivingSide(StrEnum):
    LEFT = "left"
    RIGHT = "right"


class Region(Model):
    """The imported OpenStreetMap extract. There is at most one."""

    __tablename__ = "regions"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    country_code: Mapped[str]
    emergency_number: Mapped[str]
    driving_side: Mapped[DrivingSide]
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]
