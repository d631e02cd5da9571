import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class SmtpSink:
    """An SMTP server on a loopback port. It can be stopped and started again on the same port."""

    def __init__(self):
        self.messages = []
        self.attempted_recipients = []
        self.replies_by_recipient = {}
        # Runs on the server's thread, before the server answers RCPT.
        self.on_recipient = lambda: None
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]

    @property
    def url(self):
        return f"smtp://127.0.0.1:{self.port}"

    def start(self):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=60)
        self.controller.start()

    def stop(self):
        self.controller.stop()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd's hook name)
        self.attempted_recipients.append(address)
        await server.loop.run_in_executor(None, self.on_recipient)
        if address in self.replies_by_recipient:
            return self.replies_by_recipient[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
