"""Production entry point of the Celery worker and of beat."""

from celery.signals import setup_logging

import wsgi

celery = wsgi.app.extensions["celery"]


@setup_logging.connect
def keep_log_configuration(**_: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""
