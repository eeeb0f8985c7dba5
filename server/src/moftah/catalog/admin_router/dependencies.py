from typing import Annotated
from uuid import UUID

from fastapi import Depends

from moftah.audit.service import write_audit_record
from moftah.auth.dependencies import CurrentAdmin
from moftah.catalog.models import Project
from moftah.core.dependencies import DatabaseSession
from moftah.core.models import JsonObject
from moftah.core.records import get_record


class AuditWriter:
    """Writes the audit records of one request."""

    def __init__(self, admin: CurrentAdmin, session: DatabaseSession) -> None:
        self.admin_id = admin.id
        self.session = session

    def write_record(self, action: str, target_id: UUID, details: JsonObject) -> None:
        write_audit_record(
            self.session,
            admin_id=self.admin_id,
            action=action,
            target_id=target_id,
            details=details,
        )


async def lock_project(project_id: UUID, session: DatabaseSession) -> Project:
    return await get_record(session, Project, project_id, for_update=True)


Audit = Annotated[AuditWriter, Depends()]
LockedProject = Annotated[Project, Depends(lock_project)]
