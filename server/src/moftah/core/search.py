"""SQL conditions that match typed text against stored columns."""

import re

from sqlalchemy import ColumnElement, SQLColumnExpression, false, or_

from moftah.core.text import build_search_key

# No spelling of a complete number changes its last nine digits, and in Egypt they include the
# digit that distinguishes the mobile operators.
SIGNIFICANT_DIGIT_COUNT = 9
EGYPTIAN_TRUNK_PREFIX = re.compile(r"^(20)?0")


def build_substring_condition(
    search_query: str, *columns: SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match search_query, ignoring case, against columns that have no search key."""
    return or_(*(column.icontains(search_query, autoescape=True) for column in columns))


def build_phone_condition(search_key: str, column: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match any spelling of a complete or partial phone number against an E.164 column."""
    if not search_key.isdecimal():
        return false()
    international_digits = EGYPTIAN_TRUNK_PREFIX.sub("20", search_key.removeprefix("00"))
    conditions = [column.contains(search_key), column.startswith(f"+{international_digits}")]
    if len(search_key) > SIGNIFICANT_DIGIT_COUNT:
        conditions.append(column.endswith(search_key[-SIGNIFICANT_DIGIT_COUNT:]))
    return or_(*conditions)


def build_number_condition(
    search_key: str, column: SQLColumnExpression[int], *, prefix: str
) -> ColumnElement[bool]:
    """Match a record number such as "D-1001", typed with or without its prefix."""
    match = re.fullmatch(rf"(?:{build_search_key(prefix)})?([0-9]{{1,9}})", search_key)
    return column == int(match[1]) if match else false()
