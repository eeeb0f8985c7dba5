"""Leads as the network team lists, assigns and reassigns them.

has_active_records is a condition, correlated to Lead, for an active CIL, deal or visit. The router
builds it, because those records belong to higher domains.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.core.columns import select_reference
from moftah.core.database import AnyRow, AnySelect
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.leads.admin_schemas import (
    AdminLeadQuery,
    AdminLeadSummary,
    LeadAssignment,
    LeadReassignment,
)
from moftah.leads.errors import (
    InvalidAssigneeError,
    LeadHasActiveRecordsError,
    LeadNotFromNetworkError,
    LeadOwnerChangedError,
)
from moftah.leads.messages import build_assignment_notification, build_unassignment_notification
from moftah.leads.models import Lead, LeadSource, LeadStatus
from moftah.leads.service import SUMMARY_COLUMNS, build_filter_conditions, insert_lead
from moftah.members.models import Member
from moftah.members.schemas import MemberReference
from moftah.members.service import lock_active_member
from moftah.notifications.service import notify_member

LEAD_COLUMNS = [
    *SUMMARY_COLUMNS,
    Lead.received_at,
    select_reference(MemberReference, Member, Lead.owner_id).label("owner"),
]


def select_leads(has_active_records: ColumnElement[bool]) -> AnySelect:
    can_reassign = and_(Lead.source == LeadSource.ASSIGNED, ~has_active_records)
    return select(*LEAD_COLUMNS, can_reassign.label("can_reassign"))


def build_summary(row: AnyRow) -> AdminLeadSummary:
    return AdminLeadSummary.model_validate(row._asdict())


async def get_lead_summary(
    session: AsyncSession, *, lead_id: UUID, has_active_records: ColumnElement[bool]
) -> AdminLeadSummary:
    rows = await session.execute(select_leads(has_active_records).where(Lead.id == lead_id))
    return build_summary(rows.one())


async def list_all_leads(
    session: AsyncSession, query: AdminLeadQuery, *, has_active_records: ColumnElement[bool]
) -> Page[AdminLeadSummary]:
    statement = select_leads(has_active_records).where(*build_filter_conditions(query))
    if query.owner_id:
        statement = statement.where(Lead.owner_id == query.owner_id)
    if query.source:
        statement = statement.where(Lead.source == query.source)
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Lead.received_at, Lead.id],
        is_descending=True,
        build_item=build_summary,
    )


async def require_active_assignee(session: AsyncSession, *, member_id: UUID) -> None:
    if await lock_active_member(session, member_id) is None:
        raise InvalidAssigneeError(f"ownerId={member_id} is not an active member", field="ownerId")


async def assign_lead(session: AsyncSession, *, body: LeadAssignment) -> Lead | None:
    """Create and return a lead for body.owner_id, or return None if body.id exists."""
    await require_active_assignee(session, member_id=body.owner_id)
    lead = await insert_lead(session, owner_id=body.owner_id, source=LeadSource.ASSIGNED, body=body)
    if lead is not None:
        await notify_member(
            session, member_id=lead.owner_id, content=build_assignment_notification(lead)
        )
    return lead


async def reassign_lead(
    session: AsyncSession,
    *,
    lead_id: UUID,
    body: LeadReassignment,
    has_active_records: ColumnElement[bool],
) -> None:
    lead = await get_record(session, Lead, lead_id, for_update=True)
    if lead.source != LeadSource.ASSIGNED:
        raise LeadNotFromNetworkError(f"Lead with id={lead_id} has source={lead.source}")
    if lead.owner_id != body.current_owner_id:
        raise LeadOwnerChangedError(f"Lead with id={lead_id} has owner_id={lead.owner_id}")
    if lead.owner_id == body.owner_id:
        raise InvalidAssigneeError("ownerId equals currentOwnerId", field="ownerId")
    # A statement after the lock sees the records of a transaction that held the lock before.
    if await session.scalar(select(Lead.id).where(Lead.id == lead_id, has_active_records)):
        raise LeadHasActiveRecordsError(f"Lead with id={lead_id} has an active CIL, deal or visit")
    await require_active_assignee(session, member_id=body.owner_id)

    await notify_member(
        session, member_id=lead.owner_id, content=build_unassignment_notification(lead)
    )
    await notify_member(
        session, member_id=body.owner_id, content=build_assignment_notification(lead)
    )
    lead.owner_id = body.owner_id
    lead.status = LeadStatus.NEW
    lead.follow_up_at = None
    lead.received_at = get_now()
