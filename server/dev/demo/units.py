"""Rows of the demo sheets, with the field names of the API's JSON format."""

from datetime import date
from random import Random

from dev.demo import market
from moftah.catalog.models import Project

SheetRow = dict[str, str | int | bool | None]

# Type, bedroom count, and minimum and maximum area in square metres.
LAYOUTS_BY_STYLE: dict[str, list[tuple[str, int | None, int, int]]] = {
    "apartments": [
        ("apartment", 1, 60, 85),
        ("apartment", 2, 95, 130),
        ("apartment", 3, 135, 185),
        ("duplex", 4, 200, 260),
    ],
    "coast": [("chalet", 1, 48, 70), ("chalet", 2, 85, 115), ("villa", 4, 210, 290)],
    "offices": [("office", None, 62, 160), ("retail", None, 62, 120)],
    "towers": [("apartment", 1, 58, 85), ("apartment", 2, 105, 140), ("apartment", 3, 150, 210)],
    "townhouses": [("townhouse", 3, 165, 205), ("townhouse", 4, 205, 245), ("duplex", 3, 160, 200)],
    "villa": [("villa", 4, 240, 320), ("villa", 5, 320, 450), ("townhouse", 3, 175, 220)],
}
TOP_FLOOR_BY_STYLE = {"towers": 32, "coast": 2}
FINISHINGS = ("Fully finished", "Semi finished", "Core and shell")

# Code, type, bedroom count, floor, area, price and delivery date. B-204 pays EGP 125,000, and
# A-112 has instalments of EGP 112,500 on the standard plan.
FEATURED_UNITS = {
    "Lotus Park": [
        ("B-204", "apartment", 3, 2, 145, 5_000_000, "2027-06-30"),
        ("A-112", "apartment", 2, 1, 116, 4_000_000, "2027-06-30"),
    ],
    "Azure Bay": [("C-11", "chalet", 2, 0, 98, 6_450_000, "2027-09-30")],
    "Nile Gate": [("T2-1407", "apartment", 2, 14, 132, 7_200_000, "2027-12-31")],
}
FEATURED_UNIT_FIELDS = (
    "code",
    "type",
    "bedroomCount",
    "floor",
    "areaM2",
    "priceEgp",
    "deliveryDate",
)


def generate_rows(random: Random, project: Project) -> list[SheetRow]:
    rows = [generate_row(random, project, index) for index in range(random.randint(30, 85))]
    for row, values in zip(rows, FEATURED_UNITS.get(project.name, []), strict=False):
        row.update(zip(FEATURED_UNIT_FIELDS, values, strict=True))
        row.update(isReadyToMove=False, status="available")
    return rows


def get_style(project: Project) -> str:
    return next(
        style
        for style, suffixes in market.PROJECT_NAME_SUFFIXES.items()
        if project.name.endswith(suffixes)
    )


def generate_row(random: Random, project: Project, index: int) -> SheetRow:
    style = get_style(project)
    unit_type, bedroom_count, min_area_m2, max_area_m2 = random.choice(LAYOUTS_BY_STYLE[style])
    area_m2 = random.randint(min_area_m2, max_area_m2)
    price_per_m2_egp = market.AREAS[project.city].price_per_m2_egp * random.uniform(0.9, 1.15)
    is_house = unit_type in {"villa", "townhouse"}
    floor = None if is_house else random.randint(0, TOP_FLOOR_BY_STYLE.get(style, 6))
    is_ready_to_move = random.random() < 0.08
    delivery_date = date(random.randint(2027, 2031), random.choice([6, 9]), 30)
    return {
        "project": project.name,
        "code": f"V-{index + 1}" if is_house else f"{random.choice('DEFG')}-{floor}{index + 1:02}",
        "type": unit_type,
        "bedroomCount": bedroom_count,
        "floor": floor,
        "finishing": random.choice(FINISHINGS),
        "areaM2": area_m2,
        "priceEgp": int(round(area_m2 * price_per_m2_egp, -4)),
        "deliveryDate": None if is_ready_to_move else delivery_date.isoformat(),
        "isReadyToMove": is_ready_to_move,
        "status": random.choices(["available", "reserved", "sold"], [90, 6, 4])[0],
    }
