import pytest

from tests.factories.applications import create_application


@pytest.fixture
async def list_entries(admin_client, session, member):
    application = await create_application(session)
    await admin_client.post(f"/admin/members/{member.id}/suspend")
    await admin_client.post(f"/admin/applications/{application.id}/approve")
    await admin_client.post("/admin/admins", json={"fullName": "Salma", "email": "s@example.com"})

    async def fetch_entries(**params):
        return (await admin_client.get("/admin/audit-records", params=params)).json()["items"]

    return fetch_entries


async def test_log_names_the_admin_and_the_target_newest_first(list_entries):
    entries = await list_entries()

    assert [(entry["adminName"], entry["action"], entry["targetName"]) for entry in entries] == [
        ("Test Admin", "admin.created", "Salma"),
        ("Test Admin", "application.approved", "Test Applicant"),
        ("Test Admin", "member.suspended", "Test Broker"),
    ]


async def test_log_filters_by_target_id(list_entries, member):
    entries = await list_entries(targetId=str(member.id))

    assert [entry["action"] for entry in entries] == ["member.suspended"]


@pytest.mark.parametrize("params", [{"targetType": "application"}, {"searchQuery": "Approved"}])
async def test_log_filters_by_action(list_entries, params):
    entries = await list_entries(**params)

    assert [entry["action"] for entry in entries] == ["application.approved"]
