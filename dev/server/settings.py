"""The addresses and directories of one development instance."""

import os
import secrets
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "server"
HOST = "127.0.0.1"


class StartupError(Exception):
    """The instance cannot start. The message is one line."""


@dataclass(frozen=True)
class Settings:
    database_url: str
    redis_url: str
    api_port: int
    smtp_port: int
    mail_port: int

    @property
    def database_name(self) -> str:
        """Also the Redis key prefix and the output directory, which isolates the instance."""
        return urlsplit(self.database_url).path.removeprefix("/")

    @property
    def output_directory(self) -> Path:
        return REPOSITORY_DIRECTORY / ".output" / "server" / self.database_name


def load_settings() -> Settings:
    settings = Settings(
        database_url=os.environ.get("SNUGPOINT_DATABASE_URL")
        or f"postgresql://{HOST}:5432/snugpoint_dev",
        redis_url=os.environ.get("SNUGPOINT_REDIS_URL") or f"redis://{HOST}:6379/0",
        api_port=read_port("SNUGPOINT_API_PORT", 5170),
        smtp_port=read_port("SNUGPOINT_SMTP_PORT", 5171),
        mail_port=read_port("SNUGPOINT_MAIL_PORT", 5172),
    )
    if not settings.database_name.replace("-", "_").isidentifier():
        raise StartupError("SNUGPOINT_DATABASE_URL must end in a database name.")
    return settings


def read_port(name: str, default: int) -> int:
    text = os.environ.get(name) or str(default)
    if not text.isdecimal() or not 0 < int(text) < 65536:
        raise StartupError(f"{name} must be a port number, got {text!r}.")
    return int(text)


def create_server_environment(settings: Settings) -> dict[str, str]:
    return {
        "WEB_CONCURRENCY": "1",
        **os.environ,
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "SNUGPOINT_BIND": f"{HOST}:{settings.api_port}",
        "SNUGPOINT_SECRET_KEY": get_or_create_secret_key(settings.output_directory / "secret-key"),
        "SNUGPOINT_DATABASE_URL": settings.database_url,
        "SNUGPOINT_REDIS_URL": settings.redis_url,
        "SNUGPOINT_REDIS_KEY_PREFIX": settings.database_name,
        "SNUGPOINT_SMTP_URL": f"smtp://{HOST}:{settings.smtp_port}",
        "SNUGPOINT_MAIL_SENDER": "Snugpoint <no-reply@example.com>",
        "SNUGPOINT_FIRMWARE_DIRECTORY": str(settings.output_directory / "firmware"),
    }


def get_or_create_secret_key(path: Path) -> str:
    """Keep the key in `path`, so that tokens stay valid across restarts."""
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex())
    return path.read_text()
