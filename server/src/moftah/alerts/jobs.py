from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.alerts.candidates import delete_expired_candidates
from moftah.alerts.lead_alerts import check_saved_searches
from moftah.alerts.unit_changes import consume_unit_events
from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext
from moftah.notifications.service import notify_members

ACQUIRE_LOCK = select(func.pg_try_advisory_xact_lock(func.hashtext("moftah_unit_alerts")))


async def send_unit_alerts(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        if await session.scalar(ACQUIRE_LOCK):
            await report_unit_changes(session)


async def report_unit_changes(session: AsyncSession) -> None:
    """Consume the events and send their alerts in one transaction, so none is lost or repeated."""
    now = get_now()
    await delete_expired_candidates(session, now=now)
    deliveries = await consume_unit_events(session, now=now)
    deliveries += await check_saved_searches(session, now=now)
    await notify_members(session, deliveries)


JOBS = [Job(send_unit_alerts, interval=timedelta(seconds=30))]
