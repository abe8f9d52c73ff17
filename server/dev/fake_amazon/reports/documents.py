"""The report types, their limits, and the encoding of their documents."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.fake_amazon.records import JAPAN
from dev.fake_amazon.reports import orders, stock
from dev.fake_amazon.reports.orders import Row
from dev.fake_amazon.state import RateLimit, Report, ReportDocument, ReportOutcome


@dataclass(frozen=True)
class ReportType:
    iterate_rows: Callable[[Report, datetime], Iterator[Row]]
    max_day_count: int | None = None
    is_canceled_when_empty: bool = False
    rate_limit: RateLimit | None = None


REPORT_TYPES = {
    "GET_FLAT_FILE_ALL_ORDERS_DATA_BY_ORDER_DATE_GENERAL": ReportType(
        orders.iterate_rows_by_order_date, max_day_count=30
    ),
    "GET_FLAT_FILE_ALL_ORDERS_DATA_BY_LAST_UPDATE_GENERAL": ReportType(
        orders.iterate_rows_by_last_update, max_day_count=30
    ),
    "GET_AMAZON_FULFILLED_SHIPMENTS_DATA_GENERAL": ReportType(
        orders.iterate_shipment_rows,
        max_day_count=31,
        is_canceled_when_empty=True,
        rate_limit=RateLimit(12 / timedelta(hours=8).total_seconds(), 12),
    ),
    "GET_FBA_FULFILLMENT_CUSTOMER_RETURNS_DATA": ReportType(
        orders.iterate_fba_return_rows, is_canceled_when_empty=True
    ),
    "GET_FLAT_FILE_RETURNS_DATA_BY_RETURN_DATE": ReportType(
        orders.iterate_fbm_return_rows, max_day_count=60
    ),
    "GET_MERCHANT_LISTINGS_ALL_DATA": ReportType(stock.iterate_listing_rows),
    "GET_FBA_MYI_UNSUPPRESSED_INVENTORY_DATA": ReportType(stock.iterate_fba_inventory_rows),
    "GET_LEDGER_SUMMARY_VIEW_DATA": ReportType(
        stock.iterate_ledger_rows, is_canceled_when_empty=True
    ),
}


def create_outcome(report: Report, now: datetime) -> ReportOutcome:
    report_type = REPORT_TYPES[report.report_type]
    day_count = (report.end - report.start) / timedelta(days=1)
    if day_count < 0 or day_count > (report_type.max_day_count or day_count):
        return "FATAL"
    text = join_rows(report_type.iterate_rows(report, now))
    if report_type.is_canceled_when_empty and text.count("\n") == 1:
        return "CANCELLED"
    charset, codec = (
        ("Windows-31J", "cp932") if JAPAN in report.marketplace_ids else ("Cp1252", "cp1252")
    )
    try:
        return ReportDocument(text.encode(codec), charset)
    except UnicodeEncodeError:
        return ReportDocument(text.encode("utf-8-sig"), "UTF-8")


def join_rows(rows: Iterable[Row]) -> str:
    return "".join("\t".join(row) + "\r\n" for row in rows)
