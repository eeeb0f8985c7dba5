from datetime import timedelta

import pytest
from sqlalchemy import select

from moftah.audit.models import AuditRecord
from moftah.core.clock import get_now
from tests.sheets.files import HEADER, build_csv, build_numbered_units
from tests.support.api import get_error, list_item_ids


async def post_source(admin_client, project, **overrides):
    body = {"developerId": str(project.developer_id), "name": "Weekly"} | overrides
    return await admin_client.post("/admin/sheet-sources", json=body)


async def test_new_url_source_has_a_queued_run(admin_client, project):
    response = await post_source(admin_client, project, url="https://sheets.example.com/a.csv")

    assert response.json()["latestRun"]["status"] == "queued"


async def test_url_must_use_http(admin_client, project):
    response = await post_source(admin_client, project, url="ftp://sheets.example.com/a.csv")

    assert response.json()["fieldErrors"][0]["field"] == "url"


async def test_audit_record_omits_the_share_link(admin_client, project, session):
    await post_source(admin_client, project, url="https://sheets.example.com/private-token")

    record = (await session.scalars(select(AuditRecord))).one()
    assert record.details == {"name": "Weekly", "host": "sheets.example.com", "projectId": None}


async def test_source_project_applies_to_rows_without_one(
    driver, admin_client, url_source, project
):
    body = {"name": "Weekly", "url": url_source.url, "projectId": str(project.id)}
    await admin_client.put(f"/admin/sheet-sources/{url_source.id}", json=body)

    await driver.sync_source(url_source, build_csv("Code,Area,Price", "A1,120,5000000"))

    assert (await driver.get_unit("A1")).project_id == project.id


@pytest.mark.parametrize(
    ("content", "expected_health"),
    [
        (build_numbered_units(1), "healthy"),
        (build_numbered_units(0), "needs_review"),
        (build_csv(HEADER, "Lotus Park,A1,90,900000", "Other,A1,90,900000"), "needs_mapping"),
        (b"%PDF-1.7", "failing"),
    ],
)
async def test_health_follows_the_latest_run(driver, url_source, content, expected_health):
    await driver.sync_source(url_source, content)

    assert (await driver.get_source(url_source))["health"] == expected_health


async def test_list_filters_by_health(admin_client, create_url_source):
    await create_url_source(last_synced_at=get_now() - timedelta(hours=23))
    stale_source = await create_url_source(last_synced_at=get_now() - timedelta(hours=25))

    assert await list_item_ids(admin_client, "/admin/sheet-sources", health="stale") == [
        str(stale_source.id)
    ]


async def test_list_searches_by_name(admin_client, create_url_source):
    await create_url_source(name="Cairo")
    coast_source = await create_url_source(name="North Coast")

    assert await list_item_ids(admin_client, "/admin/sheet-sources", searchQuery="coast") == [
        str(coast_source.id)
    ]


async def test_retiring_a_source_unlists_its_units(driver, admin_client, url_source):
    await driver.sync_source(url_source, build_numbered_units(2))

    await admin_client.post(f"/admin/sheet-sources/{url_source.id}/retire")

    assert await driver.get_listed_prices() == {}


async def test_retired_source_cannot_be_synced(admin_client, create_url_source):
    source = await create_url_source(retired_at=get_now())

    response = await admin_client.post(f"/admin/sheet-sources/{source.id}/sync")

    assert get_error(response) == (409, "sheet_source_retired")


async def test_repeated_sync_request_returns_the_queued_run(admin_client, url_source):
    path = f"/admin/sheet-sources/{url_source.id}/sync"
    expected_id = (await admin_client.post(path)).json()["id"]

    assert (await admin_client.post(path)).json()["id"] == expected_id


async def test_history_lists_the_newest_run_first(driver, url_source):
    await driver.sync_source(url_source, build_numbered_units(1))
    await driver.sync_source(url_source, b"", status_code=404)

    assert [run["status"] for run in await driver.list_runs(url_source)] == ["failed", "applied"]


async def test_member_cannot_list_sources(client):
    assert (await client.get("/admin/sheet-sources")).status_code == 401
