from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.language import LocalizedText
from moftah.notifications.models import Notification, NotificationKind
from moftah.outbox.schemas import PushPayload
from moftah.outbox.service import enqueue_push
from moftah.realtime.schemas import RealtimeEventType
from moftah.realtime.service import publish_event


@dataclass(frozen=True)
class NotificationContent:
    """What a notification says. Each domain builds its own in its `messages` module."""

    kind: NotificationKind
    ref_id: UUID | None
    title: LocalizedText
    body: LocalizedText


async def notify_member(
    session: AsyncSession, *, member_id: UUID, content: NotificationContent
) -> None:
    """Write a notification, its push message and its realtime event in the caller's transaction."""
    notification = Notification(
        member_id=member_id,
        kind=content.kind,
        ref_id=content.ref_id,
        title=content.title.model_dump(),
        body=content.body.model_dump(),
    )
    session.add(notification)
    await session.flush()
    enqueue_push(session, PushPayload(notification_id=notification.id))
    await publish_event(
        session,
        event_type=RealtimeEventType.NOTIFICATION_CREATED,
        ref_id=notification.id,
        member_ids=[member_id],
    )
