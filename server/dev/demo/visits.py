from datetime import datetime, time, timedelta

from sqlalchemy import select

from dev.demo.context import DemoContext
from moftah.catalog.models import Project
from moftah.core.clock import CAIRO, get_cairo_date, get_now
from moftah.leads.models import Lead
from moftah.visits.models import Visit, VisitSlot, VisitStatus
from moftah.visits.timing import calculate_reminder_time

CAPACITIES_BY_TIME = {time(11): 5, time(14): 2, time(16, 30): 3}
MEETING_POINTS = ("Sales centre, Gate 2", "Main gate reception", "Show unit car park")
DAY_OFFSETS = (2, 9)
BOOKED_PROJECT_DAY_OFFSETS = (-3, -1, 1, 2, 4, 5, 7, 8, 9, 11, 12, 14, 21, 28, 35)

# Project name, days from today, start time and status.
VISITS_BY_MEMBER = {
    "Nour Salem": [
        ("Lotus Park", 2, time(14), VisitStatus.BOOKED),
        ("Nile Gate", 1, time(11), VisitStatus.BOOKED),
        ("Azure Bay", 7, time(11), VisitStatus.BOOKED),
        ("Palm Terrace", -1, time(14), VisitStatus.CANCELLED),
        ("Cedar Walk", -3, time(11), VisitStatus.DONE),
        ("Nile Gate", -1, time(11), VisitStatus.BOOKED),
    ],
    "Rana Ezzat": [
        ("Nile Gate", 1, time(11), VisitStatus.BOOKED),
        ("Lotus Park", -1, time(11), VisitStatus.DONE),
    ],
    "Tarek Amin": [
        ("Nile Gate", 1, time(11), VisitStatus.BOOKED),
        ("Nile Gate", -1, time(11), VisitStatus.BOOKED),
    ],
}
BOOKED_PROJECT_NAMES = {visit[0] for visits in VISITS_BY_MEMBER.values() for visit in visits}


async def load_records(context: DemoContext) -> None:
    slots = {name: build_slots(context, project) for name, project in context.projects.items()}
    async with context.session_factory.begin() as session:
        for project_slots in slots.values():
            session.add_all(project_slots.values())
        for member_name, visits in VISITS_BY_MEMBER.items():
            member_id = context.members[member_name].id
            leads = await session.scalars(
                select(Lead).filter_by(owner_id=member_id).order_by(Lead.phone)
            )
            for lead, (name, day_offset, start_time, status) in zip(leads, visits, strict=False):
                session.add(build_visit(slots[name][day_offset, start_time], lead, status))


def build_slots(context: DemoContext, project: Project) -> dict[tuple[int, time], VisitSlot]:
    """Return the slots of project by their offset from today in days and their start time."""
    has_bookings = project.name in BOOKED_PROJECT_NAMES
    meeting_point = context.random.choice(MEETING_POINTS)
    all_start_times = list(CAPACITIES_BY_TIME)
    start_times = all_start_times if has_bookings else [context.random.choice(all_start_times)]
    return {
        (day_offset, start_time): VisitSlot(
            project_id=project.id,
            starts_at=datetime.combine(get_cairo_date() + timedelta(day_offset), start_time, CAIRO),
            capacity=CAPACITIES_BY_TIME[start_time],
            booked=0,
            meeting_point=meeting_point,
        )
        for day_offset in (BOOKED_PROJECT_DAY_OFFSETS if has_bookings else DAY_OFFSETS)
        for start_time in start_times
    }


def build_visit(slot: VisitSlot, lead: Lead, status: VisitStatus) -> Visit:
    if status is not VisitStatus.CANCELLED:
        slot.booked += 1
    return Visit(
        slot=slot,
        lead_id=lead.id,
        member_id=lead.owner_id,
        status=status,
        starts_at=slot.starts_at,
        reminder_due_at=calculate_reminder_time(starts_at=slot.starts_at, booked_at=get_now()),
        created_at=min(get_now(), slot.starts_at) - timedelta(hours=5),
    )
