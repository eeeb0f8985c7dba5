"""Translation of unit filters to SQL conditions."""

from datetime import date

from sqlalchemy import ColumnElement, any_, func, or_, select

from moftah.catalog.models import Project
from moftah.catalog.service import build_name_condition
from moftah.core.text import build_search_key
from moftah.inventory.models import Unit
from moftah.inventory.schemas import UnitFilters


def build_unit_conditions(filters: UnitFilters) -> list[ColumnElement[bool]]:
    """Return conditions on the units table that select the listed units matching filters."""
    conditions = [Unit.is_listed.expression, Unit.status == filters.status]
    if filters.project is not None:
        conditions.append(Unit.project_id == filters.project)
    if filters.developer:
        conditions.append(build_project_condition(Project.developer_id.in_(filters.developer)))
    if filters.city:
        conditions.append(build_project_condition(Project.city.in_(filters.city)))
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
    if year := filters.delivery_year:
        conditions.append(Unit.delivery_date.between(date(year, 1, 1), date(year, 12, 31)))
    if search_key := build_search_key(filters.search_query or ""):
        conditions.append(build_search_condition(search_key))
    return conditions


def build_search_condition(search_key: str) -> ColumnElement[bool]:
    has_matching_name = build_name_condition(search_key)
    return or_(Unit.search_key.contains(search_key), build_project_condition(has_matching_name))


def build_project_condition(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return a condition for the units whose project or developer meets condition.

    ARRAY(subquery) is evaluated once, which lets PostgreSQL use the indexes of the units table.
    """
    project_ids = select(Project.id).join(Project.developer).where(condition).correlate(None)
    return Unit.project_id == any_(func.array(project_ids.scalar_subquery()))
