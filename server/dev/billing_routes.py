"""The routes that simulate a purchase in an app store."""

from datetime import timedelta

from fastapi import APIRouter
from pydantic import BaseModel

from dev.context import DevContextDependency
from tallyport.app_stores.interface import StoreSubscription
from tallyport.auth.access import Owner
from tallyport.billing.binding import save_subscription
from tallyport.billing.plans import get_plan
from tallyport.billing.router import get_entitlement
from tallyport.billing.schemas import Entitlement, PaidTier
from tallyport.enums import AppStore, SubscriptionState

router = APIRouter(include_in_schema=False)


class SimulatedPurchase(BaseModel):
    tier: PaidTier
    state: SubscriptionState = SubscriptionState.ACTIVE
    auto_renews: bool = True


@router.post("/dev/billing/purchase")
def simulate_purchase(body: SimulatedPurchase, caller: Owner) -> Entitlement:
    subscription = StoreSubscription(
        app_store=AppStore.APPLE,
        external_id=f"simulated-{caller.organization_id}",
        product_id=get_plan(caller.services.settings.billing, body.tier).apple_product_id,
        state=body.state,
        expires_at=caller.now + timedelta(days=30 if body.state.grants_access else -1),
        auto_renews=body.auto_renews,
        is_sandbox=False,
    )
    save_subscription(caller.services, caller.organization_id, subscription, caller.now)
    return get_entitlement(caller)


class ReceiptRequest(BaseModel):
    tier: PaidTier


@router.post("/dev/billing/receipts")
def create_receipt(body: ReceiptRequest, context: DevContextDependency) -> dict[str, str]:
    """Make a purchase in the fake App Store that no organization is bound to yet."""
    product_id = get_plan(context.services.settings.billing, body.tier).apple_product_id
    purchase = context.fakes.app_stores.apple.create_purchase(product_id)
    return {"order_number": purchase.order_number}
