from dataclasses import asdict
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.dependencies import CurrentMember
from moftah.cils.service import build_lead_protection_condition, has_active_cil
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page, PageQuery
from moftah.dashboard.timeline import list_timeline
from moftah.dashboard.timeline_schemas import TimelineEntry
from moftah.deals.service import has_active_deal
from moftah.leads import notes, service
from moftah.leads.models import Lead
from moftah.leads.schemas import (
    LeadCounts,
    LeadCreate,
    LeadDetail,
    LeadListItem,
    LeadNoteSave,
    LeadQuery,
    LeadSummary,
    LeadUpdate,
)

router = APIRouter(tags=["leads"])


@router.get("/leads")
async def list_leads(
    query: Annotated[LeadQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[LeadListItem]:
    return await service.list_leads(
        session, owner_id=member.id, query=query, is_protected=build_lead_protection_condition()
    )


@router.post("/leads", status_code=201)
async def create_lead(
    body: LeadCreate, member: CurrentMember, session: DatabaseSession
) -> LeadSummary:
    lead = await service.create_lead(session, owner_id=member.id, body=body)
    return LeadSummary.model_validate(lead)


@router.get("/lead-counts")
async def count_leads(member: CurrentMember, session: DatabaseSession) -> LeadCounts:
    return await service.count_leads(session, owner_id=member.id)


@router.get("/leads/{lead_id}")
async def get_lead(lead_id: UUID, member: CurrentMember, session: DatabaseSession) -> LeadDetail:
    lead = await service.get_own_lead(session, lead_id=lead_id, owner_id=member.id)
    return build_lead_detail(lead, await get_lead_locks(session, lead_id=lead_id))


@router.patch("/leads/{lead_id}")
async def update_lead(
    lead_id: UUID, body: LeadUpdate, member: CurrentMember, session: DatabaseSession
) -> LeadDetail:
    lead = await service.get_own_lead(session, lead_id=lead_id, owner_id=member.id, for_update=True)
    locks = await get_lead_locks(session, lead_id=lead_id)
    service.update_lead(lead, body=body, locks=locks)
    return build_lead_detail(lead, locks)


@router.get("/leads/{lead_id}/timeline")
async def list_lead_timeline(
    lead_id: UUID,
    query: Annotated[PageQuery, Query()],
    member: CurrentMember,
    session: DatabaseSession,
) -> Page[TimelineEntry]:
    lead = await service.get_own_lead(session, lead_id=lead_id, owner_id=member.id)
    return await list_timeline(session, lead=lead, query=query)


@router.put("/leads/{lead_id}/notes/{note_id}", status_code=204)
async def save_lead_note(
    lead_id: UUID,
    note_id: UUID,
    body: LeadNoteSave,
    member: CurrentMember,
    session: DatabaseSession,
) -> None:
    """Create or edit a note. The client generates note_id, so a repeated request adds one note."""
    lead = await service.get_own_lead(session, lead_id=lead_id, owner_id=member.id)
    await notes.save_note(session, lead=lead, note_id=note_id, text=body.text)


@router.delete("/leads/{lead_id}/notes/{note_id}", status_code=204)
async def delete_lead_note(
    lead_id: UUID, note_id: UUID, member: CurrentMember, session: DatabaseSession
) -> None:
    lead = await service.get_own_lead(session, lead_id=lead_id, owner_id=member.id)
    await notes.delete_note(session, lead=lead, note_id=note_id)


async def get_lead_locks(session: AsyncSession, *, lead_id: UUID) -> service.LeadLocks:
    has_deal = await has_active_deal(session, lead_id=lead_id)
    return service.LeadLocks(
        is_phone_locked=has_deal or await has_active_cil(session, lead_id=lead_id),
        is_status_locked=has_deal,
    )


def build_lead_detail(lead: Lead, locks: service.LeadLocks) -> LeadDetail:
    return LeadDetail(**dict(LeadSummary.model_validate(lead)), **asdict(locks))
