"""The notifications that the catalog sends."""

from moftah.catalog.models import Developer, Project
from moftah.core.language import LocalizedText
from moftah.core.money import format_percent
from moftah.notifications.models import NotificationKind
from moftah.notifications.service import NotificationContent


def build_launch_notification(project: Project, developer: Developer) -> NotificationContent:
    rate = format_percent(project.commission_rate)
    return NotificationContent(
        kind=NotificationKind.LAUNCH_PUBLISHED,
        ref_id=project.id,
        title=LocalizedText(en=f"New launch: {project.name}", ar=f"إطلاق جديد: {project.name}"),
        body=LocalizedText(
            en=f"By {developer.name} in {project.city}, with {rate.en} commission",
            ar=f"من {developer.name} في {project.city}، بعمولة {rate.ar}",
        ),
    )
