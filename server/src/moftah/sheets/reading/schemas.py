"""The options and the results of reading a sheet."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from pydantic import Field

from moftah.core.schemas import ApiModel
from moftah.core.text import build_search_key
from moftah.inventory.enums import UnitStatus, UnitType


class SheetField(StrEnum):
    PROJECT = "project"
    CODE = "code"
    PRICE = "price"
    AREA = "area"
    TYPE = "type"
    BEDROOMS = "bedrooms"
    FLOOR = "floor"
    DELIVERY = "delivery"
    STATUS = "status"
    FINISHING = "finishing"
    READY = "ready"
    CURRENCY = "currency"


REQUIRED_FIELDS = frozenset({SheetField.CODE, SheetField.PRICE, SheetField.AREA})


class SheetMapping(ApiModel):
    """The choices saved for one source. Keys and headers are the sheet's own text."""

    columns: dict[SheetField, list[str]] = Field(
        default={},
        description="Headers in order of preference. An empty list leaves the field unread.",
    )
    types: dict[str, UnitType] = Field(default={})
    statuses: dict[str, UnitStatus] = Field(default={})
    projects: dict[str, UUID | None] = Field(
        default={}, description="The units of a name that maps to null are not imported."
    )
    ignored_tabs: list[str] = Field(default=[])

    def index_project_ids(self) -> dict[str, UUID | None]:
        """Return projects with the search key of each name as its key."""
        return {build_search_key(name): project_id for name, project_id in self.projects.items()}


class SheetColumn(ApiModel):
    field: SheetField
    is_required: bool
    header: str | None
    candidates: list[str]
    problem: str | None = None


class SheetLayout(ApiModel):
    """A header row, and the column that each field is read from."""

    sheet_name: str
    header_row_number: int
    headers: list[str]
    columns: list[SheetColumn]

    def has_problem(self) -> bool:
        return any(column.problem for column in self.columns)

    def get_column(self, field: SheetField) -> SheetColumn:
        return next(column for column in self.columns if column.field is field)


class SheetRowError(ApiModel):
    sheet_name: str
    row_number: int
    cell: str
    field: SheetField
    value: str
    message: str


class ParsedUnit(NamedTuple):
    project: str
    code: str
    type: UnitType | None
    type_label: str | None
    bedroom_count: int | None
    floor: int | None
    floor_label: str | None
    finishing: str | None
    area_m2: Decimal
    price_egp: int
    delivery_date: date | None
    delivery_label: str | None
    is_ready_to_move: bool
    status: UnitStatus
