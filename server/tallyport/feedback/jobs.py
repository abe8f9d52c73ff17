"""The jobs that queue, send and prune review requests."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from tallyport.feedback.attempts import SendAttempt
from tallyport.feedback.delivery import Delivery, deliver_request, resolve_without_request
from tallyport.feedback.eligibility import MAX_ORDER_AGE, WINDOW_END
from tallyport.feedback.order_queries import (
    list_connected_stores,
    load_first_products,
    load_order_facts,
)
from tallyport.feedback.queue import (
    build_due_sends,
    fail_interrupted_sends,
    find_interrupted_send_time,
    has_feedback_tier,
    insert_sends,
    list_active_campaigns,
    release_inactive_sends,
)
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.jobs.scheduling import schedule_organization_job
from tallyport.mail import MailError
from tallyport.models.feedback import FeedbackCampaign, FeedbackSend
from tallyport.models.orders import Order
from tallyport.models.stores import StoreMarketplace
from tallyport.store_sync.finance_sync import is_finance_sync_behind
from tallyport.store_sync.store_jobs import StoreJob, define_store_job, schedule_store_job

logger = logging.getLogger(__name__)

QUEUE_INTERVAL = timedelta(hours=1)
SEND_RETENTION = timedelta(days=180)

_INSERT_BATCH_SIZE = 2_000
_SEND_BATCH_SIZE = 5
"""The burst of Amazon's solicitation operations, so that a step does not wait for quota."""
_REQUEST_INTERVAL = timedelta(seconds=1)
_MAIL_OUTAGE_DELAY = timedelta(minutes=1)
_FINANCE_SYNC_DELAY = timedelta(minutes=5)
_PUBLISH_INTERVAL = timedelta(minutes=5)
"""A long queue increments `data_version` this rarely, since each increment refetches clients."""


def schedule_queueing(session: Session, organization_id: int, run_at: datetime) -> None:
    schedule_organization_job(session, QUEUE_JOB.name, organization_id, run_at)


def queue_due_orders(job: JobContext) -> datetime | None:
    """Repeat while the organization has an active campaign, also through an expired tier."""
    organization_id, now = job.organization_id, job.services.clock.get_time()
    _end_interrupted_sends(job, now)
    with job.services.database.read() as session:
        campaigns = list_active_campaigns(session, organization_id)
        if not campaigns:
            return find_interrupted_send_time(session, organization_id)
        if not has_feedback_tier(session, organization_id, now):
            return now + QUEUE_INTERVAL
        # During a backfill, an order can be stored before its refund and its delivery estimate.
        stores = list_connected_stores(session, organization_id)
        stores = [store for store in stores if store.backfill_percent is None]
        rows = [row for store in stores for row in build_due_sends(session, store, campaigns, now)]
    for start in range(0, len(rows), _INSERT_BATCH_SIZE):
        with job.write() as session:
            insert_sends(session, organization_id, rows[start : start + _INSERT_BATCH_SIZE])
    with job.write(is_data_change=False) as session:
        release_inactive_sends(session, organization_id)
        for store in stores:
            schedule_store_job(session, store, SEND_JOB.name, now)
    return now + QUEUE_INTERVAL


def _end_interrupted_sends(job: JobContext, now: datetime) -> None:
    with job.services.database.read() as session:
        interrupted_at = find_interrupted_send_time(session, job.organization_id)
    if interrupted_at is not None and interrupted_at <= now:
        with job.write() as session:
            fail_interrupted_sends(session, job.organization_id, now)


def send_due_requests(step: StoreJob) -> datetime | None:
    """Process one batch. The job ends when nothing is due, and the queue job restarts it."""
    # After a reconnection or an outage, a due order can have a refund that is not stored yet.
    if is_finance_sync_behind(step, MAX_ORDER_AGE) and _load_next_delivery(step):
        _publish_changes(step, is_final=True)
        return step.now + _FINANCE_SYNC_DELAY
    started_at = next_run_at = step.now
    processed_count = 0
    while processed_count < _SEND_BATCH_SIZE and (delivery := _load_next_delivery(step)):
        processed_count += 1
        step.job.state.setdefault("unpublished_since", started_at.isoformat())
        if resolve_without_request(delivery):
            continue
        next_run_at += _REQUEST_INTERVAL
        try:
            deliver_request(delivery)
        except MailError as error:
            logger.warning("review request of store %s failed: %s", step.store.id, error)
            _publish_changes(step, is_final=False)
            return step.now + _MAIL_OUTAGE_DELAY
    is_final = processed_count < _SEND_BATCH_SIZE
    _publish_changes(step, is_final=is_final)
    return None if is_final else next_run_at


def _load_next_delivery(step: StoreJob) -> Delivery | None:
    """Read the send that has been due longest, with the current state of its order."""
    organization_id = step.store.organization_id
    is_same_order = (Order.store_id == step.store.id) & (
        Order.amazon_order_id == FeedbackSend.amazon_order_id
    )
    with step.job.services.database.read() as session:
        if not has_feedback_tier(session, organization_id, step.now):
            return None
        order_id = select(Order.id).where(is_same_order).scalar_subquery()
        row = session.execute(
            select(FeedbackSend, FeedbackCampaign, order_id)
            .join(FeedbackCampaign, FeedbackCampaign.id == FeedbackSend.campaign_id)
            .where(
                FeedbackSend.organization_id == organization_id,
                FeedbackSend.next_attempt_at <= step.now,
                FeedbackSend.marketplace_id.in_(step.marketplace_ids),
                FeedbackCampaign.is_active,
                order_id.is_not(None),
            )
            .order_by(FeedbackSend.next_attempt_at)
            .limit(1)
        ).first()
        if row is None:
            return None
        send, campaign, due_order_id = row
        [order] = load_order_facts(session, Order.id == due_order_id)
        product = load_first_products(session, [order.id]).get(order.id)
    product_name = product.title if product else order.amazon_order_id
    return Delivery(step, SendAttempt(step.job, send), campaign, order, product_name)


def _publish_changes(step: StoreJob, *, is_final: bool) -> None:
    unpublished_since = step.get_state_time("unpublished_since")
    if unpublished_since and (is_final or step.now - unpublished_since >= _PUBLISH_INTERVAL):
        with step.job.write():
            del step.job.state["unpublished_since"]


def prune_sends(job: JobContext) -> None:
    """Delete old sends, and those of a deleted store once their window has certainly closed."""
    now = job.services.clock.get_time()
    has_store = exists().where(
        StoreMarketplace.organization_id == FeedbackSend.organization_id,
        StoreMarketplace.marketplace_id == FeedbackSend.marketplace_id,
    )
    is_expired = (FeedbackSend.updated_at < now - SEND_RETENTION) | (
        (FeedbackSend.updated_at < now - WINDOW_END) & ~has_store
    )
    with job.services.database.read() as session:
        organization_ids = session.scalars(
            select(FeedbackSend.organization_id).where(is_expired).distinct()
        ).all()
    for organization_id in organization_ids:
        with job.write() as session:
            session.connection().execute(
                delete(FeedbackSend).where(
                    FeedbackSend.organization_id == organization_id, is_expired
                )
            )


QUEUE_JOB = JobDefinition("queue_feedback", queue_due_orders, JobQueue.BULK)
SEND_JOB = define_store_job("send_feedback", send_due_requests)
FEEDBACK_JOBS = [
    QUEUE_JOB,
    SEND_JOB,
    JobDefinition("prune_feedback", prune_sends, JobQueue.BULK, timedelta(days=1)),
]
