import asyncio

import pytest

from tests.cobroke.api import accept_request, get_match_status, start_deal
from tests.deals.api import list_amounts, post_deal, post_stage, put_share
from tests.factories.catalog import create_project
from tests.factories.cobroke import create_offer, create_offer_request
from tests.factories.deals import create_deal
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.api import get_error, get_json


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
