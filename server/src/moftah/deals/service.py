from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.core.clock import get_now
from moftah.core.errors import NotFoundError
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit, DealStage
from moftah.deals.schemas import DealCreate, StageChange
from moftah.deals.shares import update_amounts
from moftah.inventory.models import Unit
from moftah.inventory.service import get_unit, require_available_unit
from moftah.leads.models import LeadStatus
from moftah.leads.service import get_own_lead


async def create_deal(session: AsyncSession, *, owner_id: UUID, body: DealCreate) -> Deal:
    lead = await get_own_lead(session, lead_id=body.lead_id, owner_id=owner_id, for_update=True)
    unit = await get_unit(session, unit_id=body.unit_id)
    require_available_unit(unit)

    first_stage = StageChange(stage=DealStage.EOI, changed_at=get_now())
    deal = Deal(
        lead=lead,
        unit=unit,
        owner_id=owner_id,
        sale_price_egp=body.sale_price_egp or unit.price_egp,
        commission_rate=unit.project.commission_rate,
        stage_history=[first_stage.model_dump(mode="json")],
        splits=[DealSplit(member_id=owner_id)],
    )
    update_amounts(deal)
    lead.status = LeadStatus.CONVERTED
    session.add(deal)
    await session.flush()
    return deal


async def get_own_deal(session: AsyncSession, *, deal_id: UUID, owner_id: UUID) -> Deal:
    deal = await session.scalar(
        select(Deal)
        .options(joinedload(Deal.lead), joinedload(Deal.unit).joinedload(Unit.project))
        .where(Deal.id == deal_id, Deal.owner_id == owner_id)
    )
    if deal is None:
        raise NotFoundError(f"Deal with id={deal_id} does not exist")
    return deal


async def has_active_deal(session: AsyncSession, *, lead_id: UUID) -> bool:
    condition = exists().where(Deal.lead_id == lead_id, Deal.stage.in_(ACTIVE_DEAL_STAGES))
    return bool(await session.scalar(select(condition)))
