import pytest

from tests.sheets.driver import SheetDriver
from tests.support.processes import run_server_process


@pytest.fixture(scope="module")
async def server(settings):
    """A `moftah serve` process that the tests of one module share."""
    async with run_server_process(settings) as server_process:
        yield server_process


@pytest.fixture
def driver(admin_client, session, job_context):
    return SheetDriver(admin_client, session, job_context.session_factory)
