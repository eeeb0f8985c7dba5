from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.applications.models import Application
from moftah.media.models import MediaFile
from moftah.members.service import get_member


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Delete the member's applications, rejected ones included.

    The member becomes the owner of their documents, so that these are deleted with the member's
    other media.
    """
    member = await get_member(session, member_id)
    document_ids = await session.scalars(
        delete(Application)
        .where((Application.member_id == member_id) | (Application.email == member.email))
        .returning(Application.document_id)
    )
    await session.execute(
        update(MediaFile)
        .where(MediaFile.id.in_(document_ids.all()))
        .values(owner_account_id=member.account_id)
    )
