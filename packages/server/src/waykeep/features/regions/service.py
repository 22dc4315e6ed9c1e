from sqlalchemy import select

from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.features.regions.models import Region

SELECT_REGION = select(Region)


def find_region() -> Region | None:
    return db.session.scalar(SELECT_REGION)


def get_region() -> Region:
    region = find_region()
    if region is None:
        raise NotFoundError("no region is imported; run `flask regions import`", code="no_region")
    return region
