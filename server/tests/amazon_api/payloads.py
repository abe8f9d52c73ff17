"""Hand-written Amazon payloads."""

from datetime import datetime
from typing import Any

from dev.fake_amazon.records import US


def build_order(**fields: object) -> dict[str, Any]:
    subtotal = {"amount": "12.00", "currencyCode": "USD"}
    item = {
        "orderItemId": "1",
        "quantityOrdered": 1,
        "product": {"sellerSku": "MUG-1"},
        "proceeds": {"breakdowns": [{"type": "ITEM", "subtotal": subtotal}]},
    }
    return {
        "orderId": "111-0000000-0000001",
        "createdTime": "2026-07-15T18:00:00Z",
        "lastUpdatedTime": "2026-07-15T18:00:00Z",
        "salesChannel": {"channelName": "AMAZON", "marketplaceId": US},
        "fulfillment": {"fulfillmentStatus": "SHIPPED", "fulfilledBy": "AMAZON"},
        "orderItems": [item],
    } | fields


def build_transaction(posted_at: datetime, order_id: str, sku: str, fee: float) -> dict[str, Any]:
    """Return a shipment whose item identifier matches no order item."""
    amount = {"currencyCode": "USD", "currencyAmount": fee}
    item = {
        "relatedIdentifiers": [
            {
                "itemRelatedIdentifierName": "ORDER_ADJUSTMENT_ITEM_ID",
                "itemRelatedIdentifierValue": "unknown",
            }
        ],
        "contexts": [{"contextType": "ProductContext", "sku": sku, "quantityShipped": 2}],
        "breakdowns": [
            {"breakdownType": "AmazonFees", "breakdownAmount": amount, "breakdowns": None}
        ],
    }
    return {
        "transactionId": "T1",
        "transactionType": "Shipment",
        "transactionStatus": "RELEASED",
        "postedDate": posted_at.isoformat(),
        "totalAmount": amount,
        "relatedIdentifiers": [
            {"relatedIdentifierName": "ORDER_ID", "relatedIdentifierValue": order_id}
        ],
        "items": [item],
    }
