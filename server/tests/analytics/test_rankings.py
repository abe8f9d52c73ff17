import csv
import io

import pytest
from sqlalchemy import update

from tallyport.amazon.records import ShipmentRecord
from tallyport.enums import Channel
from tallyport.models.products import Product
from tallyport.models.stores import StoreMarketplace
from tallyport.models.suppliers import Supplier
from tallyport.store_sync.shipment_writer import write_shipments
from tests.analytics.queries import (
    PERIOD,
    fetch_all_items,
    fetch_ranking,
    fetch_report,
    get_past_time,
)
from tests.factories import CANADA, Line


def list_revenues(page):
    return [(row["name"], row["current"]["revenue_amount"]) for row in page["items"]]


def add_supplier(owner):
    with owner.write() as session:
        supplier = Supplier(
            organization_id=owner.organization_id,
            name="Porto",
            default_production_days=1,
            default_lead_days=1,
        )
        session.add(supplier)
    return supplier


def test_brands_are_ranked_by_revenue_with_an_unknown_row(owner):
    for brand, amount in (("Oak", 1000), ("Oak", 1500), ("Pine", 3000), (None, 500)):
        owner.add_order(Line(owner.add_product(brand=brand), amount=amount))

    page = fetch_ranking(owner, "brand")

    assert list_revenues(page) == [("Pine", 3000), ("Oak", 2500), (None, 500)]
    assert page["totals"]["revenue_amount"] == 6000


def test_assigning_a_supplier_moves_past_sales_to_it(owner):
    product = owner.add_product()
    owner.add_order(Line(product))
    assert list_revenues(fetch_ranking(owner, "supplier")) == [(None, 2000)]

    supplier = add_supplier(owner)
    with owner.write() as session:
        session.get_one(Product, product.id).supplier_id = supplier.id

    assert list_revenues(fetch_ranking(owner, "supplier")) == [("Porto", 2000)]


@pytest.mark.parametrize(
    ("dimension", "search", "expected_revenues"),
    [
        ("product", "bottle STEEL", [1000]),
        ("product", "bottle", [2000, 1000]),
        ("product", "tr-1", [4000]),
        ("product", "%", []),
        ("brand", "oak", [3000]),
        ("brand", " ", [4000, 3000]),
        ("supplier", "port", [2000]),
    ],
)
def test_a_search_keeps_the_matching_rows(owner, dimension, search, expected_revenues):
    supplier = add_supplier(owner)
    for amount, fields in (
        (1000, {"title": "Steel bottle", "brand": "Oak"}),
        (2000, {"title": "Glass bottle", "brand": "Oak", "supplier_id": supplier.id}),
        (4000, {"title": "Tray", "sku": "TR-1"}),
    ):
        owner.add_order(Line(owner.add_product(**fields), amount=amount))

    page = fetch_ranking(owner, dimension, search=search)

    assert [row["current"]["revenue_amount"] for row in page["items"]] == expected_revenues


def test_a_search_of_customers_is_refused(owner):
    parameters = PERIOD | {"dimension": "customer", "search": "a"}

    assert owner.client.get("/analytics/rankings", params=parameters).status_code == 422


def test_currency_channel_and_organization_limit_the_ranking(owner, other_owner):
    product = owner.add_product()
    owner.add_order(Line(product, amount=100))
    owner.add_order(Line(product, amount=20, channel=Channel.FBM))
    owner.add_order(Line(product, amount=3), marketplace=CANADA)
    other_owner.add_order(Line(other_owner.add_product(), amount=4000))

    def fetch_revenue(**parameters):
        return fetch_ranking(owner, "product", **parameters)["totals"]["revenue_amount"]

    assert fetch_revenue() == 120
    assert fetch_revenue(channel="FBM") == 20
    assert fetch_revenue(currency="CAD") == 3


@pytest.mark.parametrize("dimension", ["product", "brand", "customer"])
def test_a_partial_comparison_ends_at_the_current_time_of_day(owner, dimension):
    product = owner.add_product()
    for days, amount in ((0.1, 1), (7.01, 20), (6.99, 300), (7.99, 4000)):
        owner.add_order(
            Line(product, amount=amount), purchased_at=get_past_time(days), buyer_key="a"
        )

    def fetch_previous_revenue(is_partial):
        page = fetch_ranking(owner, dimension, is_comparison_partial=is_partial)
        return page["items"][0]["previous"]["revenue_amount"]

    assert fetch_previous_revenue(True) == 4020
    assert fetch_previous_revenue(False) == 4320


@pytest.mark.parametrize("dimension", ["product", "brand", "customer"])
def test_pages_list_tied_rows_once(owner, dimension):
    for index in range(5):
        owner.add_order(Line(owner.add_product(brand=f"Bränd {index}")), buyer_key=f"key{index}")

    rows = fetch_all_items(owner, "/analytics/rankings", dimension=dimension, limit=2)

    assert len({row["key"] for row in rows}) == len(rows) == 5


@pytest.mark.parametrize(
    ("direction", "expected_profits"), [("desc", [1500, -500, None]), ("asc", [-500, 1500, None])]
)
def test_an_unknown_profit_is_null_and_sorts_last(owner, direction, expected_profits):
    for unit_cost in (None, 500, 2500):
        owner.add_order(Line(owner.add_product(unit_cost=unit_cost), posted_fee=0))

    page = fetch_ranking(owner, "product", sort="profit", direction=direction)

    assert [row["current"]["profit_amount"] for row in page["items"]] == expected_profits


