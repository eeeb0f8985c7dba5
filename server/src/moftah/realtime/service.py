"""Publication to every server process through NOTIFY, which PostgreSQL delivers at commit."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.realtime.schemas import (
    DeliveryCommand,
    RealtimeEvent,
    RealtimeEventType,
    ReauthenticationCommand,
)

NOTIFY_CHANNEL = "moftah_realtime"


async def publish_event(
    session: AsyncSession,
    *,
    event_type: RealtimeEventType,
    ref_id: UUID,
    member_ids: Iterable[UUID],
) -> None:
    """Send an event to member_ids. The 8 kB NOTIFY payload holds at most 190 of them."""
    event = RealtimeEvent(type=event_type, ref_id=ref_id)
    await publish_commands(session, [DeliveryCommand(event=event, member_ids=list(member_ids))])


async def broadcast_event(
    session: AsyncSession, *, event_type: RealtimeEventType, ref_id: UUID
) -> None:
    """Send an event to every connected member."""
    event = RealtimeEvent(type=event_type, ref_id=ref_id)
    await publish_commands(session, [DeliveryCommand(event=event, member_ids=None)])


async def reauthenticate_sockets(session: AsyncSession, *, member_id: UUID) -> None:
    """Close the sockets of member_id whose session the caller's transaction revokes or suspends."""
    await publish_commands(session, [ReauthenticationCommand(member_id=member_id)])


async def publish_commands(
    session: AsyncSession, commands: Iterable[DeliveryCommand | ReauthenticationCommand]
) -> None:
    payloads = literal([command.model_dump_json() for command in commands], ARRAY(Text))
    await session.execute(select(func.pg_notify(NOTIFY_CHANNEL, func.unnest(payloads))))
