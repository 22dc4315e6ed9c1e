from collections.abc import Hashable
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from waykeep.core.clock import get_current_time
from waykeep.core.database import db, fetch_rows
from waykeep.core.errors import NotFoundError
from waykeep.features.regions.models import Region


class RegionBounds(NamedTuple):
    id: UUID
    name: str
    west: float
    south: float
    east: float
    north: float


class MissingRegionError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("no region is imported; run `flask regions import`", code="no_region")


SELECT_REGION = select(Region)
SELECT_BOUNDS = select(*(getattr(Region, name) for name in RegionBounds._fields))


def find_region() -> Region | None:
    return db.session.scalar(SELECT_REGION)


def get_region() -> Region:
    region = find_region()
    if region is None:
        raise MissingRegionError
    return region


def get_region_bounds() -> RegionBounds:
    """Read the region once a second. An import keeps the previous graph, so it stays usable."""
    second = int(get_current_time().timestamp())
    return fetch_region_bounds(db.engine, second)


@lru_cache(maxsize=1)
def fetch_region_bounds(*_cache_key: Hashable) -> RegionBounds:
    rows = fetch_rows(SELECT_BOUNDS)
    if not rows:
        raise MissingRegionError
    return RegionBounds(*rows[0])
