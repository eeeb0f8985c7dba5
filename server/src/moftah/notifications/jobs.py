from datetime import timedelta
from functools import partial

import httpx
from sqlalchemy import delete

from moftah.core.jobs import Job, JobContext
from moftah.core.tls import load_ssl_context
from moftah.notifications.gorush import send_push_message
from moftah.outbox.models import OutboxChannel, OutboxMessage
from moftah.outbox.service import deliver_due_messages

# A request that times out is repeated, although the gateway may have accepted it.
GATEWAY_TIMEOUT_SECONDS = 30


async def deliver_push_messages(context: JobContext) -> None:
    """Send the due push messages to the gateway, or discard them if none is configured."""
    settings = context.settings
    if settings.push_gateway_url is None:
        await discard_push_messages(context)
        return
    async with httpx.AsyncClient(
        base_url=str(settings.push_gateway_url),
        verify=load_ssl_context(),
        timeout=GATEWAY_TIMEOUT_SECONDS,
    ) as gateway:
        send_message = partial(
            send_push_message, gateway=gateway, ios_topic=settings.push_ios_topic
        )
        await deliver_due_messages(
            context.session_factory, channel=OutboxChannel.PUSH, send_message=send_message
        )


async def discard_push_messages(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(OutboxMessage).where(OutboxMessage.channel == OutboxChannel.PUSH)
        )


JOBS = [Job(deliver_push_messages, interval=timedelta(seconds=2))]
