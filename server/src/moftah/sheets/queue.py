"""The worker's side of the run queue. Any number of workers may call these functions."""

from collections.abc import Collection
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.sheets.models import (
    ACTIVE_STATUSES,
    IS_POLLED,
    SheetRun,
    SheetRunStatus,
    SheetRunTrigger,
    SheetSource,
)
from moftah.sheets.runs import find_open_run, queue_run

LEASE_DURATION = timedelta(seconds=30)


class Claim(NamedTuple):
    run_id: UUID
    host: str | None


async def queue_due_runs(session: AsyncSession) -> None:
    due_sources = await session.scalars(
        select(SheetSource)
        .where(IS_POLLED, SheetSource.next_sync_at <= get_now())
        .order_by(SheetSource.next_sync_at)
        .with_for_update(skip_locked=True, key_share=True)
    )
    for source in due_sources.all():
        open_run = await find_open_run(session, source)
        if open_run is None or open_run.status not in ACTIVE_STATUSES:
            await queue_run(session, source, trigger=SheetRunTrigger.SCHEDULE)


async def claim_next_run(session: AsyncSession, *, excluded_hosts: Collection[str]) -> Claim | None:
    """Lease the oldest run that is queued, or whose worker stopped renewing its lease."""
    rows = await session.execute(
        select(SheetRun, SheetSource.host)
        .join(SheetSource)
        .where(
            SheetRun.status.in_(ACTIVE_STATUSES),
            (SheetRun.status == SheetRunStatus.QUEUED) | (SheetRun.lease_expires_at <= get_now()),
            func.coalesce(SheetSource.host, "").not_in(excluded_hosts),
        )
        .order_by(SheetRun.created_at)
        .limit(1)
        .with_for_update(of=SheetRun, skip_locked=True)
    )
    if (row := rows.first()) is None:
        return None
    run, host = row
    run.status = SheetRunStatus.RUNNING
    run.lease_expires_at = get_now() + LEASE_DURATION
    run.attempt_count += 1
    return Claim(run.id, host)


async def renew_leases(session: AsyncSession, run_ids: Collection[UUID]) -> None:
    """Extend the leases of run_ids. A run that its import has locked cannot be claimed anyway."""
    unlocked_ids = (
        select(SheetRun.id).where(SheetRun.id.in_(run_ids)).with_for_update(skip_locked=True)
    )
    await session.execute(
        update(SheetRun)
        .where(SheetRun.id.in_(unlocked_ids))
        .values(lease_expires_at=get_now() + LEASE_DURATION)
    )
