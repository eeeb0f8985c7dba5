"""Fixtures that run imports. Every download goes to a mock transport."""

import pytest

from tests.factories.catalog import create_project
from tests.factories.sheets import create_sheet_source
from tests.sheets.driver import SheetDriver


@pytest.fixture
def driver(admin_client, session, job_context):
    return SheetDriver(admin_client, session, job_context.session_factory)


@pytest.fixture
async def project(session):
    return await create_project(session, name="Lotus Park")


@pytest.fixture
def create_url_source(session, project):
    return lambda host="sheets.example.com", **overrides: create_sheet_source(
        session, developer_id=project.developer_id, url=f"https://{host}/units.csv", **overrides
    )


@pytest.fixture
async def url_source(create_url_source):
    return await create_url_source()


@pytest.fixture
async def upload_source(session, project):
    return await create_sheet_source(session, developer_id=project.developer_id)
