import pytest

from tests.cobroke.api import accept_request
from tests.factories.cobroke import create_offer, create_offer_request
from tests.factories.leads import create_lead
from tests.factories.members import create_member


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
