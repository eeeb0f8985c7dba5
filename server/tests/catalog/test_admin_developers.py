import pytest

from tests.factories.catalog import create_developer, create_project
from tests.support.api import get_error


async def test_created_developer_is_listed(admin_client):
    await admin_client.post("/admin/developers", json={"name": " Orbit "})

    developers = (await admin_client.get("/admin/developers")).json()["items"]
    assert [developer["name"] for developer in developers] == ["Orbit"]


async def test_search_returns_matching_developers_with_their_project_count(admin_client, session):
    developer = await create_developer(session, name="Horizon Homes")
    await create_project(session, developer_id=developer.id)
    await create_project(session, developer_id=developer.id)
    await create_project(session)

    response = await admin_client.get("/admin/developers", params={"searchQuery": "HORIZON"})

    assert [item["projectCount"] for item in response.json()["items"]] == [2]


async def test_name_in_another_spelling_is_a_conflict(admin_client, session):
    await create_developer(session, name="Marina Line")

    response = await admin_client.post("/admin/developers", json={"name": "marina-line"})

    assert get_error(response) == (409, "developer_name_taken")


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [({"name": "---"}, "name"), ({"name": "Orbit", "cilEmail": "orbit"}, "cilEmail")],
)
async def test_invalid_developer_field_is_named(admin_client, body, expected_field):
    response = await admin_client.post("/admin/developers", json=body)

    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]


async def test_update_stores_the_cil_email(admin_client, session):
    path = f"/admin/developers/{(await create_developer(session)).id}"

    await admin_client.put(path, json={"name": "Orbit", "cilEmail": "cil@example.com"})

    assert (await admin_client.get(path)).json()["cilEmail"] == "cil@example.com"


async def test_developer_without_projects_can_be_deleted(admin_client, session):
    path = f"/admin/developers/{(await create_developer(session)).id}"

    await admin_client.delete(path)

    assert (await admin_client.get(path)).status_code == 404


async def test_developer_with_a_project_cannot_be_deleted(admin_client, session):
    project = await create_project(session)

    response = await admin_client.delete(f"/admin/developers/{project.developer_id}")

    assert get_error(response) == (409, "developer_in_use")


async def test_member_cannot_create_a_developer(client):
    response = await client.post("/admin/developers", json={"name": "Orbit"})

    assert response.status_code == 401
