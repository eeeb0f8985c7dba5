"""Delivery of mail to the operator's SMTP server."""

from email.message import EmailMessage
from email.utils import format_datetime

import aiosmtplib

from moftah.core.clock import get_now
from moftah.core.settings import Settings
from moftah.outbox.schemas import MailPayload

SMTP_TIMEOUT_SECONDS = 20


def build_message(mail: MailPayload, settings: Settings) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = mail.recipient
    # A subject can quote a user's text, and a header cannot contain a line break.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = f"<{mail.id.hex}@{settings.public_url.host}>"
    if mail.reply_to:
        message["Reply-To"] = mail.reply_to
    message.set_content(mail.text_body)
    if mail.html_body:
        message.add_alternative(mail.html_body, subtype="html")
    return message


async def send_mail(mail: MailPayload, settings: Settings) -> None:
    await aiosmtplib.send(
        build_message(mail, settings),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        local_hostname=settings.public_url.host,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
