from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from moftah.catalog.models import Developer
from moftah.core.clock import get_now
from moftah.inventory.models import InventoryRevision, Unit, UnitPriceChange
from moftah.sheets import service
from tests.sheets.files import (
    HEADER,
    build_csv,
    build_numbered_units,
    build_price_list,
    build_xlsx,
)


async def test_members_see_the_synced_units(driver, url_source, client):
    await driver.sync_source(url_source, build_price_list(B204=5_000_000))

    response = await client.get("/units", params={"searchQuery": "b-204"})

    assert [unit["priceEgp"] for unit in response.json()["items"]] == [5_000_000]


async def test_members_see_a_repriced_unit(driver, url_source, client):
    await driver.sync_source(url_source, build_price_list(B204=5_000_000))
    await driver.sync_source(url_source, build_price_list(B204=5_100_000))

    response = await client.get("/units")

    assert [unit["priceEgp"] for unit in response.json()["items"]] == [5_100_000]


async def test_unchanged_sheet_adds_no_revision(driver, url_source, session):
    await driver.sync_source(url_source, build_price_list(A1=5_000_000))

    await driver.sync_source(url_source, build_price_list(A1=5_000_000))

    assert await session.scalar(select(func.count(InventoryRevision.number))) == 1


async def test_run_records_the_count_of_each_change(driver, url_source):
    await driver.sync_source(url_source, build_numbered_units(4))
    content = build_csv(
        HEADER,
        "Lotus Park,A0,120,5000000",
        "Lotus Park,A1,120,5200000",
        "Lotus Park,A2,125,5000000",
        "Lotus Park,B1,120,5000000",
    )

    run = await driver.sync_source(url_source, content)

    kinds = ["new", "repriced", "updated", "unlisted", "unchanged"]
    assert [run[f"{kind}Count"] for kind in kinds] == [1, 1, 1, 1, 1]


async def test_unchanged_unit_is_not_rewritten(driver, url_source):
    await driver.sync_source(url_source, build_price_list(A1=5_000_000, A2=5_000_000))
    expected_unit = await driver.get_unit("A1")

    await driver.sync_source(url_source, build_price_list(A1=5_000_000, A2=5_100_000))

    assert await driver.get_unit("A1") == expected_unit


async def test_price_change_is_recorded_at_the_update_time(driver, url_source, session):
    await driver.sync_source(url_source, build_price_list(A1=5_000_000))

    await driver.sync_source(url_source, build_price_list(A1=5_200_000))

    change = (await session.scalars(select(UnitPriceChange))).one()
    unit = await driver.get_unit("A1")
    assert (change.previous_price_egp, change.price_egp) == (5_000_000, 5_200_000)
    assert change.changed_at == unit.updated_at > unit.created_at


async def test_missing_unit_is_unlisted(driver, url_source):
    await driver.sync_source(url_source, build_price_list(A1=5_000_000, A2=5_000_000))

    await driver.sync_source(url_source, build_price_list(A1=5_000_000))

    assert await driver.get_listed_prices() == {"A1": 5_000_000}


async def test_relisted_unit_keeps_its_id(driver, url_source):
    await driver.sync_source(url_source, build_numbered_units(2))
    expected_id = (await driver.get_unit("A1")).id
    await driver.sync_source(url_source, build_numbered_units(1))

    await driver.sync_source(url_source, build_numbered_units(2))

    unit = await driver.get_unit("A1")
    assert (unit.id, unit.is_listed) == (expected_id, True)


async def test_unit_with_a_row_error_is_unlisted(driver, url_source):
    await driver.sync_source(url_source, build_price_list(A1=5_000_000, A2=5_000_000))

    await driver.sync_source(url_source, build_price_list(A1=5_000_000, A2="On request"))

    assert await driver.get_listed_prices() == {"A1": 5_000_000}


async def test_sync_does_not_free_a_unit_that_a_deal_holds(driver, url_source, session):
    await driver.sync_source(url_source, build_price_list(A1=5_000_000))
    await session.execute(update(Unit).values(hold_status="reserved"))

    await driver.sync_source(url_source, build_price_list(A1=5_100_000))

    assert (await driver.get_unit("A1")).status == "reserved"


async def test_unit_belongs_to_the_source_that_listed_it_last(driver, create_url_source):
    first_source = await create_url_source()
    await driver.sync_source(first_source, build_numbered_units(2))
    await driver.sync_source(await create_url_source(), build_price_list(A1=5_000_000))

    await driver.sync_source(first_source, build_price_list(A0=5_000_000))

    assert set(await driver.get_listed_prices()) == {"A0", "A1"}


async def test_relative_delivery_date_moves_without_an_update(driver, url_source, session):
    content = build_csv(f"{HEADER},Delivery", "Lotus Park,A1,120,5000000,4 Years")
    await driver.sync_source(url_source, content)
    await session.execute(update(Unit).values(delivery_date=Unit.delivery_date - 31))
    previous_unit = await driver.get_unit("A1")

    await driver.sync_source(url_source, content)

    unit = await driver.get_unit("A1")
    assert unit.delivery_date > previous_unit.delivery_date
    assert unit.updated_at == previous_unit.updated_at


