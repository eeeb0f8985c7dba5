import asyncio
from datetime import datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from moftah.alerts.jobs import send_unit_alerts
from moftah.core.clock import CAIRO
from moftah.outbox.models import OutboxMessage
from tests.factories.alerts import create_released_unit, create_saved_search
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.sheets.files import HEADER, build_csv, build_price_list
from tests.support.notified_members import list_notified_member_ids
from tests.support.statements import record_statements

NOON = datetime(2027, 3, 1, 12, tzinfo=CAIRO)


@pytest.fixture
async def saved_search(session, lead):
    await create_saved_search(session, lead_id=lead.id, price_max=6_000_000)


@pytest.fixture
async def clock(session, lead, run_alert_job):
    """A clock at NOON, just after the lead's alert of the day."""
    with time_machine.travel(NOON.timestamp()) as traveller:
        await create_saved_search(session, lead_id=lead.id, price_max=6_000_000)
        await create_released_unit(session)
        assert len(await run_alert_job()) == 1
        yield traveller


async def test_new_and_cheaper_units_make_one_alert(sync_sheet, saved_search, run_alert_job):
    await sync_sheet(build_price_list(A1=4_800_000, A2=5_200_000, B1=5_500_000, B2=6_000_001))

    (alert,) = await run_alert_job()

    assert alert.body["en"] == "2 new or cheaper units, from EGP 4,800,000."


async def test_first_import_makes_no_alert(saved_search, sync_sheet, run_alert_job):
    assert await run_alert_job() == []


async def test_only_units_added_after_the_first_import_are_new(sync_sheet, client):
    await sync_sheet(build_price_list(A1=5_000_000, B1=5_500_000))

    units = (await client.get("/units")).json()["items"]

    assert {unit["code"]: unit["isNew"] for unit in units} == {"A1": False, "B1": True}


async def test_unit_that_becomes_available_is_reported(sync_sheet, saved_search, run_alert_job):
    await sync_sheet(build_csv(f"{HEADER},Status", "Lotus Park,A1,120,5000000,Reserved"))
    await sync_sheet(build_csv(f"{HEADER},Status", "Lotus Park,A1,120,5000000,Available"))

    (alert,) = await run_alert_job()

    assert alert.body["en"] == "1 new or cheaper unit, at EGP 5,000,000."


async def test_import_that_commits_after_a_run_is_reported_by_the_next(
    job_context, saved_search, run_alert_job
):
    async with job_context.session_factory.begin() as import_session:
        await create_released_unit(import_session)
        await run_alert_job()

    assert len(await run_alert_job()) == 1


async def test_concurrent_workers_send_one_alert(job_context, session, member, saved_search):
    await create_released_unit(session)

    await asyncio.gather(*(send_unit_alerts(job_context) for _ in range(3)))

    assert await list_notified_member_ids(session, "lead_matches_found") == [member.id]


@pytest.mark.parametrize("hours", [1, 20])
async def test_second_alert_is_not_sent_before_the_next_morning(
    session, clock, run_alert_job, hours
):
    await create_released_unit(session)

    clock.shift(timedelta(hours=hours))

    assert await run_alert_job() == []


async def test_deferred_matches_are_reported_the_next_morning(session, clock, run_alert_job):
    await create_released_unit(session, price_egp=5_500_000)
    await run_alert_job()

    clock.shift(timedelta(hours=21))
    (alert,) = await run_alert_job()

    assert alert.body["en"] == "1 new or cheaper unit, at EGP 5,500,000."


async def test_deferred_match_that_was_sold_is_not_reported(session, clock, run_alert_job):
    unit = await create_released_unit(session)
    await run_alert_job()
    unit.sheet_status = "sold"
    await session.flush()

    clock.shift(timedelta(days=1))

    assert await run_alert_job() == []


async def test_reported_match_is_not_repeated_the_next_day(clock, run_alert_job):
    clock.shift(timedelta(days=1))

    assert await run_alert_job() == []


@pytest.mark.parametrize("status", ["lost", "converted"])
async def test_closed_lead_gets_no_alert(session, lead, saved_search, run_alert_job, status):
    lead.status = status
    await create_released_unit(session)

    assert await run_alert_job() == []


async def test_reassigned_lead_alerts_neither_member(session, lead, saved_search, run_alert_job):
    lead.owner_id = (await create_member(session)).id
    await create_released_unit(session)

    assert await run_alert_job() == []


async def test_alert_is_pushed_to_a_registered_phone(
    client, session, member, saved_search, run_alert_job
):
    await client.put("/push/device", json={"platform": "ios", "token": "device-token"})
    member.push_opt_in = True
    await create_released_unit(session)

    (alert,) = await run_alert_job()

    payloads = await session.scalars(select(OutboxMessage.payload))
    assert list(payloads) == [{"notification_id": str(alert.id)}]


async def count_job_statements(job_context, session, *, search_count):
    for _ in range(search_count):
        await create_saved_search(session, lead_id=(await create_lead(session)).id)
    await create_released_unit(session)
    with record_statements() as statements:
        await send_unit_alerts(job_context)
    return len(statements)


async def test_statement_count_does_not_grow_with_the_saved_searches(job_context, session):
    expected = await count_job_statements(job_context, session, search_count=1)

    assert 0 < await count_job_statements(job_context, session, search_count=25) == expected
