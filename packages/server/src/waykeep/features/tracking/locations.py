"""An event's last known location and its trail."""

import logging

from sqlalchemy import func, select, text
from sqlalchemy.orm import aliased

from waykeep.core.database import db
from waykeep.features.places.schemas import LocationDescription
from waykeep.features.places.service import describe_location
from waykeep.features.tracking.fixes import CLOCK_TOLERANCE
from waykeep.features.tracking.models import LocationPoint, SafetyEvent
from waykeep.features.tracking.schemas import LastLocationFields, LocationPointResponse

MAX_TRAIL_POINT_COUNT = 500

NO_LOCATION = LastLocationFields(
    last_lat=None, last_lng=None, last_seen_at=None, last_point=None, location_description=None
)

logger = logging.getLogger(__name__)


def get_last_location(event: SafetyEvent) -> LastLocationFields:
    point = db.session.scalar(
        select(LocationPoint)
        .where(LocationPoint.event_id == event.id, ~LocationPoint.is_outlier)
        .order_by(LocationPoint.at.desc())
        .limit(1)
    )
    if point is None:
        return NO_LOCATION
    return LastLocationFields(
        last_lat=point.lat,
        last_lng=point.lng,
        last_seen_at=point.at,
        last_point=LocationPointResponse.model_validate(point),
        location_description=find_description(point),
    )


def find_description(point: LocationPoint) -> LocationDescription | None:
    """Return None if reverse geocoding fails or is slow: an alert must not depend on it."""
    savepoint = db.session.begin_nested()
    try:
        db.session.execute(text("SET LOCAL statement_timeout = '1s'"))
        return describe_location(point.lat, point.lng)
    except Exception as error:
        logger.error("reverse geocoding failed with %s", type(error).__name__)
        return None
    finally:
        # Also restores statement_timeout.
        savepoint.rollback()


def list_trail_points(event: SafetyEvent) -> list[LocationPointResponse]:
    """Return points from the event's start in time order, sampled evenly and including the last."""
    if event.started_at is None:
        return []
    numbered_points = (
        select(
            LocationPoint,
            (func.row_number().over(order_by=LocationPoint.at.desc()) - 1).label("index"),
            ((func.count().over() - 1) // MAX_TRAIL_POINT_COUNT + 1).label("step"),
        )
        .where(
            LocationPoint.event_id == event.id,
            LocationPoint.at >= event.started_at - CLOCK_TOLERANCE,
            ~LocationPoint.is_outlier,
        )
        .subquery()
    )
    points = db.session.scalars(
        select(aliased(LocationPoint, numbered_points))
        .where(numbered_points.c["index"] % numbered_points.c.step == 0)
        .order_by(numbered_points.c.at)
    )
    return [LocationPointResponse.model_validate(point) for point in points]
