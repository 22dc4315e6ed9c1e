from celery import shared_task

from waykeep.core.task_queue import PeriodicTask, limit_concurrency
from waykeep.features.trips import deadlines


@shared_task
@limit_concurrency(1)
def process_trip_deadlines() -> None:
    deadlines.process_trip_deadlines()


PERIODIC_TASKS = [PeriodicTask(process_trip_deadlines, interval_seconds=1)]
