from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from moftah.auth.dependencies import CurrentMember, require_member
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page, PageQuery
from moftah.visits import service
from moftah.visits.schemas import VisitCreate, VisitQuery, VisitSlotSummary, VisitSummary

router = APIRouter(tags=["visits"], dependencies=[Depends(require_member)])


@router.get("/projects/{project_id}/visit-slots")
async def list_open_visit_slots(
    project_id: UUID, query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> Page[VisitSlotSummary]:
    return await service.list_open_slots(session, project_id=project_id, query=query)


@router.get("/visits")
async def list_visits(
    query: Annotated[VisitQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[VisitSummary]:
    return await service.list_own_visits(session, member_id=member.id, query=query)


@router.post("/visits", status_code=201)
async def book_visit(
    body: VisitCreate, member: CurrentMember, session: DatabaseSession
) -> VisitSummary:
    visit = await service.book_visit(
        session, member_id=member.id, slot_id=body.slot_id, lead_id=body.lead_id
    )
    return await service.get_own_visit(session, visit_id=visit.id, member_id=member.id)


@router.get("/visits/{visit_id}")
async def get_visit(
    visit_id: UUID, member: CurrentMember, session: DatabaseSession
) -> VisitSummary:
    return await service.get_own_visit(session, visit_id=visit_id, member_id=member.id)


@router.post("/visits/{visit_id}/cancel")
async def cancel_visit(
    visit_id: UUID, member: CurrentMember, session: DatabaseSession
) -> VisitSummary:
    await service.cancel_own_visit(session, visit_id=visit_id, member_id=member.id)
    return await service.get_own_visit(session, visit_id=visit_id, member_id=member.id)
