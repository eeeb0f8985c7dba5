import pytest

from tests.factories.cils import create_approved_cil, create_cil
from tests.factories.deals import create_deal
from tests.factories.leads import create_lead
from tests.support.api import get_error


async def patch_lead(client, lead, **body):
    return await client.patch(f"/leads/{lead.id}", json=body)


async def test_omitted_field_keeps_its_value(client, lead):
    await patch_lead(client, lead, status="qualified")

    stored_lead = (await client.get(f"/leads/{lead.id}")).json()
    assert (stored_lead["status"], stored_lead["interest"]) == ("qualified", "3 beds")


async def test_null_clears_an_optional_field(client, lead):
    response = await patch_lead(client, lead, interest=None)

    assert response.json()["interest"] is None


@pytest.mark.parametrize("field_name", ["name", "phone", "status"])
async def test_null_is_invalid_for_a_required_field(client, lead, field_name):
    response = await patch_lead(client, lead, **{field_name: None})

    assert response.status_code == 422


async def test_search_finds_the_edited_name(client, lead):
    await patch_lead(client, lead, name="Dina Mourad")

    response = await client.get("/leads", params={"searchQuery": "dina"})
    assert [item["id"] for item in response.json()["items"]] == [str(lead.id)]


async def test_converted_status_cannot_be_selected(client, lead):
    response = await patch_lead(client, lead, status="converted")

    assert response.status_code == 422


@pytest.mark.parametrize("create_record", [create_cil, create_approved_cil, create_deal])
async def test_active_cil_or_deal_locks_the_phone(client, session, lead, create_record):
    await create_record(session, lead_id=lead.id)

    response = await patch_lead(client, lead, phone="01000000002")

    assert get_error(response) == (409, "lead_phone_locked")


async def test_locked_phone_may_be_sent_unchanged(client, session, lead):
    await create_cil(session, lead_id=lead.id)

    response = await patch_lead(client, lead, name="Mona Hassan", phone="0100 000 0001")

    assert response.json()["name"] == "Mona Hassan"


async def test_expired_cil_does_not_lock_the_phone(client, session, lead):
    await create_approved_cil(session, lead_id=lead.id, days_left=0)

    response = await patch_lead(client, lead, phone="01000000002")

    assert response.json()["phone"] == "+201000000002"


async def test_active_deal_locks_the_status(client, session, lead):
    await create_deal(session, lead_id=lead.id)

    response = await patch_lead(client, lead, status="lost")

    assert get_error(response) == (409, "lead_status_locked")


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_lead_of_another_member_is_not_found(client, session, method):
    lead = await create_lead(session)

    response = await client.request(method, f"/leads/{lead.id}", json={})

    assert response.status_code == 404
