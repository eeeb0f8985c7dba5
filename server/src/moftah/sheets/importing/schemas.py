"""What a run reports about a sheet."""

from enum import StrEnum

from pydantic import Field

from moftah.core.schemas import ApiModel, DecimalNumber
from moftah.sheets.reading.schemas import SheetLayout, SheetRowError


class SheetChangeKind(StrEnum):
    NEW = "new"
    REPRICED = "repriced"
    UPDATED = "updated"
    UNLISTED = "unlisted"


class SheetReviewReason(StrEnum):
    # An upload or a changed mapping is always previewed.
    PREVIEW = "preview"
    UNRESOLVED_COLUMNS = "unresolved_columns"
    NO_UNITS = "no_units"
    MOST_UNITS_UNLISTED = "most_units_unlisted"
    MEDIAN_PRICE_MOVED = "median_price_moved"


class SheetChange(ApiModel):
    kind: SheetChangeKind
    code: str
    project_name: str
    previous_price_egp: int | None
    price_egp: int | None
    price_change_pct: DecimalNumber | None


class SheetUnknownValue(ApiModel):
    value: str
    row_count: int


class SheetReport(ApiModel):
    """Each list holds at most 500 items; changes holds at most 500 of each kind."""

    layouts: list[SheetLayout] = Field(default=[])
    skipped_tabs: list[str] = Field(default=[])
    row_errors: list[SheetRowError] = Field(default=[])
    unknown_projects: list[SheetUnknownValue] = Field(default=[])
    unknown_types: list[SheetUnknownValue] = Field(default=[])
    unknown_statuses: list[SheetUnknownValue] = Field(default=[])
    changes: list[SheetChange] = Field(default=[])
