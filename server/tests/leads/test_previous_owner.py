"""What a member still sees of a lead that was reassigned and then given another phone."""

import pytest

from moftah.core.clock import get_now
from tests.factories.deals import create_deal
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.factories.visits import create_visit, create_visit_slot
from tests.support.api import get_json


@pytest.fixture
async def assigned_lead(session, member):
    return await create_lead(session, owner_id=member.id, source="assigned")


async def reassign_lead(session, lead):
    lead.owner_id = (await create_member(session)).id
    lead.phone = "+201000000999"
    await session.flush()


async def test_cancelled_deal_has_no_client_phone(client, session, assigned_lead):
    deal = await create_deal(session, lead_id=assigned_lead.id, stage="cancelled")

    await reassign_lead(session, assigned_lead)

    assert (await get_json(client, f"/deals/{deal.id}"))["clientPhone"] is None


async def test_home_omits_the_visit_that_started_today(
    sign_in, session, member, assigned_lead, time_machine
):
    time_machine.move_to("2027-03-10T12:00:00Z")
    slot = await create_visit_slot(session, starts_at=get_now())
    await create_visit(session, member_id=member.id, lead_id=assigned_lead.id, slot_id=slot.id)

    await reassign_lead(session, assigned_lead)

    assert (await get_json(await sign_in(member), "/home"))["visits"] == []
