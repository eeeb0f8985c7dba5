from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.notifications.models import Notification


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Delete the member's notifications. Push tokens are deleted with their sessions."""
    await session.execute(delete(Notification).where(Notification.member_id == member_id))
