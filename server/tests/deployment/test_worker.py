import base64
import json
import re

import pytest
import requests

from tests.support.factories import EMAIL, create_headers
from tests.support.processes import wait_until
from tests.support.socket_client import connect_socket


def request_code(base_url):
    return requests.post(f"{base_url}/auth/request", json={"email": EMAIL})


def verify_code(base_url, code):
    return requests.post(f"{base_url}/auth/verify", json={"email": EMAIL, "code": code})


def test_queued_task_holds_only_the_request_id(app, base_url, query_column):
    request_code(base_url)

    queue_key = f"{app.config['REDIS_KEY_PREFIX']}:celery:celery"
    (message,) = app.extensions["redis"].lrange(queue_key, 0, -1)
    arguments, keyword_arguments, _ = json.loads(base64.b64decode(json.loads(message)["body"]))

    assert (arguments, keyword_arguments) == (
        query_column("SELECT id::text FROM sign_in_requests"),
        {},
    )


def test_no_code_is_valid_before_the_worker_has_run(base_url, query_column):
    request_code(base_url)

    assert query_column("SELECT code_hash FROM sign_in_requests") == [None]
    assert verify_code(base_url, "000000").status_code == 401


@pytest.mark.usefixtures("worker")
def test_debug_logs_contain_no_code_and_no_token(base_url, mailbox, log_path):
    request_code(base_url)
    code = mailbox.get_last_code()
    token = verify_code(base_url, code).json()["accessToken"]
    with connect_socket(base_url, {"token": token}):
        requests.post(f"{base_url}/auth/signout", headers=create_headers(token))
    wait_until(lambda: "/auth/signout" in log_path.read_text())
    wait_until(lambda: "succeeded" in log_path.read_text())

    log = log_path.read_text()

    assert not re.search(rf"\b{code}\b", log)
    assert token not in log


@pytest.mark.usefixtures("worker")
def test_mail_is_retried_until_smtp_returns(base_url, proxies, mailbox, log_path):
    proxies["smtp"].stop()
    assert request_code(base_url).status_code == 204
    wait_until(lambda: "Retry in" in log_path.read_text())

    proxies["smtp"].start()

    assert verify_code(base_url, mailbox.get_last_code()).status_code == 200


@pytest.mark.usefixtures("worker")
def test_mail_is_retried_after_an_smtp_timeout(base_url, proxies, mailbox, log_path):
    proxies["smtp"].is_stalled = True
    request_code(base_url)
    wait_until(lambda: "Retry in" in log_path.read_text())

    proxies["smtp"].is_stalled = False

    assert verify_code(base_url, mailbox.get_last_code()).status_code == 200


@pytest.mark.usefixtures("worker")
@pytest.mark.parametrize("service", ["postgres", "redis"])
def test_sign_in_recovers_after_an_outage(base_url, proxies, mailbox, service):
    request_code(base_url)
    mailbox.get_last_code()
    mailbox.messages.clear()
    proxies[service].stop()
    assert request_code(base_url).status_code == 503

    proxies[service].start()

    assert request_code(base_url).status_code == 204
    assert verify_code(base_url, mailbox.get_last_code()).status_code == 200
