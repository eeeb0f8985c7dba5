"""The work that waits for an admin, for the console's Overview."""

from datetime import datetime
from functools import cache

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    bindparam,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.applications.models import REVIEW_PERIOD, Application, ApplicationStatus
from moftah.cils.models import Cil, CilStatus
from moftah.core.clock import get_now
from moftah.dashboard.admin_schemas import AdminQueues
from moftah.deals.models import Deal, PayoutStatus
from moftah.members.models import Member
from moftah.sheets.health import ATTENTION_HEALTH_VALUES, select_sources
from moftah.sheets.models import SheetRun, SheetRunStatus, SheetSource
from moftah.sheets.schemas import SheetSourceHealth, SheetSourceSummary

MAX_SHEET_PROBLEM_COUNT = 10
PROBLEM_HEALTH_VALUES = [
    health.value for health in (*ATTENTION_HEALTH_VALUES, SheetSourceHealth.STALE)
]

# The column that holds when an item entered the queue, and the condition of a waiting item.
QueueDefinition = tuple[SQLColumnExpression[datetime | None], ColumnElement[bool]]


@cache
def select_queues() -> CompoundSelect[str, int, datetime | None]:
    is_pending = Application.status == ApplicationStatus.PENDING
    is_overdue = Application.submitted_at < bindparam("overdue_time")
    sources = select_sources().subquery().c
    definitions: dict[str, QueueDefinition] = {
        "applications": (Application.submitted_at, is_pending),
        "overdue_applications": (Application.submitted_at, is_pending & is_overdue),
        "cils": (Cil.submitted_at, Cil.status == CilStatus.SUBMITTED),
        "payouts": (Deal.invoiced_at, Deal.payout_status == PayoutStatus.INVOICED),
        "sheet_reviews": (SheetRun.created_at, SheetRun.status == SheetRunStatus.NEEDS_REVIEW),
        "sheets": (sources.last_synced_at, sources.health.in_(PROBLEM_HEALTH_VALUES)),
        "deletion_requests": (
            Member.deletion_requested_at,
            Member.deletion_requested_at.is_not(None),
        ),
    }
    statements = [
        select(
            literal(name).label("name"),
            func.count().label("item_count"),
            func.min(time_column).label("oldest_item_at"),
        ).where(condition)
        for name, (time_column, condition) in definitions.items()
    ]
    return union_all(*statements)


async def get_queues(session: AsyncSession) -> AdminQueues:
    rows = await session.execute(select_queues(), {"overdue_time": get_now() - REVIEW_PERIOD})
    return AdminQueues.model_validate({row.name: row for row in rows})


async def list_sheet_problems(session: AsyncSession) -> list[SheetSourceSummary]:
    """Return the MAX_SHEET_PROBLEM_COUNT unhealthy sources whose data is oldest."""
    statement = select_sources()
    rows = await session.execute(
        statement.where(statement.selected_columns.health.in_(PROBLEM_HEALTH_VALUES))
        .order_by(func.coalesce(SheetSource.last_synced_at, SheetSource.created_at))
        .limit(MAX_SHEET_PROBLEM_COUNT)
    )
    return [SheetSourceSummary.model_validate(row) for row in rows]
