"""Isolated slices of the real PostgreSQL and Redis, for the tests and the benchmark."""

import os
import secrets
from contextlib import contextmanager

from redis import Redis
from sqlalchemy import NullPool, create_engine

from snugpoint_server.config import parse_database_url

POSTGRES_URL = os.environ.get("SNUGPOINT_DATABASE_URL", "postgresql://127.0.0.1:5432")
REDIS_URL = os.environ.get("SNUGPOINT_REDIS_URL", "redis://127.0.0.1:6379/0")


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database. The database that POSTGRES_URL names is not used."""
    url = parse_database_url(POSTGRES_URL)
    name = f"snugpoint_test_{secrets.token_hex(6)}"
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
        try:
            yield url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} (FORCE)")


@contextmanager
def create_environment(database_url, firmware_directory, smtp_port):
    """Yield the server's variables, with a new Redis key prefix whose keys are deleted on exit."""
    key_prefix = f"snugpoint_test_{secrets.token_hex(6)}"
    try:
        yield {
            "SNUGPOINT_SECRET_KEY": secrets.token_hex(),
            "SNUGPOINT_DATABASE_URL": database_url,
            "SNUGPOINT_REDIS_URL": REDIS_URL,
            "SNUGPOINT_REDIS_KEY_PREFIX": key_prefix,
            "SNUGPOINT_SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
            "SNUGPOINT_MAIL_SENDER": "Snugpoint <no-reply@example.com>",
            "SNUGPOINT_FIRMWARE_DIRECTORY": str(firmware_directory),
        }
    finally:
        with Redis.from_url(REDIS_URL) as redis:
            for key in redis.scan_iter(f"{key_prefix}:*"):
                redis.delete(key)
