import asyncio
from collections import Counter

import pytest
from sqlalchemy import func, select

from moftah.core.clock import get_now
from moftah.visits.erasure import erase_member_data
from moftah.visits.models import Visit
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.factories.visits import create_visit, create_visit_slot
from tests.support.api import get_error, list_item_ids

CLOSED_SLOTS = {
    "slot_full": {"capacity": 2, "booked": 2},
    "slot_started": {"hours_until_start": -1},
    "slot_cancelled": {"cancelled_at": get_now()},
}


async def post_visit(client, *, slot_id, lead_id):
    return await client.post("/visits", json={"slotId": str(slot_id), "leadId": str(lead_id)})


async def create_own_visit(session, member, *, hours_until_start, **overrides):
    slot = await create_visit_slot(session, hours_until_start=hours_until_start)
    return await create_visit(session, member_id=member.id, slot_id=slot.id, **overrides)


async def test_open_slots_of_the_project_are_listed_soonest_first(client, session):
    later_slot = await create_visit_slot(session, hours_until_start=48)
    project_id = later_slot.project_id
    earlier_slot = await create_visit_slot(session, project_id=project_id, hours_until_start=5)
    await create_visit_slot(session)

    slot_ids = await list_item_ids(client, f"/projects/{project_id}/visit-slots")

    assert slot_ids == [str(earlier_slot.id), str(later_slot.id)]


@pytest.mark.parametrize("slot_fields", CLOSED_SLOTS.values(), ids=CLOSED_SLOTS)
async def test_closed_slot_is_hidden(client, session, slot_fields):
    slot = await create_visit_slot(session, **slot_fields)

    assert await list_item_ids(client, f"/projects/{slot.project_id}/visit-slots") == []


@pytest.mark.parametrize("expected_code", CLOSED_SLOTS)
async def test_booking_a_closed_slot_is_a_conflict(client, session, member, expected_code):
    slot = await create_visit_slot(session, **CLOSED_SLOTS[expected_code])
    lead = await create_lead(session, owner_id=member.id)

    response = await post_visit(client, slot_id=slot.id, lead_id=lead.id)

    assert get_error(response) == (409, expected_code)


async def test_booking_takes_one_seat(client, session, member):
    slot = await create_visit_slot(session, capacity=5)
    lead = await create_lead(session, owner_id=member.id)

    await post_visit(client, slot_id=slot.id, lead_id=lead.id)

    await session.refresh(slot)
    assert slot.free_seat_count == 4


async def test_lead_books_a_slot_once(client, session, member):
    visit = await create_visit(session, member_id=member.id)

    response = await post_visit(client, slot_id=visit.slot_id, lead_id=visit.lead_id)

    assert get_error(response) == (409, "visit_already_booked")


async def test_lead_can_book_the_slot_again_after_a_cancellation(client, session, member):
    visit = await create_visit(session, member_id=member.id, status="cancelled")

    response = await post_visit(client, slot_id=visit.slot_id, lead_id=visit.lead_id)

    assert response.status_code == 201


async def test_booking_for_the_lead_of_another_member_is_not_found(client, session):
    slot = await create_visit_slot(session)
    lead = await create_lead(session)

    response = await post_visit(client, slot_id=slot.id, lead_id=lead.id)

    assert response.status_code == 404


async def test_50_concurrent_bookings_of_the_last_seat_create_one_visit(client, session, member):
    slot = await create_visit_slot(session, capacity=3, booked=2)
    leads = [await create_lead(session, owner_id=member.id) for _ in range(50)]

    responses = await asyncio.gather(
        *(post_visit(client, slot_id=slot.id, lead_id=lead.id) for lead in leads)
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    assert await session.scalar(select(func.count(Visit.id))) == 1


async def test_concurrent_cancellations_free_one_seat(client, session, member):
    slot = await create_visit_slot(session, capacity=5, booked=4)
    visit = await create_visit(session, member_id=member.id, slot_id=slot.id)

    await asyncio.gather(*(client.post(f"/visits/{visit.id}/cancel") for _ in range(5)))

    await session.refresh(slot)
    assert slot.free_seat_count == 1


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
async def test_visit_of_another_member_is_not_found(client, session, method, suffix):
    visit = await create_visit(session)

    response = await client.request(method, f"/visits/{visit.id}{suffix}")

    assert response.status_code == 404


async def test_upcoming_list_has_the_own_booked_visits_soonest_first(client, session, member):
    later_visit = await create_own_visit(session, member, hours_until_start=48)
    earlier_visit = await create_own_visit(session, member, hours_until_start=1)
    await create_own_visit(session, member, hours_until_start=5, status="cancelled")
    await create_own_visit(session, member, hours_until_start=-1)
    await create_visit(session)

    assert await list_item_ids(client, "/visits") == [str(earlier_visit.id), str(later_visit.id)]


async def test_past_list_has_cancelled_and_started_visits_latest_first(client, session, member):
    started = await create_own_visit(session, member, hours_until_start=-1)
    cancelled = await create_own_visit(session, member, hours_until_start=5, status="cancelled")
    await create_own_visit(session, member, hours_until_start=48)

    assert await list_item_ids(client, "/visits", period="past") == [
        str(cancelled.id),
        str(started.id),
    ]


async def test_visit_hides_the_phone_of_a_reassigned_lead(client, session, member):
    lead = await create_lead(session, owner_id=(await create_member(session)).id)
    visit = await create_own_visit(session, member, hours_until_start=-48, lead_id=lead.id)

    response = await client.get(f"/visits/{visit.id}")

    assert response.json()["clientPhone"] is None


@pytest.mark.parametrize(
    ("hours_until_start", "status", "expected"),
    [(5, "booked", True), (5, "cancelled", False), (-5, "booked", False)],
)
async def test_only_a_booked_future_visit_is_upcoming(
    client, session, member, hours_until_start, status, expected
):
    visit = await create_own_visit(
        session, member, hours_until_start=hours_until_start, status=status
    )

    assert (str(visit.id) in await list_item_ids(client, "/visits")) is expected


async def test_erasure_frees_only_the_seats_of_the_member(session, member):
    slot = await create_visit_slot(session)
    await create_visit(session, member_id=member.id, slot_id=slot.id)
    await create_visit(session, member_id=member.id, slot_id=slot.id)
    await create_visit(session, slot_id=slot.id)

    await erase_member_data(session, member_id=member.id)

    await session.refresh(slot)
    assert slot.booked == 1
