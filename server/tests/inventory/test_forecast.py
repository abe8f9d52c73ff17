from typing import Any

import pytest

from tallyport.models.products import Product
from tallyport.models.suppliers import PurchasePlanStatus
from tests.factories import Account
from tests.inventory.stock_factories import (
    TODAY,
    add_plan,
    add_sales,
    add_stocked_product,
    get_date,
    get_json,
    set_stock,
)


@pytest.fixture
def bottle(owner: Account) -> Product:
    """30 available, 3 sold a day at 20.00 for five weeks, 16 days to restock."""
    product = add_stocked_product(owner, available=30, sold_unit_count=0, unit_cost=500)
    add_sales(owner, product, range(-35, 0))
    return product


def get_forecast(account: Account, product: Product, **params: Any) -> Any:
    (forecast,) = get_json(account, f"/products/{product.id}/forecast", **params)["pools"]
    return forecast


def test_projection_covers_60_days_and_brackets_the_run_out(
    owner: Account, bottle: Product
) -> None:
    forecast = get_forecast(owner, bottle)

    assert forecast["projection"][-1]["date"] == str(get_date(60))
    assert forecast["run_out_date"] == str(get_date(10))
    assert forecast["earliest_run_out_date"] <= str(get_date(10)) <= forecast["latest_run_out_date"]


def test_order_today_leaves_6_days_without_stock_worth_360(owner: Account, bottle: Product) -> None:
    shortage = get_forecast(owner, bottle)["shortage"]

    assert (shortage["start_date"], shortage["day_count"]) == (str(get_date(10)), 6)
    assert shortage["lost_amounts"] == [{"currency": "USD", "amount": 36_000}]


def test_order_of_60_costs_300_and_arrives_after_16_days(owner: Account, bottle: Product) -> None:
    forecast = get_forecast(owner, bottle)

    arrival_day = forecast["projection_with_order"][0]
    assert (forecast["target_quantity"], forecast["restock_cost_amount"]) == (90, 30_000)
    assert (arrival_day["date"], arrival_day["expected"]) == (str(get_date(16)), 60)


def test_dated_arrival_delays_the_run_out(owner: Account, bottle: Product) -> None:
    add_plan(owner, bottle, PurchasePlanStatus.ORDERED, 30, arrival_offset=8)

    forecast = get_forecast(owner, bottle)

    assert (forecast["run_out_date"], forecast["shortage"]) == (str(get_date(20)), None)


def test_undated_inbound_is_estimated_to_take_the_lead_days(
    owner: Account, bottle: Product
) -> None:
    set_stock(owner, bottle, 30, inbound=12)

    assert get_forecast(owner, bottle)["arrivals"] == [
        {"date": str(get_date(6)), "quantity": 12, "is_estimated": True}
    ]


def test_what_if_rate_changes_the_forecast_and_saves_nothing(
    owner: Account, bottle: Product
) -> None:
    doubled = get_forecast(owner, bottle, sales_percent=200)

    assert doubled["run_out_date"] == str(get_date(5))
    assert doubled["stock"]["restock_quantity"] == 150
    assert get_forecast(owner, bottle)["stock"]["restock_quantity"] == 60


def test_forecast_uses_28_days_while_days_left_uses_30(owner: Account, bottle: Product) -> None:
    add_sales(owner, bottle, [-29, -30], quantity=45)

    forecast = get_forecast(owner, bottle)

    assert (forecast["forecast_daily_units"], forecast["stock"]["daily_units"]) == (3, 6)


def test_weekday_ratio_is_pooled_over_other_skus(owner: Account, bottle: Product) -> None:
    add_sales(owner, owner.add_product(), [-7], quantity=105)

    projection = get_forecast(owner, bottle)["projection"]

    assert [day["expected"] for day in projection[:3]] == [30, 18, 16.5]


def test_sku_without_sales_never_runs_out(owner: Account) -> None:
    forecast = get_forecast(owner, add_stocked_product(owner, available=0, sold_unit_count=0))

    assert (forecast["run_out_date"], forecast["shortage"]) == (None, None)


def test_sku_without_known_stock_has_no_pool(owner: Account) -> None:
    assert get_json(owner, f"/products/{owner.add_product().id}/forecast") == {"pools": []}


def test_timeline_lists_run_outs_in_order(owner: Account, bottle: Product) -> None:
    for sku, available in (("LATER", 60), ("NEVER", 900)):
        product = add_stocked_product(owner, available, sold_unit_count=0, sku=sku)
        add_sales(owner, product, range(-7, 0), quantity=12)
    add_stocked_product(owner, 0, sold_unit_count=1, discontinued_on=TODAY)

    timeline = get_json(owner, "/inventory/timeline")

    assert [row["sku"] for row in timeline["items"]] == [bottle.sku, "LATER"]
    assert (timeline["run_out_count"], timeline["late_count"]) == (2, 1)
    assert [week["count"] for week in timeline["weeks"][:4]] == [0, 1, 1, 0]


@pytest.mark.parametrize("sales_percent", [70, 100, 130])
def test_timeline_agrees_with_the_skus_forecast(
    owner: Account, bottle: Product, sales_percent: int
) -> None:
    add_plan(owner, bottle, PurchasePlanStatus.ORDERED, 7, arrival_offset=3)

    (row,) = get_json(owner, "/inventory/timeline", sales_percent=sales_percent)["items"]

    forecast = get_forecast(owner, bottle, sales_percent=sales_percent)
    assert (row["run_out_date"], row["shortage"]) == (
        forecast["run_out_date"],
        forecast["shortage"],
    )
    for field in ("available", "restock_quantity", "order_by_date"):
        assert row[field] == forecast["stock"][field]
