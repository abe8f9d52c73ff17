from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from tallyport.api.dependencies import ServicesDependency
from tallyport.app_stores.interface import AppStoreUnavailableError, VerificationError
from tallyport.auth.access import Owner
from tallyport.billing.entitlement import load_entitlement
from tallyport.billing.notifications import process_notification
from tallyport.billing.plans import choose_purchase_page, describe_plans
from tallyport.billing.restore import restore_subscriptions
from tallyport.billing.schemas import (
    BillingPlans,
    Entitlement,
    PaidTier,
    PurchasePage,
    PurchasePlatform,
    RestoreRequest,
)
from tallyport.enums import AppStore
from tallyport.errors import ServiceUnavailableError

router = APIRouter(prefix="/billing", tags=["billing"])


async def read_notification_body(request: Request) -> bytes:
    return await request.body()


@contextmanager
def translate_store_errors() -> Iterator[None]:
    """Respond with 503, which makes a store deliver its notification again."""
    try:
        yield
    except (AppStoreUnavailableError, VerificationError) as error:
        raise ServiceUnavailableError("app_store_unavailable", str(error)) from error


@router.get("/plans")
def list_billing_plans(caller: Owner) -> BillingPlans:
    return describe_plans(caller.services.settings.billing)


@router.get("/entitlement")
def get_entitlement(caller: Owner) -> Entitlement:
    with caller.read() as session:
        return load_entitlement(session, caller.organization_id, caller.now)


@router.get("/purchase-page")
def get_purchase_page(tier: PaidTier, platform: PurchasePlatform, caller: Owner) -> PurchasePage:
    settings = caller.services.settings.billing
    return choose_purchase_page(settings, get_entitlement(caller), tier, platform)


@router.post("/restore")
def restore_purchases(body: RestoreRequest, caller: Owner) -> Entitlement:
    with translate_store_errors():
        restore_subscriptions(caller, body.order_number)
    return get_entitlement(caller)


@router.post("/notifications/{app_store}", include_in_schema=False)
def receive_store_notification(
    app_store: AppStore,
    body: Annotated[bytes, Depends(read_notification_body)],
    request: Request,
    services: ServicesDependency,
) -> None:
    bearer_token = request.headers.get("Authorization", "").removeprefix("Bearer ") or None
    with translate_store_errors():
        process_notification(services, app_store, body, bearer_token)
