"""Stored deals, as an owner, a partner or an admin sees them."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.columns import select_project_reference
from moftah.core.columns import build_json_object, list_schema_columns, select_reference
from moftah.core.database import AnyRow, AnySelect
from moftah.core.errors import RecordNotFoundError
from moftah.deals import rules
from moftah.deals.admin_schemas import AdminDeal, AdminDealActions
from moftah.deals.models import Deal, DealSplit, DealStage
from moftah.deals.schemas import (
    DealActions,
    DealDetail,
    DealFacts,
    DealHistory,
    DealLead,
    DealSummary,
    DealUnit,
    MemberShare,
    PayoutCalculation,
    UnitConflict,
)
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from moftah.members.models import Member
from moftah.members.schemas import MemberReference

IS_OWNER_SPLIT = DealSplit.member_id == Deal.owner_id
SPLIT_ORDER = (~IS_OWNER_SPLIT, DealSplit.created_at, DealSplit.id)
MEMBER_SHARE = build_json_object(
    MemberShare,
    DealSplit,
    member=select_reference(MemberReference, Member, DealSplit.member_id),
    is_owner=IS_OWNER_SPLIT,
    is_from_board=DealSplit.client_owner_id.is_not(None),
)
MEMBER_SHARES = (
    select(func.json_agg(aggregate_order_by(MEMBER_SHARE, *SPLIT_ORDER)))
    .where(DealSplit.deal_id == Deal.id)
    .correlate(Deal)
    .scalar_subquery()
)
SELECT_DEAL_SUMMARIES = select(
    *list_schema_columns(
        DealFacts,
        Deal,
        unit=select_reference(
            DealUnit, Unit, Deal.unit_id, project=select_project_reference(Unit.project_id)
        ),
        lead=select_reference(DealLead, Lead, Deal.lead_id),
        owner=select_reference(MemberReference, Member, Deal.owner_id),
    ),
    *list_schema_columns(PayoutCalculation, Deal, splits=MEMBER_SHARES),
)
HISTORY_COLUMNS = list_schema_columns(DealHistory, Deal)
SELECT_ADMIN_DEALS = SELECT_DEAL_SUMMARIES.add_columns(
    *HISTORY_COLUMNS, select(Unit.price_egp).where(Unit.id == Deal.unit_id).label("list_price_egp")
)
SELECT_DEAL_DETAILS = SELECT_DEAL_SUMMARIES.add_columns(
    *HISTORY_COLUMNS,
    select(Lead.phone)
    .where(Lead.id == Deal.lead_id, Lead.owner_id == Deal.owner_id)
    .label("client_phone"),
    Unit,
).join_from(Deal, Deal.unit)


def select_member_deals(statement: AnySelect, member_id: UUID) -> AnySelect:
    """Limit statement to the deals in which member_id has a share, and add the member's fields."""
    return (
        statement.add_columns(
            DealSplit.amount_egp.label("own_share_egp"), IS_OWNER_SPLIT.label("is_owner")
        )
        .join_from(Deal, Deal.splits)
        .where(DealSplit.member_id == member_id)
    )


def build_deal_summary(row: AnyRow) -> DealSummary:
    return DealSummary.model_validate(row._asdict())


async def find_deal_summary(
    session: AsyncSession, deal_id: UUID, *, viewer_id: UUID
) -> DealSummary | None:
    statement = select_member_deals(SELECT_DEAL_SUMMARIES, viewer_id).where(Deal.id == deal_id)
    row = (await session.execute(statement)).one_or_none()
    return build_deal_summary(row) if row else None


async def get_deal_detail(session: AsyncSession, deal_id: UUID, *, viewer_id: UUID) -> DealDetail:
    row = await get_deal_row(session, select_member_deals(SELECT_DEAL_DETAILS, viewer_id), deal_id)
    deal = DealDetail(**row._asdict(), actions=DealActions())
    if deal.is_owner:
        deal.actions = build_owner_actions(deal, row.Unit)
    else:
        deal.client_phone = None
    return deal


def build_owner_actions(deal: DealSummary, unit: Unit) -> DealActions:
    unit_conflict = rules.find_unit_conflict(unit) if deal.stage is DealStage.EOI else None
    is_blocked = unit_conflict is UnitConflict.HELD
    return DealActions(
        next_stage=None if is_blocked else rules.NEXT_STAGES.get(deal.stage),
        unit_conflict=unit_conflict,
        can_cancel=rules.can_owner_cancel(deal),
        can_edit_price=rules.can_edit_amounts(deal),
        can_mark_invoiced=rules.can_mark_invoiced(deal),
        can_edit_shares=rules.can_edit_amounts(deal),
        removable_partner_ids=[
            split.member.id
            for split in deal.splits
            if not split.is_owner and rules.can_owner_lower_share(deal, split)
        ],
    )


async def get_admin_deal(session: AsyncSession, deal_id: UUID) -> AdminDeal:
    return build_admin_deal(await get_deal_row(session, SELECT_ADMIN_DEALS, deal_id))


def build_admin_deal(row: AnyRow) -> AdminDeal:
    return AdminDeal(
        **row._asdict(),
        actions=AdminDealActions(
            can_cancel=rules.is_open(row),
            can_edit_shares=rules.can_edit_amounts(row),
            can_mark_invoiced=rules.can_mark_invoiced(row),
            can_revert_invoice=rules.is_awaiting_payment(row),
            can_mark_paid=rules.is_awaiting_payment(row),
        ),
    )


async def get_deal_row(session: AsyncSession, statement: AnySelect, deal_id: UUID) -> AnyRow:
    row = (await session.execute(statement.where(Deal.id == deal_id))).one_or_none()
    if row is None:
        raise RecordNotFoundError(Deal, deal_id)
    return row
