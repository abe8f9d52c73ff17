from datetime import timedelta

import httpx
import pytest

from dev.fake_amazon.ads.state import AdActivity
from dev.fake_amazon.seller import Seller
from tests.ads.queries import YESTERDAY, fetch_connection, list_rows
from tests.fixtures.store_sync import connect_seller


@pytest.fixture
def store_id(owner, seller):
    return connect_seller(owner, seller).id


@pytest.fixture
def submit_consent(owner, store_id, advertiser, amazon_http_client):
    """Submit the consent form, and return the callback URL."""

    def submit_form(**form):
        body = {"store_id": store_id, "return_url": "tallyport://app/ads"}
        url = owner.client.post("/ads/connect", json=body).json()["authorization_url"]
        response = amazon_http_client.post(url, data={"account": advertiser.seller.id} | form)
        return response.headers["location"]

    return submit_form


def open_callback(client, url):
    return dict(httpx.URL(client.get(url, follow_redirects=False).headers["location"]).params)


def test_a_confirmed_authorization_starts_the_sync(
    owner, client, submit_consent, run_ads_sync, seller
):
    parameters = open_callback(client, submit_consent())
    assert fetch_connection(owner)["status"] is None

    owner.client.post("/ads/confirm", json=parameters)
    run_ads_sync()

    connection = fetch_connection(owner)
    assert (connection["status"], connection["marketplace_ids"]) == (
        "active",
        seller.marketplace_ids,
    )
    assert connection["last_sync_at"] is not None


def test_the_state_and_the_code_are_single_use(owner, client, submit_consent):
    url = submit_consent()
    parameters = open_callback(client, url)

    assert client.get(url, follow_redirects=False).status_code == 400
    assert owner.client.post("/ads/confirm", json=parameters).status_code == 200
    assert owner.client.post("/ads/confirm", json=parameters).status_code == 400


def test_another_account_cannot_confirm(other_owner, client, submit_consent):
    response = other_owner.client.post("/ads/confirm", json=open_callback(client, submit_consent()))

    assert response.json()["code"] == "store_confirmation_invalid"


def test_an_ads_authorization_cannot_connect_a_store(owner, client, submit_consent):
    url = submit_consent()

    assert client.get(url.replace("/ads/", "/stores/"), follow_redirects=False).status_code == 400
    assert owner.client.post("/stores/confirm", json=open_callback(client, url)).status_code == 400


def test_a_denial_returns_an_error(client, submit_consent):
    assert open_callback(client, submit_consent(decision="deny")) == {"error": "denied"}


def test_the_ads_of_another_seller_are_refused(client, submit_consent, fake_amazon):
    other_seller = fake_amazon.add_seller(Seller(id="A2OTHER"))

    assert open_callback(client, submit_consent(account=other_seller.id)) == {
        "error": "no_ad_profiles"
    }


def test_a_server_without_credentials_refuses_to_connect(owner, store_id, settings):
    settings.ads.client_id = ""

    body = {"store_id": store_id, "return_url": "tallyport://app/ads"}
    assert owner.client.post("/ads/connect", json=body).json()["code"] == "ads_not_configured"


def test_a_revocation_keeps_the_data_and_a_reconnection_catches_up(
    owner, client, submit_consent, advertiser, connect_ads, run_ads_sync, clock
):
    advertiser.activities.append(AdActivity(YESTERDAY, spend_amount=100))
    connect_ads()
    advertiser.revoke_authorization()
    run_ads_sync()
    assert fetch_connection(owner)["status"] == "revoked"
    assert owner.client.get("/stores").json()["stores"][0]["status"] == "active"
    assert list_rows(owner, "campaign")[0]["spend_amount"] == 100

    advertiser.activities.append(AdActivity(YESTERDAY + timedelta(3), spend_amount=50))
    clock.sleep(timedelta(days=5).total_seconds())
    owner.client.post("/ads/confirm", json=open_callback(client, submit_consent()))
    run_ads_sync()

    assert fetch_connection(owner)["status"] == "active"
    assert list_rows(owner, "campaign")[0]["spend_amount"] == 150


def test_disconnecting_deletes_the_data_and_stops_the_sync(
    owner, advertiser, connect_ads, run_ads_sync, fake_amazon
):
    advertiser.activities.append(AdActivity(YESTERDAY))
    store_id = connect_ads()

    owner.client.delete(f"/ads/connections/{store_id}")
    fake_amazon.request_log.clear()
    run_ads_sync()

    assert fetch_connection(owner)["status"] is None
    assert list_rows(owner, "campaign") == []
    assert not fake_amazon.request_log


def test_disconnecting_the_store_ends_the_ads_authorization(owner, connect_ads):
    owner.client.delete(f"/stores/{connect_ads()}")

    assert fetch_connection(owner)["status"] == "revoked"
