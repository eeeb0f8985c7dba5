"""Loading and locking of offers. moftah.deals.locks states the lock order."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.cobroke.models import CoBrokeOffer, CoBrokeRequest, OfferRequestStatus, OfferStatus
from moftah.core.records import get_record
from moftah.members.models import Member, MemberStatus


def build_board_condition() -> ColumnElement[bool]:
    """Return a condition for the offers that every member sees."""
    return and_(
        CoBrokeOffer.status == OfferStatus.OPEN,
        CoBrokeOffer.poster.has(Member.status == MemberStatus.ACTIVE),
    )


def build_involvement_condition(member_id: UUID) -> ColumnElement[bool]:
    """Return a condition for the offers that member_id posted or requested, unless withdrawn."""
    posted_ids = select(CoBrokeOffer.id).where(CoBrokeOffer.poster_id == member_id)
    requested_ids = select(CoBrokeRequest.offer_id).where(
        CoBrokeRequest.requester_id == member_id,
        CoBrokeRequest.status != OfferRequestStatus.WITHDRAWN,
    )
    return CoBrokeOffer.id.in_(posted_ids.union_all(requested_ids))


def build_visibility_condition(member_id: UUID) -> ColumnElement[bool]:
    return or_(build_board_condition(), build_involvement_condition(member_id))


async def lock_offer(
    session: AsyncSession, offer_id: UUID, *conditions: ColumnElement[bool]
) -> CoBrokeOffer:
    await get_record(session, CoBrokeOffer, offer_id, *conditions, for_update=True)
    return await session.get_one(
        CoBrokeOffer,
        offer_id,
        options=[
            joinedload(CoBrokeOffer.poster),
            joinedload(CoBrokeOffer.project),
            joinedload(CoBrokeOffer.split),
        ],
        populate_existing=True,
    )
