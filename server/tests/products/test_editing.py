from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

import pytest

from tallyport.models.products import Product
from tests.factories import Account, Line

TODAY = "2026-07-15"


def build_cost_body(unit_cost: object, effective_date: str | None = TODAY) -> dict[str, Any]:
    return {
        "costs": [{"currency": "USD", "unit_cost": unit_cost, "effective_date": effective_date}]
    }


def get_daily_profits(account: Account) -> list[int]:
    totals = account.client.get("/sync").json()["daily_totals"]
    return [row["profit_amount"] for row in sorted(totals, key=lambda row: row["date"])]


@pytest.fixture
def product(owner: Account) -> Product:
    """A product that sold 2 units for 40.00 with 6.00 of fees, in June and again today."""
    product = owner.add_product(unit_cost=500, lead_days=6)
    line = Line(product, 2, 4000, posted_fee=600)
    owner.add_order(line, purchased_at=datetime(2026, 6, 1, 20, tzinfo=UTC))
    owner.add_order(line)
    return product


@pytest.mark.parametrize(
    ("body", "expected_profits"),
    [
        (build_cost_body(600), [2400, 2200]),
        (build_cost_body(600, None), [2200, 2200]),
        (build_cost_body(0, None), [3400, 3400]),
        (build_cost_body(None), [0, 0]),
    ],
    ids=["from today", "all history", "zero", "cleared"],
)
def test_cost_edit_changes_profit(
    owner: Account, product: Product, body: dict[str, Any], expected_profits: list[int]
) -> None:
    owner.client.put(f"/products/{product.id}", json=body)
    assert get_daily_profits(owner) == expected_profits


def test_clearing_raises_the_missing_cost_count(owner: Account, product: Product) -> None:
    owner.client.put(f"/products/{product.id}", json=build_cost_body(None))
    assert owner.client.get("/sync").json()["missing_cost_count"] == 1


def test_replayed_edit_adds_one_history_entry(owner: Account, product: Product) -> None:
    for _ in range(2):
        detail = owner.client.put(f"/products/{product.id}", json=build_cost_body(600)).json()
    assert detail["costs"][0]["history"] == [
        {"effective_date": TODAY, "unit_cost": 600},
        {"effective_date": None, "unit_cost": 500},
    ]


def test_omitted_fields_keep_their_values(owner: Account, product: Product) -> None:
    detail = owner.client.put(f"/products/{product.id}", json={"production_days": 10}).json()
    assert (detail["production_days"], detail["lead_days"]) == (10, 6)
    assert detail["costs"][0]["unit_cost"] == 500


def test_null_clears_a_field(owner: Account, product: Product) -> None:
    detail = owner.client.put(f"/products/{product.id}", json={"lead_days": None}).json()
    assert detail["lead_days"] is None


def test_discontinued_can_be_set_and_unset(owner: Account, product: Product) -> None:
    for value in (True, False):
        detail = owner.client.put(f"/products/{product.id}", json={"is_discontinued": value}).json()
        assert detail["is_discontinued"] is value


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"production_days": -1}, "production_days"),
        ({"case_size": 0}, "case_size"),
        (build_cost_body("abc"), "costs.0.unit_cost"),
        (build_cost_body(5.5), "costs.0.unit_cost"),
        (build_cost_body(-1), "costs.0.unit_cost"),
        (build_cost_body(600, "2026-07-16"), "costs.0.effective_date"),
        (
            {"costs": [{"currency": "GBP", "unit_cost": 1, "effective_date": None}]},
            "costs.0.currency",
        ),
    ],
)
def test_invalid_input_names_the_field_and_saves_nothing(
    owner: Account, product: Product, body: dict[str, Any], expected_field: str
) -> None:
    response = owner.client.put(f"/products/{product.id}", json={"lead_days": 9, **body})
    assert response.status_code == 422
    assert [error["field"] for error in response.json()["field_errors"]] == [expected_field]
    assert owner.client.get(f"/products/{product.id}").json()["lead_days"] == 6


def test_supplier_of_another_organization_is_a_field_error(
    owner: Account, other_owner: Account, product: Product
) -> None:
    supplier_id = str(uuid4())
    days = {"default_production_days": 1, "default_lead_days": 1}
    other_owner.client.post("/suppliers", json={"id": supplier_id, "name": "Acme", **days})
    response = owner.client.put(f"/products/{product.id}", json={"supplier_id": supplier_id})
    assert response.status_code == 422
    assert response.json()["field_errors"][0]["field"] == "supplier_id"
