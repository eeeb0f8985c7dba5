"""Runs the reading stages on one file."""

from dataclasses import dataclass, field
from datetime import date
from functools import cache
from uuid import UUID

from moftah.core.clock import get_cairo_date
from moftah.core.text import build_search_key
from moftah.sheets.failures import UnreadableFileError, UnresolvedColumnsError
from moftah.sheets.reading.cells import read_tabs
from moftah.sheets.reading.columns import flag_missing_choices
from moftah.sheets.reading.numbers import EGP_MARKER, find_foreign_currency, parse_price
from moftah.sheets.reading.records import is_note_row
from moftah.sheets.reading.rows import InvalidUnit, RowParser, build_row_error
from moftah.sheets.reading.schemas import (
    ParsedUnit,
    SheetField,
    SheetLayout,
    SheetMapping,
    SheetRowError,
)
from moftah.sheets.reading.tables import Table, TableCollector
from moftah.sheets.reading.text import format_cell, format_label

# The project's id, or the search key of its name if it has none, and the unit's code.
UnitKey = tuple[UUID | str, str | None]


@dataclass(frozen=True)
class ReadOptions:
    file_name: str
    mapping: SheetMapping = field(default_factory=SheetMapping)
    default_project: str | None = None
    import_date: date = field(default_factory=get_cairo_date)


@dataclass(frozen=True)
class ParsedSheet:
    units: list[ParsedUnit]
    row_errors: list[SheetRowError]
    layouts: list[SheetLayout]
    skipped_tab_names: list[str]


def read_sheet(content: bytes, options: ReadOptions) -> ParsedSheet:
    """Return the units and row errors of content, or raise a SheetError that names the cause."""
    collector = TableCollector(options.mapping)
    for tab in read_tabs(content, file_name=options.file_name):
        collector.add_tab(tab)

    layouts = [table.layout for table in collector.tables] or collector.unrecognized_layouts
    if not layouts:
        raise UnreadableFileError("No visible tab has a header with a unit code, price and area.")
    flag_missing_choices(layouts, options.mapping)
    for table in collector.tables:
        if not table.layout.has_problem():
            flag_foreign_prices(table)
    if any(layout.has_problem() for layout in layouts):
        raise UnresolvedColumnsError(layouts)

    units, row_errors = collect_units(collector.tables, options)
    return ParsedSheet(units, row_errors, layouts, collector.skipped_tab_names)


def flag_foreign_prices(table: Table) -> None:
    """Set a problem on the price or currency column if a row states a currency other than EGP."""
    for record in table.records:
        currency_label = format_label(record.currency) if record.currency else None
        if currency_label and not EGP_MARKER.search(currency_label):
            sheet_field, currency = SheetField.CURRENCY, currency_label
        elif isinstance(record.price, str) and parse_price(record.price) is None:
            sheet_field = SheetField.PRICE
            currency = find_foreign_currency(format_cell(record.price)) or ""
        else:
            continue
        if currency and not is_note_row(record):
            column = table.layout.get_column(sheet_field)
            column.problem = (
                f'Column "{column.header}" states {currency} on row {record.row_number}. '
                "Only EGP prices are imported."
            )
            return


def collect_units(
    tables: list[Table], options: ReadOptions
) -> tuple[list[ParsedUnit], list[SheetRowError]]:
    """Return each unit once, without those that have an invalid row or two different rows."""
    project_ids = options.mapping.index_project_ids()
    get_search_key = cache(build_search_key)
    first_occurrences: dict[UnitKey, tuple[ParsedUnit, str, int]] = {}
    invalid_keys: set[UnitKey] = set()
    row_errors = []

    for table in tables:
        tab_name = table.layout.sheet_name
        parser = RowParser(table, mapping=options.mapping, import_date=options.import_date)
        default_project = options.default_project or format_cell(tab_name)
        for record, unit in parser.parse_records(default_project=default_project):
            project_key = get_search_key(unit.project)
            key = (project_ids.get(project_key) or project_key, unit.code)
            if isinstance(unit, InvalidUnit):
                invalid_keys.add(key)
                row_errors.append(unit.error)
                continue
            first_unit, first_tab_name, first_row_number = first_occurrences.setdefault(
                key, (unit, tab_name, record.row_number)
            )
            if first_unit is not unit and first_unit != unit._replace(project=first_unit.project):
                message = (
                    f'Unit {unit.code} is also on row {first_row_number} of "{first_tab_name}" '
                    "with other values. It is hidden until the rows are corrected."
                )
                invalid_keys.add(key)
                row_errors.append(build_row_error(table, record, SheetField.CODE, message))

    units = [unit for key, (unit, _, _) in first_occurrences.items() if key not in invalid_keys]
    return units, row_errors
