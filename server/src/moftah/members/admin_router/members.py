from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic.alias_generators import to_camel

from moftah.auth.auditing import Audit
from moftah.auth.codes import revoke_codes, send_member_invitation
from moftah.auth.service import revoke_account_sessions
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.pagination import Page
from moftah.members import search, service
from moftah.members.models import MemberStatus
from moftah.members.schemas import AdminMember, AdminMemberQuery, MemberCreate, MemberFields

router = APIRouter(prefix="/members")


@router.get("")
async def list_all_members(
    query: Annotated[AdminMemberQuery, Query()], session: DatabaseSession
) -> Page[AdminMember]:
    return await search.list_all_members(session, query)


@router.post("", status_code=201)
async def create_member(
    fields: MemberCreate, audit: Audit, session: DatabaseSession, settings: AppSettings
) -> AdminMember:
    """Create a member without an application, and mail the invitation."""
    member = await service.create_member(session, fields)
    await send_member_invitation(session, settings, member)
    audit.write_record("member.created", member.id)
    return AdminMember.model_validate(member)


@router.get("/{member_id}")
async def get_member(member_id: UUID, session: DatabaseSession) -> AdminMember:
    return AdminMember.model_validate(await service.get_member(session, member_id))


@router.put("/{member_id}")
async def update_member(
    member_id: UUID,
    fields: MemberFields,
    audit: Audit,
    session: DatabaseSession,
    settings: AppSettings,
) -> AdminMember:
    """Replace the details. A new email voids mailed codes and receives a pending invitation."""
    changed_fields = await service.update_member(session, member_id, fields)
    member = await service.get_member(session, member_id)
    if "email" in changed_fields:
        await revoke_codes(session, account_id=member.account_id)
        if member.is_invitation_pending:
            await send_member_invitation(session, settings, member)
    audit.write_record(
        "member.updated", member_id, {"fields": [to_camel(name) for name in changed_fields]}
    )
    return AdminMember.model_validate(member)


@router.post("/{member_id}/suspend")
async def suspend_member(member_id: UUID, audit: Audit, session: DatabaseSession) -> AdminMember:
    """Suspend a member. The sessions remain, so that the next request gets 403 and not 401."""
    member = await service.set_member_status(session, member_id, MemberStatus.SUSPENDED)
    audit.write_record("member.suspended", member_id)
    return AdminMember.model_validate(member)


@router.post("/{member_id}/reactivate")
async def reactivate_member(member_id: UUID, audit: Audit, session: DatabaseSession) -> AdminMember:
    """Let a member sign in again. Earlier sessions and their push tokens do not resume."""
    member = await service.set_member_status(session, member_id, MemberStatus.ACTIVE)
    await revoke_account_sessions(session, account_id=member.account_id)
    audit.write_record("member.reactivated", member_id)
    return AdminMember.model_validate(member)


@router.post("/{member_id}/invitation", status_code=204)
async def resend_member_invitation(
    member_id: UUID, audit: Audit, session: DatabaseSession, settings: AppSettings
) -> None:
    member = await service.lock_member(session, member_id)
    service.require_pending_invitation(member)
    await send_member_invitation(session, settings, member)
    audit.write_record("member.reinvited", member_id)
