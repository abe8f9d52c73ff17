"""The response parsers, on hand-written payloads and on Amazon's own."""

import json

import pytest

from dev.fake_amazon.faults import ScriptedResponse
from dev.fake_amazon.records import UNITED_KINGDOM, US
from tallyport.amazon.catalog import search_catalog_items
from tallyport.amazon.errors import ThrottledError
from tallyport.amazon.fees import FeeQuery, fetch_fee_estimates
from tallyport.amazon.finances import list_transactions
from tallyport.amazon.listings import fetch_listings_item
from tallyport.amazon.orders import search_updated_orders
from tallyport.amazon.sellers import fetch_participations
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tests.amazon_api.payloads import build_order


@pytest.fixture
def parse_orders(seller_client, fake_amazon, clock):
    def parse(*orders):
        fake_amazon.faults.add_script("searchOrders", ScriptedResponse({"orders": list(orders)}))
        now, marketplace = clock.get_time(), MARKETPLACES_BY_ID[US]
        return search_updated_orders(seller_client, marketplace, [US], now, now, None).items

    return parse


@pytest.fixture
def read_reference(reference_directory):
    return lambda path: json.loads((reference_directory / "amazon" / path).read_text())


def find_objects(value, key):
    """Yield every object in a JSON document that has a string under `key`."""
    if isinstance(value, dict) and isinstance(value.get(key), str):
        yield value
    elif isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            yield from find_objects(child, key)


@pytest.mark.parametrize(
    ("association_type", "is_replacement"),
    [("REPLACEMENT_ORIGINAL_ID", True), ("EXCHANGE_ORIGINAL_ID", True), ("false", False)],
)
def test_only_known_associations_mark_a_replacement(parse_orders, association_type, is_replacement):
    [order] = parse_orders(build_order(associatedOrders=[{"associationType": association_type}]))

    assert order.is_replacement is is_replacement


def test_booleans_may_be_strings(seller_client, fake_amazon):
    payload = [
        {"marketplace": {"id": US}, "participation": {"isParticipating": "false"}},
        {"marketplace": {"id": UNITED_KINGDOM}, "participation": {"isParticipating": "true"}},
    ]
    response = ScriptedResponse({"payload": payload})
    fake_amazon.faults.add_script("getMarketplaceParticipations", response)

    assert [entry.marketplace_id for entry in fetch_participations(seller_client)] == [
        UNITED_KINGDOM
    ]


@pytest.mark.parametrize(
    ("status", "package_statuses", "expected_status"),
    [
        ("PENDING_AVAILABILITY", [], "pending"),
        ("PARTIALLY_SHIPPED", ["DELIVERED"], "unshipped"),
        ("SHIPPED", ["DELIVERED", "IN_TRANSIT"], "shipped"),
        ("SHIPPED", ["DELIVERED", "DELIVERED"], "delivered"),
        ("UNFULFILLABLE", [], "canceled"),
        ("ADDED_NEXT_YEAR", [], "pending"),
    ],
)
def test_order_status_follows_the_order_and_its_packages(
    parse_orders, status, package_statuses, expected_status
):
    packages = [{"packageStatus": {"status": value}} for value in package_statuses]

    [order] = parse_orders(
        build_order(fulfillment={"fulfillmentStatus": status}, packages=packages)
    )

    assert order.status == expected_status


@pytest.mark.reference_data
def test_example_orders_of_the_model(parse_orders, read_reference):
    model = read_reference("models/sp-api/orders_2026-01-01.json")
    examples = [
        order for order in find_objects(model["paths"], "createdTime") if "orderId" in order
    ]

    orders = parse_orders(*examples)

    amounts = {order.lines[0].amounts for order in orders}
    assert {(9998, 9998, 2), (5980, 5980, 0), (9297, 9997, 400)} <= amounts


@pytest.mark.reference_data
def test_example_transactions_of_the_model(seller_client, fake_amazon, clock, read_reference):
    model = read_reference("models/sp-api/finances_2024-06-19.json")
    examples = list(find_objects(model, "transactionId"))
    response = ScriptedResponse({"payload": {"transactions": examples}})
    fake_amazon.faults.add_script("listTransactions", response)

    page = list_transactions(seller_client, clock.get_time(), clock.get_time(), None)

    assert len(page.items) == len(examples) > 0


@pytest.mark.reference_data
def test_recorded_catalog_search(seller_client, fake_amazon, read_reference):
    body = read_reference("recorded-responses/search_catalog_items.json")
    fake_amazon.faults.add_script("searchCatalogItems", ScriptedResponse(body))

    [item] = search_catalog_items(seller_client, US, ["188864544X"])

    assert (item.title, item.brand, item.category) == (
        "Dreams: No. 43 (Visionaire S.)",
        None,
        "Book",
    )


@pytest.mark.reference_data
def test_recorded_listing_without_offers(seller_client, fake_amazon, read_reference):
    body = read_reference("recorded-responses/get_listings_item.json")
    fake_amazon.faults.add_script("getListingsItem", ScriptedResponse(body))

    item = fetch_listings_item(seller_client, US, "SKU123")

    assert item.price_amount is None


@pytest.mark.reference_data
def test_recorded_fee_estimate(seller_client, fake_amazon, read_reference):
    body = read_reference("recorded-responses/get_my_fees_estimate_for_asin.json")
    result = body["payload"]["FeesEstimateResult"]
    result["FeesEstimateIdentifier"]["SellerInputIdentifier"] = "1"
    fake_amazon.faults.add_script("getMyFeesEstimates", ScriptedResponse([result]))
    query = FeeQuery(US, "ASIN", "B00V5DG6IQ", Channel.FBM, 1000)

    assert fetch_fee_estimates(seller_client, [query, query]) == [None, 300]


@pytest.mark.reference_data
def test_recorded_quota_error(seller_client, fake_amazon, clock, read_reference):
    response = ScriptedResponse(read_reference("recorded-responses/quota_exceeded.json"), 429)
    fake_amazon.faults.add_script("getMarketplaceParticipations", response)

    with pytest.raises(ThrottledError) as raised:
        fetch_participations(seller_client)

    assert raised.value.retry_at > clock.get_time()
