from uuid import UUID

from fastapi import APIRouter

from moftah.auth.dependencies import CurrentMember
from moftah.core.dependencies import DatabaseSession
from moftah.deals import service
from moftah.deals.schemas import DealCreate, DealDetail

router = APIRouter(tags=["deals"])


@router.post("/deals", status_code=201)
async def create_deal(
    body: DealCreate, member: CurrentMember, session: DatabaseSession
) -> DealDetail:
    deal = await service.create_deal(session, owner_id=member.id, body=body)
    return DealDetail.model_validate(deal)


@router.get("/deals/{deal_id}")
async def get_deal(deal_id: UUID, member: CurrentMember, session: DatabaseSession) -> DealDetail:
    deal = await service.get_own_deal(session, deal_id=deal_id, owner_id=member.id)
    return DealDetail.model_validate(deal)
