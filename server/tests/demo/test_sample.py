"""The committed demo sample. After an API change, `python -m dev.demo` records it again."""

from typing import Any

import pytest
from fastapi import FastAPI
from fastapi.routing import iter_route_contexts
from pydantic import TypeAdapter

from dev.demo.sample_file import SAMPLE_PATH, Sample, read_sample

_MAX_SAMPLE_BYTES = 700_000
_UNRECORDED_ROUTES = {
    "/billing/purchase-page",
    "/feedback-campaigns/{campaign_id}/coverage",
    "/health",
    "/imports/{import_id}",
    "/organization/export",
    "/scout/allowance",
    "/scout/lookup",
}
"""With the exports, the reads that only a disabled control or another tier sends."""


@pytest.fixture(scope="module")
def sample() -> Sample:
    return read_sample(SAMPLE_PATH)


def list_bodies(sample: Sample, template: str) -> list[Any]:
    return [response.body for response in sample[template].responses]


def test_sample_is_under_the_size_limit() -> None:
    assert SAMPLE_PATH.stat().st_size < _MAX_SAMPLE_BYTES


def test_sample_has_every_read_route(sample: Sample, app: FastAPI) -> None:
    templates = {
        template
        for template, operations in app.openapi()["paths"].items()
        if "get" in operations and not template.startswith("/exports/")
    }

    assert set(sample) == templates - _UNRECORDED_ROUTES


def test_bodies_have_exactly_the_fields_of_the_response_models(
    sample: Sample, app: FastAPI
) -> None:
    models = {
        route.path: route.response_model
        for route in iter_route_contexts(app.routes)
        if route.path in sample and "GET" in (route.methods or ())
    }

    for template in sample:
        adapter: TypeAdapter[Any] = TypeAdapter(models[template])
        for body in list_bodies(sample, template):
            assert adapter.dump_python(adapter.validate_python(body), mode="json") == body, template


def test_every_listed_order_has_its_details(sample: Sample) -> None:
    sends = list_bodies(sample, "/feedback-campaigns/{campaign_id}/sends")
    listed_ids = {row["id"] for page in list_bodies(sample, "/orders") for row in page["items"]}
    listed_ids |= {row["order_id"] for page in sends for row in page["items"]}

    assert listed_ids == {order["id"] for order in list_bodies(sample, "/orders/{order_id}")}


def test_profit_grows_in_every_preset_period(sample: Sample) -> None:
    totals = [
        response.body["totals"]
        for response in sample["/analytics/profit-change"].responses
        if not {"channel", "part"} & response.params.keys()
    ]

    assert [row["profit_amount"] > row["previous_profit_amount"] for row in totals] == [True] * 3


def test_best_seller_is_about_to_run_out(sample: Sample) -> None:
    (page,) = list_bodies(sample, "/inventory")
    best_seller = max(page["items"], key=lambda row: row["daily_units"])

    assert best_seller["urgency"] == "order_now"
    assert 0 < best_seller["days_left"] < 14


def test_price_war_reaches_a_minimum_price(sample: Sample) -> None:
    (page,) = list_bodies(sample, "/repricer/changes")

    assert "min" in {change["clamped_to"] for change in page["items"]}


def test_wasted_ad_spend_needs_attention(sample: Sample) -> None:
    open_page, _ = list_bodies(sample, "/attention")

    assert "wasted_ad_spend" in {item["facts"]["kind"] for item in open_page["items"]}
