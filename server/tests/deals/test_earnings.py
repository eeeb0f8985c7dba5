from datetime import datetime, timedelta

import pytest

from moftah.core.clock import CAIRO
from tests.deals.api import post_stage
from tests.factories.deals import create_deal, create_deal_split
from tests.support.api import get_json


@pytest.fixture
async def deals(session, member):
    """One deal per stage, each with a payout of EGP 125,000."""
    states = [
        ("reservation", "expected"),
        ("eoi", None),
        ("contract", "invoiced"),
        ("closed", "paid"),
        ("cancelled", None),
    ]
    return {
        stage: await create_deal(session, owner_id=member.id, stage=stage, payout_status=status)
        for stage, status in states
    }


async def list_stages_across_pages(client, path, **params):
    page = await get_json(client, path, limit=2, **params)
    stages = [deal["stage"] for deal in page["items"]]
    if page["nextCursor"] is None:
        return stages
    next_params = params | {"cursor": page["nextCursor"]}
    return stages + await list_stages_across_pages(client, path, **next_params)


async def test_active_deals_are_listed_most_advanced_first(client, deals):
    stages = await list_stages_across_pages(client, "/deals", isActive=True)

    assert stages == ["contract", "reservation", "eoi"]


async def test_deals_are_filtered_by_stage(client, deals):
    assert await list_stages_across_pages(client, "/deals", stage="cancelled") == ["cancelled"]


async def test_counts_include_deals_with_a_share(client, session, member, deals):
    await create_deal_split(session, deal_id=(await create_deal(session)).id, member_id=member.id)

    assert await get_json(client, "/deal-counts") == {
        "active": 4,
        "eoi": 2,
        "reservation": 1,
        "contract": 1,
        "closed": 1,
        "cancelled": 1,
    }


async def test_tracked_payouts_are_listed_latest_change_first(client, deals):
    stages = await list_stages_across_pages(client, "/payouts")

    assert stages == ["closed", "contract", "reservation"]


async def test_payouts_are_filtered_by_status(client, deals):
    assert await list_stages_across_pages(client, "/payouts", status="invoiced") == ["contract"]


async def test_totals_count_only_the_own_share(client, session, deals):
    await create_deal_split(session, deal_id=deals["reservation"].id, share_pct=40)
    await create_deal_split(session, deal_id=deals["closed"].id, share_pct=20)

    earnings = await get_json(client, "/earnings")

    totals = earnings["expectedEgp"], earnings["invoicedEgp"], earnings["paidEgp"]
    assert totals == (75_000, 125_000, 100_000)


async def test_totals_include_a_share_as_a_partner(client, session, member):
    deal = await create_deal(session, stage="reservation")
    await create_deal_split(session, deal_id=deal.id, member_id=member.id, share_pct=40)

    assert (await get_json(client, "/earnings"))["expectedEgp"] == 50_000


async def test_cancelled_deal_leaves_the_totals(client, deals):
    await post_stage(client, deals["contract"].id, "cancelled")

    assert (await get_json(client, "/earnings"))["invoicedEgp"] == 0


async def test_paid_shares_are_grouped_by_month_in_cairo(client, session, member, time_machine):
    time_machine.move_to(datetime(2026, 12, 15, tzinfo=CAIRO))
    month_start = datetime(2026, 12, 1, 1, tzinfo=CAIRO)
    for paid_at in (month_start, month_start, month_start - timedelta(hours=3)):
        await create_deal(
            session, owner_id=member.id, stage="closed", payout_status="paid", paid_at=paid_at
        )

    months = (await get_json(client, "/earnings"))["paidByMonth"]

    assert [month["paidEgp"] for month in months] == [0] * 10 + [125_000, 250_000]
