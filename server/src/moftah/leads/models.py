from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from moftah.core.models import EgpColumn, Entity, InsertTimeColumn, NamedEntity
from moftah.members.models import Member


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


def get_inserted_creation_time(context: Any) -> datetime:  # noqa: ANN401 (untyped in SQLAlchemy)
    created_at: datetime = context.get_current_parameters()["created_at"]
    return created_at


class Lead(NamedEntity):
    __tablename__ = "leads"
    __table_args__ = (
        Index(None, "owner_id", "received_at", "id"),
        Index(None, "owner_id", "status", "received_at", "id"),
        Index(None, "owner_id", "phone"),
        Index(None, "owner_id", "follow_up_at", postgresql_where=text("follow_up_at IS NOT NULL")),
        Index(None, "received_at", "id"),
        Index(None, "source", "received_at", "id"),
        Index(
            "ix_leads_pending_follow_up",
            "follow_up_at",
            postgresql_where=text("follow_up_at IS NOT NULL AND NOT is_follow_up_notified"),
        ),
        Index(
            "ix_leads_search",
            "search_key",
            "phone",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops", "phone": "gin_trgm_ops"},
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    phone: Mapped[str]
    interest: Mapped[str | None]
    budget_egp: Mapped[EgpColumn | None]
    status: Mapped[LeadStatus] = mapped_column(default=LeadStatus.NEW)
    source: Mapped[LeadSource] = mapped_column(default=LeadSource.SELF)
    follow_up_at: Mapped[datetime | None]
    is_follow_up_notified: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[InsertTimeColumn]
    # The time of the latest reassignment, or created_at. Lists are sorted by it.
    received_at: Mapped[datetime] = mapped_column(default=get_inserted_creation_time)

    owner: Mapped[Member] = relationship(lazy="raise")


class LeadNote(Entity):
    __tablename__ = "lead_notes"
    __table_args__ = (Index(None, "lead_id", "author_id", "created_at", "id"),)

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    text: Mapped[str]
    created_at: Mapped[InsertTimeColumn]
