from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.auditing import Audit
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.dashboard.lead_records import build_active_records_condition
from moftah.leads import admin_service
from moftah.leads.admin_schemas import (
    AdminLeadQuery,
    AdminLeadSummary,
    LeadAssignment,
    LeadReassignment,
)

router = APIRouter(tags=["admin-leads"])


@router.get("/leads")
async def list_all_leads(
    query: Annotated[AdminLeadQuery, Query()], session: DatabaseSession
) -> Page[AdminLeadSummary]:
    return await admin_service.list_all_leads(
        session, query, has_active_records=build_active_records_condition()
    )


@router.post("/leads", status_code=201)
async def assign_lead(
    body: LeadAssignment, audit: Audit, session: DatabaseSession
) -> AdminLeadSummary:
    if await admin_service.assign_lead(session, body=body):
        audit.write_record("lead.assigned", body.id, {"ownerId": body.owner_id})
    return await admin_service.get_lead_summary(
        session, lead_id=body.id, has_active_records=build_active_records_condition()
    )


@router.post("/leads/{lead_id}/reassign")
async def reassign_lead(
    lead_id: UUID, body: LeadReassignment, audit: Audit, session: DatabaseSession
) -> AdminLeadSummary:
    condition = build_active_records_condition()
    await admin_service.reassign_lead(
        session, lead_id=lead_id, body=body, has_active_records=condition
    )
    details = {"previousOwnerId": body.current_owner_id, "ownerId": body.owner_id}
    audit.write_record("lead.reassigned", lead_id, details)
    return await admin_service.get_lead_summary(
        session, lead_id=lead_id, has_active_records=condition
    )
