"""The parser of delivery dates. A general date parser reads "Dec-28" as 28 December."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from decimal import Decimal
from enum import Enum, auto
from math import ceil
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from moftah.sheets.reading import vocabulary
from moftah.sheets.reading.text import build_phrase_key, normalize_digits, split_words

YEAR_RANGE = range(2000, 2100)
SERIAL_DATE_EPOCH = date(1899, 12, 30)
END_OF_MONTH = relativedelta(day=31)

TIME_SUFFIX = re.compile(r"[T ]\d{1,2}:\d\d.*")
SEPARATOR = r" ?[-/.\\ ] ?"
YEAR_FIRST_DATE = re.compile(rf"(\d{{4}}){SEPARATOR}(\d\d?){SEPARATOR}(\d\d?)")
YEAR_LAST_DATE = re.compile(rf"(\d\d?){SEPARATOR}(\d\d?){SEPARATOR}(\d{{4}}|\d\d)")
COMPACT_DATE = re.compile(r"(20\d\d)(\d\d)(\d\d)")
YEAR_OR_SERIAL_DATE = re.compile(r"(?P<year>\d{4})(?:\.0+)?|(?P<serial>\d{5})(?:\.\d+)?")
DURATION = re.compile(r"(\D*)(\d\d?(?:[.,]\d\d?)?)(\D+)")

# These patterns match words that are joined by single spaces.
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
YEAR = r"(?P<year>\d{4}|\d\d)"
DAY_MONTH_YEAR = re.compile(rf"{DAY} ?(?P<month>\D+?) ?{YEAR}")
MONTH_DAY_YEAR = re.compile(rf"(?P<month>\D+) {DAY} {YEAR}")
NAMED_PERIOD_YEAR = re.compile(rf"(?P<period>.*[^\d ].*?) ?{YEAR}")
MONTH_NUMBER_YEAR = re.compile(r"(?P<period>\d\d?) (?P<year>\d{4})")
YEAR_PERIOD = re.compile(r"(?P<year>\d{4}) ?(?P<period>.+)")


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()
    MIXED = auto()


class Delivery(NamedTuple):
    delivery_date: date | None = None
    label: str | None = None
    is_ready_to_move: bool = False


def detect_date_order(labels: Iterable[str]) -> DateOrder:
    """Return the order that the dates of one column prove, or DAY_FIRST if none does."""
    matches = [match for label in labels if (match := YEAR_LAST_DATE.fullmatch(strip_time(label)))]
    has_day_first = any(int(match[1]) > 12 >= int(match[2]) for match in matches)
    has_month_first = any(int(match[2]) > 12 >= int(match[1]) for match in matches)
    if has_month_first:
        return DateOrder.MIXED if has_day_first else DateOrder.MONTH_FIRST
    return DateOrder.DAY_FIRST


def parse_delivery(label: str, *, date_order: DateOrder, import_date: date) -> Delivery:
    """Return the delivery that label states. The label is kept unless it names a day or month."""
    if build_phrase_key(label) in vocabulary.READY_TO_MOVE:
        return Delivery(is_ready_to_move=True)
    text = strip_time(label)
    if match := YEAR_OR_SERIAL_DATE.fullmatch(text):
        if match["year"]:
            return Delivery(build_date(int(match["year"]), 12, 31), match["year"])
        serial_date = SERIAL_DATE_EPOCH + timedelta(days=int(match["serial"]))
        return Delivery(serial_date) if serial_date.year in YEAR_RANGE else Delivery(label=label)
    if calendar_date := parse_numeric_date(text, date_order) or parse_named_date(text):
        return Delivery(calendar_date)
    if month_count := parse_duration_months(text):
        return Delivery(import_date + relativedelta(months=month_count) + END_OF_MONTH, label)
    return parse_period(label)


def strip_time(label: str) -> str:
    return TIME_SUFFIX.sub("", normalize_digits(label))


def build_date(year: int, month: int, day: int) -> date | None:
    full_year = year + 2000 if year < 100 else year
    try:
        return date(full_year, month, day) if full_year in YEAR_RANGE else None
    except ValueError:
        return None


def parse_numeric_date(text: str, date_order: DateOrder) -> date | None:
    if match := YEAR_FIRST_DATE.fullmatch(text) or COMPACT_DATE.fullmatch(text):
        return build_date(*map(int, match.groups()))
    if not (match := YEAR_LAST_DATE.fullmatch(text)):
        return None
    first, second, year = map(int, match.groups())
    dates_by_order = {
        DateOrder.DAY_FIRST: build_date(year, second, first),
        DateOrder.MONTH_FIRST: build_date(year, first, second),
    }
    if date_order is not DateOrder.MIXED:
        return dates_by_order[date_order]
    valid_dates = set(dates_by_order.values()) - {None}
    return valid_dates.pop() if len(valid_dates) == 1 else None


def parse_named_date(text: str) -> date | None:
    phrase = " ".join(split_words(text))
    match = DAY_MONTH_YEAR.fullmatch(phrase) or MONTH_DAY_YEAR.fullmatch(phrase)
    if match and (month := vocabulary.MONTHS.get(match["month"])):
        return build_date(int(match["year"]), month, int(match["day"]))
    return None


def parse_duration_months(text: str) -> int | None:
    match = DURATION.fullmatch(text)
    words = split_words(f"{match[1]} {match[3]}" if match else text)
    key = "".join(word for word in words if word not in vocabulary.DURATION_FILLERS)
    if match is None:
        return vocabulary.DURATION_PHRASES.get(key)
    unit_months = vocabulary.DURATION_UNITS.get(key)
    return ceil(Decimal(match[2].replace(",", ".")) * unit_months) if unit_months else None


def parse_period(label: str) -> Delivery:
    """Return the last day of the month, quarter or half year that label names."""
    phrase = " ".join(split_words(label))
    for pattern in (YEAR_PERIOD, MONTH_NUMBER_YEAR, NAMED_PERIOD_YEAR):
        if not (match := pattern.fullmatch(phrase)):
            continue
        period = match["period"].replace(" ", "")
        is_month_number = re.fullmatch(r"\d\d?", period)
        month = int(period) if is_month_number else vocabulary.PERIOD_END_MONTHS.get(period)
        if month and (first_day := build_date(int(match["year"]), month, 1)):
            is_month = is_month_number or period in vocabulary.MONTHS
            return Delivery(first_day + END_OF_MONTH, None if is_month else label)
    return Delivery(label=label)