def test_customers_report_repeat_buyers_and_coverage(owner):
    product = owner.add_product()
    for buyer_key in ("a", "a", "b", None):
        owner.add_order(Line(product), buyer_key=buyer_key)

    assert fetch_ranking(owner, "customer")["customers"] == {
        "customer_count": 2,
        "repeat_customer_count": 1,
        "order_count": 4,
        "identified_order_count": 3,
    }


def test_a_buyer_key_that_arrives_later_replaces_the_unknown_row(owner):
    order = owner.add_order(Line(owner.add_product()))
    store = owner.add_store()
    assert fetch_ranking(owner, "customer")["items"][0]["key"] == ""

    with owner.write() as session:
        shipment = ShipmentRecord(order.amazon_order_id, None, None, "buyer@example.com")
        write_shipments(session, store, [shipment])

    assert fetch_ranking(owner, "customer")["items"][0]["key"] != ""


def test_an_amount_beyond_32_bits_is_exact(owner):
    owner.add_order(Line(owner.add_product(unit_cost=2**31), 3, 2**33 + 1, posted_fee=0))

    totals = fetch_ranking(owner, "brand")["totals"]

    assert (totals["revenue_amount"], totals["profit_amount"]) == (2**33 + 1, 2**31 + 1)


@pytest.mark.parametrize("dimension", ["product", "customer"])
def test_a_partial_comparison_ends_where_todays_orders_end(owner, dimension):
    product = owner.add_product()
    for hours in (5, 7 * 24 + 1, 7 * 24 + 5):
        owner.add_order(Line(product), purchased_at=get_past_time(hours / 24), buyer_key="a")
    with owner.write() as session:
        session.execute(update(StoreMarketplace).values(orders_covered_until=get_past_time(3 / 24)))

    [row] = fetch_ranking(owner, dimension, is_comparison_partial=True)["items"]

    assert row["previous"]["unit_count"] == 1


def test_a_brand_opens_its_products(owner):
    for sku, brand in (("A", "Oak"), ("B", "Pine"), ("C", None)):
        owner.add_order(Line(owner.add_product(sku, brand=brand)))

    def fetch_skus(brand):
        page = fetch_ranking(owner, "product", parent_dimension="brand", parent_key=brand)
        return [row["product"]["sku"] for row in page["items"]]

    assert fetch_skus("Oak") == ["A"]
    assert fetch_skus("") == ["C"]


@pytest.mark.parametrize("dimension", ["product", "brand", "supplier", "customer"])
def test_the_detail_has_the_rankings_row_and_its_days(owner, dimension):
    product = owner.add_product(brand="Oak", unit_cost=500)
    for days in (1, 3, 9):
        owner.add_order(
            Line(product, posted_fee=100), purchased_at=get_past_time(days), buyer_key="a"
        )
    [row] = fetch_ranking(owner, dimension)["items"]

    detail = fetch_report(owner, "/analytics/ranking-detail", dimension=dimension, key=row["key"])

    assert detail["row"] == row
    assert [(day["date"], day["profit_amount"]) for day in detail["days"]] == [
        ("2026-07-12", 1400),
        ("2026-07-14", 1400),
    ]


def test_the_detail_of_another_organizations_product_is_not_found(owner, other_owner):
    parameters = PERIOD | {"dimension": "product", "key": other_owner.add_product().id}

    assert owner.client.get("/analytics/ranking-detail", params=parameters).status_code == 404


@pytest.mark.parametrize("dimension", ["product", "brand", "supplier", "customer"])
def test_an_account_without_sales_has_empty_rankings_and_exports(owner, dimension):
    export = owner.client.get("/exports/rankings", params=PERIOD | {"dimension": dimension})

    assert fetch_ranking(owner, dimension, is_comparison_partial=True)["items"] == []
    assert len(export.text.splitlines()) == 1


@pytest.mark.parametrize(
    "parameters",
    [
        {"end_date": "2026-07-09"},
        {"start_date": "2001-01-01"},
        {"comparison_end_date": "2026-07-01"},
        {"marketplace_id": CANADA.id},
        {"cursor": "invalid"},
    ],
)
def test_invalid_parameters_are_refused(owner, parameters):
    parameters = PERIOD | {"dimension": "brand"} | parameters

    assert owner.client.get("/analytics/rankings", params=parameters).status_code == 422


def test_the_export_keeps_formulas_as_text_and_unknown_profit_empty(owner):
    owner.add_order(Line(owner.add_product(brand="=1+1"), 2, 4050))

    response = owner.client.get("/exports/rankings", params=PERIOD | {"dimension": "brand"})

    [row] = csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")))
    assert (row["Brand"], row["Revenue"], row["Units"], row["Profit"]) == (
        "'=1+1",
        "40.50",
        "2",
        "",
    )


def test_top_products_are_the_five_with_the_most_revenue(owner):
    for amount in range(1, 7):
        owner.add_order(Line(owner.add_product(f"P{amount}"), amount=amount))

    items = fetch_report(owner, "/analytics/top-products")["items"]

    assert [item["product"]["sku"] for item in items] == ["P6", "P5", "P4", "P3", "P2"]
