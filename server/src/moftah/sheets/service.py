"""An admin's changes to a source. None reads a file: they queue runs for the worker."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Developer, Project
from moftah.core.clock import get_now
from moftah.core.errors import InvalidInputError
from moftah.core.records import get_record
from moftah.inventory.models import Unit
from moftah.sheets import runs
from moftah.sheets.errors import SourceHasNoFileError, SourceHasUrlError, SourceRetiredError
from moftah.sheets.importing.apply import unlist_units
from moftah.sheets.mapping import merge_mapping
from moftah.sheets.models import ACTIVE_STATUSES, SheetRun, SheetRunTrigger, SheetSource
from moftah.sheets.reading.text import format_label
from moftah.sheets.schemas import SheetMappingUpdate, SheetSourceCreate, SheetSourceUpdate


async def lock_active_source(session: AsyncSession, source_id: UUID) -> SheetSource:
    source = await get_record(session, SheetSource, source_id, for_update=True)
    if source.retired_at:
        raise SourceRetiredError(f"source_id={source_id} is retired")
    return source


async def create_source(session: AsyncSession, values: SheetSourceCreate) -> SheetSource:
    await get_record(session, Developer, values.developer_id)
    source = SheetSource(developer_id=values.developer_id, name=values.name)
    session.add(source)
    await session.flush()
    await update_source(session, source, values)
    return source


async def update_source(
    session: AsyncSession, source: SheetSource, values: SheetSourceUpdate
) -> None:
    """Save values, and queue a run if they change what the source imports."""
    await require_own_projects(session, source, {values.project_id}, field="projectId")
    url = str(values.url) if values.url else None
    has_new_url, has_new_project = url != source.url, values.project_id != source.project_id
    source.name, source.url, source.project_id = values.name, url, values.project_id
    if has_new_url:
        source.file_name = source.file_content = None
        await runs.supersede_open_run(session, source)
    if has_new_url or has_new_project:
        with suppress(SourceHasNoFileError):
            await queue_current_file(session, source, trigger=SheetRunTrigger.MANUAL)


async def require_own_projects(
    session: AsyncSession, source: SheetSource, project_ids: set[UUID | None], *, field: str
) -> None:
    own_ids = await session.scalars(
        select(Project.id).where(Project.developer_id == source.developer_id)
    )
    if other_ids := project_ids - {None, *own_ids}:
        raise InvalidInputError(
            f"project_id={other_ids.pop()} is not a project of developer_id={source.developer_id}",
            field=field,
        )


async def queue_upload(
    session: AsyncSession, source: SheetSource, *, file_name: str, content: bytes
) -> SheetRun:
    if source.url:
        raise SourceHasUrlError(f"source_id={source.id} is fetched from its url")
    file = runs.ReceivedFile(format_label(file_name) or source.name, content, get_now())
    return await runs.queue_run(session, source, trigger=SheetRunTrigger.UPLOAD, file=file)


async def queue_sync(session: AsyncSession, source: SheetSource) -> SheetRun:
    """Return the run that is queued or running, or else queue one."""
    open_run = await runs.find_open_run(session, source)
    if open_run and open_run.status in ACTIVE_STATUSES:
        return open_run
    if source.url:
        return await runs.queue_run(session, source, trigger=SheetRunTrigger.MANUAL)
    return await queue_current_file(session, source, trigger=SheetRunTrigger.MANUAL)


async def queue_current_file(
    session: AsyncSession, source: SheetSource, *, trigger: SheetRunTrigger
) -> SheetRun:
    """Queue a run of the file under review, else of the last applied upload, else of the URL."""
    open_run = await runs.find_open_run(session, source)
    file = await runs.load_stored_file(session, open_run or source)
    if file is None and source.url is None:
        raise SourceHasNoFileError(f"source_id={source.id} has no url and no uploaded file")
    return await runs.queue_run(session, source, trigger=trigger, file=file)


async def update_mapping(
    session: AsyncSession, source: SheetSource, changes: SheetMappingUpdate
) -> SheetRun:
    await require_own_projects(session, source, set(changes.projects.values()), field="projects")
    source.mapping = merge_mapping(source.mapping, changes)
    source.is_mapping_unconfirmed = True
    return await queue_current_file(session, source, trigger=SheetRunTrigger.MAPPING)


async def retire_source(session: AsyncSession, source: SheetSource) -> None:
    developer = await lock_developer(session, source)
    source.retired_at = get_now()
    source.file_content = None
    await runs.supersede_open_run(session, source)
    await unlist_units(session, Unit.source_id == source.id, changed_at=source.retired_at)
    await update_developer_sync_time(session, developer)


async def lock_developer(session: AsyncSession, source: SheetSource) -> Developer:
    """Serialize writes to a developer's units, which several of its sources may list."""
    return await get_record(session, Developer, source.developer_id, for_update=True)


async def update_developer_sync_time(session: AsyncSession, developer: Developer) -> None:
    developer.last_synced_at = await session.scalar(
        select(func.min(SheetSource.last_synced_at)).where(
            SheetSource.developer_id == developer.id, SheetSource.retired_at.is_(None)
        )
    )
