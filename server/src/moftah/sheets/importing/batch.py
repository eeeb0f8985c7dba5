"""Turns a file into rows that PostgreSQL can load with COPY."""

import csv
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from io import BytesIO, TextIOWrapper
from uuid import UUID

from moftah.core.text import build_search_key
from moftah.sheets.importing.schemas import SheetReport, SheetUnknownValue
from moftah.sheets.limits import MAX_REPORT_ITEM_COUNT
from moftah.sheets.reading.reader import ParsedSheet, ReadOptions, read_sheet
from moftah.sheets.reading.schemas import ParsedUnit, SheetField

# The columns of `units` that receive the fields of a ParsedUnit after its project and code.
VALUE_COLUMN_NAMES = [
    "sheet_status" if field_name == "status" else field_name
    for field_name in ParsedUnit._fields[2:]
]
CSV_COLUMN_NAMES = ["project_id", "search_key", "code", *VALUE_COLUMN_NAMES]


@dataclass(frozen=True)
class UnitBatch:
    """The units of known projects, as CSV with the columns CSV_COLUMN_NAMES."""

    csv_content: bytes
    unit_count: int
    row_error_count: int
    project_ids_by_name: dict[str, UUID]
    report: SheetReport


def build_batch(content: bytes, options: ReadOptions) -> UnitBatch:
    sheet = read_sheet(content, options)
    project_ids = options.mapping.index_project_ids()
    keys_by_name = {name: build_search_key(name) for name in {unit.project for unit in sheet.units}}
    project_ids_by_name = {
        name: project_id
        for name, key in keys_by_name.items()
        if (project_id := project_ids.get(key))
    }
    unknown_names = {name for name, key in keys_by_name.items() if key not in project_ids}
    units = [unit for unit in sheet.units if unit.project in project_ids_by_name]
    return UnitBatch(
        csv_content=encode_units(units, project_ids_by_name),
        unit_count=len(units),
        row_error_count=len(sheet.row_errors),
        project_ids_by_name=project_ids_by_name,
        report=build_report(sheet, unknown_names),
    )


def encode_units(units: list[ParsedUnit], project_ids_by_name: dict[str, UUID]) -> bytes:
    hex_ids = {name: project_id.hex for name, project_id in project_ids_by_name.items()}
    text_stream = TextIOWrapper(BytesIO(), encoding="utf-8", newline="")
    csv.writer(text_stream).writerows(
        (hex_ids[unit.project], build_search_key(unit.code) or unit.code, *unit[1:])
        for unit in units
    )
    return text_stream.detach().getvalue()


def build_report(sheet: ParsedSheet, unknown_project_names: set[str]) -> SheetReport:
    return SheetReport(
        layouts=sheet.layouts[:MAX_REPORT_ITEM_COUNT],
        skipped_tabs=sheet.skipped_tab_names[:MAX_REPORT_ITEM_COUNT],
        row_errors=sheet.row_errors[:MAX_REPORT_ITEM_COUNT],
        unknown_projects=count_values(
            unit.project for unit in sheet.units if unit.project in unknown_project_names
        ),
        unknown_types=count_values(
            unit.type_label for unit in sheet.units if unit.type is None and unit.type_label
        ),
        unknown_statuses=count_values(
            error.value for error in sheet.row_errors if error.field is SheetField.STATUS
        ),
    )


def count_values(values: Iterable[str]) -> list[SheetUnknownValue]:
    return [
        SheetUnknownValue(value=value, row_count=row_count)
        for value, row_count in Counter(values).most_common(MAX_REPORT_ITEM_COUNT)
    ]
