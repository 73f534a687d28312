"""Checks PostgreSQL, Redis and the ports, and prepares the instance's storage."""

import shutil
import socket
from urllib.parse import urlsplit

import psycopg
from psycopg.errors import InsufficientPrivilege
from psycopg.sql import SQL, Identifier
from redis import Redis, RedisError

from settings import HOST, Settings, StartupError

CONNECT_TIMEOUT_SECONDS = 3
RESETTABLE_NAME_PREFIX = "snugpoint_"


def check_ports(settings: Settings) -> None:
    ports = {
        "SNUGPOINT_API_PORT": settings.api_port,
        "SNUGPOINT_SMTP_PORT": settings.smtp_port,
        "SNUGPOINT_MAIL_PORT": settings.mail_port,
    }
    for variable, port in ports.items():
        try:
            socket.create_server((HOST, port)).close()
        except OSError:
            raise StartupError(f"{HOST}:{port} is in use. Free it or set {variable}.") from None


def prepare_storage(settings: Settings, *, should_reset: bool) -> None:
    """Create the database if it is missing. With `should_reset`, first delete all stored data."""
    name = settings.database_name
    if should_reset and not name.startswith(RESETTABLE_NAME_PREFIX):
        raise StartupError(f"--reset drops only {RESETTABLE_NAME_PREFIX}* databases, not {name}.")

    with connect_postgres(settings) as postgres, connect_redis(settings) as redis:
        if should_reset:
            postgres.execute(SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(Identifier(name)))
            for key in redis.scan_iter(f"{name}:*"):
                redis.delete(key)
            shutil.rmtree(settings.output_directory, ignore_errors=True)
        if not postgres.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            create_database(postgres, name)


def create_database(postgres: psycopg.Connection, name: str) -> None:
    try:
        postgres.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
    except InsufficientPrivilege:
        raise StartupError(
            f"The PostgreSQL role {postgres.info.user} cannot create the database {name}."
            " Grant it CREATEDB or set SNUGPOINT_DATABASE_URL."
        ) from None


def connect_postgres(settings: Settings) -> psycopg.Connection:
    url = settings.database_url.replace("postgresql+psycopg://", "postgresql://")
    try:
        return psycopg.connect(
            url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.Error:
        raise create_connection_error("PostgreSQL", url, "SNUGPOINT_DATABASE_URL") from None


def connect_redis(settings: Settings) -> Redis:
    try:
        redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_timeout=CONNECT_TIMEOUT_SECONDS,
        )
        redis.ping()
    except (RedisError, ValueError):
        raise create_connection_error("Redis", settings.redis_url, "SNUGPOINT_REDIS_URL") from None
    return redis


def create_connection_error(service_name: str, url: str, variable: str) -> StartupError:
    # Discard everything up to the last "@", which also covers a password with unescaped characters.
    address = urlsplit("//" + url.partition("//")[2].rpartition("@")[2]).netloc or "a local socket"
    return StartupError(
        f"Cannot connect to {service_name} at {address}."
        f" Start it, or set {variable} to its address and credentials."
    )
