import pytest
import requests

from tests.support.api import publish_codes
from tests.support.factories import create_change, create_headers, create_token
from tests.support.processes import wait_until
from tests.support.socket_client import connect_socket, count_subscribers

APP_TIMEOUT_SECONDS = 10


def get_health(base_url):
    return requests.get(f"{base_url}/health", timeout=APP_TIMEOUT_SECONDS)


@pytest.mark.parametrize("service", ["postgres", "redis"])
def test_health_gives_503_only_while_a_service_is_stopped(base_url, proxies, service):
    proxies[service].stop()
    response = get_health(base_url)
    proxies[service].start()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"
    assert get_health(base_url).json() == {"status": "ok"}


@pytest.mark.parametrize("service", ["postgres", "redis"])
def test_health_gives_503_only_while_a_service_is_unresponsive(base_url, proxies, service):
    proxies[service].is_stalled = True
    response = get_health(base_url)
    proxies[service].is_stalled = False

    assert response.status_code == 503
    assert get_health(base_url).status_code == 200


def test_first_request_after_a_postgres_restart_succeeds(app, base_url, proxies):
    headers = create_headers(create_token(app))
    requests.get(f"{base_url}/errorcodes", headers=headers)

    proxies["postgres"].stop()
    proxies["postgres"].start()

    assert requests.get(f"{base_url}/errorcodes", headers=headers).status_code == 200


def test_valid_token_gives_503_and_not_401_without_postgres(app, base_url, proxies):
    headers = create_headers(create_token(app))
    proxies["postgres"].stop()

    response = requests.get(f"{base_url}/errorcodes", headers=headers, timeout=APP_TIMEOUT_SECONDS)

    assert response.status_code == 503


def test_socket_is_refused_as_unavailable_without_postgres(app, base_url, proxies):
    proxies["postgres"].stop()

    with connect_socket(base_url, {"token": create_token(app)}) as events:
        assert events == [("connect_error", {"message": "service_unavailable"})]


def test_catalogue_works_without_redis(app, base_url, proxies):
    url = f"{base_url}/errorcodes"
    options = {
        "headers": create_headers(create_token(app, is_publisher=True)),
        "timeout": APP_TIMEOUT_SECONDS,
    }
    proxies["redis"].stop()

    assert requests.post(url, json={"codes": [create_change()]}, **options).status_code == 201
    assert requests.get(url, **options).json()["version"] == 1


def test_live_updates_resume_after_a_redis_outage(app, base_url, proxies, publisher):
    with connect_socket(base_url, {"token": create_token(app)}) as events:
        wait_until(lambda: count_subscribers(app) == 1)
        proxies["redis"].stop()
        wait_until(lambda: count_subscribers(app) == 0)
        proxies["redis"].start()
        wait_until(lambda: count_subscribers(app) == 1)

        publish_codes(publisher, create_change())

        assert wait_until(lambda: events) == [("catalogue_changed", {"catalogue": "errorCodes"})]
