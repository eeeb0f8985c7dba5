from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.codes import revoke_codes
from moftah.auth.service import revoke_account_sessions
from moftah.members.service import get_member


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    member = await get_member(session, member_id)
    await revoke_codes(session, account_id=member.account_id)
    await revoke_account_sessions(session, account_id=member.account_id)
