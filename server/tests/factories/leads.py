from moftah.leads.models import Lead, LeadNote
from tests.factories.base import insert_record
from tests.factories.members import create_member


async def create_lead(session, *, owner_id=None, **overrides):
    defaults = {
        "owner_id": owner_id or (await create_member(session)).id,
        "name": "Test Client",
        "phone": "+201000000001",
    }
    return await insert_record(session, Lead(**defaults | overrides))


async def create_lead_note(session, *, lead_id, **overrides):
    lead = await session.get_one(Lead, lead_id)
    defaults = {"lead_id": lead.id, "author_id": lead.owner_id, "text": "Test note"}
    return await insert_record(session, LeadNote(**defaults | overrides))
