"""Conversion of rows to an xlsx workbook in which text is never a formula or a number."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from io import BytesIO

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


@dataclass(frozen=True)
class SheetColumn:
    header: str
    # A key of CELL_FORMATS.
    value_type: type
    width: int


def build_workbook(
    sheet_name: str, columns: Sequence[SheetColumn], json_rows: Sequence[str]
) -> bytes:
    """Return a workbook with a header and a row per JSON array. Times become Cairo times."""
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        sheet = workbook.add_worksheet(sheet_name)
        header_format = workbook.add_format(HEADER_FORMAT)
        formats = [workbook.add_format(CELL_FORMATS[column.value_type]) for column in columns]
        for column_index, column in enumerate(columns):
            sheet.set_column(column_index, column_index, column.width)
            sheet.write_string(0, column_index, column.header, header_format)
        for row_index, json_row in enumerate(json_rows, start=1):
            for column_index, value in enumerate(json.loads(json_row)):
                if value is None:
                    continue
                value_type, cell_format = columns[column_index].value_type, formats[column_index]
                if value_type is str:
                    sheet.write_string(row_index, column_index, value, cell_format)
                elif value_type is datetime:
                    cairo_time = datetime.fromisoformat(value).astimezone(CAIRO)
                    sheet.write_datetime(row_index, column_index, cairo_time, cell_format)
                else:
                    sheet.write_number(row_index, column_index, value, cell_format)
        sheet.freeze_panes(1, 0)
        sheet.autofilter(0, 0, len(json_rows), len(columns) - 1)
    return output.getvalue()
