import asyncio

import pytest

from moftah.cils.jobs import expire_cils, send_cil_expiry_warnings
from tests.factories.cils import create_approved_cil
from tests.support.notified_members import list_notified_member_ids


@pytest.mark.parametrize(
    ("days_left", "expected"),
    [(30, ("approved", 30)), (0.01, ("approved", 1)), (0, ("expired", None))],
)
async def test_status_and_days_left_need_no_job(client, session, lead, days_left, expected):
    cil = await create_approved_cil(session, lead_id=lead.id, days_left=days_left)

    body = (await client.get(f"/cils/{cil.id}")).json()

    assert (body["status"], body["daysLeft"]) == expected


async def test_holder_can_register_again_after_expiry(client, session, lead, project, registration):
    await create_approved_cil(session, lead_id=lead.id, project_id=project.id, days_left=0)

    response = await client.post("/cils", json=registration)

    assert response.status_code == 201


async def test_registration_notifies_the_holder_of_the_overdue_cil(
    client, session, project, registration
):
    cil = await create_approved_cil(session, project_id=project.id, days_left=0)

    await client.post("/cils", json=registration)

    assert await list_notified_member_ids(session, "cil_expired") == [cil.member_id]


async def test_job_stores_the_expired_status(session, job_context):
    cil = await create_approved_cil(session, days_left=0)

    await expire_cils(job_context)

    await session.refresh(cil)
    assert cil.status == "expired"


async def test_concurrent_workers_notify_an_expiry_once(session, job_context):
    overdue_cil = await create_approved_cil(session, days_left=0)
    await create_approved_cil(session, days_left=1)

    await asyncio.gather(*(expire_cils(job_context) for _ in range(3)))

    assert await list_notified_member_ids(session, "cil_expired") == [overdue_cil.member_id]


@pytest.mark.parametrize(("days_left", "expected_count"), [(3.01, 0), (3, 1), (0, 0)])
async def test_warning_is_sent_once_in_the_last_3_days(
    session, job_context, days_left, expected_count
):
    await create_approved_cil(session, days_left=days_left)

    await send_cil_expiry_warnings(job_context)
    await send_cil_expiry_warnings(job_context)

    assert len(await list_notified_member_ids(session, "cil_expiring")) == expected_count
