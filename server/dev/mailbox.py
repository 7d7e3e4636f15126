"""A local SMTP server that keeps each message in memory and delivers none."""

import email
import email.policy
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from dev.network import LOOPBACK_ADDRESS, find_free_port


@dataclass(frozen=True)
class CapturedMessage:
    sender: str
    recipients: list[str]
    subject: str
    body: str


class Mailbox(handlers.Message):
    def __init__(self, smtp_port: int) -> None:
        super().__init__()
        self.smtp_port = smtp_port
        self.messages: list[CapturedMessage] = []

    def handle_message(self, message: Message) -> None:
        # aiosmtpd parses with the legacy policy, which leaves Japanese headers encoded.
        decoded_message = email.message_from_bytes(bytes(message), policy=email.policy.default)
        self.messages.append(
            CapturedMessage(
                sender=str(decoded_message["From"]),
                recipients=[address.addr_spec for address in decoded_message["To"].addresses],
                subject=str(decoded_message["Subject"]),
                body=decoded_message.get_content(),
            )
        )


@contextmanager
def serve_mailbox() -> Iterator[Mailbox]:
    mailbox = Mailbox(find_free_port())
    controller = Controller(mailbox, hostname=LOOPBACK_ADDRESS, port=mailbox.smtp_port)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
