from decimal import Decimal

from moftah.cobroke.models import CoBrokeOffer, CoBrokeRequest, OfferKind
from tests.factories.base import insert_record
from tests.factories.members import create_member


async def create_offer(session, *, poster_id=None, **overrides):
    defaults = {
        "poster_id": poster_id or (await create_member(session)).id,
        "kind": OfferKind.HAVE_CLIENT,
        "summary": "Cash buyer for a villa",
        "split_pct": Decimal(40),
    }
    return await insert_record(session, CoBrokeOffer(**defaults | overrides))


async def create_offer_request(session, *, offer_id, requester_id=None, **overrides):
    defaults = {
        "offer_id": offer_id,
        "requester_id": requester_id or (await create_member(session)).id,
    }
    return await insert_record(session, CoBrokeRequest(**defaults | overrides))
