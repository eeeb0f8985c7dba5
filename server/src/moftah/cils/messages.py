"""The notifications about CILs."""

from moftah.cils.models import EXPIRY_WARNING_PERIOD, PROTECTION_DURATION, Cil
from moftah.core.language import LocalizedText
from moftah.notifications.models import NotificationKind
from moftah.notifications.service import NotificationContent


def build_approval_notification(cil: Cil) -> NotificationContent:
    client, project, days = cil.client_name, cil.project.name, PROTECTION_DURATION.days
    return NotificationContent(
        kind=NotificationKind.CIL_APPROVED,
        ref_id=cil.id,
        title=LocalizedText(en="CIL approved", ar="تم قبول تسجيل العميل"),
        body=LocalizedText(
            en=f"{client} is protected at {project} for {days} days.",
            ar=f"بدأت حماية {client} في {project} لمدة {days} يومًا.",
        ),
    )


def build_rejection_notification(cil: Cil) -> NotificationContent:
    client, project, reason = cil.client_name, cil.project.name, cil.rejection_reason
    return NotificationContent(
        kind=NotificationKind.CIL_REJECTED,
        ref_id=cil.id,
        title=LocalizedText(en="CIL rejected", ar="تم رفض تسجيل العميل"),
        body=LocalizedText(
            en=f"{client} at {project}: {reason}",
            ar=f"رُفض تسجيل {client} في {project}، والسبب: {reason}",
        ),
    )


def build_expiry_warning_notification(cil: Cil) -> NotificationContent:
    client, project, days = cil.client_name, cil.project.name, EXPIRY_WARNING_PERIOD.days
    return NotificationContent(
        kind=NotificationKind.CIL_EXPIRING,
        ref_id=cil.id,
        title=LocalizedText(en="CIL ends soon", ar="حماية العميل تنتهي قريبًا"),
        body=LocalizedText(
            en=f"Your protection of {client} at {project} ends within {days} days.",
            ar=f"تنتهي حماية {client} في {project} خلال {days} أيام.",
        ),
    )


def build_expiry_notification(cil: Cil) -> NotificationContent:
    client, project = cil.client_name, cil.project.name
    return NotificationContent(
        kind=NotificationKind.CIL_EXPIRED,
        ref_id=cil.id,
        title=LocalizedText(en="CIL expired", ar="انتهت حماية العميل"),
        body=LocalizedText(
            en=f"Your protection of {client} at {project} has ended.",
            ar=f"انتهت حماية {client} في مشروع {project}",
        ),
    )
