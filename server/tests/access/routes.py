"""The application's routes, and valid requests for them built from the OpenAPI document."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import quote
from uuid import uuid4

from fastapi.routing import iter_route_contexts
from fastapi.testclient import TestClient

from tallyport.main import create_api
from tests.factories import US

_API = create_api()
_DOCUMENT = _API.openapi()

ROUTE_KEYS = sorted(
    f"{method} {route.path}"
    for route in iter_route_contexts(_API.routes)
    for method in (route.methods or set()) - {"HEAD"}
)

_SAMPLE_VALUES_BY_NAME: dict[str, Any] = {
    "marketplace_id": US.id,
    "pool": US.id,
    "currency": "USD",
    "email": "colleague@example.com",
    "code": "123456",
    "return_url": "tallyport://app/connect-store",
    "start_date": "2026-07-01",
    "end_date": "2026-07-15",
    "comparison_start_date": "2026-06-17",
    "comparison_end_date": "2026-07-01",
}


@dataclass
class SampleRequest:
    method: str
    path_template: str
    path_values: dict[str, Any] = field(default_factory=dict)
    query: dict[str, Any] = field(default_factory=dict)
    body: Any = None

    def send(self, client: TestClient, token: str | None, **options: Any) -> Any:
        segments = {name: quote(str(value), safe="") for name, value in self.path_values.items()}
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return client.request(
            self.method,
            self.path_template.format(**segments),
            params=self.query,
            headers=headers | options.pop("headers", {}),
            follow_redirects=False,
            **(options or {"json": self.body}),
        )


def get_operation(route_key: str) -> dict[str, Any]:
    method, path = route_key.split()
    return _DOCUMENT["paths"].get(path, {}).get(method.lower(), {})


def get_body_schema(route_key: str) -> dict[str, Any] | None:
    content = get_operation(route_key).get("requestBody", {}).get("content", {})
    return (
        resolve_schema(content["application/json"]["schema"])
        if "application/json" in content
        else None
    )


def resolve_schema(schema: dict[str, Any]) -> dict[str, Any]:
    """Follow references, and take the first alternative of a union."""
    if "$ref" in schema:
        return _DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def build_request(route_key: str, record_ids: Mapping[str, Any]) -> SampleRequest:
    """Fill the required inputs, and each optional input that `record_ids` names."""
    request = SampleRequest(*route_key.split())
    for parameter in get_operation(route_key).get("parameters", []):
        name = parameter["name"]
        if parameter["in"] != "header" and (parameter.get("required") or name in record_ids):
            values = request.path_values if parameter["in"] == "path" else request.query
            values[name] = build_value(name, parameter["schema"], record_ids)
    if (body_schema := get_body_schema(route_key)) is not None:
        request.body = build_value("", body_schema, record_ids)
    return request


def build_value(name: str, schema: dict[str, Any], record_ids: Mapping[str, Any]) -> Any:
    schema = resolve_schema(schema)
    if name in record_ids:
        return record_ids[name]
    if "enum" in schema or "const" in schema:
        return schema.get("enum", [schema.get("const")])[0]
    if name in _SAMPLE_VALUES_BY_NAME:
        return _SAMPLE_VALUES_BY_NAME[name]
    match schema.get("type"), schema.get("format"):
        case "object", _:
            return {
                key: build_value(key, property_schema, record_ids)
                for key, property_schema in schema.get("properties", {}).items()
                if key in schema.get("required", []) or key.removesuffix("s") in record_ids
            }
        case "array", _:
            return [build_value(name.removesuffix("s"), schema["items"], record_ids)]
        case (("integer" | "number"), _):
            return max(int(schema.get("minimum", 1)), 1)
        case "boolean", _:
            return False
        case _, "uuid":
            return str(uuid4())
        case _, "date":
            return "2026-07-01"
        case _, "date-time":
            return "2026-07-01T12:00:00Z"
    return "sample"
