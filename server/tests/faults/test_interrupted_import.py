from contextlib import ExitStack

import pytest
from sqlalchemy import func, select

from moftah.inventory.models import UnitPriceChange
from tests.factories.catalog import create_project
from tests.factories.sheets import create_sheet_source
from tests.sheets.files import build_price_list
from tests.support.database import terminate_connections
from tests.support.locks import hold_lock, wait_until_blocked
from tests.support.processes import SUBPROCESS_APPLICATION_NAME, run_worker_process


@pytest.fixture
async def confirmed_run(session, driver):
    """A queued run that raises the price of unit A1 from 5,000,000 and adds unit A2."""
    project = await create_project(session, name="Lotus Park")
    source = await create_sheet_source(session, developer_id=project.developer_id)
    await driver.confirm_run(await driver.upload_file(source, build_price_list(A1=5_000_000)))
    run = await driver.upload_file(source, build_price_list(A1=5_100_000, A2=6_000_000))
    await driver.client.post(f"/admin/sheet-runs/{run['id']}/confirm")
    return run


@pytest.fixture
def block_import(app):
    """A context in which an import can update units but waits when it inserts one."""
    return lambda: hold_lock(app, "SELECT FROM projects FOR UPDATE")


async def assert_applied_once(driver, run):
    assert (await driver.wait_for_run(run))["status"] == "applied"
    assert await driver.get_listed_prices() == {"A1": 5_100_000, "A2": 6_000_000}
    assert await driver.session.scalar(select(func.count(UnitPriceChange.id))) == 1


async def test_killed_import_changes_no_unit_until_the_next_worker_applies_it(
    settings, session, driver, confirmed_run, block_import
):
    async with block_import():
        with run_worker_process(settings) as worker:
            await wait_until_blocked(session)
            worker.kill_process_group()

    assert await driver.get_listed_prices() == {"A1": 5_000_000}
    with run_worker_process(settings):
        await assert_applied_once(driver, confirmed_run)


async def test_worker_resumes_an_import_that_lost_its_connection(
    settings, session, driver, confirmed_run, block_import
):
    with ExitStack() as stack:
        async with block_import():
            stack.enter_context(run_worker_process(settings))
            await wait_until_blocked(session)
            await terminate_connections(session, SUBPROCESS_APPLICATION_NAME)

        await assert_applied_once(driver, confirmed_run)
