"""The paged unit search."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    Uuid,
    any_,
    bindparam,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.columns import THUMBNAIL_URL
from moftah.catalog.models import Developer, Project
from moftah.catalog.payout import calculate_payout
from moftah.catalog.search import split_search_terms
from moftah.catalog.service import SELECT_DEVELOPERS
from moftah.core.database import AnySelect, convert_to_dicts, fetch_rows
from moftah.core.models import JsonObject
from moftah.core.pagination import (
    Page,
    SortColumn,
    build_next_cursor,
    build_page_parameters,
    fetch_page,
    join_to_page,
)
from moftah.inventory.badges import BADGE_COLUMNS
from moftah.inventory.filters import (
    UnitCriteria,
    build_terms_condition,
    resolve_term_parameters,
    resolve_unit_criteria,
)
from moftah.inventory.instalments import attach_matching_plans
from moftah.inventory.models import Unit
from moftah.inventory.schemas import (
    AdminUnitQuery,
    AdminUnitSummary,
    UnitFacts,
    UnitPage,
    UnitQuery,
    UnitSort,
    UnitSummary,
)

MAX_EXACT_COUNT = 10_000
COUNT_LIMIT = bindparam("count_limit", callable_=lambda: MAX_EXACT_COUNT + 1, type_=Integer)

SORT_COLUMNS: dict[UnitSort, SortColumn] = {
    UnitSort.PRICE_ASC: Unit.price_egp,
    UnitSort.PRICE_DESC: Unit.price_egp,
    UnitSort.AREA_ASC: Unit.area_m2,
    UnitSort.AREA_DESC: Unit.area_m2,
    UnitSort.PRICE_PER_M2_ASC: Unit.price_per_m2_egp,
    UnitSort.DELIVERY_ASC: Unit.delivery_sort_date,
}
DESCENDING_SORTS = {UnitSort.PRICE_DESC, UnitSort.AREA_DESC}

UNIT_FACT_COLUMNS = [getattr(Unit, field_name) for field_name in UnitFacts.model_fields]
SELECT_UNIT_SUMMARIES = select(
    *UNIT_FACT_COLUMNS,
    *BADGE_COLUMNS,
    Project.name.label("project_name"),
    Project.city,
    Project.developer_id,
    Project.is_hot_launch,
    Project.commission_rate,
    THUMBNAIL_URL.label("thumbnail_url"),
).join(Unit.project)
SELECT_DEVELOPERS_BY_ID = SELECT_DEVELOPERS.where(
    Developer.id == any_(bindparam("developer_ids", type_=ARRAY(Uuid)))
)


async def search_units(session: AsyncSession, query: UnitQuery) -> UnitPage:
    criteria = await resolve_unit_criteria(session, query)
    page = await fetch_unit_page(session, criteria, query)
    is_first_page = query.cursor is None
    if is_first_page and page.next_cursor is not None:
        statement = select_matching_developers(criteria.condition)
        developers = convert_to_dicts(await fetch_rows(session, statement, criteria.parameters))
        total_count = developers[0]["total_count"] if developers else 0
    else:
        developers = await list_unit_developers(session, page.items)
        total_count = len(page.items) if is_first_page else None
    return UnitPage(**dict(page), developers=developers, total_count=total_count)


async def fetch_unit_page(
    session: AsyncSession, criteria: UnitCriteria, query: UnitQuery
) -> Page[UnitSummary]:
    sort_columns = list_sort_columns(query.sort)
    rows = await fetch_rows(
        session,
        select_unit_page(criteria.condition, query.sort, has_cursor=query.cursor is not None),
        criteria.parameters | build_page_parameters(query, sort_columns),
    )
    units = [build_unit_summary(fields) for fields in convert_to_dicts(rows[: query.limit])]
    await attach_matching_plans(session, units, query)
    return Page(items=units, next_cursor=build_next_cursor(rows, query, sort_columns))


async def list_unit_developers(session: AsyncSession, units: list[UnitSummary]) -> list[JsonObject]:
    parameters = {"developer_ids": list({unit.developer_id for unit in units})}
    return convert_to_dicts(await fetch_rows(session, SELECT_DEVELOPERS_BY_ID, parameters))


async def count_units(session: AsyncSession, criteria: UnitCriteria) -> int:
    """Return the number of units that meet criteria, or MAX_EXACT_COUNT + 1 if it is greater."""
    result = await session.execute(select_match_count(criteria.condition), criteria.parameters)
    return result.scalar_one()


def list_sort_columns(sort: UnitSort) -> list[SortColumn]:
    return [SORT_COLUMNS[sort], Unit.id]


@lru_cache
def select_unit_page(
    condition: ColumnElement[bool], sort: UnitSort, *, has_cursor: bool
) -> AnySelect:
    """Find the page's ids in a covering index, and read the table for those units alone."""
    return join_to_page(
        SELECT_UNIT_SUMMARIES,
        select(Unit.id).where(condition),
        list_sort_columns(sort),
        is_descending=sort in DESCENDING_SORTS,
        has_cursor=has_cursor,
    )


