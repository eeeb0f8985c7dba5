"""The notifications of deals. They name no person, because they outlive an account's deletion."""

from uuid import UUID

from moftah.core.language import LocalizedText
from moftah.deals.models import Deal, DealSplit, DealStage, PayoutStatus
from moftah.notifications.models import NotificationKind
from moftah.notifications.service import NotificationContent

STAGE_TITLES = {
    DealStage.EOI: LocalizedText(en="Deal started", ar="بدأت صفقة جديدة"),
    DealStage.RESERVATION: LocalizedText(en="Deal moved to Reservation", ar="الصفقة وصلت للحجز"),
    DealStage.CONTRACT: LocalizedText(en="Deal moved to Contract", ar="الصفقة وصلت للتعاقد"),
    DealStage.CLOSED: LocalizedText(en="Deal closed", ar="اكتملت الصفقة"),
    DealStage.CANCELLED: LocalizedText(en="Deal cancelled", ar="تم إلغاء الصفقة"),
}
PAYOUT_TITLES = {
    PayoutStatus.EXPECTED: LocalizedText(en="Invoice reverted", ar="تم التراجع عن الفاتورة"),
    PayoutStatus.INVOICED: LocalizedText(en="Payout invoiced", ar="صدرت فاتورة العمولة"),
    PayoutStatus.PAID: LocalizedText(en="Payout paid", ar="تم صرف العمولة"),
}
UNIT_HELD_TITLE = LocalizedText(
    en="Another deal reserved your client's unit", ar="صفقة أخرى حجزت وحدة عميلك"
)
UNIT_RELEASED_TITLE = LocalizedText(
    en="The hold on your client's unit was released", ar="أُلغي الحجز الآخر على وحدة عميلك"
)
PRICE_CHANGED_TITLE = LocalizedText(en="Sale price changed", ar="تغيّر سعر البيع")
SHARE_ADDED_TITLE = LocalizedText(en="New split on a deal", ar="تقسيم جديد لعمولة صفقة")
SHARE_CHANGED_TITLE = LocalizedText(en="Deal split changed", ar="تغيّر تقسيم العمولة")
SHARE_REMOVED_TITLE = LocalizedText(en="Your share was removed", ar="تم حذف نصيبك من صفقة")
SHARE_MOVED_TITLE = LocalizedText(
    en="Your share moved to the client's other deal", ar="انتقل نصيبك إلى صفقة أخرى لنفس العميل"
)
SHARE_WAITING_TITLE = LocalizedText(
    en="Deal cancelled, your share waits for the next one",
    ar="أُلغيت الصفقة ونصيبك في انتظار الصفقة القادمة",
)


def format_deal(deal: Deal) -> str:
    return f"D-{deal.number} · {deal.unit.project.name} · {deal.unit.code}"


def build_change_notification(
    deal: Deal, split: DealSplit, *, kind: NotificationKind, title: LocalizedText
) -> NotificationContent:
    """Return the notification for the member of split, with that member's amount."""
    if deal.stage is DealStage.CANCELLED:
        return build_brief_notification(deal, kind=kind, title=title, ref_id=deal.id)
    subject = format_deal(deal)
    body = LocalizedText(
        en=f"Your share is EGP {split.amount_egp:,} on {subject}",
        ar=f"نصيبك {split.amount_egp:,} ج.م في {subject}",
    )
    return NotificationContent(kind=kind, ref_id=deal.id, title=title, body=body)


def build_brief_notification(
    deal: Deal, *, kind: NotificationKind, title: LocalizedText, ref_id: UUID | None
) -> NotificationContent:
    """Return a notification that names deal and no amount."""
    subject = format_deal(deal)
    body = LocalizedText(en=subject, ar=subject)
    return NotificationContent(kind=kind, ref_id=ref_id, title=title, body=body)
