"""Builders of sheet files."""

from datetime import date
from io import BytesIO

import xlsxwriter

from moftah.sheets.reading.reader import ReadOptions, read_sheet
from moftah.sheets.reading.schemas import SheetMapping

IMPORT_DATE = date(2027, 1, 9)
HEADER = "Project,Unit Code,Area,Price"


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_price_list(**prices_by_code):
    rows = (f"Lotus Park,{code},120,{price}" for code, price in prices_by_code.items())
    return build_csv(HEADER, *rows)


def build_numbered_units(unit_count):
    return build_price_list(**{f"A{number}": 5_000_000 for number in range(unit_count)})


def build_xlsx(rows_by_tab, *, merged_ranges=(), extra_cells=()):
    buffer = BytesIO()
    with xlsxwriter.Workbook(buffer, {"default_date_format": "d-mmm"}) as workbook:
        for tab_name, rows in rows_by_tab.items():
            worksheet = workbook.add_worksheet(tab_name)
            for cell_range in merged_ranges:
                worksheet.merge_range(cell_range, "")
            for row_index, row in enumerate(rows):
                worksheet.write_row(row_index, 0, row)
            for reference in extra_cells:
                worksheet.write(reference, "x")
    return buffer.getvalue()


def read_content(content, *, default_project=None, **mapping):
    options = ReadOptions("units.csv", SheetMapping(**mapping), default_project, IMPORT_DATE)
    return read_sheet(content, options)


def read_lines(*lines, **options):
    return read_content(build_csv(*lines), **options)
