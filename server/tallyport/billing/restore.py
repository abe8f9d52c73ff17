"""Restoring purchases: refreshing bound subscriptions, and binding one by its order number."""

from datetime import timedelta

from sqlalchemy import select

from tallyport.auth.access import Caller
from tallyport.billing.binding import get_purchased_tier
from tallyport.billing.verification import accept_subscription, refresh_subscription
from tallyport.enums import AppStore, SubscriptionState
from tallyport.errors import InvalidFieldError
from tallyport.models.accounts import Tier
from tallyport.models.billing import Subscription
from tallyport.organizations.rate_limits import RateLimit, consume_rate_limit

GOOGLE_ORDER_PREFIX = "GPA."
RESTORE_LIMIT = RateLimit("too_many_restore_attempts", 20, timedelta(hours=1))


def restore_subscriptions(caller: Caller, order_number: str | None) -> None:
    with caller.write_unversioned() as session:
        consume_rate_limit(session, caller.organization_id, RESTORE_LIMIT, caller.now)
    if order_number is None:
        _refresh_bound_subscriptions(caller)
    else:
        _bind_order(caller, order_number)


def _refresh_bound_subscriptions(caller: Caller) -> None:
    with caller.read() as session:
        subscriptions = session.scalars(
            select(Subscription).where(
                Subscription.organization_id == caller.organization_id,
                Subscription.state != SubscriptionState.REPLACED,
                Subscription.app_store.in_(caller.services.app_stores),
            )
        ).all()
    for subscription in subscriptions:
        refresh_subscription(caller.services, subscription.app_store, subscription.external_id)


def _bind_order(caller: Caller, order_number: str) -> None:
    services = caller.services
    app_store = AppStore.GOOGLE if order_number.startswith(GOOGLE_ORDER_PREFIX) else AppStore.APPLE
    client = services.app_stores.get(app_store)
    fetched = map(client.fetch_subscription, client.look_up_order(order_number)) if client else []
    paid = [
        item for item in fetched if item and get_purchased_tier(services, item) is not Tier.NONE
    ]
    if not paid:
        raise InvalidFieldError(
            "order_number", "purchase_not_found", f"{app_store} has no paid plan in this order"
        )
    active = [
        item
        for item in paid
        if item.state.grants_access and item.expires_at and item.expires_at > caller.now
    ]
    if not active:
        raise InvalidFieldError(
            "order_number", "purchase_inactive", f"subscription state is {paid[0].state}"
        )
    for subscription in active:
        accept_subscription(services, caller.organization_id, subscription, caller.now)
