"""Translation of unit filters to SQL conditions."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.catalog.search import build_project_term_condition, split_search_terms
from moftah.core.clock import get_cairo_date
from moftah.core.text import build_search_key
from moftah.inventory.instalments import build_payment_conditions
from moftah.inventory.models import Unit, UnitType
from moftah.inventory.schemas import UnitFilters

ARABIC_TYPE_NAMES = {
    UnitType.APARTMENT: ["شقة"],
    UnitType.VILLA: ["فيلا"],
    UnitType.TOWNHOUSE: ["تاون", "هاوس"],
    UnitType.DUPLEX: ["دوبلكس"],
    UnitType.CHALET: ["شاليه"],
    UnitType.OFFICE: ["إداري", "مكتب"],
    UnitType.RETAIL: ["تجاري", "محل"],
}
TYPES_BY_SEARCH_TERM = {
    build_search_key(name): unit_type
    for unit_type, arabic_names in ARABIC_TYPE_NAMES.items()
    for name in [unit_type.value, *arabic_names]
}


async def build_unit_conditions(
    session: AsyncSession, filters: UnitFilters
) -> list[ColumnElement[bool]]:
    """Return conditions on the units table that select the listed units matching filters."""
    conditions = [Unit.is_listed.expression, Unit.status.in_(filters.status)]
    if filters.project is not None:
        conditions.append(Unit.project_id == filters.project)
    if filters.developer:
        conditions.append(build_project_condition(Project.developer_id.in_(filters.developer)))
    if filters.city:
        city_keys = [build_search_key(city) for city in filters.city]
        conditions.append(build_project_condition(Project.city_search_key.in_(city_keys)))
    if filters.type:
        conditions.append(Unit.type.in_(filters.type))
    if filters.price_min is not None:
        conditions.append(Unit.price_egp >= filters.price_min)
    if filters.price_max is not None:
        conditions.append(Unit.price_egp <= filters.price_max)
    if filters.area_min is not None:
        conditions.append(Unit.area_m2 >= filters.area_min)
    if filters.area_max is not None:
        conditions.append(Unit.area_m2 <= filters.area_max)
    if filters.bedroom_count is not None:
        conditions.append(Unit.bedroom_count == filters.bedroom_count)
    if filters.bedroom_count_min is not None:
        conditions.append(Unit.bedroom_count >= filters.bedroom_count_min)
    return [
        *conditions,
        *build_delivery_conditions(filters),
        *build_payment_conditions(filters),
        *await build_search_conditions(session, filters.search_query),
    ]


def build_delivery_conditions(filters: UnitFilters) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if year := filters.delivery_year:
        conditions.append(Unit.delivery_date.between(date(year, 1, 1), date(year, 12, 31)))
    if filters.delivery_year_min:
        conditions.append(Unit.delivery_date >= date(filters.delivery_year_min, 1, 1))
    if filters.is_ready_to_move:
        conditions.append(Unit.delivery_sort_date <= get_cairo_date())
    return conditions


async def build_search_conditions(
    session: AsyncSession, search_query: str | None
) -> list[ColumnElement[bool]]:
    """Return one condition per word of search_query.

    The matching projects are resolved first, so that PostgreSQL knows how selective each word is.
    """
    terms = split_search_terms(search_query)
    if not terms:
        return []
    id_arrays = [
        func.array_agg(Project.id).filter(build_project_term_condition(term)) for term in terms
    ]
    row = (await session.execute(select(*id_arrays).join_from(Project, Project.developer))).one()
    return [
        build_term_condition(term, project_ids)
        for term, project_ids in zip(terms, row, strict=True)
    ]


def build_term_condition(term: str, project_ids: Sequence[UUID] | None) -> ColumnElement[bool]:
    """Return a condition for the units of project_ids and those whose code or type matches term."""
    alternatives = [Unit.search_key.contains(term)]
    if project_ids:
        alternatives.append(Unit.project_id == any_(literal(project_ids, ARRAY(Uuid))))
    if term in TYPES_BY_SEARCH_TERM:
        alternatives.append(Unit.type == TYPES_BY_SEARCH_TERM[term])
    return or_(*alternatives)


def build_project_condition(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return a condition for the units whose project or developer meets condition.

    ARRAY(subquery) is evaluated once, which lets PostgreSQL use the indexes of the units table.
    """
    project_ids = select(Project.id).join(Project.developer).where(condition).correlate(None)
    return Unit.project_id == any_(func.array(project_ids.scalar_subquery()))
