"""Reading of sheets whose first row holds the standard headers."""

import csv
import json
from datetime import date
from decimal import Decimal
from io import BytesIO, StringIO

from pydantic import Field
from python_calamine import CalamineWorkbook

from moftah.core.schemas import ApiModel, Name, PositiveEgp
from moftah.inventory.models import UnitStatus, UnitType

ZIP_SIGNATURE = b"PK"


class SheetUnit(ApiModel):
    project: Name
    code: Name
    type: UnitType | None = None
    bedroom_count: int | None = None
    floor: int | None = None
    finishing: str | None = None
    area_m2: Decimal = Field(gt=0)
    price_egp: PositiveEgp
    delivery_date: date | None = None
    is_ready_to_move: bool = False
    status: UnitStatus = UnitStatus.AVAILABLE


def read_units(content: bytes) -> list[SheetUnit]:
    """Return the units of an xlsx, CSV or JSON file. Raise ValueError for any invalid row."""
    return [
        SheetUnit.model_validate({key: value for key, value in record.items() if value != ""})
        for record in read_records(content)
    ]


def read_records(content: bytes) -> list[dict[str, object]]:
    if content.startswith(ZIP_SIGNATURE):
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        headers, *rows = workbook.get_sheet_by_index(0).to_python()
        return [dict(zip(map(str, headers), row, strict=True)) for row in rows]
    if content.startswith(b"["):
        return list(json.loads(content))
    return [dict(record) for record in csv.DictReader(StringIO(content.decode()))]
