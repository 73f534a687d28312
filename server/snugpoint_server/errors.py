"""The single JSON error shape, and the handlers that produce it."""

import errno
from collections.abc import Iterator
from typing import Any

import kombu.exceptions
import redis
import sqlalchemy.exc
from flask import Flask, Response, current_app, jsonify
from gunicorn.http.errors import ParseException
from marshmallow import Schema, ValidationError, fields, validate
from werkzeug.exceptions import HTTPException

ERROR_NAMES = {
    400: "bad_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    409: "conflict",
    413: "content_too_large",
    415: "unsupported_media_type",
    422: "validation_failed",
    429: "rate_limited",
    500: "internal_error",
    503: "service_unavailable",
    507: "insufficient_storage",
}


class ViewTimeoutError(Exception):
    """A view exceeded its time limit."""


OUTAGE_ERRORS = (
    ViewTimeoutError,
    kombu.exceptions.OperationalError,
    redis.RedisError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)
OUTAGE_RETRY_AFTER_SECONDS = 5


class FieldErrorSchema(Schema):
    field = fields.String(required=True, metadata={"example": "codes.0.title"})
    message = fields.String(required=True)


class ErrorResponseSchema(Schema):
    code = fields.String(required=True, validate=validate.OneOf(list(ERROR_NAMES.values())))
    message = fields.String(required=True, metadata={"description": "English, for developers."})
    errors = fields.List(fields.Nested(FieldErrorSchema), metadata={"description": "With 422."})


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(ValidationError, handle_validation_error)
    app.register_error_handler(ParseException, handle_framing_error)
    app.register_error_handler(OSError, handle_os_error)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_outage)


def create_error_response(status_code: int, message: str, **details: Any) -> Response:
    error_name = ERROR_NAMES.get(status_code) or ERROR_NAMES[400 if status_code < 500 else 500]
    response = jsonify(code=error_name, message=message, **details)
    response.status_code = status_code
    if status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def handle_http_error(error: HTTPException) -> Response:
    response = create_error_response(error.code or 500, error.description or error.name)
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def handle_validation_error(error: ValidationError) -> Response:
    errors = list(flatten_messages({error.field_name: error.messages}))
    return create_error_response(422, "The request is invalid.", errors=errors)


def handle_framing_error(_error: ParseException) -> Response:
    """Gunicorn decodes a chunked body only while the view reads it."""
    return create_error_response(400, "The chunked request body is malformed.")


def handle_os_error(error: OSError) -> Response:
    if error.errno not in (errno.ENOSPC, errno.EDQUOT):
        raise error
    current_app.logger.error("Storage is full: %s", error)
    return create_error_response(507, "The server's storage is full.")


def handle_outage(error: Exception) -> Response:
    current_app.logger.error("PostgreSQL or Redis is unavailable: %s", error)
    response = create_error_response(503, "The service is temporarily unavailable.")
    response.headers["Retry-After"] = str(OUTAGE_RETRY_AFTER_SECONDS)
    return response


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[dict[str, str]]:
    """Convert marshmallow's nested `messages` into entries with a dotted field path."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            nested_path = path if key == "_schema" else (*path, str(key))
            yield from flatten_messages(nested_messages, nested_path)
    else:
        for message in messages:
            yield {"field": ".".join(path), "message": message}
