import pytest

from tests.support.api import request_code, verify_code


def test_mail_goes_to_the_normalised_address(client, mailbox):
    request_code(client, " Ana@Example.com")

    assert [message["To"] for message in mailbox.messages] == ["ana@example.com"]


@pytest.mark.parametrize(
    ("accept_language", "expected_subject"),
    [
        ("en-GB", "Your Snugpoint sign-in code"),
        ("de-AT, en;q=0.8", "Ihr Snugpoint-Anmeldecode"),
        ("it, es;q=0.5", "Su código de acceso a Snugpoint"),
        ("de;q=0.2, FR", "Votre code de connexion Snugpoint"),
        ("zh-Hans-CN", "您的 Snugpoint 登录验证码"),
        ("it, de;q=0", "Your Snugpoint sign-in code"),
        (";;q=,", "Your Snugpoint sign-in code"),
    ],
)
def test_accept_language_selects_the_language(client, mailbox, accept_language, expected_subject):
    request_code(client, headers={"Accept-Language": accept_language})

    assert mailbox.messages[0]["Subject"] == expected_subject


@pytest.mark.parametrize("language", ["en", "de", "es", "fr", "zh"])
def test_mail_in_every_language_holds_a_valid_code(client, mailbox, language):
    request_code(client, headers={"Accept-Language": language})

    assert verify_code(client, mailbox.get_last_code()).status_code == 200


@pytest.mark.parametrize(
    ("refusal", "expected_mail_count"), [("450 Try again later", 1), ("550 No such user", 0)]
)
def test_only_a_temporary_refusal_is_retried(client, mailbox, refusal, expected_mail_count):
    mailbox.pending_refusals.append(refusal)

    request_code(client)

    assert len(mailbox.messages) == expected_mail_count
