from tests.factories.deals import create_deal
from tests.factories.leads import create_lead, create_lead_note
from tests.factories.quotes import create_quote
from tests.factories.visits import create_visit


async def create_one_record_of_each_kind(session, lead):
    await create_lead_note(session, lead_id=lead.id)
    await create_quote(session, lead_id=lead.id, member_id=lead.owner_id)
    await create_visit(session, lead_id=lead.id, member_id=lead.owner_id)
    await create_deal(session, lead_id=lead.id)


async def get_timeline(client, lead, **params):
    return (await client.get(f"/leads/{lead.id}/timeline", params=params)).json()


def list_kinds(page):
    return [entry["kind"] for entry in page["items"]]


async def test_timeline_lists_every_kind_newest_first(client, session, lead):
    await create_one_record_of_each_kind(session, lead)

    page = await get_timeline(client, lead)

    assert list_kinds(page) == ["deal", "visit", "quote", "note", "lead"]


async def test_next_page_continues_across_kinds(client, session, lead):
    await create_one_record_of_each_kind(session, lead)
    first_page = await get_timeline(client, lead, limit=2)

    second_page = await get_timeline(client, lead, cursor=first_page["nextCursor"])

    assert list_kinds(second_page) == ["quote", "note", "lead"]


async def test_timeline_omits_the_records_of_a_previous_owner(client, session, member):
    lead = await create_lead(session)
    await create_one_record_of_each_kind(session, lead)
    lead.owner_id = member.id
    await session.flush()

    page = await get_timeline(client, lead)

    assert list_kinds(page) == ["lead"]


async def test_timeline_of_another_members_lead_is_not_found(client, session):
    error = await get_timeline(client, await create_lead(session))

    assert error["code"] == "not_found"
