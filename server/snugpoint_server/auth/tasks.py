"""The Celery tasks."""

from datetime import UTC, datetime
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from flask import current_app

from snugpoint_server.auth.codes import delete_expired_requests, generate_code, lock_open_request
from snugpoint_server.auth.mail import create_code_message
from snugpoint_server.auth.tokens import revoke_tokens
from snugpoint_server.errors import OUTAGE_ERRORS
from snugpoint_server.extensions import db
from snugpoint_server.models import AccessToken, SignInRequest
from snugpoint_server.smtp import send_mail

MIN_PERMANENT_SMTP_STATUS = 500


# OSError includes every SMTP error. The retries span the lifetime of a request.
@shared_task(
    name="send_sign_in_code",
    autoretry_for=(OSError, *OUTAGE_ERRORS),
    max_retries=42,
    retry_backoff=True,
    retry_backoff_max=15,
    retry_jitter=False,
)
def send_sign_in_code(request_id: str) -> None:
    """Generate and mail the code of `request_id`, so that no code passes through Redis."""
    sign_in_request = lock_open_request(SignInRequest.id == UUID(request_id))
    if sign_in_request is None:
        return
    code = generate_code(sign_in_request)
    db.session.commit()
    try:
        send_mail(create_code_message(sign_in_request.email, sign_in_request.language, code))
    except SMTPRecipientsRefused as error:
        ((smtp_status, _),) = error.recipients.values()
        if smtp_status < MIN_PERMANENT_SMTP_STATUS:
            raise
        current_app.logger.warning("SMTP refused request %s with %s.", request_id, smtp_status)


@shared_task(name="purge_expired_records")
def purge_expired_records() -> None:
    delete_expired_requests()
    db.session.commit()
    revoke_tokens(AccessToken.expires_at <= datetime.now(UTC))
