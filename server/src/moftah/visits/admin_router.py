from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.dependencies import CurrentAdmin
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page, PageQuery
from moftah.visits import administration
from moftah.visits.schemas import (
    AdminVisitSlot,
    AdminVisitSlotQuery,
    VisitAttendee,
    VisitSlotCreate,
    VisitSlotUpdate,
)

router = APIRouter(tags=["admin-visits"])


@router.get("/visit-slots")
async def list_all_visit_slots(
    query: Annotated[AdminVisitSlotQuery, Query()], session: DatabaseSession
) -> Page[AdminVisitSlot]:
    return await administration.list_slots(session, query)


@router.post("/visit-slots", status_code=201)
async def create_visit_slots(
    body: VisitSlotCreate, admin: CurrentAdmin, session: DatabaseSession
) -> list[AdminVisitSlot]:
    """Return the created slots. A week in which the project already has that time is skipped."""
    return await administration.create_slots(session, admin_id=admin.id, body=body)


@router.get("/visit-slots/{slot_id}")
async def get_visit_slot(slot_id: UUID, session: DatabaseSession) -> AdminVisitSlot:
    return await administration.get_slot(session, slot_id=slot_id)


@router.put("/visit-slots/{slot_id}")
async def update_visit_slot(
    slot_id: UUID, body: VisitSlotUpdate, admin: CurrentAdmin, session: DatabaseSession
) -> AdminVisitSlot:
    await administration.update_slot(session, admin_id=admin.id, slot_id=slot_id, body=body)
    return await administration.get_slot(session, slot_id=slot_id)


@router.post("/visit-slots/{slot_id}/cancel")
async def cancel_visit_slot(
    slot_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> AdminVisitSlot:
    await administration.cancel_slot(session, admin_id=admin.id, slot_id=slot_id)
    return await administration.get_slot(session, slot_id=slot_id)


@router.get("/visit-slots/{slot_id}/attendees")
async def list_visit_attendees(
    slot_id: UUID, query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> Page[VisitAttendee]:
    return await administration.list_attendees(session, slot_id=slot_id, query=query)


@router.post("/visits/{visit_id}/done", status_code=204)
async def mark_visit_done(visit_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    await administration.mark_visit_done(session, admin_id=admin.id, visit_id=visit_id)
