from datetime import timedelta
from decimal import Decimal
from math import ceil
from random import Random
from uuid import UUID

import pytest
from dateutil.relativedelta import relativedelta

from moftah.catalog.models import PaymentFrequency
from moftah.catalog.schedule import MONTHS_PER_PERIOD
from moftah.catalog.schemas import PaymentKind, PlanTerms
from moftah.core.clock import get_cairo_date
from moftah.core.schemas import MAX_AMOUNT_EGP
from moftah.inventory.models import Unit
from moftah.inventory.service import calculate_unit_schedule
from tests.factories.catalog import create_payment_plan, create_project
from tests.factories.inventory import create_unit

CASH_PLAN = {"name": "Cash", "down_payment_pct": 100, "years": 0, "discount_pct": 30}


@pytest.fixture
async def unit(session):
    return await create_unit(session, price_egp=4_000_000, delivery_date=None)


async def list_matching_plans(client, **params):
    response = await client.get("/units", params=params)
    return [item["matchingPlan"] for item in response.json()["items"]]


async def test_quarterly_instalment_is_divided_by_three(client, session, unit):
    await create_payment_plan(session, project_id=unit.project_id)

    (plan,) = await list_matching_plans(client, downPaymentMax=400_000, monthlyInstalmentMax=37_500)

    assert (plan["downPaymentEgp"], plan["monthlyInstalmentEgp"]) == (400_000, 37_500)


async def test_one_plan_must_meet_both_limits(client, session, unit):
    await create_payment_plan(session, project_id=unit.project_id, down_payment_pct=5, years=2)
    await create_payment_plan(session, project_id=unit.project_id, down_payment_pct=50, years=10)

    plans = await list_matching_plans(client, downPaymentMax=200_000, monthlyInstalmentMax=20_000)

    assert plans == []


async def test_matching_plan_is_the_cheapest_within_the_limits(client, session, unit):
    await create_payment_plan(session, project_id=unit.project_id)
    await create_payment_plan(session, project_id=unit.project_id, name="Short", discount_pct=10)
    await create_payment_plan(session, project_id=unit.project_id, **CASH_PLAN)

    (plan,) = await list_matching_plans(client, downPaymentMax=500_000)

    assert plan["name"] == "Short"


@pytest.mark.parametrize(
    ("after_months", "expected_egp"), [(3, 600_000), (4, 400_000), (None, 400_000)]
)
async def test_extra_payments_within_three_months_count_as_down_payment(
    client, session, unit, after_months, expected_egp
):
    extra_payments = [{"pct": 5, "after_months": after_months}]
    await create_payment_plan(session, project_id=unit.project_id, extra_payments=extra_payments)

    (plan,) = await list_matching_plans(client, downPaymentMax=600_000)

    assert plan["downPaymentEgp"] == expected_egp


async def test_cash_plan_does_not_match_a_monthly_limit_alone(client, session, unit):
    await create_payment_plan(session, project_id=unit.project_id, **CASH_PLAN)

    assert await list_matching_plans(client, monthlyInstalmentMax=60_000) == []


async def test_unit_without_a_plan_does_not_match(client, unit):
    assert await list_matching_plans(client, downPaymentMax=unit.price_egp) == []


async def test_plan_of_another_project_does_not_match(client, session, unit):
    project = await create_project(session, id=UUID(int=1))
    await create_payment_plan(session, project_id=project.id)

    assert await list_matching_plans(client, downPaymentMax=unit.price_egp) == []


async def test_highest_limit_does_not_overflow_on_the_lowest_percentage(client, session, unit):
    await create_payment_plan(session, project_id=unit.project_id, down_payment_pct=Decimal("0.01"))

    (plan,) = await list_matching_plans(client, downPaymentMax=MAX_AMOUNT_EGP)

    assert plan["downPaymentEgp"] == 400


async def test_matching_plan_is_null_without_payment_limits(client, session, unit):
    await create_payment_plan(session, project_id=unit.project_id)

    assert await list_matching_plans(client) == [None]


def generate_plan_fields(random):
    def generate_percent(maximum):
        return Decimal(random.choice([0, 500, 1000, random.randint(1, maximum * 100)])) / 100

    extra_percents = [generate_percent(15) for _ in range(random.randint(0, 4))]
    years = random.choice([0, 1, 5, 7, 12])
    return {
        "years": years,
        "down_payment_pct": generate_percent(30) if years else 100 - sum(extra_percents),
        "discount_pct": generate_percent(40),
        "frequency": random.choice(list(PaymentFrequency)),
        "extra_payments": [
            {"pct": float(pct), "after_months": random.choice([1, 3, 4, 24, None])}
            for pct in extra_percents
        ],
    }


def generate_delivery_fields(random):
    last_upfront_date = get_cairo_date() + relativedelta(months=3)
    dates = [last_upfront_date + timedelta(days=days) for days in (-400, 0, 1, 900)]
    return {
        "delivery_date": random.choice([*dates, None]),
        "is_ready_to_move": random.random() < 0.2,
    }


def read_quote_payments(unit, plan):
    """Return the down payment and the monthly instalment, read from the dated schedule."""
    schedule = calculate_unit_schedule(unit, PlanTerms.model_validate(plan))
    last_upfront_date = get_cairo_date() + relativedelta(months=3)
    down_payment_egp = sum(
        payment.amount_egp
        for payment in schedule.payments
        if payment.kind is not PaymentKind.INSTALMENT
        and payment.due_date
        and payment.due_date <= last_upfront_date
    )
    return down_payment_egp, ceil(schedule.instalment_egp / MONTHS_PER_PERIOD[plan.frequency])


def find_boundary_price(is_affordable):
    """Return an affordable price whose successor is not affordable, by bisection."""
    low, high = 1, 200_000_000
    while high - low > 1:
        middle = (low + high) // 2
        low, high = (middle, high) if is_affordable(middle) else (low, middle)
    return low


@pytest.mark.parametrize("seed", range(4))
async def test_filter_agrees_with_the_quote_schedule_to_the_pound(
    client, session, seed, time_machine
):
    time_machine.move_to("2026-11-30T10:00:00Z")
    random = Random(seed)
    for _ in range(20):
        actual, expected = await search_around_boundary(client, session, random)

        assert actual == expected


async def search_around_boundary(client, session, random):
    """Return the actual and expected results for units priced around a random plan's limit."""
    project = await create_project(session)
    plan = await create_payment_plan(session, project_id=project.id, **generate_plan_fields(random))
    delivery = generate_delivery_fields(random)
    down_max, monthly_max = random.randint(100_000, 2_000_000), random.randint(10_000, 150_000)

    def read_payments(price_egp):
        return read_quote_payments(Unit(price_egp=price_egp, **delivery), plan)

    def is_affordable(price_egp):
        down_payment_egp, monthly_egp = read_payments(price_egp)
        return down_payment_egp <= down_max and monthly_egp <= monthly_max

    boundary_egp = find_boundary_price(is_affordable)
    prices = range(boundary_egp - 3, boundary_egp + 4)
    for price_egp in prices:
        await create_unit(session, project_id=project.id, price_egp=price_egp, **delivery)
    limits = {"downPaymentMax": down_max, "monthlyInstalmentMax": monthly_max}
    plans = await list_matching_plans(client, project=str(project.id), **limits)
    return (
        [(plan["downPaymentEgp"], plan["monthlyInstalmentEgp"]) for plan in plans],
        [read_payments(price_egp) for price_egp in prices if is_affordable(price_egp)],
    )
