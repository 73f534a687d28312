"""Accounts and the publisher role."""

from collections.abc import Callable
from functools import wraps
from uuid import UUID

from flask_jwt_extended import get_jwt_identity, verify_jwt_in_request
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.exceptions import Forbidden

from snugpoint_server.api import Parameters, Result, limit_duration
from snugpoint_server.extensions import db
from snugpoint_server.models import User


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).filter_by(email=email)).one()


def get_current_user_id() -> UUID:
    return UUID(get_jwt_identity())


def require_publisher(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Restrict `view` to publishers. The role is not in the token, so changes apply at once."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        with limit_duration():
            verify_jwt_in_request()
            user = db.session.get_one(User, get_current_user_id())
        if not user.is_publisher:
            raise Forbidden("This route requires the publisher role.")
        # Return the connection to the pool while the request body is being uploaded.
        db.session.close()
        return view(*args, **kwargs)

    return call_view
