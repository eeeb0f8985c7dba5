import pytest
from sqlalchemy import select

from moftah.alerts.jobs import send_unit_alerts
from moftah.notifications.models import Notification
from tests.factories.catalog import create_project
from tests.factories.leads import create_lead
from tests.factories.sheets import create_sheet_source
from tests.sheets.conftest import SheetDriver
from tests.sheets.files import build_price_list


@pytest.fixture
async def lead(session, member):
    return await create_lead(session, owner_id=member.id, name="Mona Adel")


@pytest.fixture
def run_alert_job(job_context, session):
    """A function that runs the job and returns the notifications that this run created."""

    async def list_created_notifications():
        earlier_ids = list(await session.scalars(select(Notification.id)))
        await send_unit_alerts(job_context)
        return list(
            await session.scalars(select(Notification).where(Notification.id.not_in(earlier_ids)))
        )

    return list_created_notifications


@pytest.fixture
async def sync_sheet(admin_client, session, job_context):
    """A function that syncs a sheet whose first import listed A1 and A2 at EGP 5,000,000."""
    driver = SheetDriver(admin_client, session, job_context.session_factory)
    project = await create_project(session, name="Lotus Park")
    source = await create_sheet_source(
        session, developer_id=project.developer_id, url="https://sheets.example.com/units.csv"
    )

    async def sync_content(content):
        run = await driver.sync_source(source, content)
        assert run["status"] == "applied"

    await sync_content(build_price_list(A1=5_000_000, A2=5_000_000))
    return sync_content
