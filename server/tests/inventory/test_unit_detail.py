from datetime import UTC, datetime

from tests.factories.inventory import create_price_change, create_unit


async def test_detail_has_the_rounded_price_per_square_metre(client, session):
    unit = await create_unit(session, price_egp=5_000_000, area_m2=145)

    assert (await client.get(f"/units/{unit.id}")).json()["pricePerM2Egp"] == 34_483


async def test_price_history_has_the_latest_five_changes(client, session):
    unit = await create_unit(session)
    for day in range(1, 8):
        changed_at = datetime(2027, 1, day, tzinfo=UTC)
        await create_price_change(session, unit_id=unit.id, price_egp=day, changed_at=changed_at)

    history = (await client.get(f"/units/{unit.id}")).json()["priceHistory"]

    assert [change["priceEgp"] for change in history] == [7, 6, 5, 4, 3]


async def test_unlisted_unit_still_opens(client, session):
    unit = await create_unit(session, is_listed=False)

    assert (await client.get(f"/units/{unit.id}")).json()["isListed"] is False
