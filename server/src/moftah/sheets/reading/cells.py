"""Reads the visible tabs of a file as rows of cells. The content decides the format."""

import csv
import re
import zlib
from collections import defaultdict
from collections.abc import Iterator
from io import BytesIO, StringIO
from pathlib import PurePath
from typing import NamedTuple
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from pydantic import JsonValue, TypeAdapter, ValidationError
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from moftah.core.files import MEGABYTE
from moftah.sheets.failures import SheetTooLargeError, UnreadableFileError, check_file_size
from moftah.sheets.limits import MAX_TAB_CELL_COUNT, MAX_UNPACKED_BYTES
from moftah.sheets.reading.formatting import (
    ODS_CONTENT_PATH,
    CellRange,
    Formatting,
    read_ods_formatting,
    read_xls_formatting,
    read_xlsx_formatting,
)
from moftah.sheets.reading.headers import HEADER_SEARCH_ROW_COUNT, HeaderScore, score_header
from moftah.sheets.reading.text import Cell

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
PDF_SIGNATURE = b"%PDF"
XLSB_WORKBOOK_PATH = "xl/workbook.bin"
# In order of preference: any bytes are valid Windows-1256, so valid UTF-8 has to win.
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1256"]
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 20_000
MARKUP_START = re.compile(r"\s*<[a-zA-Z!?]")
JSON_START = re.compile(r"\s*(?:{|\[\s*[\[{\]])")
JSON_RECORDS = TypeAdapter(list[dict[str, JsonValue]])
REQUIRED_JSON_KEYS = ("code", "areaM2", "priceEgp")


class Row(NamedTuple):
    number: int
    cells: list[Cell]


class Tab(NamedTuple):
    name: str
    rows: Iterator[Row]
    # The index on the sheet of each row's first cell.
    first_column_index: int = 0
    # A currency other than EGP in the workbook's number formats.
    format_currency: str | None = None


def read_tabs(content: bytes, *, file_name: str) -> Iterator[Tab]:
    """Yield the tabs of content. A text file has one tab, named after file_name."""
    check_file_size(len(content))
    if content.startswith(PDF_SIGNATURE):
        raise UnreadableFileError("The file is a PDF. Ask the developer for the Excel or CSV file.")
    if not content.startswith((ZIP_SIGNATURE, XLS_SIGNATURE)):
        yield Tab(PurePath(file_name).stem, read_text_rows(content))
        return
    try:
        yield from read_workbook_tabs(content)
    except PasswordError as error:
        raise UnreadableFileError("The workbook has a password. Save it without one.") from error
    # zipfile raises RuntimeError for a damaged version or encryption flag.
    except (CalamineError, BadZipFile, ParseError, RuntimeError, zlib.error) as error:
        raise UnreadableFileError(f"The workbook cannot be read: {error}.") from error


def read_workbook_tabs(content: bytes) -> Iterator[Tab]:
    archive = open_archive(content) if content.startswith(ZIP_SIGNATURE) else None
    with CalamineWorkbook.from_filelike(BytesIO(content)) as workbook:
        formatting = read_archive_formatting(archive) if archive else read_xls_formatting(content)
        format_currency = formatting.find_currency()
        for tab in workbook.sheets_metadata:
            if tab.visible == SheetVisibleEnum.Visible and tab.typ == SheetTypeEnum.WorkSheet:
                ods_ranges = formatting.merged_ranges_by_tab.get(tab.name)
                sheet = load_worksheet(workbook, tab.name, load_merged_cells=ods_ranges is None)
                merged_ranges = sheet.merged_cell_ranges if ods_ranges is None else ods_ranges
                rows = read_worksheet_rows(sheet, merged_ranges)
                _, first_column_index = sheet.start or (0, 0)
                yield Tab(tab.name, rows, first_column_index, format_currency)


def open_archive(content: bytes) -> ZipFile:
    archive = ZipFile(BytesIO(content))
    if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
        raise SheetTooLargeError(
            f"The workbook exceeds the limit of {MAX_UNPACKED_BYTES // MEGABYTE} MB unpacked."
        )
    # calamine reads the cells of an xlsb file, but a currency in its formats would go unnoticed.
    if XLSB_WORKBOOK_PATH in archive.namelist():
        raise UnreadableFileError("The file is a binary workbook (xlsb). Save it as xlsx.")
    return archive


