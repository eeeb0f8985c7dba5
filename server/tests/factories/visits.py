from datetime import timedelta

from moftah.core.clock import get_now
from moftah.visits.models import Visit, VisitSlot, VisitStatus
from tests.factories.base import insert_record
from tests.factories.catalog import create_project
from tests.factories.leads import create_lead
from tests.factories.members import create_member


async def create_visit_slot(session, *, project_id=None, hours_until_start=72, **overrides):
    defaults = {
        "project_id": project_id or (await create_project(session)).id,
        "starts_at": get_now() + timedelta(hours=hours_until_start),
        "capacity": 5,
        "meeting_point": "Sales centre, Gate 2",
    }
    return await insert_record(session, VisitSlot(**defaults | overrides))


async def create_visit(session, *, member_id=None, lead_id=None, slot_id=None, **overrides):
    member_id = member_id or (await create_member(session)).id
    slot_id = slot_id or (await create_visit_slot(session)).id
    slot = await session.get_one(VisitSlot, slot_id, populate_existing=True)
    if overrides.get("status") != VisitStatus.CANCELLED:
        slot.booked += 1
    defaults = {
        "member_id": member_id,
        "lead_id": lead_id or (await create_lead(session, owner_id=member_id)).id,
        "slot_id": slot.id,
        "starts_at": slot.starts_at,
    }
    return await insert_record(session, Visit(**defaults | overrides))
