"""The sign-in and sign-out routes."""

from uuid import UUID

from flask import request
from flask_jwt_extended import get_jwt, jwt_required
from werkzeug.exceptions import Unauthorized

from snugpoint_server.api import Blueprint, limit_duration
from snugpoint_server.auth.codes import consume_code, create_sign_in_request
from snugpoint_server.auth.rate_limits import enforce_address_limit, enforce_client_limit
from snugpoint_server.auth.schemas import CodeRequestSchema, CodeVerificationSchema, SessionSchema
from snugpoint_server.auth.tasks import send_sign_in_code
from snugpoint_server.auth.tokens import IssuedToken, issue_token, revoke_tokens
from snugpoint_server.auth.users import get_or_create_user
from snugpoint_server.errors import ErrorResponseSchema
from snugpoint_server.extensions import db
from snugpoint_server.languages import select_language
from snugpoint_server.models import AccessToken

blueprint = Blueprint("auth", __name__, url_prefix="/auth", description="Sign-in by mailed code")

document_rate_limit = blueprint.alt_response(
    429,
    schema=ErrorResponseSchema,
    headers={"Retry-After": {"description": "Seconds to wait.", "schema": {"type": "integer"}}},
)


@blueprint.post("/request")
@limit_duration()
@blueprint.doc(operationId="requestCode", security=[])
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
@document_rate_limit
def request_code(email: str) -> None:
    """Mail a six-digit code

    Accept-Language selects the mail's language. The response does not depend on whether the
    address has an account.
    """
    enforce_client_limit()
    enforce_address_limit(email)
    language = select_language(*(tag for tag, quality in request.accept_languages if quality > 0))
    request_id = create_sign_in_request(email, language)
    db.session.commit()
    send_sign_in_code.delay(str(request_id))


@blueprint.post("/verify")
@limit_duration()
@blueprint.doc(operationId="verifyCode", security=[])
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
@document_rate_limit
def verify_code(email: str, code: str) -> IssuedToken:
    """Exchange a code for an access token

    The first sign-in of an address creates its account.
    """
    enforce_client_limit()
    if not consume_code(email, code):
        db.session.commit()  # Stores the failed attempt.
        raise Unauthorized("The code is wrong or has expired.")
    issued_token = issue_token(get_or_create_user(email))
    db.session.commit()
    return issued_token


@blueprint.post("/signout")
@limit_duration()
@jwt_required()
@blueprint.doc(operationId="signOut")
@blueprint.response(204)
@blueprint.alt_response(401, "UNAUTHORIZED")
def sign_out() -> None:
    """Revoke the access token and close its sockets"""
    revoke_tokens(AccessToken.id == UUID(get_jwt()["jti"]))
