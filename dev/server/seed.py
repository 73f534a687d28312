"""Migrates and seeds the development database. run.py starts it with the server's environment."""

import filecmp
import json
from pathlib import Path
from uuid import UUID

from flask_migrate import upgrade

from settings import REPOSITORY_DIRECTORY
from snugpoint_server import create_app
from snugpoint_server.auth.users import get_or_create_user
from snugpoint_server.error_codes.commands import import_bundled_catalogue
from snugpoint_server.error_codes.publishing import ErrorCodeChange, publish_changes
from snugpoint_server.error_codes.queries import get_current_version
from snugpoint_server.error_codes.schemas import ErrorCodeChangesSchema
from snugpoint_server.extensions import db
from snugpoint_server.firmware.package import read_package
from snugpoint_server.firmware.releases import get_package_path, list_releases, publish_release

BUNDLED_CATALOGUE_DIRECTORY = REPOSITORY_DIRECTORY / "src" / "assets" / "errorCodes"
CHANGES_PATH = Path(__file__).with_name("error_code_changes.json")
LISTED_FIRMWARE_DIRECTORY = REPOSITORY_DIRECTORY / ".output" / "firmware" / "listed"


def seed_accounts() -> UUID:
    """Create the test accounts, and return the publisher's ID."""
    get_or_create_user("technician@example.com")
    publisher = get_or_create_user("publisher@example.com")
    publisher.is_publisher = True
    db.session.commit()
    return publisher.id


def seed_error_codes(publisher_id: UUID) -> None:
    """Publish the bundled catalogue, then one newer version for the app to sync."""
    bundled_version = json.loads((BUNDLED_CATALOGUE_DIRECTORY / "en.json").read_bytes())["version"]
    if get_current_version() == 0:
        import_bundled_catalogue(BUNDLED_CATALOGUE_DIRECTORY)
    if get_current_version() == bundled_version:
        entries = ErrorCodeChangesSchema().loads(CHANGES_PATH.read_bytes())["codes"]
        publish_changes([ErrorCodeChange(**entry) for entry in entries], publisher_id)


def seed_firmware(package_path: Path, publisher_id: UUID) -> None:
    """List `package_path`, replacing the same release if its stored file differs or is missing."""
    manifest = read_package(package_path)
    releases = {(release.model, release.version): release for release in list_releases()}
    if release := releases.get((manifest.model, manifest.version)):
        stored_path = get_package_path(release.id)
        if stored_path.exists() and filecmp.cmp(stored_path, package_path, shallow=False):
            return
        db.session.delete(release)
        db.session.commit()
        stored_path.unlink(missing_ok=True)
    with package_path.open("rb") as package:
        publish_release(package, publisher_id)


def main() -> None:
    with create_app().app_context():
        upgrade()
        publisher_id = seed_accounts()
        seed_error_codes(publisher_id)
        for package_path in sorted(LISTED_FIRMWARE_DIRECTORY.glob("*.zip")):
            seed_firmware(package_path, publisher_id)


if __name__ == "__main__":
    main()
