"""One statement that counts the unreported matches of many saved searches.

inventory/filters.py builds conditions from the values of one search. Here the values are columns,
and NULL means that the filter is unset. A seeded test holds the two to the same results.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    Text,
    any_,
    case,
    cast,
    extract,
    func,
    or_,
    select,
    true,
)

from moftah.alerts.candidates import IS_CURRENT_CANDIDATE
from moftah.alerts.models import MatchCandidate, SavedSearch
from moftah.catalog.models import PaymentPlan, Project
from moftah.catalog.search import build_project_term_condition
from moftah.core.clock import get_cairo_date
from moftah.inventory.enums import UnitStatus
from moftah.inventory.filters import TYPES_BY_SEARCH_TERM
from moftah.inventory.instalments import get_upfront_end_date, select_price_ceilings
from moftah.inventory.models import Unit

Condition = ColumnElement[bool]

INTEGER_FILTER_NAMES = (
    "price_min",
    "price_max",
    "down_payment_max",
    "monthly_instalment_max",
    "area_min",
    "area_max",
    "bedroom_count",
    "bedroom_count_min",
    "delivery_year",
    "delivery_year_min",
)


def select_match_counts(search_condition: Condition) -> Select[UUID, UUID, int, int]:
    """Select member_id, lead_id, unit_count and lowest_price_egp per search that has a match."""
    searches = build_searches(search_condition)
    units = build_candidate_units(searches)
    search_projects = build_search_projects(searches, units)
    return (
        select(
            search_projects.c.member_id,
            search_projects.c.lead_id,
            func.count().label("unit_count"),
            func.min(units.c.price_egp).label("lowest_price_egp"),
        )
        .join_from(search_projects, units, units.c.project_id == search_projects.c.project_id)
        .where(*build_unit_conditions(search_projects, units))
        .group_by(search_projects.c.member_id, search_projects.c.lead_id)
    )


def materialize_rows(statement: Select[*tuple[Any, ...]], name: str) -> CTE:
    """Return a CTE whose columns are computed once per row, and not again per joined row."""
    return statement.cte(name).prefix_with("MATERIALIZED")


def build_searches(search_condition: Condition) -> CTE:
    filters = SavedSearch.filters
    columns: list[Any] = [
        SavedSearch.member_id,
        SavedSearch.lead_id,
        SavedSearch.checked_at,
        SavedSearch.city_keys,
        SavedSearch.search_terms,
        *(
            filters[name].label(name)
            for name in ("project", "developer", "type", "is_ready_to_move")
        ),
        *(cast(filters[name], BigInteger).label(name) for name in INTEGER_FILTER_NAMES),
    ]
    return materialize_rows(select(*columns).where(search_condition), "searches")


def build_candidate_units(searches: CTE) -> CTE:
    statement = (
        select(
            MatchCandidate.found_at,
            Unit.project_id,
            Unit.search_key,
            Unit.type,
            Unit.price_egp,
            Unit.area_m2,
            Unit.bedroom_count,
            Unit.delivery_sort_date,
            cast(extract("year", Unit.delivery_date), Integer).label("delivery_year"),
        )
        .join_from(MatchCandidate, Unit, IS_CURRENT_CANDIDATE)
        .where(
            MatchCandidate.found_at > select(func.min(searches.c.checked_at)).scalar_subquery(),
            Unit.is_listed,
            Unit.status == UnitStatus.AVAILABLE,
        )
    )
    return materialize_rows(statement, "candidate_units")


def build_search_projects(searches: CTE, units: CTE) -> CTE:
    """Return each search with each project that it allows, and what its units still must meet."""
    search = searches.c
    ceilings = (
        select_price_ceilings(
            down_payment_max=search.down_payment_max,
            monthly_instalment_max=search.monthly_instalment_max,
        )
        .where(
            PaymentPlan.project_id == Project.id,
            func.coalesce(search.down_payment_max, search.monthly_instalment_max).is_not(None),
        )
        .correlate_except(PaymentPlan)
        .lateral()
    )
    terms = func.unnest(search.search_terms, type_=Text).alias("term")
    unit_terms = (
        select(terms.column)
        .where(~build_project_term_condition(terms.column))
        .correlate_except(terms)
    )
    statement = (
        select(
            searches,
            ceilings,
            Project.id.label("project_id"),
            func.array(unit_terms.scalar_subquery()).label("unit_terms"),
        )
        .join_from(Project, Project.developer)
        .join(searches, true())
        .join(ceilings, true())
        .where(
            Project.id.in_(select(units.c.project_id)),
            search.project.is_(None) | search.project.has_key(cast(Project.id, Text)),
            search.developer.is_(None) | search.developer.has_key(cast(Project.developer_id, Text)),
            search.city_keys.is_(None) | (Project.city_search_key == any_(search.city_keys)),
        )
    )
    return materialize_rows(statement, "search_projects")


def build_unit_conditions(search_projects: CTE, units: CTE) -> list[Condition]:
    search, unit = search_projects.c, units.c
    price_ceiling = case(
        (unit.delivery_sort_date <= get_upfront_end_date(), search.early_delivery_egp),
        else_=search.late_delivery_egp,
    )
    conditions_by_filter = {
        "price_min": unit.price_egp >= search.price_min,
        "price_max": unit.price_egp <= search.price_max,
        "down_payment_max": unit.price_egp <= price_ceiling,
        "monthly_instalment_max": unit.price_egp <= price_ceiling,
        "area_min": unit.area_m2 >= search.area_min,
        "area_max": unit.area_m2 <= search.area_max,
        "bedroom_count": unit.bedroom_count == search.bedroom_count,
        "bedroom_count_min": unit.bedroom_count >= search.bedroom_count_min,
        "delivery_year": unit.delivery_year == search.delivery_year,
        "delivery_year_min": unit.delivery_year >= search.delivery_year_min,
        "is_ready_to_move": unit.delivery_sort_date <= get_cairo_date(),
        "type": search.type.has_key(unit.type),
        "search_terms": build_terms_condition(search_projects, units),
    }
    return [
        unit.found_at > search.checked_at,
        *(search[name].is_(None) | condition for name, condition in conditions_by_filter.items()),
    ]


def build_terms_condition(search_projects: CTE, units: CTE) -> Condition:
    """Return whether the unit's code or type matches each term that its project does not."""
    terms = func.unnest(search_projects.c.unit_terms, type_=Text).alias("term")
    type_names = {term: unit_type.value for term, unit_type in TYPES_BY_SEARCH_TERM.items()}
    is_matched = or_(
        units.c.search_key.contains(terms.column),
        units.c.type == case(type_names, value=terms.column),
    )
    return ~select(terms.column).where(is_matched.is_not(True)).correlate_except(terms).exists()
