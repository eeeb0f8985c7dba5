"""The process that runs every domain's periodic jobs."""

import asyncio
import signal
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from moftah.core.clock import get_now
from moftah.core.database import create_database_engine, create_session_factory
from moftah.core.jobs import Job, JobContext
from moftah.core.settings import Settings
from moftah.domains import import_domain_modules


def list_jobs() -> list[Job]:
    return [job for module in import_domain_modules("jobs") for job in module.JOBS]


async def run_jobs(settings: Settings) -> None:
    """Run the jobs until the process receives SIGINT or SIGTERM."""
    import_domain_modules("models")
    engine = create_database_engine(settings)
    context = JobContext(settings=settings, session_factory=create_session_factory(engine))
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in list_jobs():
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=get_now(),
            misfire_grace_time=None,
        )
    scheduler.start()
    await wait_for_stop_signal()
    scheduler.shutdown()
    await engine.dispose()


async def wait_for_stop_signal() -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    await stop_event.wait()
