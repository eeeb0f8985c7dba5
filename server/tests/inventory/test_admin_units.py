import pytest

from tests.factories.catalog import create_project
from tests.factories.inventory import create_unit


@pytest.mark.parametrize(
    ("params", "expected_codes"),
    [
        ({}, ["AVAILABLE", "SOLD", "UNLISTED"]),
        ({"status": "sold"}, ["SOLD"]),
        ({"isListed": False}, ["UNLISTED"]),
        ({"searchQuery": "avail"}, ["AVAILABLE"]),
    ],
)
async def test_admin_lists_the_matching_units_of_a_project(
    admin_client, session, params, expected_codes
):
    project = await create_project(session)
    await create_unit(session, project_id=project.id, code="UNLISTED", is_listed=False)
    await create_unit(session, project_id=project.id, code="SOLD", sheet_status="sold")
    await create_unit(session, project_id=project.id, code="AVAILABLE")
    await create_unit(session)

    response = await admin_client.get(
        "/admin/units", params={"projectId": str(project.id)} | params
    )

    assert [unit["code"] for unit in response.json()["items"]] == expected_codes
