from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from moftah.catalog.models import Project
from moftah.core.models import Entity, InsertTimeColumn
from moftah.leads.models import Lead


class VisitStatus(StrEnum):
    BOOKED = "booked"
    CANCELLED = "cancelled"
    DONE = "done"


class VisitSlot(Entity):
    __tablename__ = "visit_slots"
    __table_args__ = (
        CheckConstraint("booked BETWEEN 0 AND capacity", name="booked_within_capacity"),
        Index(
            "uq_visit_slots_project_start",
            "project_id",
            "starts_at",
            unique=True,
            postgresql_where=text("cancelled_at IS NULL"),
        ),
        Index(None, "starts_at", "id"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    starts_at: Mapped[datetime]
    capacity: Mapped[int]
    booked: Mapped[int] = mapped_column(default=0)
    meeting_point: Mapped[str]
    cancelled_at: Mapped[datetime | None]

    project: Mapped[Project] = relationship(lazy="raise")

    @property
    def free_seat_count(self) -> int:
        return self.capacity - self.booked


class Visit(Entity):
    __tablename__ = "visits"
    __table_args__ = (
        Index(
            "uq_visits_slot_lead",
            "slot_id",
            "lead_id",
            unique=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
        Index(None, "member_id", "starts_at", "id"),
        Index(None, "slot_id", "created_at", "id"),
        Index(None, "reminder_due_at", postgresql_where=text("reminder_due_at IS NOT NULL")),
    )

    slot_id: Mapped[UUID] = mapped_column(ForeignKey("visit_slots.id"))
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.BOOKED)
    # A copy of the slot's immutable starts_at, so that a member's visits page on one index.
    starts_at: Mapped[datetime]
    # NULL if no reminder is pending.
    reminder_due_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]

    slot: Mapped[VisitSlot] = relationship(lazy="raise")
    lead: Mapped[Lead] = relationship(lazy="raise")
