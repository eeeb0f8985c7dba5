from moftah.inventory.models import Unit
from moftah.quotes import service
from moftah.quotes.schemas import QuoteCreate
from tests.factories.catalog import create_payment_plan
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.members import create_member


async def create_quote(session, *, member_id=None, lead_id=None, unit_id=None, plan_id=None):
    member_id = member_id or (await create_member(session)).id
    unit_id = unit_id or (await create_unit(session)).id
    unit = await session.get_one(Unit, unit_id, populate_existing=True)
    body = QuoteCreate(
        lead_id=lead_id or (await create_lead(session, owner_id=member_id)).id,
        unit_id=unit.id,
        plan_id=plan_id or (await create_payment_plan(session, project_id=unit.project_id)).id,
    )
    return await service.create_quote(session, member_id=member_id, body=body)
