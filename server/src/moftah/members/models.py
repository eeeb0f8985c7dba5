from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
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


class Member(Entity):
    __tablename__ = "members"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), unique=True)
    type: Mapped[MemberType]
    full_name: Mapped[str]
    search_key: Mapped[str]
    phone: Mapped[str]
    license_no: Mapped[str]
    firm_name: Mapped[str | None]
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"))
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.ACTIVE)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    push_opt_in: Mapped[bool] = mapped_column(default=False)
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]

    account: Mapped[Account] = relationship(lazy="raise")

    @validates("full_name")
    def update_search_key(self, _: str, full_name: str) -> str:
        self.search_key = build_search_key(full_name)
        return full_name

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
