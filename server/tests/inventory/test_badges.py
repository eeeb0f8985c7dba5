from datetime import timedelta

import pytest

from moftah.core.clock import get_now
from tests.factories.inventory import create_price_change, create_unit


async def get_only_unit(client):
    (unit,) = (await client.get("/units")).json()["items"]
    return unit


@pytest.mark.parametrize(("age_days", "expected"), [(6, True), (8, False)])
async def test_unit_is_new_for_seven_days(client, session, age_days, expected):
    await create_unit(session, released_at=get_now() - timedelta(days=age_days))

    assert (await get_only_unit(client))["isNew"] is expected


@pytest.mark.parametrize(("age_days", "expected_egp"), [(6, 250_000), (8, None)])
async def test_price_drop_is_shown_for_seven_days(client, session, age_days, expected_egp):
    unit = await create_unit(session, price_egp=5_000_000)
    changed_at = get_now() - timedelta(days=age_days)
    await create_price_change(
        session, unit_id=unit.id, previous_price_egp=5_250_000, changed_at=changed_at
    )

    assert (await get_only_unit(client))["priceDropEgp"] == expected_egp


async def test_undoing_a_recent_rise_is_not_a_price_drop(client, session):
    unit = await create_unit(session, price_egp=5_000_000)
    await create_price_change(
        session, unit_id=unit.id, previous_price_egp=5_000_000, price_egp=6_000_000
    )
    await create_price_change(session, unit_id=unit.id, previous_price_egp=6_000_000)

    assert (await get_only_unit(client))["priceDropEgp"] is None
