"""The lifecycle of an ads connection, and the client that it grants."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from cryptography.fernet import InvalidToken
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyport.amazon.ads.client import AdsClient
from tallyport.amazon.errors import AmazonError, InvalidGrantError, RateLimitError
from tallyport.models.accounts import Organization, Tier
from tallyport.models.ads import AdAccount, AdConnection, AdConnectionStatus, AdReportCursor
from tallyport.models.stores import Store
from tallyport.services import Services
from tallyport.store_sync.store_jobs import calculate_retry_delay, schedule_store_job

logger = logging.getLogger(__name__)

PROFILES_JOB_NAME = "sync_ad_profiles"
REPORTS_JOB_NAME = "sync_ad_reports"
PAUSE_DURATION = timedelta(hours=1)

_MAX_TOLERATED_FAILURE_COUNT = 5
_PERSISTENT_FAILURE_DELAY = timedelta(hours=4)
"""Long, because every failed report uses the application's daily quota."""


@dataclass(frozen=True)
class Advertiser:
    """A connection that may sync now. `connection` is detached."""

    connection: AdConnection
    seller_id: str
    client: AdsClient


def activate_connection(
    session: Session, store: Store, encrypted_refresh_token: str, now: datetime
) -> None:
    """Create or renew the store's connection. Imported days stay, and the sync catches up."""
    session.merge(
        AdConnection(
            store_id=store.id,
            organization_id=store.organization_id,
            status=AdConnectionStatus.ACTIVE,
            encrypted_refresh_token=encrypted_refresh_token,
            authorized_at=now,
        )
    )
    account_ids = select(AdAccount.id).filter_by(store_id=store.id)
    session.execute(
        update(AdReportCursor)
        .where(AdReportCursor.account_id.in_(account_ids))
        .values(next_attempt_at=now, failure_count=0)
    )
    schedule_store_job(session, store, PROFILES_JOB_NAME, now)


def load_advertiser(services: Services, store_id: int) -> Advertiser | None:
    """Return None while the connection is missing, revoked or outside the organization's tier."""
    with services.database.read() as session:
        connection = session.get(AdConnection, store_id)
        if connection is None or connection.encrypted_refresh_token is None:
            return None
        store = session.get_one(Store, store_id)
        organization = session.get_one(Organization, store.organization_id)
    tier = organization.get_effective_tier(services.clock.get_time())
    if store.seller_id is None or not tier.includes(Tier.ALL_INCLUSIVE):
        return None
    try:
        refresh_token = services.cipher.decrypt_text(connection.encrypted_refresh_token)
    except InvalidToken:
        logger.error("ENCRYPTION_KEY cannot decrypt the ads token of store %s", store_id)
        set_connection_status(services, connection, AdConnectionStatus.ERROR)
        return None
    client = AdsClient(services.ads, store.region, refresh_token)
    return Advertiser(connection, store.seller_id, client)


def record_failure(
    services: Services, connection: AdConnection, error: AmazonError, failure_count: int
) -> datetime:
    """Update the status after `failure_count` consecutive failures. Return the retry time."""
    logger.warning("ads sync of store %s failed: %s", connection.store_id, error)
    now = services.clock.get_time()
    retry_at = now + calculate_retry_delay(failure_count)
    if isinstance(error, RateLimitError):
        return max(retry_at, error.retry_at)
    if isinstance(error, InvalidGrantError):
        set_connection_status(services, connection, AdConnectionStatus.REVOKED)
    elif failure_count > _MAX_TOLERATED_FAILURE_COUNT:
        set_connection_status(services, connection, AdConnectionStatus.ERROR)
        return now + _PERSISTENT_FAILURE_DELAY
    return retry_at


def set_connection_status(
    services: Services, connection: AdConnection, status: AdConnectionStatus
) -> None:
    """Change nothing if the owner reconnected or disconnected after `connection` was read."""
    if connection.status == status:
        return
    token = connection.encrypted_refresh_token
    with services.database.write_organization(connection.organization_id) as session:
        session.execute(
            update(AdConnection)
            .filter_by(store_id=connection.store_id, encrypted_refresh_token=token)
            .values(
                status=status,
                encrypted_refresh_token=None if status == AdConnectionStatus.REVOKED else token,
            )
        )
