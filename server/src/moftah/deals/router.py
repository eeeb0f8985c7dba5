from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from moftah.auth.dependencies import CurrentMember
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.deals import earnings, lists, payouts, records, service, splits, stages
from moftah.deals.locks import lock_deal
from moftah.deals.models import Deal
from moftah.deals.previews import build_deal_calculation
from moftah.deals.rules import Actor
from moftah.deals.schemas import (
    DealCounts,
    DealCreate,
    DealDetail,
    DealQuery,
    DealSummary,
    Earnings,
    PayoutCalculation,
    PayoutQuery,
    SalePriceUpdate,
    ShareUpdate,
    StageUpdate,
)
from moftah.deals.views import get_deal_detail

router = APIRouter(tags=["deals"])


async def get_own_deal(deal_id: UUID, member: CurrentMember, session: DatabaseSession) -> Deal:
    return await records.get_deal(session, deal_id, Deal.owner_id == member.id)


async def lock_own_deal(deal_id: UUID, member: CurrentMember, session: DatabaseSession) -> Deal:
    return await lock_deal(session, deal_id, Deal.owner_id == member.id)


OwnDeal = Annotated[Deal, Depends(get_own_deal)]
LockedOwnDeal = Annotated[Deal, Depends(lock_own_deal)]


@router.get("/deals")
async def list_deals(
    query: Annotated[DealQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[DealSummary]:
    return await lists.list_deals(session, member_id=member.id, query=query)


@router.get("/deal-counts")
async def get_deal_counts(member: CurrentMember, session: DatabaseSession) -> DealCounts:
    return await lists.count_deals(session, member_id=member.id)


@router.get("/deal-preview")
async def preview_deal(
    query: Annotated[DealCreate, Query()], member: CurrentMember, session: DatabaseSession
) -> PayoutCalculation:
    return await service.preview_deal(session, owner_id=member.id, body=query)


@router.post("/deals", status_code=201)
async def create_deal(
    body: DealCreate, member: CurrentMember, session: DatabaseSession
) -> DealDetail:
    deal = await service.create_deal(session, owner_id=member.id, body=body, actor=Actor(member.id))
    return await get_deal_detail(session, deal.id, viewer_id=member.id)


@router.get("/deals/{deal_id}")
async def get_deal(deal_id: UUID, member: CurrentMember, session: DatabaseSession) -> DealDetail:
    return await get_deal_detail(session, deal_id, viewer_id=member.id)


@router.post("/deals/{deal_id}/stage")
async def change_deal_stage(
    deal: LockedOwnDeal, body: StageUpdate, session: DatabaseSession
) -> DealDetail:
    await stages.change_stage(session, deal, body=body, actor=Actor(deal.owner_id))
    return await get_deal_detail(session, deal.id, viewer_id=deal.owner_id)


@router.get("/deals/{deal_id}/sale-price/preview")
async def preview_sale_price(
    deal: OwnDeal, query: Annotated[SalePriceUpdate, Query()]
) -> PayoutCalculation:
    return build_deal_calculation(deal, sale_price_egp=query.sale_price_egp)


@router.put("/deals/{deal_id}/sale-price")
async def change_sale_price(
    deal: LockedOwnDeal, body: SalePriceUpdate, session: DatabaseSession
) -> DealDetail:
    await service.change_sale_price(
        session, deal, sale_price_egp=body.sale_price_egp, actor=Actor(deal.owner_id)
    )
    return await get_deal_detail(session, deal.id, viewer_id=deal.owner_id)


@router.post("/deals/{deal_id}/invoice")
async def mark_deal_invoiced(deal: LockedOwnDeal, session: DatabaseSession) -> DealDetail:
    await payouts.mark_invoiced(session, deal, actor=Actor(deal.owner_id))
    return await get_deal_detail(session, deal.id, viewer_id=deal.owner_id)


@router.get("/deals/{deal_id}/splits/{member_id}/preview")
async def preview_deal_share(
    deal: OwnDeal,
    member_id: UUID,
    query: Annotated[ShareUpdate, Query()],
    session: DatabaseSession,
) -> PayoutCalculation:
    return await splits.preview_share(
        session, deal, member_id=member_id, share_pct=query.share_pct, actor=Actor(deal.owner_id)
    )


@router.put("/deals/{deal_id}/splits/{member_id}")
async def set_deal_share(
    deal: LockedOwnDeal, member_id: UUID, body: ShareUpdate, session: DatabaseSession
) -> DealDetail:
    await splits.set_share(
        session, deal, member_id=member_id, share_pct=body.share_pct, actor=Actor(deal.owner_id)
    )
    return await get_deal_detail(session, deal.id, viewer_id=deal.owner_id)


@router.delete("/deals/{deal_id}/splits/{member_id}")
async def remove_deal_share(
    deal: LockedOwnDeal, member_id: UUID, session: DatabaseSession
) -> DealDetail:
    await splits.remove_share(session, deal, member_id=member_id, actor=Actor(deal.owner_id))
    return await get_deal_detail(session, deal.id, viewer_id=deal.owner_id)


@router.get("/earnings")
async def get_earnings(member: CurrentMember, session: DatabaseSession) -> Earnings:
    return await earnings.get_earnings(session, member_id=member.id)


@router.get("/payouts")
async def list_payouts(
    query: Annotated[PayoutQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[DealSummary]:
    return await lists.list_payouts(session, member_id=member.id, query=query)
