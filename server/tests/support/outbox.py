from sqlalchemy import exists, select

from moftah.outbox.models import OutboxMessage
from moftah.outbox.schemas import MailPayload
from moftah.outbox.service import enqueue_mail
from tests.support.waiting import wait_until


async def queue_mail(session, *, recipient):
    enqueue_mail(session, MailPayload(recipient=recipient, subject="Welcome", text_body="Hello"))
    await session.flush()


async def wait_for_empty_outbox(session):
    await wait_until(lambda: session.scalar(select(~exists(OutboxMessage.id))))
