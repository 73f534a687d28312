"""Gunicorn holds the sockets and the test process publishes, so every event crosses Redis."""

from datetime import timedelta

import pytest
import time_machine

from snugpoint_server.auth.tasks import purge_expired_records
from tests.support.api import publish_codes, upload_package
from tests.support.factories import create_change, create_client, create_package, create_token
from tests.support.processes import run_gunicorn, wait_until
from tests.support.services import create_environment
from tests.support.socket_client import connect_socket, count_subscribers

ERROR_CODES_CHANGED = ("catalogue_changed", {"catalogue": "errorCodes"})
FIRMWARE_CHANGED = ("catalogue_changed", {"catalogue": "firmware"})
REFUSED = ("connect_error", {"message": "unauthorized"})
CLOSED = ("disconnect", "server disconnect")


@pytest.fixture(scope="module")
def environment(database_url, smtp_server, tmp_path_factory):
    directory = tmp_path_factory.mktemp("firmware")
    with create_environment(database_url, directory, smtp_server.port) as variables:
        yield variables


@pytest.fixture(scope="module")
def base_url(environment, tmp_path_factory):
    with run_gunicorn(environment, tmp_path_factory.mktemp("logs") / "gunicorn.log") as url:
        yield url


@pytest.fixture
def token(app):
    return create_token(app)


@pytest.fixture
def events(app, base_url, token):
    with connect_socket(base_url, {"token": token}) as received_events:
        wait_until(lambda: count_subscribers(app))
        yield received_events


def test_published_error_codes_are_announced(events, publisher):
    publish_codes(publisher, create_change())

    assert wait_until(lambda: events) == [ERROR_CODES_CHANGED]


def test_published_firmware_is_announced(events, publisher):
    upload_package(publisher, create_package())

    assert wait_until(lambda: events) == [FIRMWARE_CHANGED]


def test_rejected_publication_is_not_announced(events, publisher):
    upload_package(publisher, b"text")
    publish_codes(publisher, create_change())

    assert wait_until(lambda: events) == [ERROR_CODES_CHANGED]


def test_sign_out_closes_the_socket(app, events, token):
    create_client(app, token).post("/auth/signout")

    assert wait_until(lambda: events) == [CLOSED]


def test_sign_out_keeps_the_sockets_of_other_tokens(events, technician, publisher):
    technician.post("/auth/signout")
    publish_codes(publisher, create_change())

    assert wait_until(lambda: events) == [ERROR_CODES_CHANGED]


def test_purge_closes_the_socket_of_an_expired_token(events):
    with time_machine.travel(timedelta(days=31)):
        purge_expired_records()

    assert wait_until(lambda: events) == [CLOSED]


def test_revoked_token_is_refused(app, base_url, token):
    create_client(app, token).post("/auth/signout")

    with connect_socket(base_url, {"token": token}) as events:
        assert events == [REFUSED]


@pytest.mark.parametrize("auth", [None, {"token": 7}, {"token": "a.b.c"}, {"token": "\ud800"}])
def test_missing_or_malformed_token_is_refused(base_url, auth):
    with connect_socket(base_url, auth) as events:
        assert events == [REFUSED]


def test_origin_of_a_reverse_proxy_is_accepted(base_url, token, query_column):
    with connect_socket(base_url, {"token": token}, origin="https://api.example.com"):
        assert query_column("SELECT count(*) FROM socket_connections") == [1]


def test_disconnect_deletes_the_connection_record(base_url, token, query_column):
    with connect_socket(base_url, {"token": token}):
        assert query_column("SELECT count(*) FROM socket_connections") == [1]

    assert wait_until(lambda: query_column("SELECT count(*) FROM socket_connections") == [0])
