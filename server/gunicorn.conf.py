"""Gunicorn settings. Run `gunicorn` in this directory."""

import os

wsgi_app = "snugpoint_server:create_app()"
bind = os.environ.get("SNUGPOINT_BIND", "127.0.0.1:5170")

# A gevent worker holds each WebSocket in a greenlet. Several workers need no sticky sessions,
# because Socket.IO long polling is disabled and events reach every worker through Redis.
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 1000

# gevent must patch the standard library before psycopg and redis are imported.
preload_app = False

# WebSockets never finish on their own, so a shutdown with connected apps takes this long.
graceful_timeout = 10

# The control socket's default path is shared by every instance that the same user runs.
control_socket_disable = True
