"""A real SMTP server on loopback that keeps the messages it receives."""

import asyncio
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.ports import reserve_port
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


class SmtpServer:
    def __init__(self, port, on_message):
        self.on_message = on_message
        self.messages = []
        self.is_responding = True
        self.settings = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        if self.on_message:
            self.on_message(self.messages[-1])
        if not self.is_responding:
            await asyncio.Future()  # aiosmtpd cancels this when the client disconnects.
        return "250 OK"

    async def wait_for_message(self):
        async def has_message():
            return bool(self.messages)

        await wait_until(has_message)


@contextmanager
def run_smtp_server(port=None, *, on_message=None, **controller_options):
    port = port or reserve_port()
    smtp_server = SmtpServer(port, on_message)
    controller = Controller(
        smtp_server,
        hostname="127.0.0.1",
        port=port,
        server_hostname="test",
        ready_timeout=TIMEOUT_SECONDS,
        **controller_options,
    )
    controller.start()
    try:
        yield smtp_server
    finally:
        controller.stop()
