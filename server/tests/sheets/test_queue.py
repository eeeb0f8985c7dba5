import asyncio
from datetime import timedelta

import httpx
import pytest

from moftah.core.clock import get_now
from moftah.sheets.jobs import MAX_CONCURRENT_RUNS, delete_old_sheet_runs
from moftah.sheets.models import SheetRun
from tests.factories.base import insert_record
from tests.sheets.files import build_numbered_units
from tests.support.waiting import wait_until


def serve_sheet(_):
    return httpx.Response(200, content=build_numbered_units(1))


async def create_run(session, source, **overrides):
    """Insert a run and advance the source's due time, as queue_run does."""
    source.next_sync_at = get_now() + timedelta(minutes=30)
    defaults = {"source_id": source.id, "trigger": "schedule", "status": "running"}
    return await insert_record(session, SheetRun(**defaults | overrides))


async def wait_until_synced(driver, source):
    async def get_synced_source():
        details = await driver.get_source(source)
        return details if details["lastSyncedAt"] else None

    return await wait_until(get_synced_source)


async def test_due_source_is_synced_and_due_again_in_30_minutes(driver, url_source, session):
    start_time = get_now()

    await driver.run_worker(serve_sheet)

    await session.refresh(url_source)
    assert start_time < url_source.next_sync_at - timedelta(minutes=30) < url_source.last_synced_at


async def test_source_that_is_not_due_is_not_synced(driver, create_url_source):
    source = await create_url_source(next_sync_at=get_now() + timedelta(minutes=5))

    await driver.run_worker(serve_sheet)

    assert await driver.list_runs(source) == []


async def test_two_workers_sync_a_source_once(driver, url_source):
    await asyncio.gather(driver.run_worker(serve_sheet), driver.run_worker(serve_sheet))

    assert [run["status"] for run in await driver.list_runs(url_source)] == ["applied"]


async def test_slow_host_with_many_sources_delays_no_other_host(driver, create_url_source):
    for _ in range(MAX_CONCURRENT_RUNS):
        await create_url_source("slow.example.com")
    fast_source = await create_url_source("fast.example.com")
    slow_host_released = asyncio.Event()

    async def handle_request(request):
        if request.url.host == "fast.example.com":
            return serve_sheet(request)
        await slow_host_released.wait()
        return httpx.Response(504)

    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(driver.run_worker(handle_request))
        source = await wait_until_synced(driver, fast_source)
        slow_host_released.set()

    assert source["listedUnitCount"] == 1


@pytest.mark.parametrize(
    ("lease_seconds", "attempt_count", "expected_status"),
    [(-1, 1, "applied"), (600, 1, "running"), (-1, 3, "failed")],
)
async def test_run_is_retried_after_its_lease_expires(
    driver, url_source, session, lease_seconds, attempt_count, expected_status
):
    expiry_time = get_now() + timedelta(seconds=lease_seconds)
    await create_run(session, url_source, lease_expires_at=expiry_time, attempt_count=attempt_count)

    await driver.run_worker(serve_sheet)

    assert [run["status"] for run in await driver.list_runs(url_source)] == [expected_status]


async def test_source_retired_during_its_download_lists_no_units(driver, url_source, admin_client):
    async def handle_request(request):
        await admin_client.post(f"/admin/sheet-sources/{url_source.id}/retire")
        return serve_sheet(request)

    await driver.run_worker(handle_request)

    assert await driver.get_listed_prices() == {}


async def test_only_old_scheduled_runs_are_deleted(driver, url_source, session, job_context):
    old_time = get_now() - timedelta(days=91)
    await create_run(session, url_source, status="applied", created_at=old_time)
    await create_run(session, url_source, status="applied", created_at=old_time, trigger="manual")
    await create_run(session, url_source, status="applied")

    await delete_old_sheet_runs(job_context)

    assert [run["trigger"] for run in await driver.list_runs(url_source)] == ["schedule", "manual"]
