"""Reading drivers: search, areas and details."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, exists, func, select
from sqlalchemy.orm import with_expression

from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.core.pagination import PageQuery, fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.drivers import reviews
from waykeep.features.drivers.models import DriverProfile, DriverUpvote
from waykeep.features.drivers.schemas import (
    DriverAreaPage,
    DriverAreaResponse,
    DriverDetailResponse,
    DriverPage,
    DriverQuery,
    DriverResponse,
    DriverReviewPage,
)

MAX_AREA_COUNT = 200


def select_drivers(user: User) -> Select[DriverProfile]:
    upvoted = exists().where(
        DriverUpvote.driver_id == DriverProfile.id, DriverUpvote.user_id == user.id
    )
    return (
        select(DriverProfile)
        .options(with_expression(DriverProfile.upvoted, upvoted))
        .execution_options(populate_existing=True)
    )


def search_drivers(user: User, query: DriverQuery) -> DriverPage:
    conditions = build_search_conditions(query)
    drivers, next_cursor = fetch_page(
        select_drivers(user).where(*conditions), [DriverProfile.score, DriverProfile.id], query
    )
    total_count = db.session.scalar(
        select(func.count()).select_from(DriverProfile).where(*conditions)
    )
    return DriverPage(items=drivers, next_cursor=next_cursor, total_count=total_count)


def build_search_conditions(query: DriverQuery) -> list[ColumnElement[bool]]:
    conditions = [~DriverProfile.hidden]
    for word in query.query.split():
        escaped_word = re.sub(r"[\\%_]", r"\\\g<0>", word)
        conditions.append(
            DriverProfile.search_text.contains(func.fold_text(escaped_word, type_=Text))
        )
    if query.area:
        conditions.append(DriverProfile.area_key == func.fold_text(query.area))
    if query.vehicle_type:
        conditions.append(DriverProfile.vehicle_type == query.vehicle_type)
    return conditions


def list_areas() -> DriverAreaPage:
    """Return the largest areas in alphabetical order, each under its most common spelling."""
    spellings = (
        select(DriverProfile.area_key, DriverProfile.area, func.count().label("driver_count"))
        .where(~DriverProfile.hidden)
        .group_by(DriverProfile.area_key, DriverProfile.area)
        .subquery()
    )
    names = func.array_agg(spellings.c.area).aggregate_order_by(
        spellings.c.driver_count.desc(), spellings.c.area
    )
    driver_count = func.sum(spellings.c.driver_count).label("driver_count")
    areas = (
        select(spellings.c.area_key, names.label("names"), driver_count)
        .group_by(spellings.c.area_key)
        .order_by(driver_count.desc(), spellings.c.area_key)
        .limit(MAX_AREA_COUNT)
        .subquery()
    )
    rows = db.session.execute(select(areas).order_by(areas.c.area_key))
    items = [DriverAreaResponse(name=row.names[0], driver_count=row.driver_count) for row in rows]
    return DriverAreaPage(items=items, next_cursor=None)


def get_driver(user: User, driver_id: UUID) -> DriverProfile:
    """A hidden profile is visible only to its owner and to moderators."""
    driver = db.session.scalar(select_drivers(user).where(DriverProfile.id == driver_id))
    if driver is None or (driver.hidden and driver.user_id != user.id and not user.is_moderator):
        raise NotFoundError(f"no driver has driver_id={driver_id}")
    return driver


def get_driver_detail(user: User, driver_id: UUID) -> DriverDetailResponse:
    return build_driver_detail(user, get_driver(user, driver_id))


def get_own_profile(user: User) -> DriverDetailResponse:
    driver = db.session.scalar(select_drivers(user).where(DriverProfile.user_id == user.id))
    if driver is None:
        raise NotFoundError(f"user_id={user.id} has no driver profile", "no_driver_profile")
    return build_driver_detail(user, driver)


def build_driver_detail(user: User, driver: DriverProfile) -> DriverDetailResponse:
    return DriverDetailResponse(
        **dict(DriverResponse.model_validate(driver)),
        star_counts=reviews.count_stars(driver),
        my_review=reviews.find_review(user, driver),
    )


def list_driver_comments(user: User, driver_id: UUID, query: PageQuery) -> DriverReviewPage:
    return reviews.list_comments(get_driver(user, driver_id), query)
