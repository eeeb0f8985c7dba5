from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, HttpUrl, StringConstraints, field_validator

from moftah.core.pagination import PageQuery
from moftah.core.schemas import MAX_TEXT_LENGTH, ApiModel, Name, Percent, SearchQuery
from moftah.inventory.enums import UnitStatus, UnitType
from moftah.sheets.failures import SheetErrorCode
from moftah.sheets.importing.schemas import SheetReport, SheetReviewReason
from moftah.sheets.models import SheetRunStatus, SheetRunTrigger
from moftah.sheets.reading.schemas import REQUIRED_FIELDS, SheetField, SheetMapping

# A header, a tab name or a cell, exactly as the sheet spells it.
SheetText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH)]


class SheetRunSummary(ApiModel):
    id: UUID
    source_id: UUID
    trigger: SheetRunTrigger
    status: SheetRunStatus
    file_name: str | None
    unit_count: int
    new_count: int
    repriced_count: int
    updated_count: int
    unlisted_count: int
    unchanged_count: int
    row_error_count: int
    unknown_value_count: int
    review_reasons: list[SheetReviewReason]
    can_confirm: bool
    error_code: SheetErrorCode | None
    error_message: str | None
    created_at: datetime
    confirmed_at: datetime | None
    finished_at: datetime | None


class SheetRunDetail(SheetRunSummary):
    report: SheetReport


class SheetRunQuery(PageQuery):
    status: SheetRunStatus | None = None


class SheetSourceHealth(StrEnum):
    HEALTHY = "healthy"
    SYNCING = "syncing"
    NEEDS_REVIEW = "needs_review"
    NEEDS_MAPPING = "needs_mapping"
    FAILING = "failing"
    STALE = "stale"
    NEVER_SYNCED = "never_synced"
    RETIRED = "retired"


class SheetSourceSummary(ApiModel):
    id: UUID
    name: str
    developer_id: UUID
    developer_name: str
    project_id: UUID | None
    project_name: str | None
    url: str | None
    file_name: str | None
    health: SheetSourceHealth
    listed_unit_count: int
    last_synced_at: datetime | None
    content_changed_at: datetime | None
    next_sync_at: datetime | None
    latest_run: SheetRunSummary | None


class SheetSourceDetail(SheetSourceSummary):
    mapping: SheetMapping


class SheetSourceQuery(PageQuery):
    search_query: SearchQuery | None = None
    developer_id: UUID | None = None
    health: SheetSourceHealth | None = Field(
        default=None, description="Without it, all sources that are not retired."
    )


class SheetSourceUpdate(ApiModel):
    name: Name
    url: HttpUrl | None = Field(default=None, description="Null for a source of uploads.")
    project_id: UUID | None = None


class SheetSourceCreate(SheetSourceUpdate):
    developer_id: UUID


class SheetMappingUpdate(ApiModel):
    """Choices to merge into the saved mapping."""

    columns: dict[SheetField, SheetText | None] = Field(
        default={}, description="Field to header. Null leaves an optional field unread."
    )
    types: dict[SheetText, UnitType | None] = Field(
        default={}, description="Null removes a choice."
    )
    statuses: dict[SheetText, UnitStatus | None] = Field(
        default={}, description="Null removes a choice."
    )
    projects: dict[SheetText, UUID | None] = Field(
        default={}, description="Null skips the units with that project name."
    )
    ignored_tabs: list[SheetText] | None = Field(
        default=None, description="Replaces the saved list."
    )

    @field_validator("columns")
    @classmethod
    def require_headers(cls, columns: dict[SheetField, str | None]) -> dict[SheetField, str | None]:
        for field, header in columns.items():
            if field in REQUIRED_FIELDS and not header:
                raise ValueError(f"field={field} is required and needs a header")
        return columns


class SheetProjectCreate(ApiModel):
    sheet_value: SheetText = Field(description="The project's name as the sheet spells it.")
    name: Name
    city: Name
    commission_rate: Percent
