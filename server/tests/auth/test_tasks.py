from datetime import timedelta

from snugpoint_server.auth.tasks import purge_expired_records, send_sign_in_code
from tests.support.api import request_code
from tests.support.factories import create_token


def test_superseded_request_sends_no_mail(client, mailbox, query_column):
    request_code(client)
    (request_id,) = query_column("SELECT id::text FROM sign_in_requests")
    request_code(client)
    mailbox.messages.clear()

    send_sign_in_code(request_id)

    assert mailbox.messages == []


def test_expired_request_sends_no_mail(client, mailbox, query_column, time_machine):
    request_code(client)
    (request_id,) = query_column("SELECT id::text FROM sign_in_requests")
    time_machine.move_to(timedelta(minutes=11))
    mailbox.messages.clear()

    send_sign_in_code(request_id)

    assert mailbox.messages == []


def test_purge_deletes_only_expired_requests(client, query_column, time_machine):
    request_code(client, "expired@example.com")
    time_machine.move_to(timedelta(minutes=11))
    request_code(client, "current@example.com")

    purge_expired_records()

    assert query_column("SELECT email FROM sign_in_requests") == ["current@example.com"]


def test_purge_deletes_only_expired_tokens(app, query_column, time_machine):
    create_token(app, "expired@example.com")
    time_machine.move_to(timedelta(days=31))
    create_token(app, "current@example.com")

    purge_expired_records()

    emails = query_column("SELECT email FROM users JOIN access_tokens ON user_id = users.id")
    assert emails == ["current@example.com"]


def test_purge_is_scheduled_every_5_minutes(app):
    entries = list(app.extensions["celery"].conf.beat_schedule.values())

    assert entries == [{"task": purge_expired_records.name, "schedule": 300}]
