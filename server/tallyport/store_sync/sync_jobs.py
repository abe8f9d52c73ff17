"""The jobs of the sync with Amazon."""

from datetime import timedelta

from tallyport.jobs.definitions import JobDefinition, JobQueue
from tallyport.store_sync.catalog_sync import sync_catalog
from tallyport.store_sync.deleted_listings import check_omitted_listings
from tallyport.store_sync.fee_estimates import estimate_fees
from tallyport.store_sync.finance_sync import sync_finances
from tallyport.store_sync.marketplace_sync import sync_marketplaces
from tallyport.store_sync.order_polling import poll_orders
from tallyport.store_sync.pruning import prune_sync_records
from tallyport.store_sync.report_sync import process_reports
from tallyport.store_sync.stock_sync import sync_fba_stock, sync_listings
from tallyport.store_sync.store_jobs import SyncJobName, define_store_job
from tallyport.store_sync.totals_rebuild import REBUILD_TOTALS_JOB

SYNC_JOBS = [
    define_store_job(
        SyncJobName.MARKETPLACES, sync_marketplaces, JobQueue.REALTIME, is_essential=True
    ),
    define_store_job(SyncJobName.ORDERS, poll_orders, JobQueue.REALTIME, is_essential=True),
    define_store_job(SyncJobName.REPORTS, process_reports),
    define_store_job(SyncJobName.FINANCES, sync_finances),
    define_store_job(SyncJobName.LISTINGS, sync_listings),
    define_store_job(SyncJobName.OMITTED_LISTINGS, check_omitted_listings),
    define_store_job(SyncJobName.FBA_STOCK, sync_fba_stock),
    define_store_job(SyncJobName.CATALOG, sync_catalog),
    define_store_job(SyncJobName.FEE_ESTIMATES, estimate_fees),
    REBUILD_TOTALS_JOB,
    JobDefinition("prune_sync_records", prune_sync_records, JobQueue.BULK, timedelta(days=1)),
]
