from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from moftah.catalog.models import Developer, PaymentPlan, Project
from moftah.catalog.schemas import DeveloperSummary, PlanSummary, ProjectQuery, ProjectSummary
from moftah.core.pagination import Page, fetch_page
from moftah.core.text import build_search_key


async def list_plans(session: AsyncSession, *, project_id: UUID) -> list[PlanSummary]:
    """Return the plans of project_id, longest first."""
    plans = await session.scalars(
        select(PaymentPlan)
        .where(PaymentPlan.project_id == project_id)
        .order_by(PaymentPlan.years.desc(), PaymentPlan.down_payment_pct, PaymentPlan.id)
    )
    return [PlanSummary.model_validate(plan) for plan in plans]


async def list_developers(session: AsyncSession) -> list[DeveloperSummary]:
    developers = await session.scalars(select(Developer).order_by(Developer.search_key))
    return [DeveloperSummary.model_validate(developer) for developer in developers]


async def list_cities(session: AsyncSession) -> list[str]:
    return list(await session.scalars(select(Project.city).distinct().order_by(Project.city)))


def build_name_condition(search_key: str) -> ColumnElement[bool]:
    """Return a condition for the projects whose own or developer's name contains search_key."""
    return or_(Project.search_key.contains(search_key), Developer.search_key.contains(search_key))


async def list_projects(session: AsyncSession, query: ProjectQuery) -> Page[ProjectSummary]:
    statement = select(Project).join(Project.developer).options(contains_eager(Project.developer))
    if search_key := build_search_key(query.search_query or ""):
        statement = statement.where(build_name_condition(search_key))
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Project.search_key, Project.id],
        build_item=lambda row: ProjectSummary.model_validate(row.Project),
    )
