"""The requests that the demo answers: each list, and the details behind each of its rows.

The parameters that `src/demo/listRules.ts` applies to a recorded list are not varied here.
"""

from collections.abc import Iterable
from datetime import date
from typing import Any

from dev.demo.periods import Period, list_preset_periods, list_sales_filters
from dev.demo.recorder import Recorder
from dev.demo.sample_file import Parameters
from tallyport.analytics.schemas import ProfitChangePart
from tallyport.analytics.statements import UNKNOWN_KEY
from tallyport.models.feedback import FeedbackStatus

_ROUTES_WITHOUT_PARAMETERS = (
    "/account",
    "/ads/connections",
    "/billing/entitlement",
    "/billing/plans",
    "/expenses",
    "/imports",
    "/marketplaces",
    "/notifications/settings",
    "/product-imports",
    "/team",
)
_CUSTOMER_COUNT = 8
_FEEDBACK_SEND_COUNT = 20


def record_requests(recorder: Recorder) -> None:
    (marketplace,) = recorder.record_response("/sync")["marketplaces"]
    currency = marketplace["currency"]
    today = date.fromisoformat(marketplace["today"])
    periods = list_preset_periods(today)
    for template in _ROUTES_WITHOUT_PARAMETERS:
        recorder.record_response(template)
    for store in recorder.record_response("/stores")["stores"]:
        recorder.record_response("/stores/{store_id}", store_id=store["id"])
    for is_snoozed in (False, True):
        recorder.record_response("/attention", currency=currency, is_snoozed=is_snoozed)

    _record_products(recorder, currency)
    _record_inventory(recorder)
    _record_statements(recorder, currency, today, periods)
    _record_ads(recorder, currency, periods)
    _record_repricer(recorder)
    _record_scout(recorder)
    sales_filters = list_sales_filters(periods, currency)
    _record_sales_lists(recorder, sales_filters)
    for dimension in ("product", "brand", "supplier"):
        _record_ranking(recorder, dimension, sales_filters)
    buyer_keys = _record_ranking(recorder, "customer", sales_filters)
    _record_orders(recorder, periods[-1], buyer_keys, _record_feedback(recorder))


def _record_products(recorder: Recorder, currency: str) -> None:
    recorder.record_response("/missing-costs", currency=currency)
    recorder.record_response("/products", is_cost_missing=True)
    for product in recorder.record_items("/products"):
        for suffix in ("", "/sales", "/forecast"):
            recorder.record_response("/products/{product_id}" + suffix, product_id=product["id"])


def _record_inventory(recorder: Recorder) -> None:
    for suffix in ("", "/summary", "/timeline", "/value"):
        recorder.record_response("/inventory" + suffix)
    for day_count in (30, 90, 365):
        recorder.record_response("/inventory/lost-sales", day_count=day_count)
    recorder.record_response("/restock-suggestions")
    for supplier in recorder.record_items("/suppliers"):
        template = "/suppliers/{supplier_id}/delivery-record"
        recorder.record_response(template, supplier_id=supplier["id"])
        recorder.record_response("/restock-suggestions", supplier_id=supplier["id"])
    for is_open in (True, False):
        for plan in recorder.record_items("/purchase-plans", is_open=is_open):
            recorder.record_response("/purchase-plans/{plan_id}", plan_id=plan["id"])


