"""Translation of unit filters to a SQL condition and its parameters.

A condition holds no values, so that it and the statements that use it are built only once.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from functools import cache
from operator import eq, ge, le
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import TypeEngine

from moftah.catalog.models import Project
from moftah.catalog.search import build_project_term_condition, split_search_terms
from moftah.core.clock import get_cairo_date
from moftah.core.columns import Expression
from moftah.core.database import AnySelect, fetch_rows
from moftah.core.text import build_search_key
from moftah.inventory.enums import UnitType
from moftah.inventory.instalments import MATCHES_PAYMENT_LIMITS, select_payment_parameters
from moftah.inventory.models import InventoryRevision, Unit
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


@dataclass(frozen=True)
class UnitCriteria:
    condition: ColumnElement[bool]
    parameters: dict[str, object]


@dataclass(frozen=True)
class ColumnFilter:
    """A comparison of a column with a value of build_filter_parameters, where NULL means unset."""

    column: InstrumentedAttribute[Any]
    compare: Callable[[Any, Any], ColumnElement[bool]]

    @property
    def value_type(self) -> TypeEngine[Any]:
        return ARRAY(self.column.type) if self.compare is match_any else self.column.type


def match_any(column: Expression, values: Expression) -> ColumnElement[bool]:
    return column == any_(values)


UNIT_FILTERS = {
    "price_min": ColumnFilter(Unit.price_egp, ge),
    "price_max": ColumnFilter(Unit.price_egp, le),
    "bedroom_count": ColumnFilter(Unit.bedroom_count, eq),
    "bedroom_count_min": ColumnFilter(Unit.bedroom_count, ge),
    "area_min": ColumnFilter(Unit.area_m2, ge),
    "area_max": ColumnFilter(Unit.area_m2, le),
    "delivery_date_min": ColumnFilter(Unit.delivery_date, ge),
    "delivery_date_max": ColumnFilter(Unit.delivery_date, le),
    "ready_date": ColumnFilter(Unit.delivery_sort_date, le),
    "types": ColumnFilter(Unit.type, match_any),
    "statuses": ColumnFilter(Unit.status, match_any),
    "project_id": ColumnFilter(Unit.project_id, eq),
}
PROJECT_FILTERS = {
    "project_id": ColumnFilter(Project.id, eq),
    "developer_ids": ColumnFilter(Project.developer_id, match_any),
    "city_keys": ColumnFilter(Project.city_search_key, match_any),
}


def compare_with_parameters(filters: dict[str, ColumnFilter]) -> ColumnElement[bool]:
    """Return comparisons that PostgreSQL drops from its plan where the parameter is NULL."""
    conditions = []
    for name, column_filter in filters.items():
        parameter = bindparam(name, type_=column_filter.value_type)
        is_unset = cast(parameter, column_filter.value_type).is_(None)
        conditions.append(is_unset | column_filter.compare(column_filter.column, parameter))
    return and_(*conditions)


# True for every visible unit. It lets an index scan skip the entries of an import in progress,
# each of which would otherwise cost a table read to find that it is uncommitted.
IS_COMMITTED_REVISION = Unit.revision_number <= (
    select(func.coalesce(func.max(InventoryRevision.number), 0)).scalar_subquery()
)
MATCHES_UNIT_FILTERS = and_(
    Unit.is_listed, IS_COMMITTED_REVISION, compare_with_parameters(UNIT_FILTERS)
)
SELECT_FILTERED_PROJECT_IDS = (
    select(Project.id).where(compare_with_parameters(PROJECT_FILTERS)).correlate(None)
)


async def resolve_unit_criteria(session: AsyncSession, filters: UnitFilters) -> UnitCriteria:
    """Return criteria on the units table that select the listed units matching filters."""
    terms = split_search_terms(filters.search_query)
    parameters = build_filter_parameters(filters) | await resolve_term_parameters(session, terms)
    if filters.has_payment_limit:
        statement = select_payment_parameters(SELECT_FILTERED_PROJECT_IDS)
        (row,) = await fetch_rows(session, statement, parameters)
        parameters |= row._asdict()
    condition = build_unit_condition(
        term_count=len(terms),
        has_project_filter=bool(filters.developer or filters.city),
        has_payment_limit=filters.has_payment_limit,
    )
    return UnitCriteria(condition, parameters)


@cache
def build_unit_condition(
    *, term_count: int, has_project_filter: bool, has_payment_limit: bool
) -> ColumnElement[bool]:
    return and_(
        MATCHES_UNIT_FILTERS,
        build_terms_condition(term_count),
        Unit.project_id.in_(SELECT_FILTERED_PROJECT_IDS) if has_project_filter else true(),
        MATCHES_PAYMENT_LIMITS if has_payment_limit else true(),
    )


def build_filter_parameters(filters: UnitFilters) -> dict[str, object]:
    first_year = max(filters.delivery_year or 0, filters.delivery_year_min or 0)
    return {
        "statuses": filters.status,
        "types": filters.type or None,
        "project_id": filters.project,
        "developer_ids": filters.developer or None,
        "city_keys": [build_search_key(city) for city in filters.city] or None,
        "price_min": filters.price_min,
        "price_max": filters.price_max,
        "area_min": filters.area_min,
        "area_max": filters.area_max,
        "bedroom_count": filters.bedroom_count,
        "bedroom_count_min": filters.bedroom_count_min,
        "delivery_date_min": date(first_year, 1, 1) if first_year else None,
        "delivery_date_max": date(filters.delivery_year, 12, 31) if filters.delivery_year else None,
        "ready_date": get_cairo_date() if filters.is_ready_to_move else None,
        "down_payment_max": filters.down_payment_max,
        "monthly_instalment_max": filters.monthly_instalment_max,
    }


def build_unit_term_condition(
    unit: type[Unit], *, term: Expression, term_type: Expression
) -> ColumnElement[bool]:
    """term_type is the entry of term in TYPES_BY_SEARCH_TERM, or NULL."""
    return (unit.type == term_type) | unit.search_key.contains(term)


def build_terms_condition(term_count: int) -> ColumnElement[bool]:
    """Return a condition for the units whose code, project or type matches each search term."""
    term_conditions = (
        or_(
            Unit.project_id == any_(bindparam(f"term_project_ids_{index}", type_=ARRAY(Uuid))),
            build_unit_term_condition(
                Unit, term=bindparam(f"term_{index}"), term_type=bindparam(f"term_type_{index}")
            ),
        )
        for index in range(term_count)
    )
    return and_(true(), *term_conditions)


async def resolve_term_parameters(session: AsyncSession, terms: list[str]) -> dict[str, object]:
    """Return the parameters of build_terms_condition.

    The matching projects are resolved first, so that PostgreSQL knows how selective each term is.
    """
    parameters: dict[str, object] = {}
    for index, term in enumerate(terms):
        parameters[f"term_{index}"] = term
        parameters[f"term_type_{index}"] = TYPES_BY_SEARCH_TERM.get(term)
    if terms:
        (row,) = await fetch_rows(session, select_term_project_ids(len(terms)), parameters)
        parameters |= row._asdict()
    return parameters


@cache
def select_term_project_ids(term_count: int) -> AnySelect:
    id_arrays = (
        func.array_agg(Project.id)
        .filter(build_project_term_condition(bindparam(f"term_{index}")))
        .label(f"term_project_ids_{index}")
        for index in range(term_count)
    )
    return select(*id_arrays).join_from(Project, Project.developer)
