from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from snugpoint_server import create_app
from snugpoint_server.extensions import db
from tests.support.services import create_temporary_database


def test_migrated_schema_matches_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_downgrade_removes_every_table(environment):
    with (
        create_temporary_database() as url,
        create_app({**environment, "SNUGPOINT_DATABASE_URL": url}).app_context(),
    ):
        upgrade()
        downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        db.engine.dispose()

    assert table_names == ["alembic_version"]
