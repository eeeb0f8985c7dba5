from sqlalchemy import select

from moftah.leads.erasure import erase_member_data
from moftah.leads.models import LeadNote
from tests.factories.leads import create_lead, create_lead_note


async def test_erasure_anonymizes_the_members_leads(session, member, lead):
    await erase_member_data(session, member_id=member.id)

    await session.refresh(lead)
    assert (lead.name, lead.search_key, lead.phone, lead.interest) == (
        "Deleted client",
        "",
        "",
        None,
    )


async def test_erasure_closes_the_members_leads(session, member, lead):
    await erase_member_data(session, member_id=member.id)

    await session.refresh(lead)
    assert lead.status == "lost"


async def test_erasure_deletes_only_the_members_notes(session, member, lead):
    other_lead = await create_lead(session)
    await create_lead_note(session, lead_id=lead.id, text="Erased")
    await create_lead_note(session, lead_id=other_lead.id, text="Kept")

    await erase_member_data(session, member_id=member.id)

    assert list(await session.scalars(select(LeadNote.text))) == ["Kept"]


async def test_erasure_keeps_a_lead_of_the_network(session, member):
    lead = await create_lead(session, owner_id=member.id, source="assigned")

    await erase_member_data(session, member_id=member.id)

    await session.refresh(lead)
    assert lead.phone == "+201000000001"
