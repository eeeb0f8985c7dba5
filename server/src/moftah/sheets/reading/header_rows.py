"""Finds the header among the first rows of a tab. A header may span two rows."""

from itertools import zip_longest

from moftah.sheets.reading.cells import Row
from moftah.sheets.reading.headers import get_header_field, score_header
from moftah.sheets.reading.numbers import parse_area, parse_price
from moftah.sheets.reading.schemas import SheetField
from moftah.sheets.reading.text import Cell, format_label


def split_at_header(rows: list[Row]) -> tuple[list[Row], Row, list[Row]]:
    """Return the rows above the header, the header as one row, and the rows below it."""
    header_index = find_header_index(rows)
    title_rows = rows[:header_index]
    header_row, *body_rows = rows[header_index:]
    if title_rows:
        header_row = fill_blank_headers(header_row, title_rows[-1])
    if body_rows and is_subheader(header_row, body_rows[0]):
        header_row = merge_header_rows(header_row, body_rows.pop(0))
    return title_rows, header_row, body_rows


def fill_blank_headers(header_row: Row, upper_row: Row) -> Row:
    """Take the missing headers from upper_row, if that adds a required field."""
    cell_pairs = zip_longest(header_row.cells, upper_row.cells, fillvalue="")
    filled_row = Row(header_row.number, [cell or upper_cell for cell, upper_cell in cell_pairs])
    return max(header_row, filled_row, key=lambda row: score_header(row.cells).required_field_count)


def find_header_index(rows: list[Row]) -> int:
    """Return the first row that names the most fields, else the first with the most text cells."""
    scores = [score_header(row.cells) for row in rows]
    if max(scores).is_header:
        return scores.index(max(scores))
    text_counts = [sum(isinstance(cell, str) for cell in row.cells if cell) for row in rows]
    return text_counts.index(max(text_counts))


def has_amount(row: Row) -> bool:
    return any(parse_area(cell) or parse_price(cell) for cell in row.cells)


def is_subheader(header_row: Row, row: Row) -> bool:
    """Return whether row qualifies the price or area header, as "per m²" or "USD" does."""
    qualified_fields = {
        get_header_field(upper_cell)
        for upper_cell, lower_cell in zip(header_row.cells, row.cells, strict=False)
        if format_label(lower_cell) and lower_cell != upper_cell
    }
    return (
        not qualified_fields.isdisjoint({SheetField.PRICE, SheetField.AREA})
        and SheetField.CODE not in qualified_fields
        and not has_amount(row)
    )


def merge_header_rows(upper_row: Row, lower_row: Row) -> Row:
    """Prefix each lower header with the upper header that spans it."""
    cells: list[Cell] = []
    group_cell: Cell = ""
    for upper_cell, lower_cell in zip_longest(upper_row.cells, lower_row.cells, fillvalue=""):
        group_cell = upper_cell or group_cell
        cells.append(upper_cell if lower_cell in ("", upper_cell) else f"{group_cell} {lower_cell}")
    return Row(upper_row.number, cells)
