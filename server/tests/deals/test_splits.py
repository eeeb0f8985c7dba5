import asyncio
from collections import Counter

import pytest

from tests.deals.api import list_amounts, put_share
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.members import create_member
from tests.support.api import get_error, get_json


@pytest.fixture
async def deal(session, member):
    return await create_deal(session, owner_id=member.id)


@pytest.fixture
async def partner(session):
    return await create_member(session)


@pytest.fixture
async def reserved_deal(session, member, partner):
    deal = await create_deal(session, owner_id=member.id, stage="reservation")
    await create_deal_split(session, deal_id=deal.id, member_id=partner.id, share_pct=40)
    return deal


async def test_forty_percent_split_pays_75000_and_50000(client, deal, partner):
    response = await put_share(client, deal.id, partner.id, 40)

    assert list_amounts(response.json()) == [75_000, 50_000]


async def test_preview_shows_the_amounts_without_saving(client, deal, partner):
    preview = await get_json(client, f"/deals/{deal.id}/splits/{partner.id}/preview", sharePct=12.5)

    assert list_amounts(preview) == [109_375, 15_625]
    assert list_amounts(await get_json(client, f"/deals/{deal.id}")) == [125_000]


@pytest.mark.parametrize("share_pct", [0, -5, 100, 10.005])
async def test_share_out_of_range_is_invalid(client, deal, partner, share_pct):
    assert (await put_share(client, deal.id, partner.id, share_pct)).status_code == 422


async def test_partners_must_total_under_100(client, session, deal, partner):
    await create_deal_split(session, deal_id=deal.id, share_pct=60)

    assert get_error(await put_share(client, deal.id, partner.id, 40)) == (409, "shares_full")


async def test_eleventh_partner_is_refused(client, session, deal, partner):
    for _ in range(10):
        await create_deal_split(session, deal_id=deal.id, share_pct=1)

    response = await put_share(client, deal.id, partner.id, 1)

    assert get_error(response) == (409, "partner_limit_reached")


async def test_concurrent_split_edits_never_pass_100_percent(client, session, deal):
    partners = [await create_member(session) for _ in range(20)]

    responses = await asyncio.gather(
        *(put_share(client, deal.id, partner.id, 30) for partner in partners)
    )

    splits = (await get_json(client, f"/deals/{deal.id}"))["splits"]
    assert [split["sharePct"] for split in splits] == [10, 30, 30, 30]
    assert Counter(map(get_error, responses)) == {(200, None): 3, (409, "shares_full"): 17}


async def test_owner_cannot_be_a_partner(client, deal, member):
    assert get_error(await put_share(client, deal.id, member.id, 40)) == (422, "invalid_partner")


async def test_share_of_the_owner_cannot_be_removed(client, deal, member):
    assert (await client.delete(f"/deals/{deal.id}/splits/{member.id}")).status_code == 404


async def test_suspended_member_cannot_be_added(client, session, deal):
    suspended_member = await create_member(session, status="suspended")

    assert (await put_share(client, deal.id, suspended_member.id, 40)).status_code == 404


async def test_owner_lowers_a_share_at_eoi(client, deal, partner):
    await put_share(client, deal.id, partner.id, 40)

    response = await put_share(client, deal.id, partner.id, 20)

    assert list_amounts(response.json()) == [100_000, 25_000]


async def test_owner_removes_a_share_at_eoi(client, deal, partner):
    await put_share(client, deal.id, partner.id, 40)

    response = await client.delete(f"/deals/{deal.id}/splits/{partner.id}")

    assert response.json()["ownShareEgp"] == 125_000


async def test_owner_raises_a_share_after_reservation(client, reserved_deal, partner):
    response = await put_share(client, reserved_deal.id, partner.id, 80)

    assert list_amounts(response.json()) == [25_000, 100_000]


async def test_owner_cannot_lower_a_share_after_reservation(client, reserved_deal, partner):
    response = await put_share(client, reserved_deal.id, partner.id, 39)

    assert get_error(response) == (409, "share_protected")


async def test_owner_cannot_remove_a_share_after_reservation(client, reserved_deal, partner):
    response = await client.delete(f"/deals/{reserved_deal.id}/splits/{partner.id}")

    assert get_error(response) == (409, "share_protected")


async def test_admin_lowers_a_share_after_reservation(admin_client, reserved_deal, partner):
    response = await admin_client.put(
        f"/admin/deals/{reserved_deal.id}/splits/{partner.id}", json={"sharePct": 20}
    )

    assert list_amounts(response.json()) == [100_000, 25_000]


async def test_admin_removes_a_share_after_reservation(admin_client, reserved_deal, partner):
    response = await admin_client.delete(f"/admin/deals/{reserved_deal.id}/splits/{partner.id}")

    assert list_amounts(response.json()) == [125_000]


async def test_invoice_locks_the_shares_for_the_owner(client, reserved_deal, partner):
    await client.post(f"/deals/{reserved_deal.id}/invoice")

    response = await put_share(client, reserved_deal.id, partner.id, 50)

    assert get_error(response) == (409, "shares_locked")


async def test_invoice_locks_the_shares_for_an_admin(admin_client, reserved_deal, partner):
    await admin_client.post(f"/admin/deals/{reserved_deal.id}/invoice")

    response = await admin_client.delete(f"/admin/deals/{reserved_deal.id}/splits/{partner.id}")

    assert get_error(response) == (409, "shares_locked")
