from datetime import datetime, timedelta
from enum import StrEnum
from math import ceil
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from moftah.catalog.models import Project
from moftah.core.clock import get_now
from moftah.core.models import Entity, InsertTimeColumn
from moftah.leads.models import Lead
from moftah.members.models import Member


class CilStatus(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"


ACTIVE_CIL_STATUSES = (CilStatus.SUBMITTED, CilStatus.APPROVED)
ACTIVE_STATUS_PREDICATE = text("status IN ('submitted', 'approved')")
PROTECTION_DURATION = timedelta(days=30)
EXPIRY_WARNING_PERIOD = timedelta(days=3)


class Cil(Entity):
    """A client identification letter: a member's claim on one phone number at one project."""

    __tablename__ = "cils"
    __table_args__ = (
        Index(
            "uq_cils_active_phone_project",
            "phone",
            "project_id",
            unique=True,
            postgresql_where=ACTIVE_STATUS_PREDICATE,
        ),
        Index(None, "phone", "project_id"),
        Index(None, "member_id", "submitted_at", "id"),
        Index(None, "status", "submitted_at", "id"),
        Index(None, "status", "expires_at"),
        Index(None, "submitted_at", "id"),
        CheckConstraint("status <> 'approved' OR expires_at IS NOT NULL", "approved_has_expiry"),
    )

    number: Mapped[int] = mapped_column(Identity(start=1001), unique=True)
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), index=True)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # client_name and phone are copied from the lead, as the letter states them.
    client_name: Mapped[str]
    phone: Mapped[str]
    # Stays `approved` past expires_at until a job updates it; current_status is always exact.
    status: Mapped[CilStatus] = mapped_column(default=CilStatus.SUBMITTED)
    is_letter_mailed: Mapped[bool] = mapped_column(default=False)
    is_expiry_warning_sent: Mapped[bool] = mapped_column(default=False)
    rejection_reason: Mapped[str | None]
    submitted_at: Mapped[InsertTimeColumn]
    decided_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]

    lead: Mapped[Lead] = relationship(lazy="raise")
    project: Mapped[Project] = relationship(lazy="raise")
    member: Mapped[Member] = relationship(lazy="raise")

    @property
    def remaining_duration(self) -> timedelta | None:
        """The time until expires_at, negative after it, or None unless status is `approved`."""
        if self.status == CilStatus.APPROVED and self.expires_at:
            return self.expires_at - get_now()
        return None

    @property
    def days_left(self) -> int | None:
        """The remaining days of protection, rounded up, or None without protection."""
        duration = self.remaining_duration
        if duration is None or duration <= timedelta():
            return None
        return ceil(duration / timedelta(days=1))

    @property
    def current_status(self) -> CilStatus:
        if self.status == CilStatus.APPROVED and self.days_left is None:
            return CilStatus.EXPIRED
        return self.status

    @property
    def is_active(self) -> bool:
        return self.current_status in ACTIVE_CIL_STATUSES

    @property
    def is_expiring(self) -> bool:
        return self.days_left is not None and self.days_left <= EXPIRY_WARNING_PERIOD.days

    @property
    def is_lead_reassigned(self) -> bool:
        return self.lead.owner_id != self.member_id

    @property
    def developer_name(self) -> str:
        return self.project.developer.name
