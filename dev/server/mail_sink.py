"""An SMTP server that delivers nothing, and serves its last mail at GET /last-mail?to=ADDRESS."""

import asyncio
import re
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from email import message_from_bytes, policy

from aiohttp import web
from aiosmtpd.smtp import SMTP, Envelope, Session

from settings import HOST, Settings

MAX_MAIL_COUNT = 500
CODE_PATTERN = re.compile(r"\b[0-9]{6}\b")


class MailSink:
    def __init__(self) -> None:
        self.mails: deque[dict[str, str | None]] = deque(maxlen=MAX_MAIL_COUNT)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain",))
        text = body.get_content().replace("\r\n", "\n") if body else ""
        code_match = CODE_PATTERN.search(text)
        for recipient in envelope.rcpt_tos:
            self.mails.appendleft(
                {
                    "to": recipient.lower(),
                    "from": envelope.mail_from,
                    "subject": message["Subject"],
                    "text": text,
                    "code": code_match[0] if code_match else None,
                    "receivedAt": datetime.now(UTC).isoformat(),
                }
            )
        return "250 OK"

    async def get_last_mail(self, request: web.Request) -> web.Response:
        """Respond with the newest mail, or with null if none matches."""
        recipient = request.query.get("to", "").strip().lower()
        matches = (mail for mail in self.mails if not recipient or mail["to"] == recipient)
        return web.json_response(next(matches, None), headers={"Cache-Control": "no-store"})


@asynccontextmanager
async def run_mail_sink(settings: Settings) -> AsyncIterator[None]:
    sink = MailSink()
    application = web.Application()
    application.router.add_get("/last-mail", sink.get_last_mail)
    runner = web.AppRunner(application)
    await runner.setup()
    await web.TCPSite(runner, HOST, settings.mail_port).start()
    smtp_server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost"), HOST, settings.smtp_port
    )
    try:
        yield
    finally:
        smtp_server.close()
        await runner.cleanup()
