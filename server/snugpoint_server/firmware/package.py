"""Validates a firmware package in bounded time and memory."""

import hashlib
import io
import json
import struct
import zlib
from dataclasses import dataclass
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from marshmallow import ValidationError

from snugpoint_server.firmware.schemas import ManifestSchema

MANIFEST_NAME = "manifest.json"
IMAGE_NAME = "image.bin"
MAX_PACKAGE_BYTES = 64 * 1024 * 1024
MAX_MANIFEST_BYTES = 16 * 1024
READ_CHUNK_BYTES = 256 * 1024

# What zipfile raises for damaged, encrypted (RuntimeError) or unsupported archives.
ARCHIVE_ERRORS = (
    BadZipFile,
    EOFError,
    OSError,
    OverflowError,
    RuntimeError,
    ValueError,
    struct.error,
    zlib.error,
)


class InvalidPackageError(Exception):
    """The file is not a valid firmware package. The message gives the reason."""


@dataclass(frozen=True)
class Manifest:
    format_version: int
    model: str
    hardware_revisions: list[str]
    version: str
    image_length: int
    image_sha256: str


class PackageFile(io.FileIO):
    """Limits single reads, because ZipFile loads a central directory of any declared size."""

    def read(self, size: int | None = -1, /) -> bytes:
        if size is not None and size > READ_CHUNK_BYTES:
            raise InvalidPackageError(f"The zip directory exceeds {READ_CHUNK_BYTES} bytes.")
        return super().read(size)


def read_package(path: Path) -> Manifest:
    """Return the manifest of the package at `path`, after checking the image against it."""
    if path.stat().st_size > MAX_PACKAGE_BYTES:
        raise InvalidPackageError(f"The package exceeds {MAX_PACKAGE_BYTES} bytes.")
    with PackageFile(path) as file:
        try:
            with ZipFile(file) as archive:
                validate_entries(archive)
                manifest = read_manifest(archive)
                validate_image(archive, manifest)
        except ARCHIVE_ERRORS as error:
            raise InvalidPackageError("The package is not a readable zip archive.") from error
    return manifest


def validate_entries(archive: ZipFile) -> None:
    entries = archive.infolist()
    if sorted(entry.orig_filename for entry in entries) != [IMAGE_NAME, MANIFEST_NAME]:
        raise InvalidPackageError(f"Expected exactly the entries {MANIFEST_NAME} and {IMAGE_NAME}.")
    # zipfile bounds the output of these two methods only, and phones support no others.
    if any(entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for entry in entries):
        raise InvalidPackageError("Entries must be stored or deflated.")
    if sum(entry.file_size for entry in entries) > MAX_PACKAGE_BYTES:
        raise InvalidPackageError(f"The package exceeds {MAX_PACKAGE_BYTES} bytes uncompressed.")


def read_manifest(archive: ZipFile) -> Manifest:
    with archive.open(MANIFEST_NAME) as file:
        content = file.read(MAX_MANIFEST_BYTES + 1)
    if len(content) > MAX_MANIFEST_BYTES:
        raise InvalidPackageError(f"{MANIFEST_NAME} exceeds {MAX_MANIFEST_BYTES} bytes.")
    try:
        return Manifest(**ManifestSchema().load(json.loads(content.decode("utf-8-sig"))))
    except (RecursionError, ValueError):
        raise InvalidPackageError(f"{MANIFEST_NAME} is not valid UTF-8 JSON.") from None
    except ValidationError as error:
        raise InvalidPackageError(f"{MANIFEST_NAME} is invalid: {error.messages}") from None


def validate_image(archive: ZipFile, manifest: Manifest) -> None:
    digest = hashlib.sha256()
    image_length = 0
    with archive.open(IMAGE_NAME) as image:
        while chunk := image.read(READ_CHUNK_BYTES):
            digest.update(chunk)
            image_length += len(chunk)
    if image_length != manifest.image_length:
        raise InvalidPackageError(
            f"{IMAGE_NAME} has {image_length} bytes, but imageLength is {manifest.image_length}."
        )
    if digest.hexdigest() != manifest.image_sha256.lower():
        raise InvalidPackageError(f"The SHA-256 of {IMAGE_NAME} differs from imageSha256.")
