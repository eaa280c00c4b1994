from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.processes import find_free_port

START_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    body: str


class MailServer:
    """An SMTP server on a free loopback port. It keeps what it receives in `mails`."""

    host = "127.0.0.1"

    def __init__(self):
        self.mails = []
        self.refused_recipients = set()
        self.controller = None
        self.port = find_free_port()

    def start(self):
        self.controller = Controller(
            self, hostname=self.host, port=self.port, ready_timeout=START_TIMEOUT_SECONDS
        )
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        [recipient] = envelope.rcpt_tos
        if recipient in self.refused_recipients:
            return "550 Mailbox unavailable"
        message = message_from_bytes(envelope.content, policy=policy.default)
        body = message.get_body(("plain",)).get_content()
        self.mails.append(ReceivedMail(recipient, message["Subject"], body))
        return "250 OK"
