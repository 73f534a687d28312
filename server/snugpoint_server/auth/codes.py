"""The life cycle of a sign-in code: requested, generated, consumed or purged."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from snugpoint_server.extensions import db
from snugpoint_server.models import SignInRequest

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def create_sign_in_request(email: str, language: str) -> UUID:
    """Store a request for `email`, which invalidates that address's previous code."""
    request_id = uuid4()
    values = {
        "id": request_id,
        "language": language,
        "code_hash": None,
        "failed_attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInRequest)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInRequest.email], set_=values)
    )
    return request_id


def lock_open_request(condition: ColumnElement[bool]) -> SignInRequest | None:
    """Lock the request that matches `condition`, unless it has expired or has no attempts left."""
    return db.session.scalar(
        select(SignInRequest)
        .where(
            condition,
            SignInRequest.expires_at > datetime.now(UTC),
            SignInRequest.failed_attempt_count < MAX_ATTEMPT_COUNT,
        )
        .with_for_update()
    )


def generate_code(sign_in_request: SignInRequest) -> str:
    """Return a new code, and store its keyed hash on `sign_in_request`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    sign_in_request.code_hash = hash_code(sign_in_request.id, code)
    return code


def consume_code(email: str, code: str) -> bool:
    """Delete the request if `code` matches; otherwise count a failed attempt.

    The row stays locked until the caller commits, which serialises concurrent attempts.
    """
    sign_in_request = lock_open_request(SignInRequest.email == email)
    if sign_in_request is None or sign_in_request.code_hash is None:
        return False
    if not hmac.compare_digest(sign_in_request.code_hash, hash_code(sign_in_request.id, code)):
        sign_in_request.failed_attempt_count += 1
        return False
    db.session.delete(sign_in_request)
    return True


def delete_expired_requests() -> None:
    db.session.execute(delete(SignInRequest).where(SignInRequest.expires_at <= datetime.now(UTC)))


def hash_code(request_id: UUID, code: str) -> bytes:
    key: str = current_app.config["SECRET_KEY"]
    return hmac.digest(key.encode(), f"sign-in-code:{request_id}:{code}".encode(), "sha256")
