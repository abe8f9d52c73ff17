"""The file format of the sample, which `src/demo/sample.ts` reads."""

import base64
import gzip
import json
from pathlib import Path
from typing import Any

from pydantic import BaseModel

SAMPLE_PATH = Path(__file__).parents[3] / "src" / "demo" / "sample.json"

Parameters = dict[str, str | int | bool | None]


class RecordedResponse(BaseModel):
    url: str
    params: Parameters
    body: Any


class RecordedRoute(BaseModel):
    defaults: Parameters
    """The values of the query parameters that a request omits."""
    responses: list[RecordedResponse] = []


Sample = dict[str, RecordedRoute]
"""The key is the route's path template."""


def write_sample(sample: Sample, path: Path) -> None:
    """Compress each route separately, so that the app decodes only the routes that it requests."""
    encoded_routes = {
        template: base64.b64encode(
            gzip.compress(route.model_dump_json().encode(), mtime=0)
        ).decode()
        for template, route in sorted(sample.items())
    }
    path.write_text(json.dumps(encoded_routes, indent=2) + "\n", encoding="utf-8")


def read_sample(path: Path) -> Sample:
    return {
        template: RecordedRoute.model_validate_json(gzip.decompress(base64.b64decode(text)))
        for template, text in json.loads(path.read_text(encoding="utf-8")).items()
    }
