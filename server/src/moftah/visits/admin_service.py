"""The admin's operations on visit slots and their attendees."""

from collections.abc import Sequence
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from moftah.catalog.models import Project
from moftah.core.clock import get_now
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import Page, PageQuery, fetch_page
from moftah.core.records import get_record
from moftah.core.text import build_search_key
from moftah.leads.models import Lead
from moftah.members.models import Member
from moftah.notifications.service import notify_member
from moftah.visits import errors, messages
from moftah.visits.admin_schemas import (
    AdminVisitSlot,
    AdminVisitSlotQuery,
    VisitAttendee,
    VisitSlotCreate,
    VisitSlotUpdate,
)
from moftah.visits.models import Visit, VisitSlot, VisitStatus
from moftah.visits.schemas import VisitPeriod
from moftah.visits.service import lock_booked_visit, lock_upcoming_slot, release_seat, select_visits
from moftah.visits.timing import list_weekly_start_times


def select_slots() -> Select[VisitSlot]:
    return select(VisitSlot).join(VisitSlot.project).options(contains_eager(VisitSlot.project))


async def list_slots(session: AsyncSession, query: AdminVisitSlotQuery) -> Page[AdminVisitSlot]:
    is_past = query.period is VisitPeriod.PAST
    has_started = VisitSlot.starts_at <= get_now()
    statement = select_slots().where(has_started if is_past else ~has_started)
    if query.project_id:
        statement = statement.where(VisitSlot.project_id == query.project_id)
    if search_key := build_search_key(query.search_query or ""):
        statement = statement.where(Project.search_key.contains(search_key))
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[VisitSlot.starts_at, VisitSlot.id],
        is_descending=is_past,
        build_item=lambda row: AdminVisitSlot.model_validate(row.VisitSlot),
    )


async def get_slot(session: AsyncSession, *, slot_id: UUID) -> AdminVisitSlot:
    slot = await session.scalar(select_slots().where(VisitSlot.id == slot_id))
    if slot is None:
        raise RecordNotFoundError(VisitSlot, slot_id)
    return AdminVisitSlot.model_validate(slot)


async def create_slots(session: AsyncSession, *, body: VisitSlotCreate) -> list[AdminVisitSlot]:
    """Create and return the weekly slots of body that do not exist yet."""
    await get_record(session, Project, body.project_id)
    local_start = datetime.combine(body.start_date, time.fromisoformat(body.start_time))
    start_times = list_weekly_start_times(local_start=local_start, week_count=body.week_count)
    if start_times[0] <= get_now():
        raise errors.SlotInPastError(f"starts_at={start_times[0]} has passed", field="startDate")

    shared_values = body.model_dump(include={"project_id", "capacity", "meeting_point"})
    inserted_ids = await session.scalars(
        insert(VisitSlot)
        .values([shared_values | {"starts_at": starts_at} for starts_at in start_times])
        .on_conflict_do_nothing()
        .returning(VisitSlot.id)
    )
    statement = select_slots().where(VisitSlot.id.in_(inserted_ids.all()))
    slots = (await session.scalars(statement.order_by(VisitSlot.starts_at))).all()
    if not slots:
        raise errors.SlotExistsError(
            f"project_id={body.project_id} has a slot with starts_at={start_times[0]}"
        )
    return [AdminVisitSlot.model_validate(slot) for slot in slots]


async def update_slot(session: AsyncSession, *, slot_id: UUID, body: VisitSlotUpdate) -> None:
    slot = await lock_upcoming_slot(session, slot_id=slot_id)
    if body.capacity < slot.booked:
        raise errors.CapacityBelowBookedError(
            f"capacity={body.capacity} is less than booked={slot.booked}", field="capacity"
        )
    slot.capacity = body.capacity
    if body.meeting_point != slot.meeting_point:
        slot.meeting_point = body.meeting_point
        for visit in await list_booked_visits(session, slot_id=slot_id):
            content = messages.build_meeting_point_notification(visit)
            await notify_member(session, member_id=visit.member_id, content=content)


async def cancel_slot(session: AsyncSession, *, slot_id: UUID) -> None:
    slot = await lock_upcoming_slot(session, slot_id=slot_id)
    slot.cancelled_at = get_now()
    for visit in await list_booked_visits(session, slot_id=slot_id):
        release_seat(visit, slot)
        content = messages.build_cancellation_notification(visit)
        await notify_member(session, member_id=visit.member_id, content=content)


async def list_booked_visits(session: AsyncSession, *, slot_id: UUID) -> Sequence[Visit]:
    visits = await session.scalars(
        select_visits().where(Visit.slot_id == slot_id, Visit.status == VisitStatus.BOOKED)
    )
    return visits.all()


async def list_attendees(
    session: AsyncSession, *, slot_id: UUID, query: PageQuery
) -> Page[VisitAttendee]:
    await get_record(session, VisitSlot, slot_id)
    statement = (
        select(
            Visit.id,
            Visit.status,
            Visit.member_id,
            Visit.created_at,
            Lead.name.label("client_name"),
            Lead.phone.label("client_phone"),
            Member.full_name.label("member_name"),
            Member.phone.label("member_phone"),
            Member.firm_name,
        )
        .join(Lead, Lead.id == Visit.lead_id)
        .join(Member, Member.id == Visit.member_id)
        .where(Visit.slot_id == slot_id)
    )
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Visit.created_at, Visit.id],
        build_item=VisitAttendee.model_validate,
    )


async def mark_visit_done(session: AsyncSession, *, visit_id: UUID) -> None:
    visit = await lock_booked_visit(session, visit_id=visit_id)
    if visit.starts_at > get_now():
        raise errors.VisitNotStartedError(f"visit_id={visit_id} has starts_at={visit.starts_at}")
    visit.status = VisitStatus.DONE
