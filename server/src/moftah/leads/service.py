from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_cairo_day_bounds
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.core.search import (
    build_phone_condition,
)
from moftah.core.text import build_search_key
from moftah.leads.errors import LeadPhoneLockedError, LeadStatusLockedError
from moftah.leads.models import Lead, LeadSource, LeadStatus
from moftah.leads.schemas import (
    LeadCounts,
    LeadCreate,
    LeadListItem,
    LeadQuery,
    LeadSummary,
    LeadUpdate,
)

SUMMARY_COLUMNS = [getattr(Lead, field_name) for field_name in LeadSummary.model_fields]


@dataclass(frozen=True)
class LeadLocks:
    """The fields of a lead that its active CILs and deals make read-only."""

    is_phone_locked: bool
    is_status_locked: bool


async def get_own_lead(
    session: AsyncSession, *, lead_id: UUID, owner_id: UUID, for_update: bool = False
) -> Lead:
    """Return the lead if owner_id owns it, or raise NotFoundError.

    A caller that attaches a CIL, deal or visit passes for_update, which serializes it with a
    reassignment of the lead or an edit of its phone.
    """
    return await get_record(
        session, Lead, lead_id, Lead.owner_id == owner_id, for_update=for_update
    )


async def insert_lead(
    session: AsyncSession, *, owner_id: UUID, source: LeadSource, body: LeadCreate
) -> Lead | None:
    """Insert and return the lead, or return None if body.id exists."""
    inserted_leads = await session.scalars(
        insert(Lead)
        .values(
            **body.model_dump(include=set(LeadCreate.model_fields)),
            owner_id=owner_id,
            source=source,
            search_key=build_search_key(body.name),
        )
        .on_conflict_do_nothing(index_elements=[Lead.id])
        .returning(Lead)
    )
    return inserted_leads.first()


async def create_lead(session: AsyncSession, *, owner_id: UUID, body: LeadCreate) -> Lead:
    """Insert the lead unless body.id exists, and return the stored row."""
    lead = await insert_lead(session, owner_id=owner_id, source=LeadSource.SELF, body=body)
    return lead or await get_own_lead(session, lead_id=body.id, owner_id=owner_id)


def update_lead(lead: Lead, *, body: LeadUpdate, locks: LeadLocks) -> None:
    changes = {
        field_name: value
        for field_name, value in body.model_dump(exclude_unset=True).items()
        if value != getattr(lead, field_name)
    }
    if "phone" in changes and locks.is_phone_locked:
        raise LeadPhoneLockedError(f"Lead with id={lead.id} has an active CIL or deal")
    if "status" in changes and locks.is_status_locked:
        raise LeadStatusLockedError(f"Lead with id={lead.id} has an active deal")
    if changes.get("status") == LeadStatus.LOST:
        changes.setdefault("follow_up_at", None)
    if "follow_up_at" in changes:
        lead.is_follow_up_notified = False
    for field_name, value in changes.items():
        setattr(lead, field_name, value)


def build_due_follow_up_condition(
    day_end: datetime | ColumnElement[datetime],
) -> ColumnElement[bool]:
    """Match the leads whose follow-up is overdue or due before day_end."""
    return (Lead.status != LeadStatus.LOST) & (Lead.follow_up_at < day_end)


def build_filter_conditions(query: LeadQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if search_key := build_search_key(query.search_query or ""):
        conditions.append(
            Lead.search_key.contains(search_key) | build_phone_condition(search_key, Lead.phone)
        )
    if query.status:
        conditions.append(Lead.status == query.status)
    if query.is_follow_up_due:
        _, day_end = get_cairo_day_bounds()
        conditions.append(build_due_follow_up_condition(day_end))
    if query.phone:
        conditions.append(Lead.phone == query.phone)
    return conditions


async def list_leads(
    session: AsyncSession, *, owner_id: UUID, query: LeadQuery, is_protected: ColumnElement[bool]
) -> Page[LeadListItem]:
    """Return a page of leads, newest first. is_protected is an expression correlated to Lead."""
    statement = select(*SUMMARY_COLUMNS, is_protected.label("is_protected")).where(
        Lead.owner_id == owner_id, *build_filter_conditions(query)
    )
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Lead.received_at, Lead.id],
        is_descending=True,
        build_item=lambda row: LeadListItem.model_validate(row._asdict()),
    )


async def count_leads(session: AsyncSession, *, owner_id: UUID) -> LeadCounts:
    _, day_end = get_cairo_day_bounds()
    is_own_lead = Lead.owner_id == owner_id
    rows = await session.execute(
        select(Lead.status, func.count()).where(is_own_lead).group_by(Lead.status)
    )
    counts_by_status = {status.value: lead_count for status, lead_count in rows}
    due_counts = await session.scalars(
        select(func.count()).where(is_own_lead, build_due_follow_up_condition(day_end))
    )
    return LeadCounts(
        total=sum(counts_by_status.values()), follow_up_due=due_counts.one(), **counts_by_status
    )
