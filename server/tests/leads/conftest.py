import pytest

from tests.factories.leads import create_lead


@pytest.fixture
async def lead(session, member):
    return await create_lead(session, owner_id=member.id, name="Mona Adel", interest="3 beds")
