"""Creates, edits and activates campaigns."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.api.idempotency import find_replayed_record
from tallyport.auth.access import Caller
from tallyport.errors import ConflictError, InvalidFieldError, NotFoundError
from tallyport.feedback.eligibility import choose_campaign
from tallyport.feedback.jobs import schedule_queueing
from tallyport.feedback.order_queries import count_eligible_orders, list_connected_stores
from tallyport.feedback.queue import list_active_campaigns, release_inactive_sends
from tallyport.feedback.schemas import (
    FeedbackCampaignCreation,
    FeedbackCampaignUpdate,
    FeedbackCoverage,
)
from tallyport.feedback.templates import validate_template
from tallyport.models.feedback import FeedbackCampaign, FeedbackMethod

MAX_CAMPAIGN_COUNT = 50


def get_campaign(session: Session, caller: Caller, campaign_id: UUID) -> FeedbackCampaign:
    """Return the caller's campaign, or raise 404, also while its deletion is running."""
    campaign = caller.get_record(session, FeedbackCampaign, campaign_id)
    if campaign.is_deleted:
        raise NotFoundError("record", campaign_id)
    return campaign


def add_campaign(
    session: Session, organization_id: int, creation: FeedbackCampaignCreation, now: datetime
) -> None:
    """Add the campaign, unless an earlier request with the same id already did."""
    if existing := find_replayed_record(session, FeedbackCampaign, organization_id, creation.id):
        if existing.is_deleted:
            raise ConflictError("id_in_use", f"campaign {creation.id} is being deleted")
        return
    campaign_count = session.execute(
        select(func.count()).where(
            FeedbackCampaign.organization_id == organization_id, ~FeedbackCampaign.is_deleted
        )
    ).scalar_one()
    if campaign_count >= MAX_CAMPAIGN_COUNT:
        raise ConflictError("too_many_campaigns", f"the limit is {MAX_CAMPAIGN_COUNT} campaigns")
    campaign = FeedbackCampaign(
        organization_id=organization_id, created_at=now, **creation.model_dump()
    )
    _validate_campaign(campaign)
    session.add(campaign)


def edit_campaign(campaign: FeedbackCampaign, update: FeedbackCampaignUpdate) -> None:
    for name, value in update.model_dump(exclude_none=True).items():
        setattr(campaign, name, value)
    _validate_campaign(campaign)


def activate_campaign(session: Session, campaign: FeedbackCampaign, now: datetime) -> None:
    if not list_connected_stores(session, campaign.organization_id):
        raise ConflictError("store_not_connected", "no store has an Amazon authorization")
    campaign.is_active = True
    schedule_queueing(session, campaign.organization_id, now)


def deactivate_campaign(session: Session, campaign: FeedbackCampaign) -> None:
    campaign.is_active = False
    session.flush()
    release_inactive_sends(session, campaign.organization_id)


def calculate_coverage(
    session: Session, campaign: FeedbackCampaign, now: datetime
) -> FeedbackCoverage:
    campaigns = [campaign, *list_active_campaigns(session, campaign.organization_id)]
    earliest_campaign = choose_campaign(campaigns, is_refunded=False)
    refund_states = [False] if earliest_campaign is campaign else []
    if choose_campaign(campaigns, is_refunded=True) is campaign and not campaign.skips_refunded:
        refund_states.append(True)
    counts = [
        count_eligible_orders(session, store, refund_states, timedelta(campaign.delay_days), now)
        for store in list_connected_stores(session, campaign.organization_id)
    ]
    return FeedbackCoverage(
        due_count=sum(due_count for due_count, _ in counts),
        upcoming_count=sum(total_count - due_count for due_count, total_count in counts),
        preceding_campaign_name=None if earliest_campaign is campaign else earliest_campaign.name,
    )


def _validate_campaign(campaign: FeedbackCampaign) -> None:
    validate_template(campaign.subject, campaign.body)
    if campaign.method == FeedbackMethod.CUSTOM_EMAIL and not campaign.is_sender_approved:
        detail = "method custom_email requires is_sender_approved"
        raise InvalidFieldError("is_sender_approved", "sender_not_approved", detail)
