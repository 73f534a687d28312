import pytest

from tests.support.api import request_code, verify_code


@pytest.mark.parametrize("path", ["/errorcodes?since=7", "/firmware"])
def test_catalogue_is_not_cacheable(technician, path):
    response = technician.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


def test_access_token_is_not_cacheable(client, mailbox):
    request_code(client)

    response = verify_code(client, mailbox.get_last_code())

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
