"""Splits agreed on the co-broke board, which follow a client from deal to deal.

A client is identified by phone as well as by lead, so a second lead with the same phone cannot
be used to leave the partner out.
"""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.core.language import LocalizedText
from moftah.deals import messages
from moftah.deals.errors import PartnerHasShareError
from moftah.deals.events import publish_removal
from moftah.deals.locks import lock_deal
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit, DealStage
from moftah.deals.records import STAGE_RANK, get_deal
from moftah.deals.rules import Actor, can_edit_amounts
from moftah.deals.shares import TOTAL_PCT, update_amounts
from moftah.deals.splits import MAX_PARTNER_COUNT, build_valid_split, save_shares
from moftah.inventory.models import Unit
from moftah.leads.models import Lead


async def create_board_split(
    session: AsyncSession,
    *,
    lead: Lead,
    project_id: UUID | None,
    member_id: UUID,
    share_pct: Decimal,
    actor: Actor,
) -> DealSplit:
    """Give member_id a share of lead's active deal, or a waiting split if there is no such deal.

    The caller holds the locks of lead and of its owner. project_id=None matches any project.
    """
    deal = await lock_active_deal(session, lead=lead, project_id=project_id)
    if deal is None:
        split = DealSplit(member_id=member_id, share_pct=share_pct)
        session.add(split)
    else:
        split = await attach_agreed_share(
            session, deal, member_id=member_id, share_pct=share_pct, actor=actor
        )
    split.client_owner_id = lead.owner_id
    split.client_phone = lead.phone
    split.lead_id = lead.id
    split.project_id = project_id
    await session.flush()
    return split


async def lock_active_deal(
    session: AsyncSession, *, lead: Lead, project_id: UUID | None
) -> Deal | None:
    statement = select_active_deal_ids(
        Deal.owner_id == lead.owner_id,
        Deal.lead.has(Lead.phone == lead.phone),
        project_id=project_id,
    )
    deal_id = await session.scalar(statement.limit(1))
    return await get_deal(session, deal_id) if deal_id else None


def select_active_deal_ids(
    *conditions: ColumnElement[bool], project_id: UUID | None
) -> Select[UUID]:
    """Select and lock active deals, the most advanced first and then the newest."""
    statement = (
        select(Deal.id)
        .where(Deal.stage.in_(ACTIVE_DEAL_STAGES), *conditions)
        .order_by(STAGE_RANK.desc(), Deal.number.desc())
        .with_for_update(key_share=True)
    )
    if project_id is None:
        return statement
    return statement.where(Deal.unit.has(Unit.project_id == project_id))


def build_client_condition(lead: Lead, project_id: UUID) -> ColumnElement[bool]:
    """Return a condition for the board splits that apply to a deal for lead in project_id."""
    return and_(
        DealSplit.client_owner_id == lead.owner_id,
        or_(DealSplit.client_phone == lead.phone, DealSplit.lead_id == lead.id),
        or_(DealSplit.project_id == project_id, DealSplit.project_id.is_(None)),
    )


async def attach_agreed_share(
    session: AsyncSession, deal: Deal, *, member_id: UUID, share_pct: Decimal, actor: Actor
) -> DealSplit:
    """Add the share to deal. It replaces a share that the owner gave member_id directly."""
    split = deal.find_split(member_id)
    if split is not None and split.is_from_board:
        raise PartnerHasShareError(f"member_id={member_id} has a board share of deal_id={deal.id}")
    new_split = await build_valid_split(
        session, deal, member_id=member_id, share_pct=share_pct, actor=actor
    )
    if split is None:
        split = new_split
        deal.splits.append(split)
    split.share_pct = share_pct
    await save_shares(session, deal, actor=actor, title=messages.SHARE_ADDED_TITLE)
    return split


async def list_attachable_splits(
    session: AsyncSession, *, lead: Lead, project_id: UUID
) -> list[DealSplit]:
    """Return the waiting splits that a new deal for lead in project_id takes, oldest first.

    A split keeps waiting if its member already has one on the deal or if it does not fit.
    """
    splits_by_member: dict[UUID, DealSplit] = {}
    remaining_pct = TOTAL_PCT
    for split in await lock_waiting_splits(session, lead=lead, project_id=project_id):
        if split.member_id not in splits_by_member and split.share_pct < remaining_pct:
            splits_by_member[split.member_id] = split
            remaining_pct -= split.share_pct
    return list(splits_by_member.values())[:MAX_PARTNER_COUNT]


