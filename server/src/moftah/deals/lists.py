"""A member's lists of the deals that the member owns or has a share in."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.pagination import Page, fetch_page
from moftah.deals.models import ACTIVE_DEAL_STAGES, PAYOUT_STATUS_TIME, Deal
from moftah.deals.records import STAGE_RANK, build_participant_condition
from moftah.deals.schemas import DealCounts, DealQuery, DealSummary, PayoutQuery
from moftah.deals.views import SELECT_DEAL_SUMMARIES, build_deal_summary, select_member_deals


def build_stage_conditions(query: DealQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if query.stage is not None:
        conditions.append(Deal.stage == query.stage)
    if query.is_active:
        conditions.append(Deal.stage.in_(ACTIVE_DEAL_STAGES))
    return conditions


def build_payout_condition(query: PayoutQuery) -> ColumnElement[bool]:
    if query.status is None:
        return Deal.payout_status.is_not(None)
    return Deal.payout_status == query.status


async def list_deals(
    session: AsyncSession, *, member_id: UUID, query: DealQuery
) -> Page[DealSummary]:
    return await fetch_page(
        session,
        select_member_deals(SELECT_DEAL_SUMMARIES, member_id).where(*build_stage_conditions(query)),
        query=query,
        sort_columns=[STAGE_RANK, Deal.stage_changed_at, Deal.id],
        is_descending=True,
        build_item=build_deal_summary,
    )


async def list_payouts(
    session: AsyncSession, *, member_id: UUID, query: PayoutQuery
) -> Page[DealSummary]:
    return await fetch_page(
        session,
        select_member_deals(SELECT_DEAL_SUMMARIES, member_id).where(build_payout_condition(query)),
        query=query,
        sort_columns=[PAYOUT_STATUS_TIME, Deal.id],
        is_descending=True,
        build_item=build_deal_summary,
    )


async def count_deals(session: AsyncSession, *, member_id: UUID) -> DealCounts:
    rows = await session.execute(
        select(Deal.stage, func.count())
        .where(build_participant_condition(member_id))
        .group_by(Deal.stage)
    )
    counts = {stage.value: deal_count for stage, deal_count in rows}
    return DealCounts(**counts, active=sum(counts.get(stage, 0) for stage in ACTIVE_DEAL_STAGES))
