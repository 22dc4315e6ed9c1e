"""Reverse geocoding."""

from sqlalchemy import case, func, select

from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.core.geometry import build_point
from waykeep.features.places.models import Locality, Place, PlaceCategory, Street
from waykeep.features.places.schemas import LocationDescription

STREET_RADIUS_METERS = 150
LANDMARK_RADIUS_METERS = 100
LOCALITY_RADIUS_METERS = 5000
# A fix on a road is often nearer to the named footway or stairs beside it.
FOOTWAY_PENALTY_METERS = 15
NON_LANDMARK_CATEGORIES = (
    PlaceCategory.LOCALITY,
    PlaceCategory.STREET,
    PlaceCategory.ADDRESS,
    PlaceCategory.OTHER,
)


def describe_location(lat: float, lng: float) -> LocationDescription | None:
    """Return what is near the point, or None if the imported region has nothing there."""
    point = func.geography(build_point(lat, lng))
    nearest_street = (
        select(Street.name)
        .where(func.ST_DWithin(Street.line, point, STREET_RADIUS_METERS))
        .order_by(
            func.ST_Distance(Street.line, point)
            + case((Street.is_drivable, 0), else_=FOOTWAY_PENALTY_METERS)
        )
    )
    nearest_locality = (
        select(Locality.name)
        .where(func.ST_DWithin(Locality.location, point, LOCALITY_RADIUS_METERS))
        .order_by(func.ST_Distance(Locality.location, point))
    )
    nearest_landmark = (
        select(Place.name)
        .where(
            func.ST_DWithin(Place.location, point, LANDMARK_RADIUS_METERS),
            Place.category.not_in(NON_LANDMARK_CATEGORIES),
        )
        .order_by(func.ST_Distance(Place.location, point))
    )
    statements = (nearest_street, nearest_locality, nearest_landmark)
    street, locality, landmark = db.session.execute(
        select(*(statement.limit(1).scalar_subquery() for statement in statements))
    ).one()
    name = ", ".join(part for part in (street or landmark, locality) if part)
    if not name:
        return None
    return LocationDescription(name=name, street=street, locality=locality, landmark=landmark)


def get_location_description(lat: float, lng: float) -> LocationDescription:
    description = describe_location(lat, lng)
    if description is None:
        raise NotFoundError(
            f"the region has no street or locality near lat={lat}, lng={lng}",
            code="outside_covered_area",
        )
    return description
