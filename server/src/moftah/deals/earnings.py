"""Totals of a member's own shares, as an owner or a partner."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit, PayoutStatus
from moftah.deals.schemas import EarningsTotals


async def get_earnings_totals(session: AsyncSession, *, member_id: UUID) -> EarningsTotals:
    rows = await session.execute(
        select(Deal.payout_status, func.sum(DealSplit.amount_egp))
        .join(Deal.splits)
        .where(DealSplit.member_id == member_id)
        .group_by(Deal.payout_status)
    )
    totals = dict(rows.all())
    return EarningsTotals(
        expected_egp=totals.get(PayoutStatus.EXPECTED, 0),
        invoiced_egp=totals.get(PayoutStatus.INVOICED, 0),
        paid_egp=totals.get(PayoutStatus.PAID, 0),
    )


async def count_active_deals(session: AsyncSession, *, member_id: UUID) -> int:
    counts = await session.scalars(
        select(func.count(Deal.id))
        .join(Deal.splits)
        .where(DealSplit.member_id == member_id, Deal.stage.in_(ACTIVE_DEAL_STAGES))
    )
    return counts.one()
