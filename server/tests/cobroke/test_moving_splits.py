import asyncio

import pytest

from tests.cobroke.api import accept_request, get_match_status, start_deal
from tests.deals.api import list_amounts, list_notification_kinds, post_stage, put_share
from tests.factories.catalog import create_project
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.members import create_member
from tests.support.api import get_json


@pytest.fixture
async def two_deal_ids(client, session, lead, waiting_offer):
    """Two eoi deals of the client. The board split is on the first."""
    return [(await start_deal(client, session, lead))["id"] for _ in range(2)]


async def get_amounts(client, deal_id):
    return list_amounts(await get_json(client, f"/deals/{deal_id}"))


async def test_cancelling_moves_the_split_to_the_other_deal_of_the_client(client, two_deal_ids):
    first_id, second_id = two_deal_ids

    await post_stage(client, first_id, "cancelled")

    assert await get_amounts(client, second_id) == [75_000, 50_000]


async def test_reserving_takes_the_split_from_another_eoi_of_the_client(client, two_deal_ids):
    first_id, second_id = two_deal_ids

    response = await post_stage(client, second_id, "reservation")

    assert list_amounts(response.json()) == [75_000, 50_000]
    assert await get_amounts(client, first_id) == [125_000]


async def test_reserved_deal_keeps_its_split_when_another_is_reserved(client, two_deal_ids):
    for deal_id in two_deal_ids:
        await post_stage(client, deal_id, "reservation")

    assert await get_amounts(client, two_deal_ids[0]) == [75_000, 50_000]


async def test_partner_is_told_that_the_split_moved(client, partner_client, two_deal_ids):
    await post_stage(client, two_deal_ids[0], "cancelled")

    notifications = (await get_json(partner_client, "/notifications"))["items"]
    titles = [notification["title"] for notification in notifications]
    assert "Your share moved to the client's other deal" in titles


async def test_other_partner_is_told_that_a_split_left_the_deal(client, session, two_deal_ids):
    first_id, second_id = two_deal_ids
    other_split = await create_deal_split(session, deal_id=first_id, share_pct=10)

    await post_stage(client, second_id, "reservation")

    assert await list_notification_kinds(session, other_split.member_id) == ["deal_split_changed"]


@pytest.mark.parametrize(
    ("direct_pct", "expected"), [(1, [75_000, 50_000]), (60, [50_000, 75_000])]
)
async def test_moved_split_absorbs_a_direct_share_and_keeps_the_higher(
    client, partner, two_deal_ids, direct_pct, expected
):
    first_id, second_id = two_deal_ids
    await put_share(client, second_id, partner.id, direct_pct)

    await post_stage(client, first_id, "cancelled")

    assert await get_amounts(client, second_id) == expected


async def test_split_waits_if_the_other_deal_is_full(client, session, waiting_offer, two_deal_ids):
    first_id, second_id = two_deal_ids
    await put_share(client, second_id, (await create_member(session)).id, 60)

    await post_stage(client, first_id, "cancelled")

    assert await get_match_status(client, waiting_offer) == "waiting"


async def test_reserving_takes_a_waiting_split_that_now_fits(client, session, two_deal_ids):
    first_id, second_id = two_deal_ids
    other_partner = await create_member(session)
    await put_share(client, second_id, other_partner.id, 60)
    await post_stage(client, first_id, "cancelled")
    await client.delete(f"/deals/{second_id}/splits/{other_partner.id}")

    response = await post_stage(client, second_id, "reservation")

    assert list_amounts(response.json()) == [75_000, 50_000]


async def test_split_waits_if_the_other_deal_is_invoiced(client, session, lead, waiting_offer):
    deal = await start_deal(client, session, lead)
    await create_deal(session, lead_id=lead.id, stage="contract", payout_status="invoiced")

    await post_stage(client, deal["id"], "cancelled")

    assert await get_match_status(client, waiting_offer) == "waiting"


async def test_split_does_not_move_out_of_the_project_of_the_offer(
    client, session, offer, offer_request, lead
):
    offer.project_id = (await create_project(session)).id
    await session.flush()
    await accept_request(client, offer_request, lead)
    project_deal = await start_deal(client, session, lead, project_id=offer.project_id)
    other_deal = await start_deal(client, session, lead)

    await post_stage(client, other_deal["id"], "reservation")
    await post_stage(client, project_deal["id"], "cancelled")

    assert await get_amounts(client, other_deal["id"]) == [125_000]


async def test_concurrent_cancellations_leave_the_split_waiting(
    client, waiting_offer, two_deal_ids
):
    await asyncio.gather(*(post_stage(client, deal_id, "cancelled") for deal_id in two_deal_ids))

    assert await get_match_status(client, waiting_offer) == "waiting"
