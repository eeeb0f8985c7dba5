import pytest

from tests.deals.api import list_amounts
from tests.factories.deals import create_deal, create_deal_split
from tests.support.api import get_error, get_json


async def put_sale_price(client, deal, sale_price_egp):
    return await client.put(f"/deals/{deal.id}/sale-price", json={"salePriceEgp": sale_price_egp})


@pytest.fixture
async def deal(session, member):
    deal = await create_deal(session, owner_id=member.id, stage="contract")
    await create_deal_split(session, deal_id=deal.id, share_pct=50)
    return deal


async def test_correction_recalculates_every_share(client, deal):
    response = await put_sale_price(client, deal, 5_000_020)

    assert list_amounts(response.json()) == [62_501, 62_500]


async def test_correction_changes_the_earnings(client, deal):
    await put_sale_price(client, deal, 4_000_000)

    assert (await get_json(client, "/earnings"))["expectedEgp"] == 50_000


async def test_history_records_a_repeated_correction_once(client, deal):
    await put_sale_price(client, deal, 4_000_000)
    response = await put_sale_price(client, deal, 4_000_000)

    [change] = response.json()["priceHistory"]
    assert (change["previousPriceEgp"], change["priceEgp"]) == (5_000_000, 4_000_000)


async def test_preview_shows_the_amounts_without_saving(client, deal):
    preview = await get_json(client, f"/deals/{deal.id}/sale-price/preview", salePriceEgp=4_000_000)

    assert list_amounts(preview) == [50_000, 50_000]
    assert (await get_json(client, f"/deals/{deal.id}"))["salePriceEgp"] == 5_000_000


@pytest.mark.parametrize(
    ("stage", "payout_status"), [("contract", "invoiced"), ("closed", "paid"), ("cancelled", None)]
)
async def test_price_is_locked(client, session, member, stage, payout_status):
    deal = await create_deal(session, owner_id=member.id, stage=stage, payout_status=payout_status)

    assert get_error(await put_sale_price(client, deal, 4_000_000)) == (409, "sale_price_locked")
