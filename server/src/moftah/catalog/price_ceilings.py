"""The highest price that a client can pay on a plan: the inverse of schedule.split_price, in SQL.

A NULL limit means no limit. It propagates through the arithmetic, and LEAST ignores it.
"""

from sqlalchemy import BigInteger, ColumnElement, case, func, type_coerce

from moftah.catalog.models import PaymentPlan
from moftah.catalog.schedule import MONTHS_PER_PERIOD
from moftah.core.columns import Expression
from moftah.core.schemas import MAX_AMOUNT_EGP

BASIS_POINTS = 10_000
HALF_POUND = BASIS_POINTS // 2

PERIOD_MONTHS = case(
    *((PaymentPlan.frequency == name, months) for name, months in MONTHS_PER_PERIOD.items())
)


def build_price_ceiling(
    *, down_payment_max: Expression, monthly_instalment_max: Expression, is_delivery_upfront: bool
) -> ColumnElement[int]:
    """Return the highest unit price at which a payment_plans row meets both limits.

    It is 0 for a cash plan without down_payment_max: having no instalments, that plan would
    otherwise make every unit meet any monthly_instalment_max.
    """
    upfront_basis_points: Expression = PaymentPlan.upfront_basis_points
    if is_delivery_upfront:
        upfront_basis_points += PaymentPlan.delivery_basis_points
    total_ceiling = func.least(
        invert_percentage(down_payment_max, upfront_basis_points),
        invert_instalment(monthly_instalment_max),
        MAX_AMOUNT_EGP,  # Keeps the next product within BIGINT.
    )
    price_ceiling = invert_percentage(total_ceiling, PaymentPlan.total_basis_points)
    return case(
        ((PaymentPlan.years == 0) & down_payment_max.is_(None), 0),
        else_=func.least(price_ceiling, MAX_AMOUNT_EGP, type_=BigInteger),
    )


def invert_percentage(result_max: Expression, basis_points: Expression) -> Expression:
    """Return the highest amount whose basis_points, rounded half up, are at most result_max."""
    return divide_integers(result_max * BASIS_POINTS + (HALF_POUND - 1), basis_points)


def invert_instalment(monthly_instalment_max: Expression) -> Expression:
    """Return the highest discounted price whose instalment meets monthly_instalment_max."""
    instalment_count = divide_integers(func.nullif(PaymentPlan.years * 12, 0), PERIOD_MONTHS)
    balance_max = (monthly_instalment_max * PERIOD_MONTHS + 1) * instalment_count - 1
    return divide_integers(
        balance_max * BASIS_POINTS + HALF_POUND, PaymentPlan.balance_basis_points
    )


def divide_integers(dividend: Expression, divisor: Expression) -> Expression:
    """Return the truncated quotient, or NULL if divisor is 0."""
    return type_coerce(dividend, BigInteger) // func.nullif(divisor, 0, type_=BigInteger)
