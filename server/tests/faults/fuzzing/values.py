"""Valid values and boundary values for a JSON schema of the OpenAPI document."""

import json
from base64 import urlsafe_b64encode
from pathlib import Path
from random import Random

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[3] / "openapi.json").read_text("utf-8"))

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
BOUNDARY_NUMBERS = [-1, 0, 2**31, 2**63, 10**400, 1e-300, float("inf"), float("nan")]
BOUNDARY_TEXTS = ["", " ", "password\x00", "password\ud800", "'\"%_\\{}\r\n"]
BOUNDARY_VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-04-30T00:30:00"],
    "email": ["a\x00@example.com", "a\ud800@example.com", f"{'a' * 5_000}@example.com"],
    "uri": ["https://example.com/\x00", "https://example.com/\ud800", "https://[a]@example.com"],
    "uuid": [UNKNOWN_ID],
}
CURSOR_SORT_VALUES = [10**400, "\x00", "\ud800", "NaN", "9999-12-31T23:59:59-23:59", None]
BROKEN_CURSORS = [
    "\x00é",
    *(
        urlsafe_b64encode(json.dumps([value, UNKNOWN_ID]).encode()).decode()
        for value in CURSOR_SORT_VALUES
    ),
]


def resolve_schema(schema):
    """Follow a reference, and choose the first alternative of a union such as `X | None`."""
    if "$ref" in schema:
        return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_valid_value(schema, known_values):
    """Return a minimal instance of schema. known_values has the values of properties by name."""
    schema = resolve_schema(schema)
    match schema:
        case {"enum": [value, *_]} | {"const": value}:
            return value
        case {"type": "object"}:
            return {
                name: known_values.get(name) or build_valid_value(field_schema, known_values)
                for name, field_schema in schema.get("properties", {}).items()
                if name in schema.get("required", [])
            }
        case {"type": "array"}:
            return [build_valid_value(schema["items"], known_values)] * schema.get("minItems", 0)
        case {"type": "integer" | "number"}:
            return int(max(schema.get("minimum", 0), 1))
        case {"type": "boolean"}:
            return True
        case {"format": "uuid"}:
            return UNKNOWN_ID
    return "12345678"


def list_boundary_values(schema, known_values):
    """Return values that each differ from a valid instance of schema in one field."""
    schema = resolve_schema(schema)
    match schema:
        case {"properties": properties}:
            valid_object = build_valid_value(schema, known_values)
            return [
                valid_object | {name: value}
                for name, field_schema in properties.items()
                for value in list_field_values(name, field_schema, known_values)
            ]
        case {"additionalProperties": value_schema}:
            key_schema = schema.get("propertyNames", {"type": "string"})
            key = build_valid_value(key_schema, known_values)
            value = build_valid_value(value_schema, known_values)
            return [
                *({item: value} for item in list_boundary_values(key_schema, known_values)),
                *({key: item} for item in list_boundary_values(value_schema, known_values)),
            ]
        case {"type": "array"}:
            return [[], *([item] for item in list_boundary_values(schema["items"], known_values))]
        case {"enum": values}:
            return values
        case {"type": "integer" | "number"}:
            return [*BOUNDARY_NUMBERS, int(schema.get("maximum", 1))]
        case {"type": "boolean"}:
            return [False, True]
        case {"format": format_name}:
            return BOUNDARY_VALUES_BY_FORMAT[format_name]
    return [*BOUNDARY_TEXTS, build_incompressible_text(schema.get("maxLength", 3_000))]


def list_field_values(name, schema, known_values):
    return (
        BROKEN_CURSORS if name == "cursor" else [None, *list_boundary_values(schema, known_values)]
    )


def build_incompressible_text(length):
    """Return letters of 4 bytes each, which overflow an index entry soonest."""
    return "".join(map(chr, Random(0).choices(range(0x20000, 0x2A6D0), k=length)))
