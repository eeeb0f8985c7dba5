import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
import time_machine

from moftah.core.clock import get_now
from tests.factories.applications import build_application_body
from tests.factories.members import PASSWORD
from tests.support.access import NEW_PASSWORD, log_in, receive_code, redeem_code
from tests.support.api import get_error
from tests.support.processes import run_server_process


async def fail_sign_ins(client, email, attempt_count):
    responses = await asyncio.gather(
        *(log_in(client, email, "wrong-password") for _ in range(attempt_count))
    )
    return Counter(response.status_code for response in responses)


async def request_resets(client, emails):
    responses = await asyncio.gather(
        *(client.post("/auth/reset", json={"email": email}) for email in emails)
    )
    return Counter(response.status_code for response in responses)


def build_client_at(app, address):
    """Return an in-process client whose requests report address as their origin."""
    transport = httpx.ASGITransport(app, client=(address, 1))
    return httpx.AsyncClient(transport=transport, base_url="http://moftah.test")


async def test_limit_holds_across_two_server_processes(settings, member):
    async with run_server_process(settings) as first, run_server_process(settings) as second:
        responses = [
            await log_in(server.build_client(), member.email, "wrong-password")
            for server in [first, second] * 6
        ]

    assert [response.status_code for response in responses] == [401] * 10 + [429] * 2


async def test_concurrent_failures_beyond_ten_are_rate_limited(anonymous_client, member):
    assert await fail_sign_ins(anonymous_client, member.email, 30) == {401: 10, 429: 20}


async def test_limit_refuses_the_correct_password_too(anonymous_client, member):
    await fail_sign_ins(anonymous_client, member.email, 10)

    response = await log_in(anonymous_client, member.email)

    assert get_error(response) == (429, "rate_limited")
    assert "10 attempts in 15 minutes" in response.json()["detail"]


async def test_successful_sign_ins_are_not_counted(anonymous_client, member):
    responses = await asyncio.gather(*(log_in(anonymous_client, member.email) for _ in range(20)))

    assert {response.status_code for response in responses} == {200}


async def test_count_restarts_after_15_minutes(anonymous_client, member):
    await fail_sign_ins(anonymous_client, member.email, 10)

    with time_machine.travel(get_now() + timedelta(minutes=15)):
        status_counts = await fail_sign_ins(anonymous_client, member.email, 11)

    assert status_counts == {401: 10, 429: 1}


@pytest.mark.parametrize(
    ("failing_address", "next_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8::1", "2001:db8::2", 429),
    ],
)
async def test_limit_applies_per_client_address(
    app, member, failing_address, next_address, expected_status
):
    await fail_sign_ins(build_client_at(app, failing_address), member.email, 10)

    response = await log_in(build_client_at(app, next_address), member.email)

    assert response.status_code == expected_status


async def test_password_change_shares_the_sign_in_limit(client, member):
    await fail_sign_ins(client, member.email, 10)

    response = await client.post(
        "/auth/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    )

    assert response.status_code == 429


async def test_password_reset_clears_the_sign_in_limit(
    anonymous_client, member, job_context, smtp_server
):
    await fail_sign_ins(anonymous_client, member.email, 10)
    await request_resets(anonymous_client, [member.email])
    await redeem_code(anonymous_client, member.email, await receive_code(job_context, smtp_server))

    assert (await log_in(anonymous_client, member.email, NEW_PASSWORD)).status_code == 200


async def test_reset_requests_are_limited_to_10_per_account(anonymous_client, member):
    assert await request_resets(anonymous_client, [member.email] * 11) == {204: 10, 429: 1}


async def test_reset_requests_are_limited_to_100_per_address(anonymous_client):
    emails = [f"member{index}@example.com" for index in range(101)]

    assert await request_resets(anonymous_client, emails) == {204: 100, 429: 1}


@pytest.mark.parametrize("path", ["/media", "/applications"])
async def test_refused_signed_out_submissions_are_limited_to_30(anonymous_client, path):
    body = build_application_body(documentId=str(uuid4()))

    responses = await asyncio.gather(*(anonymous_client.post(path, json=body) for _ in range(31)))

    assert Counter(response.status_code for response in responses) == {422: 30, 429: 1}
