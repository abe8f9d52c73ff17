"""Connecting a store."""

from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from dev.fake_amazon.faults import Fault
from dev.fake_amazon.seller import Seller
from tallyport.models.accounts import Role
from tallyport.models.stores import Store
from tallyport.settings.amazon import AmazonSettings

RENEWAL = {
    "amazon_callback_uri": "https://sellercentral.amazon.com/apps/authorize/confirm/app",
    "amazon_state": "amazon-state",
}


def start_authorization(account, **fields):
    body = {"region": "na", "return_url": "tallyport://connect-store"} | fields
    return account.client.post("/stores/connect", json=body)


def test_confirmation_activates_the_store(owner, seller, authorize_store):
    store = authorize_store(owner).json()

    assert (store["status"], store["seller_id"]) == ("active", seller.id)
    assert store["backfill"]["completed_count"] == 0
    assert owner.client.get("/stores").json() == {"stores": [store], "can_connect": True}


def test_refresh_token_is_encrypted(owner, seller, authorize_store, database):
    authorize_store(owner)

    with database.read() as session:
        assert seller.id not in session.scalars(select(Store.encrypted_refresh_token)).one()


def test_callback_alone_creates_no_store(owner, visit_consent_page, open_callback):
    open_callback(visit_consent_page(owner))

    assert owner.client.get("/stores").json()["stores"] == []


def test_only_the_initiating_user_can_confirm(
    owner, other_owner, visit_consent_page, open_callback
):
    parameters = open_callback(visit_consent_page(owner))

    for account in (other_owner, owner.add_member(Role.OWNER)):
        response = account.client.post("/stores/confirm", json=parameters)
        assert response.json()["code"] == "store_confirmation_invalid"


def test_confirmation_code_is_single_use(owner, visit_consent_page, open_callback):
    parameters = open_callback(visit_consent_page(owner))

    responses = [owner.client.post("/stores/confirm", json=parameters) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 400]


def test_confirmation_code_expires(owner, visit_consent_page, open_callback, clock):
    parameters = open_callback(visit_consent_page(owner))
    clock.advance_by(timedelta(minutes=10))

    assert owner.client.post("/stores/confirm", json=parameters).status_code == 400


def test_state_is_single_use(owner, visit_consent_page, open_callback, client):
    callback_url = visit_consent_page(owner)
    open_callback(callback_url)

    assert client.get(callback_url, follow_redirects=False).status_code == 400


@pytest.mark.parametrize("minutes", [6, 31], ids=["authorization code", "state"])
def test_late_callback_returns_expired(owner, visit_consent_page, open_callback, clock, minutes):
    callback_url = visit_consent_page(owner)
    clock.advance_by(timedelta(minutes=minutes))

    assert open_callback(callback_url) == {"error": "expired"}


def test_refused_consent_returns_denied(owner, visit_consent_page, open_callback):
    assert open_callback(visit_consent_page(owner, decision="deny")) == {"error": "denied"}


@pytest.mark.parametrize(
    ("fault", "error"),
    [(Fault.UNAVAILABLE, "amazon_unavailable"), (Fault.FORBIDDEN, "wrong_region")],
)
def test_failure_at_amazon_returns_its_cause(
    owner, visit_consent_page, open_callback, fake_amazon, fault, error
):
    fake_amazon.faults.add_script("getMarketplaceParticipations", *[fault] * 4)

    assert open_callback(visit_consent_page(owner)) == {"error": error}


@pytest.mark.parametrize(
    ("return_url", "status_code"),
    [
        ("http://testserver/connect-store", 200),
        ("http://testserver.example.com/", 422),
        ("http://testserver@example.com/", 422),
        ("otherapp://connect-store", 422),
    ],
)
def test_return_url_must_be_configured(owner, return_url, status_code):
    assert start_authorization(owner, return_url=return_url).status_code == status_code


def test_server_without_an_application_says_so(owner, settings):
    settings.amazon = AmazonSettings()

    assert start_authorization(owner).json()["code"] == "amazon_not_configured"
    assert owner.client.get("/stores").json()["can_connect"] is False


def test_consent_page_is_the_marketplace_seller_central(owner, settings):
    settings.amazon.consent_base_url = None
    settings.amazon.is_draft_application = True

    url = httpx.URL(start_authorization(owner, region="eu").json()["authorization_url"])

    assert (url.host, url.params["version"]) == ("sellercentral-europe.amazon.com", "beta")


def test_another_seller_cannot_replace_the_store(owner, authorize_store, fake_amazon):
    authorize_store(owner)
    other_seller = fake_amazon.add_seller(Seller(id="A2OTHER"))

    assert authorize_store(owner, account=other_seller.id).json()["code"] == "store_seller_mismatch"


def test_login_uri_leads_to_the_web_app(client):
    response = client.get("/stores/login", params=RENEWAL, follow_redirects=False)

    url = httpx.URL(response.headers["location"])
    assert (url.host, url.path, dict(url.params)) == ("testserver", "/app/connect-store", RENEWAL)


def test_renewal_continues_at_the_callback_of_amazon(owner):
    url = httpx.URL(start_authorization(owner, renewal=RENEWAL).json()["authorization_url"])

    assert str(url.copy_with(query=None)) == RENEWAL["amazon_callback_uri"]
    assert set(url.params) == {"amazon_state", "state", "redirect_uri"}


def test_renewal_refuses_other_hosts(owner):
    renewal = RENEWAL | {"amazon_callback_uri": "https://amazon.com.example.com/confirm"}

    assert start_authorization(owner, renewal=renewal).status_code == 422
