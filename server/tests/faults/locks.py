"""Stops a process at a known statement, so that a fault occurs at the same point in every run."""

from contextlib import asynccontextmanager

from sqlalchemy import text

from tests.support.processes import SUBPROCESS_APPLICATION_NAME
from tests.support.waiting import wait_until

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() "
    "AND application_name = :application_name AND wait_event_type = 'Lock'"
)


@asynccontextmanager
async def hold_lock(app, locking_statement):
    async with app.state.session_factory() as session:
        await session.execute(text(locking_statement))
        yield


async def wait_until_blocked(session, application_name=SUBPROCESS_APPLICATION_NAME):
    statement = COUNT_BLOCKED_CONNECTIONS.bindparams(application_name=application_name)
    await wait_until(lambda: session.scalar(statement))
