from datetime import timedelta

import pytest

from dev.fake_app_stores.keys import SigningChain
from tallyport.billing.restore import RESTORE_LIMIT
from tallyport.models.accounts import Organization, Tier
from tests.billing.requests import get_entitlement, get_tier, purchase_subscription, restore_order


@pytest.mark.parametrize("tier", ["starter", "all_inclusive"])
def test_order_number_grants_the_tier_of_its_product(buyer, app_store, tier):
    purchase_subscription(buyer, app_store, tier)

    assert get_tier(buyer) == tier
    assert get_entitlement(buyer)["subscription"]["app_store"] == app_store.name


def test_order_number_is_trimmed_and_case_insensitive(buyer, app_store):
    purchase = app_store.create_purchase()

    assert restore_order(buyer, f" {purchase.order_number.lower()} ").json()["tier"] == "starter"


def test_restoring_the_same_order_again_does_not_extend_it(buyer, app_store, clock):
    purchase = purchase_subscription(buyer, app_store)
    entitlement = get_entitlement(buyer)
    clock.advance_by(timedelta(days=1))

    assert restore_order(buyer, purchase.order_number).json() == entitlement


def test_order_bound_to_another_organization_grants_nothing(buyer, app_store, other_owner):
    purchase = purchase_subscription(other_owner, app_store)

    response = restore_order(buyer, purchase.order_number)

    assert (response.status_code, response.json()["code"]) == (409, "purchase_already_bound")
    assert get_tier(buyer) == "none"


def test_order_carrying_another_account_id_grants_nothing(buyer, app_store, other_owner, database):
    purchase = app_store.create_purchase()
    with database.read() as session:
        organization = session.get_one(Organization, other_owner.organization_id)
    purchase.account_id = str(organization.billing_token)

    assert restore_order(buyer, purchase.order_number).status_code == 409


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"is_sandbox": True}, "purchase_not_found"),
        ({"product_id": "another.product"}, "purchase_not_found"),
        ({"state": "expired"}, "purchase_inactive"),
        ({"state": "refunded"}, "purchase_inactive"),
        ({"state": "on_hold"}, "purchase_inactive"),
    ],
)
def test_unpaid_purchase_grants_nothing(buyer, app_store, changes, expected_code):
    purchase = app_store.create_purchase()
    vars(purchase).update(changes)

    assert restore_order(buyer, purchase.order_number).json()["code"] == expected_code
    assert get_tier(buyer) == "none"
    assert not purchase.is_acknowledged


@pytest.mark.parametrize("order_number", ["MT99999999", "GPA.0000-0000-0000-00000"])
def test_unknown_order_is_not_found(buyer, fake_app_stores, order_number):
    assert restore_order(buyer, order_number).json()["code"] == "purchase_not_found"


def test_order_is_not_found_without_store_settings(buyer):
    assert restore_order(buyer, "MT99999999").json()["code"] == "purchase_not_found"


@pytest.mark.parametrize("order_number", ["", "../orders", "MT1?x=1", "M" * 100])
def test_malformed_order_number_is_rejected(buyer, order_number):
    assert restore_order(buyer, order_number).status_code == 422


def test_client_cannot_send_a_tier(buyer):
    for method, path in [
        ("POST", "/billing/restore"),
        ("PUT", "/organization"),
        ("PUT", "/account"),
    ]:
        response = buyer.client.request(method, path, json={"name": "A", "tier": "all_inclusive"})
        assert response.status_code == 422
    assert buyer.client.post("/dev/billing/purchase", json={"tier": "starter"}).status_code == 404
    assert get_tier(buyer) == "none"


def test_apple_response_with_an_untrusted_signature_grants_nothing(buyer, apple_store):
    purchase = apple_store.create_purchase()
    apple_store.fake.signing_chain = SigningChain()

    assert restore_order(buyer, purchase.order_number).status_code == 503
    assert get_tier(buyer) == "none"


def test_sandbox_purchase_is_accepted_when_configured(buyer, google_store):
    google_store.settings.accept_sandbox_purchases = True
    purchase = google_store.create_purchase()
    purchase.is_sandbox = True

    assert restore_order(buyer, purchase.order_number).json()["tier"] == "starter"


def test_google_purchase_is_acknowledged_once_bound(buyer, google_store):
    assert purchase_subscription(buyer, google_store).is_acknowledged


def test_restore_without_order_number_refreshes_bound_subscriptions(buyer, app_store):
    purchase_subscription(buyer, app_store).product_id = app_store.get_product_id("all_inclusive")

    assert restore_order(buyer, None).json()["tier"] == "all_inclusive"


def test_store_outage_is_reported_and_keeps_the_tier(buyer, app_store):
    purchase_subscription(buyer, app_store)
    app_store.fake.is_available = False

    assert restore_order(buyer, None).json()["code"] == "app_store_unavailable"
    assert get_tier(buyer) == "starter"


def test_restore_attempts_are_rate_limited_per_organization(buyer, account_factory, clock):
    for _ in range(RESTORE_LIMIT.max_count):
        restore_order(buyer, "MT99999999")

    assert restore_order(buyer, None).status_code == 429
    assert restore_order(account_factory(Tier.NONE), None).status_code == 200
    clock.advance_by(RESTORE_LIMIT.window)
    assert restore_order(buyer, None).status_code == 200
