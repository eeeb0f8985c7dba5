from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.dependencies import CurrentAdmin
from moftah.cils import admin_service
from moftah.cils.admin_schemas import AdminCilQuery, AdminCilSummary, CilRejection
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page

router = APIRouter(tags=["admin-cils"])


@router.get("/cils")
async def list_all_cils(
    query: Annotated[AdminCilQuery, Query()], session: DatabaseSession
) -> Page[AdminCilSummary]:
    return await admin_service.list_all_cils(session, query)


@router.post("/cils/{cil_id}/approve")
async def approve_cil(
    cil_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> AdminCilSummary:
    cil = await admin_service.approve_cil(session, admin_id=admin.id, cil_id=cil_id)
    return AdminCilSummary.model_validate(cil)


@router.post("/cils/{cil_id}/reject")
async def reject_cil(
    cil_id: UUID, body: CilRejection, admin: CurrentAdmin, session: DatabaseSession
) -> AdminCilSummary:
    cil = await admin_service.reject_cil(
        session, admin_id=admin.id, cil_id=cil_id, reason=body.reason
    )
    return AdminCilSummary.model_validate(cil)
