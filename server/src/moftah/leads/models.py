from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, validates

from moftah.core.models import EgpColumn, Entity, InsertTimeColumn
from moftah.core.text import build_search_key


class LeadStatus(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    QUALIFIED = "qualified"
    LOST = "lost"
    CONVERTED = "converted"


class LeadSource(StrEnum):
    SELF = "self"
    ASSIGNED = "assigned"


OPEN_LEAD_STATUSES = (LeadStatus.NEW, LeadStatus.CONTACTED, LeadStatus.QUALIFIED)


class Lead(Entity):
    __tablename__ = "leads"
    __table_args__ = (Index(None, "owner_id", "created_at", "id"), Index(None, "owner_id", "phone"))

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    name: Mapped[str]
    search_key: Mapped[str]
    phone: Mapped[str]
    interest: Mapped[str | None]
    budget_egp: Mapped[EgpColumn | None]
    status: Mapped[LeadStatus] = mapped_column(default=LeadStatus.NEW)
    source: Mapped[LeadSource] = mapped_column(default=LeadSource.SELF)
    follow_up_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]

    @validates("name")
    def update_search_key(self, _: str, name: str) -> str:
        self.search_key = build_search_key(name)
        return name
