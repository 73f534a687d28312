"""Writes the error-code catalogue, one version per transaction."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import select, text
from sqlalchemy.dialects.postgresql import insert
from werkzeug.exceptions import Conflict

from snugpoint_server.error_codes.queries import get_current_version
from snugpoint_server.extensions import db
from snugpoint_server.languages import DEFAULT_LANGUAGE
from snugpoint_server.live_updates import announce_change
from snugpoint_server.models import CatalogueVersion, ErrorCode

StoredRows = Mapping[tuple[str, str], ErrorCode]


@dataclass(frozen=True)
class ErrorCodeChange:
    code: str
    language: str
    severity: str
    title: str
    cause: str
    remedy: str


def publish_changes(changes: Sequence[ErrorCodeChange], publisher_id: UUID) -> int:
    """Store `changes` as the next version, and return that version."""
    stored_rows = lock_catalogue()
    validate_changes(changes, stored_rows)
    effective_changes = select_effective_changes(changes, stored_rows)
    if not effective_changes:
        raise Conflict("Every entry equals the published catalogue.")
    version = get_current_version() + 1
    store_version(CatalogueVersion(version=version, publisher_id=publisher_id), effective_changes)
    return version


def publish_first_version(changes: Sequence[ErrorCodeChange], version: int) -> None:
    """Store `changes` as `version` of an empty catalogue."""
    if lock_catalogue():
        raise Conflict("The catalogue is not empty.")
    validate_changes(changes, {})
    store_version(CatalogueVersion(version=version), changes)


def lock_catalogue() -> StoredRows:
    """Block other publications until the commit, and return the rows by code and language."""
    db.session.execute(text("LOCK TABLE catalogue_versions IN EXCLUSIVE MODE"))
    return {(row.code, row.language): row for row in db.session.scalars(select(ErrorCode))}


def validate_changes(changes: Sequence[ErrorCodeChange], stored_rows: StoredRows) -> None:
    entries: list[ErrorCode | ErrorCodeChange] = [*stored_rows.values(), *changes]
    english_severities = {
        entry.code: entry.severity for entry in entries if entry.language == DEFAULT_LANGUAGE
    }
    seen_labels = set()
    for index, change in enumerate(changes):
        label = f"{change.code} ({change.language})"
        field_path = f"codes.{index}"
        if label in seen_labels:
            raise ValidationError(f"{label} occurs more than once.", field_path)
        if change.code not in english_severities:
            raise ValidationError(f"{label} has no English entry.", field_path)
        if change.severity != english_severities[change.code]:
            raise ValidationError(f"{label} differs from English in severity.", field_path)
        seen_labels.add(label)


def select_effective_changes(
    changes: Sequence[ErrorCodeChange], stored_rows: StoredRows
) -> list[ErrorCodeChange]:
    """Return the changes that alter what a reader sees.

    Repeated English text is skipped, because storing it would outdate its translations. A repeated
    translation is kept if its English text is newer: the publisher confirms that it still applies.
    """

    def is_different(change: ErrorCodeChange) -> bool:
        row = stored_rows.get((change.code, change.language))
        values = asdict(change)
        return row is None or values != {name: getattr(row, name) for name in values}

    rewritten_codes = {
        change.code
        for change in changes
        if change.language == DEFAULT_LANGUAGE and is_different(change)
    }

    def is_outdated(change: ErrorCodeChange) -> bool:
        version = stored_rows[change.code, change.language].source_version
        english_version = stored_rows[change.code, DEFAULT_LANGUAGE].source_version
        return change.code in rewritten_codes or version < english_version

    return [change for change in changes if is_different(change) or is_outdated(change)]


def store_version(publication: CatalogueVersion, changes: Sequence[ErrorCodeChange]) -> None:
    db.session.add(publication)
    db.session.flush()
    statement = insert(ErrorCode)
    db.session.execute(
        statement.on_conflict_do_update(constraint="pk_error_codes", set_=statement.excluded),
        [{**asdict(change), "source_version": publication.version} for change in changes],
    )
    db.session.commit()
    announce_change("errorCodes")
