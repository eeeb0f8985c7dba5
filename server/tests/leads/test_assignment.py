import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from moftah.audit.models import AuditRecord
from tests.factories.cils import create_approved_cil, create_cil
from tests.factories.deals import create_deal
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.factories.visits import create_visit
from tests.support.api import get_error, list_items
from tests.support.notified_members import list_notified_member_ids


def build_assignment(owner):
    return {"id": str(uuid4()), "name": "Karim", "phone": "01000000002", "ownerId": str(owner.id)}


async def reassign_lead(admin_client, lead, *, owner):
    body = {"ownerId": str(owner.id), "currentOwnerId": str(lead.owner_id)}
    return await admin_client.post(f"/admin/leads/{lead.id}/reassign", json=body)


@pytest.fixture
async def assigned_lead(session):
    return await create_lead(session, source="assigned", status="lost")


async def test_assigned_lead_appears_in_the_members_list(admin_client, client, member):
    await admin_client.post("/admin/leads", json=build_assignment(member))

    [lead] = (await client.get("/leads")).json()["items"]
    assert (lead["name"], lead["source"]) == ("Karim", "assigned")


async def test_repeated_assignment_notifies_the_member_once(admin_client, session, member):
    body = build_assignment(member)

    await admin_client.post("/admin/leads", json=body)
    await admin_client.post("/admin/leads", json=body)

    assert await list_notified_member_ids(session, "lead_assigned") == [member.id]


async def test_suspended_member_is_an_invalid_assignee(admin_client, session):
    suspended_member = await create_member(session, status="suspended")

    response = await admin_client.post("/admin/leads", json=build_assignment(suspended_member))

    assert get_error(response) == (422, "invalid_assignee")


async def test_reassigned_lead_is_new_for_its_owner(admin_client, assigned_lead, member):
    lead = (await reassign_lead(admin_client, assigned_lead, owner=member)).json()

    assert (lead["owner"]["id"], lead["status"]) == (str(member.id), "new")


async def test_reassigned_lead_is_first_in_the_list(
    admin_client, client, session, assigned_lead, member
):
    await create_lead(session, owner_id=member.id)

    await reassign_lead(admin_client, assigned_lead, owner=member)

    assert (await client.get("/leads")).json()["items"][0]["id"] == str(assigned_lead.id)


async def test_reassignment_notifies_both_members(admin_client, session, assigned_lead, member):
    await reassign_lead(admin_client, assigned_lead, owner=member)

    assert await list_notified_member_ids(session, "lead_assigned") == [member.id]
    assert await list_notified_member_ids(session, "lead_unassigned") == [assigned_lead.owner_id]


async def test_each_change_is_audited(admin_client, session, assigned_lead, member):
    await admin_client.post("/admin/leads", json=build_assignment(member))
    await reassign_lead(admin_client, assigned_lead, owner=member)

    actions = await session.scalars(select(AuditRecord.action))
    assert sorted(actions) == ["lead.assigned", "lead.reassigned"]


async def test_lead_entered_by_a_member_cannot_be_reassigned(admin_client, session, member):
    response = await reassign_lead(admin_client, await create_lead(session), owner=member)

    assert get_error(response) == (409, "lead_not_from_network")


@pytest.mark.parametrize("create_record", [create_cil, create_deal, create_visit])
async def test_active_record_blocks_reassignment(
    admin_client, session, assigned_lead, member, create_record
):
    await create_record(session, lead_id=assigned_lead.id)

    response = await reassign_lead(admin_client, assigned_lead, owner=member)

    assert get_error(response) == (409, "lead_has_active_records")


async def test_inactive_records_allow_reassignment(admin_client, session, assigned_lead, member):
    await create_approved_cil(session, lead_id=assigned_lead.id, days_left=0)
    await create_deal(session, lead_id=assigned_lead.id, stage="cancelled")
    await create_visit(session, lead_id=assigned_lead.id, status="cancelled")

    response = await reassign_lead(admin_client, assigned_lead, owner=member)

    assert response.status_code == 200


async def test_second_concurrent_reassignment_is_a_conflict(admin_client, session, assigned_lead):
    owners = [await create_member(session) for _ in range(2)]

    responses = await asyncio.gather(
        *(reassign_lead(admin_client, assigned_lead, owner=owner) for owner in owners)
    )

    assert {response.json().get("code") for response in responses} == {None, "lead_owner_changed"}


async def test_list_says_which_leads_can_be_reassigned(admin_client, session, assigned_lead):
    await create_lead(session)
    lead_with_cil = await create_lead(session, source="assigned")
    await create_cil(session, lead_id=lead_with_cil.id)

    leads = await list_items(admin_client, "/admin/leads")

    assert [lead["id"] for lead in leads if lead["canReassign"]] == [str(assigned_lead.id)]


@pytest.mark.usefixtures("lead")
async def test_list_filters_by_source(admin_client, assigned_lead):
    leads = await list_items(admin_client, "/admin/leads", source="assigned")

    assert [lead["id"] for lead in leads] == [str(assigned_lead.id)]


@pytest.mark.usefixtures("lead", "assigned_lead")
async def test_list_filters_by_owner(admin_client, member):
    leads = await list_items(admin_client, "/admin/leads", ownerId=str(member.id))

    assert [lead["name"] for lead in leads] == ["Mona Adel"]
