from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.members.service import get_member
from moftah.outbox.models import OutboxMessage


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Delete the undelivered mail that is addressed to the member or sent in the member's name."""
    email = (await get_member(session, member_id)).email
    mail = OutboxMessage.payload
    await session.execute(
        delete(OutboxMessage).where(
            or_(mail["recipient"].astext == email, mail["reply_to"].astext == email)
        )
    )
