"""In 2027 Cairo moves to UTC+3 on 29 April at 22:00Z, and back on 28 October at 21:00Z."""

import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from moftah.notifications.models import Notification
from moftah.visits import service
from moftah.visits.jobs import send_visit_reminders
from tests.factories.leads import create_lead
from tests.factories.visits import create_visit_slot
from tests.support.api import get_error

# The start of a visit, and the instant 2 elapsed hours earlier.
CANCELLATION_DEADLINES = [
    pytest.param("2027-02-10T11:00+02:00", "2027-02-10T09:00+02:00", id="no_clock_change"),
    pytest.param("2027-04-30T01:30+03:00", "2027-04-29T22:30+02:00", id="daylight_saving_start"),
    pytest.param("2027-10-29T00:30+02:00", "2027-10-28T23:30+03:00", id="daylight_saving_end"),
]
# The start of a visit, and the instant 24 elapsed hours earlier.
REMINDER_TIMES = [
    pytest.param("2027-02-10T11:00+02:00", "2027-02-09T11:00+02:00", id="no_clock_change"),
    pytest.param("2027-04-30T11:00+03:00", "2027-04-29T10:00+02:00", id="daylight_saving_start"),
    pytest.param("2027-10-29T11:00+02:00", "2027-10-28T12:00+03:00", id="daylight_saving_end"),
]


@pytest.fixture
def set_clock(time_machine):
    def move_clock(timestamp, *, offset_seconds=0):
        instant = datetime.fromisoformat(timestamp).astimezone(UTC)
        time_machine.move_to(instant + timedelta(seconds=offset_seconds), tick=False)

    return move_clock


@pytest.fixture
def book_visit(session, member, set_clock):
    async def book_new_slot(*, starts_at, booked_at="2027-02-01T12:00+02:00"):
        set_clock(booked_at)
        slot = await create_visit_slot(session, starts_at=datetime.fromisoformat(starts_at))
        lead = await create_lead(session, owner_id=member.id, name="Mona Adel")
        return await service.book_visit(
            session, member_id=member.id, slot_id=slot.id, lead_id=lead.id
        )

    return book_new_slot


async def list_reminded_visit_ids(session):
    return list(await session.scalars(select(Notification.ref_id).filter_by(kind="visit_reminder")))


@pytest.mark.parametrize(("starts_at", "deadline"), CANCELLATION_DEADLINES)
async def test_cancellation_is_allowed_exactly_2_hours_before(
    book_visit, set_clock, sign_in, member, starts_at, deadline
):
    visit = await book_visit(starts_at=starts_at)
    set_clock(deadline)
    client = await sign_in(member)

    response = await client.post(f"/visits/{visit.id}/cancel")

    assert response.json()["status"] == "cancelled"


@pytest.mark.parametrize(("starts_at", "deadline"), CANCELLATION_DEADLINES)
async def test_cancellation_is_refused_one_second_after_the_deadline(
    book_visit, set_clock, sign_in, member, starts_at, deadline
):
    visit = await book_visit(starts_at=starts_at)
    set_clock(deadline, offset_seconds=1)
    client = await sign_in(member)

    response = await client.post(f"/visits/{visit.id}/cancel")

    assert get_error(response) == (409, "cancellation_deadline_passed")


@pytest.mark.parametrize(("starts_at", "due_at"), REMINDER_TIMES)
async def test_reminder_is_sent_exactly_24_hours_before(
    book_visit, set_clock, session, job_context, starts_at, due_at
):
    visit = await book_visit(starts_at=starts_at)
    set_clock(due_at)

    await send_visit_reminders(job_context)

    assert await list_reminded_visit_ids(session) == [visit.id]


@pytest.mark.parametrize(("starts_at", "due_at"), REMINDER_TIMES)
async def test_reminder_is_not_sent_one_second_early(
    book_visit, set_clock, session, job_context, starts_at, due_at
):
    await book_visit(starts_at=starts_at)
    set_clock(due_at, offset_seconds=-1)

    await send_visit_reminders(job_context)

    assert await list_reminded_visit_ids(session) == []


async def test_overdue_reminder_is_sent_once_by_concurrent_and_repeated_runs(
    book_visit, set_clock, session, job_context
):
    visit = await book_visit(starts_at="2027-02-10T11:00+02:00")
    set_clock("2027-02-10T06:00+02:00")

    await asyncio.gather(*(send_visit_reminders(job_context) for _ in range(4)))
    await send_visit_reminders(job_context)

    assert await list_reminded_visit_ids(session) == [visit.id]


async def test_visit_booked_under_24_hours_ahead_gets_no_reminder(book_visit, session, job_context):
    await book_visit(starts_at="2027-02-10T11:00+02:00", booked_at="2027-02-09T11:01+02:00")

    await send_visit_reminders(job_context)

    assert await list_reminded_visit_ids(session) == []


async def test_started_visit_gets_no_reminder(book_visit, set_clock, session, job_context):
    await book_visit(starts_at="2027-02-10T11:00+02:00")
    set_clock("2027-02-10T11:00+02:00")

    await send_visit_reminders(job_context)

    assert await list_reminded_visit_ids(session) == []


async def test_cancelled_visit_gets_no_reminder(book_visit, set_clock, session, job_context):
    visit = await book_visit(starts_at="2027-02-10T11:00+02:00")
    await service.cancel_own_visit(session, visit_id=visit.id, member_id=visit.member_id)
    await session.flush()
    set_clock("2027-02-09T12:00+02:00")

    await send_visit_reminders(job_context)

    assert await list_reminded_visit_ids(session) == []


async def test_reminder_states_the_cairo_time(book_visit, set_clock, session, job_context):
    await book_visit(starts_at="2027-04-30T08:00Z")
    set_clock("2027-04-29T08:00Z")

    await send_visit_reminders(job_context)

    assert await session.scalar(select(Notification.body)) == {
        "en": "Fri 30 Apr at 11:00 AM with Mona Adel. Meeting point: Sales centre, Gate 2",
        "ar": "الجمعة 30/4 الساعة 11:00 ص مع Mona Adel. مكان التجمع: Sales centre, Gate 2",
    }
