import json
from pathlib import Path

import typer
from pydantic.alias_generators import to_camel

from moftah.core.commands import exit_with_error
from moftah.sheets.failures import SheetError, UnresolvedColumnsError, check_file_size
from moftah.sheets.reading.columns import quote_headers
from moftah.sheets.reading.reader import ParsedSheet, ReadOptions, read_sheet
from moftah.sheets.reading.schemas import ParsedUnit, SheetField, SheetMapping

MAX_TABLE_ROW_COUNT = 50
TABLE_HEADERS = ["Project", "Code", "Type", "Beds", "Floor", "Area", "Price", "Delivery", "Status"]


def check_sheet(file: Path, *, column_options: list[str], is_json: bool) -> None:
    mapping = SheetMapping(columns=parse_column_options(column_options))
    try:
        check_file_size(file.stat().st_size)
        sheet = read_sheet(file.read_bytes(), ReadOptions(file_name=file.name, mapping=mapping))
    except OSError as error:
        exit_with_error(f"Cannot read {file}: {error.strerror}")
    except UnresolvedColumnsError as error:
        headers = dict.fromkeys(header for layout in error.layouts for header in layout.headers)
        exit_with_error(
            f"{error}\nHeaders: {quote_headers(headers)}. Choose with --column FIELD=HEADER."
        )
    except SheetError as error:
        exit_with_error(str(error))
    typer.echo(format_json(sheet) if is_json else format_summary(sheet))


def parse_column_options(options: list[str]) -> dict[SheetField, list[str]]:
    columns: dict[SheetField, list[str]] = {}
    for option in options:
        field_name, _, header = option.partition("=")
        if field_name not in list(SheetField) or not header:
            exit_with_error(
                f"--column {option} is not FIELD=HEADER with one of: {', '.join(SheetField)}"
            )
        columns.setdefault(SheetField(field_name), []).append(header)
    return columns


def format_json(sheet: ParsedSheet) -> str:
    keys = [to_camel(field_name) for field_name in ParsedUnit._fields]
    units = [
        dict(zip(keys, unit, strict=True)) | {"areaM2": float(unit.area_m2)} for unit in sheet.units
    ]
    row_errors = [error.model_dump(by_alias=True) for error in sheet.row_errors]
    return json.dumps({"units": units, "rowErrors": row_errors}, ensure_ascii=False, default=str)


def format_summary(sheet: ParsedSheet) -> str:
    lines = [f"Units: {len(sheet.units):,}. Row errors: {len(sheet.row_errors):,}."]
    for layout in sheet.layouts:
        columns = (f'{item.field}="{item.header}"' for item in layout.columns if item.header)
        lines.append(
            f'Tab "{layout.sheet_name}", header on row {layout.header_row_number}: '
            + ", ".join(columns)
        )
    lines += [
        f'Tab "{name}" has no known header and is skipped.' for name in sheet.skipped_tab_names
    ]
    lines += ["", *format_table(sheet.units[:MAX_TABLE_ROW_COUNT])]
    if len(sheet.units) > MAX_TABLE_ROW_COUNT:
        lines.append(f"... and {len(sheet.units) - MAX_TABLE_ROW_COUNT:,} more; --json prints all.")
    lines += [
        f'Tab "{error.sheet_name}", cell {error.cell}: {error.message}'
        for error in sheet.row_errors
    ]
    return "\n".join(lines)


def format_table(units: list[ParsedUnit]) -> list[str]:
    rows = [TABLE_HEADERS, *map(format_unit, units)]
    widths = [max(map(len, column)) for column in zip(*rows, strict=True)]
    return ["  ".join(map(str.ljust, row, widths)).rstrip() for row in rows]


def format_unit(unit: ParsedUnit) -> list[str]:
    values = [
        unit.project,
        unit.code,
        unit.type or unit.type_label,
        unit.bedroom_count,
        unit.floor_label if unit.floor is None else unit.floor,
        unit.area_m2,
        f"{unit.price_egp:,}",
        "ready" if unit.is_ready_to_move else unit.delivery_date or unit.delivery_label,
        unit.status,
    ]
    return ["-" if value is None else str(value) for value in values]
