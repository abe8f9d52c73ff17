from datetime import date, timedelta
from typing import Any

import pytest
from sqlalchemy import delete, update

from tallyport.models.inventory import RemovedStock, StockLevel
from tallyport.models.products import Product
from tallyport.models.stores import Store
from tests.factories import US, Account
from tests.inventory.stock_factories import (
    add_sales,
    add_stocked_product,
    add_stockout,
    get_date,
    get_json,
    list_paged_items,
)


def add_sold_out_product(
    account: Account, start_offset: int, end_offset: int | None = None, **product_fields: Any
) -> Product:
    """Add a SKU that sold 3 a day at 20.00 until `start_offset`."""
    product = add_stocked_product(account, available=0, sold_unit_count=0, **product_fields)
    add_sales(account, product, [start_offset - 1], quantity=90)
    add_stockout(account, product, start_offset, end_offset)
    return product


def get_lost_amount(account: Account, **params: Any) -> int:
    (total,) = get_json(account, "/inventory/lost-sales", **params)["totals"]
    return total["amount"]


def test_lost_revenue_is_days_times_units_times_price(owner: Account) -> None:
    add_sold_out_product(owner, -10, -5)

    (row,) = get_json(owner, "/inventory/lost-sales")["items"]

    assert (row["day_count"], row["daily_units"], row["last_date"]) == (5, 3, str(get_date(-6)))
    assert row["lost_amounts"] == [{"currency": "USD", "amount": 30_000}]


def test_sales_after_the_start_do_not_change_the_estimate(owner: Account) -> None:
    product = add_sold_out_product(owner, -10, -5)
    add_sales(owner, product, [-2], quantity=500, unit_price=9900)

    assert get_lost_amount(owner) == 30_000


def test_open_stock_out_accrues_through_yesterday(owner: Account) -> None:
    add_sold_out_product(owner, -4)

    (row,) = get_json(owner, "/inventory")["items"]

    assert get_lost_amount(owner) == 24_000
    assert row["daily_lost_amounts"] == [{"currency": "USD", "amount": 6000}]


@pytest.mark.parametrize(
    ("discontinued_on", "expected_last_date"), [(None, None), (get_date(0), str(get_date(-19)))]
)
def test_open_stock_out_accrues_only_through_the_last_stock_reading(
    owner: Account, discontinued_on: date | None, expected_last_date: str | None
) -> None:
    add_sold_out_product(owner, -20, discontinued_on=discontinued_on)
    with owner.write() as session:
        taken_at = owner.services.clock.get_time() - timedelta(days=19)
        session.execute(update(StockLevel).values(taken_at=taken_at))

    (row,) = get_json(owner, "/inventory/lost-sales")["items"]

    assert (row["day_count"], row["last_date"]) == (2, expected_last_date)
    assert get_lost_amount(owner) == 12_000


def test_ledger_days_after_the_removal_of_the_stock_do_not_count(owner: Account) -> None:
    product = add_sold_out_product(owner, -10, -1)
    with owner.write() as session:
        session.execute(delete(StockLevel))
        key = {"product_id": product.id, "pool": US.id, "organization_id": owner.organization_id}
        session.add(RemovedStock(**key, removed_on=get_date(-8)))

    assert get_lost_amount(owner) == 12_000


def test_discontinued_sku_stops_accruing(owner: Account) -> None:
    add_sold_out_product(owner, -10, discontinued_on=get_date(-8))

    assert get_lost_amount(owner) == 12_000


@pytest.mark.parametrize(("day_count", "expected_days"), [(30, 5), (90, 15), (365, 15)])
def test_total_counts_only_the_days_inside_the_period(
    owner: Account, day_count: int, expected_days: int
) -> None:
    add_sold_out_product(owner, -40, -25)

    assert get_lost_amount(owner, day_count=day_count) == expected_days * 6000


def test_total_equals_the_rows_despite_rounding(owner: Account) -> None:
    product = add_stocked_product(owner, available=0, sold_unit_count=0)
    add_sales(owner, product, [-20], quantity=1, unit_price=1001)
    add_stockout(owner, product, -17)

    (row,) = get_json(owner, "/inventory/lost-sales")["items"]

    assert get_lost_amount(owner) == row["lost_amounts"][0]["amount"] == 567


def test_sku_that_was_not_selling_lost_nothing(owner: Account) -> None:
    add_stockout(owner, add_stocked_product(owner, available=0, sold_unit_count=0), -10)

    assert get_json(owner, "/inventory/lost-sales")["items"] == []


@pytest.mark.parametrize(
    ("is_authorized", "expected"),
    [(True, [None] * 6 + [0] * 6 + [30_000]), (False, [None] * 12 + [30_000])],
)
def test_months_before_the_stock_history_are_unknown(
    owner: Account, is_authorized: bool, expected: list[int | None]
) -> None:
    add_sold_out_product(owner, -10, -5)
    authorized_at = owner.services.clock.get_time() if is_authorized else None
    with owner.write() as session:
        session.execute(update(Store).values(authorized_at=authorized_at))

    (total,) = get_json(owner, "/inventory/lost-sales", day_count=365)["totals"]

    assert [bucket["amount"] for bucket in total["buckets"]] == expected


@pytest.mark.parametrize(
    ("sort", "direction", "expected_day_counts"),
    [
        ("date", "desc", [2, 5, 9]),
        ("date", "asc", [9, 5, 2]),
        ("title", "asc", [9, 2, 5]),
        ("day_count", "asc", [2, 5, 9]),
        ("daily_units", "desc", [5, 2, 9]),
        ("amount", "desc", [5, 9, 2]),
    ],
)
def test_pages_follow_the_sort_order(
    owner: Account, sort: str, direction: str, expected_day_counts: list[int]
) -> None:
    add_stockout(owner, add_sold_out_product(owner, -20, -11, title="Bottle"), -2)
    add_sales(owner, add_sold_out_product(owner, -10, -5, title="mug"), [-11], quantity=900)

    rows = list_paged_items(owner, "/inventory/lost-sales", sort=sort, direction=direction)

    assert [row["day_count"] for row in rows] == expected_day_counts
