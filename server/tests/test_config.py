import pytest

from snugpoint_server import create_app
from snugpoint_server.config import ConfigError, parse_smtp_url


@pytest.mark.parametrize(
    "name",
    [
        "SNUGPOINT_SECRET_KEY",
        "SNUGPOINT_DATABASE_URL",
        "SNUGPOINT_REDIS_URL",
        "SNUGPOINT_SMTP_URL",
        "SNUGPOINT_MAIL_SENDER",
        "SNUGPOINT_FIRMWARE_DIRECTORY",
    ],
)
def test_refuses_to_start_without_a_required_variable(environment, name):
    del environment[name]

    with pytest.raises(ConfigError, match=f"{name} is not set"):
        create_app(environment)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SNUGPOINT_SECRET_KEY", "k" * 31),
        ("SNUGPOINT_DATABASE_URL", "sqlite:///snugpoint.db"),
        ("SNUGPOINT_REDIS_URL", "127.0.0.1:6379"),
        ("SNUGPOINT_SMTP_URL", "smtp://mail.example.com:port"),
        ("SNUGPOINT_TRUSTED_PROXY_COUNT", "-1"),
        ("SNUGPOINT_CLIENT_RATE_LIMITS", "many"),
    ],
)
def test_refuses_to_start_with_an_invalid_variable(environment, name, value):
    with pytest.raises(ConfigError, match=f"{name} is invalid"):
        create_app({**environment, name: value})


def test_reads_encryption_and_credentials_from_the_smtp_url():
    assert parse_smtp_url("smtp+starttls://mailer:p%40ss@mail.example.com") == {
        "MAIL_SERVER": "mail.example.com",
        "MAIL_PORT": 587,
        "MAIL_USE_TLS": True,
        "MAIL_USE_SSL": False,
        "MAIL_USERNAME": "mailer",
        "MAIL_PASSWORD": "p@ss",
    }
