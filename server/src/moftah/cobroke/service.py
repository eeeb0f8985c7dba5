"""Offers and their requests, up to a match. The caller locks the offer that it passes."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.cobroke.errors import (
    LeadRequiredError,
    OfferNotOpenError,
    OwnOfferError,
    RequestDeclinedError,
    RequestNotPendingError,
)
from moftah.cobroke.messages import CLOSED_BY_ADMIN_TITLE, notify_about_offer
from moftah.cobroke.models import CoBrokeOffer, CoBrokeRequest, OfferRequestStatus, OfferStatus
from moftah.cobroke.schemas import OfferCreate, OfferRequestCreate
from moftah.core.clock import get_now
from moftah.core.errors import NotFoundError
from moftah.core.records import get_record
from moftah.leads.models import Lead
from moftah.leads.service import get_own_lead
from moftah.members.models import MemberStatus
from moftah.notifications.models import NotificationKind


async def create_offer(
    session: AsyncSession, *, poster_id: UUID, body: OfferCreate
) -> CoBrokeOffer:
    if body.project_id is not None:
        await get_record(session, Project, body.project_id)
    offer = CoBrokeOffer(**body.model_dump(), poster_id=poster_id)
    session.add(offer)
    await session.flush()
    return offer


async def close_offer(session: AsyncSession, offer: CoBrokeOffer) -> None:
    require_open_offer(offer)
    offer.status = OfferStatus.CLOSED
    await decline_pending_requests(session, offer)


async def close_offer_as_admin(session: AsyncSession, offer: CoBrokeOffer) -> None:
    await close_offer(session, offer)
    await notify_about_offer(
        session,
        offer,
        member_id=offer.poster_id,
        kind=NotificationKind.COBROKE_DECLINED,
        title=CLOSED_BY_ADMIN_TITLE,
    )


async def send_request(
    session: AsyncSession, offer: CoBrokeOffer, *, requester_id: UUID, body: OfferRequestCreate
) -> CoBrokeRequest:
    """Ask to pick up offer. A repeated request updates the pending one and notifies nobody."""
    if requester_id == offer.poster_id:
        raise OwnOfferError(f"requester_id={requester_id} posted offer_id={offer.id}")
    require_open_offer(offer)
    if offer.poster.status is not MemberStatus.ACTIVE:
        raise OfferNotOpenError(f"the poster of offer_id={offer.id} is not active")
    request = await find_request(session, offer, requester_id=requester_id)
    if request is None:
        request = CoBrokeRequest(offer_id=offer.id, requester_id=requester_id)
    elif request.status is OfferRequestStatus.DECLINED:
        raise RequestDeclinedError(f"request_id={request.id} was declined")

    if offer.is_client_side(requester_id):
        lead = await lock_named_lead(session, lead_id=body.lead_id, owner_id=requester_id)
        request.lead_id = lead.id
    request.message = body.message
    if request.status is not OfferRequestStatus.PENDING:
        request.status = OfferRequestStatus.PENDING
        request.created_at = get_now()
        session.add(request)
        await notify_about_offer(
            session, offer, member_id=offer.poster_id, kind=NotificationKind.COBROKE_REQUESTED
        )
    await session.flush()
    return request


async def withdraw_request(
    session: AsyncSession, offer: CoBrokeOffer, *, requester_id: UUID
) -> None:
    request = await find_request(session, offer, requester_id=requester_id)
    if request is None:
        raise NotFoundError(f"requester_id={requester_id} has no request on offer_id={offer.id}")
    require_pending_request(request)
    request.status = OfferRequestStatus.WITHDRAWN


async def decline_request(session: AsyncSession, offer: CoBrokeOffer, *, request_id: UUID) -> None:
    request = await get_record(
        session, CoBrokeRequest, request_id, CoBrokeRequest.offer_id == offer.id
    )
    require_pending_request(request)
    request.status = OfferRequestStatus.DECLINED
    await notify_about_offer(
        session, offer, member_id=request.requester_id, kind=NotificationKind.COBROKE_DECLINED
    )


async def decline_pending_requests(session: AsyncSession, offer: CoBrokeOffer) -> None:
    requester_ids = await session.scalars(
        update(CoBrokeRequest)
        .where(
            CoBrokeRequest.offer_id == offer.id,
            CoBrokeRequest.status == OfferRequestStatus.PENDING,
        )
        .values(status=OfferRequestStatus.DECLINED)
        .returning(CoBrokeRequest.requester_id)
    )
    for requester_id in requester_ids.all():
        await notify_about_offer(
            session, offer, member_id=requester_id, kind=NotificationKind.COBROKE_DECLINED
        )


async def find_request(
    session: AsyncSession, offer: CoBrokeOffer, *, requester_id: UUID
) -> CoBrokeRequest | None:
    return await session.scalar(
        select(CoBrokeRequest).filter_by(offer_id=offer.id, requester_id=requester_id)
    )


async def lock_named_lead(session: AsyncSession, *, lead_id: UUID | None, owner_id: UUID) -> Lead:
    if lead_id is None:
        raise LeadRequiredError("the side with the client must send leadId", field="leadId")
    return await get_own_lead(session, lead_id=lead_id, owner_id=owner_id, for_update=True)


def require_open_offer(offer: CoBrokeOffer) -> None:
    if offer.status is not OfferStatus.OPEN:
        raise OfferNotOpenError(f"offer_id={offer.id} has status={offer.status}")


def require_pending_request(request: CoBrokeRequest) -> None:
    if request.status is not OfferRequestStatus.PENDING:
        raise RequestNotPendingError(f"request_id={request.id} has status={request.status}")
