from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import request_code, verify_code
from tests.support.factories import create_headers, create_token

START_TIME = datetime(2030, 1, 1, tzinfo=UTC)


@pytest.fixture
def code(client, mailbox, time_machine):
    time_machine.move_to(START_TIME, tick=False)
    request_code(client)
    return mailbox.get_last_code()


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"


def verify_concurrently(app, codes):
    with ThreadPoolExecutor(len(codes)) as executor:
        responses = executor.map(lambda code: verify_code(app.test_client(), code), codes)
    return sorted(response.status_code for response in responses)


def test_mailed_code_gives_a_session_of_30_days(client, code):
    session = verify_code(client, code).json

    assert session.keys() == {"userId", "accessToken", "expiresAt"}
    assert session["expiresAt"] == "2030-01-31T00:00:00+00:00"


def test_issued_token_opens_the_catalogues(client, code):
    token = verify_code(client, code).json["accessToken"]

    assert client.get("/firmware", headers=create_headers(token)).status_code == 200


def test_wrong_code_gives_401(client, wrong_code):
    response = verify_code(client, wrong_code)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_code_is_bound_to_its_address(client, code):
    assert verify_code(client, code, "ben@example.com").status_code == 401


def test_code_works_once(client, code):
    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_code_works_once_under_concurrent_requests(app, code):
    assert verify_concurrently(app, [code] * 8) == [200] + [401] * 7


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_in_10_minutes(client, code, time_machine, elapsed_seconds, expected_status):
    time_machine.shift(timedelta(seconds=elapsed_seconds))

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_5_attempts(client, code, wrong_code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, wrong_code)

    assert verify_code(client, code).status_code == expected_status


def test_concurrent_requests_get_exactly_5_attempts(app, wrong_code, query_column):
    verify_concurrently(app, [wrong_code] * 10)

    assert query_column("SELECT failed_attempt_count FROM sign_in_requests") == [5]


def test_new_request_replaces_the_previous_code(client, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    request_code(client)
    request_code(client)

    assert verify_code(client, "111111").status_code == 401
    assert verify_code(client, "222222").status_code == 200


def test_new_request_restores_the_attempts(client, mailbox, wrong_code):
    for _ in range(5):
        verify_code(client, wrong_code)

    request_code(client)

    assert verify_code(client, mailbox.get_last_code()).status_code == 200


def test_code_comes_from_secrets_and_keeps_leading_zeros(client, mailbox, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", {1_000_000: 42}.get)

    request_code(client)

    assert mailbox.get_last_code() == "000042"


def test_code_is_stored_as_a_hash(code, query_column):
    (code_hash,) = query_column("SELECT code_hash FROM sign_in_requests")

    assert len(code_hash) == 32
    assert code.encode() not in code_hash


def test_code_hash_depends_on_the_secret_key(app, client, code):
    app.config["SECRET_KEY"] = "another key of at least 32 characters"

    assert verify_code(client, code).status_code == 401


def test_email_case_and_surrounding_spaces_select_the_same_account(client, mailbox, code):
    user_id = verify_code(client, code).json["userId"]

    request_code(client, "  ANA@Example.com ")
    response = verify_code(client, mailbox.get_last_code(), "Ana@EXAMPLE.COM\t")

    assert response.json["userId"] == user_id


def test_request_does_not_reveal_whether_an_account_exists(app, client):
    create_token(app, "known@example.com")

    responses = [request_code(client, f"{name}@example.com") for name in ("known", "unknown")]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_verification_does_not_reveal_whether_an_account_exists(app, client, wrong_code):
    create_token(app)

    known_response = verify_code(client, wrong_code)
    unknown_response = verify_code(client, wrong_code, "unknown@example.com")

    assert known_response.json == unknown_response.json


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana@",
        "ana\x00@example.com",
        "ana\ud800@example.com",
        "ana@exam\ud800ple.com",
        '"a\x01"@example.com',
        "ana@example.com\r\nBcc: ben@example.com",
        "ana@example.com,ben@example.com",
        "a" * 243 + "@example.com",
    ],
    ids=ascii,
)
def test_invalid_email_gives_422(client, email):
    assert request_code(client, email).status_code == 422


@pytest.mark.parametrize(
    "value", ["12345", "12345\n", "12345\x00", "\u0661" * 6, 123456], ids=ascii
)
def test_code_that_is_not_six_ascii_digits_gives_422(client, value):
    assert verify_code(client, value).status_code == 422
