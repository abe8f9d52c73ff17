"""Sends GET requests to the server and keeps their responses."""

from typing import Any

from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.demo.sample_file import Parameters, RecordedResponse, RecordedRoute, Sample

_PAGE_SIZE = 200


class Recorder:
    def __init__(self, app: FastAPI, token: str) -> None:
        self.sample: Sample = {}
        self._paths = app.openapi()["paths"]
        self._client = TestClient(app, headers={"Authorization": f"Bearer {token}"})

    def record_response(self, template: str, **arguments: Any) -> Any:
        """Return the recorded body. `arguments` holds the path and the query parameters.

        A paginated list becomes one page without a cursor: its first `limit` items, or all items.
        """
        url = template.format(**arguments)
        params = {
            name: value
            for name, value in arguments.items()
            if value is not None and f"{{{name}}}" not in template
        }
        body = self._fetch_body(url, params)
        if "next_cursor" in body:
            while body["next_cursor"] and "limit" not in params:
                page = self._fetch_body(
                    url, params | {"cursor": body["next_cursor"], "limit": _PAGE_SIZE}
                )
                body["items"] += page["items"]
                body["next_cursor"] = page["next_cursor"]
            body["next_cursor"] = None
        route = self.sample.setdefault(
            template, RecordedRoute(defaults=self._get_defaults(template))
        )
        route.responses.append(RecordedResponse(url=url, params=params, body=body))
        return body

    def record_items(self, template: str, **arguments: Any) -> list[dict[str, Any]]:
        items: list[dict[str, Any]] = self.record_response(template, **arguments)["items"]
        return items

    def _fetch_body(self, url: str, params: Parameters) -> Any:
        response = self._client.get(url, params=params)
        if response.is_error:
            raise RuntimeError(f"GET {response.url}: {response.status_code} {response.text}")
        return response.json()

    def _get_defaults(self, template: str) -> Parameters:
        return {
            parameter["name"]: parameter["schema"]["default"]
            for parameter in self._paths[template]["get"].get("parameters", [])
            if parameter["in"] == "query" and "default" in parameter["schema"]
        }
