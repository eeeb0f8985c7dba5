"""A transactional outbox: a message is sent if and only if the change that caused it commits."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, Insert, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.core.database import SessionFactory
from moftah.core.models import JsonObject
from moftah.outbox.models import OutboxChannel, OutboxMessage
from moftah.outbox.schemas import MailPayload

FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 15 * 60
MAX_MESSAGE_AGE = timedelta(days=7)

MessageSender = Callable[[AsyncSession, JsonObject], Awaitable[None]]

logger = structlog.get_logger()


def enqueue_mail(session: AsyncSession, mail: MailPayload) -> None:
    session.add(OutboxMessage(channel=OutboxChannel.MAIL, payload=mail.model_dump(mode="json")))


def build_push_insert(
    notification_id: ColumnElement[UUID], condition: ColumnElement[bool]
) -> Insert:
    """Return a statement that enqueues a PushPayload per notification_id that meets condition."""
    now = literal(get_now(), OutboxMessage.created_at.type)
    values = {
        "id": func.gen_random_uuid(),
        "channel": literal(OutboxChannel.PUSH, OutboxMessage.channel.type),
        "payload": func.jsonb_build_object("notification_id", notification_id),
        "attempt_count": literal(0),
        "next_attempt_at": now,
        "created_at": now,
    }
    return insert(OutboxMessage).from_select(
        list(values), select(*values.values()).where(condition)
    )


async def deliver_due_messages(
    session_factory: SessionFactory, *, channel: OutboxChannel, send_message: MessageSender
) -> None:
    """Pass the payload of each due message to send_message, one transaction per message.

    A message for which send_message raises is retried with exponential backoff.
    """
    while True:
        async with session_factory.begin() as session:
            message = await claim_due_message(session, channel=channel)
            if message is None:
                return
            try:
                await send_message(session, message.payload)
            except Exception as error:
                await record_failure(session, message=message, error=error)
            else:
                await session.delete(message)


async def claim_due_message(
    session: AsyncSession, *, channel: OutboxChannel
) -> OutboxMessage | None:
    messages = await session.scalars(
        select(OutboxMessage)
        .where(OutboxMessage.channel == channel, OutboxMessage.next_attempt_at <= get_now())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return messages.first()


async def record_failure(
    session: AsyncSession, *, message: OutboxMessage, error: Exception
) -> None:
    log = logger.bind(message_id=str(message.id), channel=message.channel, error=repr(error))
    if get_now() - message.created_at > MAX_MESSAGE_AGE:
        log.error("outbox_message_expired")
        await session.delete(message)
        return
    delay_seconds = min(
        FIRST_RETRY_DELAY_SECONDS * 2**message.attempt_count, MAX_RETRY_DELAY_SECONDS
    )
    message.attempt_count += 1
    message.next_attempt_at = get_now() + timedelta(seconds=delay_seconds)
    log.warning("outbox_delivery_failed", attempt_count=message.attempt_count)
