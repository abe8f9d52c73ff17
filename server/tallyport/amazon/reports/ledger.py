"""Parses the inventory ledger's daily summary by fulfillment center."""

from collections.abc import Iterator

from tallyport.amazon.records import LedgerRecord
from tallyport.marketplaces import Marketplace
from tallyport.tabular.errors import TableErrorCode
from tallyport.tabular.table import Column, Table

_COLUMNS = (
    Column("Date", is_required=True),
    Column("MSKU", is_required=True, is_text=True),
    Column("Disposition", is_required=True, is_text=True),
    Column("Ending Warehouse Balance", is_required=True),
    Column("Location", is_text=True),
)


def parse_ledger_report(table: Table, marketplace: Marketplace) -> Iterator[LedgerRecord]:
    """Yield the sellable balances. Dates are month-first unless the file shows otherwise."""
    for row in table.iterate_rows(_COLUMNS):
        if row.get_text("Disposition").upper() != "SELLABLE":
            continue
        ledger_date = row.parse_date("Date", is_day_first=False)
        if ledger_date is None:
            raise row.build_error(TableErrorCode.MISSING_VALUE, "Date")
        ending_quantity = row.parse_count("Ending Warehouse Balance", is_signed=True)
        yield LedgerRecord(
            date=ledger_date,
            sku=row.get_identifier("MSKU"),
            location=row.get_text("Location") or marketplace.country_code,
            ending_quantity=max(ending_quantity or 0, 0),
        )
