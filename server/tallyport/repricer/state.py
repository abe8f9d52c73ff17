"""Whether an organization's repricer may change prices."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.models.accounts import Organization, Tier
from tallyport.models.products import Listing
from tallyport.models.repricer import RepricerSettings

STARTER_PRODUCT_LIMIT = 100


class RepricerState(StrEnum):
    RUNNING = "running"
    PAUSED = "paused"
    OVER_LIMIT = "over_limit"
    EXPIRED = "expired"


def get_product_limit(tier: Tier) -> int | None:
    return None if tier.includes(Tier.ALL_INCLUSIVE) else STARTER_PRODUCT_LIMIT


def count_repriced_products(session: Session, organization_id: int) -> int:
    """A SKU counts once, in however many marketplaces it is switched on."""
    return session.execute(
        select(func.count(Listing.product_id.distinct())).where(
            Listing.organization_id == organization_id, Listing.is_repricing_on
        )
    ).scalar_one()


def is_over_limit(session: Session, organization_id: int, tier: Tier) -> bool:
    limit = get_product_limit(tier)
    return limit is not None and count_repriced_products(session, organization_id) > limit


def is_paused(session: Session, organization_id: int) -> bool:
    settings = session.get(RepricerSettings, organization_id)
    return settings is not None and settings.is_paused


def load_repricer_state(session: Session, organization_id: int, now: datetime) -> RepricerState:
    tier = session.get_one(Organization, organization_id).get_effective_tier(now)
    if not tier.includes(Tier.STARTER):
        return RepricerState.EXPIRED
    if is_over_limit(session, organization_id, tier):
        return RepricerState.OVER_LIMIT
    return RepricerState.PAUSED if is_paused(session, organization_id) else RepricerState.RUNNING
