"""Reviews and upvotes. Each write locks the driver's row, which holds their totals."""

from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import joinedload, with_expression

from waykeep.core.database import db
from waykeep.core.errors import ForbiddenError, NotFoundError
from waykeep.core.pagination import PageQuery, fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile, DriverReview, DriverUpvote
from waykeep.features.drivers.schemas import (
    DriverReviewPage,
    DriverReviewRequest,
    StarCountResponse,
)
from waykeep.features.drivers.service import lock_driver


def select_reviews(driver: DriverProfile) -> Select[DriverReview]:
    upvoted = exists().where(
        DriverUpvote.driver_id == DriverReview.driver_id,
        DriverUpvote.user_id == DriverReview.author_id,
    )
    return (
        select(DriverReview)
        .where(DriverReview.driver_id == driver.id)
        .options(joinedload(DriverReview.author), with_expression(DriverReview.upvoted, upvoted))
        .execution_options(populate_existing=True)
    )


def find_review(author: User, driver: DriverProfile) -> DriverReview | None:
    return db.session.scalar(select_reviews(driver).where(DriverReview.author_id == author.id))


def list_comments(driver: DriverProfile, query: PageQuery) -> DriverReviewPage:
    reviews, next_cursor = fetch_page(
        select_reviews(driver).where(~DriverReview.hidden, DriverReview.comment.is_not(None)),
        [DriverReview.created_at, DriverReview.id],
        query,
    )
    return DriverReviewPage(items=reviews, next_cursor=next_cursor)


def count_stars(driver: DriverProfile) -> list[StarCountResponse]:
    rows = db.session.execute(
        select(DriverReview.stars, func.count())
        .where(DriverReview.driver_id == driver.id, ~DriverReview.hidden)
        .group_by(DriverReview.stars)
    )
    counts = dict(rows.all())
    return [StarCountResponse(stars=stars, count=counts.get(stars, 0)) for stars in range(5, 0, -1)]


def save_review(author: User, driver_id: UUID, rating: DriverReviewRequest) -> None:
    """Create or replace the author's review. A hidden review stays hidden."""
    driver = lock_driver_to_rate(author, driver_id)
    review = find_review(author, driver)
    if review is None:
        review = DriverReview(driver_id=driver.id, author_id=author.id)
        db.session.add(review)
        driver.rating_sum += rating.stars
        driver.rating_count += 1
    elif not review.hidden:
        driver.rating_sum += rating.stars - review.stars
    review.stars = rating.stars
    review.comment = rating.comment or None
    if rating.upvoted is not None:
        apply_upvote(author, driver, rating.upvoted)
    db.session.commit()


def set_upvote(user: User, driver_id: UUID, upvoted: bool) -> None:
    apply_upvote(user, lock_driver_to_rate(user, driver_id), upvoted)
    db.session.commit()


def lock_driver_to_rate(user: User, driver_id: UUID) -> DriverProfile:
    driver = lock_driver(DriverProfile.id == driver_id, ~DriverProfile.hidden)
    if driver is None:
        raise NotFoundError(f"no driver has driver_id={driver_id}")
    if driver.user_id == user.id:
        raise ForbiddenError("own_profile", f"driver_id={driver_id} is the user's own profile")
    return driver


def apply_upvote(user: User, driver: DriverProfile, upvoted: bool) -> None:
    upvote = db.session.scalar(select(DriverUpvote).filter_by(driver_id=driver.id, user_id=user.id))
    if upvoted and upvote is None:
        db.session.add(DriverUpvote(driver_id=driver.id, user_id=user.id))
        driver.upvotes += 1
    elif not upvoted and upvote is not None:
        db.session.delete(upvote)
        driver.upvotes -= 1
