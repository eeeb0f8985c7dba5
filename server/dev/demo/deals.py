"""Deals in every stage, started and advanced through the services and then backdated."""

from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.context import DemoContext
from dev.demo.units import FEATURED_UNITS
from moftah.core.clock import get_cairo_date, get_now
from moftah.deals import payouts
from moftah.deals.admin_schemas import PayoutPayment
from moftah.deals.models import Deal, DealStage, PayoutStatus
from moftah.deals.rules import NEXT_STAGES, Actor
from moftah.deals.schemas import DealCreate, StageUpdate
from moftah.deals.service import create_deal
from moftah.deals.splits import set_share
from moftah.deals.stages import cancel_deal, change_stage
from moftah.inventory.enums import UnitStatus
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from moftah.members.models import Admin
from moftah.notifications.models import Notification


class DemoDeal(NamedTuple):
    owner_name: str
    client_name: str
    project_name: str
    stage: str
    payout_status: str | None
    days_since_change: int
    partner: tuple[str, int] | None = None


DEALS = [
    DemoDeal("Nour Salem", "Ashraf Zaki", "Lotus Park", "closed", "paid", 215),
    DemoDeal("Nour Salem", "Noha Serag", "Nile Gate", "closed", "paid", 150),
    DemoDeal("Rana Ezzat", "Tamer Wagdy", "Lotus Park", "closed", "paid", 125),
    DemoDeal("Nour Salem", "Hossam Badr", "Azure Bay", "closed", "paid", 120, ("Rana Ezzat", 30)),
    DemoDeal("Laila Hegazy", "Reem Hafez", "Cedar Walk", "closed", "paid", 90),
    DemoDeal("Nour Salem", "إيمان رشدي", "Cedar Walk", "closed", "paid", 62),
    DemoDeal("Tarek Amin", "Samy Naguib", "Palm Terrace", "closed", "paid", 31, ("Nour Salem", 25)),
    DemoDeal("Nour Salem", "Adham Sabry", "Azure Bay", "cancelled", None, 20),
    DemoDeal("Mostafa Gaber", "Lobna Eid", "Nile Gate", "closed", "invoiced", 14),
    DemoDeal("Nour Salem", "Dina Mourad", "Cedar Walk", "contract", "invoiced", 9),
    DemoDeal("Rana Ezzat", "Hala Mounir", "Nile Gate", "contract", "invoiced", 8),
    DemoDeal("Nour Salem", "Sherif Lotfy", "Nile Gate", "reservation", "expected", 6),
    DemoDeal("Nour Salem", "Maged Anwar", "Lotus Park", "closed", "paid", 4),
    DemoDeal("Rana Ezzat", "Islam Fekry", "Azure Bay", "reservation", "expected", 3),
    DemoDeal("Laila Hegazy", "Yara Selim", "Palm Terrace", "eoi", None, 2, ("Nour Salem", 25)),
    DemoDeal("Rana Ezzat", "Nihal Raafat", "Cedar Walk", "eoi", None, 1),
    DemoDeal("Nour Salem", "Ramy Shaker", "Azure Bay", "eoi", None, 1),
    DemoDeal(
        "Nour Salem", "Heba Kamal", "Lotus Park", "reservation", "expected", 0, ("Tarek Amin", 40)
    ),
]
STEP_INTERVAL = timedelta(days=3, hours=2, minutes=25)
UNREAD_NOTIFICATION_AGE = timedelta(days=3)
CANCELLATION_REASON = "The client chose a resale unit instead."


async def load_records(context: DemoContext) -> None:
    async with context.session_factory.begin() as session:
        admin_ids = await session.scalars(select(Admin.id).limit(1))
        admin = Actor(admin_ids.one(), is_admin=True)
        for index, demo in enumerate(DEALS):
            deal = await start_deal(session, context, demo, phone=f"+2010000003{index:02}")
            await advance_deal(session, deal, demo, admin=admin)
            changed_at = get_now() - timedelta(days=demo.days_since_change, hours=4)
            backdate_deal(deal, changed_at=changed_at)
            await backdate_notifications(session, deal, changed_at=changed_at)


