"""Leasing due deliveries, and recording the results of their attempts."""

from datetime import datetime, timedelta
from functools import cache

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    and_,
    bindparam,
    exists,
    or_,
    select,
    update,
)
from sqlalchemy.orm import aliased

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.features.contacts.channels import Channel
from waykeep.features.deliveries.models import (
    PANIC_PRIORITY,
    Delivery,
    DeliveryState,
    FailureReason,
    MessageKind,
)
from waykeep.features.tracking.service import UNRESOLVED_ALERT_LIFETIME, publish_owner_change

# Longer than a gateway's timeouts, so that only a dead sender's lease expires.
LEASE_DURATION = timedelta(seconds=30)
RETRY_DELAYS = [timedelta(seconds=2), timedelta(seconds=15), timedelta(seconds=60)]
OUTAGE_RETRY_INTERVAL = timedelta(minutes=5)
# Sets the columns that its parameters name.
UPDATE_UNSENT_DELIVERY = (
    update(Delivery)
    .where(Delivery.id == bindparam("delivery_id"), Delivery.state != DeliveryState.SENT)
    .returning(Delivery.id)
)


def build_due_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return and_(
        Delivery.next_attempt_at <= now,
        or_(Delivery.leased_until.is_(None), Delivery.leased_until <= now),
    )


def list_due_queues() -> list[tuple[Channel, int]]:
    """Return each combination of channel and priority that has a due delivery."""
    statement = select(Delivery.channel, Delivery.priority).distinct()
    rows = db.session.execute(statement.where(build_due_condition(get_current_time())))
    return [(channel, priority) for channel, priority in rows]


@cache
def build_lease_statement(panic_only: bool) -> Executable:
    """Cached, because building the statement takes longer than executing it."""
    now = bindparam("now", type_=DateTime(timezone=True))
    earlier = aliased(Delivery)
    # An all-clear must not overtake an alert that is being sent.
    is_earlier_message_in_progress = exists().where(
        earlier.link_id == Delivery.link_id,
        earlier.channel == Delivery.channel,
        earlier.sequence_number < Delivery.sequence_number,
        earlier.leased_until > now,
    )
    next_id = (
        select(Delivery.id)
        .where(Delivery.channel == bindparam("sender_channel"), build_due_condition(now))
        .where(~is_earlier_message_in_progress)
        .order_by(Delivery.priority, Delivery.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if panic_only:
        next_id = next_id.where(Delivery.priority == PANIC_PRIORITY)
    return (
        update(Delivery)
        .where(Delivery.id == next_id.correlate(None).scalar_subquery())
        .values(leased_until=now + LEASE_DURATION)
        .returning(Delivery)
        .execution_options(populate_existing=True, synchronize_session=False)
    )


def lease_next_delivery(channel: Channel, panic_only: bool) -> Delivery | None:
    """The lease takes effect at the caller's commit; until then the row is locked."""
    parameters = {"sender_channel": channel, "now": get_current_time()}
    delivery: Delivery | None = db.session.scalar(build_lease_statement(panic_only), parameters)
    return delivery


def record_success(delivery: Delivery) -> bool:
    """Return False if the delivery was deleted, or sent by another sender, in the meantime."""
    return release_lease(
        delivery,
        state=DeliveryState.SENT,
        failure_reason=None,
        attempt_count=delivery.attempt_count + 1,
        next_attempt_at=None,
        sent_at=get_current_time(),
    )


def record_failure(delivery: Delivery, reason: FailureReason) -> None:
    now = get_current_time()
    state, next_attempt_at = DeliveryState.FAILED, None
    if delivery.attempt_count < len(RETRY_DELAYS):
        state, next_attempt_at = DeliveryState.QUEUED, now + RETRY_DELAYS[delivery.attempt_count]
    elif (
        reason is FailureReason.OUTAGE
        and delivery.kind is not MessageKind.SHARE_INVITATION
        and now - delivery.created_at < UNRESOLVED_ALERT_LIFETIME
    ):
        # The traveller may be unable to tap "Send again".
        next_attempt_at = now + OUTAGE_RETRY_INTERVAL
    release_lease(
        delivery,
        state=state,
        failure_reason=reason,
        attempt_count=delivery.attempt_count + 1,
        next_attempt_at=next_attempt_at,
    )


def record_unavailability(delivery: Delivery, reason: FailureReason) -> None:
    release_lease(
        delivery, state=DeliveryState.UNAVAILABLE, failure_reason=reason, next_attempt_at=None
    )


def release_lease(delivery: Delivery, **values: object) -> bool:
    parameters = {"delivery_id": delivery.id, "leased_until": None, **values}
    updated_id = db.session.connection().scalar(UPDATE_UNSENT_DELIVERY, parameters)
    if updated_id and delivery.link_id:
        publish_owner_change(delivery.event)
    return updated_id is not None
