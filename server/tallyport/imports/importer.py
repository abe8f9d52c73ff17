"""Validates one uploaded report as a whole, then applies it in short transactions."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import IO

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyport.amazon.records import ListingRecord, OrderLineRecord, OrderRecord, StockRecord
from tallyport.amazon.reports.documents import open_report
from tallyport.amazon.reports.listings import parse_fba_inventory_report, parse_listings_report
from tallyport.amazon.reports.orders import OrdersReport, parse_orders_report
from tallyport.enums import Region
from tallyport.imports.report_kinds import detect_report_kind, has_more_rows
from tallyport.imports.schemas import ImportErrorCode
from tallyport.imports.sku_matching import find_sku_repairs
from tallyport.jobs.definitions import JobContext
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace
from tallyport.models.products import Product
from tallyport.models.report_imports import ReportImport, ReportImportStatus, ReportKind
from tallyport.models.stores import Store, StoreMarketplace, StoreStatus
from tallyport.store_sync.coverage import close_short_gaps, record_order_coverage
from tallyport.store_sync.order_writer import split_into_batches, write_orders
from tallyport.store_sync.product_writer import write_listings
from tallyport.store_sync.stock_writer import remove_stale_fbm_levels, write_stock_levels
from tallyport.tabular.lines import iterate_blocks
from tallyport.tabular.table import Table

MAX_SKU_COUNT = 250_000
"""A file's SKUs are held in memory."""

_VALIDATION_PERCENT = 30
_SNAPSHOT_BATCH_LENGTH = 2_000


class ImportRejectedError(Exception):
    def __init__(self, code: ImportErrorCode) -> None:
        super().__init__(code)
        self.code = code


