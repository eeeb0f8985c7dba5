from uuid import UUID

from moftah.core.language import LocalizedText
from moftah.notifications.devices import select_push_targets
from moftah.notifications.models import Notification, NotificationKind
from moftah.notifications.service import NotificationContent, notify_member
from tests.factories.base import insert_record


def build_content(*, kind="lead_assigned", ref_id=None, title="New lead", body="Mona Adel"):
    return NotificationContent(
        kind=NotificationKind(kind),
        ref_id=ref_id and UUID(str(ref_id)),
        title=LocalizedText(en=title, ar="عميل جديد"),
        body=LocalizedText(en=body, ar="منى عادل"),
    )


async def send_notification(session, *, member_id, **content_fields):
    """Create a notification with its push message and its realtime event."""
    await notify_member(session, member_id=member_id, content=build_content(**content_fields))


async def create_notification(session, *, member_id, title="New lead", **overrides):
    """Insert a notification without a push message or a realtime event."""
    content = build_content(title=title)
    defaults = {
        "member_id": member_id,
        "kind": content.kind,
        "title": content.title.model_dump(),
        "body": content.body.model_dump(),
    }
    return await insert_record(session, Notification(**defaults | overrides))


async def list_push_tokens(session):
    """Return the tokens that a notification to all members would be pushed to."""
    return [device.token for device in await session.scalars(select_push_targets())]
