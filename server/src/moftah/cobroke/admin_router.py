from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.auditing import Audit
from moftah.cobroke import matches, service, views
from moftah.cobroke.records import lock_offer
from moftah.cobroke.schemas import AdminOffer, AdminOfferQuery
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.deals.rules import Actor

router = APIRouter(prefix="/offers", tags=["admin-cobroke"])


@router.get("")
async def list_all_offers(
    query: Annotated[AdminOfferQuery, Query()], session: DatabaseSession
) -> Page[AdminOffer]:
    return await views.list_all_offers(session, query)


@router.post("/{offer_id}/closure")
async def close_member_offer(offer_id: UUID, audit: Audit, session: DatabaseSession) -> AdminOffer:
    offer = await lock_offer(session, offer_id)
    await service.close_offer_as_admin(session, offer)
    audit.write_record("offer.closed", offer_id)
    return await views.get_admin_offer(session, offer_id)


@router.delete("/{offer_id}/split")
async def release_member_split(
    offer_id: UUID, audit: Audit, session: DatabaseSession
) -> AdminOffer:
    await matches.release_split(
        session, offer_id=offer_id, actor=Actor(audit.admin_id, is_admin=True)
    )
    audit.write_record("offer.released", offer_id)
    return await views.get_admin_offer(session, offer_id)
