"""The realtime events and notifications that follow a change of a deal."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.language import LocalizedText
from moftah.deals.messages import build_change_notification, build_removal_notification
from moftah.deals.models import Deal
from moftah.deals.rules import Actor
from moftah.notifications.models import NotificationKind
from moftah.notifications.service import notify_member
from moftah.realtime.schemas import RealtimeEventType
from moftah.realtime.service import publish_event


async def publish_change(
    session: AsyncSession, deal: Deal, *, actor: Actor, kind: NotificationKind, title: LocalizedText
) -> None:
    """Emit deal.updated to the owner and the partners, and notify all of them except actor."""
    await session.flush()
    await emit_deal_updated(session, deal, [split.member_id for split in deal.splits])
    for split in deal.splits:
        if split.member_id != actor.id:
            content = build_change_notification(deal, split, kind=kind, title=title)
            await notify_member(session, member_id=split.member_id, content=content)


async def publish_removal(
    session: AsyncSession, deal: Deal, *, member_id: UUID, title: LocalizedText
) -> None:
    """Inform member_id, who no longer has a share in deal."""
    await emit_deal_updated(session, deal, [member_id])
    content = build_removal_notification(deal, title=title)
    await notify_member(session, member_id=member_id, content=content)


async def emit_deal_updated(session: AsyncSession, deal: Deal, member_ids: list[UUID]) -> None:
    await publish_event(
        session, event_type=RealtimeEventType.DEAL_UPDATED, ref_id=deal.id, member_ids=member_ids
    )
