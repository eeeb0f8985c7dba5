import asyncio
from collections import Counter
from itertools import cycle, islice
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from moftah.cils.models import Cil
from tests.factories.cils import create_approved_cil, create_cil
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.api import get_error

PHONE_SPELLINGS = [
    "01000000001",
    "0100-000-0001",
    "+20 0100 000 0001",
    "00201000000001",
    "٠١٠٠٠٠٠٠٠٠١",
    "\u202a+20 100 000 0001\u202c",
]


async def test_new_cil_is_submitted(client, registration):
    response = await client.post("/cils", json=registration)

    assert (response.status_code, response.json()["status"]) == (201, "submitted")


@pytest.mark.parametrize("create_active_cil", [create_cil, create_approved_cil])
async def test_active_cil_of_another_member_is_a_conflict(
    client, session, project, registration, create_active_cil
):
    await create_active_cil(session, project_id=project.id)

    response = await client.post("/cils", json=registration)

    assert get_error(response) == (409, "cil_conflict")


async def test_conflict_does_not_identify_the_holder(client, session, project, registration):
    await create_cil(session, project_id=project.id)

    response = await client.post("/cils", json=registration)

    assert response.json() == {
        "code": "cil_conflict",
        "detail": f"another member holds an active CIL for this phone and project_id={project.id}",
    }


async def test_second_registration_by_the_holder_has_its_own_code(client, registration):
    await client.post("/cils", json=registration)

    response = await client.post("/cils", json=registration)

    assert get_error(response) == (409, "cil_already_registered")


async def test_cil_at_another_project_is_no_conflict(client, session, registration):
    await create_approved_cil(session)

    response = await client.post("/cils", json=registration)

    assert response.status_code == 201


@pytest.mark.parametrize("status", ["rejected", "expired", "withdrawn"])
async def test_inactive_cil_is_no_conflict(client, session, project, registration, status):
    await create_cil(session, project_id=project.id, status=status)

    response = await client.post("/cils", json=registration)

    assert response.status_code == 201


@pytest.mark.parametrize("has_overdue_cil", [False, True])
async def test_50_concurrent_registrations_leave_one_active_cil(
    session, sign_in, project, has_overdue_cil
):
    if has_overdue_cil:
        await create_approved_cil(session, project_id=project.id, days_left=0)
    requests = []
    for phone in islice(cycle(PHONE_SPELLINGS), 50):
        client = await sign_in(await create_member(session))
        lead_id = str(uuid4())
        await client.post("/leads", json={"id": lead_id, "name": "Mona Adel", "phone": phone})
        body = {"leadId": lead_id, "projectId": str(project.id)}
        requests.append(client.post("/cils", json=body))

    responses = await asyncio.gather(*requests)

    is_active = Cil.status.in_(["submitted", "approved"])
    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    assert await session.scalar(select(func.count()).where(is_active)) == 1


async def test_lead_of_another_member_is_not_found(client, session, registration):
    other_lead = await create_lead(session)

    response = await client.post("/cils", json=registration | {"leadId": str(other_lead.id)})

    assert response.status_code == 404


async def test_unknown_project_is_not_found(client, registration):
    response = await client.post("/cils", json=registration | {"projectId": str(uuid4())})

    assert response.status_code == 404


@pytest.mark.parametrize(("days_left", "expected"), [(1, True), (0, False)])
async def test_check_reports_a_conflict_until_expiry(
    client, session, project, registration, days_left, expected
):
    await create_approved_cil(session, project_id=project.id, days_left=days_left)

    response = await client.get("/cil-conflicts", params=registration)

    assert response.json() == {
        "projectName": "Lotus Park",
        "hasConflict": expected,
        "ownCilId": None,
    }


async def test_check_returns_the_callers_own_cil(client, session, lead, project, registration):
    cil = await create_cil(session, lead_id=lead.id, project_id=project.id)

    response = await client.get("/cil-conflicts", params=registration)

    assert response.json() == {
        "projectName": "Lotus Park",
        "hasConflict": False,
        "ownCilId": str(cil.id),
    }
