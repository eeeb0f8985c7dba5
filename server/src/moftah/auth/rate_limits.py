"""Rate limits, counted in PostgreSQL so that they hold across server processes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.errors import RateLimitedError
from moftah.auth.models import RateLimitCounter
from moftah.core.clock import get_now
from moftah.core.database import SessionFactory


@dataclass(frozen=True)
class RateLimit:
    action: str
    subject: str
    max_attempt_count: int
    window_minutes: int

    @property
    def key(self) -> str:
        """A digest, so that the table stores no email or address."""
        return sha256(f"{self.action} {self.subject}".encode()).hexdigest()

    def build_error(self) -> RateLimitedError:
        return RateLimitedError(
            f"action={self.action} is limited to {self.max_attempt_count} attempts "
            f"in {self.window_minutes} minutes"
        )


def build_account_limit(action: str, client_address: str, *, email: str) -> RateLimit:
    """The subject includes client_address, so that another client cannot lock a member out."""
    return RateLimit(action, f"{client_address} {email}", max_attempt_count=10, window_minutes=15)


def build_credential_limits(action: str, client_address: str, *, email: str) -> list[RateLimit]:
    return [
        build_account_limit(action, client_address, email=email),
        RateLimit(action, client_address, max_attempt_count=100, window_minutes=15),
    ]


async def require_remaining_attempt(session: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Raise RateLimitedError if one of limits is used up. Counts nothing."""
    for limit in limits:
        exhausted_key = await session.scalar(
            select(RateLimitCounter.key).where(
                RateLimitCounter.key == limit.key,
                RateLimitCounter.expires_at > get_now(),
                RateLimitCounter.attempt_count >= limit.max_attempt_count,
            )
        )
        if exhausted_key:
            raise limit.build_error()


async def count_attempt(session: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Count an attempt, or raise RateLimitedError if it exceeds one of limits.

    A rollback undoes the count, so an attempt that can fail needs a transaction of its own.
    """
    now = get_now()
    is_open = RateLimitCounter.expires_at > now
    for limit in limits:
        window_end = now + timedelta(minutes=limit.window_minutes)
        attempt_counts = await session.scalars(
            insert(RateLimitCounter)
            .values(key=limit.key, attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case((is_open, RateLimitCounter.attempt_count + 1), else_=1),
                    "expires_at": case((is_open, RateLimitCounter.expires_at), else_=window_end),
                },
            )
            .returning(RateLimitCounter.attempt_count)
        )
        if attempt_counts.one() > limit.max_attempt_count:
            raise limit.build_error()


async def count_signed_out_attempt(
    session_factory: SessionFactory, *, action: str, client_address: str
) -> None:
    """Count in a separate transaction, so that an attempt that is refused later counts too."""
    limit = RateLimit(action, client_address, max_attempt_count=30, window_minutes=60)
    async with session_factory.begin() as session:
        await count_attempt(session, [limit])


async def clear_attempts(session: AsyncSession, limit: RateLimit) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == limit.key))
