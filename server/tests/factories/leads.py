from moftah.leads.models import Lead
from tests.factories.base import insert_record
from tests.factories.members import create_member


async def create_lead(session, *, owner_id=None, **overrides):
    defaults = {
        "owner_id": owner_id or (await create_member(session)).id,
        "name": "Test Client",
        "phone": "+201000000001",
    }
    return await insert_record(session, Lead(**defaults | overrides))
