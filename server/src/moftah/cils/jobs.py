from datetime import timedelta

from moftah.cils import expiry
from moftah.core.jobs import Job, JobContext


async def expire_cils(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await expiry.expire_overdue_cils(session)


async def send_cil_expiry_warnings(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await expiry.send_expiry_warnings(session)


JOBS = [
    Job(expire_cils, interval=timedelta(minutes=1)),
    Job(send_cil_expiry_warnings, interval=timedelta(minutes=1)),
]
