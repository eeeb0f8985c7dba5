from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, strategies

from moftah.catalog.models import PaymentFrequency
from moftah.catalog.schedule import calculate_schedule, validate_plan_terms
from moftah.catalog.schemas import ExtraPayment, PaymentKind, PlanTerms

START_DATE = date(2027, 1, 31)
ON_DELIVERY = ExtraPayment(pct=8, after_months=None)


def build_schedule(price_egp=5_000_000, *, delivery_date=None, is_ready_to_move=False, **terms):
    return calculate_schedule(
        price_egp=price_egp,
        terms=PlanTerms(**{"down_payment_pct": 10, "years": 7, "frequency": "quarterly"} | terms),
        start_date=START_DATE,
        delivery_date=delivery_date,
        is_ready_to_move=is_ready_to_move,
    )


def list_amounts(schedule, kind=None):
    return [payment.amount_egp for payment in schedule.payments if kind in (None, payment.kind)]


def test_balance_is_divided_into_equal_instalments():
    assert list_amounts(build_schedule(4_000_000, years=8)) == [400_000] + [112_500] * 32


def test_last_instalment_takes_the_remainder():
    assert list_amounts(build_schedule(5_000_000)) == [500_000] + [160_714] * 27 + [160_722]


def test_cash_plan_is_one_discounted_payment():
    schedule = build_schedule(4_000_000, down_payment_pct=100, years=0, discount_pct=30)

    assert list_amounts(schedule) == [2_800_000]


def test_extra_payments_reduce_the_instalments():
    extra_payments = [ExtraPayment(pct=5, after_months=3), ON_DELIVERY]

    schedule = build_schedule(10_000_000, down_payment_pct=5, extra_payments=extra_payments)

    assert {kind: list_amounts(schedule, kind) for kind in PaymentKind} == {
        "down_payment": [500_000],
        "extra": [500_000],
        "on_delivery": [800_000],
        "instalment": [292_857] * 27 + [292_861],
    }


def test_plan_without_down_payment_has_only_instalments():
    assert list_amounts(build_schedule(4_000_000, down_payment_pct=0, years=1)) == [1_000_000] * 4


def test_maintenance_deposit_is_on_top_of_the_price():
    schedule = build_schedule(5_000_000, maintenance_pct=8)

    assert (sum(list_amounts(schedule)), schedule.maintenance_egp) == (5_000_000, 400_000)


def test_due_dates_count_from_the_start_date():
    payments = build_schedule(frequency="monthly").payments

    assert [payment.due_date for payment in payments[1:3]] == [date(2027, 2, 28), date(2027, 3, 31)]


@pytest.mark.parametrize(
    ("delivery", "expected_due_date"),
    [
        ({"delivery_date": date(2029, 6, 30)}, date(2029, 6, 30)),
        ({"delivery_date": date(2025, 6, 30)}, START_DATE),
        ({"is_ready_to_move": True}, START_DATE),
        ({"delivery_date": None}, None),
    ],
)
def test_due_date_of_the_payment_on_delivery(delivery, expected_due_date):
    schedule = build_schedule(extra_payments=[ON_DELIVERY], **delivery)

    due_dates = {payment.kind: payment.due_date for payment in schedule.payments}
    assert due_dates[PaymentKind.ON_DELIVERY] == expected_due_date


def generate_percentages(max_value):
    return strategies.decimals(min_value=0, max_value=max_value, places=2)


@strategies.composite
def generate_valid_terms(draw):
    years = draw(strategies.integers(0, 20))
    remaining_pct = Decimal("99.99") if years else Decimal(100)
    extra_payments = []
    for after_months in draw(
        strategies.lists(strategies.none() | strategies.integers(1, 240), max_size=5)
    ):
        pct = draw(generate_percentages(remaining_pct))
        remaining_pct -= pct
        extra_payments.append(ExtraPayment(pct=pct, after_months=after_months))
    terms = PlanTerms(
        down_payment_pct=draw(generate_percentages(remaining_pct)) if years else remaining_pct,
        years=years,
        frequency=draw(strategies.sampled_from(PaymentFrequency)),
        discount_pct=draw(generate_percentages(Decimal("99.99"))),
        extra_payments=extra_payments,
    )
    validate_plan_terms(terms)
    return terms


@given(price_egp=strategies.integers(1, 100_000_000_000), terms=generate_valid_terms())
def test_payments_sum_to_the_discounted_price(price_egp, terms):
    schedule = calculate_schedule(price_egp=price_egp, terms=terms, start_date=START_DATE)

    remaining_basis_points = 10_000 - int(terms.discount_pct * 100)
    assert sum(list_amounts(schedule)) == (price_egp * remaining_basis_points + 5_000) // 10_000
