from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from moftah.auth.jobs import delete_expired_auth_records
from moftah.auth.models import AuthSession, OneTimeCode, RateLimitCounter
from moftah.core.clock import get_now


@pytest.mark.parametrize(
    ("elapsed_days", "expected_counts"), [(0, [1, 1, 2]), (1, [1, 0, 0]), (91, [0, 0, 0])]
)
async def test_job_deletes_only_expired_sessions_codes_and_counters(
    client, session, member, job_context, elapsed_days, expected_counts
):
    await client.post("/auth/reset", json={"email": member.email})

    with time_machine.travel(get_now() + timedelta(days=elapsed_days)):
        await delete_expired_auth_records(job_context)

    row_counts = [
        await session.scalar(select(func.count()).select_from(model))
        for model in (AuthSession, OneTimeCode, RateLimitCounter)
    ]
    assert row_counts == expected_counts
