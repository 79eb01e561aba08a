"""Requests generated from the OpenAPI document, valid or spoiled, never cause a server error."""

import json
import re
from urllib.parse import quote, urlencode

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from rendita.accounts.rate_limits import DEFAULT_RATE_LIMITS, RateLimit
from tests.api.support import EMAIL, OPENAPI_DOCUMENT, list_operations

HOSTILE_VALUES = [
    *[None, True, [], {}, [[]], [None], "", " ", "\0", "a\0b", "\ud800", "%", "'; --", "🌊" * 20],
    *[-1, 0, 2**31, 2**63, 10**400, 1e308, -1e308, 5e-324, float("nan"), float("inf"), "NaN"],
    *["x" * 20_000, "9" * 5000, "\0@example.com", "é@é.com", "dev:\0", "dev:é@é.com"],
    *["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2020-01-01T00:00:00+23:59"],
    # Stack cursors whose score is NaN, infinite and subnormal.
    *["_" * 32, "f_" + "A" * 30, "A" * 10 + "E" + "A" * 21],
]
MALFORMED_BODIES = [b"", b"{", b"null", b"[]", b"\xff\xfe\0", b"[" * 100_000, b"9" * 100_000]
CONTENT_TYPES = ["application/json", "multipart/form-data", "multipart/form-data; boundary=a"]

for_each_operation = pytest.mark.parametrize(
    ("method", "path", "operation"),
    [pytest.param(*item, id=item[2]["operationId"]) for item in list_operations()],
)


def build_valid_requests(operation, property_id):
    """Return a strategy for {"path", "query", "body"}, which pass validation where they can."""
    examples_by_format = {
        "uuid": [property_id],
        "email": [EMAIL],
        "date-time": ["2026-01-01T00:00:00Z"],
    }

    def narrow_schema(schema):
        """Use values that exist, and require every field so that each one can be spoiled."""
        if examples := schema.get("examples") or examples_by_format.get(schema.get("format")):
            return {"enum": examples}
        if "properties" in schema:
            return schema | {"required": list(schema["properties"]), "additionalProperties": False}
        return schema | {"minItems": 1} if schema.get("type") == "array" else schema

    def build_values(schema):
        document = json.dumps(schema | {"components": OPENAPI_DOCUMENT["components"]})
        return from_schema(json.loads(document, object_hook=narrow_schema))

    parts = {"path": {}, "query": {}}
    for parameter in operation.get("parameters", []):
        parts[parameter["in"]][parameter["name"]] = build_values(parameter["schema"])
    strategies = {name: st.fixed_dictionaries(fields) for name, fields in parts.items()}
    for content in operation.get("requestBody", {}).get("content", {}).values():
        strategies["body"] = build_values(content["schema"])
    return st.fixed_dictionaries(strategies)


def spoil_each_field(value, hostile_value):
    """Yield copies of `value` in which one nested field is `hostile_value`."""
    if isinstance(value, dict):
        for name, field in value.items():
            for spoiled in [hostile_value, *spoil_each_field(field, hostile_value)]:
                yield value | {name: spoiled}
    elif isinstance(value, list) and value:
        yield from ([item] for item in spoil_each_field(value[0], hostile_value))


def encode_form(fields):
    present_fields = {name: value for name, value in fields.items() if value is not None}
    return urlencode(present_fields, doseq=True, errors="surrogatepass")


def fill_path(path, values):
    return re.sub(
        r"{(\w+)}", lambda name: quote(str(values[name[1]]), "", errors="surrogatepass"), path
    )


@pytest.fixture
def send_request(client, replace_services):
    unlimited = {
        action: RateLimit(limit.window, 10**6, 10**6)
        for action, limit in DEFAULT_RATE_LIMITS.items()
    }
    replace_services(rate_limits=unlimited)

    def send_request(method, path, operation, request):
        url = f"{fill_path(path, request['path'])}?{encode_form(request['query'])}"
        if "body" not in request:
            return client.request(method, url)
        [content_type] = operation["requestBody"]["content"]
        encode_body = json.dumps if content_type == "application/json" else encode_form
        headers = {"Content-Type": content_type}
        return client.request(method, url, content=encode_body(request["body"]), headers=headers)

    return send_request


@for_each_operation
def test_valid_requests_cause_no_server_error(send_request, add_property, method, path, operation):
    @settings(max_examples=15)
    @given(build_valid_requests(operation, add_property()))
    def check_request(request):
        assert send_request(method, path, operation, request).status_code < 500

    check_request()


@for_each_operation
def test_hostile_value_in_each_field_causes_no_server_error(
    send_request, add_property, method, path, operation
):
    @settings(max_examples=1)
    @given(build_valid_requests(operation, add_property()))
    def check_request(request):
        for hostile_value in HOSTILE_VALUES:
            for part, fields in request.items():
                for spoiled in spoil_each_field(fields, hostile_value):
                    response = send_request(method, path, operation, request | {part: spoiled})
                    assert response.status_code < 500

    check_request()


@pytest.mark.parametrize(
    ("method", "path"), [item[:2] for item in list_operations() if "requestBody" in item[2]]
)
def test_malformed_body_is_a_client_error(client, add_property, method, path):
    url = re.sub(r"{\w+}", add_property(), path)

    statuses = {
        client.request(method, url, content=body, headers={"Content-Type": type_}).status_code
        for body in MALFORMED_BODIES
        for type_ in CONTENT_TYPES
    }

    assert statuses <= {400, 401, 422}
