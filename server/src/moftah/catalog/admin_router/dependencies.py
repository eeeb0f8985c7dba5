from typing import Annotated
from uuid import UUID

from fastapi import Depends

from moftah.catalog.models import Project
from moftah.core.dependencies import DatabaseSession
from moftah.core.records import get_record


async def lock_project(project_id: UUID, session: DatabaseSession) -> Project:
    return await get_record(session, Project, project_id, for_update=True)


LockedProject = Annotated[Project, Depends(lock_project)]