def _record_statements(
    recorder: Recorder, currency: str, today: date, periods: list[Period]
) -> None:
    first_month = date(today.year - 1 + today.month // 12, today.month % 12 + 1, 1)
    last_twelve_months = periods[0].dates | {"start_date": first_month.isoformat()}
    for dates in (last_twelve_months, *(period.dates for period in periods)):
        recorder.record_response("/profit-and-loss", currency=currency, **dates)


def _record_sales_lists(recorder: Recorder, sales_filters: list[Parameters]) -> None:
    for filters in sales_filters:
        recorder.record_response("/analytics/top-products", **filters)
        recorder.record_response("/analytics/refunds", **filters)
        if "comparison_start_date" in filters:
            for part in (None, *(part.value for part in ProfitChangePart)):
                recorder.record_response("/analytics/profit-change", part=part, **filters)


def _record_ranking(
    recorder: Recorder, dimension: str, sales_filters: list[Parameters]
) -> set[str]:
    """Return the keys of the rows. A row's screen can switch to any other period and channel."""
    limit = _CUSTOMER_COUNT if dimension == "customer" else None
    keys = {
        row["key"]
        for filters in sales_filters
        for row in recorder.record_items(
            "/analytics/rankings", dimension=dimension, limit=limit, **filters
        )
    }
    for key in sorted(keys):
        for filters in sales_filters:
            template = "/analytics/ranking-detail"
            recorder.record_response(template, dimension=dimension, key=key, **filters)
            if dimension in ("brand", "supplier"):
                recorder.record_response(
                    "/analytics/rankings",
                    dimension="product",
                    parent_dimension=dimension,
                    parent_key=key,
                    **filters,
                )
    return keys


def _record_orders(
    recorder: Recorder, period: Period, buyer_keys: Iterable[str], linked_order_ids: set[int]
) -> None:
    buyer_filters: list[Parameters] = [
        {"has_buyer_key": False} if key == UNKNOWN_KEY else {"buyer_key": key}
        for key in sorted(buyer_keys)
    ]
    order_ids = {
        order["id"]
        for filters in ({}, *buyer_filters)
        for order in recorder.record_items("/orders", **filters, **period.dates)
    }
    for order_id in sorted(order_ids | linked_order_ids):
        recorder.record_response("/orders/{order_id}", order_id=order_id)


def _record_feedback(recorder: Recorder) -> set[int]:
    """Return the ids of the orders that the recorded sends link to."""
    order_ids = set()
    for campaign in recorder.record_items("/feedback-campaigns"):
        for status in FeedbackStatus:
            sends = recorder.record_items(
                "/feedback-campaigns/{campaign_id}/sends",
                campaign_id=campaign["id"],
                status=status.value,
                limit=_FEEDBACK_SEND_COUNT,
            )
            order_ids |= {send["order_id"] for send in sends if send["order_id"]}
    return order_ids


def _record_ads(recorder: Recorder, currency: str, periods: list[Period]) -> None:
    def record_scope(levels: Iterable[str], **parent: str) -> list[dict[str, Any]]:
        """Return the rows of the last level in the longest period."""
        rows = []
        for period in periods:
            arguments = {"currency": currency, **period.dates, **parent}
            for comparison in ({}, period.comparison_dates):
                recorder.record_response("/ads/summary", **arguments, **comparison)
            for level in levels:
                rows = recorder.record_items("/ads/rows", level=level, **arguments)
        return rows

    for campaign in record_scope(["search_term", "keyword", "campaign"]):
        campaign_id = campaign["campaign_id"]
        for keyword in record_scope(["search_term", "keyword"], campaign_id=campaign_id):
            record_scope(["search_term"], campaign_id=campaign_id, keyword_id=keyword["keyword_id"])


def _record_repricer(recorder: Recorder) -> None:
    for template in ("/repricer", "/repricer/changes", "/strategies"):
        recorder.record_response(template)
    template = "/repricer/listings/{product_id}/{marketplace_id}"
    for row in recorder.record_items("/repricer/listings"):
        listing = {"product_id": row["product"]["id"], "marketplace_id": row["marketplace_id"]}
        recorder.record_response(template, **listing)
        recorder.record_response(
            template + "/preview",
            strategy_id=row["strategy"] and row["strategy"]["id"],
            min_price=row["min_price"],
            max_price=row["max_price"],
            **listing,
        )


def _record_scout(recorder: Recorder) -> None:
    recorder.record_response("/scout/items", is_favourite=True)
    for entry in recorder.record_items("/scout/items"):
        template = "/scout/products/{scout_product_id}"
        recorder.record_response(template, scout_product_id=entry["product"]["id"])
