from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.catalog.models import Project
from moftah.catalog.payout import calculate_payout
from moftah.catalog.schedule import calculate_plan_amounts, calculate_schedule
from moftah.catalog.schemas import DeveloperSummary, PaymentSchedule, PlanTerms, PricedPlan
from moftah.catalog.service import list_plans
from moftah.core.clock import get_cairo_date
from moftah.core.errors import RecordNotFoundError
from moftah.inventory.badges import BADGE_COLUMNS
from moftah.inventory.enums import UnitStatus
from moftah.inventory.errors import UnitNotAvailableError, UnitNotListedError
from moftah.inventory.models import Unit, UnitPriceChange
from moftah.inventory.schemas import (
    UnitDetail,
    UnitFacts,
    UnitPriceHistoryEntry,
)

PRICE_HISTORY_LENGTH = 5


async def get_unit(session: AsyncSession, *, unit_id: UUID) -> Unit:
    """Return the unit, listed or not, with its project and developer loaded."""
    unit = await session.scalar(
        select(Unit)
        .options(joinedload(Unit.project).joinedload(Project.developer))
        .where(Unit.id == unit_id)
    )
    if unit is None:
        raise RecordNotFoundError(Unit, unit_id)
    return unit


def require_available_unit(unit: Unit) -> None:
    if not unit.is_listed:
        raise UnitNotListedError(f"unit_id={unit.id} is no longer listed in its sheet")
    if unit.status is not UnitStatus.AVAILABLE:
        raise UnitNotAvailableError(f"unit_id={unit.id} has status={unit.status}")


def calculate_unit_schedule(unit: Unit, terms: PlanTerms) -> PaymentSchedule:
    """Return the schedule of terms for unit, assuming that the contract is signed today."""
    return calculate_schedule(
        price_egp=unit.price_egp,
        terms=terms,
        start_date=get_cairo_date(),
        delivery_date=unit.delivery_date,
        is_ready_to_move=unit.is_ready_to_move,
    )


async def get_unit_detail(session: AsyncSession, *, unit_id: UUID) -> UnitDetail:
    unit = await get_unit(session, unit_id=unit_id)
    project = unit.project
    plans = await list_plans(session, project_id=project.id)
    badges = await session.execute(select(*BADGE_COLUMNS).where(Unit.id == unit_id))
    return UnitDetail(
        **badges.one()._asdict(),
        **dict(UnitFacts.model_validate(unit)),
        is_listed=unit.is_listed,
        price_per_m2_egp=unit.price_per_m2_egp,
        price_history=await list_price_history(session, unit_id=unit.id),
        project_name=project.name,
        city=project.city,
        district=project.district,
        photos=project.photos,
        thumbnail_url=project.thumbnail_url,
        developer=DeveloperSummary.model_validate(project.developer),
        commission_rate=project.commission_rate,
        estimated_payout_egp=calculate_payout(
            sale_price_egp=unit.price_egp, commission_rate=project.commission_rate
        ),
        payment_plans=[
            PricedPlan(**dict(plan), **dict(calculate_plan_amounts(unit.price_egp, plan)))
            for plan in plans
        ],
    )


async def list_price_history(
    session: AsyncSession, *, unit_id: UUID
) -> list[UnitPriceHistoryEntry]:
    changes = await session.scalars(
        select(UnitPriceChange)
        .where(UnitPriceChange.unit_id == unit_id)
        .order_by(UnitPriceChange.changed_at.desc())
        .limit(PRICE_HISTORY_LENGTH)
    )
    return [UnitPriceHistoryEntry.model_validate(change) for change in changes]
