from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.admin_schemas import PaymentPlanInput, ProjectUpdate
from moftah.catalog.errors import ProjectInUseError, ProjectNameTakenError
from moftah.catalog.models import Developer, PaymentPlan, Project
from moftah.catalog.schedule import validate_plan_terms
from moftah.catalog.schemas import DeveloperSummary, PlanSummary
from moftah.core.columns import list_schema_columns
from moftah.core.constraints import flush_changes
from moftah.core.database import convert_to_dicts, fetch_rows
from moftah.core.records import get_record
from moftah.core.text import build_search_key

SELECT_DEVELOPERS = select(*list_schema_columns(DeveloperSummary, Developer)).order_by(
    Developer.search_key
)


async def list_developers(session: AsyncSession) -> list[DeveloperSummary]:
    rows = await fetch_rows(session, SELECT_DEVELOPERS)
    return [DeveloperSummary.model_validate(fields) for fields in convert_to_dicts(rows)]


async def list_cities(session: AsyncSession) -> list[str]:
    """Return the cities of the catalog, the one with the most projects first."""
    cities = await session.scalars(
        select(Project.city).group_by(Project.city).order_by(func.count().desc(), Project.city)
    )
    return list(cities)


async def resolve_city(session: AsyncSession, city: str, *, project_id: UUID | None = None) -> str:
    """Return city as projects other than project_id spell it, so that filters list it once."""
    known_spelling = await session.scalar(
        select(Project.city)
        .where(Project.city_search_key == build_search_key(city), Project.id != project_id)
        .limit(1)
    )
    return known_spelling or city


async def create_project(
    session: AsyncSession,
    *,
    developer_id: UUID,
    name: str,
    city: str,
    commission_rate: Decimal,
    district: str = "",
    description: str = "",
    launch_price_egp: int | None = None,
) -> Project:
    project = Project(
        developer=await get_record(session, Developer, developer_id),
        name=name,
        city=await resolve_city(session, city),
        district=district,
        description=description,
        commission_rate=commission_rate,
        launch_price_egp=launch_price_egp,
    )
    await save_project(session, project)
    return project


async def update_project(session: AsyncSession, project: Project, fields: ProjectUpdate) -> None:
    city = await resolve_city(session, fields.city, project_id=project.id)
    for field_name, value in (dict(fields) | {"city": city}).items():
        setattr(project, field_name, value)
    await save_project(session, project)


async def save_project(session: AsyncSession, project: Project) -> None:
    session.add(project)
    conflict = ProjectNameTakenError(f"the developer has another project name={project.name!r}")
    await flush_changes(session, on_violation=conflict)


async def delete_project(session: AsyncSession, project: Project) -> None:
    """Delete project and its plans, unless any other record references it."""
    await session.execute(delete(PaymentPlan).where(PaymentPlan.project_id == project.id))
    await session.delete(project)
    conflict = ProjectInUseError(f"project_id={project.id} is referenced by other records")
    await flush_changes(session, on_violation=conflict)


async def list_plans(session: AsyncSession, *, project_id: UUID) -> list[PlanSummary]:
    """Return the plans of project_id, longest first."""
    plans = await session.scalars(
        select(PaymentPlan)
        .where(PaymentPlan.project_id == project_id)
        .order_by(PaymentPlan.years.desc(), PaymentPlan.down_payment_pct, PaymentPlan.id)
    )
    return [PlanSummary.model_validate(plan) for plan in plans]


async def save_plan(
    session: AsyncSession, plan: PaymentPlan, fields: PaymentPlanInput
) -> PlanSummary:
    """Write fields to a new or existing plan."""
    validate_plan_terms(fields)
    extra_payments = [extra.model_dump(mode="json") for extra in fields.extra_payments]
    for field_name, value in (dict(fields) | {"extra_payments": extra_payments}).items():
        setattr(plan, field_name, value)
    session.add(plan)
    await session.flush()
    return PlanSummary.model_validate(plan)
