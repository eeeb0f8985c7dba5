from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead


async def post_deal(client, *, lead, unit):
    return await client.post("/deals", json={"leadId": str(lead.id), "unitId": str(unit.id)})


async def test_new_deal_calculates_the_payout_from_the_list_price(client, session, member):
    lead = await create_lead(session, owner_id=member.id)
    unit = await create_unit(session, price_egp=5_000_000)

    response = await post_deal(client, lead=lead, unit=unit)

    assert response.json()["payoutEgp"] == 125_000


async def test_deal_on_a_reserved_unit_is_a_conflict(client, session, member):
    lead = await create_lead(session, owner_id=member.id)
    unit = await create_unit(session, sheet_status="reserved")

    response = await post_deal(client, lead=lead, unit=unit)

    assert (response.status_code, response.json()["code"]) == (409, "unit_not_available")


async def test_deal_for_the_lead_of_another_member_is_not_found(client, session):
    lead = await create_lead(session)
    unit = await create_unit(session)

    response = await post_deal(client, lead=lead, unit=unit)

    assert response.status_code == 404
