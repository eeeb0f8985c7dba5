"""Creation of notifications. The rows, push messages and event share the caller's transaction."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.core.language import LocalizedText
from moftah.members.models import Member, MemberStatus
from moftah.notifications.devices import select_push_targets
from moftah.notifications.models import Notification, NotificationKind
from moftah.outbox.service import build_push_insert
from moftah.realtime.schemas import DeliveryCommand, RealtimeEvent, RealtimeEventType
from moftah.realtime.service import publish_command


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
    """Notify the member, unless the member's account is deleted."""
    is_recipient = (Member.id == member_id) & Member.deleted_at.is_(None)
    for notification_id in await insert_notifications(session, content, is_recipient):
        event = build_event(content, notification_id=notification_id)
        await publish_command(session, DeliveryCommand(event=event, member_ids=[member_id]))


async def notify_all_members(session: AsyncSession, *, content: NotificationContent) -> None:
    """Notify every active member, in a number of statements that does not depend on their count."""
    await insert_notifications(session, content, Member.status == MemberStatus.ACTIVE)
    event = build_event(content, notification_id=None)
    await publish_command(session, DeliveryCommand(event=event, member_ids=None))


def build_event(content: NotificationContent, *, notification_id: UUID | None) -> RealtimeEvent:
    return RealtimeEvent(
        type=RealtimeEventType.NOTIFICATION_CREATED,
        ref_id=notification_id,
        notification_kind=content.kind,
    )


async def insert_notifications(
    session: AsyncSession, content: NotificationContent, member_condition: ColumnElement[bool]
) -> list[UUID]:
    """Insert one notification per member that meets member_condition, and return their ids.

    A push message is enqueued only for a member who can receive it.
    """
    values = {
        "id": func.gen_random_uuid(),
        "member_id": Member.id.expression,
        "kind": literal(content.kind, Notification.kind.type),
        "ref_id": literal(content.ref_id, Notification.ref_id.type),
        "title": literal(content.title.model_dump(), Notification.title.type),
        "body": literal(content.body.model_dump(), Notification.body.type),
        "created_at": literal(get_now(), Notification.created_at.type),
    }
    inserted = (
        insert(Notification)
        .from_select(list(values), select(*values.values()).where(member_condition))
        .returning(Notification.id, Notification.member_id)
        .cte()
    )
    has_push_target = select_push_targets().where(Member.id == inserted.c.member_id).exists()
    enqueued = build_push_insert(inserted.c.id, has_push_target).cte()
    return list(await session.scalars(select(inserted.c.id).add_cte(enqueued)))
