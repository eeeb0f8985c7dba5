from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity, InsertTimeColumn
from moftah.media.urls import build_document_url
from moftah.members.models import MemberDetails

REVIEW_PERIOD = timedelta(hours=48)
REJECTION_RETENTION = timedelta(days=90)


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Application(MemberDetails, Entity):
    __tablename__ = "applications"
    __table_args__ = (
        Index(
            "uq_applications_pending_email",
            "email",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "status", "submitted_at", "id"),
        Index(None, "submitted_at", "id"),
    )

    email: Mapped[str]
    document_id: Mapped[UUID] = mapped_column(ForeignKey("media_files.id"), index=True)
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)
    rejection_reason: Mapped[str | None]
    # The member that the approval created.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    submitted_at: Mapped[InsertTimeColumn]
    reviewed_at: Mapped[datetime | None]

    @property
    def review_due_at(self) -> datetime:
        return self.submitted_at + REVIEW_PERIOD

    @property
    def doc_url(self) -> str:
        return build_document_url(self.document_id)
