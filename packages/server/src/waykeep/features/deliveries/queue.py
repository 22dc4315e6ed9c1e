"""Adding deliveries to the transaction of the status change that causes them."""

from collections.abc import Iterable
from functools import partial
from typing import Any

from sqlalchemy.dialects.postgresql import insert

from waykeep.core.clock import get_current_time
from waykeep.core.database import db, run_after_commit
from waykeep.dependencies import get_dependencies
from waykeep.features.contacts.channels import Channel
from waykeep.features.deliveries.availability import find_unavailability_reason
from waykeep.features.deliveries.models import (
    PANIC_PRIORITY,
    PRIORITIES,
    Delivery,
    DeliveryState,
    FailureReason,
    MessageKind,
)
from waykeep.features.links.models import Link
from waykeep.features.tracking.models import SafetyEvent

SEND_TASK_NAME = "send_deliveries"
SEND_PANIC_TASK_NAME = "send_panic_deliveries"


def enqueue_messages(
    event: SafetyEvent, links: Iterable[Link], kind: MessageKind, round_number: int = 1
) -> None:
    """Queue a message on each recipient's channels, unless this round has it already."""
    rows = [
        build_row(event, link, channel, kind, round_number) for link in links for channel in Channel
    ]
    unused_channel_reasons = (FailureReason.OFF, FailureReason.NO_ADDRESS)
    insert_rows([row for row in rows if row["failure_reason"] not in unused_channel_reasons])


def enqueue_trip_prompt(event: SafetyEvent, round_number: int) -> None:
    insert_rows([build_row(event, None, Channel.PUSH, MessageKind.TRIP_OVERDUE, round_number)])


def build_row(
    event: SafetyEvent, link: Link | None, channel: Channel, kind: MessageKind, round_number: int
) -> dict[str, Any]:
    reason = find_unavailability_reason(link, channel)
    return {
        "event_id": event.id,
        "link_id": link.id if link else None,
        "channel": channel,
        "kind": kind,
        "round_number": round_number,
        "priority": PRIORITIES[kind],
        "state": DeliveryState.UNAVAILABLE if reason else DeliveryState.QUEUED,
        "failure_reason": reason,
        "next_attempt_at": None if reason else get_current_time(),
    }


def insert_rows(rows: list[dict[str, Any]]) -> None:
    if rows:
        db.session.connection().execute(insert(Delivery).on_conflict_do_nothing(), rows)
    for channel, priority in {
        (row["channel"], row["priority"]) for row in rows if row["next_attempt_at"]
    }:
        wake_sender_after_commit(channel, priority)


def wake_sender_after_commit(channel: Channel, priority: int) -> None:
    """Spare the wait for the next scan. The scan sends the delivery if the wake-up is lost."""
    dispatcher = get_dependencies().task_dispatcher
    task_name = SEND_PANIC_TASK_NAME if priority == PANIC_PRIORITY else SEND_TASK_NAME
    run_after_commit(partial(dispatcher.dispatch_task, task_name, channel.value))
