import asyncio

from moftah.sheets.limits import MAX_FILE_BYTES
from tests.factories.catalog import create_project
from tests.sheets.files import HEADER, build_csv, build_numbered_units, build_price_list
from tests.support.api import get_error

TWO_PRICES = build_csv(f"{HEADER},Final Price", "Lotus Park,A1,120,4000000,5200000")
TWO_PROJECTS = build_csv(HEADER, "Lotus Park,A1,120,5000000", "LP East,E1,120,6000000")


async def test_upload_changes_nothing_before_confirmation(driver, upload_source):
    run = await driver.upload_file(upload_source, build_numbered_units(1))

    assert (run["status"], run["canConfirm"]) == ("needs_review", True)
    assert await driver.get_listed_prices() == {}


async def test_preview_lists_the_changes(driver, upload_source):
    content = build_price_list(A1=4_800_000, A2=4_350_000)
    await driver.confirm_run(await driver.upload_file(upload_source, content))

    run = await driver.upload_file(upload_source, build_price_list(A1=5_000_000, A3=7_200_000))

    assert [tuple(change.values()) for change in run["report"]["changes"]] == [
        ("new", "A3", "Lotus Park", None, 7_200_000, None),
        ("repriced", "A1", "Lotus Park", 4_800_000, 5_000_000, 4.2),
        ("unlisted", "A2", "Lotus Park", 4_350_000, None, None),
    ]


async def test_discarded_run_cannot_be_confirmed(driver, upload_source, admin_client):
    run = await driver.upload_file(upload_source, build_numbered_units(1))
    await admin_client.post(f"/admin/sheet-runs/{run['id']}/discard")

    response = await admin_client.post(f"/admin/sheet-runs/{run['id']}/confirm")

    assert get_error(response) == (409, "sheet_run_not_waiting")


async def test_one_of_two_concurrent_confirmations_succeeds(driver, upload_source, admin_client):
    run = await driver.upload_file(upload_source, build_numbered_units(1))
    path = f"/admin/sheet-runs/{run['id']}/confirm"

    responses = await asyncio.gather(admin_client.post(path), admin_client.post(path))

    assert sorted(response.status_code for response in responses) == [202, 409]


async def test_ambiguous_price_offers_its_candidates(driver, upload_source):
    run = await driver.upload_file(upload_source, TWO_PRICES)

    [column] = [column for column in run["report"]["layouts"][0]["columns"] if column["problem"]]
    assert (column["field"], column["candidates"]) == ("price", ["Price", "Final Price"])


async def test_run_with_unresolved_columns_cannot_be_confirmed(driver, upload_source, admin_client):
    run = await driver.upload_file(upload_source, TWO_PRICES)

    response = await admin_client.post(f"/admin/sheet-runs/{run['id']}/confirm")

    assert get_error(response) == (409, "sheet_columns_unresolved")


async def test_column_choice_follows_its_header_in_later_runs(driver, url_source):
    await driver.sync_source(url_source, TWO_PRICES)
    preview = await driver.update_mapping(url_source, columns={"price": "Final Price"})
    await driver.confirm_run(preview)

    content = build_csv(f"FINAL PRICE,{HEADER}", "5300000,Lotus Park,A1,120,4000000")
    await driver.sync_source(url_source, content)

    assert await driver.get_listed_prices() == {"A1": 5_300_000}


async def test_next_sync_does_not_apply_a_discarded_column_choice(driver, url_source, admin_client):
    await driver.sync_source(url_source, build_price_list(A1=5_200_000))
    await driver.sync_source(url_source, TWO_PRICES)
    preview = await driver.update_mapping(url_source, columns={"price": "Price"})
    await admin_client.post(f"/admin/sheet-runs/{preview['id']}/discard")

    await driver.sync_source(url_source, TWO_PRICES)

    assert await driver.get_listed_prices() == {"A1": 5_200_000}


async def test_unknown_project_waits_while_the_others_import(driver, url_source):
    run = await driver.sync_source(url_source, TWO_PROJECTS)

    assert run["report"]["unknownProjects"] == [{"value": "LP East", "rowCount": 1}]
    assert await driver.get_listed_prices() == {"A1": 5_000_000}


async def test_mapped_project_name_imports_its_units(driver, url_source, project):
    await driver.sync_source(url_source, TWO_PROJECTS)
    await driver.update_mapping(url_source, projects={"LP East": str(project.id)})

    await driver.confirm_run(await driver.sync_source(url_source, TWO_PROJECTS))

    assert (await driver.get_unit("E1")).project_id == project.id


async def test_skipped_project_name_is_not_reported(driver, upload_source):
    await driver.upload_file(upload_source, TWO_PROJECTS)

    run = await driver.update_mapping(upload_source, projects={"LP East": None})

    assert (run["unitCount"], run["unknownValueCount"]) == (1, 0)


async def test_project_is_created_for_an_unknown_name(driver, upload_source, admin_client):
    await driver.upload_file(upload_source, TWO_PROJECTS)
    body = {"sheetValue": "LP East", "name": "Lotus East", "city": "Cairo", "commissionRate": 3}

    run = await driver.finish_run(
        await admin_client.post(f"/admin/sheet-sources/{upload_source.id}/projects", json=body)
    )

    project_names = [change["projectName"] for change in run["report"]["changes"]]
    assert project_names == ["Lotus East", "Lotus Park"]


async def test_project_of_another_developer_cannot_be_mapped(url_source, admin_client, session):
    body = {"projects": {"LP East": str((await create_project(session)).id)}}

    response = await admin_client.patch(f"/admin/sheet-sources/{url_source.id}/mapping", json=body)

    assert response.json()["fieldErrors"][0]["field"] == "projects"


async def test_required_column_cannot_be_left_unread(url_source, admin_client):
    body = {"columns": {"price": None}}

    response = await admin_client.patch(f"/admin/sheet-sources/{url_source.id}/mapping", json=body)

    assert response.status_code == 422


async def test_unknown_type_and_status_take_their_mapped_values(driver, upload_source):
    content = build_csv(f"{HEADER},Type,Status", "Lotus Park,A1,120,5000000,Sky Suite,EOI")
    await driver.upload_file(upload_source, content)

    run = await driver.update_mapping(
        upload_source, types={"Sky Suite": "apartment"}, statuses={"EOI": "reserved"}
    )
    await driver.confirm_run(run)

    unit = await driver.get_unit("A1")
    assert (unit.type, unit.type_label, unit.status) == ("apartment", "Sky Suite", "reserved")


async def test_reading_an_upload_again_does_not_make_it_fresh(driver, upload_source, project):
    await driver.confirm_run(await driver.upload_file(upload_source, TWO_PROJECTS))
    expected_time = (await driver.get_source(upload_source))["lastSyncedAt"]

    run = await driver.update_mapping(upload_source, projects={"LP East": str(project.id)})
    await driver.confirm_run(run)

    source = await driver.get_source(upload_source)
    assert (source["listedUnitCount"], source["lastSyncedAt"]) == (2, expected_time)


async def test_url_source_takes_no_upload(driver, url_source):
    response = await driver.post_file(url_source, build_numbered_units(1))

    assert get_error(response) == (409, "sheet_source_has_url")


async def test_upload_over_the_size_limit_is_refused(driver, upload_source):
    response = await driver.post_file(upload_source, bytes(MAX_FILE_BYTES + 100_000))

    assert response.status_code == 413