async def start_deal(
    session: AsyncSession, context: DemoContext, demo: DemoDeal, *, phone: str
) -> Deal:
    owner = Actor(context.members[demo.owner_name].id)
    lead = await session.scalar(select(Lead).filter_by(owner_id=owner.id, name=demo.client_name))
    if lead is None:
        lead = Lead(owner_id=owner.id, name=demo.client_name, phone=phone)
        session.add(lead)
    featured_codes = [unit.code for unit in FEATURED_UNITS]
    # The offset leaves each project's cheapest unit, which the demo quotes use, available.
    unit_ids = await session.scalars(
        select(Unit.id)
        .filter_by(project_id=context.projects[demo.project_name].id, status=UnitStatus.AVAILABLE)
        .where(Unit.is_listed, Unit.code.not_in(featured_codes))
        .where(Unit.id.not_in(select(Deal.unit_id)))
        .order_by(Unit.price_egp, Unit.code)
        .offset(1)
        .limit(1)
    )
    body = DealCreate(lead_id=lead.id, unit_id=unit_ids.one())
    deal = await create_deal(session, owner_id=owner.id, body=body, actor=owner)
    if demo.partner:
        partner_name, share_pct = demo.partner
        partner_id = context.members[partner_name].id
        await set_share(
            session, deal, member_id=partner_id, share_pct=Decimal(share_pct), actor=owner
        )
    return deal


async def advance_deal(session: AsyncSession, deal: Deal, demo: DemoDeal, *, admin: Actor) -> None:
    owner = Actor(deal.owner_id)
    if demo.stage == DealStage.CANCELLED:
        await cancel_deal(session, deal, reason=CANCELLATION_REASON, actor=owner)
    while deal.stage != demo.stage:
        body = StageUpdate(stage=NEXT_STAGES[deal.stage])
        await change_stage(session, deal, body=body, actor=owner)
    if demo.payout_status in (PayoutStatus.INVOICED, PayoutStatus.PAID):
        await payouts.mark_invoiced(session, deal, actor=owner)
    if demo.payout_status == PayoutStatus.PAID:
        payment = PayoutPayment(
            payout_egp=deal.payout_egp, paid_on=get_cairo_date(), reference=f"TRF-88{deal.number}"
        )
        await payouts.mark_paid(session, deal, payment=payment, actor=admin)


def backdate_deal(deal: Deal, *, changed_at: datetime) -> None:
    """Space the steps of deal by STEP_INTERVAL, with the last one at changed_at."""
    step_time = changed_at
    if deal.paid_at:
        deal.paid_at = step_time
        step_time -= STEP_INTERVAL
    if deal.invoiced_at:
        deal.invoiced_at = step_time
        step_time -= STEP_INTERVAL
    deal.stage_changed_at = step_time
    deal.created_at = step_time - STEP_INTERVAL * (len(deal.stage_history) - 1)
    deal.stage_history = [
        change | {"changed_at": (deal.created_at + STEP_INTERVAL * index).isoformat()}
        for index, change in enumerate(deal.stage_history)
    ]
    if deal.reserved_at:
        deal.reserved_at = deal.created_at + STEP_INTERVAL
    lead = deal.lead
    lead.created_at = lead.received_at = min(lead.created_at, deal.created_at - STEP_INTERVAL)


async def backdate_notifications(
    session: AsyncSession, deal: Deal, *, changed_at: datetime
) -> None:
    age = get_now() - changed_at
    await session.execute(
        update(Notification)
        .filter_by(ref_id=deal.id)
        .values(
            created_at=Notification.created_at - age,
            read_at=changed_at if age > UNREAD_NOTIFICATION_AGE else None,
        )
    )
