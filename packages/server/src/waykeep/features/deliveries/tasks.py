"""Each channel has its own senders, so that one hanging gateway does not delay the others."""

from celery import shared_task

from waykeep.core.task_queue import PeriodicTask, limit_concurrency
from waykeep.features.contacts.channels import Channel
from waykeep.features.deliveries import leases, sender, sms_limits
from waykeep.features.deliveries.models import PANIC_PRIORITY
from waykeep.features.deliveries.queue import SEND_PANIC_TASK_NAME, SEND_TASK_NAME


@shared_task(name=SEND_TASK_NAME)
@limit_concurrency(1)
def send_deliveries(channel: str) -> None:
    sender.send_due_deliveries([Channel(channel)])


@shared_task(name=SEND_PANIC_TASK_NAME)
@limit_concurrency(2)
def send_panic_deliveries(channel: str) -> None:
    sender.send_due_deliveries([Channel(channel)], panic_only=True)


@shared_task
@limit_concurrency(1)
def scan_due_deliveries() -> None:
    for channel, priority in leases.list_due_queues():
        task = send_panic_deliveries if priority == PANIC_PRIORITY else send_deliveries
        task.delay(channel.value)


@shared_task
def delete_past_sms_usage() -> None:
    sms_limits.delete_past_usage()


PERIODIC_TASKS = [
    PeriodicTask(scan_due_deliveries, interval_seconds=1),
    PeriodicTask(delete_past_sms_usage, interval_seconds=3600),
]
