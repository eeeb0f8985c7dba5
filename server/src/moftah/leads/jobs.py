from datetime import timedelta

from sqlalchemy import select

from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext
from moftah.leads.messages import build_follow_up_notification
from moftah.leads.models import Lead
from moftah.notifications.service import notify_member

BATCH_SIZE = 1_000


async def notify_due_follow_ups(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        due_leads = await session.scalars(
            select(Lead)
            .where(Lead.follow_up_at <= get_now(), ~Lead.is_follow_up_notified)
            .order_by(Lead.follow_up_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True, key_share=True)
        )
        for lead in due_leads:
            lead.is_follow_up_notified = True
            await notify_member(
                session, member_id=lead.owner_id, content=build_follow_up_notification(lead)
            )


JOBS = [Job(notify_due_follow_ups, interval=timedelta(seconds=20))]
