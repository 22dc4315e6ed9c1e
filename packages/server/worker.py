"""Production entry point of the Celery worker and of beat."""

from wsgi import app

celery = app.extensions["celery"]
