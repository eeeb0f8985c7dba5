from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from moftah.auth.auditing import Audit
from moftah.auth.dependencies import CurrentAdmin
from moftah.core.dependencies import DatabaseSession
from moftah.core.models import JsonObject
from moftah.core.pagination import Page
from moftah.deals import admin_lists, payouts, service, splits, stages
from moftah.deals.admin_schemas import (
    AdminDeal,
    AdminDealCreate,
    AdminDealQuery,
    AdminPayoutQuery,
    DealCancellation,
    PayoutPayment,
)
from moftah.deals.locks import lock_deal
from moftah.deals.models import Deal
from moftah.deals.records import get_deal
from moftah.deals.rules import Actor
from moftah.deals.schemas import PayoutCalculation, ShareUpdate
from moftah.deals.views import get_admin_deal

router = APIRouter(tags=["admin-deals"])


async def lock_any_deal(deal_id: UUID, session: DatabaseSession) -> Deal:
    return await lock_deal(session, deal_id)


async def get_admin_actor(admin: CurrentAdmin) -> Actor:
    return Actor(admin.id, is_admin=True)


LockedDeal = Annotated[Deal, Depends(lock_any_deal)]
AdminActor = Annotated[Actor, Depends(get_admin_actor)]


def describe_deal(deal: Deal) -> JsonObject:
    """Return the audit details: the amounts that deal has after a change."""
    return {
        "number": deal.number,
        "salePriceEgp": deal.sale_price_egp,
        "payoutEgp": deal.payout_egp,
        "sharePcts": {split.member_id: float(split.share_pct) for split in deal.splits},
    }


@router.get("/deals")
async def list_all_deals(
    query: Annotated[AdminDealQuery, Query()], session: DatabaseSession
) -> Page[AdminDeal]:
    return await admin_lists.list_all_deals(session, query)


@router.post("/deals", status_code=201)
async def create_member_deal(
    body: AdminDealCreate, actor: AdminActor, audit: Audit, session: DatabaseSession
) -> AdminDeal:
    deal = await service.create_deal(session, owner_id=body.member_id, body=body, actor=actor)
    audit.write_record("deal.created", deal.id, describe_deal(deal))
    return await get_admin_deal(session, deal.id)


@router.get("/deals/{deal_id}")
async def get_member_deal(deal_id: UUID, session: DatabaseSession) -> AdminDeal:
    return await get_admin_deal(session, deal_id)


@router.post("/deals/{deal_id}/cancellation")
async def cancel_member_deal(
    deal: LockedDeal,
    body: DealCancellation,
    actor: AdminActor,
    audit: Audit,
    session: DatabaseSession,
) -> AdminDeal:
    await stages.cancel_deal(session, deal, reason=body.reason, actor=actor)
    audit.write_record("deal.cancelled", deal.id, describe_deal(deal))
    return await get_admin_deal(session, deal.id)


@router.get("/deals/{deal_id}/splits/{member_id}/preview")
async def preview_member_share(
    deal_id: UUID,
    member_id: UUID,
    query: Annotated[ShareUpdate, Query()],
    actor: AdminActor,
    session: DatabaseSession,
) -> PayoutCalculation:
    deal = await get_deal(session, deal_id)
    return await splits.preview_share(
        session, deal, member_id=member_id, share_pct=query.share_pct, actor=actor
    )


@router.put("/deals/{deal_id}/splits/{member_id}")
async def correct_member_share(
    deal: LockedDeal,
    member_id: UUID,
    body: ShareUpdate,
    actor: AdminActor,
    audit: Audit,
    session: DatabaseSession,
) -> AdminDeal:
    await splits.set_share(
        session, deal, member_id=member_id, share_pct=body.share_pct, actor=actor
    )
    audit.write_record("deal.share_corrected", deal.id, describe_deal(deal))
    return await get_admin_deal(session, deal.id)


@router.delete("/deals/{deal_id}/splits/{member_id}")
async def remove_member_share(
    deal: LockedDeal, member_id: UUID, actor: AdminActor, audit: Audit, session: DatabaseSession
) -> AdminDeal:
    await splits.remove_share(session, deal, member_id=member_id, actor=actor)
    audit.write_record("deal.share_removed", deal.id, describe_deal(deal))
    return await get_admin_deal(session, deal.id)


@router.get("/payouts")
async def list_all_payouts(
    query: Annotated[AdminPayoutQuery, Query()], session: DatabaseSession
) -> Page[AdminDeal]:
    return await admin_lists.list_all_deals(session, query)


@router.post("/deals/{deal_id}/invoice")
async def mark_payout_invoiced(
    deal: LockedDeal, actor: AdminActor, audit: Audit, session: DatabaseSession
) -> AdminDeal:
    await payouts.mark_invoiced(session, deal, actor=actor)
    audit.write_record("payout.invoiced", deal.id, describe_deal(deal))
    return await get_admin_deal(session, deal.id)


@router.delete("/deals/{deal_id}/invoice")
async def revert_payout_invoice(
    deal: LockedDeal, actor: AdminActor, audit: Audit, session: DatabaseSession
) -> AdminDeal:
    await payouts.revert_invoice(session, deal, actor=actor)
    audit.write_record("payout.reverted", deal.id, describe_deal(deal))
    return await get_admin_deal(session, deal.id)


@router.post("/deals/{deal_id}/payment")
async def mark_payout_paid(
    deal: LockedDeal, body: PayoutPayment, actor: AdminActor, audit: Audit, session: DatabaseSession
) -> AdminDeal:
    await payouts.mark_paid(session, deal, payment=body, actor=actor)
    audit.write_record("payout.paid", deal.id, describe_deal(deal))
    return await get_admin_deal(session, deal.id)
