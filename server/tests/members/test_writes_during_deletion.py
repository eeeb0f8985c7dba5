"""A member's own write and the deletion of that member, each stopped by a lock."""

from uuid import uuid4

import pytest
from sqlalchemy import select

from moftah.core.clock import get_now
from moftah.leads.models import Lead
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.locks import hold_lock, run_until_blocked

LEAD_ID = uuid4()
LEAD = {"id": str(LEAD_ID), "name": "Mona Adel", "phone": "01000000001"}


@pytest.fixture
async def member(session):
    return await create_member(session, deletion_requested_at=get_now())


async def test_deletion_erases_a_write_that_started_before_it(
    app, session, client, admin_client, member
):
    async with app.state.session_factory() as blocking_session:
        # The write waits for this uncommitted row with the same id, which the deletion cannot see.
        await create_lead(blocking_session, id=LEAD_ID)
        write = await run_until_blocked(session, client.post("/leads", json=LEAD))
        deletion = await run_until_blocked(
            session, admin_client.post(f"/admin/members/{member.id}/deletion")
        )

    assert [(await task).status_code for task in (write, deletion)] == [201, 200]
    assert list(await session.scalars(select(Lead.name))) == ["Deleted client"]


async def test_write_that_starts_during_the_deletion_is_refused(
    app, session, client, admin_client, member
):
    async with hold_lock(app, "LOCK audit_records IN SHARE MODE"):
        deletion = await run_until_blocked(
            session, admin_client.post(f"/admin/members/{member.id}/deletion")
        )
        write = await run_until_blocked(session, client.post("/leads", json=LEAD))

    assert [(await task).status_code for task in (deletion, write)] == [200, 401]
