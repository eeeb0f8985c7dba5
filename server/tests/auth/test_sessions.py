from datetime import timedelta

import time_machine

from moftah.core.clock import get_now
from moftah.members.models import MemberStatus
from tests.factories.members import create_account, create_member
from tests.support.access import log_in


async def test_login_returns_a_token_for_the_member(anonymous_client, member):
    token = (await log_in(anonymous_client, member.email)).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(member.id)


async def test_login_ignores_case_and_surrounding_spaces_in_the_email(anonymous_client, session):
    await create_member(session, email="nour@example.com")

    response = await log_in(anonymous_client, "  Nour@Example.COM ")

    assert response.status_code == 200


async def test_unknown_email_and_wrong_password_get_the_same_response(anonymous_client, member):
    unknown_email = await log_in(anonymous_client, "unknown@example.com")
    wrong_password = await log_in(anonymous_client, member.email, "wrong-password")

    assert unknown_email.status_code == wrong_password.status_code == 401
    assert unknown_email.json() == wrong_password.json()


async def test_login_of_a_suspended_member_is_forbidden(anonymous_client, session):
    member = await create_member(session, status=MemberStatus.SUSPENDED)

    response = await log_in(anonymous_client, member.email)

    assert response.status_code == 403
    assert response.json() == {"code": "access_not_active", "detail": "Access not active"}


async def test_login_of_an_account_without_a_member_is_forbidden(anonymous_client, session):
    account = await create_account(session)

    response = await log_in(anonymous_client, account.email)

    assert response.status_code == 403


async def test_suspension_forbids_the_next_request(client, session, member):
    member.status = MemberStatus.SUSPENDED
    await session.flush()

    response = await client.get("/me")

    assert response.status_code == 403


async def test_logout_revokes_the_session(client):
    await client.post("/auth/logout")

    response = await client.get("/me")

    assert response.status_code == 401


async def test_logout_keeps_the_sessions_of_other_devices(client, sign_in, member):
    other_device = await sign_in(member)
    await client.post("/auth/logout")

    response = await other_device.get("/me")

    assert response.status_code == 200


async def test_expired_session_is_unauthenticated(client):
    with time_machine.travel(get_now() + timedelta(days=91)):
        response = await client.get("/me")

    assert response.status_code == 401


async def test_admin_login_sets_an_http_only_strict_cookie(anonymous_client, admin):
    response = await log_in(anonymous_client, admin.email, path="/admin/auth/login")

    assert "HttpOnly" in response.headers["set-cookie"]
    assert "SameSite=strict" in response.headers["set-cookie"]


async def test_admin_login_of_a_member_is_forbidden(anonymous_client, member):
    response = await log_in(anonymous_client, member.email, path="/admin/auth/login")

    assert response.status_code == 403
