import csv
import io
from typing import Any

import pytest

from tallyport.enums import Channel
from tallyport.inventory.schemas import StockSort
from tests.factories import CANADA, Account
from tests.inventory.stock_factories import (
    TODAY,
    add_sales,
    add_stocked_product,
    get_json,
    list_paged_items,
    set_stock,
)


@pytest.fixture
def stocked_owner(owner: Account) -> Account:
    add_stocked_product(owner, 900, sku="OVER", title="Äpfel crate", brand="Orchard")
    add_stocked_product(owner, 200, sku="ENOUGH", title="Canvas tote", unit_cost=300)
    add_stocked_product(owner, 60, sku="SOON", title="Steel mug", brand="Forge")
    add_stocked_product(owner, 30, sku="NOW", title="Steel bottle", brand="Forge", unit_cost=500)
    add_stocked_product(owner, 0, sku="GONE", title="=1+1", discontinued_on=TODAY)
    set_stock(owner, owner.add_product("FBM"), 0, channel=Channel.FBM)
    return owner


def list_skus(account: Account, **params: Any) -> list[str]:
    return [row["sku"] for row in get_json(account, "/inventory", **params)["items"]]


def test_rows_are_grouped_by_urgency(stocked_owner: Account) -> None:
    assert list_skus(stocked_owner) == ["NOW", "SOON", "ENOUGH", "FBM", "OVER", "GONE"]


def test_urgency_counts_cover_all_pages_of_the_filter(stocked_owner: Account) -> None:
    counts = get_json(stocked_owner, "/inventory", brand="Forge", limit=1)["urgency_counts"]

    assert [entry["count"] for entry in counts] == [1, 1, 0, 0, 0]


def test_sku_in_two_pools_is_counted_once(owner: Account) -> None:
    product = add_stocked_product(owner, 3)
    set_stock(owner, product, 30, channel=Channel.FBM)
    add_sales(owner, product, [-1], quantity=90, channel=Channel.FBM)

    page = get_json(owner, "/inventory")
    timeline = get_json(owner, "/inventory/timeline")

    assert (len(page["items"]), len(timeline["items"])) == (2, 2)
    assert (page["sku_count"], page["urgency_counts"][0]["count"]) == (1, 1)
    assert (timeline["run_out_count"], timeline["late_count"]) == (1, 1)
    assert sum(week["count"] for week in timeline["weeks"]) == 1


@pytest.mark.parametrize(
    ("sort", "direction", "expected"),
    [
        ("run_out_date", "desc", ["SOON", "NOW"]),
        ("title", "desc", ["SOON", "NOW"]),
        ("restock_quantity", "asc", ["SOON", "NOW"]),
        ("restock_quantity", "desc", ["NOW", "SOON"]),
    ],
)
def test_timeline_pages_follow_the_sort_order(
    stocked_owner: Account, sort: str, direction: str, expected: list[str]
) -> None:
    params = {"brand": "Forge", "sort": sort, "direction": direction}

    rows = list_paged_items(stocked_owner, "/inventory/timeline", **params)

    assert [row["sku"] for row in rows] == expected


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"search": "BOTTLE steel"}, ["NOW"]),
        ({"search": "äpfel"}, ["OVER"]),
        ({"search": "%"}, []),
        ({"channel": "FBM"}, ["FBM"]),
        ({"is_at_risk": True}, ["NOW"]),
        ({"urgency": "overstock"}, ["OVER"]),
        ({"is_lead_time_set": False}, ["FBM"]),
        ({"marketplace_id": CANADA.id}, []),
    ],
)
def test_filter_selects_the_matching_rows(
    stocked_owner: Account, params: dict[str, Any], expected: list[str]
) -> None:
    assert list_skus(stocked_owner, **params) == expected


def test_sort_by_available_descending(stocked_owner: Account) -> None:
    assert list_skus(stocked_owner, sort="available", direction="desc")[:2] == ["OVER", "ENOUGH"]


@pytest.mark.parametrize("direction", ["asc", "desc"])
def test_pages_add_up_to_the_list_in_every_order(stocked_owner: Account, direction: str) -> None:
    for sort in StockSort:
        params = {"sort": sort.value, "direction": direction}
        first = get_json(stocked_owner, "/inventory", limit=3, **params)
        second = get_json(
            stocked_owner, "/inventory", limit=3, cursor=first["next_cursor"], **params
        )

        assert [row["sku"] for row in first["items"] + second["items"]] == list_skus(
            stocked_owner, **params
        )
        assert second["next_cursor"] is None


def test_malformed_cursor_is_rejected(owner: Account) -> None:
    assert owner.client.get("/inventory", params={"cursor": "x"}).status_code == 422


def test_summary_counts_skus_and_values_those_with_a_cost(stocked_owner: Account) -> None:
    summary = get_json(stocked_owner, "/inventory/summary")

    assert (summary["sku_count"], summary["at_risk_count"]) == (6, 1)
    assert summary["value_amounts"] == [{"currency": "USD", "amount": 75_000}]
    assert summary["brands"] == ["Forge", "Orchard"]


@pytest.mark.parametrize("path", ["/inventory", "/inventory/timeline", "/inventory/lost-sales"])
def test_account_without_a_store_has_empty_lists(owner: Account, path: str) -> None:
    assert get_json(owner, path)["items"] == []


def test_export_has_the_lists_figures_and_no_formula(stocked_owner: Account) -> None:
    text = stocked_owner.client.get("/exports/inventory").content.decode("utf-8-sig")

    rows = list(csv.DictReader(io.StringIO(text)))

    columns = ("SKU", "Days left", "Restock quantity", "Stock value")
    assert [rows[0][column] for column in columns] == ["NOW", "10", "60", "150.00"]
    assert (rows[1]["Stock value"], rows[-1]["Title"]) == ("", "'=1+1")
