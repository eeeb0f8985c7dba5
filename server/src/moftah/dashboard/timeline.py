"""The notes, quotes, visits and deals that a lead's current owner created for it, as one list."""

from datetime import datetime
from typing import Any

from sqlalchemy import SQLColumnExpression, bindparam, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.core.database import AnySelect
from moftah.core.models import Entity
from moftah.core.pagination import Page, PageQuery, fetch_page
from moftah.dashboard.timeline_schemas import TimelineEntry
from moftah.deals.models import Deal
from moftah.inventory.models import Unit
from moftah.leads.models import Lead, LeadNote
from moftah.quotes.models import Quote
from moftah.visits.models import Visit, VisitSlot

LEAD_ID = bindparam("lead_id", type_=Lead.id.type)
OWNER_ID = bindparam("owner_id", type_=Lead.owner_id.type)


def select_entries(
    model: type[Entity],
    occurred_at: SQLColumnExpression[datetime],
    **fields: str | SQLColumnExpression[Any],
) -> AnySelect:
    """Select id, occurred_at and a JSON object of fields, so that all kinds form one union."""
    keys_and_values = (argument for field in fields.items() for argument in field)
    return select(
        model.id,
        occurred_at.label("occurred_at"),
        func.jsonb_build_object(*keys_and_values).label("fields"),
    ).select_from(model)


def select_origin() -> AnySelect:
    statement = select_entries(Lead, Lead.received_at, kind="lead", source=Lead.source)
    return statement.where(Lead.id == LEAD_ID)


def select_notes() -> AnySelect:
    statement = select_entries(LeadNote, LeadNote.created_at, kind="note", text=LeadNote.text)
    return statement.where(LeadNote.lead_id == LEAD_ID, LeadNote.author_id == OWNER_ID)


def select_quotes() -> AnySelect:
    statement = select_entries(
        Quote,
        Quote.created_at,
        kind="quote",
        number=Quote.number,
        project_name=Quote.snapshot["unit"]["project_name"],
        unit_code=Quote.snapshot["unit"]["code"],
        down_payment_pct=Quote.snapshot["plan"]["down_payment_pct"],
        years=Quote.snapshot["plan"]["years"],
    )
    return statement.where(Quote.lead_id == LEAD_ID, Quote.member_id == OWNER_ID)


def select_visits() -> AnySelect:
    statement = select_entries(
        Visit,
        Visit.created_at,
        kind="visit",
        project_name=Project.name,
        starts_at=Visit.starts_at,
        status=Visit.status,
    )
    return (
        statement.join(Visit.slot)
        .join(VisitSlot.project)
        .where(Visit.lead_id == LEAD_ID, Visit.member_id == OWNER_ID)
    )


def select_deals() -> AnySelect:
    statement = select_entries(
        Deal,
        Deal.created_at,
        kind="deal",
        number=Deal.number,
        project_name=Project.name,
        unit_code=Unit.code,
        stage=Deal.stage,
    )
    return (
        statement.join(Deal.unit)
        .join(Unit.project)
        .where(Deal.lead_id == LEAD_ID, Deal.owner_id == OWNER_ID)
    )


ENTRIES = union_all(
    select_origin(), select_notes(), select_quotes(), select_visits(), select_deals()
).subquery()


async def list_timeline(
    session: AsyncSession, *, lead: Lead, query: PageQuery
) -> Page[TimelineEntry]:
    return await fetch_page(
        session,
        select(ENTRIES).params(lead_id=lead.id, owner_id=lead.owner_id),
        query=query,
        sort_columns=[ENTRIES.c.occurred_at, ENTRIES.c.id],
        is_descending=True,
        build_item=lambda row: TimelineEntry.model_validate(
            {"id": row.id, "occurred_at": row.occurred_at, **row.fields}
        ),
    )
