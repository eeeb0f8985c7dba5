"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from moftah.core.database import AnyRow, AnySelect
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
    statement: AnySelect,
    *,
    query: PageQuery,
    sort_columns: Sequence[SortColumn],
    is_descending: bool = False,
    build_item: Callable[[AnyRow], ItemT],
) -> Page[ItemT]:
    """Return the rows of statement after query.cursor, each converted by build_item.

    sort_columns must be non-null and unique in combination. They are appended to each row, so
    build_item reads columns by name (`row.Lead`) instead of unpacking.
    """
    statement = limit_to_page(
        statement, sort_columns, is_descending=is_descending, has_cursor=query.cursor is not None
    )
    rows = (await session.execute(statement, build_page_parameters(query, sort_columns))).all()
    return Page(
        items=[build_item(row) for row in rows[: query.limit]],
        next_cursor=build_next_cursor(rows, query, sort_columns),
    )


def limit_to_page(
    statement: AnySelect,
    sort_columns: Sequence[SortColumn],
    *,
    is_descending: bool,
    has_cursor: bool,
) -> AnySelect:
    """Return a statement for one page, which takes the parameters of build_page_parameters."""
    if has_cursor:
        sort_key = tuple_(*sort_columns)
        cursor_key = tuple_(
            *(
                bindparam(f"cursor_{index}", type_=column.type)
                for index, column in enumerate(sort_columns)
            )
        )
        statement = statement.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )
    statement = add_sort_key(statement, sort_columns, is_descending=is_descending)
    return statement.limit(bindparam("row_limit"))


def join_to_page(
    statement: AnySelect,
    matching_ids: AnySelect,
    sort_columns: Sequence[SortColumn],
    *,
    is_descending: bool,
    has_cursor: bool,
) -> AnySelect:
    """Limit matching_ids to a page first, so that the joins of statement run for that page only."""
    page = limit_to_page(
        matching_ids, sort_columns, is_descending=is_descending, has_cursor=has_cursor
    ).subquery()
    page_id, *page_sort_columns = page.c
    statement = statement.join(page, page_id == matching_ids.selected_columns[0])
    return add_sort_key(statement, page_sort_columns, is_descending=is_descending)


def add_sort_key(
    statement: AnySelect, sort_columns: Sequence[SortColumn], *, is_descending: bool
) -> AnySelect:
    """Order statement by sort_columns, and append them to its rows for build_next_cursor."""
    statement = statement.add_columns(*(column.label(None) for column in sort_columns))
    return statement.order_by(
        *(column.desc() if is_descending else column for column in sort_columns)
    )


def build_page_parameters(
    query: PageQuery, sort_columns: Sequence[SortColumn]
) -> dict[str, object]:
    """The limit has room for one more row, whose presence means that a next page exists."""
    cursor_values = [] if query.cursor is None else decode_cursor(query.cursor, sort_columns)
    cursor_parameters = {f"cursor_{index}": value for index, value in enumerate(cursor_values)}
    return {"row_limit": query.limit + 1, **cursor_parameters}


def build_next_cursor(
    rows: Sequence[AnyRow], query: PageQuery, sort_columns: Sequence[SortColumn]
) -> str | None:
    if len(rows) <= query.limit:
        return None
    return encode_cursor(rows[query.limit - 1][-len(sort_columns) :])


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> list[object]:
    try:
        values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(column.type.python_type).validate_python(value)
            for value, column in zip(values, sort_columns, strict=True)
        ]
    except ValueError as error:
        raise InvalidCursorError(
            "cursor is not a nextCursor of this list", field="cursor"
        ) from error
