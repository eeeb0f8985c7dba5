"""Conversion of records to an xlsx workbook in which text is never a formula or a number."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from io import BytesIO
from typing import Generic, TypeVar

from xlsxwriter import Workbook

from moftah.core.clock import CAIRO

MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
HEADER_FORMAT = {"bold": True, "font_color": "#ffffff", "bg_color": "#1e40af"}
CELL_FORMATS = {
    # The text format keeps a cell as text after somebody edits it in Excel, too.
    str: {"num_format": "@"},
    int: {"num_format": "#,##0"},
    Decimal: {"num_format": "0.00"},
    datetime: {"num_format": "yyyy-mm-dd hh:mm"},
}

RecordT = TypeVar("RecordT")


@dataclass(frozen=True)
class Column(Generic[RecordT]):
    header: str
    get_value: Callable[[RecordT], str | int | Decimal | datetime | None]
    width: int = 18


def build_workbook(
    *, sheet_name: str, columns: Sequence[Column[RecordT]], records: Sequence[RecordT]
) -> bytes:
    """Return a workbook with a header row and one row per record. Times are Cairo times."""
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        sheet = workbook.add_worksheet(sheet_name)
        header_format = workbook.add_format(HEADER_FORMAT)
        formats = {kind: workbook.add_format(options) for kind, options in CELL_FORMATS.items()}
        for column_index, column in enumerate(columns):
            sheet.set_column(column_index, column_index, column.width)
            sheet.write_string(0, column_index, column.header, header_format)
        for row_index, record in enumerate(records, start=1):
            for column_index, column in enumerate(columns):
                cell = (row_index, column_index)
                match value := column.get_value(record):
                    case str():
                        sheet.write_string(*cell, value, formats[str])
                    case datetime():
                        sheet.write_datetime(*cell, value.astimezone(CAIRO), formats[datetime])
                    case int() | Decimal():
                        sheet.write_number(*cell, value, formats[type(value)])
        sheet.freeze_panes(1, 0)
        sheet.autofilter(0, 0, len(records), len(columns) - 1)
    return output.getvalue()
