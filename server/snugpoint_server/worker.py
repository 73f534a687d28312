"""The Celery entry point: `celery --app snugpoint_server.worker worker --beat`."""

from celery import Celery

from snugpoint_server import create_app

celery: Celery = create_app().extensions["celery"]
