"""A lead's saved search and its matching units."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.alerts.candidates import IS_CURRENT_CANDIDATE
from moftah.alerts.models import MatchCandidate, SavedSearch
from moftah.alerts.schemas import LeadMatchQuery, LeadMatchSummary, MatchBasis
from moftah.catalog.models import Project
from moftah.catalog.schemas import ProjectReference
from moftah.catalog.search import split_search_terms
from moftah.core.clock import get_now
from moftah.core.models import JsonObject
from moftah.core.text import build_search_key
from moftah.inventory.schemas import UnitFilters, UnitPage, UnitQuery, UnitSort
from moftah.inventory.search import search_units
from moftah.leads.models import Lead

SUMMARY_UNIT_COUNT = 3


def build_search_values(lead: Lead, filters: UnitFilters) -> JsonObject:
    return {
        "member_id": lead.owner_id,
        "lead_id": lead.id,
        "filters": filters.model_dump(mode="json", exclude_defaults=True, exclude={"status"}),
        "city_keys": [build_search_key(city) for city in filters.city] or None,
        "search_terms": split_search_terms(filters.search_query) or None,
        "checked_at": get_now(),
    }


async def save_search(session: AsyncSession, lead: Lead, filters: UnitFilters) -> None:
    values = build_search_values(lead, filters)
    await session.execute(
        insert(SavedSearch)
        .values(values)
        .on_conflict_do_update(index_elements=["member_id", "lead_id"], set_=values)
    )


async def delete_search(session: AsyncSession, lead: Lead) -> None:
    await session.execute(delete(SavedSearch).filter_by(member_id=lead.owner_id, lead_id=lead.id))


async def load_criteria(session: AsyncSession, lead: Lead) -> tuple[MatchBasis, UnitFilters] | None:
    if search := await session.get(SavedSearch, {"member_id": lead.owner_id, "lead_id": lead.id}):
        return MatchBasis.SAVED_SEARCH, UnitFilters.model_validate(search.filters)
    if lead.budget_egp:
        return MatchBasis.BUDGET, UnitFilters(price_max=lead.budget_egp)
    return None


async def search_matches(
    session: AsyncSession, filters: UnitFilters, query: LeadMatchQuery
) -> UnitPage:
    """Return a page of the units that match filters, the closest to the client's limit first."""
    unit_query = UnitQuery(
        **dict(filters), sort=UnitSort.PRICE_DESC, cursor=query.cursor, limit=query.limit
    )
    if not query.is_recent:
        return await search_units(session, unit_query)
    is_recent = select(MatchCandidate).where(IS_CURRENT_CANDIDATE).exists()
    return await search_units(session, unit_query, is_recent)


async def list_matches(session: AsyncSession, lead: Lead, query: LeadMatchQuery) -> UnitPage:
    criteria = await load_criteria(session, lead)
    if criteria is None:
        return UnitPage(items=[], next_cursor=None, developers=[], total_count=0)
    _, filters = criteria
    return await search_matches(session, filters, query)


async def summarize_matches(session: AsyncSession, lead: Lead) -> LeadMatchSummary | None:
    criteria = await load_criteria(session, lead)
    if criteria is None:
        return None
    basis, filters = criteria
    page = await search_matches(session, filters, LeadMatchQuery(limit=SUMMARY_UNIT_COUNT))
    recent_page = await search_matches(
        session, filters, LeadMatchQuery(limit=SUMMARY_UNIT_COUNT, is_recent=True)
    )
    units_by_id = {unit.id: unit for unit in recent_page.items + page.items}
    project = await session.get(Project, filters.project) if filters.project else None
    return LeadMatchSummary(
        basis=basis,
        filters=filters,
        project=ProjectReference.model_validate(project) if project else None,
        total_count=page.total_count or 0,
        recent_count=recent_page.total_count or 0,
        units=list(units_by_id.values())[:SUMMARY_UNIT_COUNT],
        developers=page.developers,
    )
