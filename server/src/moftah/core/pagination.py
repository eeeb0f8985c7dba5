"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from moftah.core.errors import InvalidInputError
from moftah.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
CURSOR_ADAPTER = TypeAdapter(list[object])

ItemT = TypeVar("ItemT")
SortColumn = ColumnElement[Any] | InstrumentedAttribute[Any]


class PageQuery(ApiModel):
    """Base class of the query parameters of a list route."""

    cursor: str | None = Field(default=None, max_length=2_000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    query: PageQuery,
    sort_columns: Sequence[SortColumn],
    is_descending: bool = False,
    build_item: Callable[[Row[*tuple[Any, ...]]], ItemT],
) -> Page[ItemT]:
    """Return the rows of statement after query.cursor, each converted by build_item.

    sort_columns must be non-null and unique in combination. They are appended to each row, so
    build_item reads columns by name (`row.Lead`) instead of unpacking.
    """
    if query.cursor is not None:
        sort_key = tuple_(*sort_columns)
        cursor_key = decode_cursor(query.cursor, sort_columns)
        statement = statement.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )
    statement = (
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if is_descending else column for column in sort_columns))
        .limit(query.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    page_rows = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return Page(
        items=[build_item(row) for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][-len(sort_columns) :]) if has_next_page else None,
    )


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> ColumnElement[Any]:
    try:
        values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        literals = [
            literal(TypeAdapter(column.type.python_type).validate_python(value), column.type)
            for value, column in zip(values, sort_columns, strict=True)
        ]
    except ValueError as error:
        raise InvalidCursorError(
            "cursor is not a nextCursor of this list", field="cursor"
        ) from error
    return tuple_(*literals)
