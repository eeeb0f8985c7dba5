"""Creation of many different notifications in a constant number of statements."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, Uuid, any_, cast, func, insert, literal, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.core.models import Entity, JsonObject
from moftah.members.models import Member
from moftah.notifications.devices import select_push_targets
from moftah.notifications.models import Notification
from moftah.notifications.service import NotificationContent, build_event
from moftah.outbox.models import OutboxChannel, OutboxMessage
from moftah.outbox.schemas import PushPayload
from moftah.realtime.schemas import DeliveryCommand
from moftah.realtime.service import NOTIFY_CHANNEL


class Delivery(NamedTuple):
    member_id: UUID
    content: NotificationContent


async def notify_members(session: AsyncSession, deliveries: Sequence[Delivery]) -> None:
    """Do what notify_member does, for each of deliveries."""
    if not deliveries:
        return
    deliveries_by_id = {uuid4(): delivery for delivery in deliveries}
    rows = [
        {"id": notification_id, "member_id": member_id, "created_at": get_now(), **vars(content)}
        for notification_id, (member_id, content) in deliveries_by_id.items()
    ]
    await insert_rows(session, Notification, rows)
    await enqueue_push_messages(session, deliveries_by_id)
    await publish_creation_events(session, deliveries_by_id)


async def enqueue_push_messages(
    session: AsyncSession, deliveries_by_id: dict[UUID, Delivery]
) -> None:
    notification_ids = await session.scalars(
        select(Notification.id).where(
            Notification.id == any_(literal(list(deliveries_by_id), ARRAY(Uuid))),
            Notification.member_id.in_(
                select_push_targets().with_only_columns(Member.id, maintain_column_froms=True)
            ),
        )
    )
    payloads = [
        PushPayload(notification_id=notification_id) for notification_id in notification_ids
    ]
    rows = [
        {"id": uuid4(), "channel": OutboxChannel.PUSH, "payload": payload} for payload in payloads
    ]
    await insert_rows(session, OutboxMessage, rows)


async def publish_creation_events(
    session: AsyncSession, deliveries_by_id: dict[UUID, Delivery]
) -> None:
    commands = [
        DeliveryCommand(
            event=build_event(content, notification_id=notification_id), member_ids=[member_id]
        ).model_dump_json()
        for notification_id, (member_id, content) in deliveries_by_id.items()
    ]
    command = func.unnest(literal(commands, ARRAY(Text)))
    await session.execute(select(func.pg_notify(NOTIFY_CHANNEL, command)))


async def insert_rows(session: AsyncSession, model: type[Entity], rows: list[JsonObject]) -> None:
    """Insert rows, which have the same keys, with one statement and one parameter."""
    if not rows:
        return
    column_names = list(rows[0])
    records = func.jsonb_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(literal(to_json(rows).decode()), JSONB)
    ).table_valued(*column_names)
    await session.execute(insert(model).from_select(column_names, select(records)))
