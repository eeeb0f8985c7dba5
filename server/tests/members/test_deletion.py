import re
from uuid import UUID

import pytest

from moftah.media.storage import get_file_path
from tests.factories.applications import build_application_body, create_application
from tests.factories.catalog import create_developer, create_project
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.media import upload_file
from tests.factories.members import create_member
from tests.support.api import get_error
from tests.support.database import read_all_rows
from tests.support.notified_members import list_notified_member_ids

PERSONAL_DATA = {
    "email": "rana@example.com",
    "full_name": "Rana Ezzat",
    "phone": "+201223334444",
    "license_no": "EG-777",
    "firm_name": "Harbor Estates",
}


@pytest.fixture
async def member(session):
    return await create_member(session, **PERSONAL_DATA)


@pytest.fixture
def delete_member(admin_client, client, member):
    async def request_and_complete_deletion():
        await client.post("/me/deletion-request")
        response = await admin_client.post(f"/admin/members/{member.id}/deletion")
        response.raise_for_status()

    return request_and_complete_deletion


async def list_tables_matching(session, pattern):
    rows_by_table = await read_all_rows(session)
    return [
        name
        for name, rows in rows_by_table.items()
        if any(re.search(pattern, row, re.IGNORECASE) for row in rows)
    ]


async def test_deletion_leaves_no_personal_data_in_any_table(session, delete_member):
    await create_application(session, **PERSONAL_DATA)

    await delete_member()

    assert await list_tables_matching(session, "rana@|ezzat|1223334444|EG-777|harbor") == []


async def test_deletion_removes_undelivered_mail_to_the_member(
    anonymous_client, session, delete_member
):
    await anonymous_client.post("/auth/reset", json={"email": "rana@example.com"})

    await delete_member()

    assert await list_tables_matching(session, "rana@") == []


async def test_deletion_removes_an_undelivered_cil_letter(client, session, member, delete_member):
    developer = await create_developer(session, cil_email="cil@example.com")
    project = await create_project(session, developer_id=developer.id)
    lead = await create_lead(session, owner_id=member.id, name="Mona Adel")
    await client.post("/cils", json={"leadId": str(lead.id), "projectId": str(project.id)})

    await delete_member()

    assert await list_tables_matching(session, "ezzat|mona adel") == []


async def test_deleted_member_gets_no_notification(admin_client, session, member, delete_member):
    lead = await create_lead(session, owner_id=member.id, source="assigned")
    body = {"ownerId": str((await create_member(session)).id), "currentOwnerId": str(member.id)}
    await delete_member()

    (await admin_client.post(f"/admin/leads/{lead.id}/reassign", json=body)).raise_for_status()

    assert await list_notified_member_ids(session, "lead_unassigned") == []


async def test_deleted_member_gets_no_new_deal(admin_client, session, member, delete_member):
    lead = await create_lead(session, owner_id=member.id)
    unit = await create_unit(session)
    body = {"memberId": str(member.id), "leadId": str(lead.id), "unitId": str(unit.id)}
    await delete_member()

    response = await admin_client.post("/admin/deals", json=body)

    assert get_error(response) == (409, "member_deleted")


async def test_deletion_removes_the_logo_file(client, settings, delete_member):
    logo_id = (await upload_file(client, "firm_logo")).json()["id"]
    await client.put("/me/logo", json={"logoId": logo_id})

    await delete_member()

    assert not get_file_path(settings.media_directory, UUID(logo_id)).exists()


async def test_deletion_removes_the_document_file(
    anonymous_client, session, settings, member, delete_member
):
    document_id = (await upload_file(anonymous_client, "application_document")).json()["id"]
    await create_application(session, member_id=member.id, document_id=document_id)

    await delete_member()

    assert not get_file_path(settings.media_directory, UUID(document_id)).exists()


async def test_deletion_revokes_the_sessions(client, delete_member):
    await delete_member()

    assert (await client.get("/me")).status_code == 401


async def test_deleted_members_email_can_join_again(admin_client, delete_member):
    await delete_member()

    body = build_application_body(email="rana@example.com")

    assert (await admin_client.post("/admin/members", json=body)).status_code == 201


async def test_deleted_member_cannot_be_reactivated(admin_client, member, delete_member):
    await delete_member()

    response = await admin_client.post(f"/admin/members/{member.id}/reactivate")

    assert get_error(response) == (409, "member_deleted")


async def test_cancelled_request_cannot_be_completed(admin_client, client, member):
    await client.post("/me/deletion-request")
    await client.delete("/me/deletion-request")

    response = await admin_client.post(f"/admin/members/{member.id}/deletion")

    assert get_error(response) == (409, "deletion_not_requested")


async def test_request_that_an_admin_recorded_can_be_completed(admin_client, member):
    await admin_client.post(f"/admin/members/{member.id}/deletion-request")

    response = await admin_client.post(f"/admin/members/{member.id}/deletion")

    assert response.status_code == 200
