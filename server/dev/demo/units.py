"""The units that the demo sheets list."""

from dataclasses import dataclass, replace
from datetime import date
from random import Random

from dev.demo import market
from moftah.catalog.models import Project


@dataclass(frozen=True)
class DemoUnit:
    project: str
    code: str
    type: str
    bedroom_count: int | None
    floor: int | None
    area_m2: int
    price_egp: int
    # None for a unit that is ready to move.
    delivery_date: date | None
    finishing: str = "Fully finished"
    status: str = "Available"


# Type, bedroom count, and minimum and maximum area in square metres.
LAYOUTS_BY_STYLE: dict[str, list[tuple[str, int | None, int, int]]] = {
    "apartments": [
        ("Apartment", 1, 60, 85),
        ("Apartment", 2, 95, 130),
        ("Apartment", 3, 135, 185),
        ("Duplex", 4, 200, 260),
    ],
    "coast": [("Chalet", 1, 48, 70), ("Chalet", 2, 85, 115), ("Villa", 4, 210, 290)],
    "offices": [("Office", None, 62, 160), ("Clinic", None, 62, 90), ("Retail", None, 62, 120)],
    "towers": [("Apartment", 1, 58, 85), ("Apartment", 2, 105, 140), ("Apartment", 3, 150, 210)],
    "townhouses": [
        ("Townhouse", 3, 165, 205),
        ("Twin House", 4, 205, 245),
        ("Duplex", 3, 160, 200),
    ],
    "villa": [("Villa", 4, 240, 320), ("Villa", 5, 320, 450), ("Townhouse", 3, 175, 220)],
}
HOUSE_TYPES = {"Villa", "Townhouse", "Twin House"}
TOP_FLOOR_BY_STYLE = {"towers": 32, "coast": 2}
FINISHINGS = ("Fully finished", "Semi finished", "Core and shell")

# B-204 pays EGP 125,000, and A-112 has instalments of EGP 112,500 on the standard plan.
FEATURED_UNITS = [
    DemoUnit("Lotus Park", "B-204", "Apartment", 3, 2, 145, 5_000_000, date(2027, 6, 30)),
    DemoUnit("Lotus Park", "A-112", "Apartment", 2, 1, 116, 4_000_000, date(2027, 6, 30)),
    DemoUnit("Azure Bay", "C-11", "Chalet", 2, 0, 98, 6_450_000, date(2027, 9, 30)),
    DemoUnit("Nile Gate", "T2-1407", "Apartment", 2, 14, 132, 7_200_000, date(2027, 12, 31)),
]


def generate_units(random: Random, project: Project) -> list[DemoUnit]:
    featured_units = [unit for unit in FEATURED_UNITS if unit.project == project.name]
    numbers = range(1, random.randint(30, 85))
    return featured_units + [generate_unit(random, project, number) for number in numbers]


def get_style(project: Project) -> str:
    return next(
        style
        for style, suffixes in market.PROJECT_NAME_SUFFIXES.items()
        if project.name.endswith(suffixes)
    )


def generate_unit(random: Random, project: Project, number: int) -> DemoUnit:
    style = get_style(project)
    unit_type, bedroom_count, min_area_m2, max_area_m2 = random.choice(LAYOUTS_BY_STYLE[style])
    area_m2 = random.randint(min_area_m2, max_area_m2)
    price_per_m2_egp = market.AREAS[project.city].price_per_m2_egp * random.uniform(0.9, 1.15)
    is_house = unit_type in HOUSE_TYPES
    floor = None if is_house else random.randint(0, TOP_FLOOR_BY_STYLE.get(style, 6))
    delivery_date = date(random.randint(2027, 2031), random.choice([6, 9]), 30)
    return DemoUnit(
        project=project.name,
        code=f"V-{number}" if is_house else f"{random.choice('DEFG')}-{floor}{number:02}",
        type=unit_type,
        bedroom_count=bedroom_count,
        floor=floor,
        area_m2=area_m2,
        price_egp=round_price(area_m2 * price_per_m2_egp),
        delivery_date=None if random.random() < 0.08 else delivery_date,
        finishing=random.choice(FINISHINGS),
        status=random.choices(["Available", "Hold", "Sold"], [90, 6, 4])[0],
    )


def round_price(price_egp: float) -> int:
    return int(round(price_egp, -4))


def reprice_units(random: Random, units: list[DemoUnit], *factors: float) -> list[DemoUnit]:
    """Return units with every third price multiplied by one of factors."""
    return [
        unit
        if index % 3
        else replace(unit, price_egp=round_price(unit.price_egp * random.choice(factors)))
        for index, unit in enumerate(units)
    ]
