"""The notifications about leads."""

from moftah.core.language import LocalizedText
from moftah.leads.models import Lead
from moftah.notifications.models import NotificationKind
from moftah.notifications.service import NotificationContent


def build_assignment_notification(lead: Lead) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.LEAD_ASSIGNED,
        ref_id=lead.id,
        title=LocalizedText(en="New lead from the network", ar="عميل جديد من الشبكة"),
        body=LocalizedText(
            en=f"{lead.name} is waiting for your call.", ar=f"في انتظار اتصالك: {lead.name}"
        ),
    )


def build_unassignment_notification(lead: Lead) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.LEAD_UNASSIGNED,
        ref_id=None,
        title=LocalizedText(en="Lead reassigned", ar="تم تحويل عميل"),
        body=LocalizedText(
            en=f"The network team moved {lead.name} to another member.",
            ar=f"حوّل فريق الشبكة {lead.name} إلى عضو آخر.",
        ),
    )


def build_follow_up_notification(lead: Lead) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.LEAD_FOLLOW_UP_DUE,
        ref_id=lead.id,
        title=LocalizedText(en="Follow-up due", ar="حان موعد المتابعة"),
        body=LocalizedText(en=f"It's time to call {lead.name}.", ar=f"تواصل الآن مع {lead.name}"),
    )
