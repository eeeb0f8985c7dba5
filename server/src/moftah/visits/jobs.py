from datetime import timedelta

from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext
from moftah.notifications.service import notify_member
from moftah.visits.messages import build_reminder_notification
from moftah.visits.models import Visit
from moftah.visits.service import select_visits

BATCH_SIZE = 100


async def send_visit_reminders(context: JobContext) -> None:
    while await send_reminder_batch(context) == BATCH_SIZE:
        pass


async def send_reminder_batch(context: JobContext) -> int:
    """Claim due reminders and return their count. That of a visit that has started is dropped."""
    now = get_now()
    async with context.session_factory.begin() as session:
        due_visits = await session.scalars(
            select_visits()
            .where(Visit.reminder_due_at <= now)
            .limit(BATCH_SIZE)
            .with_for_update(of=Visit, skip_locked=True, key_share=True)
        )
        visits = due_visits.all()
        for visit in visits:
            visit.reminder_due_at = None
            if visit.starts_at > now:
                content = build_reminder_notification(visit)
                await notify_member(session, member_id=visit.member_id, content=content)
        return len(visits)


JOBS = [Job(send_visit_reminders, interval=timedelta(minutes=1))]
