"""Mail delivery with a verified TLS connection."""

from smtplib import SMTP, SMTP_SSL
from ssl import create_default_context

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> SMTP:
        config = current_app.config
        address = (config["MAIL_SERVER"], config["MAIL_PORT"])
        tls_context = create_default_context()
        host = (
            SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
            if config["MAIL_USE_SSL"]
            else SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if config["MAIL_USE_TLS"]:
            host.starttls(context=tls_context)
        if config["MAIL_USERNAME"] and config["MAIL_PASSWORD"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


def send_mail(message: Message) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
