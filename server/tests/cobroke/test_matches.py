import asyncio
from collections import Counter

import pytest

from moftah.deals.erasure import erase_member_data
from tests.deals.api import list_amounts, list_notification_kinds, post_deal, post_stage, put_share
from tests.factories.catalog import create_project
from tests.factories.cobroke import create_offer, create_offer_request
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.api import get_error, get_json, list_item_ids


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


@pytest.fixture
async def lead(session, member):
    return await create_lead(session, owner_id=member.id)


@pytest.fixture
async def partner(session):
    return await create_member(session, phone="+201000000222")


@pytest.fixture
async def partner_client(sign_in, partner):
    return await sign_in(partner)


@pytest.fixture
async def offer(session, member):
    """The member's have_client offer, which gives its taker 40%."""
    return await create_offer(session, poster_id=member.id)


@pytest.fixture
async def offer_request(session, offer, partner):
    return await create_offer_request(session, offer_id=offer.id, requester_id=partner.id)


@pytest.fixture
async def waiting_offer(client, offer, offer_request, lead):
    (await accept_request(client, offer_request, lead)).raise_for_status()
    return offer


@pytest.fixture
async def unit_offer_request(session, member, partner, lead):
    """The member's request on the partner's have_unit offer, which gives its taker 70%."""
    offer = await create_offer(session, poster_id=partner.id, kind="have_unit", split_pct=70)
    return await create_offer_request(
        session, offer_id=offer.id, requester_id=member.id, lead_id=lead.id
    )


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


async def test_match_without_a_deal_is_waiting(partner_client, waiting_offer):
    assert await get_match_status(partner_client, waiting_offer) == "waiting"


async def test_waiting_split_attaches_to_the_next_deal_only(client, session, lead, waiting_offer):
    assert list_amounts(await start_deal(client, session, lead)) == [75_000, 50_000]
    assert list_amounts(await start_deal(client, session, lead)) == [125_000]


async def test_deal_preview_includes_a_waiting_split(client, session, lead, waiting_offer):
    unit = await create_unit(session)

    preview = await get_json(client, "/deal-preview", leadId=lead.id, unitId=unit.id)

    assert list_amounts(preview) == [75_000, 50_000]


@pytest.mark.parametrize(
    ("phone", "expected"), [("+201000000001", [75_000, 50_000]), ("+201000000002", [125_000])]
)
async def test_waiting_split_follows_the_phone_to_another_lead(
    client, session, member, waiting_offer, phone, expected
):
    other_lead = await create_lead(session, owner_id=member.id, phone=phone)

    assert list_amounts(await start_deal(client, session, other_lead)) == expected


async def test_waiting_split_ignores_the_deals_of_other_members(session, sign_in, waiting_offer):
    other_member = await create_member(session)
    other_lead = await create_lead(session, owner_id=other_member.id)

    deal = await start_deal(await sign_in(other_member), session, other_lead)

    assert list_amounts(deal) == [125_000]


async def test_split_attaches_only_in_the_project_of_the_offer(
    client, session, offer, offer_request, lead
):
    offer.project_id = (await create_project(session)).id
    await create_deal(session, lead_id=lead.id)
    await accept_request(client, offer_request, lead)

    other_deal = await start_deal(client, session, lead)
    project_deal = await start_deal(client, session, lead, project_id=offer.project_id)

    assert (list_amounts(other_deal), list_amounts(project_deal)) == ([125_000], [75_000, 50_000])


async def test_split_that_does_not_fit_keeps_waiting(client, session, member, lead, waiting_offer):
    second_offer = await create_offer(session, poster_id=member.id, split_pct=60)
    request = await create_offer_request(session, offer_id=second_offer.id)
    await accept_request(client, request, lead)

    assert list_amounts(await start_deal(client, session, lead)) == [75_000, 50_000]
    assert await get_match_status(client, second_offer) == "waiting"


async def test_accept_concurrent_with_a_new_deal_attaches_the_split(
    client, session, member, offer, offer_request, lead
):
    duplicate_lead = await create_lead(session, owner_id=member.id, phone=lead.phone)
    unit = await create_unit(session)

    await asyncio.gather(
        accept_request(client, offer_request, lead),
        post_deal(client, lead=duplicate_lead, unit=unit),
    )

    assert await get_match_status(client, offer) == "attached"


async def test_owner_cannot_lower_a_board_share_at_eoi(
    client, session, lead, partner, waiting_offer
):
    deal = await start_deal(client, session, lead)

    response = await put_share(client, deal["id"], partner.id, 10)

    assert get_error(response) == (409, "share_protected")


async def test_cancelling_returns_the_split_to_waiting(client, session, lead, waiting_offer):
    deal = await start_deal(client, session, lead)

    await post_stage(client, deal["id"], "cancelled")

    assert await get_match_status(client, waiting_offer) == "waiting"
    assert list_amounts(await start_deal(client, session, lead)) == [75_000, 50_000]


@pytest.fixture
async def two_deal_ids(client, session, lead, waiting_offer):
    """Two eoi deals of the client. The board split is on the first."""
    return [(await start_deal(client, session, lead))["id"] for _ in range(2)]


async def get_amounts(client, deal_id):
    return list_amounts(await get_json(client, f"/deals/{deal_id}"))


async def test_cancelling_moves_the_split_to_the_other_deal_of_the_client(client, two_deal_ids):
    first_id, second_id = two_deal_ids

    await post_stage(client, first_id, "cancelled")

    assert await get_amounts(client, second_id) == [75_000, 50_000]


