from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.cobroke.models import CoBrokeOffer, CoBrokeRequest, OfferRequestStatus, OfferStatus
from moftah.cobroke.records import lock_offer
from moftah.cobroke.service import close_offer


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Close member_id's open offers and pending requests, and erase the text the member wrote."""
    open_offer_ids = await session.scalars(
        select(CoBrokeOffer.id)
        .filter_by(poster_id=member_id, status=OfferStatus.OPEN)
        .with_for_update(key_share=True)
    )
    for offer_id in open_offer_ids.all():
        await close_offer(session, await lock_offer(session, offer_id))
    await session.execute(update(CoBrokeOffer).filter_by(poster_id=member_id).values(summary=""))

    update_requests = update(CoBrokeRequest).filter_by(requester_id=member_id)
    await session.execute(update_requests.values(message=None, lead_id=None))
    await session.execute(
        update_requests.filter_by(status=OfferRequestStatus.PENDING).values(
            status=OfferRequestStatus.WITHDRAWN
        )
    )
