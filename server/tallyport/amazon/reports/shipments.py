"""Parses the Amazon-fulfilled shipments report."""

from collections.abc import Iterator

from tallyport.amazon.records import ShipmentRecord
from tallyport.marketplaces import Marketplace
from tallyport.tabular.table import Column, Table

_COLUMNS = (
    Column("amazon-order-id", is_required=True, is_text=True),
    Column("shipment-date"),
    Column("estimated-arrival-date"),
    Column("buyer-email", is_text=True),
)


def parse_shipments_report(table: Table, marketplace: Marketplace) -> Iterator[ShipmentRecord]:
    """Yield one record per shipped item, so an order can repeat."""
    for row in table.iterate_rows(_COLUMNS):
        yield ShipmentRecord(
            amazon_order_id=row.get_identifier("amazon-order-id"),
            shipped_at=row.parse_time("shipment-date", marketplace.time_zone),
            estimated_delivery_at=row.parse_time("estimated-arrival-date", marketplace.time_zone),
            buyer_email=row.get_text("buyer-email") or None,
        )
