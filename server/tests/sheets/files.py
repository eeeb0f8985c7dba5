"""Builders of sheet files."""

from datetime import date
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import xlsxwriter

from moftah.sheets.reading.reader import ReadOptions, read_sheet
from moftah.sheets.reading.schemas import SheetMapping

IMPORT_DATE = date(2027, 1, 9)
HEADER = "Project,Unit Code,Area,Price"
CASES_DIRECTORY = Path(__file__).parent / "cases"
ODS_NAMESPACES = " ".join(
    f'xmlns:{prefix}="urn:oasis:names:tc:opendocument:xmlns:{name}:1.0"'
    for prefix, name in [("office", "office"), ("table", "table"), ("number", "datastyle")]
)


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


def build_ods_cell(text, attributes=""):
    value = f'office:value-type="string" office:string-value="{text}"'
    return f"<table:table-cell {value} {attributes}/>"


def build_ods_row(*cells, attributes=""):
    """Each of cells is either an element or the text of one."""
    elements = (cell if cell.startswith("<") else build_ods_cell(cell) for cell in cells)
    return f"<table:table-row {attributes}>{''.join(elements)}</table:table-row>"


def build_ods(rows_by_tab, *, styles=""):
    tables = "".join(
        f'<table:table table:name="{name}">{"".join(rows)}</table:table>'
        for name, rows in rows_by_tab.items()
    )
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("mimetype", "application/vnd.oasis.opendocument.spreadsheet")
        archive.writestr("META-INF/manifest.xml", "<manifest/>")
        archive.writestr(
            "content.xml",
            f"<office:document-content {ODS_NAMESPACES}>"
            f"<office:automatic-styles>{styles}</office:automatic-styles>"
            f"<office:body><office:spreadsheet>{tables}</office:spreadsheet></office:body>"
            "</office:document-content>",
        )
    return buffer.getvalue()


def read_content(content, *, default_project=None, **mapping):
    options = ReadOptions("units.csv", SheetMapping(**mapping), default_project, IMPORT_DATE)
    return read_sheet(content, options)


def read_lines(*lines, **options):
    return read_content(build_csv(*lines), **options)


def read_case(file_name):
    return read_content((CASES_DIRECTORY / file_name).read_bytes())
