"""Binding of a verified subscription to exactly one organization."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tallyport.app_stores.interface import StoreSubscription
from tallyport.billing.entitlement import get_access_end, update_organization_tier
from tallyport.billing.plans import find_product_tier
from tallyport.enums import AppStore, SubscriptionState
from tallyport.errors import ConflictError
from tallyport.models.accounts import Organization, Tier
from tallyport.models.billing import Subscription
from tallyport.services import Services

VERIFICATION_INTERVAL = timedelta(days=1)
OVERDUE_VERIFICATION_INTERVAL = timedelta(minutes=15)


class AlreadyBoundError(ConflictError):
    def __init__(self) -> None:
        super().__init__("purchase_already_bound", "subscription belongs to another organization")


def get_purchased_tier(services: Services, reported: StoreSubscription) -> Tier:
    """Return the tier of the subscription's product, or `Tier.NONE` for an unpaid test purchase."""
    settings = services.settings.billing
    if reported.is_sandbox and not settings.accept_sandbox_purchases:
        return Tier.NONE
    return find_product_tier(settings, reported.app_store, reported.product_id)


def find_bound_organization_id(session: Session, reported: StoreSubscription) -> int | None:
    """Follow the subscription's own row, then the row that it replaces, then its account ID."""
    for external_id in (reported.external_id, reported.previous_external_id):
        if external_id and (row := _find_subscription(session, reported.app_store, external_id)):
            return row.organization_id
    try:
        billing_token = UUID(reported.account_id or "")
    except ValueError:
        return None
    return session.scalar(select(Organization.id).filter_by(billing_token=billing_token))


def save_subscription(
    services: Services, organization_id: int, reported: StoreSubscription, fetched_at: datetime
) -> None:
    """Store what the app store reported at `fetched_at`, and update the organization's tier."""
    try:
        with services.database.write_organization(organization_id) as session:
            if find_bound_organization_id(session, reported) not in (None, organization_id):
                raise AlreadyBoundError
            row = _get_or_create_row(session, organization_id, reported, reported.external_id)
            # Concurrent notifications can finish out of order.
            if row.verified_at is not None and row.verified_at > fetched_at:
                return
            if row.state is not SubscriptionState.REPLACED:
                _copy_report(row, reported, get_purchased_tier(services, reported), fetched_at)
            if reported.previous_external_id and reported.state.grants_access:
                # The row also exists for an unknown predecessor, so that nobody can claim it.
                previous = _get_or_create_row(
                    session, organization_id, reported, reported.previous_external_id
                )
                _copy_report(previous, reported, Tier.NONE, fetched_at)
                previous.state = SubscriptionState.REPLACED
                previous.next_verification_at = None
            update_organization_tier(session, organization_id, services.clock.get_time())
    except IntegrityError as error:
        # On PostgreSQL, another organization can insert the same subscription concurrently.
        raise AlreadyBoundError from error


def _find_subscription(
    session: Session, app_store: AppStore, external_id: str
) -> Subscription | None:
    return session.scalar(
        select(Subscription).filter_by(app_store=app_store, external_id=external_id)
    )


def _get_or_create_row(
    session: Session, organization_id: int, reported: StoreSubscription, external_id: str
) -> Subscription:
    row = _find_subscription(session, reported.app_store, external_id)
    if row is None:
        row = Subscription(
            organization_id=organization_id, app_store=reported.app_store, external_id=external_id
        )
        session.add(row)
    return row


def _copy_report(
    row: Subscription, reported: StoreSubscription, tier: Tier, fetched_at: datetime
) -> None:
    row.tier = tier
    row.state = reported.state
    row.expires_at = reported.expires_at
    row.auto_renews = reported.auto_renews
    row.is_sandbox = reported.is_sandbox
    row.verified_at = fetched_at
    row.next_verification_at = _get_next_verification_time(row, fetched_at)


def _get_next_verification_time(row: Subscription, now: datetime) -> datetime | None:
    """Verify daily and at expiry, so that a lost notification delays a change by a day at most."""
    if row.state.has_ended:
        return None
    if row.expires_at is None or get_access_end(row, now) is None:
        return now + VERIFICATION_INTERVAL
    if row.expires_at <= now:
        return now + OVERDUE_VERIFICATION_INTERVAL
    return min(row.expires_at, now + VERIFICATION_INTERVAL)
