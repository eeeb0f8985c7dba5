"""Totals of a member's own shares, as an owner or a partner."""

from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import CAIRO, get_cairo_date
from moftah.deals.lists import count_deals
from moftah.deals.models import Deal, DealSplit, PayoutStatus
from moftah.deals.schemas import Earnings, EarningsTotals, MonthlyEarnings

CHART_MONTH_COUNT = 12


async def get_earnings(session: AsyncSession, *, member_id: UUID) -> Earnings:
    return Earnings(
        **dict(await get_earnings_totals(session, member_id=member_id)),
        paid_by_month=await list_monthly_earnings(session, member_id=member_id),
    )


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


async def list_monthly_earnings(session: AsyncSession, *, member_id: UUID) -> list[MonthlyEarnings]:
    """Return the paid shares of the last CHART_MONTH_COUNT months in Cairo, oldest first."""
    paid_month = cast(func.date_trunc("month", func.timezone(CAIRO.key, Deal.paid_at)), Date)
    rows = await session.execute(
        select(paid_month.label("month"), func.sum(DealSplit.amount_egp))
        .select_from(Deal)
        .join(Deal.splits)
        .where(DealSplit.member_id == member_id, Deal.payout_status == PayoutStatus.PAID)
        .group_by("month")
    )
    totals = dict(rows.all())
    current_month = get_cairo_date().replace(day=1)
    months = [current_month - relativedelta(months=offset) for offset in range(CHART_MONTH_COUNT)]
    return [
        MonthlyEarnings(month=month, paid_egp=totals.get(month, 0)) for month in reversed(months)
    ]


async def count_active_deals(session: AsyncSession, *, member_id: UUID) -> int:
    return (await count_deals(session, member_id=member_id)).active
