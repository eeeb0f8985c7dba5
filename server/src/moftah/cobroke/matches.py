"""The acceptance of a request, which creates a split, and the release of that split."""

from uuid import UUID

from sqlalchemy import or_, true
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.cobroke import service
from moftah.cobroke.errors import RequestOutdatedError, SplitNotReleasableError
from moftah.cobroke.messages import notify_about_offer
from moftah.cobroke.models import (
    CoBrokeOffer,
    CoBrokeRequest,
    MatchStatus,
    OfferRequestStatus,
    OfferStatus,
)
from moftah.cobroke.records import lock_offer
from moftah.core.clock import get_now
from moftah.core.records import get_record
from moftah.deals.board_splits import create_board_split
from moftah.deals.locks import lock_owner
from moftah.deals.rules import Actor
from moftah.leads.models import Lead
from moftah.members.service import lock_active_member
from moftah.notifications.models import NotificationKind


def get_owner_and_partner_ids(offer: CoBrokeOffer, *, taker_id: UUID) -> tuple[UUID, UUID]:
    if offer.is_client_side(taker_id):
        return taker_id, offer.poster_id
    return offer.poster_id, taker_id


async def accept_request(
    session: AsyncSession,
    *,
    offer_id: UUID,
    request_id: UUID,
    poster_id: UUID,
    lead_id: UUID | None,
) -> None:
    """Match the offer, give the side without the client its split, and decline other requests."""
    # The parties never change, so they are read before the locks, the first of which needs them.
    offer = await get_record(session, CoBrokeOffer, offer_id, CoBrokeOffer.poster_id == poster_id)
    request = await get_record(
        session, CoBrokeRequest, request_id, CoBrokeRequest.offer_id == offer_id
    )
    owner_id, partner_id = get_owner_and_partner_ids(offer, taker_id=request.requester_id)
    await lock_parties(session, poster_id=poster_id, requester_id=request.requester_id)
    await lock_owner(session, owner_id)
    offer = await lock_offer(session, offer_id)
    await session.refresh(request)

    service.require_open_offer(offer)
    service.require_pending_request(request)
    if owner_id == poster_id:
        lead = await service.lock_named_lead(session, lead_id=lead_id, owner_id=poster_id)
    else:
        lead = await lock_requester_lead(session, request)

    offer.split = await create_board_split(
        session,
        lead=lead,
        project_id=offer.project_id,
        member_id=partner_id,
        share_pct=offer.get_share_pct(partner_id),
        actor=Actor(poster_id),
    )
    offer.status = OfferStatus.MATCHED
    offer.taker_id = request.requester_id
    offer.matched_at = get_now()
    request.status = OfferRequestStatus.ACCEPTED
    await notify_about_offer(
        session, offer, member_id=request.requester_id, kind=NotificationKind.COBROKE_ACCEPTED
    )
    await service.decline_pending_requests(session, offer)


async def lock_parties(session: AsyncSession, *, poster_id: UUID, requester_id: UUID) -> None:
    for member_id in (poster_id, requester_id):
        if await lock_active_member(session, member_id) is None:
            raise RequestOutdatedError(f"member_id={member_id} is not active")


async def lock_requester_lead(session: AsyncSession, request: CoBrokeRequest) -> Lead:
    if request.lead_id is not None:
        lead = await get_record(session, Lead, request.lead_id, for_update=True)
        if lead.owner_id == request.requester_id:
            return lead
    raise RequestOutdatedError(f"the requester no longer owns the lead of request_id={request.id}")


def can_release_split(offer: CoBrokeOffer, actor: Actor) -> bool:
    """Return whether actor is an admin or the partner, and the split still waits for a deal."""
    is_partner = offer.split is not None and offer.split.member_id == actor.id
    return offer.match_status is MatchStatus.WAITING and (actor.is_admin or is_partner)


async def release_split(session: AsyncSession, *, offer_id: UUID, actor: Actor) -> None:
    is_party = or_(CoBrokeOffer.poster_id == actor.id, CoBrokeOffer.taker_id == actor.id)
    offer = await get_record(
        session, CoBrokeOffer, offer_id, true() if actor.is_admin else is_party
    )
    if offer.taker_id is None:
        raise SplitNotReleasableError(f"offer_id={offer_id} has status={offer.status}")
    owner_id, partner_id = get_owner_and_partner_ids(offer, taker_id=offer.taker_id)
    await lock_owner(session, owner_id)
    offer = await lock_offer(session, offer_id)
    if not can_release_split(offer, actor):
        raise SplitNotReleasableError(
            f"actor_id={actor.id} cannot release a split with match_status={offer.match_status}"
        )

    await session.delete(offer.split)
    offer.split = None
    for member_id in {owner_id, partner_id} - {actor.id}:
        await notify_about_offer(
            session, offer, member_id=member_id, kind=NotificationKind.COBROKE_RELEASED
        )
