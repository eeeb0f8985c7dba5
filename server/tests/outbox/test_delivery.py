import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
import time_machine
from sqlalchemy import select

from moftah.core.clock import get_now
from moftah.outbox.models import OutboxChannel, OutboxMessage
from moftah.outbox.schemas import MailPayload
from moftah.outbox.service import deliver_due_messages, enqueue_mail


@pytest.fixture
async def deliver_queued_mail(job_context):
    async with job_context.session_factory.begin() as session:
        enqueue_mail(session, MailPayload(recipient="a@example.com", subject="S", text_body="B"))
    return lambda send_message: deliver_due_messages(
        job_context.session_factory, channel=OutboxChannel.MAIL, send_message=send_message
    )


async def test_concurrent_workers_send_a_message_once(deliver_queued_mail):
    send_message = AsyncMock()

    await asyncio.gather(*(deliver_queued_mail(send_message) for _ in range(4)))

    assert send_message.await_count == 1


async def test_failed_message_is_not_retried_before_its_backoff(deliver_queued_mail):
    send_message = AsyncMock(side_effect=ConnectionError)

    with time_machine.travel(get_now(), tick=False) as clock:
        await deliver_queued_mail(send_message)
        clock.shift(timedelta(seconds=9))
        await deliver_queued_mail(send_message)

    assert send_message.await_count == 1


async def test_failed_message_is_retried_after_its_backoff(deliver_queued_mail):
    send_message = AsyncMock(side_effect=[ConnectionError, None])

    await deliver_queued_mail(send_message)
    with time_machine.travel(get_now() + timedelta(seconds=11)):
        await deliver_queued_mail(send_message)

    assert send_message.await_count == 2


async def test_message_that_fails_for_seven_days_is_dropped(deliver_queued_mail, session):
    with time_machine.travel(get_now() + timedelta(days=7, seconds=1)):
        await deliver_queued_mail(AsyncMock(side_effect=ConnectionError))

    assert list(await session.scalars(select(OutboxMessage))) == []
