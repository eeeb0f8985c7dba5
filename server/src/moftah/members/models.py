from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from moftah.core.language import Language
from moftah.core.models import Entity, InsertTimeColumn
from moftah.core.text import build_search_key
from moftah.media.urls import build_media_url


class MemberType(StrEnum):
    BROKER = "broker"
    INDIVIDUAL = "individual"


class MemberStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Account(Entity):
    """The credentials of a member or an admin."""

    __tablename__ = "accounts"

    email: Mapped[str] = mapped_column(unique=True)
    # NULL until the invitation is accepted.
    password_hash: Mapped[str | None]
    created_at: Mapped[InsertTimeColumn]


class MemberDetails:
    """The columns that a member and an application share."""

    type: Mapped[MemberType]
    full_name: Mapped[str]
    search_key: Mapped[str]
    phone: Mapped[str]
    license_no: Mapped[str]
    firm_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)

    @validates("full_name")
    def update_search_key(self, _: str, full_name: str) -> str:
        self.search_key = build_search_key(full_name)
        return full_name


class Member(MemberDetails, Entity):
    __tablename__ = "members"
    __table_args__ = (Index(None, "search_key", "id"), Index(None, "deletion_requested_at"))

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), unique=True)
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"), index=True)
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.ACTIVE)
    push_opt_in: Mapped[bool] = mapped_column(default=False)
    # Set while a request waits for an admin. Completing it clears this and sets deleted_at.
    deletion_requested_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]

    account: Mapped[Account] = relationship(lazy="raise")

    @property
    def is_invitation_pending(self) -> bool:
        return self.status is MemberStatus.ACTIVE and self.account.password_hash is None

    @property
    def email(self) -> str:
        return self.account.email

    @property
    def logo_url(self) -> str | None:
        return build_media_url(self.logo_id) if self.logo_id else None


class Admin(Entity):
    __tablename__ = "admins"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), unique=True)
    full_name: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[InsertTimeColumn]

    account: Mapped[Account] = relationship(lazy="raise")

    @property
    def email(self) -> str:
        return self.account.email

    @property
    def is_invitation_pending(self) -> bool:
        return self.is_active and self.account.password_hash is None
