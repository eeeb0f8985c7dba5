import asyncio

import pytest

from moftah.core.clock import get_now
from moftah.members.models import MemberStatus, MemberType
from tests.factories.applications import build_application_body
from tests.factories.members import create_member
from tests.support.access import log_in, receive_code, redeem_code
from tests.support.api import get_error


@pytest.fixture
async def invitee(admin_client):
    return (await admin_client.post("/admin/members", json=build_application_body())).json()


async def test_created_member_signs_in_with_the_invitation(
    anonymous_client, invitee, job_context, smtp_server
):
    code = await receive_code(job_context, smtp_server)

    response = await redeem_code(anonymous_client, invitee["email"], code)

    assert response.json()["member"]["id"] == invitee["id"]


async def test_resent_invitation_replaces_the_code(
    admin_client, anonymous_client, invitee, job_context, smtp_server
):
    first_code = await receive_code(job_context, smtp_server)
    await admin_client.post(f"/admin/members/{invitee['id']}/invitation")
    second_code = await receive_code(job_context, smtp_server)

    assert (await redeem_code(anonymous_client, invitee["email"], first_code)).status_code == 422
    assert (await redeem_code(anonymous_client, invitee["email"], second_code)).status_code == 200


async def test_member_with_a_password_gets_no_invitation(admin_client, member):
    response = await admin_client.post(f"/admin/members/{member.id}/invitation")

    assert get_error(response) == (409, "invitation_not_pending")


async def test_corrected_email_replaces_the_invitation(
    admin_client, anonymous_client, invitee, job_context, smtp_server
):
    email = "corrected@example.com"
    first_code = await receive_code(job_context, smtp_server)
    await admin_client.put(f"/admin/members/{invitee['id']}", json=invitee | {"email": email})
    second_code = await receive_code(job_context, smtp_server)

    assert (await redeem_code(anonymous_client, email, first_code)).status_code == 422
    assert (await redeem_code(anonymous_client, email, second_code)).status_code == 200


async def test_email_cannot_change_to_one_in_use(admin_client, invitee, member):
    response = await admin_client.put(
        f"/admin/members/{invitee['id']}", json=invitee | {"email": member.email}
    )

    assert get_error(response) == (409, "email_in_use")


async def test_suspended_member_gets_403_at_the_next_request(admin_client, client, member):
    await admin_client.post(f"/admin/members/{member.id}/suspend")

    assert get_error(await client.get("/me")) == (403, "access_not_active")


async def test_only_one_of_two_concurrent_suspensions_succeeds(admin_client, member):
    responses = await asyncio.gather(
        *(admin_client.post(f"/admin/members/{member.id}/suspend") for _ in range(2))
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "access_unchanged")]


async def test_reactivated_member_must_sign_in_again(admin_client, client, member):
    await admin_client.post(f"/admin/members/{member.id}/suspend")
    await admin_client.post(f"/admin/members/{member.id}/reactivate")

    assert (await client.get("/me")).status_code == 401
    assert (await log_in(client, member.email)).status_code == 200


@pytest.mark.parametrize(
    "params",
    [
        {"searchQuery": "rana ez"},
        {"searchQuery": "RANA@"},
        {"searchQuery": "0122 333"},
        {"searchQuery": "+20 122 333 4444"},
        {"searchQuery": "+20 0122 333 4444"},
        {"searchQuery": "harbor"},
        {"searchQuery": "EG-777"},
        {"status": "suspended"},
        {"type": "individual"},
        {"hasDeletionRequest": True},
    ],
    ids=str,
)
async def test_member_list_filters(admin_client, session, member, params):
    await create_member(
        session,
        email="rana@example.com",
        full_name="Rana Ezzat",
        phone="+201223334444",
        firm_name="Harbor Estates",
        license_no="EG-777",
        type=MemberType.INDIVIDUAL,
        status=MemberStatus.SUSPENDED,
        deletion_requested_at=get_now(),
    )

    response = await admin_client.get("/admin/members", params=params)

    assert [item["fullName"] for item in response.json()["items"]] == ["Rana Ezzat"]
