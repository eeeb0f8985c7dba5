"""Every operation answers generated input without a 5xx and as its OpenAPI schema describes."""

import json
from urllib.parse import urlencode

import httpx
import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.faults.fuzzing.values import OPENAPI_DOCUMENT, build_valid_value, list_boundary_values
from tests.support.waiting import TIMEOUT_SECONDS

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SIGNED_OUT_HEADERS = {}
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
API_SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT, config=CONFIG)
OPERATIONS = [result.ok() for result in API_SCHEMA.get_all_operations()]

parametrize_operations = pytest.mark.parametrize(
    "operation", OPERATIONS, ids=lambda operation: operation.label
)


def insert_known_values(fields, known_values):
    if isinstance(fields, dict):
        fields.update({name: known_values[name] for name in fields.keys() & known_values.keys()})


@parametrize_operations
@hypothesis.seed(2027)
@hypothesis.settings(
    max_examples=4,
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
@hypothesis.given(data=strategies.data())
def test_random_input_gets_a_documented_response(operation, server, dataset, data):
    case = data.draw(
        operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    for fields in (case.path_parameters, case.query, case.body):
        insert_known_values(fields, dataset.get_known_values(case.operation))

    for headers in (dataset.get_permitted_headers(case.operation), SIGNED_OUT_HEADERS):
        response = case.call(
            server.url,
            headers=headers,
            allow_redirects=False,
            proxies={"no_proxy": "127.0.0.1"},
            timeout=TIMEOUT_SECONDS,
        )
        dataset.undo_request(case.operation)
        case.validate_response(response, checks=CHECKS)


def build_input_schema(definition):
    """Return one schema for the query parameters and the JSON body of an operation."""
    parameters = [item for item in definition.get("parameters", []) if item["in"] == "query"]
    properties = {
        "query": {
            "type": "object",
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }
    }
    match definition:
        case {"requestBody": {"content": {"application/json": {"schema": body_schema}}}}:
            properties["body"] = body_schema
    return {"type": "object", "properties": properties, "required": list(properties)}


@pytest.fixture(scope="module")
def send_input(server, dataset):
    def send_request(operation, values):
        path = operation.path.format(**dataset.get_known_values(operation))
        query = urlencode(values["query"] or {}, doseq=True, errors="surrogatepass")
        response = client.request(
            operation.method,
            f"{path}?{query}",
            content=json.dumps(values["body"]) if "body" in values else None,
            headers={"Content-Type": "application/json"} | dataset.get_permitted_headers(operation),
        )
        dataset.undo_request(operation)
        return response

    with httpx.Client(
        base_url=server.url,
        headers={"Connection": "close"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield send_request


def test_valid_input_reaches_its_record(dataset, send_input):
    """Fails when a new operation needs a record that records.py does not create."""
    unreached_labels = []
    for operation in OPERATIONS:
        schema = build_input_schema(operation.definition.raw)
        values = build_valid_value(schema, dataset.get_known_values(operation))
        if send_input(operation, values).status_code == 404:
            unreached_labels.append(operation.label)

    assert unreached_labels == ["GET /updates/assets/{asset_hash}"]


@parametrize_operations
def test_boundary_input_gets_a_documented_response(operation, dataset, send_input):
    schema = build_input_schema(operation.definition.raw)

    for values in list_boundary_values(schema, dataset.get_known_values(operation)):
        response = send_input(operation, values)

        assert response.status_code < 500, ascii(values)
        operation.validate_response(response)
