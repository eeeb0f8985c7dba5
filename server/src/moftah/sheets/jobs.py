import asyncio
from collections import Counter
from collections.abc import Collection
from datetime import timedelta
from functools import partial

from sqlalchemy import delete

from moftah.core.clock import get_now
from moftah.core.database import SessionFactory
from moftah.core.jobs import Job, JobContext
from moftah.sheets.fetching.download import create_transport
from moftah.sheets.models import OPEN_STATUSES, SheetRun, SheetRunTrigger
from moftah.sheets.pipeline import Pipeline, TransportFactory
from moftah.sheets.queue import Claim, claim_next_run, queue_due_runs, renew_leases

POLL_INTERVAL = timedelta(seconds=1)
MAX_CONCURRENT_RUNS = 12
MAX_CONCURRENT_RUNS_PER_HOST = 3
SCHEDULED_RUN_RETENTION = timedelta(days=90)


async def sync_due_sources(context: JobContext) -> None:
    transport_factory = partial(create_transport, context.settings.sheet_allowed_hosts)
    await process_queue(context.session_factory, transport_factory)


async def process_queue(
    session_factory: SessionFactory, transport_factory: TransportFactory
) -> None:
    """Process runs until none is due, queued or running. New runs start while others continue."""
    pipeline = Pipeline(session_factory, transport_factory)
    claims: dict[asyncio.Task[None], Claim] = {}
    async with asyncio.TaskGroup() as task_group:
        while True:
            for claim in await poll_queue(session_factory, claims.values()):
                claims[task_group.create_task(pipeline.process_run(claim.run_id))] = claim
            if not claims:
                return
            finished_tasks, _ = await asyncio.wait(
                claims, timeout=POLL_INTERVAL.total_seconds(), return_when=asyncio.FIRST_COMPLETED
            )
            for task in finished_tasks:
                del claims[task]


async def poll_queue(
    session_factory: SessionFactory, active_claims: Collection[Claim]
) -> list[Claim]:
    """Renew active_claims, and return as many new claims as the concurrency limits allow."""
    new_claims: list[Claim] = []
    async with session_factory.begin() as session:
        if active_claims:
            await renew_leases(session, [claim.run_id for claim in active_claims])
        await queue_due_runs(session)
        while len(claims := [*active_claims, *new_claims]) < MAX_CONCURRENT_RUNS:
            claim = await claim_next_run(session, excluded_hosts=list_saturated_hosts(claims))
            if claim is None:
                break
            new_claims.append(claim)
    return new_claims


def list_saturated_hosts(claims: list[Claim]) -> list[str]:
    run_counts = Counter(claim.host for claim in claims if claim.host)
    return [host for host, count in run_counts.items() if count >= MAX_CONCURRENT_RUNS_PER_HOST]


async def delete_old_sheet_runs(context: JobContext) -> None:
    """Delete the scheduled runs past their retention. Runs that an admin started are kept."""
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(SheetRun).where(
                SheetRun.trigger == SheetRunTrigger.SCHEDULE,
                SheetRun.status.not_in(OPEN_STATUSES),
                SheetRun.created_at < get_now() - SCHEDULED_RUN_RETENTION,
            )
        )


JOBS = [
    Job(sync_due_sources, interval=POLL_INTERVAL),
    Job(delete_old_sheet_runs, interval=timedelta(days=1)),
]
