import asyncio
from datetime import timedelta

import pytest
import time_machine

from moftah.core.clock import get_now
from moftah.leads.jobs import notify_due_follow_ups
from tests.factories.leads import create_lead
from tests.support.notified_members import list_notified_member_ids


async def set_follow_up(client, lead, follow_up_at):
    return await client.patch(f"/leads/{lead.id}", json={"followUpAt": follow_up_at.isoformat()})


async def test_concurrent_workers_notify_a_due_follow_up_once(session, member, job_context):
    await create_lead(session, owner_id=member.id, follow_up_at=get_now())

    await asyncio.gather(*(notify_due_follow_ups(job_context) for _ in range(3)))
    await notify_due_follow_ups(job_context)

    assert await list_notified_member_ids(session, "lead_follow_up_due") == [member.id]


async def test_future_follow_up_is_not_notified(client, session, lead, job_context):
    await set_follow_up(client, lead, get_now() + timedelta(hours=1))

    await notify_due_follow_ups(job_context)

    assert await list_notified_member_ids(session, "lead_follow_up_due") == []


async def test_rescheduled_follow_up_is_notified_again(client, session, member, job_context):
    lead = await create_lead(
        session, owner_id=member.id, follow_up_at=get_now(), is_follow_up_notified=True
    )
    follow_up_at = get_now() + timedelta(hours=1)
    await set_follow_up(client, lead, follow_up_at)

    with time_machine.travel(follow_up_at + timedelta(seconds=1)):
        await notify_due_follow_ups(job_context)

    assert await list_notified_member_ids(session, "lead_follow_up_due") == [member.id]


async def test_lost_status_clears_the_follow_up(client, lead):
    await set_follow_up(client, lead, get_now() + timedelta(hours=1))

    response = await client.patch(f"/leads/{lead.id}", json={"status": "lost"})

    assert response.json()["followUpAt"] is None


@pytest.mark.parametrize("offset", [timedelta(minutes=-1), timedelta(days=2_000)])
async def test_past_or_distant_follow_up_is_invalid(client, lead, offset):
    response = await set_follow_up(client, lead, get_now() + offset)

    assert response.json()["fieldErrors"][0]["code"] == "follow_up_out_of_range"
