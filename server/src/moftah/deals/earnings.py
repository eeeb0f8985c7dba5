"""Totals of a member's own shares, as an owner or a partner."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.database import fetch_rows
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit, PayoutStatus
from moftah.deals.months import build_month_column, list_chart_months
from moftah.deals.schemas import Earnings, EarningsTotals, MonthlyEarnings

# The fields of EarningsTotals and active_deal_count, for the parameter member_id.
SELECT_SHARE_TOTALS = (
    select(
        func.count().filter(Deal.stage.in_(ACTIVE_DEAL_STAGES)).label("active_deal_count"),
        *(
            func.coalesce(
                func.sum(DealSplit.amount_egp).filter(Deal.payout_status == status), 0
            ).label(f"{status}_egp")
            for status in PayoutStatus
        ),
    )
    .join_from(Deal, Deal.splits)
    .where(DealSplit.member_id == bindparam("member_id"))
)


async def get_earnings(session: AsyncSession, *, member_id: UUID) -> Earnings:
    return Earnings(
        **dict(await get_earnings_totals(session, member_id=member_id)),
        paid_by_month=await list_monthly_earnings(session, member_id=member_id),
    )


async def get_earnings_totals(session: AsyncSession, *, member_id: UUID) -> EarningsTotals:
    (totals,) = await fetch_rows(session, SELECT_SHARE_TOTALS, {"member_id": member_id})
    return EarningsTotals.model_validate(totals)


async def list_monthly_earnings(session: AsyncSession, *, member_id: UUID) -> list[MonthlyEarnings]:
    paid_month = build_month_column(Deal.paid_at)
    rows = await session.execute(
        select(paid_month, func.sum(DealSplit.amount_egp))
        .select_from(Deal)
        .join(Deal.splits)
        .where(DealSplit.member_id == member_id, Deal.payout_status == PayoutStatus.PAID)
        .group_by(paid_month)
    )
    totals = dict(rows.all())
    return [
        MonthlyEarnings(month=month, paid_egp=totals.get(month, 0)) for month in list_chart_months()
    ]
