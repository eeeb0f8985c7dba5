"""Payout status changes of a locked deal."""

from datetime import datetime, time

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import CAIRO, get_cairo_date, get_now
from moftah.deals import messages
from moftah.deals.admin_schemas import PayoutPayment
from moftah.deals.errors import (
    FuturePaymentDateError,
    PayoutAmountChangedError,
    PayoutStatusChangedError,
)
from moftah.deals.events import publish_change
from moftah.deals.models import Deal, PayoutStatus
from moftah.deals.rules import Actor, can_mark_invoiced, is_awaiting_payment
from moftah.notifications.models import NotificationKind

# A payment has only a date. Noon in Cairo is on that date in UTC too.
PAYMENT_TIME = time(12, tzinfo=CAIRO)


async def mark_invoiced(session: AsyncSession, deal: Deal, *, actor: Actor) -> None:
    if not can_mark_invoiced(deal):
        raise PayoutStatusChangedError(f"payout_status={deal.payout_status} is not 'expected'")
    deal.invoiced_at = get_now()
    await record_payout_status(session, deal, status=PayoutStatus.INVOICED, actor=actor)


async def revert_invoice(session: AsyncSession, deal: Deal, *, actor: Actor) -> None:
    require_invoiced_payout(deal)
    deal.invoiced_at = None
    await record_payout_status(session, deal, status=PayoutStatus.EXPECTED, actor=actor)


async def mark_paid(
    session: AsyncSession, deal: Deal, *, payment: PayoutPayment, actor: Actor
) -> None:
    if payment.paid_on > get_cairo_date():
        raise FuturePaymentDateError(f"paid_on={payment.paid_on} is after today", field="paidOn")
    require_invoiced_payout(deal)
    if payment.payout_egp != deal.payout_egp:
        raise PayoutAmountChangedError(
            f"payout_egp={payment.payout_egp} differs from the deal's {deal.payout_egp}"
        )
    deal.paid_at = datetime.combine(payment.paid_on, PAYMENT_TIME)
    deal.payment_reference = payment.reference
    await record_payout_status(session, deal, status=PayoutStatus.PAID, actor=actor)


def require_invoiced_payout(deal: Deal) -> None:
    if not is_awaiting_payment(deal):
        raise PayoutStatusChangedError(f"payout_status={deal.payout_status} is not 'invoiced'")


async def record_payout_status(
    session: AsyncSession, deal: Deal, *, status: PayoutStatus, actor: Actor
) -> None:
    deal.payout_status = status
    await publish_change(
        session,
        deal,
        actor=actor,
        kind=NotificationKind.PAYOUT_STATUS_CHANGED,
        title=messages.PAYOUT_TITLES[status],
    )
