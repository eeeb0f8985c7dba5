"""Parsers of codes, types, floors and bedroom counts. Each returns None for an unknown value."""

import re
from datetime import date, time, timedelta
from itertools import pairwise

from moftah.inventory.enums import UnitType
from moftah.sheets.reading import vocabulary
from moftah.sheets.reading.numbers import parse_integer
from moftah.sheets.reading.text import Cell, format_label, normalize_digits, split_words

MAX_CODE_LENGTH = 100
FLOOR_NUMBER = re.compile(r"[fl]?(\d{1,3})(?:st|nd|rd|th|f)?", re.ASCII)
MIN_FLOOR = -5
MAX_FLOOR = 200
MAX_BEDROOM_COUNT = 20


def parse_code(cell: Cell) -> str | None:
    """Return the code in upper case with ASCII digits, so that a retyped code is the same unit."""
    # A spreadsheet converts a code such as 3-4 to a date, which loses the code.
    label = None if isinstance(cell, date | time | timedelta) else format_label(cell)
    if label is None or len(label) > MAX_CODE_LENGTH or not any(map(str.isalnum, label)):
        return None
    code = normalize_digits(label).upper()
    integer_part = code.removesuffix(".0")
    return integer_part if integer_part.isdigit() else code


def parse_type(label: str) -> UnitType | None:
    words = split_words(re.sub(r"\d", " ", label))
    terms = {*words, *map("".join, pairwise(words))}
    terms |= {term.removesuffix("s") for term in terms}
    return next((unit_type for key, unit_type in vocabulary.TYPES.items() if key in terms), None)


def parse_floor(label: str) -> int | None:
    words = [word for word in split_words(label) if word not in vocabulary.FLOOR_FILLERS]
    text = normalize_digits(label)
    if match := FLOOR_NUMBER.fullmatch(" ".join(words)):
        is_negative = re.search(r"(?:^| )-\d", text)
        text = f"-{match[1]}" if is_negative else match[1]
    floor = parse_integer(text, MIN_FLOOR, MAX_FLOOR)
    return vocabulary.FLOORS.get("".join(words)) if floor is None else floor


def parse_bedroom_count(label: str) -> int | None:
    """Return the number of bedrooms. An extra room, as in "3 + Maid", is not counted."""
    text = normalize_digits(label).partition("+")[0].strip()
    words = split_words(re.sub(r"(\d+)", r"\1 ", text))
    phrase = " ".join(word for word in words if word not in vocabulary.BEDROOM_FILLERS)
    for candidate in (text, phrase):
        if (bedroom_count := parse_integer(candidate, 0, MAX_BEDROOM_COUNT)) is not None:
            return bedroom_count
    return vocabulary.BEDROOMS.get(phrase)
