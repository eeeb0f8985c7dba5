from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.auditing import Audit
from moftah.core.dependencies import DatabaseSession
from moftah.core.models import JsonObject
from moftah.core.pagination import Page, PageQuery
from moftah.visits import admin_service
from moftah.visits.admin_schemas import (
    AdminVisitSlot,
    AdminVisitSlotQuery,
    VisitAttendee,
    VisitSlotCreate,
    VisitSlotUpdate,
)

router = APIRouter(tags=["admin-visits"])


def describe_slot(slot: AdminVisitSlot) -> JsonObject:
    return {"projectId": slot.project_id, "startsAt": slot.starts_at, "capacity": slot.capacity}


@router.get("/visit-slots")
async def list_all_visit_slots(
    query: Annotated[AdminVisitSlotQuery, Query()], session: DatabaseSession
) -> Page[AdminVisitSlot]:
    return await admin_service.list_slots(session, query)


@router.post("/visit-slots", status_code=201)
async def create_visit_slots(
    body: VisitSlotCreate, audit: Audit, session: DatabaseSession
) -> list[AdminVisitSlot]:
    """Return the created slots. A week in which the project already has that time is skipped."""
    slots = await admin_service.create_slots(session, body=body)
    for slot in slots:
        audit.write_record("visit_slot.created", slot.id, describe_slot(slot))
    return slots


@router.get("/visit-slots/{slot_id}")
async def get_visit_slot(slot_id: UUID, session: DatabaseSession) -> AdminVisitSlot:
    return await admin_service.get_slot(session, slot_id=slot_id)


@router.put("/visit-slots/{slot_id}")
async def update_visit_slot(
    slot_id: UUID, body: VisitSlotUpdate, audit: Audit, session: DatabaseSession
) -> AdminVisitSlot:
    await admin_service.update_slot(session, slot_id=slot_id, body=body)
    slot = await admin_service.get_slot(session, slot_id=slot_id)
    audit.write_record("visit_slot.updated", slot_id, describe_slot(slot))
    return slot


@router.post("/visit-slots/{slot_id}/cancel")
async def cancel_visit_slot(
    slot_id: UUID, audit: Audit, session: DatabaseSession
) -> AdminVisitSlot:
    await admin_service.cancel_slot(session, slot_id=slot_id)
    slot = await admin_service.get_slot(session, slot_id=slot_id)
    audit.write_record("visit_slot.cancelled", slot_id, describe_slot(slot))
    return slot


@router.get("/visit-slots/{slot_id}/attendees")
async def list_visit_attendees(
    slot_id: UUID, query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> Page[VisitAttendee]:
    return await admin_service.list_attendees(session, slot_id=slot_id, query=query)


@router.post("/visits/{visit_id}/done", status_code=204)
async def mark_visit_done(visit_id: UUID, audit: Audit, session: DatabaseSession) -> None:
    await admin_service.mark_visit_done(session, visit_id=visit_id)
    audit.write_record("visit.completed", visit_id)
