"""Driver profiles."""

from uuid import UUID

from sqlalchemy import select, update

from waykeep.core.database import db
from waykeep.features.drivers.models import DriverProfile, DriverReview


def set_driver_hidden(driver_id: UUID, hidden: bool) -> None:
    """Hide or restore a profile, and with it its tours. The caller commits."""
    db.session.execute(
        update(DriverProfile).where(DriverProfile.id == driver_id).values(hidden=hidden)
    )


def set_review_hidden(review_id: UUID, hidden: bool) -> None:
    """Hide or restore a review, and its share of the driver's score. The caller commits."""
    driver_id = select(DriverReview.driver_id).where(DriverReview.id == review_id).scalar_subquery()
    driver = db.session.scalar(
        select(DriverProfile)
        .where(DriverProfile.id == driver_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    stars = db.session.scalar(
        update(DriverReview)
        .where(DriverReview.id == review_id, DriverReview.hidden != hidden)
        .values(hidden=hidden)
        .returning(DriverReview.stars)
    )
    if driver and stars:
        sign = -1 if hidden else 1
        driver.rating_sum += sign * stars
        driver.rating_count += sign
