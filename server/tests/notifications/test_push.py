from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, select

from moftah.core.clock import get_now
from moftah.core.language import Language
from moftah.members.models import MemberStatus
from moftah.notifications.jobs import deliver_push_messages
from moftah.notifications.models import Notification
from moftah.notifications.service import notify_all_members
from moftah.outbox.models import OutboxMessage
from tests.factories.members import create_member
from tests.factories.notifications import build_content, list_push_tokens, send_notification
from tests.support.gorush import run_mock_gateway


@pytest.fixture
def gateway():
    with run_mock_gateway() as mock_gateway:
        yield mock_gateway


@pytest.fixture
def run_delivery(job_context, gateway):
    settings = job_context.settings.model_copy(update={"push_gateway_url": gateway.url})
    return lambda: deliver_push_messages(replace(job_context, settings=settings))


async def enable_push(client, *, token="token-1", platform="ios"):
    await client.put("/push/preference", json={"pushOptIn": True})
    await client.put("/push/device", json={"platform": platform, "token": token})


async def count_outbox_rows(session):
    return await session.scalar(select(func.count(OutboxMessage.id)))


@pytest.fixture
async def queued_push(session, member, client):
    await enable_push(client)
    await send_notification(session, member_id=member.id)


async def test_preference_is_stored_on_the_profile(client):
    await client.put("/push/preference", json={"pushOptIn": True})

    assert (await client.get("/me")).json()["pushOptIn"] is True


async def test_rotated_token_replaces_the_previous_one(session, client):
    await enable_push(client, token="old")
    await enable_push(client, token="new")

    assert await list_push_tokens(session) == ["new"]


async def test_sign_out_removes_only_the_token_of_that_device(session, member, client, sign_in):
    await enable_push(client, token="phone")
    await enable_push(await sign_in(member), token="tablet")

    await client.post("/auth/logout")

    assert await list_push_tokens(session) == ["tablet"]


async def test_shared_phone_gets_no_push_for_its_previous_member(session, member, client, sign_in):
    await enable_push(client, token="shared")
    await enable_push(await sign_in(await create_member(session)), token="shared")

    await send_notification(session, member_id=member.id)

    assert await count_outbox_rows(session) == 0


@pytest.mark.parametrize("token", ["", "two words", "x" * 2_001])
async def test_malformed_token_is_refused(client, token):
    response = await client.put("/push/device", json={"platform": "ios", "token": token})

    assert response.status_code == 422


async def test_no_push_is_queued_without_opt_in(session, member, client):
    await client.put("/push/device", json={"platform": "ios", "token": "token-1"})

    await send_notification(session, member_id=member.id)

    assert await count_outbox_rows(session) == 0


async def test_broadcast_queues_a_push_only_for_members_with_a_device(session, client):
    await enable_push(client)
    await create_member(session, push_opt_in=True)

    await notify_all_members(session, content=build_content())

    assert await count_outbox_rows(session) == 1


async def test_server_without_a_gateway_discards_the_queue(session, job_context, queued_push):
    await deliver_push_messages(job_context)

    assert await count_outbox_rows(session) == 0


async def test_ios_message_has_the_topic_and_the_record(
    session, member, client, gateway, run_delivery
):
    lead_id = str(uuid4())
    await enable_push(client, platform="ios")
    await send_notification(session, member_id=member.id, ref_id=lead_id)
    notification_id = str(await session.scalar(select(Notification.id)))

    await run_delivery()

    assert gateway.messages == [
        {
            "notif_id": notification_id,
            "tokens": ["token-1"],
            "platform": 1,
            "topic": "app.moftah.partners",
            "title": "New lead",
            "message": "Mona Adel",
            "priority": "high",
            "sound": "default",
            "data": {"body": {"id": notification_id, "kind": "lead_assigned", "refId": lead_id}},
        }
    ]


async def test_android_message_has_a_channel_and_no_topic(
    session, member, client, gateway, run_delivery
):
    await enable_push(client, platform="android")
    await send_notification(session, member_id=member.id)

    await run_delivery()

    (message,) = gateway.messages
    assert (message["platform"], message["data"]["channelId"]) == (2, "default")
    assert "topic" not in message


async def test_push_reaches_only_the_devices_of_its_member(
    session, sign_in, gateway, run_delivery, queued_push
):
    await enable_push(await sign_in(await create_member(session)), token="other")

    await run_delivery()

    assert [message["tokens"] for message in gateway.messages] == [["token-1"]]


async def test_push_is_in_the_language_of_the_member(
    session, member, gateway, run_delivery, queued_push
):
    member.language = Language.ARABIC
    await session.flush()

    await run_delivery()

    assert gateway.messages[0]["title"] == "عميل جديد"


async def test_long_body_is_truncated(session, member, client, gateway, run_delivery):
    await enable_push(client)
    await send_notification(session, member_id=member.id, body="x" * 5_000)

    await run_delivery()

    assert len(gateway.messages[0]["message"]) == 200


async def test_push_is_retried_after_a_gateway_failure(gateway, run_delivery, queued_push):
    gateway.status_code = 503
    await run_delivery()

    gateway.status_code = 200
    with time_machine.travel(get_now() + timedelta(minutes=1)):
        await run_delivery()

    assert len(gateway.messages) == 1


async def test_read_notification_is_not_pushed(client, gateway, run_delivery, queued_push):
    await client.post("/notifications/read")

    await run_delivery()

    assert gateway.messages == []


async def test_notification_older_than_12_hours_is_not_pushed(gateway, run_delivery, queued_push):
    with time_machine.travel(get_now() + timedelta(hours=12)):
        await run_delivery()

    assert gateway.messages == []


async def test_suspended_member_gets_no_queued_push(
    session, member, gateway, run_delivery, queued_push
):
    member.status = MemberStatus.SUSPENDED
    await session.flush()

    await run_delivery()

    assert gateway.messages == []
