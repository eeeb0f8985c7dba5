"""Totals of a member's own shares, as an owner or a partner."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.database import fetch_rows
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit, PayoutStatus
from moftah.deals.months import build_month_index, build_month_parameters, list_chart_months
from moftah.deals.schemas import Earnings, MonthlyEarnings

# The totals of Earnings and active_deal_count, for the parameter member_id.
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
PAID_MONTH_INDEX = build_month_index(Deal.paid_at)
SELECT_PAID_SHARES_BY_MONTH = (
    select(PAID_MONTH_INDEX, func.sum(DealSplit.amount_egp).label("paid_egp"))
    .join_from(Deal, Deal.splits)
    .where(DealSplit.member_id == bindparam("member_id"), Deal.payout_status == PayoutStatus.PAID)
    .group_by(PAID_MONTH_INDEX)
)


async def get_earnings(session: AsyncSession, *, member_id: UUID) -> Earnings:
    months = list_chart_months()
    parameters = {"member_id": member_id, **build_month_parameters(months)}
    (totals,) = await fetch_rows(session, SELECT_SHARE_TOTALS, parameters)
    rows = await fetch_rows(session, SELECT_PAID_SHARES_BY_MONTH, parameters)
    paid_amounts = {row.month_index: row.paid_egp for row in rows}
    return Earnings(
        **totals._asdict(),
        paid_by_month=[
            MonthlyEarnings(month=month, paid_egp=paid_amounts.get(index, 0))
            for index, month in enumerate(months)
        ],
    )
