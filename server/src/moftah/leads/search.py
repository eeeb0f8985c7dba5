"""Matching of a typed name or phone number, complete or partial, against stored columns."""

import re

from sqlalchemy import ColumnElement, or_
from sqlalchemy.orm import InstrumentedAttribute

# No spelling of a complete number changes its last nine digits, and in Egypt they include the
# digit that distinguishes the mobile operators.
SIGNIFICANT_DIGIT_COUNT = 9
EGYPTIAN_TRUNK_PREFIX = re.compile(r"^(20)?0")


def build_client_condition(
    search_key: str,
    *,
    name_key_column: InstrumentedAttribute[str],
    phone_column: InstrumentedAttribute[str],
) -> ColumnElement[bool]:
    """Return a condition for the rows whose name or E.164 phone matches search_key."""
    conditions = [name_key_column.contains(search_key)]
    if search_key.isdecimal():
        international_digits = EGYPTIAN_TRUNK_PREFIX.sub("20", search_key.removeprefix("00"))
        conditions += [
            phone_column.contains(search_key),
            phone_column.startswith(f"+{international_digits}"),
        ]
        if len(search_key) > SIGNIFICANT_DIGIT_COUNT:
            conditions.append(phone_column.endswith(search_key[-SIGNIFICANT_DIGIT_COUNT:]))
    return or_(*conditions)
