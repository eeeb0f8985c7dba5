"""The base class and the field types of request and response bodies."""

from decimal import Decimal
from typing import Annotated

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 200
MAX_TEXT_LENGTH = 5_000
MAX_AMOUNT_EGP = 100_000_000_000


class ApiModel(BaseModel):
    """A body whose JSON keys are the camelCase form of its field names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
]
SearchQuery = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH)]
Egp = Annotated[int, Field(ge=0, le=MAX_AMOUNT_EGP)]
PositiveEgp = Annotated[int, Field(ge=1, le=MAX_AMOUNT_EGP)]

# Pydantic serializes a Decimal as a string by default; the API uses JSON numbers.
DecimalNumber = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
Percent = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=2),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": 100}),
]
