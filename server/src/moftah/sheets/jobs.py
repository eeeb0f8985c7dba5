from datetime import timedelta

import httpx
import structlog
from sqlalchemy import select

from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext
from moftah.sheets.models import SheetSource
from moftah.sheets.reader import read_units
from moftah.sheets.service import apply_units

SYNC_INTERVAL = timedelta(minutes=30)

logger = structlog.get_logger()


async def sync_due_sources(context: JobContext) -> None:
    async with httpx.AsyncClient() as client:
        while await sync_next_source(context, client):
            pass


async def sync_next_source(context: JobContext, client: httpx.AsyncClient) -> bool:
    """Import one due source. Return False if no source is due."""
    async with context.session_factory.begin() as session:
        source = await session.scalar(
            select(SheetSource)
            .where(SheetSource.next_sync_at <= get_now())
            .limit(1)
            .with_for_update(skip_locked=True, key_share=True)
        )
        if source is None:
            return False
        source.next_sync_at = get_now() + SYNC_INTERVAL
        try:
            response = (await client.get(source.url)).raise_for_status()
            await apply_units(session, source=source, units=read_units(response.content))
        except (httpx.HTTPError, ValueError) as error:
            logger.warning("sheet_sync_failed", source_id=str(source.id), error=repr(error))
        return True


JOBS = [Job(sync_due_sources, interval=timedelta(minutes=1))]
