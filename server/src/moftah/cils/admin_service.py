"""CILs as the network team lists, approves and rejects them."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from moftah.catalog.models import Project
from moftah.cils.admin_schemas import AdminCilQuery, AdminCilSummary
from moftah.cils.conditions import build_status_condition
from moftah.cils.errors import CilAlreadyDecidedError
from moftah.cils.messages import build_approval_notification, build_rejection_notification
from moftah.cils.models import PROTECTION_DURATION, Cil, CilStatus
from moftah.cils.service import get_cil, select_cils
from moftah.core.clock import get_now
from moftah.core.pagination import Page, fetch_page
from moftah.core.search import build_number_condition, build_phone_condition
from moftah.core.text import build_search_key
from moftah.leads.models import Lead
from moftah.members.models import Member
from moftah.notifications.service import notify_member


def build_search_condition(search_key: str) -> ColumnElement[bool]:
    return or_(
        Lead.search_key.contains(search_key),
        Member.search_key.contains(search_key),
        Project.search_key.contains(search_key),
        build_phone_condition(search_key, Cil.phone),
        build_number_condition(search_key, Cil.number, prefix="CIL-"),
    )


async def list_all_cils(session: AsyncSession, query: AdminCilQuery) -> Page[AdminCilSummary]:
    """Return a page of CILs: the review queue (`submitted`) oldest first, others newest first."""
    statement = select_cils().join(Cil.member).options(contains_eager(Cil.member))
    if search_key := build_search_key(query.search_query or ""):
        statement = statement.where(build_search_condition(search_key))
    if query.status:
        statement = statement.where(build_status_condition(query.status))
    if query.member_id:
        statement = statement.where(Cil.member_id == query.member_id)
    if query.project_id:
        statement = statement.where(Cil.project_id == query.project_id)
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Cil.submitted_at, Cil.id],
        is_descending=query.status != CilStatus.SUBMITTED,
        build_item=lambda row: AdminCilSummary.model_validate(row.Cil),
    )


async def record_decision(session: AsyncSession, *, cil_id: UUID, status: CilStatus) -> Cil:
    cil = await get_cil(session, cil_id, for_update=True)
    if cil.status != CilStatus.SUBMITTED:
        raise CilAlreadyDecidedError(f"Cil with id={cil_id} has status={cil.current_status}")
    await session.refresh(cil, ["member"])
    cil.status = status
    cil.decided_at = get_now()
    return cil


async def approve_cil(session: AsyncSession, *, cil_id: UUID) -> Cil:
    cil = await record_decision(session, cil_id=cil_id, status=CilStatus.APPROVED)
    cil.expires_at = get_now() + PROTECTION_DURATION
    await notify_member(session, member_id=cil.member_id, content=build_approval_notification(cil))
    return cil


async def reject_cil(session: AsyncSession, *, cil_id: UUID, reason: str) -> Cil:
    cil = await record_decision(session, cil_id=cil_id, status=CilStatus.REJECTED)
    cil.rejection_reason = reason
    await notify_member(session, member_id=cil.member_id, content=build_rejection_notification(cil))
    return cil
