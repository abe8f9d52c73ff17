"""Re-reading of subscriptions from their app store, which is the only source of their state."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update

from tallyport.app_stores.interface import (
    AppStoreUnavailableError,
    StoreSubscription,
    VerificationError,
)
from tallyport.billing.binding import (
    VERIFICATION_INTERVAL,
    find_bound_organization_id,
    get_purchased_tier,
    save_subscription,
)
from tallyport.enums import AppStore
from tallyport.errors import NotFoundError
from tallyport.jobs.definitions import JobContext, JobDefinition
from tallyport.models.accounts import Tier
from tallyport.models.billing import ProcessedNotification, Subscription
from tallyport.services import Services

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
RETRY_DELAY = timedelta(minutes=15)
# Apple retries a notification for about a week, and Pub/Sub for up to 31 days.
NOTIFICATION_RETENTION = timedelta(days=35)


def accept_subscription(
    services: Services, organization_id: int, reported: StoreSubscription, fetched_at: datetime
) -> None:
    """Save the subscription, then acknowledge it: Google refunds an unacknowledged purchase."""
    save_subscription(services, organization_id, reported, fetched_at)
    is_delivered = get_purchased_tier(services, reported) is not Tier.NONE
    if reported.needs_acknowledgement and reported.state.grants_access and is_delivered:
        try:
            services.app_stores[reported.app_store].acknowledge_subscription(reported)
        except AppStoreUnavailableError as error:
            logger.warning("acknowledgement is left to the next verification: %s", error)


def refresh_subscription(services: Services, app_store: AppStore, external_id: str) -> bool:
    """Update the subscription if it belongs to an organization. Return whether it was saved."""
    fetched_at = services.clock.get_time()
    reported = services.app_stores[app_store].fetch_subscription(external_id)
    if reported is None:
        return False
    with services.database.read() as session:
        organization_id = find_bound_organization_id(session, reported)
    is_rejected = reported.is_sandbox and not services.settings.billing.accept_sandbox_purchases
    if organization_id is None or is_rejected:
        return False
    accept_subscription(services, organization_id, reported, fetched_at)
    return True


def verify_due_subscriptions(job: JobContext) -> datetime | None:
    services = job.services
    now = services.clock.get_time()
    with services.database.read() as session:
        subscriptions = session.scalars(
            select(Subscription)
            .where(
                Subscription.next_verification_at <= now,
                Subscription.app_store.in_(services.app_stores),
            )
            .order_by(Subscription.next_verification_at)
            .limit(BATCH_SIZE)
        ).all()
    for subscription in subscriptions:
        _verify_subscription(services, subscription, now)
    with job.write() as session:
        session.execute(
            delete(ProcessedNotification).where(
                ProcessedNotification.processed_at < now - NOTIFICATION_RETENTION
            )
        )
    return now if len(subscriptions) == BATCH_SIZE else None


def _verify_subscription(services: Services, subscription: Subscription, now: datetime) -> None:
    """Without an answer the stored state stands, and access ends at its expiry time."""
    next_verification_at: datetime | None
    try:
        if refresh_subscription(services, subscription.app_store, subscription.external_id):
            return
        has_expired = subscription.expires_at is None or subscription.expires_at <= now
        next_verification_at = None if has_expired else now + VERIFICATION_INTERVAL
    except (AppStoreUnavailableError, VerificationError, NotFoundError) as error:
        logger.warning("subscription %s was not verified: %s", subscription.id, error)
        next_verification_at = now + RETRY_DELAY
    with services.database.write() as session:
        session.execute(
            update(Subscription)
            .where(Subscription.id == subscription.id)
            .values(next_verification_at=next_verification_at)
        )


VERIFY_SUBSCRIPTIONS_JOB = JobDefinition(
    "verify_subscriptions", verify_due_subscriptions, interval=timedelta(minutes=5)
)
