"""Changes to driver profiles, by their owners and by moderation."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from waykeep.core.database import db, run_after_commit
from waykeep.core.errors import ConflictError, NotFoundError
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile, DriverReview
from waykeep.features.drivers.schemas import DriverProfileRequest
from waykeep.features.tours.models import TourOffer
from waykeep.gateways import photo_storage


def lock_driver(*conditions: ColumnElement[bool]) -> DriverProfile | None:
    """Return the matching profile with current values, locked until the transaction ends."""
    return db.session.scalar(
        select(DriverProfile)
        .where(*conditions)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def lock_own_profile(user: User) -> DriverProfile:
    driver = lock_driver(DriverProfile.user_id == user.id)
    if driver is None:
        raise NotFoundError(f"user_id={user.id} has no driver profile", "no_driver_profile")
    return driver


def save_profile(user: User, profile: DriverProfileRequest) -> None:
    """Create or replace the user's profile. Its photo, ratings and hidden state are kept."""
    values = {name: value or None for name, value in profile.model_dump().items()}
    db.session.execute(
        insert(DriverProfile)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[DriverProfile.user_id], set_=values)
    )
    db.session.commit()


def delete_profile(user: User) -> None:
    """Delete the user's profile with its photo, reviews and withdrawn tours."""
    driver = lock_own_profile(user)
    # Deleting and recreating a profile would otherwise undo moderation.
    if driver.hidden:
        raise ConflictError("profile_hidden", f"driver_id={driver.id} is hidden by moderation")
    has_tours = exists().where(TourOffer.operator_id == user.id, ~TourOffer.withdrawn)
    if db.session.scalar(select(has_tours)):
        raise ConflictError(
            "profile_has_tours", f"driver_id={driver.id} has tours that are not withdrawn"
        )
    discard_photo(driver)
    db.session.delete(driver)
    db.session.commit()


def discard_photo(driver: DriverProfile) -> None:
    """Detach the locked profile's photo, and delete its file once the transaction commits."""
    if photo_id := driver.photo_id:
        run_after_commit(lambda: photo_storage.delete_photo(photo_id))
        driver.photo_id = None


def set_driver_hidden(driver_id: UUID, hidden: bool) -> None:
    """Hide or restore a profile, and with it its tours. The caller commits."""
    db.session.execute(
        update(DriverProfile).where(DriverProfile.id == driver_id).values(hidden=hidden)
    )


def set_review_hidden(review_id: UUID, hidden: bool) -> None:
    """Hide or restore a review, and its share of the driver's score. The caller commits."""
    driver_id = select(DriverReview.driver_id).where(DriverReview.id == review_id)
    driver = lock_driver(DriverProfile.id == driver_id.scalar_subquery())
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
