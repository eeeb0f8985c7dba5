"""An SMTP server that keeps the mail it receives, and a web page that shows it."""

from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import Message
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from jinja2 import Template
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import HTMLResponse
from starlette.routing import Route

from dev.settings import LOOPBACK_HOST, SMTP_PORT

MAX_MESSAGE_COUNT = 100
STARTUP_TIMEOUT_SECONDS = 60
PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text("utf-8"), autoescape=True)


class Inbox:
    def __init__(self) -> None:
        self.messages: deque[Message] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        content = envelope.original_content or b""
        self.messages.appendleft(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    async def render_page(self, request: Request) -> HTMLResponse:
        return HTMLResponse(PAGE_TEMPLATE.render(messages=list(self.messages)))


@contextmanager
def run_smtp_inbox() -> Iterator[Starlette]:
    """Receive mail on SMTP_PORT, and yield the application that shows it."""
    inbox = Inbox()
    controller = Controller(
        inbox,
        hostname=LOOPBACK_HOST,
        port=SMTP_PORT,
        server_hostname="localhost",
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield Starlette(routes=[Route("/", inbox.render_page)])
    finally:
        controller.stop()
