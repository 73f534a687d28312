"""The database tables. Every change here needs a migration."""

from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, DateTime, ForeignKey, Integer, MetaData, Text, UniqueConstraint, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    is_publisher: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SignInRequest(Base):
    """The newest code request of an address. `code_hash` is null until the worker has run."""

    __tablename__ = "sign_in_requests"

    email: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(unique=True)
    language: Mapped[str]
    code_hash: Mapped[bytes | None]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AccessToken(Base):
    """A token that has not been revoked. `id` is its `jti` claim; the token is not stored."""

    __tablename__ = "access_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SocketConnection(Base):
    """An open Socket.IO session, recorded so that any process can close it on sign-out."""

    __tablename__ = "socket_connections"

    session_id: Mapped[str] = mapped_column(primary_key=True)
    token_id: Mapped[UUID] = mapped_column(
        ForeignKey("access_tokens.id", ondelete="CASCADE"), index=True
    )


class CatalogueVersion(Base):
    """One publication of error codes. `publisher_id` is null for the imported first version."""

    __tablename__ = "catalogue_versions"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    publisher_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())


class ErrorCode(Base):
    """The current text of one code in one language."""

    __tablename__ = "error_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    language: Mapped[str] = mapped_column(primary_key=True)
    severity: Mapped[str]
    title: Mapped[str]
    cause: Mapped[str]
    remedy: Mapped[str]
    source_version: Mapped[int] = mapped_column(
        ForeignKey("catalogue_versions.version"), index=True
    )


class FirmwareRelease(Base):
    """A published package. `version_key` omits trailing zeros, so 2.5 and 2.5.0 are equal."""

    __tablename__ = "firmware_releases"
    __table_args__ = (UniqueConstraint("model", "version_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    model: Mapped[str]
    version: Mapped[str]
    version_key: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    sha256: Mapped[str]
    publisher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def url(self) -> str:
        """Relative to the API's base URL, so it is valid under any proxy host and path prefix."""
        return f"firmware/{self.id}.zip"
