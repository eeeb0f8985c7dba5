from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.quotes.models import Quote


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Delete the quotes of member_id. Their PDFs are deleted with the member's media files."""
    await session.execute(delete(Quote).where(Quote.member_id == member_id))
