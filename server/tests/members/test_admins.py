import asyncio

from sqlalchemy import func, select

from moftah.members.models import Admin
from tests.factories.members import create_admin
from tests.support.access import log_in, receive_code, redeem_code
from tests.support.api import get_error

LOGIN_PATH = "/admin/auth/login"
NEW_ADMIN = {"fullName": "Salma Kamel", "email": "salma@example.com"}


async def test_invited_admin_sets_a_password_with_the_resent_code(
    admin_client, anonymous_client, job_context, smtp_server
):
    invitee = (await admin_client.post("/admin/admins", json=NEW_ADMIN)).json()
    await admin_client.post(f"/admin/admins/{invitee['id']}/invitation")
    code = await receive_code(job_context, smtp_server)

    response = await redeem_code(
        anonymous_client, "salma@example.com", code, path="/admin/auth/reset/confirm"
    )

    assert response.json()["fullName"] == "Salma Kamel"


async def test_list_marks_a_pending_invitation(admin_client):
    await admin_client.post("/admin/admins", json=NEW_ADMIN)

    items = (await admin_client.get("/admin/admins")).json()["items"]

    assert [(item["fullName"], item["isInvitationPending"]) for item in items] == [
        ("Salma Kamel", True),
        ("Test Admin", False),
    ]


async def test_deactivated_admin_cannot_sign_in(admin_client, anonymous_client, session):
    other_admin = await create_admin(session)

    await admin_client.post(f"/admin/admins/{other_admin.id}/deactivate")

    assert (await log_in(anonymous_client, other_admin.email, path=LOGIN_PATH)).status_code == 403


async def test_reactivated_admin_can_sign_in(admin_client, anonymous_client, session):
    other_admin = await create_admin(session, is_active=False)

    await admin_client.post(f"/admin/admins/{other_admin.id}/reactivate")

    assert (await log_in(anonymous_client, other_admin.email, path=LOGIN_PATH)).status_code == 200


async def test_admin_cannot_deactivate_their_own_account(admin_client, admin):
    response = await admin_client.post(f"/admin/admins/{admin.id}/deactivate")

    assert get_error(response) == (409, "cannot_deactivate_self")


async def test_mutual_deactivation_leaves_one_admin(admin_client, build_client, session, admin):
    other_admin = await create_admin(session)
    other_client = build_client()
    await log_in(other_client, other_admin.email, path=LOGIN_PATH)

    await asyncio.gather(
        admin_client.post(f"/admin/admins/{other_admin.id}/deactivate"),
        other_client.post(f"/admin/admins/{admin.id}/deactivate"),
    )

    assert await session.scalar(select(func.count()).where(Admin.is_active)) == 1