async def test_renamed_project_keeps_its_units(driver, url_source, project, session):
    await driver.sync_source(url_source, build_numbered_units(1))
    project.name = "Lotus Park Residence"
    await session.flush()

    run = await driver.sync_source(url_source, build_numbered_units(1))

    assert (run["status"], run["unchangedCount"]) == ("applied", 1)


async def test_identical_content_advances_only_the_sync_time(driver, url_source):
    await driver.sync_source(url_source, build_numbered_units(1))
    previous_source = await driver.get_source(url_source)

    await driver.sync_source(url_source, build_numbered_units(1))

    source = await driver.get_source(url_source)
    assert source["lastSyncedAt"] > previous_source["lastSyncedAt"]
    assert source["contentChangedAt"] == previous_source["contentChangedAt"]


async def test_changed_content_advances_the_change_time(driver, url_source):
    await driver.sync_source(url_source, build_numbered_units(1))

    await driver.sync_source(url_source, build_numbered_units(2))

    source = await driver.get_source(url_source)
    assert source["contentChangedAt"] == source["lastSyncedAt"]


async def test_developer_has_the_sync_time_of_its_oldest_source(
    driver, url_source, upload_source, session
):
    upload_source.last_synced_at = get_now() - timedelta(days=3)
    await session.flush()

    await driver.sync_source(url_source, build_numbered_units(1))

    assert await session.scalar(select(Developer.last_synced_at)) == upload_source.last_synced_at


@pytest.mark.parametrize(
    ("content", "status_code", "expected_code"),
    [(b"", 500, "fetch_failed"), (b"<html>Sign in</html>", 200, "unreadable_file")],
)
async def test_failed_run_keeps_the_previous_data(
    driver, url_source, content, status_code, expected_code
):
    await driver.sync_source(url_source, build_price_list(A1=5_000_000))

    run = await driver.sync_source(url_source, content, status_code=status_code)

    assert (run["status"], run["errorCode"]) == ("failed", expected_code)
    assert await driver.get_listed_prices() == {"A1": 5_000_000}


async def test_crash_after_the_writes_rolls_them_back(driver, url_source, monkeypatch):
    await driver.sync_source(url_source, build_price_list(A1=5_000_000))

    async def raise_error(*_):
        raise RuntimeError("simulated crash")

    monkeypatch.setattr(service, "update_developer_sync_time", raise_error)
    run = await driver.sync_source(url_source, build_price_list(A2=5_000_000))

    assert run["errorCode"] == "internal_error"
    assert await driver.get_listed_prices() == {"A1": 5_000_000}


async def test_sparse_workbook_that_needs_gigabytes_fails_its_run(driver, url_source):
    content = build_xlsx({"Units": [HEADER.split(",")]}, extra_cells=["CL1048576"])

    run = await driver.sync_source(url_source, content)

    assert (run["status"], run["errorCode"]) == ("failed", "too_large")


@pytest.mark.parametrize(
    ("previous_count", "next_count", "expected_reasons"),
    [(20, 9, ["most_units_unlisted"]), (20, 10, []), (19, 1, []), (1, 0, ["no_units"])],
)
async def test_large_unlisting_waits_for_review(
    driver, url_source, previous_count, next_count, expected_reasons
):
    await driver.sync_source(url_source, build_numbered_units(previous_count))

    run = await driver.sync_source(url_source, build_numbered_units(next_count))

    assert run["reviewReasons"] == expected_reasons


@pytest.mark.parametrize(
    ("price_egp", "expected_status", "expected_price_egp"),
    [
        (6_000_000, "applied", 6_000_000),
        (6_000_001, "needs_review", 4_000_000),
        (1_999_999, "needs_review", 4_000_000),
    ],
)
async def test_large_median_change_waits_for_review(
    driver, url_source, price_egp, expected_status, expected_price_egp
):
    await driver.sync_source(url_source, build_price_list(A1=4_000_000))

    run = await driver.sync_source(url_source, build_price_list(A1=price_egp))

    assert run["status"] == expected_status
    assert await driver.get_listed_prices() == {"A1": expected_price_egp}


async def test_confirmation_applies_the_reviewed_download(driver, url_source):
    await driver.sync_source(url_source, build_price_list(A1=4_000_000))
    run = await driver.sync_source(url_source, build_price_list(A1=9_000_000))

    await driver.confirm_run(run)

    assert await driver.get_listed_prices() == {"A1": 9_000_000}


async def test_newer_run_supersedes_a_waiting_run(driver, url_source):
    waiting_run = await driver.sync_source(url_source, build_numbered_units(0))

    await driver.sync_source(url_source, build_numbered_units(1))

    assert (await driver.get_run(waiting_run))["status"] == "superseded"
