"""The mapped cells of a row, and the rows that are not units."""

import re
from typing import NamedTuple

from moftah.sheets.reading.numbers import parse_area, parse_price
from moftah.sheets.reading.text import Cell, format_label

SUMMARY_WORDS = (
    r"(?:(?:sub|grand)[ -]?)?totals?|sum|count|average|avg"
    r"|(?:ال)?(?:[اإأ]جمال[يى]|مجموع|عدد|متوسط)"
)
SUMMARY_WORD = re.compile(rf"(?:^|[\s(])(?:{SUMMARY_WORDS})(?:$|[\s:)])", re.IGNORECASE)
SUMMARY_LABEL = re.compile(
    rf"(?:{SUMMARY_WORDS})(?: units| الوحدات)?[\W\d]*|.+ total", re.IGNORECASE
)
UNIT_COUNT = re.compile(r"[\d,]+(?: (?:units?|records?|وحد[ةه]|وحدات))?", re.IGNORECASE)


class Record(NamedTuple):
    """A row number, followed by one cell per SheetField in the order of its members."""

    row_number: int
    project: Cell
    code: Cell
    price: Cell
    area: Cell
    type: Cell
    bedrooms: Cell
    floor: Cell
    delivery: Cell
    status: Cell
    finishing: Cell
    ready: Cell
    currency: Cell


def is_summary_row(record: Record, cells: list[Cell]) -> bool:
    """Return whether the row is labelled as a subtotal, a total, a count or an average."""
    code = record.code
    if code == "":
        return any(isinstance(cell, str) and SUMMARY_WORD.search(cell) for cell in cells)
    if isinstance(code, str) and not UNIT_COUNT.fullmatch(code):
        return SUMMARY_WORD.search(code) is not None
    # A number in the code column is either a code or the count of a summary row.
    labels = (cell for cell in cells if isinstance(cell, str) and cell[:1].isalpha())
    return SUMMARY_LABEL.fullmatch(next(labels, "")) is not None


def is_note_row(record: Record) -> bool:
    """Return whether the row is a section title or a footer."""
    if parse_area(record.area) or parse_price(record.price):
        return False
    code = format_label(record.code)
    if code is None:
        return True
    if format_label(record.price) or format_label(record.area):
        return False
    value_count = sum(format_label(cell) is not None for cell in record[1:])
    return value_count == 1 or not any(map(str.isdigit, code))
