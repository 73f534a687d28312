"""The Celery entry point: `celery --app snugpoint_server.worker worker --beat`."""

import socket

from celery import Celery

from snugpoint_server import create_app

SMTP_TIMEOUT_SECONDS = 10

# Flask-Mail has no timeout setting, and an unresponsive SMTP server would block the worker.
socket.setdefaulttimeout(SMTP_TIMEOUT_SECONDS)

celery: Celery = create_app().extensions["celery"]
