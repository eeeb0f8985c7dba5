from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.auditing import Audit
from moftah.catalog import launches, photos, service
from moftah.catalog.admin_router.dependencies import LockedProject
from moftah.catalog.admin_schemas import ProjectCreation, ProjectUpdate
from moftah.catalog.schemas import ProjectQuery, ProjectSummary
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.inventory.projects import get_admin_project_detail, search_projects
from moftah.inventory.schemas import AdminProjectDetail
from moftah.media.dependencies import DeferredMediaEraser

router = APIRouter(prefix="/projects")


@router.get("")
async def list_all_projects(
    query: Annotated[ProjectQuery, Query()], session: DatabaseSession
) -> Page[ProjectSummary]:
    return await search_projects(session, query)


@router.post("", status_code=201)
async def create_project(
    body: ProjectCreation, audit: Audit, session: DatabaseSession
) -> AdminProjectDetail:
    project = await service.create_project(session, **dict(body))
    details = {"name": project.name, "commissionRate": project.commission_rate}
    audit.write_record("project.created", project.id, details)
    return await get_admin_project_detail(session, project_id=project.id)


@router.get("/{project_id}")
async def get_admin_project(project_id: UUID, session: DatabaseSession) -> AdminProjectDetail:
    return await get_admin_project_detail(session, project_id=project_id)


@router.put("/{project_id}")
async def update_project(
    project: LockedProject, body: ProjectUpdate, audit: Audit, session: DatabaseSession
) -> AdminProjectDetail:
    details = {
        "name": body.name,
        "commissionRate": body.commission_rate,
        "previousCommissionRate": project.commission_rate,
    }
    await service.update_project(session, project, body)
    audit.write_record("project.updated", project.id, details)
    return await get_admin_project_detail(session, project_id=project.id)


@router.delete("/{project_id}", status_code=204)
async def delete_project(
    project: LockedProject,
    audit: Audit,
    session: DatabaseSession,
    erase_media: DeferredMediaEraser,
) -> None:
    await service.delete_project(session, project)
    erase_media(photos.build_unused_photos_condition(project.photo_ids))
    audit.write_record("project.deleted", project.id, {"name": project.name})


@router.post("/{project_id}/launch")
async def publish_launch(
    project: LockedProject, audit: Audit, session: DatabaseSession
) -> AdminProjectDetail:
    await launches.publish_launch(session, project)
    audit.write_record("launch.published", project.id, {"name": project.name})
    return await get_admin_project_detail(session, project_id=project.id)


@router.delete("/{project_id}/launch")
async def end_launch(
    project: LockedProject, audit: Audit, session: DatabaseSession
) -> AdminProjectDetail:
    await launches.end_launch(session, project)
    audit.write_record("launch.ended", project.id, {"name": project.name})
    return await get_admin_project_detail(session, project_id=project.id)