async def test_reserving_takes_the_split_from_another_eoi_of_the_client(client, two_deal_ids):
    first_id, second_id = two_deal_ids

    response = await post_stage(client, second_id, "reservation")

    assert list_amounts(response.json()) == [75_000, 50_000]
    assert await get_amounts(client, first_id) == [125_000]


async def test_reserved_deal_keeps_its_split_when_another_is_reserved(client, two_deal_ids):
    for deal_id in two_deal_ids:
        await post_stage(client, deal_id, "reservation")

    assert await get_amounts(client, two_deal_ids[0]) == [75_000, 50_000]


async def test_partner_is_told_that_the_split_moved(client, partner_client, two_deal_ids):
    await post_stage(client, two_deal_ids[0], "cancelled")

    notifications = (await get_json(partner_client, "/notifications"))["items"]
    titles = [notification["title"] for notification in notifications]
    assert "Your share moved to the client's other deal" in titles


async def test_other_partner_is_told_that_a_split_left_the_deal(client, session, two_deal_ids):
    first_id, second_id = two_deal_ids
    other_split = await create_deal_split(session, deal_id=first_id, share_pct=10)

    await post_stage(client, second_id, "reservation")

    assert await list_notification_kinds(session, other_split.member_id) == ["deal_split_changed"]


@pytest.mark.parametrize(
    ("direct_pct", "expected"), [(1, [75_000, 50_000]), (60, [50_000, 75_000])]
)
async def test_moved_split_absorbs_a_direct_share_and_keeps_the_higher(
    client, partner, two_deal_ids, direct_pct, expected
):
    first_id, second_id = two_deal_ids
    await put_share(client, second_id, partner.id, direct_pct)

    await post_stage(client, first_id, "cancelled")

    assert await get_amounts(client, second_id) == expected


async def test_split_waits_if_the_other_deal_is_full(client, session, waiting_offer, two_deal_ids):
    first_id, second_id = two_deal_ids
    await put_share(client, second_id, (await create_member(session)).id, 60)

    await post_stage(client, first_id, "cancelled")

    assert await get_match_status(client, waiting_offer) == "waiting"


async def test_reserving_takes_a_waiting_split_that_now_fits(client, session, two_deal_ids):
    first_id, second_id = two_deal_ids
    other_partner = await create_member(session)
    await put_share(client, second_id, other_partner.id, 60)
    await post_stage(client, first_id, "cancelled")
    await client.delete(f"/deals/{second_id}/splits/{other_partner.id}")

    response = await post_stage(client, second_id, "reservation")

    assert list_amounts(response.json()) == [75_000, 50_000]


async def test_split_waits_if_the_other_deal_is_invoiced(client, session, lead, waiting_offer):
    deal = await start_deal(client, session, lead)
    await create_deal(session, lead_id=lead.id, stage="contract", payout_status="invoiced")

    await post_stage(client, deal["id"], "cancelled")

    assert await get_match_status(client, waiting_offer) == "waiting"


async def test_split_does_not_move_out_of_the_project_of_the_offer(
    client, session, offer, offer_request, lead
):
    offer.project_id = (await create_project(session)).id
    await session.flush()
    await accept_request(client, offer_request, lead)
    project_deal = await start_deal(client, session, lead, project_id=offer.project_id)
    other_deal = await start_deal(client, session, lead)

    await post_stage(client, other_deal["id"], "reservation")
    await post_stage(client, project_deal["id"], "cancelled")

    assert await get_amounts(client, other_deal["id"]) == [125_000]


async def test_concurrent_cancellations_leave_the_split_waiting(
    client, waiting_offer, two_deal_ids
):
    await asyncio.gather(*(post_stage(client, deal_id, "cancelled") for deal_id in two_deal_ids))

    assert await get_match_status(client, waiting_offer) == "waiting"


async def test_released_split_no_longer_attaches(
    client, partner_client, session, lead, waiting_offer
):
    await partner_client.delete(f"/offers/{waiting_offer.id}/split")

    assert list_amounts(await start_deal(client, session, lead)) == [125_000]


async def test_release_notifies_the_owner(partner_client, session, member, waiting_offer):
    await partner_client.delete(f"/offers/{waiting_offer.id}/split")

    assert await list_notification_kinds(session, member.id) == ["cobroke_released"]


async def test_owner_cannot_release_the_split(client, waiting_offer):
    response = await client.delete(f"/offers/{waiting_offer.id}/split")

    assert get_error(response) == (409, "split_not_releasable")


async def test_attached_split_cannot_be_released(
    client, partner_client, session, lead, waiting_offer
):
    await start_deal(client, session, lead)

    response = await partner_client.delete(f"/offers/{waiting_offer.id}/split")

    assert get_error(response) == (409, "split_not_releasable")


async def test_admin_lists_waiting_matches(admin_client, session, waiting_offer):
    await create_offer(session)

    offer_ids = await list_item_ids(admin_client, "/admin/offers", isWaiting=True)

    assert offer_ids == [str(waiting_offer.id)]


async def test_admin_releases_a_waiting_split(admin_client, client, waiting_offer):
    await admin_client.delete(f"/admin/offers/{waiting_offer.id}/split")

    assert await get_match_status(client, waiting_offer) == "released"


async def test_share_that_an_admin_removes_is_released(
    admin_client, client, session, lead, partner, waiting_offer
):
    deal = await start_deal(client, session, lead)

    await admin_client.delete(f"/admin/deals/{deal['id']}/splits/{partner.id}")

    assert await get_match_status(client, waiting_offer) == "released"


async def test_erasure_releases_a_waiting_split(client, session, partner, waiting_offer):
    await erase_member_data(session, member_id=partner.id)

    assert await get_match_status(client, waiting_offer) == "released"
