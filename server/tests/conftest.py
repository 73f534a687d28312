import pytest
from aiosmtpd.controller import Controller
from flask_migrate import upgrade
from sqlalchemy import text

from snugpoint_server import create_app
from snugpoint_server.extensions import db
from tests.support.factories import create_client, create_token
from tests.support.mailbox import Mailbox
from tests.support.processes import TIMEOUT_SECONDS, find_free_port
from tests.support.services import create_environment, create_temporary_database


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Mailbox(), "127.0.0.1", find_free_port(), ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def database_url(smtp_server, tmp_path_factory):
    with create_temporary_database() as url:
        with (
            create_environment(url, tmp_path_factory.getbasetemp(), smtp_server.port) as variables,
            create_app(variables).app_context(),
        ):
            upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.handler.messages.clear()
    return smtp_server.handler


@pytest.fixture
def firmware_directory(tmp_path):
    return tmp_path / "firmware"


@pytest.fixture
def environment(database_url, firmware_directory, smtp_server):
    with create_environment(database_url, firmware_directory, smtp_server.port) as variables:
        yield variables


@pytest.fixture
def app(environment):
    """An application with empty tables, whose tasks run inside the request."""
    app = create_app(environment)
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        engine = db.engine
    yield app
    engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def technician(app):
    return create_client(app, create_token(app))


@pytest.fixture
def publisher(app):
    return create_client(app, create_token(app, "maker@example.com", is_publisher=True))


@pytest.fixture
def query_column(app):
    def execute_query(sql):
        with app.app_context():
            return db.session.scalars(text(sql)).all()

    return execute_query
