import pytest

from tests.factories.catalog import create_payment_plan
from tests.factories.inventory import create_unit

PLAN_FIELDS = {"name": "Standard", "downPaymentPct": 10, "years": 8, "frequency": "quarterly"}


@pytest.fixture
async def unit(session):
    return await create_unit(session, price_egp=4_000_000)


async def post_plan(admin_client, unit, **overrides):
    path = f"/admin/projects/{unit.project_id}/payment-plans"
    return await admin_client.post(path, json=PLAN_FIELDS | overrides)


async def list_instalments(client, unit):
    plans = (await client.get(f"/units/{unit.id}")).json()["paymentPlans"]
    return [plan["instalmentEgp"] for plan in plans]


async def test_created_plan_is_priced_for_the_units_of_its_project(admin_client, client, unit):
    await post_plan(admin_client, unit, extraPayments=[{"pct": 10, "afterMonths": None}])

    assert await list_instalments(client, unit) == [100_000]


async def test_updated_plan_is_priced_with_its_new_terms(admin_client, client, session, unit):
    plan = await create_payment_plan(session, project_id=unit.project_id)

    await admin_client.put(f"/admin/payment-plans/{plan.id}", json=PLAN_FIELDS | {"years": 4})

    assert await list_instalments(client, unit) == [225_000]


async def test_deleted_plan_is_no_longer_offered(admin_client, client, session, unit):
    plan = await create_payment_plan(session, project_id=unit.project_id)

    await admin_client.delete(f"/admin/payment-plans/{plan.id}")

    assert await list_instalments(client, unit) == []


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"extraPayments": [{"pct": 90.01, "afterMonths": 3}]}, "plan_exceeds_price"),
        ({"years": 0}, "plan_balance_unpaid"),
        ({"downPaymentPct": 100}, "plan_has_no_balance"),
        ({"discountPct": 100}, "less_than"),
    ],
)
async def test_plan_that_does_not_pay_the_price_is_refused(
    admin_client, unit, overrides, expected_code
):
    response = await post_plan(admin_client, unit, **overrides)

    assert [error["code"] for error in response.json()["fieldErrors"]] == [expected_code]


async def test_sample_schedule_prices_unsaved_terms(admin_client):
    body = PLAN_FIELDS | {"priceEgp": 4_000_000}

    schedule = (await admin_client.post("/admin/sample-schedule", json=body)).json()

    assert [payment["amountEgp"] for payment in schedule["payments"]] == [400_000] + [112_500] * 32
