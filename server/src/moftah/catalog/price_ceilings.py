"""The highest price that a client can pay on a plan: the inverse of schedule.split_price, in SQL.

A NULL limit means no limit. It propagates through the arithmetic, and LEAST ignores it.
"""

from decimal import Decimal
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, case, cast, func

from moftah.catalog.models import PaymentPlan
from moftah.catalog.schedule import MONTHS_PER_PERIOD
from moftah.core.schemas import MAX_AMOUNT_EGP

Expression = SQLColumnExpression[Any]

# In piastres. A percentage has two decimals, so no amount lies between these two values.
HALF_POUND = Decimal(50)
BELOW_HALF_POUND = Decimal("49.99")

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
    upfront_pct = PaymentPlan.down_payment_pct + PaymentPlan.upfront_extra_pct
    if is_delivery_upfront:
        upfront_pct += PaymentPlan.delivery_extra_pct
    total_ceiling = func.least(
        invert_percentage(down_payment_max, upfront_pct), invert_instalment(monthly_instalment_max)
    )
    price_ceiling = invert_percentage(total_ceiling, 100 - PaymentPlan.discount_pct)
    return case(
        ((PaymentPlan.years == 0) & down_payment_max.is_(None), 0),
        else_=cast(func.least(price_ceiling, MAX_AMOUNT_EGP), BigInteger),
    )


def invert_percentage(result_max: Expression, percent: Expression) -> Expression:
    """Return the highest amount whose percent, rounded half up, is at most result_max."""
    return func.div(result_max * 100 + BELOW_HALF_POUND, func.nullif(percent, 0))


def invert_instalment(monthly_instalment_max: Expression) -> Expression:
    """Return the highest discounted price whose instalment meets monthly_instalment_max."""
    instalment_count = func.div(func.nullif(PaymentPlan.years * 12, 0), PERIOD_MONTHS)
    balance_max = (monthly_instalment_max * PERIOD_MONTHS + 1) * instalment_count - 1
    balance_pct = 100 - PaymentPlan.down_payment_pct - PaymentPlan.extra_pct
    return func.div(balance_max * 100 + HALF_POUND, func.nullif(balance_pct, 0))
