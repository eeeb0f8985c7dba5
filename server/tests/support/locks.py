"""Stops a request or a process at a known statement, so that events occur in one order."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

from tests.support.processes import SUBPROCESS_APPLICATION_NAME
from tests.support.waiting import wait_until

SELECT_BLOCKED_APPLICATIONS = text(
    "SELECT application_name FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@asynccontextmanager
async def hold_lock(app, locking_statement):
    async with app.state.session_factory() as session:
        await session.execute(text(locking_statement))
        yield


async def list_blocked_applications(session):
    """Return the application_name of each connection that waits for a lock."""
    return list(await session.scalars(SELECT_BLOCKED_APPLICATIONS))


async def wait_until_blocked(session, application_name=SUBPROCESS_APPLICATION_NAME):
    async def is_blocked():
        return application_name in await list_blocked_applications(session)

    await wait_until(is_blocked)


async def run_until_blocked(session, request):
    """Return a task of the coroutine request, once it has completed or waits for a lock."""
    initial_count = len(await list_blocked_applications(session))
    task = asyncio.create_task(request)

    async def is_completed_or_blocked():
        return task.done() or len(await list_blocked_applications(session)) > initial_count

    await wait_until(is_completed_or_blocked)
    return task
