import pytest

from tests.factories.cobroke import create_offer, create_offer_request
from tests.factories.deals import create_deal, create_deal_split
from tests.support.api import get_json
from tests.support.statements import record_statements


async def create_list_items(session, member, *, item_count):
    for _ in range(item_count):
        deal = await create_deal(session, owner_id=member.id, stage="reservation")
        await create_deal_split(session, deal_id=deal.id)
        offer = await create_offer(session)
        await create_offer_request(session, offer_id=offer.id, requester_id=member.id)


async def count_statements(client, path):
    with record_statements() as statements:
        await get_json(client, path)
    return len(statements)


@pytest.mark.parametrize(
    "path", ["/deals", "/payouts", "/offers", "/admin/deals", "/admin/payouts", "/admin/offers"]
)
async def test_statement_count_does_not_grow_with_the_page(
    client, admin_client, session, member, path
):
    list_client = admin_client if path.startswith("/admin") else client
    await create_list_items(session, member, item_count=1)
    expected = await count_statements(list_client, path)

    await create_list_items(session, member, item_count=4)

    assert 0 < await count_statements(list_client, path) == expected