def read_archive_formatting(archive: ZipFile) -> Formatting:
    is_ods = ODS_CONTENT_PATH in archive.namelist()
    return read_ods_formatting(archive) if is_ods else read_xlsx_formatting(archive)


def load_worksheet(
    workbook: CalamineWorkbook, name: str, *, load_merged_cells: bool
) -> CalamineSheet:
    size_error = SheetTooLargeError(
        f'Tab "{name}" spans more than {MAX_TAB_CELL_COUNT:,} cells. '
        "Delete any stray values far below or beside the table."
    )
    try:
        sheet = workbook.get_sheet_by_name(name, load_merged_cells=load_merged_cells)
    except CalamineError as error:
        # calamine has a higher limit of its own, with no exception class.
        if "Cell limit" in str(error):
            raise size_error from error
        raise
    if sheet.height * sheet.width > MAX_TAB_CELL_COUNT:
        raise size_error
    return sheet


def read_worksheet_rows(sheet: CalamineSheet, merged_ranges: list[CellRange]) -> Iterator[Row]:
    """Yield the rows that have a value. A cell merged over several rows repeats in each."""
    if sheet.start is None:
        return
    merges_by_top_row = defaultdict(list)
    for (top, left), (bottom, _) in merged_ranges:
        if 0 <= (column_index := left - sheet.start[1]) < sheet.width:
            merges_by_top_row[top].append((column_index, bottom))

    latest_merges: dict[int, tuple[int, Cell]] = {}
    for row_index, cells in enumerate(sheet.iter_rows()):
        if not any(cells):
            continue
        for column_index, bottom in merges_by_top_row.get(row_index, ()):
            latest_merges[column_index] = (bottom, cells[column_index])
        for column_index, (bottom, value) in latest_merges.items():
            if row_index <= bottom:
                cells[column_index] = value
        yield Row(row_index + 1, cells)


def read_text_rows(content: bytes) -> Iterator[Row]:
    matches = from_bytes(content, cp_isolation=TEXT_ENCODINGS, threshold=1)
    decoded = min(matches, key=lambda match: TEXT_ENCODINGS.index(match.encoding), default=None)
    if decoded is None:
        raise UnreadableFileError(
            "The file is not xlsx, xls, ods, or text in UTF-8, UTF-16 or Windows-1256 encoding."
        )
    text = str(decoded)
    if not text.strip():
        raise UnreadableFileError("The file is empty.")
    if MARKUP_START.match(text):
        raise UnreadableFileError(
            "The file is an HTML or XML page, not a spreadsheet. "
            "Share the link with anyone who has it, or save the file as xlsx."
        )
    return read_json_rows(text) if JSON_START.match(text) else read_delimited_rows(text)


def read_delimited_rows(text: str) -> Iterator[Row]:
    # The header row decides the delimiter: title rows and "5,000,000" mislead csv.Sniffer.
    lines = text[:DELIMITER_SAMPLE_LENGTH].splitlines()[:HEADER_SEARCH_ROW_COUNT]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(lines, candidate))
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, values in enumerate(reader, start=1):
            cells: list[Cell] = [value.strip() for value in values]
            if any(cells):
                yield Row(row_number, cells)
    except csv.Error as error:
        raise UnreadableFileError(
            "The file is neither a JSON array nor valid CSV. "
            f"Check the quotation marks on row {row_number + 1}: {error}."
        ) from error


def score_delimiter(lines: list[str], delimiter: str) -> tuple[HeaderScore, int]:
    rows = [line.split(delimiter) for line in lines]
    return max(map(score_header, rows)), sum(len(row) > 1 for row in rows)


def read_json_rows(text: str) -> Iterator[Row]:
    """Yield the keys as row 0, and then each object under its position in the array."""
    try:
        records = JSON_RECORDS.validate_json(text)
    except ValidationError as error:
        cause = error.errors()[0]["msg"]
        raise UnreadableFileError(f"The file is not a JSON array of units. {cause}.") from error
    keys = tuple(dict.fromkeys(key for record in records for key in record)) or REQUIRED_JSON_KEYS
    yield Row(0, list(keys))
    for row_number, record in enumerate(records, start=1):
        yield Row(row_number, [convert_json_value(record.get(key)) for key in keys])


def convert_json_value(value: JsonValue) -> Cell:
    if value is None:
        return ""
    return value if isinstance(value, float) else str(value)
