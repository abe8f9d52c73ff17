from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from tallyport.models.products import Listing
from tallyport.models.stores import StoreMarketplace
from tests.factories import UK, Account, Line
from tests.purchase_plans.plan_factories import add_supplier


def list_skus(account: Account, **params: str | int | bool) -> list[str]:
    return [item["sku"] for item in account.client.get("/products", params=params).json()["items"]]


@pytest.mark.parametrize("direction", ["asc", "desc"])
@pytest.mark.parametrize(
    ("sort", "expected"),
    [("sku", "ABC"), ("title", "CAB"), ("supplier", "BCA"), ("unit_cost", "CBA")],
)
def test_sorted_pages_continue_at_the_cursor(
    owner: Account, sort: str, expected: str, direction: str
) -> None:
    owner.add_product("C", title="apron " * 400, supplier_id=add_supplier(owner, "acme"))
    owner.add_product("A", title="Bowl", supplier_id=add_supplier(owner, "Bolt"), unit_cost=900)
    owner.add_product("B", title="Cup", unit_cost=0)
    params: dict[str, str] = {
        "sort": sort,
        "direction": direction,
        "currency": "USD",
    }

    cursor = owner.client.get("/products", params={**params, "limit": 1}).json()["next_cursor"]
    skus = list_skus(owner, limit=1, **params) + list_skus(owner, cursor=cursor, **params)

    assert "".join(reversed(skus) if direction == "desc" else skus) == expected


def test_search_matches_every_word_literally(owner: Account) -> None:
    owner.add_product("A", title="Tote, 100% cotton")
    owner.add_product("B", title="Tote, 100 cm")
    assert list_skus(owner, search="100% TOTE") == ["A"]


def test_missing_cost_filter_treats_zero_as_a_cost(owner: Account) -> None:
    owner.add_product("FREE", unit_cost=0)
    owner.add_product("UNKNOWN")
    assert list_skus(owner, is_cost_missing=True) == ["UNKNOWN"]


def test_missing_costs_are_ordered_by_revenue_with_coverage(owner: Account) -> None:
    owner.add_product("UNSOLD")
    owner.add_product("OTHER-CURRENCY", marketplace=UK)
    owner.add_order(
        Line(owner.add_product("COSTED", unit_cost=100), amount=5000),
        Line(owner.add_product("SMALL"), amount=1000),
        Line(owner.add_product("TOP"), amount=4000),
    )
    body = owner.client.get("/missing-costs?currency=USD").json()
    assert [item["sku"] for item in body["items"]] == ["TOP", "SMALL", "UNSOLD"]
    assert (body["costed_revenue_amount"], body["revenue_amount"]) == (5000, 10_000)


def test_missing_costs_without_any_sale_are_still_counted(owner: Account) -> None:
    owner.add_product()
    assert owner.client.get("/missing-costs?currency=USD").json()["missing_count"] == 1


@pytest.mark.parametrize(("sale_age_days", "expected_count"), [(89, 1), (91, 0)])
def test_deleted_listing_lacks_a_cost_only_while_it_has_recent_sales(
    owner: Account, sale_age_days: int, expected_count: int
) -> None:
    purchased_at = owner.services.clock.get_time() - timedelta(days=sale_age_days)
    owner.add_order(Line(owner.add_product()), purchased_at=purchased_at)
    with owner.write() as session:
        session.execute(update(Listing).values(is_listed=False))

    assert owner.client.get("/sync").json()["missing_cost_count"] == expected_count
    assert owner.client.get("/missing-costs?currency=USD").json()["missing_count"] == expected_count
    assert len(list_skus(owner, is_cost_missing=True)) == expected_count


def test_sales_history_has_daily_units_and_profit(owner: Account) -> None:
    product = owner.add_product(unit_cost=500)
    owner.add_order(Line(product, 2, 4000, posted_fee=600))
    [series] = owner.client.get(f"/products/{product.id}/sales").json()["series"]
    [day] = series["days"]
    assert (day["date"], day["unit_count"], day["profit_amount"]) == ("2026-07-15", 2, 2400)


def test_sales_history_ends_with_the_order_data(owner: Account) -> None:
    product = owner.add_product()
    with owner.write() as session:
        midnight = datetime(2026, 3, 1, 8, tzinfo=UTC)
        session.execute(update(StoreMarketplace).values(orders_covered_until=midnight))
    [series] = owner.client.get(f"/products/{product.id}/sales").json()["series"]
    assert (series["start_date"], series["end_date"]) == ("2025-03-01", "2026-03-01")
