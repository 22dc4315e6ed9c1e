from celery import shared_task

from waykeep.core.task_queue import PeriodicTask
from waykeep.features.accounts import sign_in_codes


@shared_task
def delete_expired_codes() -> None:
    sign_in_codes.delete_expired_codes()


PERIODIC_TASKS = [PeriodicTask(delete_expired_codes, interval_seconds=600)]
