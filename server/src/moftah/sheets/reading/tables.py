"""Splits a tab into tables: a header row, and the rows under it that may be units."""

from collections import Counter, deque
from collections.abc import Iterator
from itertools import chain, islice
from operator import itemgetter
from sys import intern

from xlsxwriter.utility import xl_col_to_name

from moftah.sheets.failures import SheetTooLargeError
from moftah.sheets.limits import MAX_ROW_COUNT
from moftah.sheets.reading.cells import Row, Tab
from moftah.sheets.reading.columns import build_price_warning, map_columns
from moftah.sheets.reading.header_rows import has_amount, split_at_header
from moftah.sheets.reading.headers import (
    HEADER_SEARCH_ROW_COUNT,
    match_header,
    score_header,
)
from moftah.sheets.reading.numbers import parse_area
from moftah.sheets.reading.records import Record, is_note_row, is_summary_row
from moftah.sheets.reading.schemas import REQUIRED_FIELDS, SheetField, SheetLayout, SheetMapping
from moftah.sheets.reading.text import build_phrase_key, format_cell, format_label

# Table.build_record appends an empty cell to each row, which the fields without a column read.
EMPTY_CELL_INDEX = -1


class Table:
    def __init__(self, tab: Tab, header_row: Row, mapping: SheetMapping) -> None:
        self.first_column_index = tab.first_column_index
        self.header_keys = build_header_keys(header_row)
        self.records: deque[Record] = deque()

        indexes_by_header = self.name_columns(header_row)
        self.matches = {
            header: match_header(format_cell(header_row.cells[index]))
            for header, index in indexes_by_header.items()
        }
        self.layout = SheetLayout(
            sheet_name=tab.name,
            header_row_number=header_row.number,
            headers=list(indexes_by_header),
            columns=map_columns(self.matches, price_warning=None, mapping=mapping),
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
        cells = self.select_cells([*row.cells, *padding])
        # Most text repeats on every row; interning stores it once.
        return Record(row.number, *[intern(cell) if type(cell) is str else cell for cell in cells])

    def pop_records(self) -> Iterator[Record]:
        """Yield and release each record, so that records and units do not both fill memory."""
        while self.records:
            yield self.records.popleft()


def build_header_keys(row: Row) -> dict[int, str]:
    labels = enumerate(map(format_label, row.cells))
    return {index: build_phrase_key(label) for index, label in labels if label}


def list_text_rows(rows: Iterator[Row]) -> list[Row]:
    """Return the rows that may be notes, where no column is known to tell them from units."""
    return [row for row in islice(rows, MAX_ROW_COUNT) if not has_amount(row)]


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
        title_rows, header_row, body_rows = split_at_header(rows)
        table = Table(tab, header_row, self.mapping)

        is_mapped = sum(map(table.has_column, REQUIRED_FIELDS)) >= 2
        if is_mapped or any(score_header(row.cells).is_header for row in rows):
            tables, note_rows = self.collect_tables(tab, table, chain(body_rows, tab.rows))
            self.apply_price_warning(tab, tables, title_rows + note_rows)
            self.tables += tables
            return
        self.skipped_tab_names.append(tab.name)
        if len(table.layout.headers) >= len(REQUIRED_FIELDS):
            note_rows = list_text_rows(chain(body_rows, tab.rows))
            self.apply_price_warning(tab, [table], title_rows + note_rows)
            self.unrecognized_layouts.append(table.layout)

    def collect_tables(
        self, tab: Tab, table: Table, rows: Iterator[Row]
    ) -> tuple[list[Table], list[Row]]:
        """Add rows to table, or to a new table after a header row with other columns.

        Return the tables, and the rows that are section titles or footers.
        """
        tables, note_rows = [table], []
        for row in rows:
            # Without an area, a unit cannot be told from a note. An admin has to choose it first.
            if not table.has_column(SheetField.AREA):
                note_rows += list_text_rows(chain([row], rows))
                break
            record = table.build_record(row)
            if parse_area(record.area) is None:
                if build_header_keys(row) == table.header_keys:
                    continue
                if score_header(row.cells).is_header and not has_amount(row):
                    table = Table(tab, row, self.mapping)
                    tables.append(table)
                    continue
                if is_note_row(record):
                    note_rows.append(row)
            if is_summary_row(record, row.cells):
                continue
            table.records.append(record)
            self.row_count += 1
            if self.row_count > MAX_ROW_COUNT:
                raise SheetTooLargeError(f"The sheet exceeds the limit of {MAX_ROW_COUNT:,} rows.")
        return tables, note_rows

    def apply_price_warning(self, tab: Tab, tables: list[Table], note_rows: list[Row]) -> None:
        """Make an admin confirm each price column if the tab hints at another currency or scale."""
        notes = " ".join(format_cell(cell) for row in note_rows for cell in row.cells)
        if warning := build_price_warning(notes=notes, format_currency=tab.format_currency):
            for table in tables:
                table.layout.columns = map_columns(
                    table.matches, price_warning=warning, mapping=self.mapping
                )
