"""An aiosmtpd handler that keeps the mail it receives."""

import re
from email import message_from_bytes, policy

from tests.support.processes import wait_until


class Mailbox:
    def __init__(self):
        self.messages = []
        self.pending_refusals = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.pending_refusals:
            return self.pending_refusals.pop()
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_code(self):
        messages = wait_until(lambda: self.messages)
        return re.search(r"\b[0-9]{6}\b", messages[-1].get_content())[0]
