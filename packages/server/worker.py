"""Production entry point of the Celery worker and of beat."""

import logging

from celery.signals import beat_init, setup_logging

import wsgi

celery = wsgi.app.extensions["celery"]


@setup_logging.connect
def keep_log_configuration(**_: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""


@beat_init.connect
def log_beat_start(**_: object) -> None:
    # At the INFO level, Celery's own logger would also write a line for each task.
    logging.getLogger("waykeep.beat").info("beat started")
