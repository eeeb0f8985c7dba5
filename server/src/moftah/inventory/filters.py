"""Translation of unit filters to SQL conditions."""

from datetime import date

from sqlalchemy import ColumnElement, any_, func, or_, select

from moftah.catalog.models import Project
from moftah.catalog.search import build_project_term_condition, split_search_terms
from moftah.core.clock import get_cairo_date
from moftah.core.text import build_search_key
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


def build_unit_conditions(filters: UnitFilters) -> list[ColumnElement[bool]]:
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
        *map(build_term_condition, split_search_terms(filters.search_query)),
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


def build_term_condition(term: str) -> ColumnElement[bool]:
    """Return a condition for the units whose code, type or project matches the search term."""
    alternatives = [
        Unit.search_key.contains(term),
        build_project_condition(build_project_term_condition(term)),
    ]
    if term in TYPES_BY_SEARCH_TERM:
        alternatives.append(Unit.type == TYPES_BY_SEARCH_TERM[term])
    return or_(*alternatives)


def build_project_condition(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return a condition for the units whose project or developer meets condition.

    ARRAY(subquery) is evaluated once, which lets PostgreSQL use the indexes of the units table.
    """
    project_ids = select(Project.id).join(Project.developer).where(condition).correlate(None)
    return Unit.project_id == any_(func.array(project_ids.scalar_subquery()))
