"""The Celery application. Tasks carry no state: PostgreSQL holds what is due."""

import logging
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import wraps
from threading import Lock, Semaphore
from typing import Any, Protocol

from celery import Celery, Task
from flask import Flask, current_app

from waykeep.core.config import Settings
from waykeep.core.redis import REDIS_TIMEOUT_OPTIONS

# Exceeds the sum of the tasks' concurrency limits, so that a panic always finds a free thread.
WORKER_THREAD_COUNT = 20

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    task: "Task[[], None]"
    interval_seconds: float


class TaskDispatcher(Protocol):
    def dispatch_task(self, name: str, *arguments: str) -> None:
        """Start the task without blocking the caller."""
        ...


class CeleryTaskDispatcher:
    """Publishes from a background thread, and runs the task in this process if that fails."""

    def __init__(self) -> None:
        self.executor = ThreadPoolExecutor(max_workers=WORKER_THREAD_COUNT)
        self.pending_calls: set[tuple[str, ...]] = set()
        self.lock = Lock()

    def dispatch_task(self, name: str, *arguments: str) -> None:
        with self.lock:
            # An identical call that is not published yet will find this call's work too.
            if (name, *arguments) in self.pending_calls:
                return
            self.pending_calls.add((name, *arguments))
        task = current_app.extensions["celery"].tasks[name]
        self.executor.submit(self.publish_or_run_task, task, *arguments)

    def publish_or_run_task(self, task: "Task[..., None]", *arguments: str) -> None:
        with self.lock:
            self.pending_calls.remove((task.name, *arguments))
        try:
            task.delay(*arguments)
        except Exception as error:
            logger.warning("publishing task=%s failed with %s", task.name, type(error).__name__)
            # Unlike a direct call, `apply` logs the task's exceptions.
            task.apply(arguments)


def limit_concurrency[*Arguments](
    max_call_count: int,
) -> Callable[[Callable[[*Arguments], None]], Callable[[*Arguments], None]]:
    """Skip a call while this process runs `max_call_count` others with the same arguments.

    A skipped call loses nothing: the running calls or the next scan find its work.
    """

    def decorate(function: Callable[[*Arguments], None]) -> Callable[[*Arguments], None]:
        semaphores: dict[tuple[*Arguments], Semaphore] = {}

        @wraps(function)
        def call_if_below_limit(*arguments: *Arguments) -> None:
            semaphore = semaphores.setdefault(arguments, Semaphore(max_call_count))
            if semaphore.acquire(blocking=False):
                try:
                    function(*arguments)
                finally:
                    semaphore.release()

        return call_if_below_limit

    return decorate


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
            # The next scan replaces a lost task. With the emulation, a worker that holds a task
            # exits when it loses its connection.
            "ack_emulation": False,
            "global_keyprefix": f"{settings.redis_key_prefix}:",
        },
        # By default, a worker exits after 100 attempts to reconnect.
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        worker_pool="threads",
        worker_concurrency=WORKER_THREAD_COUNT,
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
