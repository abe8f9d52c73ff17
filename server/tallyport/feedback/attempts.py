"""The state transitions of one queued send. Each is committed on its own."""

from datetime import datetime, timedelta

from sqlalchemy import Update, exists, select, update
from sqlalchemy.orm import Session

from tallyport.jobs.definitions import JobContext
from tallyport.models.feedback import (
    FeedbackCampaign,
    FeedbackMethod,
    FeedbackReason,
    FeedbackSend,
    FeedbackStatus,
)
from tallyport.models.notifications import NotificationEvent
from tallyport.models.stores import Store
from tallyport.notifications.outbox import Notification, enqueue_notifications

RETRY_DELAY = timedelta(minutes=30)

_FAILURE_RESET_PERIOD = timedelta(days=2)
"""A kind of failure pushes again only after it has not occurred for this long."""
_NOTIFIED_DEFERRAL_REASONS = (FeedbackReason.ACCESS_DENIED, FeedbackReason.MAIL_UNAVAILABLE)


class SendAttempt:
    """Changes the row only while it is as this worker last saw it (compare and swap)."""

    def __init__(self, job: JobContext, send: FeedbackSend) -> None:
        self.send = send
        """A detached snapshot from before the attempt."""
        self._job = job
        self._expected_attempt_at = send.next_attempt_at

    def claim_send(self, method: FeedbackMethod) -> bool:
        """Record that a message is about to go out. Only a caller that gets True may send it."""
        recovery_at = self._get_time() + RETRY_DELAY
        is_campaign_active = exists().where(
            FeedbackCampaign.id == FeedbackSend.campaign_id,
            FeedbackCampaign.id == self.send.campaign_id,
            FeedbackCampaign.is_active,
        )
        with self._job.write(is_data_change=False) as session:
            statement = self._build_update().where(is_campaign_active)
            statement = statement.values(method=method, next_attempt_at=recovery_at)
            is_duplicate = self._has_attempt_in_other_organization(session)
            is_claimed = not is_duplicate and session.connection().execute(statement).rowcount == 1
        if is_duplicate:
            self.finish_send(FeedbackStatus.SKIPPED, FeedbackReason.ALREADY_ASKED)
        if is_claimed:
            self._expected_attempt_at = recovery_at
        return is_claimed

    def defer_send(self, until: datetime, reason: FeedbackReason | None = None) -> None:
        """Retry later, and withdraw this attempt's claim: it is certain that nothing was sent."""
        self._record_state(FeedbackStatus.QUEUED, reason, self.send.method, until)

    def finish_send(
        self,
        status: FeedbackStatus,
        reason: FeedbackReason | None = None,
        method: FeedbackMethod | None = None,
    ) -> None:
        self._record_state(status, reason, method, None)

    def _has_attempt_in_other_organization(self, session: Session) -> bool:
        """Two organizations can connect one seller. Locking its stores serializes their claims."""
        seller_id = session.get_one(Store, self._job.store_id).seller_id
        organization_ids = session.scalars(
            select(Store.organization_id)
            .filter_by(seller_id=seller_id)
            .order_by(Store.id)
            .with_for_update(key_share=True)
        )
        has_attempt = exists().where(
            FeedbackSend.organization_id.in_(set(organization_ids) - {self.send.organization_id}),
            FeedbackSend.amazon_order_id == self.send.amazon_order_id,
            FeedbackSend.method.is_not(None),
        )
        return session.execute(select(has_attempt)).scalar_one()

    def _record_state(
        self,
        status: FeedbackStatus,
        reason: FeedbackReason | None,
        method: FeedbackMethod | None,
        next_attempt_at: datetime | None,
    ) -> None:
        now = self._get_time()
        statement = self._build_update().values(
            status=status,
            reason=reason,
            method=method,
            next_attempt_at=next_attempt_at,
            updated_at=now,
        )
        is_failure = status == FeedbackStatus.FAILED or reason in _NOTIFIED_DEFERRAL_REASONS
        with self._job.write(is_data_change=False) as session:
            if session.connection().execute(statement).rowcount == 1 and is_failure:
                self._notify_failure(session, status, reason, now)

    def _build_update(self) -> Update:
        return update(FeedbackSend).where(
            FeedbackSend.organization_id == self.send.organization_id,
            FeedbackSend.amazon_order_id == self.send.amazon_order_id,
            FeedbackSend.next_attempt_at == self._expected_attempt_at,
        )

    def _notify_failure(
        self, session: Session, status: FeedbackStatus, reason: FeedbackReason | None, now: datetime
    ) -> None:
        campaign = session.get(FeedbackCampaign, self.send.campaign_id)
        if campaign is None or campaign.is_deleted:
            return
        failure_kind = f"{status}/{reason}"
        previous_time = campaign.failure_times.get(failure_kind)
        campaign.failure_times = campaign.failure_times | {failure_kind: now.isoformat()}
        if previous_time and now - datetime.fromisoformat(previous_time) < _FAILURE_RESET_PERIOD:
            return
        verb = "failed" if status == FeedbackStatus.FAILED else "are delayed"
        notification = Notification(
            f"Review requests {verb}", f"Open {campaign.name} to see why.", campaign.id
        )
        event = NotificationEvent.FEEDBACK_FAILURE
        enqueue_notifications(session, campaign.organization_id, event, [notification], now)

    def _get_time(self) -> datetime:
        return self._job.services.clock.get_time()
