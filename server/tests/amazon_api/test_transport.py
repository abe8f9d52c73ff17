"""Tokens, rate limits, retries, encoding, paging and downloads."""

import io
from datetime import timedelta

import pytest

from dev.fake_amazon.faults import Fault, ScriptedResponse
from dev.fake_amazon.records import US
from dev.fake_amazon.state import ReportDocument
from tallyport.amazon import errors
from tallyport.amazon.fba_inventory import fetch_fba_inventory
from tallyport.amazon.listings import fetch_listings_item
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.report_requests import create_report, download_document, fetch_report
from tallyport.amazon.responses import CamelCaseModel
from tallyport.amazon.sellers import fetch_participations

PARTICIPATIONS = "getMarketplaceParticipations"
INVENTORY = "getInventorySummaries"
LISTINGS_REPORT = "GET_MERCHANT_LISTINGS_ALL_DATA"


def build_error(status_code, code, details=""):
    entry = {"code": code, "message": "Refused.", "details": details}
    return ScriptedResponse({"errors": [entry]}, status_code)


def build_inventory_page(next_token):
    summary = {"sellerSku": "OLD", "inventoryDetails": {"fulfillableQuantity": 1}}
    return ScriptedResponse(
        {"payload": {"inventorySummaries": [summary]}, "pagination": {"nextToken": next_token}}
    )


def test_participations_omit_undocumented_marketplaces(seller_client):
    assert [entry.marketplace_id for entry in fetch_participations(seller_client)] == [US]


def test_access_token_is_reused_until_it_expires(seller_client, fake_amazon, clock):
    for minutes in (0, 30, 30):
        clock.advance_by(timedelta(minutes=minutes))
        fetch_participations(seller_client)

    assert len(fake_amazon.get_requests("createToken")) == 2
    assert len(fake_amazon.get_requests(PARTICIPATIONS)) == 3


def test_refused_access_token_is_refreshed_once(seller_client, fake_amazon):
    fetch_participations(seller_client)
    fake_amazon.access_tokens.clear()

    fetch_participations(seller_client)

    statuses = [request.status_code for request in fake_amazon.get_requests(PARTICIPATIONS)]
    assert statuses == [200, 403, 200]


def test_expired_client_secret_is_not_a_revocation(seller_client, fake_amazon):
    error = build_error(403, "Unauthorized", "The LWA secret token you provided has expired.")
    fake_amazon.faults.add_script(PARTICIPATIONS, error, error)

    with pytest.raises(errors.InvalidClientError):
        fetch_participations(seller_client)


def test_short_wait_sleeps_instead_of_being_throttled(seller_client, fake_amazon):
    for _ in range(6):
        fetch_fba_inventory(seller_client, US)

    assert [request.status_code for request in fake_amazon.get_requests(INVENTORY)] == [200] * 6


def test_long_wait_raises_with_a_retry_time_that_succeeds(seller_client, fake_amazon, clock):
    for _ in range(15):
        fetch_participations(seller_client)

    with pytest.raises(errors.RateLimitError) as raised:
        fetch_participations(seller_client)
    clock.advance_to(raised.value.retry_at)
    fetch_participations(seller_client)

    assert {request.status_code for request in fake_amazon.get_requests(PARTICIPATIONS)} == {200}


@pytest.mark.parametrize("fault", [Fault.THROTTLED, Fault.SERVER_ERROR, Fault.TIMEOUT])
def test_transient_failure_is_retried(seller_client, seller, fake_amazon, fault):
    seller.add_listing("A", available_quantity=3)
    fake_amazon.faults.add_script(INVENTORY, fault, fault)

    assert len(fetch_fba_inventory(seller_client, US)) == 1


def test_retries_are_bounded(seller_client, fake_amazon):
    fake_amazon.faults.add_script(INVENTORY, *[Fault.SERVER_ERROR] * 10)

    with pytest.raises(errors.UnavailableError):
        fetch_fba_inventory(seller_client, US)

    assert len(fake_amazon.get_requests(INVENTORY)) == 4


def test_unrepeatable_operation_is_not_resent_after_a_timeout(seller_client, fake_amazon):
    operation = Operation(PARTICIPATIONS, 1, 5, is_repeatable=False)
    fake_amazon.faults.add_script(PARTICIPATIONS, Fault.LOST_RESPONSE)

    with pytest.raises(errors.UnavailableError):
        seller_client.call_operation(
            operation, "GET", "/sellers/v1/marketplaceParticipations", CamelCaseModel
        )

    assert len(fake_amazon.get_requests(PARTICIPATIONS)) == 1


@pytest.mark.parametrize("step", [Fault.TRUNCATED, ScriptedResponse({"payload": {}})])
def test_malformed_body_is_a_typed_error(seller_client, fake_amazon, step):
    fake_amazon.faults.add_script(INVENTORY, *[step] * 4)

    with pytest.raises(errors.AmazonError):
        fetch_fba_inventory(seller_client, US)


def test_reserved_characters_in_a_sku_are_encoded_once(seller_client, seller, fake_amazon):
    seller.add_listing("KIT/2 A+B,C", 950)

    item = fetch_listings_item(seller_client, US, "KIT/2 A+B,C")

    assert item.price_amount == 950
    assert "/KIT%2F2%20A%2BB%2CC" in fake_amazon.get_requests("getListingsItem")[0].raw_path


def test_expired_page_token_restarts_the_listing(seller_client, seller, fake_amazon):
    seller.add_listing("A", available_quantity=3)
    fake_amazon.faults.add_script(
        INVENTORY,
        build_inventory_page("ab+c/d=="),
        Fault.THROTTLED,
        build_error(400, "InvalidInput"),
    )

    assert [level.sku for level in fetch_fba_inventory(seller_client, US)] == ["A"]
    assert fake_amazon.get_requests(INVENTORY)[1].query["nextToken"] == "ab+c/d=="


def test_listing_restarts_are_bounded(seller_client, fake_amazon):
    fake_amazon.faults.add_script(
        INVENTORY, *[build_inventory_page("T"), build_error(400, "InvalidInput")] * 3
    )

    with pytest.raises(errors.RequestRejectedError):
        fetch_fba_inventory(seller_client, US)


def test_repeating_pages_end_with_an_error(seller_client, fake_amazon):
    fake_amazon.faults.add_script(INVENTORY, *[build_inventory_page(f"T{n}") for n in range(60)])

    with pytest.raises(errors.InvalidResponseError):
        fetch_fba_inventory(seller_client, US)


@pytest.mark.parametrize("is_compressed", [True, False])
def test_truncated_download_is_repeated(seller_client, fake_amazon, is_compressed):
    content = b"seller-sku\tprice\n" + b"MUG-1\t9.50\n" * 100
    fake_amazon.report_delay = timedelta()
    fake_amazon.add_report_script(LISTINGS_REPORT, ReportDocument(content, "Cp1252", is_compressed))
    fake_amazon.faults.add_script("downloadReport", Fault.TRUNCATED)
    report = fetch_report(seller_client, create_report(seller_client, LISTINGS_REPORT, [US]))
    output_file = io.BytesIO()

    charset = download_document(seller_client, report.report_document_id, output_file)

    assert (output_file.read(), charset) == (content, "cp1252")
