"""Stores firmware packages and their listing."""

import hashlib
import os
import shutil
from collections.abc import Sequence
from pathlib import Path
from typing import IO
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from werkzeug.exceptions import Conflict

from snugpoint_server.extensions import db
from snugpoint_server.firmware.package import read_package
from snugpoint_server.live_updates import announce_change
from snugpoint_server.models import FirmwareRelease


def list_releases() -> Sequence[FirmwareRelease]:
    return db.session.scalars(
        select(FirmwareRelease).order_by(FirmwareRelease.model, FirmwareRelease.version_key.desc())
    ).all()


def get_package_path(release_id: UUID) -> Path:
    return Path(current_app.config["FIRMWARE_DIRECTORY"], f"{release_id}.zip")


def publish_release(package: IO[bytes], publisher_id: UUID) -> FirmwareRelease:
    """Store and list `package`. A published model and version is never replaced."""
    release_id = uuid4()
    path = get_package_path(release_id)
    try:
        write_file(package, path)
        release = add_release(release_id, path, publisher_id)
    except Exception:
        path.unlink(missing_ok=True)
        raise
    # A commit that raises may still have succeeded, so the file is kept from here on.
    db.session.commit()
    announce_change("firmware")
    return release


def write_file(source: IO[bytes], path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        shutil.copyfileobj(source, file)
        file.flush()
        os.fsync(file.fileno())


def add_release(release_id: UUID, path: Path, publisher_id: UUID) -> FirmwareRelease:
    manifest = read_package(path)
    with path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    release = FirmwareRelease(
        id=release_id,
        model=manifest.model,
        version=manifest.version,
        version_key=create_version_key(manifest.version),
        sha256=sha256,
        publisher_id=publisher_id,
    )
    db.session.add(release)
    try:
        db.session.flush()
    except IntegrityError:
        db.session.rollback()
        raise Conflict(f"{manifest.model} {manifest.version} is already published.") from None
    return release


def create_version_key(version: str) -> list[int]:
    segments = [int(segment) for segment in version.split(".")]
    while segments and segments[-1] == 0:
        segments.pop()
    return segments
