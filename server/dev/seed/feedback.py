"""An active email campaign with a result for every due order, and an inactive campaign."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct
from dev.seed.synced_store import SyncedStore
from tallyport.enums import Channel
from tallyport.feedback.jobs import QUEUE_INTERVAL, schedule_queueing
from tallyport.feedback.queue import build_due_sends, insert_sends
from tallyport.models.feedback import (
    FeedbackCampaign,
    FeedbackMethod,
    FeedbackReason,
    FeedbackStatus,
)
from tallyport.models.orders import Order
from tallyport.models.stores import Store

_SUBJECT = "How is your {product_name}?"
_BODY = (
    "Hi {buyer_first_name},\n\nThank you for your order {order_id}. Would you share an honest "
    "review of {product_name}? You can write one under Your Orders on Amazon.\n\nThank you"
)
_FAILURE_REASONS = (
    FeedbackReason.MAIL_REFUSED,
    FeedbackReason.OUTCOME_UNKNOWN,
    FeedbackReason.MAIL_REFUSED,
)


def seed_feedback(
    context: DevContext, store: SyncedStore, products: list[GeneratedProduct]
) -> None:
    now = context.services.clock.get_time()
    settings = [
        ("One week after delivery", 7, FeedbackMethod.CUSTOM_EMAIL),
        ("Three weeks after delivery", 21, FeedbackMethod.AMAZON_REQUEST),
    ]
    campaigns = [
        FeedbackCampaign(
            id=uuid4(),
            organization_id=store.organization_id,
            name=name,
            subject=_SUBJECT,
            body=_BODY,
            delay_days=delay_days,
            skips_refunded=True,
            method=method,
            is_sender_approved=method == FeedbackMethod.CUSTOM_EMAIL,
            is_active=index == 0,
            created_at=now - timedelta(days=30 - index),
        )
        for index, (name, delay_days, method) in enumerate(settings)
    ]
    with context.services.database.write_organization(store.organization_id) as session:
        session.add_all(campaigns)
        rows = build_due_sends(session, session.get_one(Store, store.store_id), campaigns[:1], now)
        fbm_order_ids = session.scalars(
            select(Order.amazon_order_id).filter_by(store_id=store.store_id, channel=Channel.FBM)
        )
        insert_sends(session, store.organization_id, _add_results(rows, set(fbm_order_ids)))
        schedule_queueing(session, store.organization_id, now + QUEUE_INTERVAL)


def _add_results(rows: list[dict[str, Any]], fbm_order_ids: set[str]) -> list[dict[str, Any]]:
    """Only a seller-fulfilled order has an address, so only its email can go out or fail."""
    failure_reasons = iter(_FAILURE_REASONS)
    results: list[dict[str, Any]] = []
    for row in rows:
        if row["status"] == FeedbackStatus.SKIPPED:
            results.append(row | {"method": None})
            continue
        if row["amazon_order_id"] in fbm_order_ids:
            method, reason = FeedbackMethod.CUSTOM_EMAIL, next(failure_reasons, None)
            status = FeedbackStatus.FAILED if reason else FeedbackStatus.SENT
        else:
            method, reason = FeedbackMethod.AMAZON_REQUEST, FeedbackReason.NO_ADDRESS
            status = FeedbackStatus.SENT
        times = {"next_attempt_at": None, "updated_at": row["next_attempt_at"]}
        results.append(row | times | {"status": status, "reason": reason, "method": method})
    return results
