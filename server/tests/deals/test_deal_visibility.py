import pytest

from moftah.deals.erasure import erase_member_data
from tests.deals.api import list_amounts
from tests.factories.deals import create_deal, create_deal_split
from tests.support.api import get_json, list_item_ids

OWNER_REQUESTS = [
    ("POST", "stage", {"stage": "contract"}),
    ("POST", "stage", {"stage": "cancelled"}),
    ("POST", "invoice", None),
    ("PUT", "sale-price", {"salePriceEgp": 1}),
    ("GET", "sale-price/preview?salePriceEgp=1", None),
    ("PUT", "splits/{member_id}", {"sharePct": 90}),
    ("GET", "splits/{member_id}/preview?sharePct=90", None),
    ("DELETE", "splits/{member_id}", None),
]


@pytest.fixture
async def deal(session):
    """The deal of another member."""
    return await create_deal(session, stage="reservation")


@pytest.fixture
async def shared_deal(session, deal, member):
    await create_deal_split(session, deal_id=deal.id, member_id=member.id, share_pct=40)
    return deal


async def test_deal_without_a_share_is_not_found(client, deal):
    assert (await client.get(f"/deals/{deal.id}")).status_code == 404


@pytest.mark.parametrize("path", ["/deals", "/payouts"])
async def test_deal_without_a_share_is_not_listed(client, deal, path):
    assert await list_item_ids(client, path) == []


@pytest.mark.parametrize("is_partner", [False, True])
@pytest.mark.parametrize(("method", "path", "body"), OWNER_REQUESTS)
async def test_owner_route_is_not_found_for_another_member(
    client, session, member, deal, is_partner, method, path, body
):
    split = await create_deal_split(
        session, deal_id=deal.id, member_id=member.id if is_partner else None
    )
    url = f"/deals/{deal.id}/{path.format(member_id=split.member_id)}"

    assert (await client.request(method, url, json=body)).status_code == 404


async def test_partner_sees_their_own_share(client, shared_deal):
    assert (await get_json(client, f"/deals/{shared_deal.id}"))["ownShareEgp"] == 50_000


@pytest.mark.parametrize("path", ["/deals/{deal_id}", "/deals", "/payouts"])
async def test_partner_does_not_see_the_client_phone(client, shared_deal, path):
    response = await client.get(path.format(deal_id=shared_deal.id))

    assert "Test Client" in response.text
    assert "+201000000001" not in response.text


async def test_partner_has_no_actions(client, shared_deal):
    actions = (await get_json(client, f"/deals/{shared_deal.id}"))["actions"]

    assert not any(actions.values())


async def test_erasure_of_the_owner_keeps_the_shares(client, session, shared_deal):
    await erase_member_data(session, member_id=shared_deal.owner_id)

    assert list_amounts(await get_json(client, f"/deals/{shared_deal.id}")) == [75_000, 50_000]
