from uuid import uuid4

from moftah.leads.models import LeadNote
from tests.factories.leads import create_lead, create_lead_note
from tests.factories.members import create_member


async def put_note(client, lead, *, note_id, text):
    return await client.put(f"/leads/{lead.id}/notes/{note_id}", json={"text": text})


async def list_note_texts(client, lead):
    entries = (await client.get(f"/leads/{lead.id}/timeline")).json()["items"]
    return [entry["text"] for entry in entries if entry["kind"] == "note"]


async def test_saving_a_note_again_replaces_its_text(client, lead):
    note_id = uuid4()

    await put_note(client, lead, note_id=note_id, text="Low floor")
    await put_note(client, lead, note_id=note_id, text="Garden view")

    assert await list_note_texts(client, lead) == ["Garden view"]


async def test_deleted_note_leaves_the_timeline(client, session, lead):
    note = await create_lead_note(session, lead_id=lead.id)

    await client.delete(f"/leads/{lead.id}/notes/{note.id}")

    assert await list_note_texts(client, lead) == []


async def test_note_over_5000_characters_is_invalid(client, lead):
    response = await put_note(client, lead, note_id=uuid4(), text="x" * 5_001)

    assert response.status_code == 422


async def test_note_on_another_members_lead_is_not_found(client, session):
    response = await put_note(client, await create_lead(session), note_id=uuid4(), text="Note")

    assert response.status_code == 404


async def test_note_of_a_previous_owner_cannot_be_edited(client, session, lead):
    previous_owner = await create_member(session)
    note = await create_lead_note(session, lead_id=lead.id, author_id=previous_owner.id)

    response = await put_note(client, lead, note_id=note.id, text="Replaced")

    assert response.status_code == 404


async def test_note_of_a_previous_owner_cannot_be_deleted(client, session, lead):
    previous_owner = await create_member(session)
    note = await create_lead_note(session, lead_id=lead.id, author_id=previous_owner.id)

    await client.delete(f"/leads/{lead.id}/notes/{note.id}")

    assert await session.get(LeadNote, note.id, populate_existing=True) is note
