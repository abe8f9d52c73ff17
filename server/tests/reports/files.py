"""Builds report files for tests."""

from collections.abc import Mapping

ORDER_ROW = {
    "amazon-order-id": "111-0000000-0000001",
    "purchase-date": "2026-07-02T18:30:00+00:00",
    "last-updated-date": "2026-07-02T19:00:00+00:00",
    "order-status": "Shipped",
    "fulfillment-channel": "Amazon",
    "sales-channel": "Amazon.com",
    "product-name": "Mug",
    "sku": "MUG-1",
    "asin": "B000000001",
    "item-status": "Shipped",
    "quantity": "1",
    "currency": "USD",
    "item-price": "10.00",
    "item-tax": "",
    "shipping-price": "",
    "shipping-tax": "",
    "item-promotion-discount": "",
}
UK_FIELDS = {"sales_channel": "Amazon.co.uk", "currency": "GBP"}


def build_report(*rows: Mapping[str, str]) -> bytes:
    lines = [list(rows[0]), *(row.values() for row in rows)]
    return "".join("\t".join(cells) + "\n" for cells in lines).encode()


def build_order_row(**fields: str) -> dict[str, str]:
    """Return an All Orders row. An underscore in a name stands for the column's hyphen."""
    return ORDER_ROW | {name.replace("_", "-"): value for name, value in fields.items()}
