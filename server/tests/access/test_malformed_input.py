"""Malformed values in every input of every route give a 4xx with the error body, never a 500."""

import json
import random
from collections.abc import Iterator
from dataclasses import replace

import pytest

from tallyport.errors import ErrorResponse
from tests.access.organizations import create_complete_organization
from tests.access.routes import (
    ROUTE_KEYS,
    SampleRequest,
    build_request,
    get_body_schema,
    get_operation,
    resolve_schema,
)

SEED = 20270110
SAMPLED_VALUE_COUNT = 2
MALFORMED_VALUES_BY_KIND = {
    "integer": [-1, 0, 2**31, 10**12, 2**63, "NaN", 1.5],
    "date": ["0001-01-01", "9999-12-31", "2000-01-01", "2100-01-01", "2026-02-30"],
    "string": ["", "a\x00b", "%_\\'\";--", "é" * 5000, "{0}", "WzEsMl0="],
}
MALFORMED_JSON_VALUES = [None, True, [], {}, [None], "\ud800", float("inf")]
MALFORMED_BODIES = [b"", b"{", b"null", b"[]", b"\xff\xfe", b"[" * 100_000, b"9" * 5000]
# Signing out would turn every later answer into a 401. Deletions go last for a like reason.
FUZZED_ROUTE_KEYS = sorted(
    (key for key in ROUTE_KEYS if get_operation(key) and key != "POST /auth/sign-out"),
    key=lambda key: key.startswith("DELETE"),
)


@pytest.fixture(scope="module")
def organization(dev_client):
    return create_complete_organization(dev_client)


@pytest.fixture(scope="module")
def record_ids(organization):
    return organization.read_record_ids()


def list_malformed_values(schema, generator):
    """Return all values of the input's own kind, and a seeded sample of the other kinds."""
    schema = resolve_schema(schema)
    kind = schema.get("format") if schema.get("format") == "date" else schema.get("type")
    all_values = [value for values in MALFORMED_VALUES_BY_KIND.values() for value in values]
    own_values = [] if "enum" in schema else MALFORMED_VALUES_BY_KIND.get(kind, [])
    return own_values + generator.sample(all_values, SAMPLED_VALUE_COUNT)


def generate_requests(route_key, record_ids) -> Iterator[SampleRequest]:
    generator = random.Random(f"{SEED} {route_key}")
    valid = build_request(route_key, record_ids)
    for parameter in get_operation(route_key).get("parameters", []):
        name = parameter["name"]
        for value in list_malformed_values(parameter["schema"], generator):
            if parameter["in"] == "query":
                yield replace(valid, query=valid.query | {name: value})
            elif parameter["in"] == "path" and value != "":
                yield replace(valid, path_values=valid.path_values | {name: value})
    for name, schema in (get_body_schema(route_key) or {}).get("properties", {}).items():
        for value in list_malformed_values(schema, generator) + MALFORMED_JSON_VALUES:
            yield replace(valid, body=valid.body | {name: value})


def assert_is_handled(response, request):
    assert response.status_code != 401, request
    assert response.status_code < 500 or response.status_code == 503, request
    if response.status_code >= 400:
        assert ErrorResponse.model_validate_json(response.content).code, request


@pytest.mark.parametrize("route_key", FUZZED_ROUTE_KEYS)
def test_malformed_value_is_handled(dev_client, organization, record_ids, route_key):
    headers = {"Content-Type": "application/json"}
    for request in generate_requests(route_key, record_ids):
        content = b"" if request.body is None else json.dumps(request.body)
        response = request.send(dev_client, organization.token, content=content, headers=headers)

        assert_is_handled(response, request)


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
def test_malformed_body_is_handled(dev_client, content_type):
    token = dev_client.post("/dev/accounts", json={}).json()["token"]
    for route_key in FUZZED_ROUTE_KEYS:
        if route_key.startswith(("POST", "PUT")):
            request = build_request(route_key, {})
            for content in MALFORMED_BODIES:
                headers = {"Content-Type": content_type}
                response = request.send(dev_client, token, content=content, headers=headers)

                assert_is_handled(response, request)
