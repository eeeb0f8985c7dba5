from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.alerts.models import SavedSearch


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    await session.execute(delete(SavedSearch).where(SavedSearch.member_id == member_id))
