from sqlalchemy import select

from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.features.regions.models import Region


def find_region() -> Region | None:
    return db.session.scalar(select(Region))


def get_region() -> Region:
    region = find_region()
    if region is None:
        raise NotFoundError("no region is imported; run `flask regions import`", code="no_region")
    return region
