from typing import Annotated

from fastapi import APIRouter, Depends, Query

from moftah.auth.dependencies import require_member
from moftah.catalog import service
from moftah.catalog.schemas import ProjectQuery, ProjectSummary
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page

router = APIRouter(tags=["catalog"], dependencies=[Depends(require_member)])


@router.get("/projects")
async def list_projects(
    query: Annotated[ProjectQuery, Query()], session: DatabaseSession
) -> Page[ProjectSummary]:
    return await service.list_projects(session, query)
