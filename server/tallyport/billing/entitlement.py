"""The tier that an organization's subscriptions grant."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.billing.schemas import Entitlement, SubscriptionSummary
from tallyport.enums import AppStore, SubscriptionState
from tallyport.models.accounts import Organization, Tier
from tallyport.models.billing import Subscription

# A store can report a renewal shortly after the previous period ends.
RENEWAL_LEEWAY = timedelta(hours=1)
MANAGE_URLS = {
    AppStore.APPLE: "https://apps.apple.com/account/subscriptions",
    AppStore.GOOGLE: "https://play.google.com/store/account/subscriptions",
}


def get_access_end(subscription: Subscription, now: datetime) -> datetime | None:
    """Return when the subscription's access ends, or None if it grants none at `now`."""
    if not subscription.state.grants_access or subscription.expires_at is None:
        return None
    is_renewing = subscription.auto_renews and subscription.state is SubscriptionState.ACTIVE
    access_end = subscription.expires_at + (RENEWAL_LEEWAY if is_renewing else timedelta())
    return access_end if access_end > now else None


def find_current_subscription(
    session: Session, organization_id: int, now: datetime
) -> Subscription | None:
    """Return the subscription that grants the highest tier, else the one that ended last."""

    def rank_subscription(subscription: Subscription) -> tuple[int, bool, datetime]:
        tier = subscription.tier if get_access_end(subscription, now) else Tier.NONE
        is_open = not subscription.state.has_ended
        return list(Tier).index(tier), is_open, subscription.expires_at or subscription.verified_at

    subscriptions = session.scalars(
        select(Subscription).where(
            Subscription.organization_id == organization_id,
            Subscription.state != SubscriptionState.REPLACED,
        )
    )
    return max(subscriptions, key=rank_subscription, default=None)


def update_organization_tier(session: Session, organization_id: int, now: datetime) -> None:
    """Copy the current subscription's tier to the organization. `granted_tier` is left alone."""
    subscription = find_current_subscription(session, organization_id, now)
    access_end = get_access_end(subscription, now) if subscription else None
    organization = session.get_one(Organization, organization_id)
    organization.tier = subscription.tier if subscription and access_end else Tier.NONE
    organization.tier_expires_at = access_end


def load_entitlement(session: Session, organization_id: int, now: datetime) -> Entitlement:
    organization = session.get_one(Organization, organization_id)
    subscription = find_current_subscription(session, organization_id, now)
    return Entitlement(
        tier=organization.get_effective_tier(now),
        granted_tier=organization.granted_tier,
        subscription=_summarize_subscription(subscription, now) if subscription else None,
    )


def _summarize_subscription(subscription: Subscription, now: datetime) -> SubscriptionSummary:
    has_lapsed = subscription.state.grants_access and get_access_end(subscription, now) is None
    return SubscriptionSummary(
        app_store=subscription.app_store,
        tier=subscription.tier,
        state=SubscriptionState.EXPIRED if has_lapsed else subscription.state,
        expires_at=subscription.expires_at,
        auto_renews=subscription.auto_renews,
        manage_url=MANAGE_URLS[subscription.app_store],
    )
