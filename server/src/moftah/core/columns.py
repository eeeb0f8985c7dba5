"""Select lists that follow a response schema, so that a row validates without ORM entities.

A nested schema is a JSON subquery instead of a join. PostgreSQL runs it only for the rows of the
page, and has no join order to search for, which can take longer than the query.
"""

from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Label, SQLColumnExpression, func, literal_column, select

from moftah.core.models import Entity

Expression = SQLColumnExpression[Any]


def list_schema_columns(
    schema: type[BaseModel], model: type[Entity], **expressions: Expression
) -> list[Label[Any]]:
    """Return a column per field of schema: its entry in expressions, or else model's column."""
    return [
        (expressions[name] if name in expressions else getattr(model, name)).label(name)
        for name in schema.model_fields
    ]


def build_json_object(
    schema: type[BaseModel], model: type[Entity], **expressions: Expression
) -> ColumnElement[Any]:
    """Return the columns of list_schema_columns as one JSON object."""
    arguments: list[Expression] = []
    for column in list_schema_columns(schema, model, **expressions):
        arguments += [literal_column(f"'{column.name}'"), column.element]
    return func.json_build_object(*arguments)


def select_reference(
    schema: type[BaseModel],
    model: type[Entity],
    record_id: SQLColumnExpression[UUID | None],
    **expressions: Expression,
) -> ColumnElement[Any]:
    """Select the JSON object of the row that record_id, a column of the outer query, names."""
    statement = select(build_json_object(schema, model, **expressions)).where(model.id == record_id)
    return statement.correlate_except(model).scalar_subquery()
