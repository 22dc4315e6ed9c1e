"""The Celery application. Tasks carry no state: PostgreSQL holds what is due."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from celery import Celery, Task
from flask import Flask

from waykeep.core.config import Settings
from waykeep.core.redis import REDIS_TIMEOUT_OPTIONS


@dataclass(frozen=True)
class PeriodicTask:
    task: "Task[[], None]"
    interval_seconds: float


def configure_task_queue(
    app: Flask, settings: Settings, periodic_tasks: Iterable[PeriodicTask]
) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=str(settings.redis_url),
        broker_transport_options={
            **REDIS_TIMEOUT_OPTIONS,
            "max_retries": 0,
            "global_keyprefix": f"{settings.redis_key_prefix}:",
        },
        task_publish_retry=False,
        task_ignore_result=True,
        beat_schedule_filename=str(settings.data_directory / "beat-schedule"),
        beat_schedule={
            periodic_task.task.name: {
                "task": periodic_task.task.name,
                "schedule": periodic_task.interval_seconds,
                # A run that is still queued when later ones are due is redundant.
                "options": {"expires": periodic_task.interval_seconds * 3},
            }
            for periodic_task in periodic_tasks
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
