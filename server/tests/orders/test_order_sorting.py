from datetime import timedelta
from typing import Any

import pytest
from sqlalchemy import update

from dev.manual_clock import ManualClock
from tallyport.enums import OrderStatus
from tallyport.models.orders import OrderLine
from tallyport.orders import listing
from tests.factories import UK, US, Account, Line

BY_TOTAL = {"sort": "total", "marketplace_id": US.id}


def fetch_all_pages(owner: Account, **parameters: Any) -> list[dict[str, Any]]:
    """Return the orders of every page, requested one at a time."""
    orders: list[dict[str, Any]] = []
    while True:
        page = owner.client.get("/orders", params={"limit": 1, **parameters}).json()
        orders += page["items"]
        if page["next_cursor"] is None:
            return orders
        parameters["cursor"] = page["next_cursor"]


def test_pages_can_run_from_the_oldest_order(owner: Account, clock: ManualClock) -> None:
    line = Line(owner.add_product(), 1, 2000)
    newer = owner.add_order(line, purchased_at=clock.get_time() - timedelta(days=1))
    older = owner.add_order(line, purchased_at=clock.get_time() - timedelta(days=2))

    orders = fetch_all_pages(owner, direction="asc")

    assert [order["id"] for order in orders] == [older.id, newer.id]


@pytest.mark.parametrize("direction", ["asc", "desc"])
def test_pages_by_total_list_each_order_once(owner: Account, direction: str) -> None:
    first, second = owner.add_product(), owner.add_product()
    for amount in (3000, None, 1000, 3000):
        owner.add_order(Line(first, 1, amount))
    owner.add_order(Line(first, 1, 2000), Line(second, 1, 2500))

    orders = fetch_all_pages(owner, **BY_TOTAL, direction=direction)

    expected_totals = [None, 1000, 3000, 3000, 4500]
    step = 1 if direction == "asc" else -1
    assert [order["total_amount"] for order in orders] == expected_totals[::step]


def test_the_sorted_total_includes_vat(owner: Account) -> None:
    product = owner.add_product(marketplace=UK)
    owner.add_order(Line(product, 1, 2000), marketplace=UK)
    with owner.write() as session:
        session.execute(update(OrderLine).values(tax_amount=400))
    owner.add_order(Line(product, 1, 2200), marketplace=UK)

    orders = fetch_all_pages(owner, sort="total", currency="GBP")

    assert [order["total_amount"] for order in orders] == [2400, 2200]


def test_a_canceled_order_sorts_as_no_total(owner: Account) -> None:
    product = owner.add_product()
    shipped = owner.add_order(Line(product, 1, 1000))
    owner.add_order(Line(product, 1, 9000), status=OrderStatus.CANCELED)

    assert fetch_all_pages(owner, **BY_TOTAL)[0]["id"] == shipped.id


def test_totals_of_several_currencies_are_not_sorted(owner: Account) -> None:
    response = owner.client.get("/orders", params={"sort": "total"})

    assert (response.status_code, response.json()["code"]) == (422, "currency_required")


@pytest.mark.parametrize(("order_count", "expected_status"), [(2, 200), (3, 422)])
def test_sorting_by_total_is_limited(
    owner: Account, monkeypatch: pytest.MonkeyPatch, order_count: int, expected_status: int
) -> None:
    monkeypatch.setattr(listing, "MAX_TOTAL_SORT_COUNT", 2)
    line = Line(owner.add_product())
    for _ in range(order_count):
        owner.add_order(line)

    assert owner.client.get("/orders", params=BY_TOTAL).status_code == expected_status


def test_orders_can_be_limited_to_unknown_buyers(owner: Account) -> None:
    line = Line(owner.add_product())
    owner.add_order(line, buyer_key="a")
    unknown = owner.add_order(line)

    assert [order["id"] for order in fetch_all_pages(owner, has_buyer_key=False)] == [unknown.id]
