"""The inventory list as CSV rows."""

import math
from collections.abc import Iterator
from decimal import Decimal

from tallyport.inventory.positions import Inventory
from tallyport.inventory.rows import get_pool_code
from tallyport.inventory.schemas import StockFilter, StockSort
from tallyport.inventory.stock_list import filter_positions, get_sort_key
from tallyport.tabular.csv_writer import CsvCell, convert_amount_to_cell

EXPORT_HEADER = (
    "SKU",
    "Title",
    "ASIN",
    "Brand",
    "Supplier",
    "Channel",
    "Stock region",
    "Status",
    "Available",
    "Inbound",
    "Units a day",
    "Days left",
    "Production days",
    "Lead days",
    "Restock quantity",
    "Order by",
    "Currency",
    "Unit cost",
    "Stock value",
)


def iterate_export_rows(inventory: Inventory, criteria: StockFilter) -> Iterator[list[CsvCell]]:
    positions = filter_positions(inventory, criteria)
    for position in sorted(positions, key=lambda entry: get_sort_key(entry, StockSort.URGENCY)):
        product, advice, lead_time = position.product, position.advice, position.lead_time
        yield [
            product.sku,
            product.title,
            product.asin,
            product.brand,
            inventory.supplier_names[product.supplier_id] if product.supplier_id else None,
            position.pool.channel.value,
            get_pool_code(position.pool),
            advice.urgency.replace("_", " ").capitalize(),
            position.available,
            position.inbound,
            Decimal(f"{float(position.daily_units):.2f}"),
            None if advice.days_left is None else math.floor(advice.days_left),
            lead_time.production_days if lead_time.is_set else None,
            lead_time.lead_days if lead_time.is_set else None,
            advice.restock_quantity,
            advice.order_by_date,
            position.currency,
            convert_amount_to_cell(position.unit_cost, position.currency),
            convert_amount_to_cell(position.value_amount, position.currency),
        ]
