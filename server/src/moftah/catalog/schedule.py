"""The payment schedule of a plan."""

from datetime import date

from dateutil.relativedelta import relativedelta

from moftah.catalog.errors import (
    PlanBalanceUnpaidError,
    PlanExceedsPriceError,
    PlanHasNoBalanceError,
)
from moftah.catalog.models import PaymentFrequency
from moftah.catalog.schemas import ExtraPayment, Payment, PaymentKind, PaymentSchedule, PlanTerms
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


def calculate_schedule(
    *,
    price_egp: int,
    terms: PlanTerms,
    start_date: date,
    delivery_date: date | None = None,
    is_ready_to_move: bool = False,
) -> PaymentSchedule:
    """Return the payments of terms in order of due date. They sum to the discounted price_egp."""
    total_egp = calculate_percentage(price_egp, 100 - terms.discount_pct)
    down_payment = Payment(
        kind=PaymentKind.DOWN_PAYMENT,
        due_date=start_date,
        amount_egp=calculate_percentage(total_egp, terms.down_payment_pct),
    )
    payments = [down_payment]
    balance_egp = total_egp - down_payment.amount_egp

    for extra in terms.extra_payments:
        amount_egp = min(calculate_percentage(total_egp, extra.pct), balance_egp)
        balance_egp -= amount_egp
        payments.append(
            build_extra_payment(
                extra,
                amount_egp=amount_egp,
                start_date=start_date,
                delivery_date=start_date if is_ready_to_move else delivery_date,
            )
        )

    period_months = MONTHS_PER_PERIOD[terms.frequency]
    instalment_count = terms.years * 12 // period_months
    instalment_egp = balance_egp // instalment_count if instalment_count else 0
    payments += [
        Payment(
            kind=PaymentKind.INSTALMENT,
            due_date=start_date + relativedelta(months=number * period_months),
            amount_egp=instalment_egp,
        )
        for number in range(1, instalment_count + 1)
    ]
    rounding_remainder_egp = balance_egp - instalment_egp * instalment_count
    payments[-1].amount_egp += rounding_remainder_egp

    return PaymentSchedule(
        total_egp=total_egp,
        discount_egp=price_egp - total_egp,
        down_payment_egp=down_payment.amount_egp,
        instalment_egp=instalment_egp,
        instalment_count=instalment_count,
        maintenance_egp=calculate_percentage(total_egp, terms.maintenance_pct),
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
