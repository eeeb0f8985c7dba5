from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from moftah.auth.dependencies import CurrentMember, require_member
from moftah.catalog.schemas import PaymentSchedule
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.inventory.service import calculate_unit_schedule, get_unit
from moftah.quotes import service
from moftah.quotes.schemas import QuoteCreate, QuoteDetail, QuotePdfUpdate, QuoteQuery, QuoteSummary

router = APIRouter(tags=["quotes"], dependencies=[Depends(require_member)])


@router.get("/units/{unit_id}/payment-plans/{plan_id}/schedule")
async def get_payment_schedule(
    unit_id: UUID, plan_id: UUID, session: DatabaseSession
) -> PaymentSchedule:
    """Return the schedule that a quote created today would have."""
    unit = await get_unit(session, unit_id=unit_id)
    plan = await service.get_unit_plan(session, unit=unit, plan_id=plan_id)
    return calculate_unit_schedule(unit, plan)


@router.get("/quotes")
async def list_quotes(
    query: Annotated[QuoteQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[QuoteSummary]:
    return await service.list_own_quotes(session, member_id=member.id, query=query)


@router.post("/quotes", status_code=201)
async def create_quote(
    body: QuoteCreate, member: CurrentMember, session: DatabaseSession
) -> QuoteDetail:
    """A repeated request returns the same quote while its date, unit and plan are unchanged."""
    quote = await service.create_quote(session, member_id=member.id, body=body)
    return await service.get_own_quote(session, quote_id=quote.id, member_id=member.id)


@router.get("/quotes/{quote_id}")
async def get_quote(quote_id: UUID, member: CurrentMember, session: DatabaseSession) -> QuoteDetail:
    return await service.get_own_quote(session, quote_id=quote_id, member_id=member.id)


@router.put("/quotes/{quote_id}/pdf")
async def attach_quote_pdf(
    quote_id: UUID, body: QuotePdfUpdate, member: CurrentMember, session: DatabaseSession
) -> QuoteDetail:
    await service.attach_pdf(
        session,
        quote_id=quote_id,
        member_id=member.id,
        account_id=member.account_id,
        media_id=body.media_id,
    )
    return await service.get_own_quote(session, quote_id=quote_id, member_id=member.id)


@router.delete("/quotes/{quote_id}", status_code=204)
async def delete_quote(quote_id: UUID, member: CurrentMember, session: DatabaseSession) -> None:
    await service.delete_own_quote(session, quote_id=quote_id, member_id=member.id)
