"""A member's visits. A transaction locks rows in the order lead, slot, visit."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.catalog.schemas import ProjectReference
from moftah.core.clock import get_now
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import Page, PageQuery, fetch_page
from moftah.core.records import get_record
from moftah.leads.service import get_own_lead
from moftah.visits import errors
from moftah.visits.models import Visit, VisitSlot, VisitStatus
from moftah.visits.schemas import VisitPeriod, VisitQuery, VisitSlotSummary, VisitSummary
from moftah.visits.timing import calculate_cancellation_deadline, calculate_reminder_time


def select_visits() -> Select[Visit]:
    """Return a statement that loads visits with their lead, slot and project."""
    return select(Visit).options(
        joinedload(Visit.lead, innerjoin=True),
        joinedload(Visit.slot, innerjoin=True).joinedload(VisitSlot.project, innerjoin=True),
    )


def build_upcoming_condition() -> ColumnElement[bool]:
    return and_(Visit.status == VisitStatus.BOOKED, Visit.starts_at > get_now())


async def list_open_slots(
    session: AsyncSession, *, project_id: UUID, query: PageQuery
) -> Page[VisitSlotSummary]:
    return await fetch_page(
        session,
        select(VisitSlot).where(
            VisitSlot.project_id == project_id,
            VisitSlot.cancelled_at.is_(None),
            VisitSlot.starts_at > get_now(),
            VisitSlot.booked < VisitSlot.capacity,
        ),
        query=query,
        sort_columns=[VisitSlot.starts_at],
        build_item=lambda row: VisitSlotSummary.model_validate(row.VisitSlot),
    )


async def lock_upcoming_slot(session: AsyncSession, *, slot_id: UUID) -> VisitSlot:
    """Lock and return the slot, or raise a ConflictError if it is cancelled or has started."""
    slot = await get_record(session, VisitSlot, slot_id, for_update=True)
    if slot.cancelled_at is not None:
        raise errors.SlotCancelledError(f"slot_id={slot_id} has cancelled_at={slot.cancelled_at}")
    if slot.starts_at <= get_now():
        raise errors.SlotStartedError(f"slot_id={slot_id} has starts_at={slot.starts_at}")
    return slot


async def book_visit(
    session: AsyncSession, *, member_id: UUID, slot_id: UUID, lead_id: UUID
) -> Visit:
    await get_own_lead(session, lead_id=lead_id, owner_id=member_id, for_update=True)
    slot = await lock_upcoming_slot(session, slot_id=slot_id)
    existing_visit = exists().where(
        Visit.slot_id == slot_id, Visit.lead_id == lead_id, Visit.status != VisitStatus.CANCELLED
    )
    if await session.scalar(select(existing_visit)):
        raise errors.VisitAlreadyBookedError(f"lead_id={lead_id} has a visit in slot_id={slot_id}")
    if slot.free_seat_count == 0:
        raise errors.SlotFullError(f"slot_id={slot_id} has reached capacity={slot.capacity}")

    slot.booked += 1
    visit = Visit(
        slot_id=slot_id,
        lead_id=lead_id,
        member_id=member_id,
        starts_at=slot.starts_at,
        reminder_due_at=calculate_reminder_time(starts_at=slot.starts_at, booked_at=get_now()),
    )
    session.add(visit)
    await session.flush()
    return visit


async def cancel_own_visit(session: AsyncSession, *, visit_id: UUID, member_id: UUID) -> None:
    visit = await get_record(session, Visit, visit_id, Visit.member_id == member_id)
    slot = await get_record(session, VisitSlot, visit.slot_id, for_update=True)
    visit = await lock_booked_visit(session, visit_id=visit_id)
    deadline = calculate_cancellation_deadline(visit.starts_at)
    if get_now() > deadline:
        raise errors.CancellationDeadlinePassedError(
            f"visit_id={visit_id} was cancellable until {deadline}"
        )
    release_seat(visit, slot)


async def lock_booked_visit(session: AsyncSession, *, visit_id: UUID) -> Visit:
    visit = await get_record(session, Visit, visit_id, for_update=True)
    if visit.status is not VisitStatus.BOOKED:
        raise errors.VisitNotBookedError(f"visit_id={visit_id} has status={visit.status}")
    return visit


def release_seat(visit: Visit, slot: VisitSlot) -> None:
    """Cancel the booked visit and its reminder. The caller holds the lock on slot."""
    visit.status = VisitStatus.CANCELLED
    visit.reminder_due_at = None
    slot.booked -= 1


async def get_own_visit(session: AsyncSession, *, visit_id: UUID, member_id: UUID) -> VisitSummary:
    visit = await session.scalar(
        select_visits().where(Visit.id == visit_id, Visit.member_id == member_id)
    )
    if visit is None:
        raise RecordNotFoundError(Visit, visit_id)
    return build_visit_summary(visit)


async def list_own_visits(
    session: AsyncSession, *, member_id: UUID, query: VisitQuery
) -> Page[VisitSummary]:
    """Return upcoming visits, soonest first, or all others, latest first."""
    is_past = query.period is VisitPeriod.PAST
    is_upcoming = build_upcoming_condition()
    return await fetch_page(
        session,
        select_visits().where(
            Visit.member_id == member_id, ~is_upcoming if is_past else is_upcoming
        ),
        query=query,
        sort_columns=[Visit.starts_at, Visit.id],
        is_descending=is_past,
        build_item=lambda row: build_visit_summary(row.Visit),
    )


def build_visit_summary(visit: Visit) -> VisitSummary:
    now = get_now()
    is_booked = visit.status is VisitStatus.BOOKED
    deadline = calculate_cancellation_deadline(visit.starts_at)
    return VisitSummary(
        id=visit.id,
        slot_id=visit.slot_id,
        lead_id=visit.lead_id,
        status=visit.status,
        starts_at=visit.starts_at,
        meeting_point=visit.slot.meeting_point,
        project=ProjectReference.model_validate(visit.slot.project),
        photo_url=next(iter(visit.slot.project.photos), None),
        client_name=visit.lead.name,
        client_phone=visit.lead.phone if visit.lead.owner_id == visit.member_id else None,
        is_upcoming=is_booked and now < visit.starts_at,
        is_cancellable=is_booked and now <= deadline,
        is_slot_cancelled=visit.slot.cancelled_at is not None,
        cancellable_until=deadline,
        reminder_due_at=visit.reminder_due_at,
    )