async def lock_waiting_splits(
    session: AsyncSession, *, lead: Lead, project_id: UUID
) -> list[DealSplit]:
    splits = await session.scalars(
        select(DealSplit)
        .options(joinedload(DealSplit.member))
        .where(DealSplit.deal_id.is_(None), build_client_condition(lead, project_id))
        .order_by(DealSplit.created_at, DealSplit.id)
        # The deletion of a partner's account removes a waiting split without the owner's lock.
        .with_for_update(of=DealSplit, read=True, key_share=True)
    )
    return list(splits)


async def take_board_splits(session: AsyncSession, deal: Deal, *, actor: Actor) -> None:
    """Move to deal, which is being reserved, its client's board splits that are at eoi or wait."""
    lead, project_id = deal.lead, deal.unit.project_id
    rows = await session.execute(
        select(DealSplit, Deal.id)
        .join(Deal, Deal.id == DealSplit.deal_id)
        .where(Deal.owner_id == deal.owner_id, Deal.id != deal.id, Deal.stage == DealStage.EOI)
        .where(build_client_condition(lead, project_id))
        .order_by(DealSplit.created_at, DealSplit.id)
    )
    for split, previous_deal_id in rows.all():
        if can_attach_split(deal, split):
            previous_deal = await lock_deal(session, previous_deal_id)
            await detach_split(session, previous_deal, split, title=messages.SHARE_MOVED_TITLE)
            await save_shares(
                session, previous_deal, actor=actor, title=messages.SHARE_CHANGED_TITLE
            )
            await attach_split(session, deal, split)
    for split in await lock_waiting_splits(session, lead=lead, project_id=project_id):
        if can_attach_split(deal, split):
            await attach_split(session, deal, split)


async def transfer_board_splits(session: AsyncSession, deal: Deal, *, actor: Actor) -> None:
    """Move each board split off deal, which is being cancelled, to another deal or to waiting."""
    for split in [split for split in deal.splits if split.is_from_board]:
        next_deal = await lock_next_deal(session, split)
        if next_deal is None:
            await detach_split(session, deal, split, title=messages.SHARE_WAITING_TITLE)
        else:
            await detach_split(session, deal, split, title=messages.SHARE_MOVED_TITLE)
            await attach_split(session, next_deal, split)
            await save_shares(session, next_deal, actor=actor, title=messages.SHARE_ADDED_TITLE)


async def lock_next_deal(session: AsyncSession, split: DealSplit) -> Deal | None:
    """Lock the first of the other active deals of split's client to which split can attach."""
    statement = select_active_deal_ids(
        Deal.owner_id == split.client_owner_id,
        Deal.id != split.deal_id,
        Deal.lead.has(or_(Lead.phone == split.client_phone, Lead.id == split.lead_id)),
        project_id=split.project_id,
    )
    for deal_id in (await session.scalars(statement)).all():
        deal = await get_deal(session, deal_id)
        if can_attach_split(deal, split):
            return deal
    return None


def can_attach_split(deal: Deal, split: DealSplit) -> bool:
    current_split = deal.find_split(split.member_id)
    other_pcts = [other.share_pct for other in deal.partner_splits if other is not current_split]
    return (
        can_edit_amounts(deal)
        and not (current_split and current_split.is_from_board)
        and len(other_pcts) < MAX_PARTNER_COUNT
        and sum(other_pcts) + split.share_pct < TOTAL_PCT
    )


async def attach_split(session: AsyncSession, deal: Deal, split: DealSplit) -> None:
    """Add split to deal. It absorbs its member's direct share, and keeps the higher percentage."""
    if direct_split := deal.find_split(split.member_id):
        split.share_pct = max(split.share_pct, direct_split.share_pct)
        deal.splits.remove(direct_split)
        await session.delete(direct_split)
        await session.flush()
    deal.splits.append(split)
    update_amounts(deal)


async def detach_split(
    session: AsyncSession, deal: Deal, split: DealSplit, *, title: LocalizedText
) -> None:
    deal.splits.remove(split)
    split.amount_egp = 0
    update_amounts(deal)
    await session.flush()
    await publish_removal(session, deal, member_id=split.member_id, title=title)
