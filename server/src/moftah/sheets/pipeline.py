"""Takes one claimed run through the stages: fetch, read, compare, apply."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import httpx
import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.core.database import TRANSIENT_DATABASE_ERRORS, SessionFactory
from moftah.sheets import outcomes
from moftah.sheets.failures import SheetError, UnresolvedColumnsError
from moftah.sheets.fetching.download import download_sheet
from moftah.sheets.importing.isolation import build_batch_in_subprocess
from moftah.sheets.mapping import load_read_options
from moftah.sheets.models import SheetRun, SheetRunStatus, SheetSource
from moftah.sheets.runs import ReceivedFile, load_stored_file, lock_run

MAX_ATTEMPT_COUNT = 3
MAX_CONCURRENT_IMPORTS = 2

TransportFactory = Callable[[], httpx.AsyncBaseTransport]

logger = structlog.get_logger()


class RunEndedError(Exception):
    """The run was superseded, or finished by another worker, since it was claimed."""


class Pipeline:
    """Holds no database connection while it downloads or reads a file."""

    def __init__(self, session_factory: SessionFactory, create_transport: TransportFactory) -> None:
        self.session_factory = session_factory
        self.create_transport = create_transport
        self.import_semaphore = asyncio.Semaphore(MAX_CONCURRENT_IMPORTS)

    async def process_run(self, run_id: UUID) -> None:
        try:
            file = await self.fetch_file(run_id)
            async with self.import_semaphore:
                await self.import_file(run_id, file)
        except RunEndedError:
            logger.info("sheet_run_abandoned", run_id=str(run_id))
        except SheetError as error:
            await self.record_failure(run_id, error)
        except TRANSIENT_DATABASE_ERRORS:
            # The run keeps its file, and is claimed again once its lease expires.
            logger.exception("sheet_run_interrupted", run_id=str(run_id))
        except Exception:
            logger.exception("sheet_run_crashed", run_id=str(run_id))
            message = "The import failed unexpectedly. The worker's log has the cause."
            await self.record_failure(run_id, SheetError(message))

    async def fetch_file(self, run_id: UUID) -> ReceivedFile:
        async with self.lock_running_run(run_id) as (session, source, run):
            stored_file = await load_stored_file(session, run)
        if run.attempt_count > MAX_ATTEMPT_COUNT:
            raise SheetError(f"This import was interrupted {MAX_ATTEMPT_COUNT} times.")
        if stored_file:
            return stored_file
        if source.url is None:
            raise SheetError("The source has no link and no uploaded file.")
        name, content = await download_sheet(source.url, self.create_transport())
        return ReceivedFile(name, content, get_now())

    async def import_file(self, run_id: UUID, file: ReceivedFile) -> None:
        async with self.lock_running_run(run_id) as (session, source, _):
            options = await load_read_options(session, source, file_name=file.name)
        try:
            batch = await build_batch_in_subprocess(file.content, options)
        except UnresolvedColumnsError as error:
            async with self.lock_running_run(run_id) as (_, _, run):
                outcomes.request_columns(run, file=file, error=error)
            return
        async with self.lock_running_run(run_id) as (session, source, run):
            await outcomes.import_batch(session, source, run, file=file, batch=batch)

    async def record_failure(self, run_id: UUID, error: SheetError) -> None:
        with suppress(RunEndedError):
            async with self.lock_running_run(run_id) as (_, _, run):
                outcomes.fail_run(run, error)

    @asynccontextmanager
    async def lock_running_run(
        self, run_id: UUID
    ) -> AsyncIterator[tuple[AsyncSession, SheetSource, SheetRun]]:
        async with self.session_factory.begin() as session:
            source, run = await lock_run(session, run_id)
            if run.status is not SheetRunStatus.RUNNING:
                raise RunEndedError(f"run_id={run_id} has status={run.status}")
            yield session, source, run
