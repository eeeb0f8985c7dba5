"""The start of a deal and the correction of its sale price."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.cils.service import require_unprotected_client
from moftah.core.clock import get_now
from moftah.core.records import get_record
from moftah.deals import messages, rules
from moftah.deals.board_splits import list_attachable_splits
from moftah.deals.errors import DealAlreadyActiveError, SalePriceLockedError
from moftah.deals.events import publish_change
from moftah.deals.locks import lock_owner
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit, DealStage
from moftah.deals.previews import build_calculation
from moftah.deals.records import select_deals
from moftah.deals.rules import Actor
from moftah.deals.schemas import DealCreate, PayoutCalculation, SalePriceChange
from moftah.deals.shares import update_amounts
from moftah.deals.stages import record_stage, require_unheld_unit
from moftah.inventory.models import Unit
from moftah.inventory.service import get_unit, require_available_unit
from moftah.leads.models import Lead, LeadStatus
from moftah.leads.service import get_own_lead
from moftah.members.models import Member
from moftah.members.service import require_undeleted_member
from moftah.notifications.models import NotificationKind


async def create_deal(
    session: AsyncSession, *, owner_id: UUID, body: DealCreate, actor: Actor
) -> Deal:
    """Start a deal at eoi. A member's repeated request returns the deal of the first one."""
    await lock_owner(session, owner_id)
    lead = await get_own_lead(session, lead_id=body.lead_id, owner_id=owner_id, for_update=True)
    unit = await get_unit(session, unit_id=body.unit_id)
    await require_startable_deal(session, lead=lead, unit=unit, actor=actor)

    sale_price_egp = body.sale_price_egp or unit.price_egp
    if active_deal := await find_active_deal(session, body):
        if actor.is_admin or active_deal.sale_price_egp != sale_price_egp:
            raise DealAlreadyActiveError(active_deal.id)
        return active_deal

    owner = await get_record(session, Member, owner_id)
    require_undeleted_member(owner)
    board_splits = await list_attachable_splits(session, lead=lead, project_id=unit.project_id)
    deal = Deal(
        lead=lead,
        unit=unit,
        owner=owner,
        owner_id=owner_id,
        sale_price_egp=sale_price_egp,
        commission_rate=unit.project.commission_rate,
        stage_history=[],
        splits=[DealSplit(member=owner, member_id=owner_id), *board_splits],
    )
    update_amounts(deal)
    lead.status = LeadStatus.CONVERTED
    session.add(deal)
    await record_stage(session, deal, stage=DealStage.EOI, actor=actor)
    return deal


async def preview_deal(
    session: AsyncSession, *, owner_id: UUID, body: DealCreate
) -> PayoutCalculation:
    """Return the payout of the deal that body would start, or raise what would block it."""
    lead = await get_own_lead(session, lead_id=body.lead_id, owner_id=owner_id)
    unit = await get_unit(session, unit_id=body.unit_id)
    await require_startable_deal(session, lead=lead, unit=unit, actor=Actor(owner_id))
    if active_deal := await find_active_deal(session, body):
        raise DealAlreadyActiveError(active_deal.id)
    return build_calculation(
        sale_price_egp=body.sale_price_egp or unit.price_egp,
        commission_rate=unit.project.commission_rate,
        owner=await get_record(session, Member, owner_id),
        partner_splits=await list_attachable_splits(session, lead=lead, project_id=unit.project_id),
    )


async def require_startable_deal(
    session: AsyncSession, *, lead: Lead, unit: Unit, actor: Actor
) -> None:
    # An admin records a sale that the sheet already reflects, so only another deal blocks it.
    if actor.is_admin:
        require_unheld_unit(unit)
    else:
        require_available_unit(unit)
    await require_unprotected_client(
        session, phone=lead.phone, project_id=unit.project_id, member_id=lead.owner_id
    )


async def find_active_deal(session: AsyncSession, body: DealCreate) -> Deal | None:
    return await session.scalar(
        select_deals(
            Deal.lead_id == body.lead_id,
            Deal.unit_id == body.unit_id,
            Deal.stage.in_(ACTIVE_DEAL_STAGES),
        )
    )


async def change_sale_price(
    session: AsyncSession, deal: Deal, *, sale_price_egp: int, actor: Actor
) -> None:
    if not rules.can_edit_amounts(deal):
        raise SalePriceLockedError(
            f"sale price is locked at stage={deal.stage}, payout_status={deal.payout_status}"
        )
    if sale_price_egp == deal.sale_price_egp:
        return
    change = SalePriceChange(
        previous_price_egp=deal.sale_price_egp, price_egp=sale_price_egp, changed_at=get_now()
    )
    deal.price_history = [*deal.price_history, change.model_dump(mode="json")]
    deal.sale_price_egp = sale_price_egp
    update_amounts(deal)
    await publish_change(
        session,
        deal,
        actor=actor,
        kind=NotificationKind.DEAL_PRICE_CHANGED,
        title=messages.PRICE_CHANGED_TITLE,
    )


async def has_active_deal(session: AsyncSession, *, lead_id: UUID) -> bool:
    condition = exists().where(Deal.lead_id == lead_id, Deal.stage.in_(ACTIVE_DEAL_STAGES))
    return bool(await session.scalar(select(condition)))
