"""Checks, in every test that uses admin_client, that an admin's change is audited."""

from sqlalchemy import func, select

from moftah.audit.models import AuditRecord

UNAUDITED_PATH_SUFFIXES = ("/auth/login", "/auth/logout", "preview")


def is_admin_change(request):
    path = request.url.path
    return (
        request.method != "GET"
        and path.startswith("/admin/")
        and not path.endswith(UNAUDITED_PATH_SUFFIXES)
    )


def build_audit_hooks(session_factory):
    """Return httpx event hooks that fail if a successful change adds no audit record."""

    async def count_records():
        async with session_factory() as session:
            return await session.scalar(select(func.count(AuditRecord.id)))

    async def store_initial_count(request):
        if is_admin_change(request):
            request.extensions["audit_record_count"] = await count_records()

    async def assert_record_added(response):
        request = response.request
        if is_admin_change(request) and response.is_success:
            assert await count_records() > request.extensions["audit_record_count"], (
                f"{request.method} {request.url.path} wrote no audit record"
            )

    return {"request": [store_initial_count], "response": [assert_record_added]}
