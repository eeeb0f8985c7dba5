"""Python records as the rows of a statement."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, TableValuedAlias, cast, column, func, literal
from sqlalchemy.types import TypeEngine


def build_json_table(
    records: Sequence[Mapping[str, object]], column_types: Mapping[str, TypeEngine[Any]]
) -> TableValuedAlias:
    """Return records as a table for a FROM clause. Any number of them is one parameter."""
    columns = (column(name, column_type) for name, column_type in column_types.items())
    table = func.json_to_recordset(cast(literal(to_json(records).decode()), JSON))
    return table.table_valued(*columns).render_derived(with_types=True)
