from decimal import Decimal
from uuid import UUID

from moftah.core.clock import get_now
from moftah.deals.models import Deal, DealSplit, DealStage, PayoutStatus
from moftah.deals.shares import update_amounts
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from tests.factories.base import insert_record
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.members import create_member

HOLD_STATUS_BY_STAGE = {"reservation": "reserved", "contract": "reserved", "closed": "sold"}


async def create_deal(
    session,
    *,
    owner_id=None,
    lead_id=None,
    unit_id=None,
    stage=DealStage.EOI,
    payout_status=None,
    commission_rate="2.5",
    **overrides,
):
    """Insert a deal with its owner's split, and the unit hold and payout status of its stage."""
    lead_id = lead_id or (await create_lead(session, owner_id=owner_id, status="converted")).id
    lead = await session.get_one(Lead, lead_id)
    unit = await session.get_one(Unit, unit_id) if unit_id else await create_unit(session)
    if stage in HOLD_STATUS_BY_STAGE:
        unit.hold_status = HOLD_STATUS_BY_STAGE[stage]
        payout_status = payout_status or PayoutStatus.EXPECTED
    now = get_now()
    defaults = {
        "owner_id": lead.owner_id,
        "lead_id": lead.id,
        "unit_id": unit.id,
        "sale_price_egp": unit.price_egp,
        "commission_rate": Decimal(str(commission_rate)),
        "stage": stage,
        "stage_history": [{"stage": stage, "changed_at": now.isoformat()}],
        "payout_status": payout_status,
        "reserved_at": now if payout_status else None,
        "invoiced_at": now if payout_status in {"invoiced", "paid"} else None,
        "paid_at": now if payout_status == "paid" else None,
        "splits": [DealSplit(member_id=lead.owner_id)],
    }
    deal = Deal(**defaults | overrides)
    update_amounts(deal)
    return await insert_record(session, deal)


async def create_deal_split(session, *, deal_id, member_id=None, share_pct=40, **overrides):
    deal = await session.get_one(Deal, deal_id)
    await session.refresh(deal, ["splits"])
    member_id = member_id or (await create_member(session)).id
    split = DealSplit(
        member_id=UUID(str(member_id)), share_pct=Decimal(str(share_pct)), **overrides
    )
    deal.splits.append(split)
    update_amounts(deal)
    return await insert_record(session, split)
