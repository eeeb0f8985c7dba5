import asyncio
from uuid import uuid4

import pytest

from tests.factories.leads import create_lead


def build_body(**overrides):
    return {"id": str(uuid4()), "name": "Mona Adel", "phone": "01000000001"} | overrides


async def count_leads(client):
    return (await client.get("/lead-counts")).json()["total"]


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [("٠١٠٠٠٠٠٠٠٠١", "+201000000001"), ("+971 50 123 4567", "+971501234567")],
)
async def test_new_lead_stores_the_phone_in_e164(client, phone, expected_phone):
    response = await client.post("/leads", json=build_body(phone=phone))

    assert response.json()["phone"] == expected_phone


async def test_invalid_phone_is_reported_at_its_field(client):
    response = await client.post("/leads", json=build_body(phone="015500"))

    [field_error] = response.json()["fieldErrors"]
    assert (field_error["field"], field_error["code"]) == ("phone", "invalid_phone")


async def test_concurrent_requests_with_one_id_create_one_lead(client):
    body = build_body()

    responses = await asyncio.gather(*(client.post("/leads", json=body) for _ in range(10)))

    assert {response.status_code for response in responses} == {201}
    assert await count_leads(client) == 1


async def test_repeated_request_keeps_a_later_edit(client):
    body = build_body()
    await client.post("/leads", json=body)
    await client.patch(f"/leads/{body['id']}", json={"name": "Mona Adel Hassan"})

    response = await client.post("/leads", json=body)

    assert response.json()["name"] == "Mona Adel Hassan"


async def test_duplicate_phone_is_saved(client):
    await client.post("/leads", json=build_body())
    await client.post("/leads", json=build_body())

    assert await count_leads(client) == 2


async def test_id_of_another_members_lead_is_not_found(client, session):
    lead = await create_lead(session)

    response = await client.post("/leads", json=build_body(id=str(lead.id)))

    assert response.status_code == 404
