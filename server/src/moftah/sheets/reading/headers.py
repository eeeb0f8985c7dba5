"""Recognition of the field that a header names."""

import re
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from moftah.sheets.reading.numbers import EGP_MARKER
from moftah.sheets.reading.schemas import REQUIRED_FIELDS, SheetField
from moftah.sheets.reading.text import Cell, format_label, split_words
from moftah.sheets.reading.vocabulary import HEADERS

HEADER_SEARCH_ROW_COUNT = 50
KEYWORD_RANK = 1_000
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
AREA_UNITS = HEADERS[SheetField.AREA].units - HEADERS[SheetField.PRICE].units


class HeaderMatch(NamedTuple):
    field: SheetField
    # The index of the alias, or KEYWORD_RANK if the header only contains a keyword.
    rank: int


class HeaderScore(NamedTuple):
    required_field_count: int
    field_count: int

    @property
    def is_header(self) -> bool:
        return self.required_field_count >= 2 or (
            self.required_field_count == 1 and self.field_count >= 4
        )


def split_header(header: str) -> list[str]:
    return split_words(CAMEL_CASE_BOUNDARY.sub(" ", header))


def has_area_unit(header: str) -> bool:
    return not AREA_UNITS.isdisjoint(split_header(EGP_MARKER.sub(" ", header)))


@lru_cache(maxsize=4_096)
def match_header(header: str) -> HeaderMatch | None:
    words = split_header(EGP_MARKER.sub(" ", header))
    for field, vocabulary in HEADERS.items():
        words_without_units = [word for word in words if word not in vocabulary.units]
        for key in ("".join(words), "".join(words_without_units)):
            if key in vocabulary.aliases:
                return HeaderMatch(field, vocabulary.aliases.index(key))
    for field, vocabulary in HEADERS.items():
        if vocabulary.keywords.isdisjoint(words):
            continue
        if field is SheetField.PRICE and has_area_unit(header):
            return None
        if vocabulary.exclusions.isdisjoint(words) or vocabulary.inclusions.intersection(words):
            return HeaderMatch(field, KEYWORD_RANK)
    return None


def get_header_field(cell: Cell) -> SheetField | None:
    match = match_header(format_label(cell) or "") if isinstance(cell, str) else None
    return match.field if match else None


def score_header(cells: Sequence[Cell]) -> HeaderScore:
    fields = set(map(get_header_field, cells)) - {None}
    return HeaderScore(len(fields & REQUIRED_FIELDS), len(fields))
