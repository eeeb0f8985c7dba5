"""The notifications of visits. Each function needs the visit's lead, slot and project loaded."""

from datetime import datetime

from moftah.core.clock import CAIRO
from moftah.core.language import LocalizedText
from moftah.notifications.models import NotificationKind
from moftah.notifications.service import NotificationContent
from moftah.visits.models import Visit

ARABIC_WEEKDAYS = ("الاثنين", "الثلاثاء", "الأربعاء", "الخميس", "الجمعة", "السبت", "الأحد")


def format_start_time(starts_at: datetime) -> LocalizedText:
    local = starts_at.astimezone(CAIRO)
    clock_time = f"{local:%I:%M}".removeprefix("0")
    arabic_day = f"{ARABIC_WEEKDAYS[local.weekday()]} {local.day}/{local.month}"
    return LocalizedText(
        en=f"{local:%a} {local.day} {local:%b} at {clock_time} {local:%p}",
        ar=f"{arabic_day} الساعة {clock_time} {'ص' if local.hour < 12 else 'م'}",
    )


def describe_visit(visit: Visit) -> LocalizedText:
    start_time = format_start_time(visit.starts_at)
    return LocalizedText(
        en=f"{start_time.en} with {visit.lead.name}. Meeting point: {visit.slot.meeting_point}",
        ar=f"{start_time.ar} مع {visit.lead.name}. مكان التجمع: {visit.slot.meeting_point}",
    )


def build_reminder_notification(visit: Visit) -> NotificationContent:
    project_name = visit.slot.project.name
    return NotificationContent(
        kind=NotificationKind.VISIT_REMINDER,
        ref_id=visit.id,
        title=LocalizedText(
            en=f"Upcoming visit to {project_name}", ar=f"تذكير بمعاينة {project_name}"
        ),
        body=describe_visit(visit),
    )


def build_meeting_point_notification(visit: Visit) -> NotificationContent:
    project_name = visit.slot.project.name
    return NotificationContent(
        kind=NotificationKind.VISIT_REMINDER,
        ref_id=visit.id,
        title=LocalizedText(
            en=f"New meeting point at {project_name}", ar=f"تغيّر مكان التجمع في {project_name}"
        ),
        body=describe_visit(visit),
    )


def build_cancellation_notification(visit: Visit) -> NotificationContent:
    project_name = visit.slot.project.name
    start_time = format_start_time(visit.starts_at)
    return NotificationContent(
        kind=NotificationKind.VISIT_CANCELLED,
        ref_id=visit.id,
        title=LocalizedText(
            en=f"Visit to {project_name} cancelled", ar=f"تم إلغاء معاينة {project_name}"
        ),
        body=LocalizedText(
            en=f"The network team cancelled {start_time.en}. "
            f"Book another time for {visit.lead.name}.",
            ar=f"ألغى فريق الشبكة موعد {start_time.ar}. احجز موعدًا آخر مع {visit.lead.name}.",
        ),
    )