def select_counted_matches(condition: ColumnElement[bool]) -> Select[UUID]:
    return select(Unit.project_id).where(condition).limit(COUNT_LIMIT)


@lru_cache
def select_match_count(condition: ColumnElement[bool]) -> Select[int]:
    return select(func.count()).select_from(select_counted_matches(condition).subquery())


@lru_cache
def select_matching_developers(condition: ColumnElement[bool]) -> AnySelect:
    """Select the developers of all matching units, each row with the capped total_count.

    The counted units name their developers. Only a count that reaches its cap leaves other
    developers to be searched for a matching unit.
    """
    matches = select_counted_matches(condition).subquery()
    counts = (
        select(matches.c.project_id, func.count().label("unit_count"))
        .group_by(matches.c.project_id)
        .cte()
    )
    total_count = select(func.sum(counts.c.unit_count).cast(Integer)).scalar_subquery()
    counted_ids = select(Project.developer_id).join(counts, counts.c.project_id == Project.id)
    # Until its first import commits, a developer has only uncommitted index entries to scan.
    has_synced = Developer.last_synced_at.is_not(None)
    first_match = (
        select(Unit.project_id)
        .join(Unit.project)
        .where(Project.developer_id == Developer.id, condition)
        .limit(1)
        .scalar_subquery()
    )
    return SELECT_DEVELOPERS.add_columns(total_count.label("total_count")).where(
        or_(
            Developer.id.in_(counted_ids),
            (total_count == COUNT_LIMIT) & has_synced & first_match.is_not(None),
        )
    )


def build_unit_summary(fields: dict[str, Any]) -> UnitSummary:
    fields["estimated_payout_egp"] = calculate_payout(
        sale_price_egp=fields["price_egp"], commission_rate=fields["commission_rate"]
    )
    return UnitSummary.model_validate(fields)


async def search_all_units(session: AsyncSession, query: AdminUnitQuery) -> Page[AdminUnitSummary]:
    """Return units of any status, unlisted ones included, grouped by project and sorted by code."""
    terms = split_search_terms(query.search_query)
    parameters = await resolve_term_parameters(session, terms)
    conditions = [build_terms_condition(len(terms))]
    if query.project_id is not None:
        conditions.append(Unit.project_id == query.project_id)
    if query.status is not None:
        conditions.append(Unit.status == query.status)
    if query.is_listed is not None:
        conditions.append(Unit.is_listed == query.is_listed)
    statement = select(
        *UNIT_FACT_COLUMNS,
        Unit.is_listed,
        Unit.sheet_status,
        Unit.hold_status,
        Unit.updated_at,
        Project.name.label("project_name"),
        Developer.name.label("developer_name"),
    )
    return await fetch_page(
        session,
        statement.join(Unit.project).join(Project.developer).where(*conditions).params(parameters),
        query=query,
        sort_columns=[Unit.project_id, Unit.code],
        build_item=AdminUnitSummary.model_validate,
    )
