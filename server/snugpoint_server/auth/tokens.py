"""Issues, checks and revokes access tokens. A token is valid only while its row exists."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from flask import Response
from flask_jwt_extended import create_access_token, decode_token
from sqlalchemy import ColumnElement, bindparam, delete, select

from snugpoint_server.errors import create_error_response
from snugpoint_server.extensions import db, jwt
from snugpoint_server.live_updates import close_sockets
from snugpoint_server.models import AccessToken, SocketConnection, User

TOKEN_QUERY = select(AccessToken.id).where(AccessToken.id == bindparam("token_id"))


@dataclass(frozen=True)
class IssuedToken:
    user_id: UUID
    access_token: str = field(repr=False)
    expires_at: datetime


def issue_token(user: User) -> IssuedToken:
    access_token = create_access_token(str(user.id))
    claims = decode_token(access_token)
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    db.session.add(AccessToken(id=UUID(claims["jti"]), user_id=user.id, expires_at=expires_at))
    return IssuedToken(user.id, access_token, expires_at)


def revoke_tokens(condition: ColumnElement[bool]) -> None:
    """Delete the tokens that match `condition`, commit, and close their sockets."""
    # The lock prevents a socket from registering between the next query and the deletion.
    token_ids = select(AccessToken.id).where(condition)
    db.session.execute(token_ids.with_for_update())
    session_ids = db.session.scalars(
        select(SocketConnection.session_id).where(SocketConnection.token_id.in_(token_ids))
    ).all()
    db.session.execute(delete(AccessToken).where(condition))
    db.session.commit()
    close_sockets(session_ids)


@jwt.token_in_blocklist_loader
def is_token_revoked(_header: dict[str, Any], claims: dict[str, Any]) -> bool:
    return db.session.scalar(TOKEN_QUERY, {"token_id": UUID(claims["jti"])}) is None


@jwt.expired_token_loader
@jwt.invalid_token_loader
@jwt.revoked_token_loader
@jwt.unauthorized_loader
def reject_token(*_details: object) -> Response:
    return create_error_response(401, "The access token is missing, invalid, expired or revoked.")