class ReportImporter:
    """Rejects a faulty file before it changes any data. An import is safe to repeat."""

    def __init__(self, job: JobContext, record: ReportImport) -> None:
        self._job = job
        self._upload = record

    def import_file(self, file: IO[bytes]) -> None:
        table = open_report(file)
        kind = detect_report_kind(table)
        with self._write(is_data_change=False) as (_, record):
            record.kind = kind
            record.status = ReportImportStatus.RUNNING
        if kind is ReportKind.ORDERS:
            line_count = sum(block.count(b"\n") for block in iterate_blocks(file))
            self._import_orders(table, line_count or file.tell())
        else:
            self._import_snapshot(table, kind)

    @contextmanager
    def _write(self, *, is_data_change: bool = True) -> Iterator[tuple[Session, ReportImport]]:
        with self._job.write(is_data_change=is_data_change) as session:
            yield session, session.get_one(ReportImport, self._upload.id)

    def _import_orders(self, table: Table, line_count: int) -> None:
        def report_progress(line_number: int) -> None:
            with self._write(is_data_change=False) as (_, record):
                record.progress_percent = _compute_percent(
                    line_number, line_count, 0, _VALIDATION_PERCENT
                )

        with parse_orders_report(table, report_progress=report_progress) as report:
            if report.order_count == 0:
                raise ImportRejectedError("no_rows")
            if len(report.skus) > MAX_SKU_COUNT:
                raise ImportRejectedError("too_many_skus")
            marketplaces = report.marketplaces or [self._resolve_marketplace()]
            report.default_marketplace = marketplaces[0]
            complete_skus = self._match_skus(report.skus, marketplaces)
            written_count = 0
            for batch in split_into_batches(report.iterate_orders()):
                written_count += len(batch)
                _replace_skus((line for order in batch for line in order.lines), complete_skus)
                with self._write() as (session, record):
                    record.new_order_count += self._write_orders(session, batch)
                    record.progress_percent = _compute_percent(
                        written_count, report.order_count, _VALIDATION_PERCENT, 99
                    )
            self._finish_orders(report, marketplaces)

    def _write_orders(self, session: Session, orders: list[OrderRecord]) -> int:
        orders_by_region: dict[Region, list[OrderRecord]] = defaultdict(list)
        for order in orders:
            orders_by_region[MARKETPLACES_BY_ID[order.marketplace_id].region].append(order)
        return sum(
            len(write_orders(session, self._get_store(session, region), region_orders))
            for region, region_orders in orders_by_region.items()
        )

    def _finish_orders(self, report: OrdersReport, marketplaces: list[Marketplace]) -> None:
        """Record that the orders cover the first order's day to the end of the last one's."""
        first, last = report.get_purchase_period()
        with self._write() as (session, record):
            for marketplace in marketplaces:
                next_date = marketplace.get_local_date(last) + timedelta(days=1)
                end = min(marketplace.get_day_start(next_date), max(record.downloaded_at, last))
                store = self._get_store(session, marketplace.region)
                record_order_coverage(
                    session, store, marketplace.id, first, min(end, record.created_at)
                )
                close_short_gaps(session, store, marketplace.id)
            record.first_order_date = marketplaces[0].get_local_date(first)
            record.last_order_date = marketplaces[0].get_local_date(last)
            _mark_succeeded(record, marketplaces[0], report.order_count)

    def _import_snapshot(self, table: Table, kind: ReportKind) -> None:
        marketplace = self._resolve_marketplace()
        if has_more_rows(table, kind, MAX_SKU_COUNT):
            raise ImportRejectedError("too_many_skus")
        parse = parse_listings_report if kind is ReportKind.LISTINGS else parse_fba_inventory_report
        snapshot = parse(table, marketplace)
        listings, levels = snapshot.listings, snapshot.stock_levels
        if not listings:
            raise ImportRejectedError("no_rows")
        complete_skus = self._match_skus({listing.sku for listing in listings}, [marketplace])
        _replace_skus([*listings, *levels], complete_skus)
        outdated_count = len(levels)
        for start in range(0, len(listings), _SNAPSHOT_BATCH_LENGTH):
            batch = slice(start, start + _SNAPSHOT_BATCH_LENGTH)
            with self._write() as (session, record):
                store = self._get_store(session, marketplace.region)
                write_listings(session, store, marketplace, listings[batch], record.downloaded_at)
                outdated_count -= write_stock_levels(
                    session, store, marketplace, levels[batch], record.downloaded_at
                )
                record.progress_percent = _compute_percent(
                    batch.stop, len(listings), _VALIDATION_PERCENT, 99
                )
        with self._write() as (session, record):
            if kind is ReportKind.LISTINGS:
                store = self._get_store(session, marketplace.region)
                remove_stale_fbm_levels(session, store, marketplace, listings, record.downloaded_at)
            record.outdated_stock_count = outdated_count
            _mark_succeeded(record, marketplace, len({listing.sku for listing in listings}))

    def _match_skus(self, file_skus: set[str], marketplaces: list[Marketplace]) -> dict[str, str]:
        """Restore the leading zeros of stored SKUs, and return the file's SKUs that lack theirs."""
        stores = select(Store.id).where(
            Store.organization_id == self._upload.organization_id,
            Store.region.in_({marketplace.region for marketplace in marketplaces}),
        )
        with self._job.services.database.read() as session:
            stored_skus = set(
                session.scalars(select(Product.sku).where(Product.store_id.in_(stores)))
            )
        repairs = find_sku_repairs(file_skus, stored_skus)
        if repairs.stored_skus:
            # A SKU that came from Amazon is exact.
            is_uploaded = Product.store_id.in_(stores.where(Store.seller_id.is_(None)))
            with self._write() as (session, _):
                for sku, complete_sku in repairs.stored_skus.items():
                    session.execute(
                        update(Product)
                        .where(is_uploaded, Product.sku == sku)
                        .values(sku=complete_sku)
                    )
        return repairs.file_skus

    def _resolve_marketplace(self) -> Marketplace:
        """Return the marketplace that the seller chose, else the organization's only one."""
        if self._upload.marketplace_id is not None:
            return MARKETPLACES_BY_ID[self._upload.marketplace_id]
        query = select(StoreMarketplace.marketplace_id).filter_by(
            organization_id=self._upload.organization_id
        )
        with self._job.services.database.read() as session:
            marketplace_ids = session.scalars(query).all()
        if len(marketplace_ids) != 1:
            raise ImportRejectedError("marketplace_required")
        return MARKETPLACES_BY_ID[marketplace_ids[0]]

    def _get_store(self, session: Session, region: Region) -> Store:
        """Return the organization's store in `region`, which the first upload creates."""
        key = {"organization_id": self._upload.organization_id, "region": region}
        store = session.scalar(select(Store).filter_by(**key))
        if store is None:
            store = Store(**key, status=StoreStatus.UPLOADED, created_at=self._upload.created_at)
            session.add(store)
            session.flush()
        if store.status in (StoreStatus.PENDING, StoreStatus.UPLOADED):
            store.status = StoreStatus.UPLOADED
            store.last_sync_at = self._upload.created_at
        return store


def _replace_skus(
    records: Iterable[OrderLineRecord | ListingRecord | StockRecord], new_skus: dict[str, str]
) -> None:
    if new_skus:
        for record in records:
            record.sku = new_skus.get(record.sku, record.sku)


def _compute_percent(count: int, total_count: int, start_percent: int, end_percent: int) -> int:
    return start_percent + (end_percent - start_percent) * min(count, total_count) // total_count


def _mark_succeeded(record: ReportImport, marketplace: Marketplace, record_count: int) -> None:
    record.status = ReportImportStatus.SUCCEEDED
    record.progress_percent = 100
    record.marketplace_id = marketplace.id
    record.record_count = record_count
