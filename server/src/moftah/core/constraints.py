"""Reporting of a violated database constraint as a business conflict."""

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.errors import ConflictError


async def flush_changes(session: AsyncSession, *, on_violation: ConflictError) -> None:
    """Flush session, and raise on_violation if a unique or foreign key constraint refuses it."""
    try:
        await session.flush()
    except IntegrityError as error:
        raise on_violation from error
