from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from moftah.auth.dependencies import require_member
from moftah.catalog.schemas import ProjectQuery, ProjectSummary
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.inventory.projects import get_project_detail, search_projects
from moftah.inventory.schemas import ProjectDetail

router = APIRouter(tags=["catalog"], dependencies=[Depends(require_member)])


@router.get("/projects")
async def list_projects(
    query: Annotated[ProjectQuery, Query()], session: DatabaseSession
) -> Page[ProjectSummary]:
    return await search_projects(session, query)


@router.get("/projects/{project_id}")
async def get_project(project_id: UUID, session: DatabaseSession) -> ProjectDetail:
    return await get_project_detail(session, project_id=project_id)
