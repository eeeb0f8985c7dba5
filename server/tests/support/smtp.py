"""A real SMTP server on loopback that keeps the messages it receives."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.ports import find_free_port


class SmtpServer:
    def __init__(self, port):
        self.messages = []
        self.settings = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(port=None):
    port = port or find_free_port()
    smtp_server = SmtpServer(port)
    controller = Controller(smtp_server, hostname="127.0.0.1", port=port, server_hostname="test")
    controller.start()
    try:
        yield smtp_server
    finally:
        controller.stop()
