from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.dependencies import CurrentMember
from moftah.cils import registration, service
from moftah.cils.schemas import CilConflictCheck, CilCreate, CilQuery, CilSummary
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.leads.service import get_own_lead

router = APIRouter(tags=["cils"])


@router.get("/cils")
async def list_cils(
    query: Annotated[CilQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[CilSummary]:
    return await service.list_cils(session, member_id=member.id, query=query)


@router.post("/cils", status_code=201)
async def register_cil(
    body: CilCreate, member: CurrentMember, session: DatabaseSession
) -> CilSummary:
    cil = await registration.register_cil(session, member_id=member.id, body=body)
    return CilSummary.model_validate(cil)


@router.get("/cil-conflicts")
async def check_cil_conflict(
    query: Annotated[CilCreate, Query()], member: CurrentMember, session: DatabaseSession
) -> CilConflictCheck:
    lead = await get_own_lead(session, lead_id=query.lead_id, owner_id=member.id)
    return await registration.check_conflict(session, lead=lead, project_id=query.project_id)


@router.get("/cils/{cil_id}")
async def get_cil(cil_id: UUID, member: CurrentMember, session: DatabaseSession) -> CilSummary:
    cil = await service.get_own_cil(session, cil_id=cil_id, member_id=member.id)
    return CilSummary.model_validate(cil)


@router.post("/cils/{cil_id}/withdraw")
async def withdraw_cil(cil_id: UUID, member: CurrentMember, session: DatabaseSession) -> CilSummary:
    cil = await service.withdraw_cil(session, cil_id=cil_id, member_id=member.id)
    return CilSummary.model_validate(cil)
