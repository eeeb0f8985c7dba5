"""Routes that answer 202 queue a run. Poll it until its status is neither queued nor running."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, UploadFile

from moftah.auth.auditing import Audit
from moftah.auth.upload_route import AdminUploadRoute
from moftah.catalog.service import create_project
from moftah.core.dependencies import DatabaseSession
from moftah.core.models import JsonObject
from moftah.core.pagination import Page
from moftah.sheets import health, runs, service
from moftah.sheets.models import SheetSource
from moftah.sheets.schemas import (
    SheetMappingUpdate,
    SheetProjectCreate,
    SheetRunDetail,
    SheetRunQuery,
    SheetRunSummary,
    SheetSourceCreate,
    SheetSourceDetail,
    SheetSourceQuery,
    SheetSourceSummary,
    SheetSourceUpdate,
)

router = APIRouter(tags=["admin-sheets"])
upload_router = APIRouter(route_class=AdminUploadRoute)


async def lock_source(source_id: UUID, session: DatabaseSession) -> SheetSource:
    return await service.lock_active_source(session, source_id)


def describe_source(source: SheetSource) -> JsonObject:
    """Return audit details without the URL, because a share link is a credential."""
    return {"name": source.name, "host": source.host, "projectId": source.project_id}


LockedSource = Annotated[SheetSource, Depends(lock_source)]


@router.get("/sheet-sources")
async def list_sheet_sources(
    query: Annotated[SheetSourceQuery, Query()], session: DatabaseSession
) -> Page[SheetSourceSummary]:
    return await health.list_sources(session, query)


@router.post("/sheet-sources", status_code=201)
async def create_sheet_source(
    body: SheetSourceCreate, session: DatabaseSession, audit: Audit
) -> SheetSourceDetail:
    """Create a source. With a url, its first run is queued at once."""
    source = await service.create_source(session, body)
    audit.write_record("sheet_source.created", source.id, describe_source(source))
    return await health.get_source_detail(session, source.id)


@router.get("/sheet-sources/{source_id}")
async def get_sheet_source(source_id: UUID, session: DatabaseSession) -> SheetSourceDetail:
    return await health.get_source_detail(session, source_id)


@router.put("/sheet-sources/{source_id}")
async def update_sheet_source(
    source: LockedSource, body: SheetSourceUpdate, session: DatabaseSession, audit: Audit
) -> SheetSourceDetail:
    await service.update_source(session, source, body)
    audit.write_record("sheet_source.updated", source.id, describe_source(source))
    return await health.get_source_detail(session, source.id)


@router.post("/sheet-sources/{source_id}/retire")
async def retire_sheet_source(
    source: LockedSource, session: DatabaseSession, audit: Audit
) -> SheetSourceDetail:
    """Stop syncing the source and unlist its units."""
    await service.retire_source(session, source)
    audit.write_record("sheet_source.retired", source.id, describe_source(source))
    return await health.get_source_detail(session, source.id)


@upload_router.post("/sheet-sources/{source_id}/file", status_code=202)
async def upload_sheet_file(
    source: LockedSource, file: UploadFile, session: DatabaseSession, audit: Audit
) -> SheetRunSummary:
    """Queue a preview of the file. Nothing changes until the run is confirmed."""
    run = await service.queue_upload(
        session, source, file_name=file.filename or "", content=await file.read()
    )
    audit.write_record("sheet_source.uploaded", source.id, {"fileName": run.file_name})
    return SheetRunSummary.model_validate(run)


@router.post("/sheet-sources/{source_id}/sync", status_code=202)
async def sync_sheet_source(
    source: LockedSource, session: DatabaseSession, audit: Audit
) -> SheetRunSummary:
    run = await service.queue_sync(session, source)
    audit.write_record("sheet_source.synced", source.id, describe_source(source))
    return SheetRunSummary.model_validate(run)


@router.patch("/sheet-sources/{source_id}/mapping", status_code=202)
async def update_sheet_mapping(
    source: LockedSource, body: SheetMappingUpdate, session: DatabaseSession, audit: Audit
) -> SheetRunSummary:
    """Save the choices, and queue a new preview that supersedes the run under review."""
    run = await service.update_mapping(session, source, body)
    choices = body.model_dump(by_alias=True, exclude_unset=True)
    audit.write_record("sheet_source.mapped", source.id, choices)
    return SheetRunSummary.model_validate(run)


@router.post("/sheet-sources/{source_id}/projects", status_code=202)
async def create_sheet_project(
    source: LockedSource, body: SheetProjectCreate, session: DatabaseSession, audit: Audit
) -> SheetRunSummary:
    """Create a project for an unknown name in the sheet, map the name, and queue a new preview."""
    project = await create_project(
        session,
        developer_id=source.developer_id,
        name=body.name,
        city=body.city,
        commission_rate=body.commission_rate,
    )
    audit.write_record("project.created", project.id, body.model_dump(by_alias=True))
    changes = SheetMappingUpdate(projects={body.sheet_value: project.id})
    return await update_sheet_mapping(source, changes, session, audit)


@router.get("/sheet-sources/{source_id}/runs")
async def list_sheet_runs(
    source_id: UUID, query: Annotated[SheetRunQuery, Query()], session: DatabaseSession
) -> Page[SheetRunSummary]:
    return await runs.list_runs(session, source_id=source_id, query=query)


@router.get("/sheet-runs/{run_id}")
async def get_sheet_run(run_id: UUID, session: DatabaseSession) -> SheetRunDetail:
    return await runs.get_run_detail(session, run_id)


@router.post("/sheet-runs/{run_id}/confirm", status_code=202)
async def confirm_sheet_run(
    run_id: UUID, session: DatabaseSession, audit: Audit
) -> SheetRunSummary:
    run = await runs.confirm_run(session, run_id)
    audit.write_record("sheet_run.confirmed", run.id, {"fileName": run.file_name})
    return SheetRunSummary.model_validate(run)


@router.post("/sheet-runs/{run_id}/discard")
async def discard_sheet_run(
    run_id: UUID, session: DatabaseSession, audit: Audit
) -> SheetRunSummary:
    run = await runs.discard_run(session, run_id)
    audit.write_record("sheet_run.discarded", run.id, {"fileName": run.file_name})
    return SheetRunSummary.model_validate(run)


router.include_router(upload_router)
