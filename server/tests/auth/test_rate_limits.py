from datetime import UTC, datetime, timedelta

import pytest

from snugpoint_server.auth.rate_limits import get_client_key
from tests.support.api import request_code, verify_code


@pytest.fixture
def trusted_proxy_count():
    return 0


@pytest.fixture
def environment(environment, trusted_proxy_count):
    return {
        **environment,
        "SNUGPOINT_CLIENT_RATE_LIMITS": "2 per minute",
        "SNUGPOINT_TRUSTED_PROXY_COUNT": str(trusted_proxy_count),
    }


@pytest.fixture
def exhausted_address(client, mailbox, time_machine):
    time_machine.move_to(datetime(2030, 1, 1, tzinfo=UTC), tick=False)
    for index in range(5):
        request_code(client, "ana@example.com", environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})
    return "ana@example.com"


def test_sixth_request_for_an_address_gives_429_with_retry_after(client, exhausted_address):
    response = request_code(client, exhausted_address)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"


def test_limited_request_sends_no_mail(client, mailbox, exhausted_address):
    request_code(client, exhausted_address)

    assert len(mailbox.messages) == 5


def test_address_limit_ignores_case_and_spaces(client, exhausted_address):
    assert request_code(client, f" {exhausted_address.upper()}").status_code == 429


@pytest.mark.usefixtures("exhausted_address")
def test_address_limit_does_not_affect_other_addresses(client):
    assert request_code(client, "ben@example.com").status_code == 204


def test_address_limit_ends_after_its_window(client, exhausted_address, time_machine):
    time_machine.shift(timedelta(seconds=901))

    assert request_code(client, exhausted_address).status_code == 204


def test_client_limit_applies_across_addresses(client):
    responses = [request_code(client, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_client_limit_applies_to_verification(client):
    assert [verify_code(client, "123456").status_code for _ in range(3)] == [401, 401, 429]


@pytest.mark.parametrize(("trusted_proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(client, expected_status):
    for index in range(3):
        response = request_code(client, headers={"X-Forwarded-For": f"192.0.2.{index}"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("remote_address", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_client_key_is_the_ipv4_address_or_the_ipv6_network(remote_address, expected_key):
    assert get_client_key(remote_address) == expected_key
