"""Requests that name a member while the deletion of that member is not yet committed."""

from uuid import uuid4

import pytest

from moftah.deals.erasure import erase_member_data
from moftah.members.service import anonymize_member, lock_member
from tests.deals.api import list_amounts, post_deal, put_share
from tests.factories.cobroke import create_offer, create_offer_request
from tests.factories.deals import create_deal
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.api import get_error
from tests.support.locks import run_until_blocked


@pytest.fixture
async def partner(session):
    return await create_member(session)


@pytest.fixture
async def lead(session, member):
    return await create_lead(session, owner_id=member.id)


@pytest.fixture
async def accept_partner(client, session, member, partner, lead):
    offer = await create_offer(session, poster_id=member.id)
    request = await create_offer_request(session, offer_id=offer.id, requester_id=partner.id)
    path = f"/offers/{offer.id}/requests/{request.id}/acceptance"
    return lambda: client.post(path, json={"leadId": str(lead.id)})


@pytest.fixture
def send_during_deletion(app, session, partner):
    async def send_request(request):
        async with app.state.session_factory.begin() as deletion_session:
            anonymize_member(await lock_member(deletion_session, partner.id))
            await erase_member_data(deletion_session, member_id=partner.id)
            task = await run_until_blocked(session, request)
        return await task

    return send_request


async def test_member_gets_no_lead(admin_client, partner, send_during_deletion):
    body = {"id": str(uuid4()), "name": "Karim", "phone": "01000000002", "ownerId": str(partner.id)}

    response = await send_during_deletion(admin_client.post("/admin/leads", json=body))

    assert get_error(response) == (422, "invalid_assignee")


async def test_member_gets_no_share(client, session, lead, partner, send_during_deletion):
    deal = await create_deal(session, lead_id=lead.id)

    response = await send_during_deletion(put_share(client, deal.id, partner.id, 40))

    assert get_error(response) == (404, "not_found")


async def test_member_gets_no_match(accept_partner, send_during_deletion):
    response = await send_during_deletion(accept_partner())

    assert get_error(response) == (409, "offer_request_outdated")


async def test_new_deal_omits_the_waiting_split_of_the_member(
    client, session, lead, accept_partner, send_during_deletion
):
    await accept_partner()
    unit = await create_unit(session, price_egp=5_000_000)

    response = await send_during_deletion(post_deal(client, lead=lead, unit=unit))

    assert list_amounts(response.json()) == [125_000]
