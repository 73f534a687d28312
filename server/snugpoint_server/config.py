"""Converts environment variables into the Flask configuration."""

from collections.abc import Callable, Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any, TypeVar
from urllib.parse import unquote, urlsplit

from jwt import Key
from limits import parse_many as parse_rate_limits
from sqlalchemy import URL, make_url

MIN_SECRET_KEY_LENGTH = 32
SERVICE_TIMEOUT_SECONDS = 2
SMTP_DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}

REDIS_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": SERVICE_TIMEOUT_SECONDS,
    "socket_timeout": SERVICE_TIMEOUT_SECONDS,
    "socket_keepalive": True,
}

# Every timeout is below the 10 s after which the app abandons a request.
ENGINE_OPTIONS = {
    "hide_parameters": True,
    "pool_pre_ping": True,
    "pool_size": 10,
    "max_overflow": 0,
    "pool_timeout": 5,
    "connect_args": {"connect_timeout": SERVICE_TIMEOUT_SECONDS, "tcp_user_timeout": 3000},
}

Value = TypeVar("Value")


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    def read_variable(name: str, parse: Callable[[str], Value], default: str = "") -> Value:
        text = environment.get(name) or default
        if not text:
            raise ConfigError(f"{name} is not set.")
        try:
            return parse(text)
        except ValueError as error:
            raise ConfigError(f"{name} is invalid: {error}") from None

    secret_key = read_variable("SNUGPOINT_SECRET_KEY", parse_secret_key)
    return {
        "SECRET_KEY": secret_key,
        "SQLALCHEMY_DATABASE_URI": read_variable("SNUGPOINT_DATABASE_URL", parse_database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": ENGINE_OPTIONS,
        "REDIS_URL": read_variable("SNUGPOINT_REDIS_URL", parse_redis_url),
        "REDIS_KEY_PREFIX": read_variable("SNUGPOINT_REDIS_KEY_PREFIX", str, "snugpoint"),
        **read_variable("SNUGPOINT_SMTP_URL", parse_smtp_url),
        "MAIL_DEFAULT_SENDER": read_variable("SNUGPOINT_MAIL_SENDER", str),
        # Flask-Mail otherwise follows Flask's debug flag and prints each mail, with its code.
        "MAIL_DEBUG": False,
        "FIRMWARE_DIRECTORY": read_variable("SNUGPOINT_FIRMWARE_DIRECTORY", Path).resolve(),
        "TRUSTED_PROXY_COUNT": read_variable("SNUGPOINT_TRUSTED_PROXY_COUNT", parse_count, "0"),
        "ADDRESS_RATE_LIMITS": read_variable(
            "SNUGPOINT_ADDRESS_RATE_LIMITS", parse_rate_limits, "5 per 15 minutes; 20 per day"
        ),
        "CLIENT_RATE_LIMITS": read_variable(
            "SNUGPOINT_CLIENT_RATE_LIMITS", parse_rate_limits, "50 per 15 minutes"
        ),
        "JWT_SECRET_KEY": Key.from_secret(secret_key, "HS256"),
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(days=30),
        # The publishing routes raise this limit after they have authorised the request.
        "MAX_CONTENT_LENGTH": 16 * 1024,
    }


def parse_secret_key(text: str) -> str:
    if len(text) < MIN_SECRET_KEY_LENGTH:
        raise ValueError(f"expected at least {MIN_SECRET_KEY_LENGTH} characters.")
    return text


def parse_count(text: str) -> int:
    if not text.isdecimal():
        raise ValueError(f"expected a non-negative integer, got {text!r}.")
    return int(text)


def parse_database_url(text: str) -> URL:
    if not text.startswith(("postgres://", "postgresql://", "postgresql+psycopg://")):
        raise ValueError("expected a postgresql:// URL.")
    return make_url(text).set(drivername="postgresql+psycopg")


def parse_redis_url(text: str) -> str:
    if not text.startswith(("redis://", "rediss://")):
        raise ValueError("expected a redis:// or rediss:// URL.")
    return text


def parse_smtp_url(text: str) -> dict[str, Any]:
    url = urlsplit(text)
    if url.scheme not in SMTP_DEFAULT_PORTS or not url.hostname:
        raise ValueError("expected an smtp://, smtp+starttls:// or smtps:// URL.")
    return {
        "MAIL_SERVER": url.hostname,
        "MAIL_PORT": url.port or SMTP_DEFAULT_PORTS[url.scheme],
        "MAIL_USE_TLS": url.scheme == "smtp+starttls",
        "MAIL_USE_SSL": url.scheme == "smtps",
        "MAIL_USERNAME": url.username and unquote(url.username),
        "MAIL_PASSWORD": url.password and unquote(url.password),
    }
