"""Deletes a campaign in batches, because detaching all its sends would block all writers."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyport.feedback.jobs import schedule_queueing
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.jobs.scheduling import schedule_organization_job
from tallyport.models.feedback import FeedbackCampaign, FeedbackSend, FeedbackStatus
from tallyport.models.sql import delete_batch, get_table

BATCH_ROW_COUNT = 5_000

_SENDS = get_table(FeedbackSend)


def start_campaign_purge(session: Session, campaign: FeedbackCampaign, now: datetime) -> None:
    """Stop and hide the campaign at once. A job deletes its row."""
    campaign.is_active, campaign.is_deleted = False, True
    schedule_organization_job(session, PURGE_CAMPAIGNS_JOB.name, campaign.organization_id, now)


def run_purge_step(job: JobContext) -> datetime | None:
    now = job.services.clock.get_time()
    deleted_campaigns = select(FeedbackCampaign).filter_by(
        organization_id=job.organization_id, is_deleted=True
    )
    with job.write(is_data_change=False) as session:
        campaign = session.scalar(deleted_campaigns.limit(1))
        if campaign is None:
            return None
        if _delete_queued_sends(session, campaign) or _detach_sends(session, campaign):
            return now
    with job.write() as session:
        session.delete(session.get_one(FeedbackCampaign, campaign.id))
        # Another active campaign can now take the orders of the deleted sends.
        schedule_queueing(session, job.organization_id, now)
    return now


PURGE_CAMPAIGNS_JOB = JobDefinition("purge_campaigns", run_purge_step, JobQueue.BULK)


def _delete_queued_sends(session: Session, campaign: FeedbackCampaign) -> bool:
    """Delete a batch of the sends that were never attempted. Return whether it was full."""
    is_unattempted = (
        (FeedbackSend.campaign_id == campaign.id)
        & (FeedbackSend.status == FeedbackStatus.QUEUED)
        & FeedbackSend.method.is_(None)
    )
    return delete_batch(session, _SENDS, is_unattempted, BATCH_ROW_COUNT) == BATCH_ROW_COUNT


def _detach_sends(session: Session, campaign: FeedbackCampaign) -> bool:
    """Detach a batch of sends, which stay to prevent a second one. Return whether it was full."""
    order_ids = select(FeedbackSend.amazon_order_id).filter_by(campaign_id=campaign.id)
    statement = update(_SENDS).where(
        FeedbackSend.organization_id == campaign.organization_id,
        FeedbackSend.amazon_order_id.in_(order_ids.limit(BATCH_ROW_COUNT).correlate(None)),
    )
    result = session.connection().execute(statement.values(campaign_id=None))
    return result.rowcount == BATCH_ROW_COUNT
