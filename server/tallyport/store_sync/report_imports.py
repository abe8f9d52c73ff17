"""Applies a downloaded report. Each import is idempotent, so an interrupted one is repeated."""

from collections.abc import Iterable
from itertools import groupby

from tallyport.amazon.records import ReturnRecord
from tallyport.amazon.reports.ledger import parse_ledger_report
from tallyport.amazon.reports.listings import parse_listings_report
from tallyport.amazon.reports.orders import parse_orders_report
from tallyport.amazon.reports.returns import parse_fba_returns_report, parse_fbm_returns_report
from tallyport.amazon.reports.shipments import parse_shipments_report
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace, get_inventory_pool
from tallyport.models.store_sync import ReportRequest, SyncReportKind
from tallyport.store_sync.deleted_listings import mark_reported_listings, remove_deleted_fbm_levels
from tallyport.store_sync.ledger_writer import summarize_ledger, write_ledger
from tallyport.store_sync.new_orders import write_polled_orders
from tallyport.store_sync.order_writer import split_into_batches, write_orders
from tallyport.store_sync.product_writer import write_listings
from tallyport.store_sync.return_writer import write_returns
from tallyport.store_sync.shipment_writer import merge_shipments, write_shipments
from tallyport.store_sync.stock_writer import remove_stale_fbm_levels, write_stock_levels
from tallyport.store_sync.store_jobs import StoreJob, SyncJobName, schedule_store_job
from tallyport.tabular.table import Table

_BATCH_LENGTH = 2_000
_JOBS_AFTER_LISTINGS = (
    SyncJobName.OMITTED_LISTINGS,
    SyncJobName.FBA_STOCK,
    SyncJobName.CATALOG,
    SyncJobName.FEE_ESTIMATES,
)


def import_report(step: StoreJob, request: ReportRequest, table: Table) -> None:
    """Validate the whole of `table`, then write it. A damaged report raises `TableError`."""
    marketplace = MARKETPLACES_BY_ID.get(request.marketplace_id or "", step.marketplaces[0])
    match request.kind:
        case SyncReportKind.ORDERS | SyncReportKind.ORDER_UPDATES:
            _import_orders(step, request, table, marketplace)
        case SyncReportKind.LISTINGS:
            _import_listings(step, request, table, marketplace)
        case SyncReportKind.LEDGER:
            _import_ledger(step, table, marketplace)
        case SyncReportKind.FBA_RETURNS:
            _import_returns(step, parse_fba_returns_report(table, marketplace), marketplace)
        case SyncReportKind.FBM_RETURNS:
            _import_returns(step, parse_fbm_returns_report(table, marketplace), marketplace)
        case SyncReportKind.SHIPMENTS:
            _import_shipments(step, table, marketplace)


def _import_orders(
    step: StoreJob, request: ReportRequest, table: Table, marketplace: Marketplace
) -> None:
    with parse_orders_report(table, marketplace, accept_unknown_status=True) as report:
        for batch in split_into_batches(report.iterate_orders()):
            with step.job.write() as session:
                if request.kind == SyncReportKind.ORDER_UPDATES:
                    write_polled_orders(session, step.store, batch, step.now)
                else:
                    write_orders(session, step.store, batch)


def _import_listings(
    step: StoreJob, request: ReportRequest, table: Table, marketplace: Marketplace
) -> None:
    snapshot = parse_listings_report(table, marketplace)
    taken_at = request.requested_at or step.now
    with step.job.write() as session:
        product_ids = write_listings(session, step.store, marketplace, snapshot.listings, taken_at)
        mark_reported_listings(session, step.store, marketplace, set(product_ids.values()))
        write_stock_levels(session, step.store, marketplace, snapshot.stock_levels, taken_at)
        remove_stale_fbm_levels(session, step.store, marketplace, snapshot.listings, taken_at)
        remove_deleted_fbm_levels(session, step.store, marketplace, taken_at)
        for name in _JOBS_AFTER_LISTINGS:
            schedule_store_job(session, step.store, name, step.now)


def _import_ledger(step: StoreJob, table: Table, marketplace: Marketplace) -> None:
    summary = summarize_ledger(parse_ledger_report(table, marketplace))
    with step.job.write() as session:
        write_ledger(session, step.store, get_inventory_pool(marketplace.id, Channel.FBA), summary)


def _import_returns(
    step: StoreJob, records: Iterable[ReturnRecord], marketplace: Marketplace
) -> None:
    sorted_records = sorted(records, key=lambda record: record.amazon_order_id)
    orders = [list(rows) for _, rows in groupby(sorted_records, lambda row: row.amazon_order_id)]
    for start in range(0, len(orders), _BATCH_LENGTH):
        batch = [record for rows in orders[start : start + _BATCH_LENGTH] for record in rows]
        with step.job.write() as session:
            write_returns(session, step.store, marketplace, batch)


def _import_shipments(step: StoreJob, table: Table, marketplace: Marketplace) -> None:
    shipments = merge_shipments(parse_shipments_report(table, marketplace))
    for start in range(0, len(shipments), _BATCH_LENGTH):
        with step.job.write() as session:
            write_shipments(session, step.store, shipments[start : start + _BATCH_LENGTH])
