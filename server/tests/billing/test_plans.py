import pytest
from pydantic import ValidationError

from tallyport.settings.billing import BillingSettings
from tests.billing.requests import purchase_subscription


def get_purchase_page(account, platform):
    parameters = {"tier": "all_inclusive", "platform": platform}
    return account.client.get("/billing/purchase-page", params=parameters).json()


def test_plans_come_from_the_environment(buyer, settings, monkeypatch):
    monkeypatch.setenv("BILLING_CURRENCY", "EUR")
    monkeypatch.setenv("BILLING_STARTER__PRICE_AMOUNT", "1500")
    monkeypatch.setenv("BILLING_TERMS_URL", "https://tallyport.test/terms")
    settings.billing = BillingSettings()

    body = buyer.client.get("/billing/plans").json()

    prices = [(plan["tier"], plan["price_amount"], plan["currency"]) for plan in body["plans"]]
    assert prices == [("starter", 1500, "EUR"), ("all_inclusive", 4900, "EUR")]
    assert body["terms_url"] == "https://tallyport.test/terms"


def test_store_settings_require_terms_and_privacy_urls(apple_store):
    with pytest.raises(ValidationError, match="terms_url and privacy_url"):
        BillingSettings(apple=apple_store.settings.apple)


def test_purchase_page_depends_on_the_platform(buyer, settings):
    url = "https://store.test/offer"
    settings.billing = BillingSettings(all_inclusive={"ios_purchase_url": url})

    assert get_purchase_page(buyer, "ios") == {"url": url}
    assert get_purchase_page(buyer, "android")["code"] == "purchase_unavailable"


def test_subscriber_changes_tier_in_the_store_that_bills_them(buyer, google_store):
    purchase_subscription(buyer, google_store)

    assert get_purchase_page(buyer, "ios")["url"].startswith("https://play.google.com/")
