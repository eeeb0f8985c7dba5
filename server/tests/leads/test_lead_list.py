from datetime import datetime, timedelta

import pytest
import time_machine

from moftah.core.clock import CAIRO
from tests.factories.cils import create_approved_cil, create_cil
from tests.factories.leads import create_lead
from tests.support.api import list_item_values


async def get_first_lead(client):
    return (await client.get("/leads")).json()["items"][0]


@pytest.fixture
async def leads(session, member):
    await create_lead(session, owner_id=member.id, name="Mona Adel", phone="+201001234567")
    await create_lead(
        session, owner_id=member.id, name="أحمد علي", phone="+201101234999", status="lost"
    )
    await create_lead(session, owner_id=member.id, name="Khaled", phone="+971507654321")


@pytest.mark.usefixtures("leads")
@pytest.mark.parametrize(
    ("search_query", "expected_name"),
    [
        ("mona a", "Mona Adel"),
        ("احمد على", "أحمد علي"),
        ("01001234567", "Mona Adel"),
        ("0100-123-4567", "Mona Adel"),
        ("+20 0100 123 4567", "Mona Adel"),
        ("00201001234567", "Mona Adel"),
        ("٠١٠٠١٢٣٤٥٦٧", "Mona Adel"),
        ("\u202a+20 100 123 4567\u202c", "Mona Adel"),
        ("0020 100", "Mona Adel"),
        ("+20 0100", "Mona Adel"),
        ("4567", "Mona Adel"),
        ("00971 50", "Khaled"),
        ("050 765 4321", "Khaled"),
    ],
)
async def test_search_matches_any_spelling(client, search_query, expected_name):
    assert await list_item_values(client, "/leads", "name", searchQuery=search_query) == [
        expected_name
    ]


@pytest.mark.usefixtures("leads")
async def test_status_filter_selects_one_status(client):
    assert await list_item_values(client, "/leads", "name", status="lost") == ["أحمد علي"]


@pytest.mark.usefixtures("leads")
async def test_phone_filter_matches_the_whole_number(client):
    assert await list_item_values(client, "/leads", "name", phone="0100 123 4567") == ["Mona Adel"]


@pytest.mark.usefixtures("leads")
async def test_next_page_holds_the_older_leads(client):
    first_page = (await client.get("/leads", params={"limit": 2})).json()

    assert await list_item_values(client, "/leads", "name", cursor=first_page["nextCursor"]) == [
        "Mona Adel"
    ]


@pytest.mark.usefixtures("leads")
async def test_counts_cover_only_the_members_leads(client, session):
    await create_lead(session)

    response = await client.get("/lead-counts")

    assert response.json() == {
        "total": 3,
        "followUpDue": 0,
        "new": 2,
        "contacted": 0,
        "qualified": 0,
        "lost": 1,
        "converted": 0,
    }


@pytest.fixture
async def leads_with_follow_ups(session, member):
    midnight = datetime(2026, 3, 10, tzinfo=CAIRO)
    for name, follow_up_at in [
        ("Overdue", midnight - timedelta(days=3)),
        ("Tonight", midnight - timedelta(seconds=1)),
        ("Tomorrow", midnight),
        ("Without a follow-up", None),
    ]:
        await create_lead(session, owner_id=member.id, name=name, follow_up_at=follow_up_at)
    with time_machine.travel(midnight - timedelta(hours=12)):
        yield


@pytest.mark.usefixtures("leads_with_follow_ups")
async def test_due_filter_lists_follow_ups_until_midnight_in_cairo(client):
    names = await list_item_values(client, "/leads", "name", isFollowUpDue=True)

    assert sorted(names) == ["Overdue", "Tonight"]


@pytest.mark.usefixtures("leads_with_follow_ups")
async def test_counts_include_the_due_follow_ups(client):
    response = await client.get("/lead-counts")

    assert response.json()["followUpDue"] == 2


async def test_list_omits_the_leads_of_other_members(client, session):
    await create_lead(session)

    assert await list_item_values(client, "/leads", "name") == []


@pytest.mark.parametrize(("days_left", "expected"), [(1, True), (0, False)])
async def test_lead_is_protected_until_its_cil_expires(
    client, session, member, days_left, expected
):
    lead = await create_lead(session, owner_id=member.id)
    await create_approved_cil(session, lead_id=lead.id, days_left=days_left)

    assert (await get_first_lead(client))["isProtected"] is expected


async def test_lead_is_not_protected_before_approval(client, session, member):
    lead = await create_lead(session, owner_id=member.id)
    await create_cil(session, lead_id=lead.id)

    assert (await get_first_lead(client))["isProtected"] is False
