"""Creation of notifications. The rows, push messages and event share the caller's transaction."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, insert, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.core.database import AnyRow, AnySelect
from moftah.core.json_tables import build_json_table
from moftah.core.language import LocalizedText
from moftah.members.models import Member, MemberStatus
from moftah.notifications.devices import select_push_targets
from moftah.notifications.models import Notification, NotificationKind
from moftah.outbox.service import build_push_insert
from moftah.realtime.schemas import DeliveryCommand, RealtimeEvent, RealtimeEventType
from moftah.realtime.service import publish_commands


@dataclass(frozen=True)
class NotificationContent:
    """What a notification says. Each domain builds its own in its `messages` module."""

    kind: NotificationKind
    ref_id: UUID | None
    title: LocalizedText
    body: LocalizedText


CONTENT_COLUMN_TYPES = {
    field.name: getattr(Notification, field.name).type for field in fields(NotificationContent)
}


class Delivery(NamedTuple):
    member_id: UUID
    content: NotificationContent


async def notify_member(
    session: AsyncSession, *, member_id: UUID, content: NotificationContent
) -> None:
    await notify_members(session, [Delivery(member_id, content)])


async def notify_members(session: AsyncSession, deliveries: Sequence[Delivery]) -> None:
    """Make any number of deliveries in two statements, except those to deleted accounts."""
    if not deliveries:
        return
    records = build_json_table(
        [{"member_id": member_id, **vars(content)} for member_id, content in deliveries],
        {"member_id": Notification.member_id.type, **CONTENT_COLUMN_TYPES},
    )
    rows = select(records).where(Member.id == records.c.member_id, Member.deleted_at.is_(None))
    commands = [
        DeliveryCommand(
            event=build_event(kind, notification_id=notification_id), member_ids=[member_id]
        )
        for notification_id, member_id, kind in await insert_notifications(session, rows)
    ]
    await publish_commands(session, commands)


async def notify_all_members(session: AsyncSession, *, content: NotificationContent) -> None:
    """Notify every active member, in a number of statements that does not depend on their count."""
    record = build_json_table([vars(content)], CONTENT_COLUMN_TYPES)
    await insert_notifications(
        session,
        select(Member.id.label("member_id"), record)
        .join_from(Member, record, true())
        .where(Member.status == MemberStatus.ACTIVE),
    )
    event = build_event(content.kind, notification_id=None)
    await publish_commands(session, [DeliveryCommand(event=event, member_ids=None)])


def build_event(kind: NotificationKind, *, notification_id: UUID | None) -> RealtimeEvent:
    return RealtimeEvent(
        type=RealtimeEventType.NOTIFICATION_CREATED,
        ref_id=notification_id,
        notification_kind=kind,
    )


async def insert_notifications(session: AsyncSession, rows: AnySelect) -> Sequence[AnyRow]:
    """Insert rows of member_id and the content columns, and return each id, member_id and kind.

    A push message is enqueued only for a member who can receive it.
    """
    rows = rows.add_columns(
        func.gen_random_uuid().label("id"),
        literal(get_now(), Notification.created_at.type).label("created_at"),
    )
    inserted = (
        insert(Notification)
        .from_select(rows.selected_columns.keys(), rows)
        .returning(Notification.id, Notification.member_id, Notification.kind)
        .cte()
    )
    has_push_target = select_push_targets().where(Member.id == inserted.c.member_id).exists()
    enqueued = build_push_insert(inserted.c.id, has_push_target).cte()
    return (await session.execute(select(inserted).add_cte(enqueued))).all()
