"""A Socket.IO client that connects as the app does."""

from contextlib import contextmanager, suppress

import socketio

from tests.support.processes import TIMEOUT_SECONDS


@contextmanager
def connect_socket(base_url, auth, origin=None):
    """Yield the list that collects each received event as (name, payload)."""
    events = []
    client = socketio.Client(
        reconnection=False, handle_sigint=False, websocket_extra_options={"origin": origin}
    )
    client.on("*", lambda name, payload: events.append((name, payload)))
    client.on("connect_error", lambda error: events.append(("connect_error", error)))
    client.on("disconnect", lambda reason: events.append(("disconnect", reason)))
    with suppress(socketio.exceptions.ConnectionError):
        client.connect(base_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
    try:
        yield events
    finally:
        client.disconnect()


def count_subscribers(app):
    """Return the number of server processes that receive Socket.IO messages from Redis."""
    channel = f"{app.config['REDIS_KEY_PREFIX']}:socketio"
    ((_, subscriber_count),) = app.extensions["redis"].pubsub_numsub(channel)
    return subscriber_count
