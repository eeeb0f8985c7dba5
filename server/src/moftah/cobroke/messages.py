"""The notifications of offers. They name no person, because they outlive an account's deletion."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.cobroke.models import CoBrokeOffer
from moftah.core.language import LocalizedText
from moftah.core.money import format_percent
from moftah.notifications.models import NotificationKind
from moftah.notifications.service import NotificationContent, notify_member

TITLES = {
    NotificationKind.COBROKE_REQUESTED: LocalizedText(
        en="New request on your offer", ar="طلب جديد على عرضك"
    ),
    NotificationKind.COBROKE_ACCEPTED: LocalizedText(
        en="Your co-broke request was accepted", ar="تم قبول طلب التعاون"
    ),
    NotificationKind.COBROKE_DECLINED: LocalizedText(
        en="Your co-broke request was not accepted", ar="لم يُقبل طلب التعاون"
    ),
    NotificationKind.COBROKE_RELEASED: LocalizedText(
        en="Co-broke split released", ar="انتهى اتفاق تقسيم العمولة"
    ),
}
CLOSED_BY_ADMIN_TITLE = LocalizedText(
    en="The network team closed your offer", ar="أغلق فريق الشبكة عرضك"
)


async def notify_about_offer(
    session: AsyncSession,
    offer: CoBrokeOffer,
    *,
    member_id: UUID,
    kind: NotificationKind,
    title: LocalizedText | None = None,
) -> None:
    """Notify member_id with title, which defaults to the title of kind."""
    project_name = offer.project.name if offer.project else None
    share = format_percent(offer.get_share_pct(member_id))
    body = LocalizedText(
        en=f"Your share: {share.en} in {project_name or 'any project'}",
        ar=f"نسبتك {share.ar} في {project_name or 'أي مشروع'}",
    )
    content = NotificationContent(
        kind=kind, ref_id=offer.id, title=title or TITLES[kind], body=body
    )
    await notify_member(session, member_id=member_id, content=content)
