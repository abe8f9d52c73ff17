from dataclasses import replace
from datetime import UTC, datetime

import jwt
import pytest

from dev.fake_app_stores.keys import SigningChain, create_ec_key, create_rsa_key
from dev.fake_app_stores.purchases import NotificationRequest
from tallyport.app_stores.apple import RenewalInfo
from tallyport.app_stores.apple_signatures import AppleSignatureVerifier
from tallyport.app_stores.interface import VerificationError
from tallyport.models.accounts import Organization
from tests.billing.requests import get_tier, purchase_subscription

PAST = datetime(2020, 1, 1, tzinfo=UTC)


@pytest.fixture
def account_id(buyer, database):
    with database.read() as session:
        return str(session.get_one(Organization, buyer.organization_id).billing_token)


def create_bindable_purchase(store, account_id):
    purchase = store.create_purchase()
    purchase.account_id = account_id
    return purchase


def test_replayed_notification_does_not_undo_a_refund(buyer, app_store):
    purchase = purchase_subscription(buyer, app_store)
    processed, intercepted = (app_store.fake.create_notification(purchase) for _ in range(2))
    app_store.post_notification(processed)
    purchase.state = "refunded"
    app_store.notify_server(purchase)

    assert [app_store.post_notification(item) for item in (processed, intercepted)] == [200, 200]
    assert get_tier(buyer) == "none"


def test_repeated_notification_does_not_query_the_store(buyer, app_store):
    notification = app_store.fake.create_notification(purchase_subscription(buyer, app_store))
    app_store.post_notification(notification)
    app_store.fake.is_available = False

    assert app_store.post_notification(notification) == 200


def test_notification_during_an_outage_succeeds_on_redelivery(buyer, app_store, account_id):
    notification = app_store.fake.create_notification(
        create_bindable_purchase(app_store, account_id)
    )
    app_store.fake.is_available = False
    assert app_store.post_notification(notification) == 503

    app_store.fake.is_available = True
    assert app_store.post_notification(notification) == 200
    assert get_tier(buyer) == "starter"


def test_sandbox_notification_grants_nothing(buyer, app_store, account_id):
    purchase = create_bindable_purchase(app_store, account_id)
    purchase.is_sandbox = True

    assert app_store.notify_server(purchase) == 200
    assert get_tier(buyer) == "none"


def test_notification_without_an_organization_is_ignored(buyer, app_store):
    purchase = app_store.create_purchase()

    assert app_store.notify_server(purchase) == 200
    assert get_tier(buyer) == "none"
    assert not purchase.is_acknowledged


@pytest.mark.parametrize("body", [{}, {"signedPayload": "a.b.c"}, {"message": 1}])
def test_malformed_notification_is_rejected(app_store, body):
    assert app_store.post_notification(NotificationRequest(body)) == 401


def test_oversized_notification_is_rejected(app_store):
    assert app_store.post_notification(NotificationRequest({"data": "x" * 2_000_000})) == 413


def test_notification_is_rejected_without_store_settings(client):
    assert client.post("/billing/notifications/app_store", json={}).status_code == 401


@pytest.mark.parametrize("forgery", ["untrusted_root", "wrong_leaf_key", "other_app"])
def test_forged_apple_notification_grants_nothing(buyer, apple_store, account_id, forgery):
    if forgery == "untrusted_root":
        apple_store.fake.signing_chain = SigningChain()
    elif forgery == "wrong_leaf_key":
        apple_store.fake.signing_chain.leaf_key = create_ec_key()
    else:
        apple_store.fake.bundle_id = "another.app"

    assert apple_store.notify_server(create_bindable_purchase(apple_store, account_id)) == 401
    assert get_tier(buyer) == "none"


def test_apple_notification_for_another_apple_id_is_rejected(apple_store):
    apple_store.settings.apple.app_apple_id += 1

    assert apple_store.notify_server(apple_store.create_purchase()) == 401


@pytest.mark.parametrize(
    "options", [{"leaf_oid": None}, {"intermediate_oid": None}, {"valid_until": PAST}]
)
def test_trusted_root_does_not_excuse_an_invalid_certificate(clock, options):
    chain = SigningChain(**options)

    with pytest.raises(VerificationError):
        AppleSignatureVerifier([chain.root], clock).decode_payload(
            chain.sign_payload({}), RenewalInfo
        )


def test_unsigned_apple_payload_is_rejected(clock):
    chain = SigningChain()
    unsigned = jwt.encode({}, None, "none", headers={"x5c": chain.encoded_certificates})

    with pytest.raises(VerificationError):
        AppleSignatureVerifier([chain.root], clock).decode_payload(unsigned, RenewalInfo)


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-audience"},
        {"iss": "https://issuer.test"},
        {"email": "other@tallyport.test"},
        {"email_verified": False},
        {"exp": PAST},
    ],
)
def test_google_push_token_with_wrong_claims_grants_nothing(
    buyer, google_store, account_id, claims
):
    request = google_store.fake.create_notification(
        create_bindable_purchase(google_store, account_id)
    )
    headers = {"Authorization": f"Bearer {google_store.fake.sign_push_token(**claims)}"}

    assert google_store.post_notification(replace(request, headers=headers)) == 401
    assert get_tier(buyer) == "none"


def test_google_push_token_signed_with_another_key_is_rejected(google_store):
    google_store.fake.push_key = create_rsa_key()

    assert google_store.notify_server(google_store.create_purchase()) == 401
