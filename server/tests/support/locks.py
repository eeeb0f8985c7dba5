"""Ordering of a request against an uncommitted transaction."""

import asyncio

from sqlalchemy import text

from tests.support.waiting import wait_until

SELECT_HAS_BLOCKED_CONNECTION = text(
    "SELECT count(*) > 0 FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def run_until_blocked(session, request):
    """Return a task of the coroutine request, once it has completed or waits for a lock."""
    task = asyncio.create_task(request)

    async def is_completed_or_blocked():
        return task.done() or await session.scalar(SELECT_HAS_BLOCKED_CONNECTION)

    await wait_until(is_completed_or_blocked)
    return task
