import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from moftah.audit.models import AuditRecord
from moftah.core.clock import get_now
from tests.factories.cils import create_approved_cil, create_cil
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.api import list_item_ids
from tests.support.notified_members import list_notified_member_ids


async def decide_cil(admin_client, cil, decision, reason="Registered directly"):
    return await admin_client.post(f"/admin/cils/{cil.id}/{decision}", json={"reason": reason})


async def test_30_days_run_from_approval(admin_client, session):
    cil = await create_cil(session, submitted_at=get_now() - timedelta(days=5))

    body = (await decide_cil(admin_client, cil, "approve")).json()

    assert (body["status"], body["daysLeft"]) == ("approved", 30)


async def test_member_sees_the_rejection_reason(admin_client, client, session, lead):
    cil = await create_cil(session, lead_id=lead.id)

    await decide_cil(admin_client, cil, "reject", reason="Registered directly")

    body = (await client.get(f"/cils/{cil.id}")).json()
    assert (body["status"], body["rejectionReason"]) == ("rejected", "Registered directly")


async def test_rejection_requires_a_reason(admin_client, session):
    response = await decide_cil(admin_client, await create_cil(session), "reject", reason=" ")

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("decision", "kind"), [("approve", "cil_approved"), ("reject", "cil_rejected")]
)
async def test_decision_notifies_the_holder(admin_client, session, decision, kind):
    cil = await create_cil(session)

    await decide_cil(admin_client, cil, decision)

    assert await list_notified_member_ids(session, kind) == [cil.member_id]


@pytest.mark.parametrize(
    ("decision", "expected_action"), [("approve", "cil.approved"), ("reject", "cil.rejected")]
)
async def test_decision_is_audited(admin_client, session, decision, expected_action):
    await decide_cil(admin_client, await create_cil(session), decision)

    assert await session.scalar(select(AuditRecord.action)) == expected_action


async def test_second_concurrent_decision_is_a_conflict(admin_client, session):
    cil = await create_cil(session)

    responses = await asyncio.gather(
        decide_cil(admin_client, cil, "approve"), decide_cil(admin_client, cil, "reject")
    )

    assert {response.json().get("code") for response in responses} == {None, "cil_already_decided"}


async def test_withdrawn_cil_cannot_be_approved(admin_client, session):
    cil = await create_cil(session, status="withdrawn")

    response = await decide_cil(admin_client, cil, "approve")

    assert response.status_code == 409


async def test_review_queue_is_oldest_first(admin_client, session):
    first_cil = await create_cil(session)
    await create_approved_cil(session)
    second_cil = await create_cil(session)

    cil_ids = await list_item_ids(admin_client, "/admin/cils", status="submitted")

    assert cil_ids == [str(first_cil.id), str(second_cil.id)]


@pytest.mark.parametrize("search_query", ["dina", "0122 333 4444", "tarek", "lotus", "CIL-777"])
async def test_search_matches_each_listed_field(admin_client, session, project, search_query):
    holder = await create_member(session, full_name="Tarek Amin")
    lead = await create_lead(session, owner_id=holder.id, name="Dina", phone="+201223334444")
    cil = await create_cil(session, lead_id=lead.id, project_id=project.id, number=777)
    await create_cil(session)

    assert await list_item_ids(admin_client, "/admin/cils", searchQuery=search_query) == [
        str(cil.id)
    ]
