"""The payment schedule of a plan."""

from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta

from moftah.catalog.errors import (
    PlanBalanceUnpaidError,
    PlanExceedsPriceError,
    PlanHasNoBalanceError,
)
from moftah.catalog.models import UPFRONT_MONTHS, PaymentFrequency
from moftah.catalog.schemas import (
    ExtraPayment,
    Payment,
    PaymentKind,
    PaymentSchedule,
    PlanAmounts,
    PlanTerms,
)
from moftah.core.money import calculate_percentage

MONTHS_PER_PERIOD = {
    PaymentFrequency.MONTHLY: 1,
    PaymentFrequency.QUARTERLY: 3,
    PaymentFrequency.SEMIANNUAL: 6,
    PaymentFrequency.ANNUAL: 12,
}


def validate_plan_terms(terms: PlanTerms) -> None:
    """Raise unless the percentages and the instalments of terms pay exactly the whole price."""
    fixed_pct = terms.down_payment_pct + sum(extra.pct for extra in terms.extra_payments)
    detail = f"downPaymentPct and extraPayments total {fixed_pct}% with years={terms.years}"
    if fixed_pct > 100:
        raise PlanExceedsPriceError(f"{detail}, which exceeds 100%", field="downPaymentPct")
    if fixed_pct < 100 and terms.years == 0:
        raise PlanBalanceUnpaidError(f"{detail}; no instalment pays the balance", field="years")
    if fixed_pct == 100 and terms.years > 0:
        raise PlanHasNoBalanceError(f"{detail}; the instalments would be 0", field="years")


@dataclass(frozen=True)
class PriceSplit:
    """The amounts of a schedule without its dates. The last instalment takes remainder_egp."""

    total_egp: int
    down_payment_egp: int
    extra_amounts: list[tuple[ExtraPayment, int]]
    instalment_egp: int
    instalment_count: int
    remainder_egp: int


def split_price(price_egp: int, terms: PlanTerms) -> PriceSplit:
    """Divide the discounted price_egp among the payments of terms.

    The running total is rounded instead of each payment. A higher price_egp therefore never lowers
    the upfront sum or the instalment, which lets price_ceilings.py invert this function exactly.
    """
    total_egp = calculate_percentage(price_egp, 100 - terms.discount_pct)
    paid_pct = terms.down_payment_pct
    paid_egp = down_payment_egp = calculate_percentage(total_egp, paid_pct)
    extra_amounts = []
    for extra in sorted(terms.extra_payments, key=get_rounding_order):
        paid_pct += extra.pct
        amount_egp = calculate_percentage(total_egp, paid_pct) - paid_egp
        paid_egp += amount_egp
        extra_amounts.append((extra, amount_egp))

    instalment_count = terms.years * 12 // MONTHS_PER_PERIOD[terms.frequency]
    balance_egp = total_egp - paid_egp
    instalment_egp = balance_egp // instalment_count if instalment_count else 0
    return PriceSplit(
        total_egp=total_egp,
        down_payment_egp=down_payment_egp,
        extra_amounts=extra_amounts,
        instalment_egp=instalment_egp,
        instalment_count=instalment_count,
        remainder_egp=balance_egp - instalment_egp * instalment_count,
    )


def get_rounding_order(extra: ExtraPayment) -> int:
    """Sort payments that are always upfront first, then those on delivery, then the rest."""
    if extra.after_months is None:
        return 1
    return 0 if extra.after_months <= UPFRONT_MONTHS else 2


def calculate_plan_amounts(price_egp: int, terms: PlanTerms) -> PlanAmounts:
    return build_plan_amounts(split_price(price_egp, terms), price_egp=price_egp, terms=terms)


def build_plan_amounts(split: PriceSplit, *, price_egp: int, terms: PlanTerms) -> PlanAmounts:
    return PlanAmounts(
        total_egp=split.total_egp,
        discount_egp=price_egp - split.total_egp,
        down_payment_egp=split.down_payment_egp,
        instalment_egp=split.instalment_egp,
        instalment_count=split.instalment_count,
        maintenance_egp=calculate_percentage(split.total_egp, terms.maintenance_pct),
    )


def calculate_schedule(
    *,
    price_egp: int,
    terms: PlanTerms,
    start_date: date,
    delivery_date: date | None = None,
    is_ready_to_move: bool = False,
) -> PaymentSchedule:
    """Return the payments of terms in order of due date. They sum to the discounted price_egp."""
    split = split_price(price_egp, terms)
    payments = [
        Payment(
            kind=PaymentKind.DOWN_PAYMENT, due_date=start_date, amount_egp=split.down_payment_egp
        )
    ]
    payments += [
        build_extra_payment(
            extra,
            amount_egp=amount_egp,
            start_date=start_date,
            delivery_date=start_date if is_ready_to_move else delivery_date,
        )
        for extra, amount_egp in split.extra_amounts
    ]
    payments += [
        Payment(
            kind=PaymentKind.INSTALMENT,
            due_date=start_date + relativedelta(months=number * MONTHS_PER_PERIOD[terms.frequency]),
            amount_egp=split.instalment_egp,
        )
        for number in range(1, split.instalment_count + 1)
    ]
    payments[-1].amount_egp += split.remainder_egp

    return PaymentSchedule(
        **dict(build_plan_amounts(split, price_egp=price_egp, terms=terms)),
        payments=sorted(
            (payment for payment in payments if payment.amount_egp > 0),
            key=lambda payment: payment.due_date or date.max,
        ),
    )


def build_extra_payment(
    extra: ExtraPayment, *, amount_egp: int, start_date: date, delivery_date: date | None
) -> Payment:
    if extra.after_months is not None:
        return Payment(
            kind=PaymentKind.EXTRA,
            due_date=start_date + relativedelta(months=extra.after_months),
            amount_egp=amount_egp,
        )
    return Payment(
        kind=PaymentKind.ON_DELIVERY,
        due_date=max(delivery_date, start_date) if delivery_date else None,
        amount_egp=amount_egp,
    )
