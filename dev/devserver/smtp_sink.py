"""A loopback SMTP server that accepts every message and delivers none."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from threading import Thread

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class Mail:
    to: list[str]
    subject: str
    body: str
    html: str


@dataclass(frozen=True)
class SinkHandler:
    on_mail: Callable[[Mail], None]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd hook)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body, html = read_body(message, "plain"), read_body(message, "html")
        self.on_mail(Mail(envelope.rcpt_tos, str(message["Subject"]), body, html))
        return "250 OK"


def read_body(message: EmailMessage, subtype: str) -> str:
    """Return the text/<subtype> part, or an empty string if message has none."""
    part = message.get_body((subtype,))
    return part.get_content().replace("\r\n", "\n") if part else ""


def start_smtp_sink(port: int, on_mail: Callable[[Mail], None]) -> int:
    """Listen on a daemon thread and return the bound port. port=0 selects a free one."""
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(
        loop.create_server(lambda: SMTP(SinkHandler(on_mail), hostname="localhost", loop=loop), "127.0.0.1", port)
    )
    Thread(target=loop.run_forever, daemon=True).start()
    return server.sockets[0].getsockname()[1]
