"""Changes to the partners' shares of a locked deal."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.errors import NotFoundError
from moftah.core.language import LocalizedText
from moftah.deals import messages, rules
from moftah.deals.errors import (
    InvalidPartnerError,
    PartnerLimitError,
    ShareProtectedError,
    SharesFullError,
    SharesLockedError,
)
from moftah.deals.events import publish_change, publish_removal
from moftah.deals.models import Deal, DealSplit
from moftah.deals.previews import build_deal_calculation
from moftah.deals.rules import Actor
from moftah.deals.schemas import PayoutCalculation
from moftah.deals.shares import TOTAL_PCT, update_amounts
from moftah.members.service import lock_active_member
from moftah.notifications.models import NotificationKind

MAX_PARTNER_COUNT = 10


async def set_share(
    session: AsyncSession, deal: Deal, *, member_id: UUID, share_pct: Decimal, actor: Actor
) -> None:
    """Add member_id as a partner, or change that partner's share."""
    new_split = await build_valid_split(
        session, deal, member_id=member_id, share_pct=share_pct, actor=actor
    )
    current_split = deal.find_split(member_id)
    if current_split is None:
        deal.splits.append(new_split)
        await save_shares(session, deal, actor=actor, title=messages.SHARE_ADDED_TITLE)
    elif current_split.share_pct != share_pct:
        current_split.share_pct = share_pct
        await save_shares(session, deal, actor=actor, title=messages.SHARE_CHANGED_TITLE)


async def preview_share(
    session: AsyncSession, deal: Deal, *, member_id: UUID, share_pct: Decimal, actor: Actor
) -> PayoutCalculation:
    """Return the amounts that set_share would store, or raise what would block it."""
    new_split = await build_valid_split(
        session, deal, member_id=member_id, share_pct=share_pct, actor=actor
    )
    splits_by_member = {split.member_id: split for split in [*deal.partner_splits, new_split]}
    return build_deal_calculation(deal, partner_splits=list(splits_by_member.values()))


async def remove_share(session: AsyncSession, deal: Deal, *, member_id: UUID, actor: Actor) -> None:
    split = deal.find_split(member_id)
    if split is None or member_id == deal.owner_id:
        raise NotFoundError(f"member_id={member_id} is not a partner of deal_id={deal.id}")
    require_unlocked_shares(deal)
    require_lowerable_share(deal, split, actor=actor)
    deal.splits.remove(split)
    await session.delete(split)
    await save_shares(session, deal, actor=actor, title=messages.SHARE_CHANGED_TITLE)
    await publish_removal(session, deal, member_id=member_id, title=messages.SHARE_REMOVED_TITLE)


async def build_valid_split(
    session: AsyncSession, deal: Deal, *, member_id: UUID, share_pct: Decimal, actor: Actor
) -> DealSplit:
    """Return an unsaved split of share_pct for member_id, if actor may give it on deal."""
    if member_id == deal.owner_id:
        raise InvalidPartnerError(f"member_id={member_id} owns the deal", field="memberId")
    require_unlocked_shares(deal)

    current_split = deal.find_split(member_id)
    member = current_split.member if current_split else await lock_active_member(session, member_id)
    if member is None:
        raise NotFoundError(f"member_id={member_id} is not an active member")
    if current_split and share_pct < current_split.share_pct:
        require_lowerable_share(deal, current_split, actor=actor)

    other_pcts = [split.share_pct for split in deal.partner_splits if split is not current_split]
    if len(other_pcts) >= MAX_PARTNER_COUNT:
        raise PartnerLimitError(f"a deal has at most {MAX_PARTNER_COUNT} partners")
    if (total_pct := sum(other_pcts) + share_pct) >= TOTAL_PCT:
        raise SharesFullError(f"partners' shares would total {total_pct}, which is not under 100")
    return DealSplit(member=member, member_id=member_id, share_pct=share_pct)


def require_unlocked_shares(deal: Deal) -> None:
    if not rules.can_edit_amounts(deal):
        raise SharesLockedError(
            f"shares are locked at stage={deal.stage}, payout_status={deal.payout_status}"
        )


def require_lowerable_share(deal: Deal, split: DealSplit, *, actor: Actor) -> None:
    if not (actor.is_admin or rules.can_owner_lower_share(deal, split)):
        raise ShareProtectedError(
            f"only an admin can lower the share of member_id={split.member_id}"
        )


async def save_shares(
    session: AsyncSession, deal: Deal, *, actor: Actor, title: LocalizedText
) -> None:
    update_amounts(deal)
    await publish_change(
        session, deal, actor=actor, kind=NotificationKind.DEAL_SPLIT_CHANGED, title=title
    )
