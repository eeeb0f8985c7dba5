from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.core.text import build_search_key
from moftah.leads.models import Lead
from moftah.leads.schemas import LeadCreate, LeadQuery, LeadSummary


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


async def create_lead(session: AsyncSession, *, owner_id: UUID, body: LeadCreate) -> Lead:
    """Insert the lead unless body.id exists, and return the stored row."""
    await session.execute(
        insert(Lead)
        .values(**body.model_dump(), owner_id=owner_id, search_key=build_search_key(body.name))
        .on_conflict_do_nothing(index_elements=[Lead.id])
    )
    return await get_own_lead(session, lead_id=body.id, owner_id=owner_id)


async def list_leads(
    session: AsyncSession, *, owner_id: UUID, query: LeadQuery
) -> Page[LeadSummary]:
    statement = select(Lead).where(Lead.owner_id == owner_id)
    if search_key := build_search_key(query.search_query or ""):
        statement = statement.where(
            or_(Lead.search_key.contains(search_key), Lead.phone.contains(search_key))
        )
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Lead.created_at, Lead.id],
        is_descending=True,
        build_item=lambda row: LeadSummary.model_validate(row.Lead),
    )
