import asyncio
from collections import Counter

from tests.cobroke.api import accept_request
from tests.deals.api import list_amounts, list_notification_kinds
from tests.factories.cobroke import create_offer, create_offer_request
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.api import get_error, get_json, list_item_ids


async def test_poster_with_the_client_must_name_a_lead(client, offer_request):
    assert get_error(await accept_request(client, offer_request)) == (422, "offer_lead_required")


async def test_withdrawn_request_cannot_be_accepted(client, partner_client, offer_request, lead):
    await partner_client.delete(f"/offers/{offer_request.offer_id}/requests/mine")

    response = await accept_request(client, offer_request, lead)

    assert get_error(response) == (409, "offer_request_not_pending")


async def test_match_leaves_the_board(client, waiting_offer):
    assert await list_item_ids(client, "/offers") == []


async def test_match_notifies_the_taker(session, partner, waiting_offer):
    assert await list_notification_kinds(session, partner.id) == ["cobroke_accepted"]


async def test_both_sides_see_the_phone_of_the_other(client, partner_client, waiting_offer):
    poster_view = await get_json(client, f"/offers/{waiting_offer.id}")
    taker_view = await get_json(partner_client, f"/offers/{waiting_offer.id}")

    assert poster_view["match"]["counterpartPhone"] == "+201000000222"
    assert taker_view["match"]["counterpartPhone"] == "+201000000100"


async def test_partner_does_not_see_the_lead(partner_client, waiting_offer):
    assert (await get_json(partner_client, f"/offers/{waiting_offer.id}"))["match"]["lead"] is None


async def test_other_requester_is_declined_and_sees_no_match(
    client, session, sign_in, offer, offer_request, lead
):
    other_member = await create_member(session)
    await create_offer_request(session, offer_id=offer.id, requester_id=other_member.id)

    await accept_request(client, offer_request, lead)

    view = await get_json(await sign_in(other_member), f"/offers/{offer.id}")
    assert (view["ownRequest"]["status"], view["match"]) == ("declined", None)


async def test_fifty_concurrent_accepts_of_one_offer_have_one_winner(client, session, member):
    offer = await create_offer(session, poster_id=member.id, kind="have_unit")
    leads = [await create_lead(session) for _ in range(50)]
    requests = [
        await create_offer_request(
            session, offer_id=offer.id, requester_id=lead.owner_id, lead_id=lead.id
        )
        for lead in leads
    ]

    responses = await asyncio.gather(*(accept_request(client, request) for request in requests))

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "offer_not_open"): 49}


async def test_taker_of_a_client_offer_gets_the_split_pct(client, session, offer_request, lead):
    await create_deal(session, lead_id=lead.id)

    response = await accept_request(client, offer_request, lead)

    assert list_amounts(response.json()["match"]["deal"]) == [75_000, 50_000]


async def test_poster_of_a_unit_offer_gets_the_rest(
    partner_client, session, lead, unit_offer_request
):
    await create_deal(session, lead_id=lead.id)

    deal = (await accept_request(partner_client, unit_offer_request)).json()["match"]["deal"]

    assert (deal["isOwner"], deal["ownShareEgp"]) == (False, 37_500)


async def test_request_whose_lead_was_reassigned_is_outdated(
    partner_client, session, lead, unit_offer_request
):
    lead.owner_id = (await create_member(session)).id
    await session.flush()

    response = await accept_request(partner_client, unit_offer_request)

    assert get_error(response) == (409, "offer_request_outdated")


async def test_locked_shares_refuse_the_match(client, session, offer, offer_request, lead):
    await create_deal(session, lead_id=lead.id, stage="contract", payout_status="invoiced")

    assert get_error(await accept_request(client, offer_request, lead)) == (409, "shares_locked")
    assert await list_item_ids(client, "/offers") == [str(offer.id)]


async def test_full_shares_refuse_the_match(client, session, offer_request, lead):
    deal = await create_deal(session, lead_id=lead.id)
    await create_deal_split(session, deal_id=deal.id, share_pct=60)

    assert get_error(await accept_request(client, offer_request, lead)) == (409, "shares_full")


async def test_agreed_share_replaces_a_direct_share(client, session, offer_request, lead, partner):
    deal = await create_deal(session, lead_id=lead.id)
    await create_deal_split(session, deal_id=deal.id, member_id=partner.id, share_pct=30)

    response = await accept_request(client, offer_request, lead)

    assert list_amounts(response.json()["match"]["deal"]) == [75_000, 50_000]
