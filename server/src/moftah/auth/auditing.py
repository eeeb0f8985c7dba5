"""The dependency with which an admin route records its change."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.audit.service import write_audit_record
from moftah.auth.dependencies import CurrentAdmin
from moftah.core.dependencies import DatabaseSession
from moftah.core.models import JsonObject


@dataclass(frozen=True)
class AuditWriter:
    session: AsyncSession
    admin_id: UUID

    def write_record(self, action: str, target_id: UUID, details: JsonObject | None = None) -> None:
        write_audit_record(
            self.session,
            admin_id=self.admin_id,
            action=action,
            target_id=target_id,
            details=details,
        )


async def get_audit_writer(admin: CurrentAdmin, session: DatabaseSession) -> AuditWriter:
    return AuditWriter(session, admin.id)


Audit = Annotated[AuditWriter, Depends(get_audit_writer)]
