"""Maps each field to a column, or states the problem that an admin has to resolve."""

from collections.abc import Iterable
from typing import NamedTuple

from moftah.sheets.reading.headers import KEYWORD_RANK, HeaderMatch, has_area_unit
from moftah.sheets.reading.numbers import EGP_MARKER, PRICE_SCALE, find_foreign_currency
from moftah.sheets.reading.schemas import (
    REQUIRED_FIELDS,
    SheetColumn,
    SheetField,
    SheetLayout,
    SheetMapping,
)
from moftah.sheets.reading.text import build_phrase_key

# The wrong column for one of these fields misstates what is for sale, so none is ever guessed.
CRITICAL_FIELDS = REQUIRED_FIELDS | {SheetField.STATUS}

HeaderMatches = dict[str, HeaderMatch | None]


class PriceWarning(NamedTuple):
    """A reason why a tab's prices may not be whole amounts in EGP."""

    message: str
    # A header that names EGP settles a doubt about the currency, but not one about the scale.
    is_about_currency: bool


def map_columns(
    matches: HeaderMatches, *, price_warning: PriceWarning | None, mapping: SheetMapping
) -> list[SheetColumn]:
    """Return one column per field. price_warning makes an admin confirm the price."""
    chosen_headers = {
        field: header
        for field, choices in mapping.columns.items()
        if (header := find_chosen_header(matches, choices))
    }
    columns = []
    for field in SheetField:
        ranks = {
            header: match.rank
            for header, match in matches.items()
            if match
            and match.field is field
            and (header == chosen_headers.get(field) or header not in chosen_headers.values())
        }
        column = SheetColumn(
            field=field,
            is_required=field in REQUIRED_FIELDS,
            header=chosen_headers.get(field),
            candidates=sorted(ranks, key=lambda header: ranks[header]),
        )
        is_disabled = mapping.columns.get(field) == []
        if column.header is None and not is_disabled:
            column.problem = (
                find_price_problem(ranks, price_warning)
                if field is SheetField.PRICE
                else find_candidate_problem(field, ranks)
            )
            if column.candidates and not column.problem:
                column.header = column.candidates[0]
        if field is SheetField.PRICE and column.header:
            column.problem = find_price_header_problem(column.header)
        columns.append(column)
    return columns


def find_chosen_header(headers: Iterable[str], choices: list[str]) -> str | None:
    headers_by_key = {build_phrase_key(header): header for header in headers}
    choice_keys = map(build_phrase_key, choices)
    return next((headers_by_key[key] for key in choice_keys if key in headers_by_key), None)


def quote_headers(headers: Iterable[str]) -> str:
    return ", ".join(f'"{header}"' for header in headers)


def find_candidate_problem(field: SheetField, ranks: dict[str, int]) -> str | None:
    if not ranks:
        return f"No column looks like the unit's {field}." if field in REQUIRED_FIELDS else None
    if len(ranks) > 1 and field in CRITICAL_FIELDS:
        return f"{len(ranks)} columns look like the {field}: {quote_headers(ranks)}. Choose one."
    return None


def find_price_problem(ranks: dict[str, int], price_warning: PriceWarning | None) -> str | None:
    """Every request to choose a column includes price_warning, because a choice overrides it."""
    problem = find_candidate_problem(SheetField.PRICE, ranks)
    if problem is None:
        [(header, rank)] = ranks.items()
        is_settled = price_warning is None or (
            price_warning.is_about_currency and EGP_MARKER.search(header)
        )
        if rank != KEYWORD_RANK and is_settled:
            return None
        request = f'Choose "{header}" as the price column if it is the full price in EGP.'
        problem = find_price_header_problem(header) or request
    return f"{price_warning.message} {problem}" if price_warning else problem


def build_price_warning(*, notes: str, format_currency: str | None) -> PriceWarning | None:
    """notes is the text of a tab's titles and footers."""
    if PRICE_SCALE.search(notes):
        message = "A title or note states amounts in thousands or millions."
        return PriceWarning(message, is_about_currency=False)
    if note_currency := find_foreign_currency(notes):
        return PriceWarning(f"A title or note mentions {note_currency}.", is_about_currency=True)
    if format_currency:
        message = f"Some cells are formatted as {format_currency}."
        return PriceWarning(message, is_about_currency=True)
    return None


def find_price_header_problem(header: str) -> str | None:
    if currency := find_foreign_currency(header):
        return f'The price column "{header}" is in {currency}. Only EGP prices are imported.'
    if PRICE_SCALE.search(header):
        return f'"{header}" is in thousands or millions. Only full prices are imported.'
    if has_area_unit(header):
        return f'"{header}" is a price per m², not the price of the unit.'
    return None


def flag_missing_choices(layouts: list[SheetLayout], mapping: SheetMapping) -> None:
    """Set a problem where another column would silently replace the one that an admin chose.

    A tab may use headers of its own, provided that the choice applies to another tab and the
    admin did not pass over the same header there.
    """
    for field in CRITICAL_FIELDS:
        if not (choices := mapping.columns.get(field)):
            continue
        chosen_columns: list[SheetColumn] = []
        other_columns: list[SheetColumn] = []
        for layout in layouts:
            has_choice = find_chosen_header(layout.headers, choices)
            (chosen_columns if has_choice else other_columns).append(layout.get_column(field))
        rejected_headers = [header for column in chosen_columns for header in column.candidates]
        for column in other_columns:
            if not chosen_columns or find_chosen_header(column.candidates, rejected_headers):
                column.header = None
                column.problem = f"The chosen {field} column {quote_headers(choices)} is missing."
