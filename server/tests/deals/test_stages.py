import asyncio
from collections import Counter

import pytest

from tests.deals.api import post_stage
from tests.factories.deals import create_deal
from tests.factories.inventory import create_unit
from tests.factories.members import create_member
from tests.support.api import get_error, get_json

SHEET_CHANGES = [{"sheet_status": "reserved"}, {"sheet_status": "sold"}, {"is_listed": False}]


async def get_unit_status(client, deal):
    return (await get_json(client, f"/units/{deal.unit_id}"))["status"]


@pytest.mark.parametrize(
    ("stage", "target_stage"),
    [("eoi", "contract"), ("eoi", "closed"), ("reservation", "closed"), ("contract", "eoi")],
)
async def test_stage_other_than_the_next_is_refused(client, session, member, stage, target_stage):
    deal = await create_deal(session, owner_id=member.id, stage=stage)

    assert get_error(await post_stage(client, deal.id, target_stage)) == (409, "stage_out_of_order")


@pytest.mark.parametrize(
    ("stage", "target_stage"), [("closed", "cancelled"), ("cancelled", "reservation")]
)
async def test_finished_deal_cannot_change_stage(client, session, member, stage, target_stage):
    deal = await create_deal(session, owner_id=member.id, stage=stage)

    assert get_error(await post_stage(client, deal.id, target_stage)) == (409, "deal_not_open")


@pytest.mark.parametrize(
    ("stage", "target_stage", "expected"),
    [
        ("eoi", "reservation", "reserved"),
        ("reservation", "contract", "reserved"),
        ("contract", "closed", "sold"),
        ("reservation", "cancelled", "available"),
        ("contract", "cancelled", "available"),
    ],
)
async def test_stage_sets_the_unit_status(client, session, member, stage, target_stage, expected):
    deal = await create_deal(session, owner_id=member.id, stage=stage)

    await post_stage(client, deal.id, target_stage)

    assert await get_unit_status(client, deal) == expected


async def test_reservation_starts_payout_tracking(client, session, member):
    deal = await create_deal(session, owner_id=member.id)

    response = await post_stage(client, deal.id, "reservation")

    assert response.json()["payoutStatus"] == "expected"


async def test_double_tap_advances_once(client, session, member):
    deal = await create_deal(session, owner_id=member.id)

    await asyncio.gather(*(post_stage(client, deal.id, "reservation") for _ in range(2)))

    history = (await get_json(client, f"/deals/{deal.id}"))["stageHistory"]
    assert [change["stage"] for change in history] == ["eoi", "reservation"]


async def test_fifty_concurrent_reservations_of_one_unit_have_one_winner(session, sign_in):
    unit = await create_unit(session)
    requests = []
    for _ in range(50):
        owner = await create_member(session)
        deal = await create_deal(session, owner_id=owner.id, unit_id=unit.id)
        requests.append(post_stage(await sign_in(owner), deal.id, "reservation"))

    responses = await asyncio.gather(*requests)

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "unit_held"): 49}


@pytest.mark.parametrize("unit_fields", SHEET_CHANGES)
async def test_sheet_change_needs_a_confirmation(client, session, member, unit_fields):
    unit = await create_unit(session, **unit_fields)
    deal = await create_deal(session, owner_id=member.id, unit_id=unit.id)

    response = await post_stage(client, deal.id, "reservation")

    assert get_error(response) == (409, "sheet_change_unconfirmed")


@pytest.mark.parametrize("unit_fields", SHEET_CHANGES)
async def test_confirmed_sheet_change_allows_the_reservation(client, session, member, unit_fields):
    unit = await create_unit(session, **unit_fields)
    deal = await create_deal(session, owner_id=member.id, unit_id=unit.id)

    response = await post_stage(client, deal.id, "reservation", isSheetChangeConfirmed=True)

    assert response.json()["stage"] == "reservation"


@pytest.fixture
async def blocked_deal(session, member):
    """The member's deal at eoi on a unit that another deal holds."""
    holding_deal = await create_deal(session, stage="reservation")
    return await create_deal(session, owner_id=member.id, unit_id=holding_deal.unit_id)


async def test_hold_of_another_deal_blocks_despite_a_confirmation(client, blocked_deal):
    response = await post_stage(client, blocked_deal.id, "reservation", isSheetChangeConfirmed=True)

    assert get_error(response) == (409, "unit_held")


async def test_blocked_deal_offers_no_next_stage(client, blocked_deal):
    actions = (await get_json(client, f"/deals/{blocked_deal.id}"))["actions"]

    assert (actions["nextStage"], actions["unitConflict"]) == (None, "held")


async def test_cancelling_at_eoi_keeps_the_hold_of_another_deal(client, blocked_deal):
    await post_stage(client, blocked_deal.id, "cancelled")

    assert await get_unit_status(client, blocked_deal) == "reserved"


async def test_cancelling_stores_the_reason(client, session, member):
    deal = await create_deal(session, owner_id=member.id)

    response = await post_stage(client, deal.id, "cancelled", reason="Client withdrew")

    assert response.json()["cancellationReason"] == "Client withdrew"


@pytest.mark.parametrize("payout_status", ["expected", "invoiced"])
async def test_cancelling_voids_an_unpaid_payout(client, session, member, payout_status):
    deal = await create_deal(
        session, owner_id=member.id, stage="contract", payout_status=payout_status
    )

    response = await post_stage(client, deal.id, "cancelled")

    assert response.json()["payoutStatus"] is None


async def test_owner_cannot_cancel_a_paid_deal(client, session, member):
    deal = await create_deal(session, owner_id=member.id, stage="contract", payout_status="paid")

    assert get_error(await post_stage(client, deal.id, "cancelled")) == (409, "deal_already_paid")
