"""The life cycle of a run.

A source has at most one open run. Except for a worker's claim, a run changes only while its
source's row is locked.
"""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from moftah.core.clock import get_now
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.sheets.errors import RunHasUnresolvedColumnsError, RunNotWaitingError
from moftah.sheets.models import (
    OPEN_STATUSES,
    SheetRun,
    SheetRunStatus,
    SheetRunTrigger,
    SheetSource,
)
from moftah.sheets.schemas import SheetRunDetail, SheetRunQuery, SheetRunSummary

SYNC_INTERVAL = timedelta(minutes=30)


class ReceivedFile(NamedTuple):
    name: str
    content: bytes
    received_at: datetime


async def find_open_run(session: AsyncSession, source: SheetSource) -> SheetRun | None:
    return await session.scalar(
        select(SheetRun).where(SheetRun.source_id == source.id, SheetRun.status.in_(OPEN_STATUSES))
    )


async def load_stored_file(
    session: AsyncSession, owner: SheetRun | SheetSource
) -> ReceivedFile | None:
    model = type(owner)
    content = await session.scalar(select(model.file_content).where(model.id == owner.id))
    received_at = owner.received_at if isinstance(owner, SheetRun) else owner.last_synced_at
    if content is None or owner.file_name is None or received_at is None:
        return None
    return ReceivedFile(owner.file_name, content, received_at)


def close_run(run: SheetRun, status: SheetRunStatus) -> None:
    run.status = status
    run.file_content = None
    run.finished_at = get_now()


async def supersede_open_run(session: AsyncSession, source: SheetSource) -> None:
    if open_run := await find_open_run(session, source):
        close_run(open_run, SheetRunStatus.SUPERSEDED)
        await session.flush()


async def queue_run(
    session: AsyncSession,
    source: SheetSource,
    *,
    trigger: SheetRunTrigger,
    file: ReceivedFile | None = None,
) -> SheetRun:
    """Replace the open run of the locked source with one that reads file, or else its URL."""
    await supersede_open_run(session, source)
    run = SheetRun(source_id=source.id, trigger=trigger)
    if file:
        run.file_name, run.file_content, run.received_at = file
    source.next_sync_at = get_now() + SYNC_INTERVAL
    session.add(run)
    await session.flush()
    return run


async def lock_run(session: AsyncSession, run_id: UUID) -> tuple[SheetSource, SheetRun]:
    run = await get_record(session, SheetRun, run_id)
    source = await get_record(session, SheetSource, run.source_id, for_update=True)
    return source, await get_record(session, SheetRun, run_id, for_update=True)


async def lock_waiting_run(session: AsyncSession, run_id: UUID) -> SheetRun:
    _, run = await lock_run(session, run_id)
    if run.status is not SheetRunStatus.NEEDS_REVIEW:
        raise RunNotWaitingError(f"run_id={run_id} has status={run.status}, not needs_review")
    return run


async def confirm_run(session: AsyncSession, run_id: UUID) -> SheetRun:
    """Queue the run again, to apply the file that the admin reviewed."""
    run = await lock_waiting_run(session, run_id)
    if not run.can_confirm:
        raise RunHasUnresolvedColumnsError(f"run_id={run_id} has columns that need a mapping")
    run.status = SheetRunStatus.QUEUED
    run.confirmed_at = get_now()
    run.attempt_count = 0
    return run


async def discard_run(session: AsyncSession, run_id: UUID) -> SheetRun:
    run = await lock_waiting_run(session, run_id)
    close_run(run, SheetRunStatus.DISCARDED)
    return run


async def get_run_detail(session: AsyncSession, run_id: UUID) -> SheetRunDetail:
    run = await session.get(SheetRun, run_id, options=[undefer(SheetRun.report)])
    if run is None:
        raise RecordNotFoundError(SheetRun, run_id)
    return SheetRunDetail.model_validate(run)


async def list_runs(
    session: AsyncSession, *, source_id: UUID, query: SheetRunQuery
) -> Page[SheetRunSummary]:
    await get_record(session, SheetSource, source_id)
    statement = select(SheetRun).where(SheetRun.source_id == source_id)
    if query.status:
        statement = statement.where(SheetRun.status == query.status)
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[SheetRun.created_at, SheetRun.id],
        is_descending=True,
        build_item=lambda row: SheetRunSummary.model_validate(row.SheetRun),
    )
