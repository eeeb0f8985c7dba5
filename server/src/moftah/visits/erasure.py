from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.visits.models import Visit, VisitSlot
from moftah.visits.service import build_upcoming_condition, release_seat


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Cancel the upcoming visits of member_id. A visit holds no personal data of its own."""
    conditions = (Visit.member_id == member_id, build_upcoming_condition())
    slots = await session.scalars(
        select(VisitSlot)
        .where(VisitSlot.id.in_(select(Visit.slot_id).where(*conditions)))
        .order_by(VisitSlot.id)
        .with_for_update(key_share=True)
    )
    slots_by_id = {slot.id: slot for slot in slots}
    visits = await session.scalars(select(Visit).where(*conditions, Visit.slot_id.in_(slots_by_id)))
    for visit in visits:
        release_seat(visit, slots_by_id[visit.slot_id])
    await session.flush()
