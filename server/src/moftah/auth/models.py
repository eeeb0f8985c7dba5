from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity, InsertTimeColumn


class AuthSession(Entity):
    """A sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[InsertTimeColumn]
