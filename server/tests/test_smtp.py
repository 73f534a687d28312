import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask_mail import Message

from snugpoint_server import create_app
from snugpoint_server.smtp import send_mail
from tests.support.mailbox import Mailbox
from tests.support.processes import TIMEOUT_SECONDS, find_free_port


class LoginMailbox(Mailbox):
    def __init__(self):
        super().__init__()
        self.logins = []

    def accept_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def trusted_certificate(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture(params=[("smtps", "ssl_context"), ("smtp+starttls", "tls_context")])
def tls_mailbox(request, environment, certificate_authority):
    """An SMTP server with TLS, inside the context of an application that is configured for it."""
    scheme, context_parameter = request.param
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    mailbox = LoginMailbox()
    controller = Controller(
        mailbox,
        "127.0.0.1",
        find_free_port(),
        ready_timeout=TIMEOUT_SECONDS,
        authenticator=mailbox.accept_login,
        auth_require_tls=False,
        **{context_parameter: tls_context},
    )
    controller.start()
    smtp_url = f"{scheme}://mailer:secret@127.0.0.1:{controller.port}"
    with create_app({**environment, "SNUGPOINT_SMTP_URL": smtp_url}).app_context():
        yield mailbox
    controller.stop()


def send_test_mail():
    send_mail(Message("Test", recipients=["technician@example.com"], body="Test"))


@pytest.mark.usefixtures("trusted_certificate")
def test_delivers_to_a_trusted_server(tls_mailbox):
    send_test_mail()

    assert [message["To"] for message in tls_mailbox.messages] == ["technician@example.com"]


@pytest.mark.usefixtures("trusted_certificate")
def test_logs_in_to_a_trusted_server(tls_mailbox):
    send_test_mail()

    assert tls_mailbox.logins == [(b"mailer", b"secret")]


def test_sends_no_password_to_an_untrusted_server(tls_mailbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_test_mail()

    assert tls_mailbox.logins == []
