"""The routes that read and publish error codes."""

from flask_jwt_extended import jwt_required

from snugpoint_server.api import Blueprint, limit_body_size, limit_duration
from snugpoint_server.auth.users import get_current_user_id, require_publisher
from snugpoint_server.error_codes.publishing import ErrorCodeChange, publish_changes
from snugpoint_server.error_codes.queries import ErrorCodeList, list_changes
from snugpoint_server.error_codes.schemas import (
    ErrorCodeChangesSchema,
    ErrorCodeListSchema,
    ErrorCodeQuerySchema,
    PublishedVersionSchema,
)
from snugpoint_server.languages import select_language

MAX_PUBLICATION_BYTES = 2 * 1024 * 1024

blueprint = Blueprint("errorCodes", __name__, description="The error-code catalogue")


@blueprint.get("/errorcodes")
@limit_duration()
@jwt_required()
@blueprint.doc(operationId="listErrorCodes")
@blueprint.arguments(ErrorCodeQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, ErrorCodeListSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
def list_error_codes(since_version: int, language_tag: str) -> ErrorCodeList:
    """List the codes that changed after a version

    A code is returned in English if its translation is missing or older than the English text.
    """
    return list_changes(since_version, select_language(language_tag))


@blueprint.post("/errorcodes")
@require_publisher
@limit_body_size(MAX_PUBLICATION_BYTES)
@blueprint.doc(operationId="publishErrorCodes")
@blueprint.arguments(ErrorCodeChangesSchema, as_kwargs=True)
@blueprint.response(201, PublishedVersionSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(409, "CONFLICT")
def publish_error_codes(codes: list[dict[str, str]]) -> dict[str, int]:
    """Publish new and changed codes as one new version"""
    changes = [ErrorCodeChange(**entry) for entry in codes]
    return {"version": publish_changes(changes, get_current_user_id())}
