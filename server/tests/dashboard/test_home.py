from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.factories.catalog import create_project
from tests.factories.cils import create_cil
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.leads import create_lead
from tests.factories.notifications import create_notification
from tests.factories.visits import create_visit, create_visit_slot

# Summer time begins on 30 April 2027, so that Cairo day lasts 23 hours.
DAY_START = datetime(2027, 4, 29, 22, tzinfo=UTC)
DAY_END = datetime(2027, 4, 30, 21, tzinfo=UTC)
MINUTE = timedelta(minutes=1)


@pytest.fixture(autouse=True)
def fixed_date():
    with time_machine.travel(DAY_START + timedelta(hours=10)):
        yield


async def get_home(client):
    return (await client.get("/home")).raise_for_status().json()


async def test_home_shows_nothing_of_other_members(session, client):
    lead = await create_lead(session, follow_up_at=DAY_START)
    slot = await create_visit_slot(session, hours_until_start=1)
    await create_visit(session, slot_id=slot.id)
    await create_cil(session)
    await create_deal(session, stage="reservation")
    await create_notification(session, member_id=lead.owner_id)

    assert await get_home(client) == {
        "hotLaunches": [],
        "openLeadCount": 0,
        "activeDealCount": 0,
        "pendingPayoutEgp": 0,
        "invoicedPayoutEgp": 0,
        "visits": [],
        "followUps": [],
        "dueFollowUpCount": 0,
        "recentUpdates": [],
        "milestones": {"hasLead": False, "hasCil": False, "hasQuote": False, "hasDeal": False},
    }


async def test_launches_are_listed_newest_first(session, client):
    await create_project(session, name="Older", is_hot_launch=True, launched_at=DAY_START - MINUTE)
    await create_project(session, name="Newer", is_hot_launch=True, launched_at=DAY_START)
    await create_project(session, name="Not a launch")

    home = await get_home(client)

    assert [project["name"] for project in home["hotLaunches"]] == ["Newer", "Older"]


async def test_open_lead_count_excludes_lost_and_converted_leads(session, member, client):
    for status in ("new", "contacted", "qualified", "lost", "converted"):
        await create_lead(session, owner_id=member.id, status=status)

    assert (await get_home(client))["openLeadCount"] == 3


async def test_active_deal_count_excludes_closed_and_cancelled_deals(session, member, client):
    for stage in ("eoi", "reservation", "contract", "closed", "cancelled"):
        await create_deal(session, owner_id=member.id, stage=stage)

    assert (await get_home(client))["activeDealCount"] == 3


async def test_pending_payout_is_the_own_share_of_expected_and_invoiced(session, member, client):
    for payout_status in ("expected", "invoiced", "paid"):
        deal = await create_deal(
            session,
            owner_id=member.id,
            stage="contract",
            payout_status=payout_status,
            sale_price_egp=5_000_000,
        )
        await create_deal_split(session, deal_id=deal.id, share_pct=40)

    home = await get_home(client)

    assert (home["pendingPayoutEgp"], home["invoicedPayoutEgp"]) == (150_000, 75_000)


async def test_visits_are_those_of_the_cairo_calendar_day(session, member, client):
    for starts_at in (DAY_START - MINUTE, DAY_START, DAY_END - MINUTE, DAY_END):
        slot = await create_visit_slot(session, starts_at=starts_at)
        await create_visit(session, member_id=member.id, slot_id=slot.id)

    start_times = [visit["startsAt"] for visit in (await get_home(client))["visits"]]

    assert start_times == ["2027-04-29T22:00:00Z", "2027-04-30T20:59:00Z"]


async def test_cancelled_visit_is_omitted(session, member, client):
    slot = await create_visit_slot(session, hours_until_start=1)
    await create_visit(session, member_id=member.id, slot_id=slot.id, status="cancelled")

    assert (await get_home(client))["visits"] == []


async def test_follow_ups_are_those_due_today_or_overdue(session, member, client):
    due_times = {"Overdue": DAY_START - MINUTE, "Today": DAY_END - MINUTE, "Tomorrow": DAY_END}
    for name, follow_up_at in due_times.items():
        await create_lead(session, owner_id=member.id, name=name, follow_up_at=follow_up_at)

    home = await get_home(client)

    assert [follow_up["leadName"] for follow_up in home["followUps"]] == ["Overdue", "Today"]


@pytest.fixture
async def six_due_follow_ups(session, member):
    for days_overdue in range(6):
        due_at = DAY_START - timedelta(days=days_overdue)
        await create_lead(session, owner_id=member.id, name=str(days_overdue), follow_up_at=due_at)


async def test_old_follow_ups_do_not_hide_recent_ones(client, six_due_follow_ups):
    home = await get_home(client)

    assert [follow_up["leadName"] for follow_up in home["followUps"]] == ["3", "2", "1", "0"]


async def test_follow_ups_that_are_not_listed_are_counted(client, six_due_follow_ups):
    assert (await get_home(client))["dueFollowUpCount"] == 6
