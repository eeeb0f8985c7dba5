"""Splits a tab into tables: a header row, and the rows under it that may be units."""

from collections import Counter
from collections.abc import Iterator
from itertools import chain, islice, zip_longest
from operator import itemgetter

from xlsxwriter.utility import xl_col_to_name

from moftah.sheets.failures import SheetTooLargeError
from moftah.sheets.limits import MAX_ROW_COUNT
from moftah.sheets.reading.cells import Row, Tab
from moftah.sheets.reading.columns import map_columns
from moftah.sheets.reading.headers import (
    HEADER_SEARCH_ROW_COUNT,
    get_header_field,
    match_header,
    score_header,
)
from moftah.sheets.reading.numbers import parse_area, parse_price
from moftah.sheets.reading.records import Record, is_summary_row
from moftah.sheets.reading.schemas import REQUIRED_FIELDS, SheetField, SheetLayout, SheetMapping
from moftah.sheets.reading.text import Cell, build_phrase_key, format_cell, format_label

# Table.build_record appends an empty cell to each row, which the fields without a column read.
EMPTY_CELL_INDEX = -1


class Table:
    def __init__(self, tab: Tab, header_row: Row, *, title: str, mapping: SheetMapping) -> None:
        self.first_column_index = tab.first_column_index
        self.header_keys = build_header_keys(header_row)
        self.records: list[Record] = []

        indexes_by_header = self.name_columns(header_row)
        matches = {
            header: match_header(format_cell(header_row.cells[index]))
            for header, index in indexes_by_header.items()
        }
        self.layout = SheetLayout(
            sheet_name=tab.name,
            header_row_number=header_row.number,
            headers=list(indexes_by_header),
            columns=map_columns(matches, title=title, mapping=mapping),
        )
        self.indexes = {
            column.field: indexes_by_header[column.header] if column.header else EMPTY_CELL_INDEX
            for column in self.layout.columns
        }
        self.width = len(header_row.cells)
        self.select_cells = itemgetter(*(self.indexes[field] for field in SheetField))

    def name_columns(self, header_row: Row) -> dict[str, int]:
        """Return the index of each header. A repeated header gets its column letter as a suffix."""
        key_counts = Counter(self.header_keys.values())
        indexes_by_header = {}
        for index, key in self.header_keys.items():
            suffix = f" (column {self.get_column_letter(index)})" if key_counts[key] > 1 else ""
            indexes_by_header[f"{format_label(header_row.cells[index])}{suffix}"] = index
        return indexes_by_header

    def get_column_letter(self, index: int) -> str:
        return str(xl_col_to_name(self.first_column_index + index))

    def has_column(self, field: SheetField) -> bool:
        return self.indexes[field] != EMPTY_CELL_INDEX

    def build_record(self, row: Row) -> Record:
        padding = [""] * (max(self.width - len(row.cells), 0) + 1)
        return Record(row.number, *self.select_cells([*row.cells, *padding]))


def build_header_keys(row: Row) -> dict[int, str]:
    labels = enumerate(map(format_label, row.cells))
    return {index: build_phrase_key(label) for index, label in labels if label}


class TableCollector:
    """Collects the tables of a file's tabs, up to MAX_ROW_COUNT rows in total."""

    def __init__(self, mapping: SheetMapping) -> None:
        self.mapping = mapping
        self.tables: list[Table] = []
        self.skipped_tab_names: list[str] = []
        # The most likely header of each skipped tab, from which an admin can choose columns.
        self.unrecognized_layouts: list[SheetLayout] = []
        self.row_count = 0

    def add_tab(self, tab: Tab) -> None:
        is_ignored = tab.name in self.mapping.ignored_tabs
        rows = [] if is_ignored else list(islice(tab.rows, HEADER_SEARCH_ROW_COUNT))
        if not rows:
            self.skipped_tab_names.append(tab.name)
            return
        header_index = find_header_index(rows)
        header_row, *body_rows = rows[header_index:]
        if body_rows and is_subheader(header_row, body_rows[0]):
            header_row = merge_header_rows(header_row, body_rows.pop(0))
        title = " ".join(format_cell(cell) for row in rows[:header_index] for cell in row.cells)
        table = Table(tab, header_row, title=title, mapping=self.mapping)

        is_mapped = sum(map(table.has_column, REQUIRED_FIELDS)) >= 2
        if is_mapped or score_header(rows[header_index].cells).is_header:
            self.add_rows(tab, table, chain(body_rows, tab.rows), title=title)
            return
        self.skipped_tab_names.append(tab.name)
        if len(table.layout.headers) >= len(REQUIRED_FIELDS):
            self.unrecognized_layouts.append(table.layout)

    def add_rows(self, tab: Tab, table: Table, rows: Iterator[Row], *, title: str) -> None:
        """Add rows to table. A header row with other columns starts a new table."""
        self.tables.append(table)
        for row in rows:
            record = table.build_record(row)
            if parse_area(record.area) is None:
                if build_header_keys(row) == table.header_keys:
                    continue
                if score_header(row.cells).is_header and not has_amount(row):
                    table = Table(tab, row, title=title, mapping=self.mapping)
                    self.tables.append(table)
                    continue
            if is_summary_row(record, row.cells):
                continue
            table.records.append(record)
            self.row_count += 1
            if self.row_count > MAX_ROW_COUNT:
                raise SheetTooLargeError(f"The sheet exceeds the limit of {MAX_ROW_COUNT:,} rows.")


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
