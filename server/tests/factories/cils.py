from datetime import timedelta

from moftah.cils.models import PROTECTION_DURATION, Cil, CilStatus
from moftah.core.clock import get_now
from moftah.leads.models import Lead
from tests.factories.base import insert_record
from tests.factories.catalog import create_project
from tests.factories.leads import create_lead


async def create_cil(session, *, lead_id=None, project_id=None, **overrides):
    """Insert a submitted CIL held by the owner of lead_id, by default a new member's lead."""
    lead = await session.get_one(Lead, lead_id) if lead_id else await create_lead(session)
    defaults = {
        "lead_id": lead.id,
        "project_id": project_id or (await create_project(session)).id,
        "member_id": lead.owner_id,
        "client_name": lead.name,
        "phone": lead.phone,
    }
    return await insert_record(session, Cil(**defaults | overrides))


async def create_approved_cil(session, *, days_left=30, **overrides):
    """Insert an approved CIL. With days_left <= 0 it has expired, but no job has marked it."""
    expires_at = get_now() + timedelta(days=days_left)
    defaults = {
        "status": CilStatus.APPROVED,
        "decided_at": expires_at - PROTECTION_DURATION,
        "expires_at": expires_at,
    }
    return await create_cil(session, **defaults | overrides)
