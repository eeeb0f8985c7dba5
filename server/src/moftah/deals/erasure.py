from uuid import UUID

from sqlalchemy import delete, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.deals.models import Deal, DealSplit


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Erase member_id's client phones and free text. Deals and shares stay as financial records.

    The member's board agreements end: a waiting split is deleted, and an attached one becomes a
    plain share, which a cancellation does not return to waiting.
    """
    is_party = or_(DealSplit.member_id == member_id, DealSplit.client_owner_id == member_id)
    await session.execute(delete(DealSplit).where(is_party, DealSplit.deal_id.is_(None)))
    await session.execute(
        update(DealSplit)
        .where(is_party, DealSplit.client_owner_id.is_not(None))
        .values(client_owner_id=None, client_phone=None, lead_id=None, project_id=None)
    )
    await session.execute(
        update(Deal)
        .where(Deal.owner_id == member_id, Deal.cancellation_reason.is_not(None))
        .values(cancellation_reason=None)
    )
