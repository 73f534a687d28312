"""Valid test values that accept overrides."""

import hashlib
import io
import json
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from snugpoint_server.auth.tokens import issue_token
from snugpoint_server.auth.users import get_or_create_user
from snugpoint_server.extensions import db

EMAIL = "ana@example.com"
IMAGE = bytes(range(256)) * 4


def create_token(app, email=EMAIL, is_publisher=False):
    with app.app_context():
        user = get_or_create_user(email)
        user.is_publisher = is_publisher
        issued_token = issue_token(user)
        db.session.commit()
    return issued_token.access_token


def create_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_change(**overrides):
    return {
        "code": "E021",
        "lang": "en",
        "severity": "fault",
        "title": "Motor stalled",
        "cause": "The motor stopped under load.",
        "remedy": "Rework the joint.",
        **overrides,
    }


def create_manifest(image=IMAGE, **overrides):
    manifest = {
        "formatVersion": 1,
        "model": "CT-18P",
        "hardwareRevisions": ["B", "C"],
        "version": "2.5.0",
        "imageLength": len(image),
        "imageSha256": hashlib.sha256(image).hexdigest(),
        **overrides,
    }
    return json.dumps(manifest).encode()


def create_zip(entries, compression=ZIP_DEFLATED):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, content in entries.items():
            archive.writestr(ZipInfo(name), content, compression)
    return buffer.getvalue()


def create_package(image=IMAGE, compression=ZIP_DEFLATED, **manifest_overrides):
    manifest = create_manifest(image, **manifest_overrides)
    return create_zip({"manifest.json": manifest, "image.bin": image}, compression)
