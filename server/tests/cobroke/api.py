from tests.deals.api import post_deal
from tests.factories.inventory import create_unit
from tests.support.api import get_json


async def accept_request(client, request, lead=None):
    return await client.post(
        f"/offers/{request.offer_id}/requests/{request.id}/acceptance",
        json={"leadId": str(lead.id) if lead else None},
    )


async def start_deal(client, session, lead, **unit_fields):
    unit = await create_unit(session, **unit_fields)
    return (await post_deal(client, lead=lead, unit=unit)).json()


async def get_match_status(client, offer):
    return (await get_json(client, f"/offers/{offer.id}"))["matchStatus"]
