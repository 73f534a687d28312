"""The routes that list, download and publish firmware."""

from collections.abc import Sequence
from uuid import UUID

from flask import Response, send_from_directory
from flask_jwt_extended import jwt_required
from marshmallow import ValidationError
from werkzeug.datastructures import FileStorage

from snugpoint_server.api import Blueprint, limit_body_size, limit_duration
from snugpoint_server.auth.users import get_current_user_id, require_publisher
from snugpoint_server.extensions import db
from snugpoint_server.firmware.package import MAX_PACKAGE_BYTES, InvalidPackageError
from snugpoint_server.firmware.releases import get_package_path, list_releases, publish_release
from snugpoint_server.firmware.schemas import (
    FirmwareItemSchema,
    FirmwareListSchema,
    FirmwareUploadSchema,
)
from snugpoint_server.models import FirmwareRelease

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = Blueprint("firmware", __name__, description="The firmware catalogue")


@blueprint.get("/firmware")
@limit_duration()
@jwt_required()
@blueprint.doc(operationId="listFirmware")
@blueprint.response(200, FirmwareListSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
def list_firmware() -> dict[str, Sequence[FirmwareRelease]]:
    """List every package, by model and newest version first"""
    return {"releases": list_releases()}


@blueprint.get("/firmware/<uuid:release_id>.zip")
@limit_duration()
@blueprint.doc(operationId="downloadFirmware", security=[])
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/zip")
@blueprint.alt_response(404, "NOT_FOUND")
def download_firmware(release_id: UUID) -> Response:
    """Download a package

    A plain GET, with no token: release_id is random, and only the signed-in listing reveals it.
    """
    release = db.get_or_404(FirmwareRelease, release_id)
    path = get_package_path(release.id)
    return send_from_directory(
        path.parent,
        path.name,
        mimetype="application/zip",
        as_attachment=True,
        download_name=f"{release.model}-{release.version}.zip",
    )


@blueprint.post("/firmware")
@require_publisher
@limit_body_size(MAX_PACKAGE_BYTES + MULTIPART_OVERHEAD_BYTES)
@blueprint.doc(operationId="publishFirmware")
@blueprint.arguments(FirmwareUploadSchema, location="files", as_kwargs=True)
@blueprint.response(201, FirmwareItemSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(409, "CONFLICT")
def publish_firmware(package: FileStorage) -> FirmwareRelease:
    """Publish a package"""
    try:
        return publish_release(package.stream, get_current_user_id())
    except InvalidPackageError as error:
        raise ValidationError(str(error), "package") from None
