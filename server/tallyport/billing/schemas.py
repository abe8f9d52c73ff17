from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, StringConstraints

from tallyport.api.fields import RequestModel
from tallyport.enums import AppStore, SubscriptionState
from tallyport.models.accounts import Tier

OrderNumber = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z0-9][A-Za-z0-9.\-]{4,63}$")
]


class PaidTier(StrEnum):
    STARTER = Tier.STARTER.value
    ALL_INCLUSIVE = Tier.ALL_INCLUSIVE.value


class PurchasePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class SubscriptionSummary(BaseModel):
    app_store: AppStore
    tier: Tier
    state: SubscriptionState
    expires_at: datetime | None
    auto_renews: bool
    manage_url: str


class Entitlement(BaseModel):
    """`tier` is in force now: the higher of `granted_tier` and the subscription's tier."""

    tier: Tier
    granted_tier: Tier
    subscription: SubscriptionSummary | None


class BillingPlan(BaseModel):
    tier: PaidTier
    price_amount: int
    currency: str
    period_months: int
    benefits: list[str]


class BillingPlans(BaseModel):
    plans: list[BillingPlan]
    terms_url: str | None
    privacy_url: str | None


class PurchasePage(BaseModel):
    url: str


class RestoreRequest(RequestModel):
    order_number: OrderNumber | None = None
