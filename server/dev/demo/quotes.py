from itertools import cycle

from sqlalchemy import select

from dev.demo.context import DemoContext
from moftah.catalog.models import PaymentPlan
from moftah.inventory.enums import UnitStatus
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from moftah.quotes.schemas import QuoteCreate
from moftah.quotes.service import create_quote

QUOTE_COUNTS = {"Nour Salem": 4, "Rana Ezzat": 2}
# Project name and plan name.
QUOTED_PLANS = [
    ("Azure Bay", "Easy start"),
    ("Nile Gate", "Cash"),
    ("Cedar Walk", "Short term"),
    ("Lotus Park", "Standard"),
]


async def load_records(context: DemoContext) -> None:
    async with context.session_factory.begin() as session:
        for member_name, quote_count in QUOTE_COUNTS.items():
            member_id = context.members[member_name].id
            lead_ids = await session.scalars(
                select(Lead.id)
                .filter_by(owner_id=member_id)
                .order_by(Lead.phone)
                .limit(quote_count)
            )
            for lead_id, (project_name, plan_name) in zip(lead_ids, cycle(QUOTED_PLANS)):
                project_id = context.projects[project_name].id
                unit_ids = await session.scalars(
                    select(Unit.id)
                    .filter_by(project_id=project_id, is_listed=True, status=UnitStatus.AVAILABLE)
                    .order_by(Unit.price_egp)
                    .limit(1)
                )
                plan_ids = await session.scalars(
                    select(PaymentPlan.id).filter_by(project_id=project_id, name=plan_name)
                )
                body = QuoteCreate(lead_id=lead_id, unit_id=unit_ids.one(), plan_id=plan_ids.one())
                await create_quote(session, member_id=member_id, body=body)
