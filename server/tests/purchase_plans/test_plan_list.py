from typing import Any

import pytest

from tallyport.marketplaces import FBM_POOL
from tests.factories import US, Account
from tests.inventory.stock_factories import add_stocked_product, get_json
from tests.purchase_plans.plan_factories import add_supplier, build_line, create_draft


def list_supplier_names(account: Account, **params: Any) -> list[str]:
    page = get_json(account, "/purchase-plans", **params)
    return [plan["supplier_name"] for plan in page["items"]]


@pytest.mark.parametrize("direction", ["asc", "desc"])
@pytest.mark.parametrize(
    ("sort", "expected"),
    [("date", "CbA"), ("supplier", "AbC"), ("status", "CbA"), ("units", "bCA"), ("total", "ACb")],
)
def test_sorted_pages_continue_at_the_cursor(
    owner: Account, sort: str, expected: str, direction: str
) -> None:
    for name, quantity, unit_cost, arrival_date in (
        ("A", 30, 1, "2026-09-01"),
        ("b", 10, 900, "2026-08-01"),
        ("C", 20, 50, None),
    ):
        line = build_line(add_stocked_product(owner, 30, sku=name, unit_cost=unit_cost), quantity)
        path = create_draft(owner, line, supplier_id=add_supplier(owner, name))
        if arrival_date:
            order = {"status": "ordered", "expected_arrival_date": arrival_date}
            owner.client.put(path, json=order)
    params: dict[str, Any] = {"sort": sort, "direction": direction}

    cursor = get_json(owner, "/purchase-plans", limit=2, **params)["next_cursor"]
    names = list_supplier_names(owner, limit=2, **params)
    names += list_supplier_names(owner, cursor=cursor, **params)

    assert "".join(reversed(names) if direction == "desc" else names) == expected


def test_product_filter_keeps_the_plans_with_a_line_in_that_pool(owner: Account) -> None:
    first, second = (add_stocked_product(owner, 30, sku=sku) for sku in "AB")
    create_draft(owner, build_line(first), supplier_id=add_supplier(owner, "Acme"))
    create_draft(owner, build_line(second), supplier_id=add_supplier(owner, "Bolt"))

    assert list_supplier_names(owner, product_id=first.id, pool=US.id) == ["Acme"]
    assert list_supplier_names(owner, product_id=first.id, pool=FBM_POOL) == []
