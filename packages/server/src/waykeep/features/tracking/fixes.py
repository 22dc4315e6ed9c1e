"""Clock correction and plausibility of location fixes. These functions perform no I/O."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple

from waykeep.core.distance import calculate_distance_meters
from waykeep.features.tracking.schemas import LocationPointRequest

# A smaller difference between the phone's and the server's clock is network latency.
CLOCK_TOLERANCE = timedelta(seconds=5)
MAX_FUTURE_OFFSET = timedelta(minutes=1)

MAX_SPEED_METERS_PER_SECOND = 300
POSITION_TOLERANCE_METERS = 500
# A coarser fix comes from a cell tower, and does not replace a recent precise one.
COARSE_ACCURACY_METERS = 1000
PRECISE_FIX_LIFETIME = timedelta(minutes=10)
# Outliers that agree for this long show that the last accepted fix was the wrong one.
JUMP_CONFIRMATION_PERIOD = timedelta(seconds=30)


class Fix(NamedTuple):
    """The fields are columns of `LocationPoint`."""

    device_time: datetime
    at: datetime
    lat: float
    lng: float
    speed: float | None
    heading: float | None
    accuracy_meters: float | None
    battery_percent: int | None


def get_clock_offset(sent_at: datetime | None, now: datetime) -> timedelta:
    """Return the duration to add to the phone's times."""
    offset = now - sent_at if sent_at else timedelta()
    return offset if abs(offset) > CLOCK_TOLERANCE else timedelta()


def build_fixes(
    points: Iterable[LocationPointRequest], clock_offset: timedelta, now: datetime
) -> list[Fix]:
    """Return the distinct fixes in time order, without those from the future or at 0, 0."""
    fixes = {
        point.at: Fix(
            device_time=point.at,
            at=point.at + clock_offset,
            lat=point.lat,
            lng=point.lng,
            speed=point.speed,
            heading=point.heading,
            accuracy_meters=point.accuracy_meters,
            battery_percent=None if point.battery_percent is None else round(point.battery_percent),
        )
        for point in points
        if point.at + clock_offset <= now + MAX_FUTURE_OFFSET and (point.lat, point.lng) != (0, 0)
    }
    return sorted(fixes.values(), key=lambda fix: fix.at)


def is_consistent(previous_fix: Fix, fix: Fix) -> bool:
    interval = abs(fix.at - previous_fix.at)
    if is_coarse(fix) and not is_coarse(previous_fix) and interval < PRECISE_FIX_LIFETIME:
        return False
    max_distance_meters = (
        MAX_SPEED_METERS_PER_SECOND * interval.total_seconds()
        + POSITION_TOLERANCE_METERS
        + (previous_fix.accuracy_meters or 0)
    )
    return calculate_distance_meters(previous_fix, fix) <= max_distance_meters


def is_confirmed_jump(outliers: Iterable[Fix], fix: Fix) -> bool:
    """`outliers` are those that followed the last accepted fix."""
    return not is_coarse(fix) and any(
        fix.at - outlier.at >= JUMP_CONFIRMATION_PERIOD and is_consistent(outlier, fix)
        for outlier in outliers
    )


def is_coarse(fix: Fix) -> bool:
    return (fix.accuracy_meters or 0) > COARSE_ACCURACY_METERS
