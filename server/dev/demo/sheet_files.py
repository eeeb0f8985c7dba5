"""Writes demo units in the layouts that developers use."""

import csv
import json
from collections.abc import Callable, Sequence
from dataclasses import asdict
from io import BytesIO, StringIO
from itertools import groupby
from typing import NamedTuple

import xlsxwriter
from pydantic.alias_generators import to_camel

from dev.demo.units import DemoUnit

Row = Sequence[object]

REPORT_PRICE_HEADER = "Final Total Unit Price"
ARABIC_FLOORS = dict(enumerate(["الأرضي", "الأول", "الثاني", "الثالث", "الرابع", "الخامس"]))
ARABIC_WORDS = {
    "Apartment": "شقة",
    "Duplex": "دوبلكس",
    "Chalet": "شاليه",
    "Villa": "فيلا",
    "Townhouse": "تاون هاوس",
    "Twin House": "توين هاوس",
    "Office": "مكتب إداري",
    "Clinic": "عيادة",
    "Retail": "محل تجاري",
    "Fully finished": "تشطيب كامل",
    "Semi finished": "نصف تشطيب",
    "Core and shell": "بدون تشطيب",
    "Available": "متاحة",
    "Hold": "محجوزة",
    "Sold": "مباعة",
}


class SheetFormat(NamedTuple):
    extension: str
    build_content: Callable[[list[DemoUnit]], bytes]


def build_table(records: list[dict[str, object]]) -> list[Row]:
    return [list(records[0]), *(list(record.values()) for record in records)]


def group_by_project(units: list[DemoUnit]) -> dict[str, list[DemoUnit]]:
    return {name: list(group) for name, group in groupby(units, lambda unit: unit.project)}


def encode_xlsx(rows_by_tab: dict[str, list[Row]]) -> bytes:
    buffer = BytesIO()
    options = {"in_memory": True, "default_date_format": "dd/mm/yyyy"}
    with xlsxwriter.Workbook(buffer, options) as workbook:
        for tab_name, rows in rows_by_tab.items():
            worksheet = workbook.add_worksheet(tab_name)
            worksheet.set_column("A:K", 18)
            for row_index, row in enumerate(rows):
                worksheet.write_row(row_index, 0, row)
    return buffer.getvalue()


def build_report(units: list[DemoUnit]) -> bytes:
    """Return a CRM export: titles, a project name per group, two prices, subtotals, a footer."""
    records: list[dict[str, object]] = []
    for project_name, project_units in group_by_project(units).items():
        records += [
            {
                "Project Name": None if index else project_name,
                "Unit Name": unit.code,
                "Usage Type": unit.type,
                "No. of Bedrooms": unit.bedroom_count,
                "Floor #": "G+1" if unit.floor is None else unit.floor,
                "BUA (SQM)": unit.area_m2,
                "Unit Price": round(unit.price_egp * 0.88),
                REPORT_PRICE_HEADER: unit.price_egp or "On request",
                "Finishing Specs": unit.finishing,
                "Planned Delivery Date": unit.delivery_date or "Ready to move",
                "Unit Status": unit.status,
            }
            for index, unit in enumerate(project_units)
        ]
        total_egp = sum(unit.price_egp for unit in project_units)
        subtotal = {"Project Name": "Subtotal", REPORT_PRICE_HEADER: total_egp}
        records.append(dict.fromkeys(records[0]) | subtotal)
    titles: list[Row] = [["Availability, all projects"], ["Sales operations"], [], []]
    footer: list[Row] = [[], ["Prices may change without notice"]]
    return encode_xlsx({"Availability": titles + build_table(records) + footer})


def build_project_tabs(units: list[DemoUnit]) -> bytes:
    return encode_xlsx(
        {
            project_name: build_table([build_tab_record(unit) for unit in project_units])
            for project_name, project_units in group_by_project(units).items()
        }
    )


def build_tab_record(unit: DemoUnit) -> dict[str, object]:
    delivery = unit.delivery_date
    return {
        "Unit No.": unit.code,
        "Category": unit.type,
        "Beds": unit.bedroom_count and f"{unit.bedroom_count} BR",
        "Level": "GF" if unit.floor == 0 else unit.floor,
        "Built Up Area": unit.area_m2,
        "Total Price (EGP)": unit.price_egp,
        "Finishing": unit.finishing,
        "Handover": f"Q{delivery.month // 3} {delivery.year}" if delivery else "RTM",
        "Availability": unit.status,
    }


def build_arabic_workbook(units: list[DemoUnit]) -> bytes:
    records: list[dict[str, object]] = [
        {
            "المشروع": unit.project,
            "رقم الوحدة": unit.code,
            "نوع الوحدة": ARABIC_WORDS[unit.type],
            "عدد الغرف": unit.bedroom_count,
            "الدور": None if unit.floor is None else ARABIC_FLOORS.get(unit.floor, unit.floor),
            "المساحة": f"{unit.area_m2} م²",
            "إجمالي السعر": f"{unit.price_egp:,} ج.م",
            "التشطيب": ARABIC_WORDS[unit.finishing],
            "الاستلام": unit.delivery_date or "استلام فوري",
            "الحالة": ARABIC_WORDS[unit.status],
        }
        for unit in units
    ]
    return encode_xlsx({"الوحدات": [["بيان الوحدات المتاحة"], *build_table(records)]})


def build_csv(units: list[DemoUnit]) -> bytes:
    records: list[dict[str, object]] = [
        {
            "Compound": unit.project,
            "Unit Code": unit.code,
            "Type": unit.type,
            "Bedrooms": unit.bedroom_count,
            "Floor": unit.floor,
            "Area m2": unit.area_m2,
            "Selling Price": f"EGP {unit.price_egp:,}",
            "Finishing": unit.finishing,
            "Delivery": f"{unit.delivery_date:%b-%y}" if unit.delivery_date else "Immediate",
            "Status": unit.status,
        }
        for unit in units
    ]
    buffer = StringIO()
    csv.writer(buffer).writerows(build_table(records))
    return buffer.getvalue().encode("utf-8-sig")


def build_json(units: list[DemoUnit]) -> bytes:
    records = [
        {to_camel(name): value for name, value in asdict(unit).items()}
        | {"isReadyToMove": unit.delivery_date is None}
        for unit in units
    ]
    return json.dumps(records, indent=1, default=str).encode()


REPORT_FORMAT = SheetFormat("xlsx", build_report)
ARABIC_FORMAT = SheetFormat("xlsx", build_arabic_workbook)
ENGLISH_FORMATS = [
    REPORT_FORMAT,
    SheetFormat("json", build_json),
    SheetFormat("csv", build_csv),
    SheetFormat("xlsx", build_project_tabs),
]
