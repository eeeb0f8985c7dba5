"""The lookup tables of vocabulary.toml, indexed by phrase key."""

import tomllib
from collections.abc import Callable, Iterable
from importlib.resources import files
from typing import TypeVar

from moftah.inventory.enums import UnitStatus, UnitType
from moftah.sheets.reading.schemas import SheetField
from moftah.sheets.reading.text import build_phrase_key

ValueT = TypeVar("ValueT")


def build_key_set(phrases: Iterable[str]) -> frozenset[str]:
    return frozenset(map(build_phrase_key, phrases))


def build_lookup(
    phrases_by_value: dict[str, list[str]], convert_value: Callable[[str], ValueT]
) -> dict[str, ValueT]:
    return {
        build_phrase_key(phrase): convert_value(value)
        for value, phrases in phrases_by_value.items()
        for phrase in phrases
    }


class HeaderVocabulary:
    def __init__(self, section: dict[str, list[str]]) -> None:
        self.aliases = [build_phrase_key(alias) for alias in section["aliases"]]
        self.units = build_key_set(section.get("units", []))
        self.keywords = build_key_set(section.get("keywords", []))
        self.exclusions = build_key_set(section.get("exclusions", []))
        self.inclusions = build_key_set(section.get("inclusions", []))


SECTIONS = tomllib.loads((files(__package__) / "vocabulary.toml").read_text(encoding="utf-8"))

HEADERS = {field: HeaderVocabulary(SECTIONS["headers"][field]) for field in SheetField}
STATUSES = build_lookup(SECTIONS["statuses"], UnitStatus)
TYPES = build_lookup(SECTIONS["types"], UnitType)
FOREIGN_CURRENCIES = build_lookup(SECTIONS["foreign_currencies"], str)
FLOORS = build_lookup(SECTIONS["floors"], int)
FLOOR_FILLERS = build_key_set(SECTIONS["floor_fillers"])
BEDROOMS = build_lookup(SECTIONS["bedrooms"], int)
BEDROOM_FILLERS = build_key_set(SECTIONS["bedroom_fillers"])
MONTHS = build_lookup(SECTIONS["months"], int)
PERIOD_END_MONTHS = MONTHS | build_lookup(SECTIONS["periods"], int)
DURATION_FILLERS = build_key_set(SECTIONS["durations"]["fillers"])
DURATION_UNITS = build_lookup(SECTIONS["durations"]["units"], int)
DURATION_PHRASES = build_lookup(SECTIONS["durations"]["phrases"], int)
READY_TO_MOVE = build_key_set(SECTIONS["ready_to_move"])
AFFIRMATIVES = build_key_set(SECTIONS["affirmatives"])
