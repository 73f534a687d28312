"""The Flask extensions and the clients of PostgreSQL, Redis and SMTP."""

from pathlib import Path
from typing import Any

from celery import Celery, Task
from flask import Flask
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis

from snugpoint_server.config import REDIS_OPTIONS
from snugpoint_server.models import Base

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
PURGE_INTERVAL_SECONDS = 300

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
mail = Mail()
migrate = Migrate(db=db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)


def init_extensions(app: Flask) -> None:
    db.init_app(app)
    jwt.init_app(app)
    mail.init_app(app)
    migrate.init_app(app)
    app.extensions["celery"] = create_celery(app)
    app.extensions["rate_limiter"] = create_rate_limiter(app)
    app.extensions["redis"] = Redis.from_url(app.config["REDIS_URL"], **REDIS_OPTIONS)


def create_rate_limiter(app: Flask) -> MovingWindowRateLimiter:
    key_prefix = f"{app.config['REDIS_KEY_PREFIX']}:limits"
    storage = RedisStorage(app.config["REDIS_URL"], key_prefix=key_prefix, **REDIS_OPTIONS)
    return MovingWindowRateLimiter(storage)


def create_celery(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={
            **REDIS_OPTIONS,
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:celery:",
            "max_retries": 0,
        },
        # While Redis is down, a request fails at once but the worker reconnects indefinitely.
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        beat_schedule={
            "purge_expired_records": {
                "task": "purge_expired_records",
                "schedule": PURGE_INTERVAL_SECONDS,
            },
        },
    )
    celery.set_default()
    return celery
