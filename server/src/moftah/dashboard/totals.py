"""The network's sales and payouts, for the console's Overview. Indexes cover both statements."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.database import fetch_rows
from moftah.dashboard.admin_schemas import MonthlyPayouts, StageTotals
from moftah.deals.models import PAYOUT_STATUS_TIME, Deal, DealStage, PayoutStatus
from moftah.deals.months import (
    CHART_START,
    build_month_index,
    build_month_parameters,
    list_chart_months,
)

PIPELINE_STAGES = [stage for stage in DealStage if stage is not DealStage.CANCELLED]
PAYOUT_SUM = func.sum(Deal.payout_egp)
MONTH_INDEX = build_month_index(PAYOUT_STATUS_TIME)

SELECT_STAGE_TOTALS = (
    select(
        Deal.stage,
        func.count().label("deal_count"),
        func.sum(Deal.sale_price_egp).label("sales_egp"),
        PAYOUT_SUM.label("payout_egp"),
    )
    .where(Deal.stage.in_(PIPELINE_STAGES))
    .group_by(Deal.stage)
)
SELECT_MONTHLY_PAYOUTS = (
    select(
        MONTH_INDEX,
        PAYOUT_SUM.label("total_egp"),
        *(
            func.coalesce(PAYOUT_SUM.filter(Deal.payout_status == status), 0).label(f"{status}_egp")
            for status in PayoutStatus
        ),
    )
    .where(Deal.payout_status.is_not(None), PAYOUT_STATUS_TIME >= CHART_START)
    .group_by(MONTH_INDEX)
)


async def list_stage_totals(session: AsyncSession) -> list[StageTotals]:
    rows = await fetch_rows(session, SELECT_STAGE_TOTALS)
    totals_by_stage = {row.stage: StageTotals.model_validate(row) for row in rows}
    return [totals_by_stage.get(stage, StageTotals(stage=stage)) for stage in PIPELINE_STAGES]


async def list_monthly_payouts(session: AsyncSession) -> list[MonthlyPayouts]:
    months = list_chart_months()
    rows = await fetch_rows(session, SELECT_MONTHLY_PAYOUTS, build_month_parameters(months))
    sums_by_index = {row.month_index: row._asdict() for row in rows}
    return [
        MonthlyPayouts(month=month, **sums_by_index.get(index, {}))
        for index, month in enumerate(months)
    ]
