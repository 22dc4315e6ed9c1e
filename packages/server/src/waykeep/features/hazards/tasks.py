from celery import shared_task

from waykeep.core.task_queue import PeriodicTask
from waykeep.features.hazards import service


@shared_task
def expire_unconfirmed_hazards() -> None:
    service.expire_unconfirmed_hazards()


PERIODIC_TASKS = [PeriodicTask(expire_unconfirmed_hazards, interval_seconds=600)]
