"""Parses the records of one table into units and row errors."""

from collections.abc import Iterator
from datetime import date
from functools import lru_cache
from typing import NamedTuple

from moftah.inventory.enums import UnitStatus, UnitType
from moftah.sheets.reading import vocabulary
from moftah.sheets.reading.delivery import Delivery, detect_date_order, parse_delivery
from moftah.sheets.reading.labels import parse_bedroom_count, parse_code, parse_floor, parse_type
from moftah.sheets.reading.numbers import (
    MAX_AREA_M2,
    MIN_AREA_M2,
    MIN_PRICE_EGP,
    list_interpretations,
    parse_area,
    parse_price,
)
from moftah.sheets.reading.records import Record, is_note_row
from moftah.sheets.reading.schemas import ParsedUnit, SheetField, SheetMapping, SheetRowError
from moftah.sheets.reading.tables import Table
from moftah.sheets.reading.text import (
    Cell,
    build_phrase_key,
    format_cell,
    format_label,
    normalize_digits,
)

MAX_QUOTED_LENGTH = 200
EXPECTED_VALUES = {
    SheetField.CODE: "a unit code",
    SheetField.PRICE: f"a price of at least EGP {MIN_PRICE_EGP:,}",
    SheetField.AREA: f"an unambiguous area between {MIN_AREA_M2} and {MAX_AREA_M2:,} m²",
    SheetField.STATUS: "a known status",
}
DESCRIPTIVE_FIELDS = (SheetField.TYPE, SheetField.FLOOR, SheetField.DELIVERY, SheetField.STATUS)


class InvalidUnit(NamedTuple):
    project: str
    code: str | None
    error: SheetRowError


class RowParser:
    def __init__(self, table: Table, *, mapping: SheetMapping, import_date: date) -> None:
        self.table = table
        self.import_date = import_date
        self.mapped_types = {build_phrase_key(text): value for text, value in mapping.types.items()}
        self.statuses = vocabulary.STATUSES | {
            build_phrase_key(text): value for text, value in mapping.statuses.items()
        }
        delivery_cells = {record.delivery for record in table.records}
        self.date_order = detect_date_order(map(format_cell, delivery_cells))

        # These columns repeat a few values, so each distinct cell is parsed once.
        memoize = lru_cache(maxsize=None, typed=True)
        self.get_label = memoize(format_label)
        self.get_type = memoize(self.read_type)
        self.get_status = memoize(self.read_status)
        self.get_delivery = memoize(self.read_delivery)
        self.get_floor = memoize(read_floor)
        self.get_bedroom_count = memoize(read_bedroom_count)

    def parse_records(
        self, *, default_project: str
    ) -> Iterator[tuple[Record, ParsedUnit | InvalidUnit]]:
        project = default_project
        for record in self.table.pop_records():
            project = self.get_label(record.project) or project
            result = self.parse_record(record, project)
            if isinstance(result, ParsedUnit) or not (
                is_note_row(record) or self.is_unlabelled_total(record)
            ):
                yield record, result

    def parse_record(self, record: Record, project: str) -> ParsedUnit | InvalidUnit:
        if (code := parse_code(record.code)) is None:
            return self.reject_record(record, project, SheetField.CODE)
        if (price_egp := parse_price(record.price)) is None:
            return self.reject_record(record, project, SheetField.PRICE)
        if (area_m2 := parse_area(record.area)) is None:
            return self.reject_record(record, project, SheetField.AREA)
        if (status := self.get_status(record.status)) is None:
            return self.reject_record(record, project, SheetField.STATUS)
        unit_type, type_label = self.get_type(record.type)
        floor, floor_label = self.get_floor(record.floor)
        delivery = self.get_delivery(record.delivery, record.ready)
        return ParsedUnit(
            project=project,
            code=code,
            type=unit_type,
            type_label=type_label,
            bedroom_count=self.get_bedroom_count(record.bedrooms),
            floor=floor,
            floor_label=floor_label,
            finishing=self.get_label(record.finishing),
            area_m2=area_m2,
            price_egp=price_egp,
            delivery_date=delivery.delivery_date,
            delivery_label=delivery.label,
            is_ready_to_move=delivery.is_ready_to_move,
            status=status,
        )

    def reject_record(self, record: Record, project: str, field: SheetField) -> InvalidUnit:
        code = parse_code(record.code)
        value = get_cell_text(record, field)
        cause = f'"{value}" is not {EXPECTED_VALUES[field]}' if value else f"The {field} is empty"
        subject = f"Unit {code}" if code else "The unit"
        message = f"{cause}. {subject} is hidden until the row is corrected."
        return InvalidUnit(project, code, build_row_error(self.table, record, field, message))

    def is_unlabelled_total(self, record: Record) -> bool:
        fields = [field for field in DESCRIPTIVE_FIELDS if self.table.has_column(field)]
        return bool(fields) and not any(
            get_cell_text(record, field) for field in (SheetField.CODE, *fields)
        )

    def read_type(self, cell: Cell) -> tuple[UnitType | None, str | None]:
        """Return the type, and the label unless it is only the name of that type."""
        if (label := format_label(cell)) is None:
            return None, None
        key = build_phrase_key(label)
        unit_type = self.mapped_types.get(key) or parse_type(label)
        return unit_type, None if key == unit_type else label

    def read_status(self, cell: Cell) -> UnitStatus | None:
        if not self.table.has_column(SheetField.STATUS):
            return UnitStatus.AVAILABLE
        return self.statuses.get(build_phrase_key(format_cell(cell)))

    def read_delivery(self, delivery_cell: Cell, ready_cell: Cell) -> Delivery:
        delivery = Delivery()
        if label := format_label(delivery_cell):
            delivery = parse_delivery(
                label, date_order=self.date_order, import_date=self.import_date
            )
        ready_key = build_phrase_key(format_cell(ready_cell))
        if ready_key in vocabulary.AFFIRMATIVES | vocabulary.READY_TO_MOVE:
            return delivery._replace(is_ready_to_move=True)
        return delivery


def read_floor(cell: Cell) -> tuple[int | None, str | None]:
    """Return the floor, and the label unless it is only that number."""
    if (label := format_label(cell)) is None:
        return None, None
    floor = parse_floor(label)
    is_plain_number = floor is not None and list_interpretations(normalize_digits(label))
    return floor, None if is_plain_number else label


def read_bedroom_count(cell: Cell) -> int | None:
    return parse_bedroom_count(format_label(cell) or "")


def get_cell_text(record: Record, field: SheetField) -> str:
    return format_cell(getattr(record, field))[:MAX_QUOTED_LENGTH]


def build_row_error(table: Table, record: Record, field: SheetField, message: str) -> SheetRowError:
    return SheetRowError(
        sheet_name=table.layout.sheet_name,
        row_number=record.row_number,
        cell=f"{table.get_column_letter(table.indexes[field])}{record.row_number}",
        field=field,
        value=get_cell_text(record, field),
        message=message,
    )
