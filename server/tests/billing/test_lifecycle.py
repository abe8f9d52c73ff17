from datetime import timedelta

from tallyport.billing.verification import VERIFY_SUBSCRIPTIONS_JOB
from tallyport.models.accounts import Organization, Tier
from tests.billing.requests import get_entitlement, get_tier, purchase_subscription, restore_order

MONTH = timedelta(days=30)
DAY = timedelta(days=1)


def run_verification(worker):
    worker.runner.schedule_periodic_jobs()
    assert worker.runner.run_next_job([VERIFY_SUBSCRIPTIONS_JOB.name], should_raise=True)


def test_renewal_extends_access(buyer, app_store, clock):
    purchase = purchase_subscription(buyer, app_store)
    purchase.expires_at += MONTH

    assert app_store.notify_server(purchase) == 200
    clock.advance_by(MONTH + DAY)

    assert get_tier(buyer) == "starter"


def test_canceled_subscription_lasts_until_its_expiry(buyer, app_store, clock):
    purchase = purchase_subscription(buyer, app_store)
    purchase.auto_renews = False
    app_store.notify_server(purchase)

    clock.advance_by(MONTH - timedelta(seconds=1))
    assert get_tier(buyer) == "starter"
    clock.advance_by(timedelta(seconds=1))
    assert get_tier(buyer) == "none"
    assert get_entitlement(buyer)["subscription"]["state"] == "expired"


def test_grace_period_keeps_access_until_it_ends(buyer, app_store, clock):
    purchase = purchase_subscription(buyer, app_store)
    clock.advance_by(MONTH + DAY)
    purchase.state = "grace_period"
    purchase.grace_expires_at = clock.get_time() + DAY
    app_store.notify_server(purchase)

    assert get_tier(buyer) == "starter"
    assert get_entitlement(buyer)["subscription"]["state"] == "grace_period"
    clock.advance_by(DAY)
    assert get_tier(buyer) == "none"


def test_hold_suspends_access_until_the_payment_recovers(buyer, app_store):
    purchase = purchase_subscription(buyer, app_store)
    purchase.state = "on_hold"
    app_store.notify_server(purchase)
    assert get_tier(buyer) == "none"

    purchase.state = "active"
    app_store.notify_server(purchase)
    assert get_tier(buyer) == "starter"


def test_refund_ends_access_at_once(buyer, app_store):
    purchase = purchase_subscription(buyer, app_store)
    purchase.state = "refunded"

    app_store.notify_server(purchase)

    assert get_tier(buyer) == "none"


def test_refund_keeps_a_granted_tier(account_factory, app_store):
    account = account_factory(Tier.STARTER)
    purchase = purchase_subscription(account, app_store, "all_inclusive")
    assert get_tier(account) == "all_inclusive"
    purchase.state = "refunded"

    app_store.notify_server(purchase)

    assert get_tier(account) == "starter"


def test_lower_subscription_applies_after_the_higher_one_ends(buyer, apple_store, google_store):
    higher_purchase = purchase_subscription(buyer, apple_store, "all_inclusive")
    purchase_subscription(buyer, google_store, "starter")
    assert get_tier(buyer) == "all_inclusive"
    higher_purchase.state = "expired"

    apple_store.notify_server(higher_purchase)

    assert get_tier(buyer) == "starter"


def test_google_replacement_retires_the_linked_token(buyer, google_store):
    old_purchase = purchase_subscription(buyer, google_store, "all_inclusive")
    new_purchase = google_store.create_purchase("starter")
    new_purchase.linked_external_id = old_purchase.external_id

    google_store.notify_server(new_purchase)
    google_store.notify_server(old_purchase)

    assert get_tier(buyer) == "starter"
    assert new_purchase.is_acknowledged


def test_replaced_google_token_cannot_be_claimed(buyer, other_owner, google_store):
    old_purchase, new_purchase = google_store.create_purchase(), google_store.create_purchase()
    new_purchase.linked_external_id = old_purchase.external_id
    restore_order(other_owner, new_purchase.order_number)

    assert restore_order(buyer, old_purchase.order_number).status_code == 409


def test_notification_binds_a_purchase_by_its_account_id(buyer, app_store, database):
    purchase = app_store.create_purchase()
    with database.read() as session:
        purchase.account_id = str(
            session.get_one(Organization, buyer.organization_id).billing_token
        )

    app_store.notify_server(purchase)

    assert get_tier(buyer) == "starter"


def test_verification_finds_a_renewal_without_a_notification(buyer, app_store, clock, worker):
    purchase_subscription(buyer, app_store).expires_at += MONTH
    clock.advance_by(MONTH)

    run_verification(worker)
    clock.advance_by(DAY)

    assert get_tier(buyer) == "starter"


def test_verification_finds_a_refund_within_a_day(buyer, app_store, clock, worker):
    purchase_subscription(buyer, app_store).state = "refunded"
    clock.advance_by(DAY)

    run_verification(worker)

    assert get_tier(buyer) == "none"


def test_verification_retries_after_an_outage(buyer, app_store, clock, worker):
    purchase_subscription(buyer, app_store).state = "refunded"
    app_store.fake.is_available = False
    clock.advance_by(DAY)
    run_verification(worker)
    assert get_tier(buyer) == "starter"

    app_store.fake.is_available = True
    clock.advance_by(timedelta(minutes=15))
    run_verification(worker)

    assert get_tier(buyer) == "none"
