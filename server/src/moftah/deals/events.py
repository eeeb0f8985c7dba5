"""The realtime events and notifications that follow a change of a deal."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.language import LocalizedText
from moftah.deals.messages import build_brief_notification, build_change_notification
from moftah.deals.models import Deal, DealStage
from moftah.deals.records import select_deals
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
    content = build_brief_notification(
        deal, kind=NotificationKind.DEAL_SPLIT_CHANGED, title=title, ref_id=None
    )
    await notify_member(session, member_id=member_id, content=content)


async def publish_hold_change(session: AsyncSession, deal: Deal, *, title: LocalizedText) -> None:
    """Notify the other members with an eoi on the unit that deal has reserved or released."""
    competing_deals = await session.scalars(
        select_deals(
            Deal.unit_id == deal.unit_id,
            Deal.stage == DealStage.EOI,
            Deal.owner_id != deal.owner_id,
        )
    )
    for competing_deal in competing_deals.all():
        content = build_brief_notification(
            competing_deal,
            kind=NotificationKind.DEAL_STAGE_CHANGED,
            title=title,
            ref_id=competing_deal.id,
        )
        await notify_member(session, member_id=competing_deal.owner_id, content=content)


async def emit_deal_updated(session: AsyncSession, deal: Deal, member_ids: list[UUID]) -> None:
    await publish_event(
        session, event_type=RealtimeEventType.DEAL_UPDATED, ref_id=deal.id, member_ids=member_ids
    )
