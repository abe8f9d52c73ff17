"""The notification for SKUs that have become at risk of running out."""

import math
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, exists, select

from tallyport.inventory.positions import StockPosition, get_inventory
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.jobs.scheduling import schedule_organization_job
from tallyport.models.accounts import Organization, Tier
from tallyport.models.notifications import AnnouncedStockRisk, NotificationEvent
from tallyport.models.report_imports import ReportImport, ReportImportStatus
from tallyport.models.stores import Store, StoreStatus
from tallyport.notifications.outbox import Notification, enqueue_notifications

CHECK_INTERVAL = timedelta(hours=1)
_MAX_NAMED_SKU_COUNT = 3


def schedule_stock_risk_checks(job: JobContext) -> None:
    """Cover the organizations that have Inventory, an active store and no running import."""
    now = job.services.clock.get_time()
    has_active_store = exists().where(
        Store.organization_id == Organization.id, Store.status == StoreStatus.ACTIVE
    )
    has_unfinished_upload = exists().where(
        ReportImport.organization_id == Organization.id,
        ReportImport.status.in_([ReportImportStatus.QUEUED, ReportImportStatus.RUNNING]),
    )
    with job.write() as session:
        organizations = session.scalars(
            select(Organization).where(
                has_active_store,
                ~has_active_store.where(Store.backfill_percent.is_not(None)),
                ~has_unfinished_upload,
            )
        ).all()
        for organization in organizations:
            if organization.get_effective_tier(now).includes(Tier.STARTER):
                schedule_organization_job(session, _CHECK_JOB.name, organization.id, now)


def check_stock_risks(job: JobContext) -> None:
    organization_id = job.organization_id
    now = job.services.clock.get_time()
    at_risk = {
        (position.product.id, position.pool.id): position
        for position in get_inventory(job.services, organization_id, now).positions
        if position.advice.is_at_risk
    }
    in_organization = AnnouncedStockRisk.organization_id == organization_id
    with job.write(is_data_change=False) as session:
        previous_keys = session.execute(
            delete(AnnouncedStockRisk)
            .where(in_organization)
            .returning(AnnouncedStockRisk.product_id, AnnouncedStockRisk.pool)
        )
        announced_keys = {(product_id, pool) for product_id, pool in previous_keys}
        session.add_all(
            AnnouncedStockRisk(product_id=product_id, pool=pool, organization_id=organization_id)
            for product_id, pool in at_risk
        )
        new_risks = [position for key, position in at_risk.items() if key not in announced_keys]
        if new_risks:
            notifications = [_describe_risks(new_risks)]
            event = NotificationEvent.STOCK_RISK
            enqueue_notifications(session, organization_id, event, notifications, now)


def _describe_risks(positions: Sequence[StockPosition]) -> Notification:
    if len(positions) > 1:
        titles = [position.product.title for position in positions[:_MAX_NAMED_SKU_COUNT]]
        remaining_count = len(positions) - len(titles)
        body = " · ".join(titles) + (f" and {remaining_count} more" if remaining_count else "")
        return Notification(f"{len(positions)} products are running out", body)
    [position] = positions
    day_count = math.floor(position.advice.days_left or 0)
    if position.available <= 0:
        title = "Out of stock"
    else:
        title = "Stock runs out " + {0: "today", 1: "in 1 day"}.get(
            day_count, f"in {day_count} days"
        )
    return Notification(title, position.product.title, position.product.id)


_CHECK_JOB = JobDefinition("check_stock_risks", check_stock_risks, JobQueue.BULK)

STOCK_RISK_JOBS = [
    JobDefinition(
        "schedule_stock_risk_checks", schedule_stock_risk_checks, interval=CHECK_INTERVAL
    ),
    _CHECK_JOB,
]
