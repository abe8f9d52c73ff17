"""Billing requests that several test modules make."""

from tests.factories import Account


def restore_order(account: Account, order_number: str | None):
    return account.client.post("/billing/restore", json={"order_number": order_number})


def get_entitlement(account: Account) -> dict:
    return account.client.get("/billing/entitlement").json()


def get_tier(account: Account) -> str:
    """Return the tier that the access checks enforce."""
    return account.client.get("/sync").json()["account"]["tier"]


def purchase_subscription(account: Account, store, tier: str = "starter"):
    purchase = store.create_purchase(tier)
    assert restore_order(account, purchase.order_number).status_code == 200
    return purchase
