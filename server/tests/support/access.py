"""The steps of signing in and of reading a mailed code."""

import re

from moftah.outbox.jobs import deliver_mail
from tests.factories.members import PASSWORD

NEW_PASSWORD = "new-test-password"


async def log_in(client, email, password=PASSWORD, path="/auth/login"):
    return await client.post(path, json={"email": email, "password": password})


async def redeem_code(client, email, code, password=NEW_PASSWORD, path="/auth/reset/confirm"):
    return await client.post(path, json={"email": email, "code": code, "password": password})


async def receive_mail(job_context, smtp_server):
    """Run the mail job and return the latest message that the SMTP server received."""
    await deliver_mail(job_context)
    return smtp_server.messages[-1]


async def receive_code(job_context, smtp_server):
    message = await receive_mail(job_context, smtp_server)
    return read_code(message.get_body("plain").get_content())


def read_code(mail_text):
    return re.search(r"\d{8}", mail_text).group()
