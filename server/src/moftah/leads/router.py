from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.dependencies import CurrentMember
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.leads import service
from moftah.leads.schemas import LeadCreate, LeadQuery, LeadSummary

router = APIRouter(tags=["leads"])


@router.get("/leads")
async def list_leads(
    query: Annotated[LeadQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[LeadSummary]:
    return await service.list_leads(session, owner_id=member.id, query=query)


@router.post("/leads", status_code=201)
async def create_lead(
    body: LeadCreate, member: CurrentMember, session: DatabaseSession
) -> LeadSummary:
    lead = await service.create_lead(session, owner_id=member.id, body=body)
    return LeadSummary.model_validate(lead)


@router.get("/leads/{lead_id}")
async def get_lead(lead_id: UUID, member: CurrentMember, session: DatabaseSession) -> LeadSummary:
    lead = await service.get_own_lead(session, lead_id=lead_id, owner_id=member.id)
    return LeadSummary.model_validate(lead)
