"""An active email campaign with a result for every due order, and an inactive campaign."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct
from dev.seed.synced_store import SyncedStore
from tallyport.feedback.jobs import QUEUE_INTERVAL, schedule_queueing
from tallyport.feedback.queue import build_due_sends, insert_sends
from tallyport.models.feedback import (
    FeedbackCampaign,
    FeedbackMethod,
    FeedbackReason,
    FeedbackStatus,
)
from tallyport.models.stores import Store

_SUBJECT = "How is your {product_name}?"
_BODY = (
    "Hi {buyer_first_name},\n\nThank you for your order {order_id}. Would you share an honest "
    "review of {product_name}? You can write one under Your Orders on Amazon.\n\nThank you"
)
_FAILURE_REASONS_BY_INDEX = {
    3: FeedbackReason.MAIL_REFUSED,
    11: FeedbackReason.OUTCOME_UNKNOWN,
    19: FeedbackReason.MAIL_REFUSED,
}


def seed_feedback(
    context: DevContext, store: SyncedStore, products: list[GeneratedProduct]
) -> None:
    now = context.services.clock.get_time()
    settings = [
        ("One week after delivery", 7, FeedbackMethod.CUSTOM_EMAIL),
        ("Late reminder", 21, FeedbackMethod.AMAZON_REQUEST),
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
        rows = [row | _create_result(row, index) for index, row in enumerate(rows)]
        insert_sends(session, store.organization_id, rows)
        schedule_queueing(session, store.organization_id, now + QUEUE_INTERVAL)


def _create_result(row: dict[str, Any], index: int) -> dict[str, Any]:
    if row["status"] == FeedbackStatus.SKIPPED:
        return {"method": None}
    result = {"next_attempt_at": None, "updated_at": row["next_attempt_at"]}
    email, reason = FeedbackMethod.CUSTOM_EMAIL, _FAILURE_REASONS_BY_INDEX.get(index)
    if reason:
        return result | {"status": FeedbackStatus.FAILED, "reason": reason, "method": email}
    if index % 4 == 0:
        return result | {"status": FeedbackStatus.SENT, "method": email}
    return result | {
        "status": FeedbackStatus.SENT,
        "reason": FeedbackReason.NO_ADDRESS,
        "method": FeedbackMethod.AMAZON_REQUEST,
    }
