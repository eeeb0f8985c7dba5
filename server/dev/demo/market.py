"""The invented developers, and the areas that they build in."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Area:
    price_per_m2_egp: int
    districts: tuple[str, ...]
    # Prefixes of the file names in dev/photos; a style also decides a project's unit types.
    styles: tuple[str, ...]


AREAS = {
    "New Capital": Area(45_000, ("R7", "R8", "Downtown"), ("towers", "offices", "apartments")),
    "New Cairo": Area(
        80_000,
        ("Fifth Settlement", "Golden Square", "Mostakbal City"),
        ("apartments", "townhouses", "offices"),
    ),
    "6th of October": Area(
        100_000, ("Northern Expansions", "October Gardens"), ("apartments", "townhouses")
    ),
    "Sheikh Zayed": Area(120_000, ("New Zayed", "Green Belt"), ("villa", "apartments")),
    "North Coast": Area(140_000, ("Ras El Hekma", "Sidi Abdel Rahman", "Alamein"), ("coast",)),
}

DEVELOPER_NAMES = [
    "Orbit",
    "Marina Line",
    "Horizon Homes",
    "Cedar Group",
    "Alabaster",
    "Bayt Al Nour",
    "Blue Delta",
    "Canopy Estates",
    "Corniche Living",
    "Dune & Co",
    "East Arc",
    "Felucca Homes",
    "Granite Gate",
    "Ibis Urban",
    "Jasper Land",
    "Karnak Heights",
    "Limestone",
    "Meridian East",
    "Nakhil Square",
    "Obelisk Living",
    "Papyrus Homes",
    "Qantara Build",
    "Rosetta Urban",
    "Sycamore",
    "Tamarisk",
    "Umbra Estates",
    "Wadi Crest",
    "Zephyr Coast",
]
STALE_DEVELOPER_NAME = "Marina Line"

PROJECT_NAME_PREFIXES = [
    "Amber",
    "Acacia",
    "Basil",
    "Citrine",
    "Coral",
    "Cypress",
    "Indigo",
    "Ivory",
    "Jasmine",
    "Juniper",
    "Laurel",
    "Linden",
    "Magnolia",
    "Myrtle",
    "Olive",
    "Onyx",
    "Opal",
    "Saffron",
    "Sienna",
    "Willow",
]
PROJECT_NAME_SUFFIXES = {
    "apartments": ("Park", "Gardens", "Residence", "Court", "Views"),
    "coast": ("Bay", "Shores", "Lagoon", "Cove"),
    "offices": ("Square", "Plaza", "Business Park"),
    "towers": ("Towers", "Heights", "Gate"),
    "townhouses": ("Walk", "Lanes", "Grove"),
    "villa": ("Terrace", "Hills", "Estates"),
}

DESCRIPTIONS = {
    "apartments": "Low-rise apartment buildings around a landscaped lake, with a clubhouse, "
    "underground parking and a retail strip inside the gates.",
    "coast": "Chalets and villas on terraces that step down to a private sandy beach, with "
    "swimmable lagoons and a beach club.",
    "offices": "Offices, clinics and shops on a main road, with a shared lobby, meeting rooms "
    "and three levels of parking.",
    "towers": "Serviced residences in high-rise towers with open views, a sky lounge and direct "
    "access to the business district.",
    "townhouses": "Townhouses and duplexes with private gardens on car-free walkways, close to "
    "international schools.",
    "villa": "Standalone villas and townhouses on large plots, with private pools and a central "
    "park.",
}
