"""The fake's responses conform to Amazon's published API models."""

import json
from datetime import timedelta
from typing import Any

import httpx
import pytest
from jsonschema import Draft4Validator

from dev.fake_amazon.records import US
from dev.fake_amazon.seller import Seller, create_asin
from dev.fake_amazon.state import FakeAmazon
from tests.fixtures.reference_data import REFERENCE_DIRECTORY

MODEL_DIRECTORY = REFERENCE_DIRECTORY / "amazon" / "models" / "sp-api"

pytestmark = pytest.mark.reference_data

SKU = "CDL-CEDAR"
ASIN = create_asin(SKU)
LISTINGS_PATH = "/listings/2021-08-01/items/A3NORTHPEAK001"
LISTINGS_QUERY = f"marketplaceIds={US}&includedData=summaries,offers,fulfillmentAvailability"
ORDER_DATA = "includedData=PROCEEDS,FULFILLMENT,PACKAGES,BUYER"


def assert_conforms(response: httpx.Response, fake_amazon: FakeAmazon, status_code: int) -> None:
    """Validate `response` against the model of the operation that the fake served last."""
    assert response.status_code == status_code, response.text
    operation_id = fake_amazon.request_log[-1].operation
    models = (json.loads(path.read_bytes()) for path in MODEL_DIRECTORY.glob("*.json"))
    schema = next(
        operation["responses"][str(status_code)]["schema"] | {"definitions": model["definitions"]}
        for model in models
        for path_item in model["paths"].values()
        for operation in path_item.values()
        if isinstance(operation, dict) and operation.get("operationId") == operation_id
    )
    Draft4Validator(schema).validate(response.json())


def create_offer_batch(collection: str, *identifiers: str) -> dict[str, Any]:
    request = {"method": "GET", "MarketplaceId": US, "ItemCondition": "New"}
    uris = [f"/products/pricing/v0/{collection}/{value}/offers" for value in identifiers]
    return {"requests": [request | {"uri": uri} for uri in uris]}


def create_fee_request(asin: str) -> dict[str, Any]:
    request = {
        "MarketplaceId": US,
        "IsAmazonFulfilled": True,
        "Identifier": asin,
        "PriceToEstimateFees": {"ListingPrice": {"CurrencyCode": "USD", "Amount": 20}},
    }
    return {"IdType": "ASIN", "IdValue": asin, "FeesEstimateRequest": request}


def create_price_patch(price: float) -> dict[str, Any]:
    our_price = [{"schedule": [{"value_with_tax": price}]}]
    offer = {"marketplace_id": US, "currency": "USD", "our_price": our_price}
    patch = {"op": "merge", "path": "/attributes/purchasable_offer", "value": [offer]}
    return {"productType": "PRODUCT", "patches": [patch]}


@pytest.mark.parametrize(
    ("method", "url", "body"),
    [
        ("GET", "/sellers/v1/marketplaceParticipations", None),
        ("GET", f"/orders/2026-01-01/orders?createdAfter={{start}}&{ORDER_DATA}", None),
        ("GET", "/finances/2024-06-19/transactions?postedAfter={start}", None),
        (
            "GET",
            "/fba/inventory/v1/summaries?details=true&granularityType=Marketplace"
            f"&granularityId={US}&marketplaceIds={US}",
            None,
        ),
        ("GET", f"{LISTINGS_PATH}?{LISTINGS_QUERY}", None),
        ("GET", f"{LISTINGS_PATH}/{SKU}?{LISTINGS_QUERY}", None),
        ("PATCH", f"{LISTINGS_PATH}/{SKU}?marketplaceIds={US}", create_price_patch(12.34)),
        ("PATCH", f"{LISTINGS_PATH}/{SKU}?marketplaceIds={US}", create_price_patch(0)),
        (
            "GET",
            f"/catalog/2022-04-01/items?marketplaceIds={US}&identifiersType=UPC"
            "&identifiers=071234000050&includedData=summaries,images,identifiers",
            None,
        ),
        (
            "GET",
            f"/products/pricing/v0/items/{ASIN}/offers?MarketplaceId={US}&ItemCondition=New",
            None,
        ),
        (
            "POST",
            "/batches/products/pricing/v0/listingOffers",
            create_offer_batch("listings", SKU, "UNKNOWN"),
        ),
        (
            "POST",
            "/batches/products/pricing/v0/itemOffers",
            create_offer_batch("items", ASIN, "B0SCOUT006"),
        ),
        (
            "POST",
            "/products/fees/v0/feesEstimate",
            [create_fee_request(ASIN), create_fee_request("B0UNKNOWN0")],
        ),
    ],
)
def test_response_conforms(
    seller_http_client: httpx.Client, fake_amazon: FakeAmazon, method: str, url: str, body: Any
) -> None:
    start = fake_amazon.clock.get_time() - timedelta(days=30)

    response = seller_http_client.request(
        method, url.format(start=f"{start:%Y-%m-%dT%H:%M:%SZ}"), json=body
    )

    assert_conforms(response, fake_amazon, 200)


def test_report_responses_conform(
    seller_http_client: httpx.Client, fake_amazon: FakeAmazon
) -> None:
    body = {"reportType": "GET_MERCHANT_LISTINGS_ALL_DATA", "marketplaceIds": [US]}
    creation = seller_http_client.post("/reports/2021-06-30/reports", json=body)
    assert_conforms(creation, fake_amazon, 202)

    report = seller_http_client.get(f"/reports/2021-06-30/reports/{creation.json()['reportId']}")
    assert_conforms(report, fake_amazon, 200)

    document_id = report.json()["reportDocumentId"]
    document = seller_http_client.get(f"/reports/2021-06-30/documents/{document_id}")
    assert_conforms(document, fake_amazon, 200)


def test_single_order_responses_conform(
    seller_http_client: httpx.Client, fake_amazon: FakeAmazon, generated_seller: Seller
) -> None:
    order = generated_seller.add_order(fake_amazon.clock.get_time() - timedelta(days=10), [])
    actions_path = f"/solicitations/v1/orders/{order.id}"
    solicitation_url = (
        f"{actions_path}/solicitations/productReviewAndSellerFeedback?marketplaceIds={US}"
    )

    for method, url, status_code in (
        ("GET", f"/orders/2026-01-01/orders/{order.id}?{ORDER_DATA}", 200),
        ("GET", f"{actions_path}?marketplaceIds={US}", 200),
        ("POST", solicitation_url, 201),
        ("POST", solicitation_url, 403),
    ):
        assert_conforms(seller_http_client.request(method, url), fake_amazon, status_code)
