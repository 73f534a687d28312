"""flask-smorest, configured with this API's request parser, error schema and security scheme."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import Any, NoReturn, ParamSpec, TypeVar

import flask_smorest
import gevent
from flask import Flask, Request, Response, request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from snugpoint_server.errors import ErrorResponseSchema, ViewTimeoutError

VIEW_TIMEOUT_SECONDS = 7

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """Parse with Flask, which also rejects a wrong content type and an oversized integer."""
        try:
            return req.get_json()
        except (BadRequest, RecursionError):
            raise BadRequest("The request body is not valid JSON.") from None

    def handle_error(self, error: ValidationError, *_args: Any, **_kwargs: Any) -> NoReturn:
        """Raise `error` without the location key ("json", "query") that webargs adds."""
        (messages,) = error.messages_dict.values()
        raise ValidationError(messages) from None


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorResponseSchema

    def __init__(self, app: Flask) -> None:
        super().__init__(
            app,
            spec_kwargs={
                "title": "Snugpoint API",
                "version": "1.0.0",
                "openapi_version": "3.0.3",
                "security": [{"bearerToken": []}],
            },
        )
        self.spec.components.security_scheme(
            "bearerToken", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
        )


def disable_caching(response: Response) -> Response:
    """Keep access tokens and catalogue replies out of a phone's HTTP cache, and a proxy's."""
    response.cache_control.no_store = True
    return response


def limit_body_size(
    max_bytes: int,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Replace MAX_CONTENT_LENGTH with `max_bytes` for one view. Apply above `arguments`."""

    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            request.max_content_length = max_bytes
            return view(*args, **kwargs)

        return call_view

    return decorate_view


@contextmanager
def limit_duration() -> Iterator[None]:
    """Abort a view that waits too long, before the app abandons the request at 10 s.

    psycopg has no timeout for a server that keeps its connection open but does not answer.
    """
    with gevent.Timeout(VIEW_TIMEOUT_SECONDS) as timeout:
        try:
            yield
        except (Exception, gevent.Timeout) as error:
            # Check the timer, because an interrupted library may raise an error of its own.
            if timeout.pending:
                raise
            raise ViewTimeoutError(f"{request.endpoint} exceeded {timeout.seconds} s") from error
