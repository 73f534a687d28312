import pytest

from tests.support.api import publish_codes
from tests.support.factories import create_change


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["publishers", *arguments])


@pytest.mark.parametrize("path", ["/errorcodes", "/firmware"])
def test_publishing_without_the_role_gives_403(technician, path):
    response = technician.post(path)

    assert (response.status_code, response.json["code"]) == (403, "forbidden")


def test_granted_role_applies_to_an_existing_token(app, technician):
    run_command(app, "grant", " Ana@Example.com")

    assert publish_codes(technician, create_change()).status_code == 201


def test_revoked_role_applies_to_an_existing_token(app, publisher):
    run_command(app, "revoke", "maker@example.com")

    assert publish_codes(publisher, create_change()).status_code == 403


def test_grant_creates_a_missing_account(app, query_column):
    run_command(app, "grant", "new@example.com")

    assert query_column("SELECT email FROM users WHERE is_publisher") == ["new@example.com"]


def test_grant_rejects_an_invalid_address(app):
    result = run_command(app, "grant", "ana")

    assert result.exit_code == 2
    assert "'ana' is not a valid email address." in result.output


def test_revoke_reports_an_account_without_the_role(app):
    result = run_command(app, "revoke", "ana@example.com")

    assert (result.exit_code, result.output) == (1, "Error: ana@example.com is not a publisher.\n")
