from datetime import datetime
from enum import StrEnum
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, false, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from moftah.core.models import Entity, InsertTimeColumn, JsonObject


class SheetRunTrigger(StrEnum):
    SCHEDULE = "schedule"
    MANUAL = "manual"
    UPLOAD = "upload"
    MAPPING = "mapping"


class SheetRunStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    NEEDS_REVIEW = "needs_review"
    APPLIED = "applied"
    FAILED = "failed"
    DISCARDED = "discarded"
    SUPERSEDED = "superseded"


ACTIVE_STATUSES = (SheetRunStatus.QUEUED, SheetRunStatus.RUNNING)
OPEN_STATUSES = (*ACTIVE_STATUSES, SheetRunStatus.NEEDS_REVIEW)


class SheetSource(Entity):
    """A developer's sheet: polled at url, or uploaded if url is null."""

    __tablename__ = "sheet_sources"

    developer_id: Mapped[UUID] = mapped_column(ForeignKey("developers.id"), index=True)
    # The project of rows that name none.
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="SET NULL"))
    name: Mapped[str]
    url: Mapped[str | None]
    host: Mapped[str | None]
    # A serialized SheetMapping.
    mapping: Mapped[JsonObject] = mapped_column(default=dict)
    # True from a change of mapping until a run is confirmed. Meanwhile every run is a preview.
    is_mapping_unconfirmed: Mapped[bool] = mapped_column(server_default=false())
    # The upload that was applied last, which is read again when the mapping changes.
    file_name: Mapped[str | None]
    file_content: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)
    next_sync_at: Mapped[InsertTimeColumn]
    last_synced_at: Mapped[datetime | None]
    content_changed_at: Mapped[datetime | None]
    retired_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]

    @validates("url")
    def update_host(self, _: str, url: str | None) -> str | None:
        self.host = urlsplit(url).hostname if url else None
        return url


IS_POLLED = SheetSource.url.is_not(None) & SheetSource.retired_at.is_(None)


class SheetRun(Entity):
    __tablename__ = "sheet_runs"
    __table_args__ = (
        Index(None, "source_id", "created_at", "id"),
        Index(
            "uq_sheet_runs_open_source_id",
            "source_id",
            unique=True,
            postgresql_where=text("status IN ('queued', 'running', 'needs_review')"),
        ),
    )

    source_id: Mapped[UUID] = mapped_column(ForeignKey("sheet_sources.id"))
    trigger: Mapped[SheetRunTrigger]
    status: Mapped[SheetRunStatus] = mapped_column(default=SheetRunStatus.QUEUED)

    file_name: Mapped[str | None]
    # Kept only while the run is open.
    file_content: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)
    # The time of the download or upload. It becomes the source's last_synced_at.
    received_at: Mapped[datetime | None]

    # A running run whose lease has expired lost its worker, and is claimed again.
    lease_expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)

    unit_count: Mapped[int] = mapped_column(default=0)
    new_count: Mapped[int] = mapped_column(default=0)
    repriced_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    unlisted_count: Mapped[int] = mapped_column(default=0)
    row_error_count: Mapped[int] = mapped_column(default=0)
    # The number of project names, types and statuses that wait for a mapping.
    unknown_value_count: Mapped[int] = mapped_column(default=0)
    review_reasons: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
    # A serialized SheetReport.
    report: Mapped[JsonObject] = mapped_column(default=dict, deferred=True, deferred_raiseload=True)

    created_at: Mapped[InsertTimeColumn]
    confirmed_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]

    @property
    def unchanged_count(self) -> int:
        return self.unit_count - self.new_count - self.repriced_count - self.updated_count

    @property
    def can_confirm(self) -> bool:
        return self.status is SheetRunStatus.NEEDS_REVIEW and self.error_code is None
