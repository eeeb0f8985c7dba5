"""Parsers of numbers. Each returns None for a cell that it cannot read with certainty."""

import re
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache

from moftah.core.money import round_to_pound
from moftah.core.schemas import MAX_AMOUNT_EGP
from moftah.sheets.reading.text import Cell, format_cell, normalize_digits, split_words
from moftah.sheets.reading.vocabulary import FOREIGN_CURRENCIES

# A smaller price is a placeholder, or is stated in thousands or millions.
MIN_PRICE_EGP = 50_000
MIN_AREA_M2 = 3
MAX_AREA_M2 = 20_000
AREA_PRECISION = Decimal("0.01")

EGP_MARKER = re.compile(
    r"egp|egyptian pounds?|(?<![a-z])(?:l\.? ?e(?![a-z])\.?|e£|£e)"
    r"|(?<![ء-ي])(?:(?:بال|ال)?جني[هة]ا?(?: (?:ال)?مصر[يى])?|ج\.? ?م\.?|ج)(?![ء-ي])",
    re.IGNORECASE,
)
AREA_UNIT = re.compile(
    r"(?:m\^?2?|sq\.? ?m\.?|(?:sq\.? |square )?met(?:er|re)s?|م ?2?|متر(?: مربع)?)$", re.IGNORECASE
)
PRICE_PARTS = re.compile(
    r"(?P<number>.*?) ?(?:(?P<millions>m|mn|millions?|مليون)|(?P<thousands>k|[اأ]لف))?",
    re.IGNORECASE,
)
PRICE_SCALE = re.compile(
    r"\b(?:in|egp) (?:thousand|million)s?\b|\((?:thousand|million)s?\)|(?<![\d,.])['’(]000|\b000s\b"
    r"|بال(?:[اأآ]لا?ف|مليون|ملايين)",
    re.IGNORECASE,
)
DECIMAL_POINT_NUMBER = re.compile(
    r"-?(?:\d+|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.\d+)?(?:[eE][+-]?\d{1,2})?", re.ASCII
)
SWAPPED_SEPARATORS = str.maketrans(".,", ",.")
GROUP_SEPARATORS = str.maketrans("", "", ", '")


def list_interpretations(text: str) -> list[Decimal]:
    """Return the values of text with a decimal point and with a decimal comma, where valid."""
    spellings = {text, text.translate(SWAPPED_SEPARATORS)}
    return sorted(
        Decimal(spelling.translate(GROUP_SEPARATORS))
        for spelling in spellings
        if DECIMAL_POINT_NUMBER.fullmatch(spelling)
    )


def select_in_range(values: list[Decimal], minimum: int, maximum: int) -> Decimal | None:
    """Return the only one of values between minimum and maximum, else None."""
    matches = [value for value in values if value.is_finite() and minimum <= value <= maximum]
    return matches[0] if len(matches) == 1 else None


def parse_integer(text: str, minimum: int, maximum: int) -> int | None:
    value = select_in_range(list_interpretations(text), minimum, maximum)
    return int(value) if value is not None and value == int(value) else None


def list_price_interpretations(cell: Cell) -> list[Decimal]:
    if isinstance(cell, float) or (isinstance(cell, str) and cell.isdecimal()):
        return [Decimal(str(cell))]
    parts = PRICE_PARTS.fullmatch(EGP_MARKER.sub("", normalize_digits(format_cell(cell))).strip())
    if parts is None:
        return []
    values = list_interpretations(parts["number"])
    if parts["millions"]:
        # "1.250 M" is 1.25 million, not 1,250 million.
        return [value * 1_000_000 for value in values[:1]]
    return [value * 1_000 for value in values] if parts["thousands"] else values


def parse_price(cell: Cell) -> int | None:
    price = select_in_range(list_price_interpretations(cell), MIN_PRICE_EGP, MAX_AMOUNT_EGP)
    return None if price is None else round_to_pound(price)


@lru_cache(maxsize=65_536, typed=True)
def parse_area(cell: Cell) -> Decimal | None:
    if isinstance(cell, float):
        values = [Decimal(str(cell))]
    else:
        text = normalize_digits(format_cell(cell))
        values = list_interpretations(AREA_UNIT.sub("", text).strip())
    area = select_in_range(values, MIN_AREA_M2, MAX_AREA_M2)
    return None if area is None else area.quantize(AREA_PRECISION, ROUND_HALF_UP)


def find_foreign_currency(text: str) -> str | None:
    """Return the ISO code of a currency other than EGP that text names."""
    remainder = EGP_MARKER.sub(" ", text)
    words_and_symbols = [*split_words(re.sub(r"\d", " ", remainder)), *remainder]
    return next(filter(None, map(FOREIGN_CURRENCIES.get, words_and_symbols)), None)
