"""Lookup of records."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.errors import RecordNotFoundError
from moftah.core.models import Entity

EntityT = TypeVar("EntityT", bound=Entity)


async def get_record(
    session: AsyncSession,
    model: type[EntityT],
    record_id: UUID,
    *conditions: ColumnElement[bool],
    for_update: bool = False,
) -> EntityT:
    """Return the row of model with record_id that meets conditions, or raise NotFoundError.

    for_update locks the row until the transaction ends and refreshes an already loaded instance.
    """
    statement = select(model).where(model.id == record_id, *conditions)
    if for_update:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    record = await session.scalar(statement)
    if record is None:
        raise RecordNotFoundError(model, record_id)
    return record


def build_per_row_exists(*conditions: ColumnElement[bool]) -> Exists:
    """Return a correlated EXISTS for the select list of a page.

    OFFSET 0 keeps PostgreSQL from hashing the whole table, which it chooses regardless of LIMIT.
    """
    return select(literal_column("1")).where(*conditions).offset(0).exists()
