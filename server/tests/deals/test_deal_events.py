import json

import psycopg
import pytest

from moftah.realtime.service import NOTIFY_CHANNEL
from tests.deals.api import list_notification_kinds, post_stage, put_share
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.members import create_member
from tests.support.api import get_json

EVENT_TIMEOUT_SECONDS = 10
CHANGES = [
    ("POST", "stage", {"stage": "contract"}, "deal_stage_changed"),
    ("POST", "stage", {"stage": "cancelled"}, "deal_stage_changed"),
    ("POST", "invoice", None, "payout_status_changed"),
    ("PUT", "sale-price", {"salePriceEgp": 4_000_000}, "deal_price_changed"),
    ("PUT", "splits/{member_id}", {"sharePct": 50}, "deal_split_changed"),
]


@pytest.fixture
async def split(session, member):
    deal = await create_deal(session, owner_id=member.id, stage="reservation")
    return await create_deal_split(session, deal_id=deal.id)


@pytest.fixture
async def listener(settings):
    connection = await psycopg.AsyncConnection.connect(settings.database_url, autocommit=True)
    async with connection:
        await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
        yield connection


async def send_change(client, split, method, path, body):
    url = f"/deals/{split.deal_id}/{path.format(member_id=split.member_id)}"
    (await client.request(method, url, json=body)).raise_for_status()


@pytest.mark.parametrize(("method", "path", "body"), [change[:3] for change in CHANGES])
async def test_change_emits_deal_updated_to_owner_and_partner(
    client, member, split, listener, method, path, body
):
    await send_change(client, split, method, path, body)

    messages = listener.notifies(timeout=EVENT_TIMEOUT_SECONDS, stop_after=1)
    command, *_ = [json.loads(message.payload) async for message in messages]
    assert command["event"]["type"] == "deal.updated"
    assert set(command["member_ids"]) == {str(member.id), str(split.member_id)}


@pytest.mark.parametrize(("method", "path", "body", "expected_kind"), CHANGES)
async def test_change_by_the_owner_notifies_only_the_partner(
    client, session, member, split, method, path, body, expected_kind
):
    await send_change(client, split, method, path, body)

    assert await list_notification_kinds(session, split.member_id) == [expected_kind]
    assert await list_notification_kinds(session, member.id) == []


async def test_change_by_an_admin_notifies_the_owner(admin_client, session, member, split):
    await admin_client.post(f"/admin/deals/{split.deal_id}/invoice")

    assert await list_notification_kinds(session, member.id) == ["payout_status_changed"]


async def test_new_partner_is_notified(client, session, split):
    partner = await create_member(session)

    await put_share(client, split.deal_id, partner.id, 10)

    assert await list_notification_kinds(session, partner.id) == ["deal_split_changed"]


async def test_removed_partner_is_notified(admin_client, session, split):
    await admin_client.delete(f"/admin/deals/{split.deal_id}/splits/{split.member_id}")

    assert await list_notification_kinds(session, split.member_id) == ["deal_split_changed"]


@pytest.mark.parametrize(
    ("stage", "target_stage", "expected_title"),
    [
        ("eoi", "reservation", "Another deal reserved your client's unit"),
        ("reservation", "cancelled", "The hold on your client's unit was released"),
    ],
)
async def test_change_of_a_hold_notifies_another_member_with_an_eoi_on_the_unit(
    client, session, sign_in, member, stage, target_stage, expected_title
):
    deal = await create_deal(session, owner_id=member.id, stage=stage)
    other_member = await create_member(session)
    other_deal = await create_deal(session, owner_id=other_member.id, unit_id=deal.unit_id)

    await post_stage(client, deal.id, target_stage)

    [notification] = (await get_json(await sign_in(other_member), "/notifications"))["items"]
    assert (notification["title"], notification["refId"]) == (expected_title, str(other_deal.id))
