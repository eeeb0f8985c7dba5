"""Walks the live OpenAPI document, so that a new route is covered as soon as it exists."""

import re
from uuid import uuid4

import pytest

from moftah.auth.dependencies import ADMIN_COOKIE_NAME
from moftah.auth.tokens import Audience, encode_token
from moftah.members.models import MemberStatus
from tests.factories.applications import create_application

PUBLIC_ROUTES = {
    "GET /health",
    "HEAD /reachability",
    "GET /support",
    "POST /auth/login",
    "POST /auth/reset",
    "POST /auth/reset/confirm",
    "POST /admin/auth/login",
    "POST /admin/auth/reset",
    "POST /admin/auth/reset/confirm",
    "POST /applications",
    # Access to these depends on the file's purpose.
    "POST /media",
    "GET /media/{media_id}",
    "GET /media/{media_id}/thumbnail",
    "GET /updates/manifest",
    "GET /updates/assets/{asset_hash}",
    # The socket authenticates with its first message.
    "GET /ws",
}
APPLICANT_ROUTES = {"GET /applications/status"}


@pytest.fixture
def all_routes(app):
    paths = app.openapi()["paths"]
    return {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}


@pytest.fixture
def admin_routes(all_routes):
    return {route for route in all_routes - PUBLIC_ROUTES if " /admin/" in route}


@pytest.fixture
def member_routes(all_routes, admin_routes):
    return all_routes - PUBLIC_ROUTES - APPLICANT_ROUTES - admin_routes


async def collect_status_codes(client, routes):
    status_codes = {}
    for route in routes:
        method, path = re.sub(r"\{\w+\}", str(uuid4()), route).split()
        status_codes[route] = (await client.request(method, path)).status_code
    return status_codes


def build_credential_options(token):
    """Present token both as a bearer token and as the admin cookie."""
    return {"headers": {"Authorization": f"Bearer {token}"}, "cookies": {ADMIN_COOKIE_NAME: token}}


def test_every_listed_public_route_exists(all_routes):
    assert PUBLIC_ROUTES - all_routes == set()


async def test_every_other_route_refuses_a_signed_out_caller(anonymous_client, all_routes):
    routes = all_routes - PUBLIC_ROUTES

    assert await collect_status_codes(anonymous_client, routes) == dict.fromkeys(routes, 401)


async def test_member_token_opens_only_member_routes(build_client, client, admin_routes):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    caller = build_client(**build_credential_options(token))
    routes = admin_routes | APPLICANT_ROUTES

    assert await collect_status_codes(caller, routes) == dict.fromkeys(routes, 401)


async def test_admin_token_opens_only_admin_routes(build_client, admin_client, member_routes):
    caller = build_client(**build_credential_options(admin_client.cookies[ADMIN_COOKIE_NAME]))
    routes = member_routes | APPLICANT_ROUTES

    assert await collect_status_codes(caller, routes) == dict.fromkeys(routes, 401)


async def test_status_token_opens_only_applicant_routes(
    build_client, session, settings, member_routes, admin_routes
):
    application = await create_application(session)
    token = encode_token(
        application.id, audience=Audience.APPLICANT, secret_key=settings.secret_key
    )
    caller = build_client(**build_credential_options(token))
    routes = member_routes | admin_routes

    assert await collect_status_codes(caller, routes) == dict.fromkeys(routes, 401)


async def test_every_member_route_forbids_a_suspended_member(
    client, session, member, member_routes
):
    member.status = MemberStatus.SUSPENDED
    await session.flush()

    assert await collect_status_codes(client, member_routes) == dict.fromkeys(member_routes, 403)


async def test_every_admin_route_forbids_an_inactive_admin(
    admin_client, session, admin, admin_routes
):
    admin.is_active = False
    await session.flush()

    status_codes = await collect_status_codes(admin_client, admin_routes)

    assert status_codes == dict.fromkeys(admin_routes, 403)
