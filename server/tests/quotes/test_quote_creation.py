import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import delete

from moftah.catalog.models import PaymentPlan
from tests.factories.catalog import create_developer, create_payment_plan, create_project
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.support.api import get_error


@pytest.fixture
async def developer(session):
    return await create_developer(session, last_synced_at=datetime(2027, 1, 9, 7, 29, tzinfo=UTC))


@pytest.fixture
async def unit(session, developer):
    project = await create_project(session, developer_id=developer.id)
    return await create_unit(session, project_id=project.id, price_egp=4_000_000)


@pytest.fixture
async def plan(session, unit):
    return await create_payment_plan(
        session, project_id=unit.project_id, down_payment_pct=10, years=8, frequency="quarterly"
    )


@pytest.fixture
async def body(session, member, unit, plan):
    lead = await create_lead(session, owner_id=member.id)
    return {"leadId": str(lead.id), "unitId": str(unit.id), "planId": str(plan.id)}


async def post_quote(client, body):
    return (await client.post("/quotes", json=body)).raise_for_status().json()


async def test_quote_has_the_down_payment_and_equal_instalments(client, body):
    quote = await post_quote(client, body)

    amounts = [payment["amountEgp"] for payment in quote["schedule"]["payments"]]
    assert amounts == [400_000] + [112_500] * 32


async def test_due_dates_count_from_the_cairo_date(sign_in, member, body, time_machine):
    time_machine.move_to(datetime(2027, 1, 30, 23, 0, tzinfo=UTC))

    quote = await post_quote(await sign_in(member), body)

    due_dates = [payment["dueDate"] for payment in quote["schedule"]["payments"][:3]]
    assert due_dates == ["2027-01-31", "2027-04-30", "2027-07-31"]


async def test_schedule_preview_equals_the_schedule_of_the_quote(client, body, unit, plan):
    preview = await client.get(f"/units/{unit.id}/payment-plans/{plan.id}/schedule")

    assert preview.json() == (await post_quote(client, body))["schedule"]


async def test_quote_records_the_sync_time_of_the_developer(client, body):
    quote = await post_quote(client, body)

    assert quote["syncedAt"] == "2027-01-09T07:29:00Z"


@pytest.mark.parametrize("term", ["commission", "payout"])
async def test_quote_contains_no_earnings_field(client, body, term):
    quote = await post_quote(client, body)

    assert term not in str(quote).lower()


async def test_concurrent_identical_requests_create_one_quote(client, body):
    quotes = await asyncio.gather(*(post_quote(client, body) for _ in range(10)))

    assert len({quote["id"] for quote in quotes}) == 1


async def test_request_after_a_sync_without_changes_returns_the_same_quote(
    client, session, body, developer
):
    first_quote = await post_quote(client, body)
    developer.last_synced_at = datetime(2027, 1, 9, 7, 59, tzinfo=UTC)
    await session.flush()

    assert (await post_quote(client, body))["id"] == first_quote["id"]


async def test_request_after_a_price_change_quotes_the_new_price(client, session, body, unit):
    await post_quote(client, body)
    unit.price_egp = 4_200_000
    await session.flush()

    assert (await post_quote(client, body))["schedule"]["totalEgp"] == 4_200_000


async def test_price_change_only_flags_an_existing_quote(client, session, body, unit):
    quote = await post_quote(client, body)
    unit.price_egp = 4_200_000
    await session.flush()

    response = await client.get(f"/quotes/{quote['id']}")

    assert response.json() == quote | {"unitChange": "repriced"}


async def test_unlisting_the_unit_only_flags_an_existing_quote(client, session, body, unit):
    quote = await post_quote(client, body)
    unit.is_listed = False
    await session.flush()

    response = await client.get(f"/quotes/{quote['id']}")

    assert response.json() == quote | {"unitChange": "unavailable"}


async def test_deleting_the_plan_keeps_the_snapshot(client, session, body):
    quote = await post_quote(client, body)
    await session.execute(delete(PaymentPlan))

    response = await client.get(f"/quotes/{quote['id']}")

    assert response.json() == quote | {"planId": None}


@pytest.mark.parametrize(
    ("unit_fields", "expected_code"),
    [({"is_listed": False}, "unit_not_listed"), ({"sheet_status": "sold"}, "unit_not_available")],
)
async def test_unit_that_is_not_for_sale_takes_no_quote(
    client, session, body, plan, unit_fields, expected_code
):
    unit = await create_unit(session, project_id=plan.project_id, **unit_fields)

    response = await client.post("/quotes", json=body | {"unitId": str(unit.id)})

    assert get_error(response) == (409, expected_code)


async def test_plan_of_another_project_is_not_found(client, session, body):
    other_unit = await create_unit(session)

    response = await client.post("/quotes", json=body | {"unitId": str(other_unit.id)})

    assert response.status_code == 404


async def test_lead_of_another_member_is_not_found(client, session, body):
    other_lead = await create_lead(session)

    response = await client.post("/quotes", json=body | {"leadId": str(other_lead.id)})

    assert response.status_code == 404
