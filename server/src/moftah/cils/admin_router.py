from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.auditing import Audit
from moftah.cils import admin_service
from moftah.cils.admin_schemas import AdminCilQuery, AdminCilSummary, CilRejection
from moftah.cils.models import Cil
from moftah.core.dependencies import DatabaseSession
from moftah.core.models import JsonObject
from moftah.core.pagination import Page

router = APIRouter(tags=["admin-cils"])


def describe_cil(cil: Cil) -> JsonObject:
    return {"number": cil.number, "memberId": cil.member_id, "projectId": cil.project_id}


@router.get("/cils")
async def list_all_cils(
    query: Annotated[AdminCilQuery, Query()], session: DatabaseSession
) -> Page[AdminCilSummary]:
    return await admin_service.list_all_cils(session, query)


@router.post("/cils/{cil_id}/approve")
async def approve_cil(cil_id: UUID, audit: Audit, session: DatabaseSession) -> AdminCilSummary:
    cil = await admin_service.approve_cil(session, cil_id=cil_id)
    audit.write_record("cil.approved", cil_id, describe_cil(cil))
    return AdminCilSummary.model_validate(cil)


@router.post("/cils/{cil_id}/reject")
async def reject_cil(
    cil_id: UUID, body: CilRejection, audit: Audit, session: DatabaseSession
) -> AdminCilSummary:
    cil = await admin_service.reject_cil(session, cil_id=cil_id, reason=body.reason)
    audit.write_record("cil.rejected", cil_id, describe_cil(cil))
    return AdminCilSummary.model_validate(cil)
