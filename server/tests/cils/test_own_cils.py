import pytest

from moftah.cils.erasure import erase_member_data
from tests.factories.cils import create_approved_cil, create_cil
from tests.factories.leads import create_lead
from tests.support.api import get_error, list_items


async def test_list_omits_the_cils_of_other_members(client, session):
    await create_cil(session)

    assert await list_items(client, "/cils") == []


async def test_list_filters_by_lead(client, session, member, lead):
    other_lead = await create_lead(session, owner_id=member.id)
    await create_cil(session, lead_id=lead.id)
    await create_cil(session, lead_id=other_lead.id)

    cils = await list_items(client, "/cils", leadId=str(lead.id))

    assert [cil["clientName"] for cil in cils] == ["Mona Adel"]


@pytest.mark.parametrize(
    ("is_active", "expected_statuses"),
    [(True, ["approved", "submitted"]), (False, ["expired", "rejected"])],
)
async def test_list_separates_active_cils(client, session, lead, is_active, expected_statuses):
    await create_cil(session, lead_id=lead.id)
    await create_cil(session, lead_id=lead.id, status="rejected")
    await create_approved_cil(session, lead_id=lead.id)
    await create_approved_cil(session, lead_id=lead.id, days_left=0)

    cils = await list_items(client, "/cils", isActive=is_active)

    assert [cil["status"] for cil in cils] == expected_statuses


async def test_holder_can_withdraw_an_approved_cil(client, session, lead):
    cil = await create_approved_cil(session, lead_id=lead.id)

    await client.post(f"/cils/{cil.id}/withdraw")

    assert (await client.get(f"/cils/{cil.id}")).json()["status"] == "withdrawn"


async def test_expired_cil_cannot_be_withdrawn(client, session, lead):
    cil = await create_approved_cil(session, lead_id=lead.id, days_left=0)

    response = await client.post(f"/cils/{cil.id}/withdraw")

    assert get_error(response) == (409, "cil_not_active")


@pytest.mark.parametrize(("method", "path_suffix"), [("GET", ""), ("POST", "/withdraw")])
async def test_cil_of_another_member_is_not_found(client, session, method, path_suffix):
    cil = await create_cil(session)

    response = await client.request(method, f"/cils/{cil.id}{path_suffix}")

    assert response.status_code == 404


async def test_cil_keeps_its_phone_after_the_lead_is_edited(client, session, lead):
    cil = await create_cil(session, lead_id=lead.id, status="rejected")

    await client.patch(f"/leads/{lead.id}", json={"phone": "01000000002"})

    assert (await client.get(f"/cils/{cil.id}")).json()["phone"] == "+201000000001"


async def test_erasure_withdraws_and_anonymizes_the_members_cils(client, session, member, project):
    for phone in ["+201000000001", "+201000000002"]:
        lead = await create_lead(session, owner_id=member.id, phone=phone)
        await create_approved_cil(session, lead_id=lead.id, project_id=project.id)

    await erase_member_data(session, member_id=member.id)

    cils = await list_items(client, "/cils")
    assert {(cil["status"], cil["clientName"], cil["phone"]) for cil in cils} == {
        ("withdrawn", "Deleted client", "")
    }
