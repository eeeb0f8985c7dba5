from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.auditing import Audit
from moftah.auth.codes import send_admin_invitation
from moftah.auth.service import revoke_account_sessions
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.pagination import Page
from moftah.members import admins, service
from moftah.members.schemas import AdminAccount, AdminCreate, PersonQuery

router = APIRouter(prefix="/admins")


@router.get("")
async def list_admins(
    query: Annotated[PersonQuery, Query()], session: DatabaseSession
) -> Page[AdminAccount]:
    return await admins.list_admins(session, query)


@router.post("", status_code=201)
async def create_admin(
    fields: AdminCreate, audit: Audit, session: DatabaseSession, settings: AppSettings
) -> AdminAccount:
    """Create an admin, and mail the code with which they set their password."""
    admin = await service.create_admin(
        session, email=fields.email, full_name=fields.full_name, password_hash=None
    )
    await send_admin_invitation(session, settings, admin)
    audit.write_record("admin.created", admin.id)
    return AdminAccount.model_validate(admin)


@router.post("/{admin_id}/deactivate")
async def deactivate_admin(admin_id: UUID, audit: Audit, session: DatabaseSession) -> AdminAccount:
    admin = await admins.deactivate_admin(session, admin_id, caller_id=audit.admin_id)
    await revoke_account_sessions(session, account_id=admin.account_id)
    audit.write_record("admin.deactivated", admin_id)
    return AdminAccount.model_validate(admin)


@router.post("/{admin_id}/reactivate")
async def reactivate_admin(admin_id: UUID, audit: Audit, session: DatabaseSession) -> AdminAccount:
    admin = await admins.set_admin_access(session, admin_id, is_active=True)
    audit.write_record("admin.reactivated", admin_id)
    return AdminAccount.model_validate(admin)


@router.post("/{admin_id}/invitation", status_code=204)
async def resend_admin_invitation(
    admin_id: UUID, audit: Audit, session: DatabaseSession, settings: AppSettings
) -> None:
    admin = await service.get_admin(session, admin_id)
    service.require_pending_invitation(admin)
    await send_admin_invitation(session, settings, admin)
    audit.write_record("admin.reinvited", admin_id)
