import asyncio
from decimal import Decimal

import pytest

from tests.deals.api import post_deal
from tests.factories.catalog import create_project
from tests.factories.cils import create_approved_cil
from tests.factories.deals import create_deal
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.support.api import get_error, get_json, list_item_ids


@pytest.fixture
async def lead(session, member):
    return await create_lead(session, owner_id=member.id)


@pytest.fixture
async def unit(session):
    return await create_unit(session, price_egp=5_000_000)


async def test_new_deal_calculates_the_payout_from_the_list_price(client, lead, unit):
    response = await post_deal(client, lead=lead, unit=unit)

    assert response.json()["payoutEgp"] == 125_000


@pytest.mark.parametrize(
    ("sale_price_egp", "commission_rate", "expected"),
    [(5_000_020, "2.5", 125_001), (3_001_000, "4.35", 130_544)],
)
async def test_payout_of_a_typed_price_rounds_half_up(
    client, session, lead, sale_price_egp, commission_rate, expected
):
    project = await create_project(session, commission_rate=Decimal(commission_rate))
    unit = await create_unit(session, project_id=project.id)

    response = await post_deal(client, lead=lead, unit=unit, salePriceEgp=sale_price_egp)

    assert response.json()["payoutEgp"] == expected


async def test_new_deal_is_at_eoi_without_a_payout_status(client, lead, unit):
    deal = (await post_deal(client, lead=lead, unit=unit)).json()

    assert (deal["stage"], deal["payoutStatus"]) == ("eoi", None)


async def test_new_deal_converts_the_lead(client, lead, unit):
    await post_deal(client, lead=lead, unit=unit)

    assert (await get_json(client, f"/leads/{lead.id}"))["status"] == "converted"


async def test_later_rate_change_does_not_alter_a_recalculated_deal(client, session, lead):
    project = await create_project(session, commission_rate=Decimal("2.5"))
    unit = await create_unit(session, project_id=project.id)
    deal = (await post_deal(client, lead=lead, unit=unit)).json()
    project.commission_rate = Decimal(4)
    await session.flush()

    response = await client.put(f"/deals/{deal['id']}/sale-price", json={"salePriceEgp": 4_000_000})

    assert (response.json()["commissionRate"], response.json()["payoutEgp"]) == (2.5, 100_000)


@pytest.mark.parametrize(
    ("unit_fields", "expected_code"),
    [
        ({"sheet_status": "reserved"}, "unit_not_available"),
        ({"sheet_status": "sold"}, "unit_not_available"),
        ({"hold_status": "reserved"}, "unit_not_available"),
        ({"is_listed": False}, "unit_not_listed"),
    ],
)
async def test_unavailable_unit_blocks_a_deal(client, session, lead, unit_fields, expected_code):
    unit = await create_unit(session, **unit_fields)

    assert get_error(await post_deal(client, lead=lead, unit=unit)) == (409, expected_code)


async def test_cil_of_another_member_blocks_a_deal(client, session, lead, unit):
    await create_approved_cil(session, project_id=unit.project_id, phone=lead.phone)

    assert get_error(await post_deal(client, lead=lead, unit=unit)) == (409, "cil_conflict")


async def test_own_cil_does_not_block_a_deal(client, session, lead, unit):
    await create_approved_cil(session, project_id=unit.project_id, lead_id=lead.id)

    assert (await post_deal(client, lead=lead, unit=unit)).status_code == 201


async def test_several_deals_may_be_at_eoi_on_one_unit(client, session, lead, unit):
    await create_deal(session, unit_id=unit.id)

    assert (await post_deal(client, lead=lead, unit=unit)).status_code == 201


async def test_deal_for_the_lead_of_another_member_is_not_found(client, session, unit):
    response = await post_deal(client, lead=await create_lead(session), unit=unit)

    assert response.status_code == 404


async def test_concurrent_repeats_return_one_deal(client, lead, unit):
    responses = await asyncio.gather(*(post_deal(client, lead=lead, unit=unit) for _ in range(10)))

    deal_ids = {response.json()["id"] for response in responses}
    assert len(deal_ids) == 1
    assert await list_item_ids(client, "/deals") == list(deal_ids)


async def test_second_deal_with_another_price_is_a_conflict(client, lead, unit):
    await post_deal(client, lead=lead, unit=unit)

    response = await post_deal(client, lead=lead, unit=unit, salePriceEgp=4_000_000)

    assert get_error(response) == (409, "deal_already_active")


async def test_cancelled_deal_can_be_started_again(client, session, lead, unit):
    await create_deal(session, lead_id=lead.id, unit_id=unit.id, stage="cancelled")

    assert (await post_deal(client, lead=lead, unit=unit)).json()["stage"] == "eoi"


async def test_preview_calculates_the_payout_without_creating_a_deal(client, lead, unit):
    preview = await get_json(
        client, "/deal-preview", leadId=lead.id, unitId=unit.id, salePriceEgp=4_000_000
    )

    assert preview["payoutEgp"] == 100_000
    assert await list_item_ids(client, "/deals") == []


async def test_preview_reports_a_protected_client(client, session, lead, unit):
    await create_approved_cil(session, project_id=unit.project_id, phone=lead.phone)

    response = await client.get("/deal-preview", params={"leadId": lead.id, "unitId": unit.id})

    assert get_error(response) == (409, "cil_conflict")
