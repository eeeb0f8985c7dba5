import pytest

from tests.factories.catalog import create_project
from tests.factories.leads import create_lead


@pytest.fixture
async def lead(session, member):
    return await create_lead(session, owner_id=member.id, name="Mona Adel")


@pytest.fixture
async def project(session):
    return await create_project(session, name="Lotus Park")


@pytest.fixture
def registration(lead, project):
    """The request body that registers `lead` at `project`."""
    return {"leadId": str(lead.id), "projectId": str(project.id)}
