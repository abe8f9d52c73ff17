from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

import pytest

from tallyport.models.products import Product
from tests.factories import CANADA, Account, Line
from tests.inventory.stock_factories import (
    add_sales,
    add_stocked_product,
    get_json,
    list_paged_items,
    set_stock,
)
from tests.purchase_plans.plan_factories import (
    add_supplier,
    build_line,
    create_draft,
    get_quantities,
)

YESTERDAY = datetime(2026, 7, 14, 15, tzinfo=UTC)


def add_selling_product(account: Account, sku: str, **fields: Any) -> Product:
    """Add a SKU that needs 60 units and earns 14.00 a unit before its cost."""
    product = add_stocked_product(account, 30, sold_unit_count=0, sku=sku, **fields)
    account.add_order(Line(product, 90, 90 * 2000, posted_fee=90 * 600), purchased_at=YESTERDAY)
    return product


def get_suggestions(account: Account, **params: Any) -> Any:
    return get_json(account, "/restock-suggestions", **params)


def list_quantities(suggestions: Any) -> list[tuple[str | None, str, int]]:
    names = {plan["supplier_id"]: plan["supplier_name"] for plan in suggestions["plans"]}
    return [
        (names[line["supplier_id"]], line["sku"], line["quantity"])
        for line in suggestions["items"]
        if line["omission_reason"] is None
    ]


def post_suggested_plans(account: Account, supplier_id: UUID | None = None, **fields: Any) -> Any:
    plans = [{"id": str(uuid4()), "supplier_id": supplier_id and str(supplier_id)}]
    return account.client.post("/purchase-plans/from-suggestions", json={"plans": plans, **fields})


def get_created_quantities(account: Account, response: Any) -> dict[str, int]:
    (plan_id,) = response.json()["plan_ids"]
    return get_quantities(account, f"/purchase-plans/{plan_id}")


def test_suggestions_are_whole_cases_by_supplier(owner: Account) -> None:
    add_selling_product(owner, "A")
    add_selling_product(owner, "B", supplier_id=add_supplier(owner), case_size=25, unit_cost=500)
    add_stocked_product(owner, available=500)

    suggestions = get_suggestions(owner)

    assert list_quantities(suggestions) == [("Acme", "B", 75), (None, "A", 60)]
    assert (suggestions["total_amount"], suggestions["missing_cost_count"]) == (37_500, 1)


def test_each_currency_is_planned_separately(owner: Account) -> None:
    add_selling_product(owner, "US", unit_cost=500)
    product = owner.add_product("CA", marketplace=CANADA, unit_cost=700)
    set_stock(owner, product, 0, marketplace=CANADA)
    add_sales(owner, product, [-1], quantity=30, marketplace=CANADA)

    suggestions = get_suggestions(owner, currency="CAD")

    assert sorted(suggestions["currencies"]) == ["CAD", "USD"]
    assert (list_quantities(suggestions), suggestions["total_amount"]) == ([(None, "CA", 14)], 9800)


def test_budget_funds_the_best_return_and_lists_the_rest(owner: Account) -> None:
    add_selling_product(owner, "BEST", unit_cost=200)
    add_selling_product(owner, "GOOD", unit_cost=500, case_size=12)
    add_selling_product(owner, "LOSS", unit_cost=1500)
    add_selling_product(owner, "NO-COST")
    add_stocked_product(owner, 30, sku="NO-FEES", unit_cost=1100)

    suggestions = get_suggestions(owner, budget_amount=25_000)

    assert list_quantities(suggestions) == [(None, "BEST", 60), (None, "GOOD", 24)]
    assert suggestions["total_amount"] == 24_000
    assert suggestions["protected_profit_amount"] == 60 * 1200 + 24 * 900
    omitted_lines = suggestions["items"][2:]
    assert [(x["sku"], x["quantity"], x["omission_reason"]) for x in omitted_lines] == [
        ("GOOD", 36, "over_budget"),
        ("LOSS", 60, "unprofitable"),
        ("NO-COST", 60, "missing_cost"),
        ("NO-FEES", 60, "unknown_profit"),
    ]


def test_store_without_fees_can_restock_within_a_budget(owner: Account) -> None:
    add_stocked_product(owner, 30, sku="NO-FEES", unit_cost=100)

    suggestions = get_suggestions(owner, budget_amount=2500)

    assert list_quantities(suggestions) == [(None, "NO-FEES", 25)]
    assert suggestions["protected_profit_amount"] is None


