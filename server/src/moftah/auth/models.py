from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Base, Entity, InsertTimeColumn


class AuthSession(Entity):
    """A sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[InsertTimeColumn]


class CodePurpose(StrEnum):
    INVITATION = "invitation"
    RESET = "reset"


class OneTimeCode(Base):
    """A mailed code that sets a password.

    An account has one per purpose, so a reset request cannot replace an invitation.
    """

    __tablename__ = "one_time_codes"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """The attempts in a window that starts at the first attempt and ends at expires_at."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
