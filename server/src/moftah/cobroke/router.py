from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.dependencies import CurrentMember
from moftah.cobroke import matches, service, views
from moftah.cobroke.models import CoBrokeOffer
from moftah.cobroke.records import build_visibility_condition, lock_offer
from moftah.cobroke.schemas import (
    OfferAcceptance,
    OfferCreate,
    OfferDetail,
    OfferQuery,
    OfferRequestCreate,
    OfferSummary,
)
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.deals.rules import Actor

router = APIRouter(prefix="/offers", tags=["cobroke"])


@router.get("")
async def list_offers(
    query: Annotated[OfferQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[OfferSummary]:
    return await views.list_offers(session, viewer_id=member.id, query=query)


@router.post("", status_code=201)
async def create_offer(
    body: OfferCreate, member: CurrentMember, session: DatabaseSession
) -> OfferDetail:
    offer = await service.create_offer(session, poster_id=member.id, body=body)
    return await views.get_offer_detail(session, offer.id, viewer_id=member.id)


@router.get("/{offer_id}")
async def get_offer(offer_id: UUID, member: CurrentMember, session: DatabaseSession) -> OfferDetail:
    return await views.get_offer_detail(
        session, offer_id, build_visibility_condition(member.id), viewer_id=member.id
    )


@router.post("/{offer_id}/closure")
async def close_offer(
    offer_id: UUID, member: CurrentMember, session: DatabaseSession
) -> OfferDetail:
    offer = await lock_offer(session, offer_id, CoBrokeOffer.poster_id == member.id)
    await service.close_offer(session, offer)
    return await views.get_offer_detail(session, offer_id, viewer_id=member.id)


@router.post("/{offer_id}/requests", status_code=201)
async def send_offer_request(
    offer_id: UUID, body: OfferRequestCreate, member: CurrentMember, session: DatabaseSession
) -> OfferDetail:
    offer = await lock_offer(session, offer_id)
    await service.send_request(session, offer, requester_id=member.id, body=body)
    return await views.get_offer_detail(session, offer_id, viewer_id=member.id)


@router.delete("/{offer_id}/requests/mine")
async def withdraw_offer_request(
    offer_id: UUID, member: CurrentMember, session: DatabaseSession
) -> OfferDetail:
    offer = await lock_offer(session, offer_id)
    await service.withdraw_request(session, offer, requester_id=member.id)
    return await views.get_offer_detail(session, offer_id, viewer_id=member.id)


@router.post("/{offer_id}/requests/{request_id}/acceptance")
async def accept_offer_request(
    offer_id: UUID,
    request_id: UUID,
    body: OfferAcceptance,
    member: CurrentMember,
    session: DatabaseSession,
) -> OfferDetail:
    await matches.accept_request(
        session, offer_id=offer_id, request_id=request_id, poster_id=member.id, lead_id=body.lead_id
    )
    return await views.get_offer_detail(session, offer_id, viewer_id=member.id)


@router.post("/{offer_id}/requests/{request_id}/rejection")
async def decline_offer_request(
    offer_id: UUID, request_id: UUID, member: CurrentMember, session: DatabaseSession
) -> OfferDetail:
    offer = await lock_offer(session, offer_id, CoBrokeOffer.poster_id == member.id)
    await service.decline_request(session, offer, request_id=request_id)
    return await views.get_offer_detail(session, offer_id, viewer_id=member.id)


@router.delete("/{offer_id}/split")
async def release_offer_split(
    offer_id: UUID, member: CurrentMember, session: DatabaseSession
) -> OfferDetail:
    await matches.release_split(session, offer_id=offer_id, actor=Actor(member.id))
    return await views.get_offer_detail(session, offer_id, viewer_id=member.id)