def test_budget_without_fees_funds_the_fastest_of_the_sold_out_skus(owner: Account) -> None:
    add_stocked_product(owner, 0, sold_unit_count=30, sku="A-SLOW", unit_cost=100)
    add_stocked_product(owner, 0, sold_unit_count=90, sku="B-FAST", unit_cost=100)

    assert list_quantities(get_suggestions(owner, budget_amount=500)) == [(None, "B-FAST", 5)]


def test_draft_is_flagged_and_does_not_count_as_inbound(owner: Account) -> None:
    create_draft(owner, build_line(add_selling_product(owner, "A")))

    suggestions = get_suggestions(owner)

    assert (suggestions["plans"][0]["has_draft"], suggestions["items"][0]["quantity"]) == (True, 60)


def test_pages_list_each_line_once_and_total_all_lines(owner: Account) -> None:
    supplier_id = add_supplier(owner)
    for sku, line_supplier_id in (("A", None), ("B", supplier_id), ("C", supplier_id)):
        add_selling_product(owner, sku, supplier_id=line_supplier_id, unit_cost=100)

    first_page = get_suggestions(owner, limit=1)
    lines = first_page["items"] + get_suggestions(owner, cursor=first_page["next_cursor"])["items"]

    assert [line["sku"] for line in lines] == ["B", "C", "A"]
    assert [plan["line_count"] for plan in first_page["plans"]] == [2, 1]
    assert first_page["total_amount"] == 18_000


def test_supplier_filter_gives_that_supplier_the_whole_budget(owner: Account) -> None:
    supplier_id = add_supplier(owner)
    add_selling_product(owner, "BEST", unit_cost=100)
    add_selling_product(owner, "ACME", supplier_id=supplier_id, unit_cost=500)

    suggestions = get_suggestions(owner, supplier_id=str(supplier_id), budget_amount=5000)

    assert list_quantities(suggestions) == [("Acme", "ACME", 10)]


def test_created_draft_holds_the_suppliers_lines_within_the_budget(owner: Account) -> None:
    supplier_id = add_supplier(owner)
    add_selling_product(owner, "BEST", unit_cost=100)
    add_selling_product(owner, "ACME", supplier_id=supplier_id, unit_cost=500)

    response = post_suggested_plans(owner, supplier_id, budget_amount=11_000)

    assert get_created_quantities(owner, response) == {"ACME": 10}


def test_creation_keeps_the_lines_of_a_draft_unless_told_to_replace_them(owner: Account) -> None:
    add_selling_product(owner, "DUE")
    create_draft(owner, build_line(add_stocked_product(owner, 500, sku="EXTRA"), 5))

    assert get_created_quantities(owner, post_suggested_plans(owner)) == {"DUE": 60, "EXTRA": 5}


def test_creation_without_suggested_lines_is_refused(owner: Account) -> None:
    assert post_suggested_plans(owner).json()["code"] == "nothing_to_restock"


def test_account_without_stock_has_no_suggestions(owner: Account) -> None:
    assert get_suggestions(owner, budget_amount=100)["plans"] == []


def test_negative_budget_is_refused(owner: Account) -> None:
    assert owner.client.get("/restock-suggestions?budget_amount=-1").status_code == 422


@pytest.mark.parametrize(
    ("sort", "direction", "expected"),
    [
        ("title", "asc", ["A", "B", "C"]),
        ("quantity", "desc", ["A", "B", "C"]),
        ("cases", "desc", ["B", "A", "C"]),
        ("unit_cost", "asc", ["A", "B", "C"]),
        ("total", "desc", ["B", "A", "C"]),
    ],
)
def test_lines_are_sorted_within_their_plan(
    owner: Account, sort: str, direction: str, expected: list[str]
) -> None:
    supplier = {"supplier_id": add_supplier(owner, "Forge")}
    add_stocked_product(owner, 0, sku="A", title="Apron", unit_cost=100, **supplier)
    add_stocked_product(owner, 30, sku="B", title="Bowl", unit_cost=900, case_size=6, **supplier)
    add_stocked_product(owner, 30, sku="C", title="Cup", unit_cost=5000)

    lines = list_paged_items(owner, "/restock-suggestions", sort=sort, direction=direction)

    assert [line["sku"] for line in lines] == expected
