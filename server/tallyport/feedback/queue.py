"""Assigns each due order to one campaign."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, delete, exists, select, update
from sqlalchemy.orm import Session

from tallyport.feedback.eligibility import assign_campaigns, find_skip_reason
from tallyport.feedback.order_queries import list_unassigned_orders
from tallyport.models.accounts import Organization, Tier
from tallyport.models.feedback import FeedbackCampaign, FeedbackReason, FeedbackSend, FeedbackStatus
from tallyport.models.sql import build_upsert
from tallyport.models.stores import Store


def has_feedback_tier(session: Session, organization_id: int, now: datetime) -> bool:
    tier = session.get_one(Organization, organization_id).get_effective_tier(now)
    return tier.includes(Tier.ALL_INCLUSIVE)


def list_active_campaigns(session: Session, organization_id: int) -> list[FeedbackCampaign]:
    statement = select(FeedbackCampaign).filter_by(organization_id=organization_id, is_active=True)
    return list(session.scalars(statement))


def build_due_sends(
    session: Session, store: Store, campaigns: Sequence[FeedbackCampaign], now: datetime
) -> list[dict[str, Any]]:
    """Return a `FeedbackSend` row for each order that is due and has none."""
    min_delay = timedelta(days=min(campaign.delay_days for campaign in campaigns))
    rows = []
    orders = list_unassigned_orders(session, store, now - min_delay, now)
    for order, campaign in assign_campaigns(orders, campaigns):
        due_at = order.calculate_due_time(campaign)
        if due_at > now:
            continue
        skip_reason = find_skip_reason(order, campaign, now)
        rows.append(
            {
                "organization_id": store.organization_id,
                "amazon_order_id": order.amazon_order_id,
                "marketplace_id": order.marketplace_id,
                "campaign_id": campaign.id,
                "status": FeedbackStatus.SKIPPED if skip_reason else FeedbackStatus.QUEUED,
                "reason": skip_reason,
                "next_attempt_at": None if skip_reason else due_at,
                "updated_at": now,
            }
        )
    return rows


def insert_sends(session: Session, organization_id: int, rows: Sequence[dict[str, Any]]) -> None:
    """Insert the rows whose campaign is still active and whose order still has no send."""
    campaign_ids = {campaign.id for campaign in list_active_campaigns(session, organization_id)}
    if current_rows := [row for row in rows if row["campaign_id"] in campaign_ids]:
        session.execute(build_upsert(session, FeedbackSend).on_conflict_do_nothing(), current_rows)


def release_inactive_sends(session: Session, organization_id: int) -> None:
    """Delete the queued, unattempted sends of inactive and deleted campaigns."""
    session.execute(
        delete(FeedbackSend).where(
            _is_inactive_send(organization_id), FeedbackSend.method.is_(None)
        ),
        execution_options={"synchronize_session": False},
    )


def find_interrupted_send_time(session: Session, organization_id: int) -> datetime | None:
    """Return when the first attempted send of an inactive campaign counts as interrupted."""
    return session.scalar(
        select(FeedbackSend.next_attempt_at)
        .where(_is_inactive_send(organization_id), FeedbackSend.method.is_not(None))
        .order_by(FeedbackSend.next_attempt_at)
        .limit(1)
    )


def fail_interrupted_sends(session: Session, organization_id: int, now: datetime) -> None:
    """End the attempts that no worker finished and that an inactive campaign will not resume."""
    session.execute(
        update(FeedbackSend)
        .where(
            _is_inactive_send(organization_id),
            FeedbackSend.method.is_not(None),
            FeedbackSend.next_attempt_at <= now,
        )
        .values(
            status=FeedbackStatus.FAILED,
            reason=FeedbackReason.OUTCOME_UNKNOWN,
            next_attempt_at=None,
            updated_at=now,
        ),
        execution_options={"synchronize_session": False},
    )


def _is_inactive_send(organization_id: int) -> ColumnElement[bool]:
    """Whether the send is queued, and its campaign is inactive or deleted."""
    has_active_campaign = exists().where(
        FeedbackCampaign.id == FeedbackSend.campaign_id, FeedbackCampaign.is_active
    )
    return (
        (FeedbackSend.organization_id == organization_id)
        & FeedbackSend.next_attempt_at.is_not(None)
        & ~has_active_campaign
    )
