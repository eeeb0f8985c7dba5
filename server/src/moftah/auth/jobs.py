from datetime import timedelta

from sqlalchemy import delete

from moftah.auth.models import AuthSession, OneTimeCode, RateLimitCounter
from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext


async def delete_expired_auth_records(context: JobContext) -> None:
    for model in (AuthSession, OneTimeCode, RateLimitCounter):
        async with context.session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at <= get_now()))


JOBS = [Job(delete_expired_auth_records, interval=timedelta(hours=1))]
