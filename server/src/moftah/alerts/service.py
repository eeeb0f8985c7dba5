"""A lead's saved search and its matching units."""

from functools import cache

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.alerts.candidates import IS_CURRENT_CANDIDATE
from moftah.alerts.models import MatchCandidate, SavedSearch
from moftah.alerts.schemas import LeadMatchQuery, LeadMatchSummary, MatchBasis
from moftah.catalog.models import Project
from moftah.core.clock import get_now
from moftah.core.models import JsonObject
from moftah.core.pagination import Page, PageQuery
from moftah.inventory.filters import UnitCriteria, resolve_unit_criteria
from moftah.inventory.schemas import UnitFilters, UnitPage, UnitQuery, UnitSort, UnitSummary
from moftah.inventory.search import count_units, fetch_unit_page, list_unit_developers
from moftah.leads.models import Lead

SUMMARY_UNIT_COUNT = 3


def build_search_values(lead: Lead, filters: UnitFilters) -> JsonObject:
    return {
        "member_id": lead.owner_id,
        "lead_id": lead.id,
        "filters": filters.model_dump(mode="json", exclude_defaults=True, exclude={"status"}),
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


async def load_filters(session: AsyncSession, lead: Lead) -> tuple[MatchBasis, UnitFilters] | None:
    if search := await session.get(SavedSearch, {"member_id": lead.owner_id, "lead_id": lead.id}):
        return MatchBasis.SAVED_SEARCH, UnitFilters.model_validate(search.filters)
    if lead.budget_egp:
        return MatchBasis.BUDGET, UnitFilters(price_max=lead.budget_egp)
    return None


@cache
def build_recent_condition(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return condition & select(MatchCandidate).where(IS_CURRENT_CANDIDATE).exists()


def limit_to_recent_units(criteria: UnitCriteria) -> UnitCriteria:
    return UnitCriteria(build_recent_condition(criteria.condition), criteria.parameters)


async def search_matches(
    session: AsyncSession, filters: UnitFilters, criteria: UnitCriteria, query: PageQuery
) -> tuple[Page[UnitSummary], int | None]:
    """Return a page, the units closest to the client's limit first, and a first page's count."""
    unit_query = UnitQuery(
        **dict(filters), sort=UnitSort.PRICE_DESC, cursor=query.cursor, limit=query.limit
    )
    page = await fetch_unit_page(session, criteria, unit_query)
    if query.cursor is not None:
        return page, None
    return page, await count_units(session, criteria) if page.next_cursor else len(page.items)


async def list_matches(session: AsyncSession, lead: Lead, query: LeadMatchQuery) -> UnitPage:
    basis_and_filters = await load_filters(session, lead)
    if basis_and_filters is None:
        return UnitPage(items=[], next_cursor=None, developers=[], total_count=0)
    _, filters = basis_and_filters
    criteria = await resolve_unit_criteria(session, filters)
    if query.is_recent:
        criteria = limit_to_recent_units(criteria)
    page, total_count = await search_matches(session, filters, criteria, query)
    developers = await list_unit_developers(session, page.items)
    return UnitPage(**dict(page), developers=developers, total_count=total_count)


async def summarize_matches(session: AsyncSession, lead: Lead) -> LeadMatchSummary | None:
    basis_and_filters = await load_filters(session, lead)
    if basis_and_filters is None:
        return None
    basis, filters = basis_and_filters
    criteria = await resolve_unit_criteria(session, filters)
    query = PageQuery(limit=SUMMARY_UNIT_COUNT)
    page, total_count = await search_matches(session, filters, criteria, query)
    recent_page, recent_count = await search_matches(
        session, filters, limit_to_recent_units(criteria), query
    )
    units_by_id = {unit.id: unit for unit in recent_page.items + page.items}
    units = list(units_by_id.values())[:SUMMARY_UNIT_COUNT]
    return LeadMatchSummary(
        basis=basis,
        filters=filters,
        project=await session.get(Project, filters.project) if filters.project else None,
        total_count=total_count,
        recent_count=recent_count,
        units=units,
        developers=await list_unit_developers(session, units),
    )
