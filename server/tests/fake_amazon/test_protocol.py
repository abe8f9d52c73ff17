"""The fake enforces the rules that the production client must keep to."""

from datetime import timedelta

import httpx
import pytest

from dev.fake_amazon.faults import Fault
from dev.fake_amazon.records import US
from dev.fake_amazon.seller import Seller
from dev.fake_amazon.state import APPLICATION_ID, CLIENT_ID, CLIENT_SECRET, FakeAmazon

PARTICIPATIONS_PATH = "/sellers/v1/marketplaceParticipations"
INVENTORY_PATH = "/fba/inventory/v1/summaries"
INVENTORY_QUERY = {"granularityType": "Marketplace", "granularityId": US, "marketplaceIds": US}


def test_authorization_code_is_single_use(amazon_http_client: httpx.Client, seller: Seller) -> None:
    redirect_uri = "http://127.0.0.1/callback"
    consent = amazon_http_client.post(
        "/apps/authorize/consent",
        params={"application_id": APPLICATION_ID, "state": "s", "redirect_uri": redirect_uri},
    )
    form = {
        "grant_type": "authorization_code",
        "code": httpx.URL(consent.headers["location"]).params["spapi_oauth_code"],
        "redirect_uri": redirect_uri,
        "client_id": CLIENT_ID,
        "client_secret": CLIENT_SECRET,
    }

    first, second = (amazon_http_client.post("/auth/o2/token", data=form) for _ in range(2))

    assert first.json()["refresh_token"] == seller.refresh_token
    assert second.json()["error"] == "invalid_grant"


def test_revocation_invalidates_access_tokens(
    seller_http_client: httpx.Client, generated_seller: Seller
) -> None:
    generated_seller.revoke_authorization()

    assert seller_http_client.get(PARTICIPATIONS_PATH).status_code == 403


def test_token_bucket_throttles_after_its_burst_and_refills(
    seller_http_client: httpx.Client, fake_amazon: FakeAmazon
) -> None:
    status_codes = [seller_http_client.get(PARTICIPATIONS_PATH).status_code for _ in range(16)]
    fake_amazon.clock.sleep(63)

    assert status_codes == [200] * 15 + [429]
    assert seller_http_client.get(PARTICIPATIONS_PATH).status_code == 200


def test_page_token_repeats_its_page_until_it_expires(
    seller_http_client: httpx.Client, fake_amazon: FakeAmazon
) -> None:
    fake_amazon.max_page_size = 2
    fake_amazon.enforces_rate_limits = False
    first_page = seller_http_client.get(INVENTORY_PATH, params=INVENTORY_QUERY).json()
    query = INVENTORY_QUERY | first_page["pagination"]

    second_page = seller_http_client.get(INVENTORY_PATH, params=query).json()
    assert second_page["payload"] != first_page["payload"]
    assert seller_http_client.get(INVENTORY_PATH, params=query).json() == second_page

    fake_amazon.clock.sleep(31)
    assert seller_http_client.get(INVENTORY_PATH, params=query).status_code == 400


def test_report_is_done_after_the_report_delay(
    seller_http_client: httpx.Client, fake_amazon: FakeAmazon
) -> None:
    fake_amazon.report_delay = timedelta(minutes=2)
    body = {"reportType": "GET_MERCHANT_LISTINGS_ALL_DATA", "marketplaceIds": [US]}
    report_id = seller_http_client.post("/reports/2021-06-30/reports", json=body).json()["reportId"]

    statuses = []
    for _ in range(3):
        report = seller_http_client.get(f"/reports/2021-06-30/reports/{report_id}").json()
        statuses.append(report["processingStatus"])
        fake_amazon.clock.sleep(60)

    assert statuses == ["IN_QUEUE", "IN_PROGRESS", "DONE"]


@pytest.mark.parametrize(
    ("fault", "expected_error"),
    [
        (Fault.TIMEOUT, httpx.ReadTimeout),
        (Fault.LOST_RESPONSE, httpx.ReadTimeout),
        (Fault.TRUNCATED, httpx.RemoteProtocolError),
    ],
)
def test_scripted_fault_fails_one_request(
    seller_http_client: httpx.Client,
    fake_amazon: FakeAmazon,
    fault: Fault,
    expected_error: type[Exception],
) -> None:
    fake_amazon.faults.add_script("getMarketplaceParticipations", fault)

    with pytest.raises(expected_error):
        seller_http_client.get(PARTICIPATIONS_PATH)
    assert seller_http_client.get(PARTICIPATIONS_PATH).status_code == 200


def test_random_faults_repeat_for_a_seed(fake_amazon: FakeAmazon) -> None:
    runs = []
    for _ in range(2):
        fake_amazon.faults.set_failure_rate(0.3, seed=7)
        runs.append([fake_amazon.faults.take_step("searchOrders") for _ in range(500)])

    assert runs[0] == runs[1]
    assert runs[0].count(None) == pytest.approx(350, abs=30)
