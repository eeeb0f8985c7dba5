"""Projects together with the availability of their units."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.columns import THUMBNAIL_URL
from moftah.catalog.models import Developer, Project
from moftah.catalog.schemas import DeveloperSummary, ProjectQuery, ProjectSummary
from moftah.catalog.search import build_project_term_condition, split_search_terms
from moftah.catalog.service import list_plans
from moftah.core.columns import build_json_object, list_schema_columns
from moftah.core.database import AnyRow, convert_to_dicts, fetch_rows
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import Page, fetch_page
from moftah.core.text import build_search_key
from moftah.inventory.enums import UnitStatus
from moftah.inventory.models import Unit
from moftah.inventory.schemas import (
    AdminProjectDetail,
    ProjectDetail,
    ProjectPhoto,
    UnitTypeAvailability,
)
from moftah.media.urls import build_media_url, build_thumbnail_url

IS_AVAILABLE = and_(Unit.is_listed, Unit.status == UnitStatus.AVAILABLE)
IS_AVAILABLE_IN_PROJECT = and_(IS_AVAILABLE, Unit.project_id == Project.id)
LOWEST_PRICE = select(func.min(Unit.price_egp)).where(IS_AVAILABLE_IN_PROJECT).scalar_subquery()
AVAILABLE_UNIT_COUNT = select(func.count()).where(IS_AVAILABLE_IN_PROJECT).scalar_subquery()
LAUNCH_TIME = func.coalesce(Project.launched_at, Project.created_at)

SELECT_PROJECT_SUMMARIES = select(
    *list_schema_columns(
        ProjectSummary,
        Project,
        thumbnail_url=THUMBNAIL_URL,
        developer=build_json_object(DeveloperSummary, Developer),
        starting_price_egp=func.coalesce(LOWEST_PRICE, Project.launch_price_egp),
        available_unit_count=AVAILABLE_UNIT_COUNT,
    )
).join_from(Project, Project.developer)
SELECT_HOT_LAUNCHES = (
    SELECT_PROJECT_SUMMARIES.where(Project.is_hot_launch)
    .order_by(LAUNCH_TIME.desc(), Project.id.desc())
    .limit(bindparam("row_limit"))
)
SELECT_PROJECT_DETAIL = SELECT_PROJECT_SUMMARIES.add_columns(
    Project.description, Project.photo_ids, Project.launch_price_egp
).where(Project.id == bindparam("project_id"))


async def search_projects(session: AsyncSession, query: ProjectQuery) -> Page[ProjectSummary]:
    terms = split_search_terms(query.search_query)
    conditions = [build_project_term_condition(term) for term in terms]
    if query.developer_id is not None:
        conditions.append(Project.developer_id == query.developer_id)
    if query.city is not None:
        conditions.append(Project.city_search_key == build_search_key(query.city))
    if query.is_hot_launch is not None:
        conditions.append(Project.is_hot_launch == query.is_hot_launch)
    return await fetch_page(
        session,
        SELECT_PROJECT_SUMMARIES.where(*conditions),
        query=query,
        sort_columns=[LAUNCH_TIME if query.is_hot_launch else Project.search_key, Project.id],
        is_descending=bool(query.is_hot_launch),
        build_item=lambda row: ProjectSummary.model_validate(row._asdict()),
    )


async def list_hot_launches(session: AsyncSession, *, limit: int) -> list[ProjectSummary]:
    """Return the newest `limit` hot launches, newest first."""
    rows = await fetch_rows(session, SELECT_HOT_LAUNCHES, {"row_limit": limit})
    return [ProjectSummary.model_validate(fields) for fields in convert_to_dicts(rows)]


async def get_project_detail(session: AsyncSession, *, project_id: UUID) -> ProjectDetail:
    row = await get_project_row(session, project_id)
    return ProjectDetail(
        **row._asdict(),
        photos=[build_media_url(photo_id) for photo_id in row.photo_ids],
        unit_types=await list_unit_types(session, project_id),
        payment_plans=await list_plans(session, project_id=project_id),
    )


async def get_admin_project_detail(
    session: AsyncSession, *, project_id: UUID
) -> AdminProjectDetail:
    row = await get_project_row(session, project_id)
    return AdminProjectDetail(
        **row._asdict(),
        photos=[
            ProjectPhoto(
                id=photo_id,
                url=build_media_url(photo_id),
                thumbnail_url=build_thumbnail_url(photo_id),
            )
            for photo_id in row.photo_ids
        ],
        payment_plans=await list_plans(session, project_id=project_id),
    )


async def get_project_row(session: AsyncSession, project_id: UUID) -> AnyRow:
    row = (await session.execute(SELECT_PROJECT_DETAIL, {"project_id": project_id})).one_or_none()
    if row is None:
        raise RecordNotFoundError(Project, project_id)
    return row


async def list_unit_types(session: AsyncSession, project_id: UUID) -> list[UnitTypeAvailability]:
    """Return the known types among the available units of project_id, cheapest first."""
    starting_price = func.min(Unit.price_egp).label("starting_price_egp")
    rows = await session.execute(
        select(
            Unit.type,
            starting_price,
            func.count().label("available_unit_count"),
            func.min(Unit.area_m2).label("area_min"),
            func.max(Unit.area_m2).label("area_max"),
        )
        .where(IS_AVAILABLE, Unit.project_id == project_id, Unit.type.is_not(None))
        .group_by(Unit.type)
        .order_by(starting_price, Unit.type)
    )
    return [UnitTypeAvailability.model_validate(row) for row in rows]
