"""Sources as the console lists them, with their health and latest run."""

from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Select, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from moftah.catalog.models import Developer, Project
from moftah.core.clock import get_now
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.core.text import build_search_key
from moftah.inventory.models import Unit
from moftah.sheets.models import ACTIVE_STATUSES, IS_POLLED, SheetRun, SheetRunStatus, SheetSource
from moftah.sheets.schemas import (
    SheetSourceDetail,
    SheetSourceHealth,
    SheetSourceQuery,
    SheetSourceSummary,
)

STALE_AGE = timedelta(hours=24)
STALE_TIME = bindparam(None, callable_=lambda: get_now() - STALE_AGE, type_=DateTime(timezone=True))
ATTENTION_HEALTH_VALUES = (
    SheetSourceHealth.NEEDS_REVIEW,
    SheetSourceHealth.NEEDS_MAPPING,
    SheetSourceHealth.FAILING,
)
LATEST_RUN = aliased(SheetRun, name="latest_run")


@cache
def select_sources() -> Select[*tuple[Any, ...]]:
    """Return a query whose columns are the fields of SheetSourceSummary."""
    latest_run_id = (
        select(SheetRun.id)
        .where(SheetRun.source_id == SheetSource.id)
        .order_by(SheetRun.created_at.desc(), SheetRun.id.desc())
        .limit(1)
        .correlate(SheetSource)
    )
    listed_count = select(func.count()).where(Unit.source_id == SheetSource.id, Unit.is_listed)
    health = case(
        (SheetSource.retired_at.is_not(None), SheetSourceHealth.RETIRED.value),
        (LATEST_RUN.status.in_(ACTIVE_STATUSES), SheetSourceHealth.SYNCING.value),
        (LATEST_RUN.status == SheetRunStatus.NEEDS_REVIEW, SheetSourceHealth.NEEDS_REVIEW.value),
        (LATEST_RUN.status == SheetRunStatus.FAILED, SheetSourceHealth.FAILING.value),
        (SheetSource.last_synced_at.is_(None), SheetSourceHealth.NEVER_SYNCED.value),
        (
            (LATEST_RUN.status == SheetRunStatus.APPLIED) & (LATEST_RUN.unknown_value_count > 0),
            SheetSourceHealth.NEEDS_MAPPING.value,
        ),
        (SheetSource.last_synced_at < STALE_TIME, SheetSourceHealth.STALE.value),
        else_=SheetSourceHealth.HEALTHY.value,
    )
    return (
        select(
            SheetSource.id,
            SheetSource.name,
            SheetSource.developer_id,
            Developer.name.label("developer_name"),
            SheetSource.project_id,
            Project.name.label("project_name"),
            SheetSource.url,
            SheetSource.file_name,
            health.label("health"),
            listed_count.scalar_subquery().label("listed_unit_count"),
            SheetSource.last_synced_at,
            SheetSource.content_changed_at,
            case((IS_POLLED, SheetSource.next_sync_at)).label("next_sync_at"),
            LATEST_RUN,
        )
        .join_from(SheetSource, Developer)
        .outerjoin(Project, Project.id == SheetSource.project_id)
        .outerjoin(LATEST_RUN, LATEST_RUN.id == latest_run_id.scalar_subquery())
    )


async def list_sources(session: AsyncSession, query: SheetSourceQuery) -> Page[SheetSourceSummary]:
    statement = select_sources()
    if query.health:
        statement = statement.where(statement.selected_columns.health == query.health.value)
    else:
        statement = statement.where(SheetSource.retired_at.is_(None))
    if query.developer_id:
        statement = statement.where(SheetSource.developer_id == query.developer_id)
    if search_key := build_search_key(query.search_query or ""):
        statement = statement.where(
            Developer.search_key.contains(search_key)
            | SheetSource.name.icontains(query.search_query, autoescape=True)
        )
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Developer.search_key, SheetSource.created_at, SheetSource.id],
        build_item=SheetSourceSummary.model_validate,
    )


async def get_source_detail(session: AsyncSession, source_id: UUID) -> SheetSourceDetail:
    await get_record(session, SheetSource, source_id)
    rows = await session.execute(
        select_sources().add_columns(SheetSource.mapping).where(SheetSource.id == source_id)
    )
    return SheetSourceDetail.model_validate(rows.one())
