"""The configured plans, the products that grant them and the pages that sell them."""

from pydantic import HttpUrl

from tallyport.billing.schemas import (
    BillingPlan,
    BillingPlans,
    Entitlement,
    PaidTier,
    PurchasePage,
    PurchasePlatform,
)
from tallyport.enums import AppStore
from tallyport.errors import ConflictError
from tallyport.models.accounts import Tier
from tallyport.settings.billing import BillingSettings, PlanSettings


def get_plan(settings: BillingSettings, tier: PaidTier) -> PlanSettings:
    return settings.starter if tier is PaidTier.STARTER else settings.all_inclusive


def find_product_tier(settings: BillingSettings, app_store: AppStore, product_id: str) -> Tier:
    """Return `Tier.NONE` for a product that belongs to no plan."""
    for tier in PaidTier:
        plan = get_plan(settings, tier)
        is_apple = app_store is AppStore.APPLE
        if product_id == (plan.apple_product_id if is_apple else plan.google_product_id):
            return Tier(tier)
    return Tier.NONE


def describe_plans(settings: BillingSettings) -> BillingPlans:
    return BillingPlans(
        plans=[
            BillingPlan(
                tier=tier,
                price_amount=get_plan(settings, tier).price_amount,
                currency=settings.currency,
                period_months=1,
                benefits=get_plan(settings, tier).benefits,
            )
            for tier in PaidTier
        ],
        terms_url=_format_url(settings.terms_url),
        privacy_url=_format_url(settings.privacy_url),
    )


def choose_purchase_page(
    settings: BillingSettings, entitlement: Entitlement, tier: PaidTier, platform: PurchasePlatform
) -> PurchasePage:
    """Send a subscriber to their existing subscription, so that they never pay for two."""
    subscription = entitlement.subscription
    if subscription is not None and not subscription.state.has_ended:
        return PurchasePage(url=subscription.manage_url)
    plan = get_plan(settings, tier)
    url = {
        PurchasePlatform.IOS: plan.ios_purchase_url,
        PurchasePlatform.ANDROID: plan.android_purchase_url,
        PurchasePlatform.WEB: plan.web_purchase_url,
    }[platform]
    if url is None:
        raise ConflictError("purchase_unavailable", f"tier {tier} has no {platform}_purchase_url")
    return PurchasePage(url=str(url))


def _format_url(url: HttpUrl | None) -> str | None:
    return None if url is None else str(url)
