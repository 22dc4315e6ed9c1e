from celery import shared_task

from waykeep.core.task_queue import PeriodicTask, limit_concurrency
from waykeep.features.tracking import service


@shared_task
@limit_concurrency(1)
def end_expired_events() -> None:
    service.end_expired_events()


@shared_task
@limit_concurrency(1)
def purge_location_points() -> None:
    service.purge_location_points()


PERIODIC_TASKS = [
    PeriodicTask(end_expired_events, interval_seconds=1),
    PeriodicTask(purge_location_points, interval_seconds=600),
]
