"""Splits agreed on the co-broke board, which follow a client from deal to deal.

A client is identified by phone as well as by lead, so a second lead with the same phone cannot
be used to leave the partner out.
"""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.deals import messages
from moftah.deals.errors import PartnerHasShareError
from moftah.deals.events import publish_removal
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit
from moftah.deals.records import STAGE_RANK, get_deal
from moftah.deals.rules import Actor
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
    """Lock the most advanced, then the newest, of the owner's active deals for lead's phone."""
    statement = (
        select(Deal.id)
        .where(
            Deal.owner_id == lead.owner_id,
            Deal.stage.in_(ACTIVE_DEAL_STAGES),
            Deal.lead.has(Lead.phone == lead.phone),
        )
        .order_by(STAGE_RANK.desc(), Deal.number.desc())
        .limit(1)
        .with_for_update(key_share=True)
    )
    if project_id is not None:
        statement = statement.where(Deal.unit.has(Unit.project_id == project_id))
    deal_id = await session.scalar(statement)
    return await get_deal(session, deal_id) if deal_id else None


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
    waiting_splits = await session.scalars(
        select(DealSplit)
        .options(joinedload(DealSplit.member))
        .where(
            DealSplit.deal_id.is_(None),
            DealSplit.client_owner_id == lead.owner_id,
            or_(DealSplit.client_phone == lead.phone, DealSplit.lead_id == lead.id),
            or_(DealSplit.project_id == project_id, DealSplit.project_id.is_(None)),
        )
        .order_by(DealSplit.created_at, DealSplit.id)
        # The deletion of a partner's account removes a waiting split without the owner's lock.
        .with_for_update(of=DealSplit, read=True, key_share=True)
    )
    splits_by_member: dict[UUID, DealSplit] = {}
    remaining_pct = TOTAL_PCT
    for split in waiting_splits:
        if split.member_id not in splits_by_member and split.share_pct < remaining_pct:
            splits_by_member[split.member_id] = split
            remaining_pct -= split.share_pct
    return list(splits_by_member.values())[:MAX_PARTNER_COUNT]


async def detach_board_splits(session: AsyncSession, deal: Deal) -> None:
    """Return the board splits of deal to waiting."""
    board_splits = [split for split in deal.splits if split.is_from_board]
    for split in board_splits:
        deal.splits.remove(split)
        split.amount_egp = 0
        await publish_removal(
            session, deal, member_id=split.member_id, title=messages.SHARE_WAITING_TITLE
        )
    update_amounts(deal)
