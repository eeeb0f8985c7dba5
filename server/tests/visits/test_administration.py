from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from moftah.audit.models import AuditRecord
from moftah.notifications.models import Notification
from tests.factories.catalog import create_project
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.factories.visits import create_visit, create_visit_slot
from tests.support.api import get_error, list_item_ids


@pytest.fixture(autouse=True)
def set_clock_to_april(time_machine):
    time_machine.move_to(datetime(2027, 4, 1, tzinfo=UTC))


@pytest.fixture
async def post_slots(admin_client, session):
    defaults = {
        "projectId": str((await create_project(session)).id),
        "startDate": "2027-04-23",
        "startTime": "11:00",
        "capacity": 6,
        "meetingPoint": "Gate 2",
    }
    return lambda **overrides: admin_client.post("/admin/visit-slots", json=defaults | overrides)


async def put_slot(admin_client, slot, **overrides):
    body = {"capacity": slot.capacity, "meetingPoint": slot.meeting_point} | overrides
    return await admin_client.put(f"/admin/visit-slots/{slot.id}", json=body)


async def list_notifications(session):
    statement = select(Notification.member_id, Notification.kind, Notification.ref_id)
    return (await session.execute(statement)).all()


async def test_weekly_slots_keep_their_cairo_time_across_the_clock_change(post_slots):
    response = await post_slots(weekCount=2)

    start_times = [slot["startsAt"] for slot in response.json()]
    assert start_times == ["2027-04-23T09:00:00Z", "2027-04-30T08:00:00Z"]


async def test_weekly_series_skips_a_slot_that_exists(post_slots):
    await post_slots()

    response = await post_slots(weekCount=2)

    assert [slot["startsAt"] for slot in response.json()] == ["2027-04-30T08:00:00Z"]


async def test_repeated_slot_is_a_conflict(post_slots):
    await post_slots()

    response = await post_slots()

    assert get_error(response) == (409, "slot_exists")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"startDate": "2027-03-31"}, "slot_in_past"),
        ({"startDate": "2027-04-30", "startTime": "00:30"}, "nonexistent_local_time"),
        ({"startTime": "24:00"}, "invalid_input"),
        ({"capacity": 0}, "invalid_input"),
        ({"weekCount": 53}, "invalid_input"),
    ],
)
async def test_invalid_slot_is_refused(post_slots, overrides, expected_code):
    response = await post_slots(**overrides)

    assert get_error(response) == (422, expected_code)


async def test_slot_list_filters_by_period(admin_client, session):
    past_slot = await create_visit_slot(session, hours_until_start=-1)
    await create_visit_slot(session)

    assert await list_item_ids(admin_client, "/admin/visit-slots", period="past") == [
        str(past_slot.id)
    ]


async def test_slot_list_filters_by_project(admin_client, session):
    slot = await create_visit_slot(session)
    await create_visit_slot(session)

    assert await list_item_ids(
        admin_client, "/admin/visit-slots", projectId=str(slot.project_id)
    ) == [str(slot.id)]


async def test_slot_list_searches_the_project_name(admin_client, session):
    project = await create_project(session, name="Lotus Park")
    slot = await create_visit_slot(session, project_id=project.id)
    await create_visit_slot(session)

    assert await list_item_ids(admin_client, "/admin/visit-slots", searchQuery="lotus") == [
        str(slot.id)
    ]


async def test_capacity_cannot_drop_below_the_booked_seats(admin_client, session):
    slot = await create_visit_slot(session, capacity=5, booked=3)

    response = await put_slot(admin_client, slot, capacity=2)

    assert get_error(response) == (422, "capacity_below_booked")


async def test_higher_capacity_frees_seats(admin_client, session):
    slot = await create_visit_slot(session, capacity=3, booked=3)

    response = await put_slot(admin_client, slot, capacity=5)

    assert response.json()["freeSeatCount"] == 2


async def test_new_meeting_point_notifies_the_booked_members(admin_client, session):
    slot = await create_visit_slot(session)
    visit = await create_visit(session, slot_id=slot.id)

    await put_slot(admin_client, slot, meetingPoint="Gate 5")

    assert await list_notifications(session) == [(visit.member_id, "visit_reminder", visit.id)]


async def test_slot_cancellation_notifies_only_the_booked_members(admin_client, session):
    visit = await create_visit(session)
    await create_visit(session, slot_id=visit.slot_id, status="cancelled")

    await admin_client.post(f"/admin/visit-slots/{visit.slot_id}/cancel")

    assert await list_notifications(session) == [(visit.member_id, "visit_cancelled", visit.id)]


async def test_slot_cancellation_cancels_its_visits(admin_client, client, session, member):
    visit = await create_visit(session, member_id=member.id)

    await admin_client.post(f"/admin/visit-slots/{visit.slot_id}/cancel")

    body = (await client.get(f"/visits/{visit.id}")).json()
    assert (body["status"], body["isSlotCancelled"]) == ("cancelled", True)


async def test_second_slot_cancellation_is_a_conflict(admin_client, session):
    slot = await create_visit_slot(session)
    await admin_client.post(f"/admin/visit-slots/{slot.id}/cancel")

    response = await admin_client.post(f"/admin/visit-slots/{slot.id}/cancel")

    assert get_error(response) == (409, "slot_cancelled")


async def test_attendee_names_the_client_and_the_member(admin_client, session):
    member = await create_member(session, full_name="Nour Salem")
    lead = await create_lead(session, owner_id=member.id, name="Mona Adel")
    visit = await create_visit(session, member_id=member.id, lead_id=lead.id)
    await create_visit(session)

    response = await admin_client.get(f"/admin/visit-slots/{visit.slot_id}/attendees")

    names = [(item["clientName"], item["memberName"]) for item in response.json()["items"]]
    assert names == [("Mona Adel", "Nour Salem")]


async def test_started_visit_can_be_marked_done(admin_client, session):
    slot = await create_visit_slot(session, hours_until_start=-1)
    visit = await create_visit(session, slot_id=slot.id)

    await admin_client.post(f"/admin/visits/{visit.id}/done")

    await session.refresh(visit)
    assert visit.status == "done"


@pytest.mark.parametrize(
    ("hours_until_start", "status", "expected_code"),
    [
        (1, "booked", "visit_not_started"),
        (-1, "done", "visit_not_booked"),
        (-1, "cancelled", "visit_not_booked"),
    ],
)
async def test_only_a_started_booked_visit_can_be_marked_done(
    admin_client, session, hours_until_start, status, expected_code
):
    slot = await create_visit_slot(session, hours_until_start=hours_until_start)
    visit = await create_visit(session, slot_id=slot.id, status=status)

    response = await admin_client.post(f"/admin/visits/{visit.id}/done")

    assert get_error(response) == (409, expected_code)


async def test_slot_changes_are_audited(admin_client, session, post_slots):
    slot_url = f"/admin/visit-slots/{(await post_slots()).json()[0]['id']}"
    await admin_client.put(slot_url, json={"capacity": 8, "meetingPoint": "Gate 2"})
    await admin_client.post(f"{slot_url}/cancel")

    actions = set(await session.scalars(select(AuditRecord.action)))

    assert actions == {"visit_slot.created", "visit_slot.updated", "visit_slot.cancelled"}
