"""Parses the FBA and the FBM returns report."""

import html
from collections.abc import Iterator

from tallyport.amazon.records import ReturnRecord
from tallyport.amazon.reports.documents import read_required_time
from tallyport.marketplaces import Marketplace
from tallyport.tabular.table import Column, Table

_COLUMNS = (
    Column("order-id", is_required=True, is_text=True),
    Column("sku", ("Merchant SKU",), is_required=True, is_text=True),
    Column("return-date", ("Return request date",), is_required=True),
    Column("quantity", ("Return quantity",)),
    Column("reason", ("Return Reason",), is_text=True),
    Column("detailed-disposition", is_text=True),
)


def parse_fbm_returns_report(table: Table, marketplace: Marketplace) -> Iterator[ReturnRecord]:
    for row in table.iterate_rows(_COLUMNS):
        if not row.get_text("order-id") or not row.get_text("sku"):
            continue
        yield ReturnRecord(
            amazon_order_id=row.get_text("order-id"),
            sku=row.get_text("sku"),
            returned_at=read_required_time(row, "return-date", marketplace),
            quantity=row.parse_count("quantity") or 1,
            reason=row.get_text("reason") or None,
            is_sellable=row.get_text("detailed-disposition").upper() == "SELLABLE",
        )


def parse_fba_returns_report(table: Table, marketplace: Marketplace) -> Iterator[ReturnRecord]:
    """Parse the FBA report, which differs in its column names and HTML-escapes SKUs."""
    for record in parse_fbm_returns_report(table, marketplace):
        record.sku = html.unescape(record.sku)
        yield record
