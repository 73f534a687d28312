"""The Socket.IO endpoint that tells signed-in apps that a catalogue changed."""

from collections.abc import Iterable
from typing import Literal, get_args
from uuid import UUID

from flask import Flask, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO
from jwt import PyJWTError
from marshmallow import Schema, fields, validate
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from snugpoint_server.config import REDIS_OPTIONS
from snugpoint_server.errors import ERROR_NAMES, OUTAGE_ERRORS
from snugpoint_server.extensions import db
from snugpoint_server.models import SocketConnection

Catalogue = Literal["errorCodes", "firmware"]

socket_server = SocketIO()


class CatalogueChangeSchema(Schema):
    """The payload of the `catalogue_changed` event."""

    catalogue = fields.String(required=True, validate=validate.OneOf(get_args(Catalogue)))


def init_live_updates(app: Flask) -> None:
    socket_server.init_app(
        app,
        async_mode="gevent",
        transports=["websocket"],
        max_http_buffer_size=app.config["MAX_CONTENT_LENGTH"],
        # No CORS headers and no Origin check: the credential is an explicit token, not a cookie.
        cors_allowed_origins=[],
        client_manager=RedisManager(
            app.config["REDIS_URL"],
            channel=f"{app.config['REDIS_KEY_PREFIX']}:socketio",
            redis_options=REDIS_OPTIONS,
        ),
    )


def announce_change(catalogue: Catalogue) -> None:
    socket_server.emit("catalogue_changed", {"catalogue": catalogue})


def close_sockets(session_ids: Iterable[str]) -> None:
    """Disconnect `session_ids`, whichever server process holds them."""
    for session_id in session_ids:
        socket_server.server.disconnect(session_id)


@socket_server.on("connect")
def handle_connect(auth: object = None) -> None:
    db.session.add(SocketConnection(session_id=get_session_id(), token_id=read_token_id(auth)))
    try:
        db.session.commit()
    except IntegrityError:
        # The foreign key fails for a revoked token, also during a concurrent sign-out.
        raise SocketRefusedError(ERROR_NAMES[401]) from None
    except OUTAGE_ERRORS:
        raise SocketRefusedError(ERROR_NAMES[503]) from None


@socket_server.on("disconnect")
def handle_disconnect(_reason: str) -> None:
    try:
        db.session.execute(delete(SocketConnection).filter_by(session_id=get_session_id()))
        db.session.commit()
    except OUTAGE_ERRORS:
        # The remaining row has no effect and is deleted with its token.
        db.session.rollback()


def read_token_id(auth: object) -> UUID:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise SocketRefusedError(ERROR_NAMES[401])
    try:
        return UUID(decode_token(token)["jti"])
    except (JWTExtendedException, PyJWTError):
        raise SocketRefusedError(ERROR_NAMES[401]) from None


def get_session_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid`.
