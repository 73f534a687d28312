"""Reads the error-code catalogue."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on

from snugpoint_server.extensions import db
from snugpoint_server.languages import DEFAULT_LANGUAGE
from snugpoint_server.models import CatalogueVersion, ErrorCode

VERSION_QUERY = select(func.max(CatalogueVersion.version))


@dataclass(frozen=True)
class ErrorCodeList:
    version: int
    codes: Sequence[ErrorCode]


def get_current_version() -> int:
    """Return the newest version, or 0 for an empty catalogue."""
    return db.session.scalar(VERSION_QUERY) or 0


def list_changes(since_version: int, language: str) -> ErrorCodeList:
    """Return the codes whose text for a reader of `language` changed after `since_version`."""
    version = get_current_version()
    if since_version >= version:
        return ErrorCodeList(version, [])

    # Of a code's English row and its translation, take the newer; on a tie, the translation.
    codes = db.session.scalars(
        select(ErrorCode)
        .ext(distinct_on(ErrorCode.code))
        .where(ErrorCode.language.in_([language, DEFAULT_LANGUAGE]))
        .where(ErrorCode.source_version > since_version)
        .order_by(ErrorCode.code, ErrorCode.source_version.desc(), ErrorCode.language != language)
    ).all()
    # A publication between the two queries makes the rows newer than `version`.
    return ErrorCodeList(max([version, *(row.source_version for row in codes)]), codes)
