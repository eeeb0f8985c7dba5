"""Checks, in every test that uses admin_client, that an admin's change is audited."""

from sqlalchemy import func, select

from moftah.audit.models import AuditRecord

UNAUDITED_PATH_SUFFIXES = ("/auth/login", "/auth/logout", "preview", "/sample-schedule")


def is_admin_change(request):
    path = request.url.path
    return (
        request.method != "GET"
        and path.startswith("/admin/")
        and not path.endswith(UNAUDITED_PATH_SUFFIXES)
    )


def build_audit_hooks(session_factory):
    """Return httpx event hooks that fail if a successful change adds no audit record.

    Only the first success of each method and path is checked, because a repeat can change nothing.
    """
    checked_routes = set()

    async def count_records():
        async with session_factory() as session:
            return await session.scalar(select(func.count(AuditRecord.id)))

    async def store_initial_count(request):
        if is_admin_change(request):
            request.extensions["audit_record_count"] = await count_records()

    async def assert_record_added(response):
        request = response.request
        route = f"{request.method} {request.url.path}"
        if is_admin_change(request) and response.is_success and route not in checked_routes:
            checked_routes.add(route)
            assert await count_records() > request.extensions["audit_record_count"], (
                f"{route} wrote no audit record"
            )

    return {"request": [store_initial_count], "response": [assert_record_added]}
