"""The lock that keeps a member's own writes and the deletion of that member apart.

Each is the first lock of its transaction, so waiting for it cannot cause a deadlock.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.models import AuthSession
from moftah.members.models import Member

LOCK_KEY: ColumnElement[int] = func.hashtextextended(func.concat("member-deletion:", Member.id), 0)


async def lock_for_member_write(session: AsyncSession, *, auth_session_id: UUID) -> None:
    """Wait for a running deletion of the session's member, and hold back a later one."""
    await session.execute(
        select(func.pg_advisory_xact_lock_shared(LOCK_KEY))
        .join_from(Member, AuthSession, AuthSession.account_id == Member.account_id)
        .where(AuthSession.id == auth_session_id)
    )


async def lock_for_deletion(session: AsyncSession, *, member_id: UUID) -> None:
    """Wait for the member's running writes, and hold back later ones."""
    await session.execute(
        select(func.pg_advisory_xact_lock(LOCK_KEY)).where(Member.id == member_id)
    )
