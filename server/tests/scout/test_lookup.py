from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dev.fake_amazon.faults import Fault
from dev.fake_amazon.records import CatalogItem, Offer, OrderLine
from tallyport.amazon.rate_limiter import RateLimiter
from tests.factories import CANADA, UK, US
from tests.scout.scout_requests import (
    LUNCH_BAG_ASIN,
    LUNCH_BAG_UPC,
    fetch_remaining_scan_count,
    fetch_result,
    list_items,
    look_up,
)

ASINS = [f"B0SCOUT00{number}" for number in range(1, 7)]
AMBIGUOUS_UPC = "071234000050"


def test_a_single_match_has_price_fees_and_a_first_price_point(connected_owner):
    result = fetch_result(connected_owner, LUNCH_BAG_UPC)

    product = result["product"]
    assert (product["title"], product["price"]) == ("Insulated lunch bag", 2499)
    assert (product["fba_fee"], product["fbm_fee"]) == (775, 375)
    assert result["price_points"] == [{"date": "2026-07-15", "price": 2499}]
    assert result["assumptions"]["tax_basis_points"] == 0


def test_the_price_is_the_buy_box_with_shipping(connected_owner, seller):
    winner = Offer(2000, shipping_amount=300, is_buy_box_winner=True)
    seller.catalog[LUNCH_BAG_ASIN].offers[US.id] = [Offer(1500, seller_id="A2OTHER"), winner]
    assert fetch_result(connected_owner)["product"]["price"] == 2300


def test_a_product_without_offers_has_no_price(connected_owner):
    result = fetch_result(connected_owner, "012345678905")
    assert (result["product"]["price"], result["price_points"]) == (None, [])


def test_a_failed_fee_estimate_is_unknown_until_a_retry(connected_owner, fake_amazon):
    fake_amazon.faults.add_script("getMyFeesEstimates", *[Fault.UNAVAILABLE] * 4)
    assert fetch_result(connected_owner)["product"]["fba_fee"] is None
    assert fetch_result(connected_owner)["product"]["fba_fee"] == 775


def test_eight_typed_digits_match_both_symbologies(connected_owner, seller):
    seller.catalog["B0EAN80001"] = CatalogItem("B0EAN80001", "Mints", barcode="07123450")
    body = look_up(connected_owner, "07123450").json()
    assert body["result"] is None
    assert [match["asin"] for match in body["matches"]] == [*ASINS[1:3], "B0EAN80001"]


def test_the_sellers_own_stock_and_sales_are_included(owner, seller, sync_seller, clock):
    seller.add_listing("MUG-1", 2000, barcode=LUNCH_BAG_UPC, available_quantity=30)
    seller.add_order(clock.get_time() - timedelta(days=2), [OrderLine("MUG-1", 3, 6000)])
    sync_seller()

    [own_product] = fetch_result(owner, LUNCH_BAG_UPC)["own_products"]
    assert (own_product["available"], own_product["unit_count"]) == (30, 3)


def test_vat_is_the_standard_rate_until_the_member_sets_one(owner, seller, sync_seller):
    seller.marketplace_ids = [UK.id]
    seller.add_listing("MUG-1", 2400, barcode=LUNCH_BAG_UPC, marketplace_id=UK.id)
    sync_seller(minutes=1)
    assert fetch_result(owner, LUNCH_BAG_UPC)["assumptions"]["tax_basis_points"] == 2000

    body = {"target_return_percent": 50, "tax_basis_points": 0}
    owner.client.put(f"/scout/assumptions/{UK.id}", json=body)
    assert fetch_result(owner, LUNCH_BAG_UPC)["assumptions"] == {**body, "prices_include_tax": True}


def test_a_marketplace_without_a_connection_is_refused(connected_owner):
    response = look_up(connected_owner, LUNCH_BAG_UPC, marketplace_id=CANADA.id)
    assert (response.status_code, response.json()["code"]) == (409, "scout_needs_amazon")


def test_a_revocation_during_a_lookup_marks_the_store(connected_owner, seller):
    seller.revoke_authorization()
    assert look_up(connected_owner, LUNCH_BAG_UPC).json()["code"] == "scout_needs_amazon"
    assert connected_owner.client.get("/stores").json()["stores"][0]["status"] == "revoked"


def test_an_unknown_code_is_404_and_free(free_owner):
    assert look_up(free_owner, "96385074").status_code == 404
    assert fetch_remaining_scan_count(free_owner) == 5


@pytest.mark.parametrize(
    ("fault", "expected_status"), [(Fault.THROTTLED, 429), (Fault.UNAVAILABLE, 503)]
)
def test_a_failure_at_amazon_is_free_and_retryable(free_owner, fake_amazon, fault, expected_status):
    fake_amazon.faults.add_script("getItemOffers", *[fault] * 4)
    assert look_up(free_owner, LUNCH_BAG_UPC).status_code == expected_status
    assert (fetch_remaining_scan_count(free_owner), list_items(free_owner, False)) == (5, [])
    assert look_up(free_owner, LUNCH_BAG_UPC).status_code == 200


def test_a_repeat_is_free_in_every_spelling(free_owner, fake_amazon):
    for code in (LUNCH_BAG_UPC, f"0{LUNCH_BAG_UPC}", LUNCH_BAG_ASIN):
        fetch_result(free_owner, code)
    assert fetch_remaining_scan_count(free_owner) == 4
    assert len(fake_amazon.get_requests("getItemOffers")) == 1


def test_choosing_among_several_matches_uses_one_scan(free_owner):
    for match in look_up(free_owner, AMBIGUOUS_UPC).json()["matches"]:
        fetch_result(free_owner, match["asin"])
    assert fetch_remaining_scan_count(free_owner) == 4


def test_the_sixth_product_waits_for_the_marketplaces_next_day(free_owner, clock):
    assert [look_up(free_owner, asin).status_code for asin in ASINS] == [200] * 5 + [402]
    assert look_up(free_owner, ASINS[0]).status_code == 200

    next_day_start = US.get_day_start(US.get_local_date(clock.get_time()) + timedelta(days=1))
    clock.advance_to(next_day_start - timedelta(minutes=1))
    assert look_up(free_owner, ASINS[5]).json()["code"] == "scan_limit_reached"
    clock.advance_to(next_day_start)
    assert look_up(free_owner, ASINS[5]).status_code == 200


def test_a_paid_tier_has_no_limit(connected_owner):
    assert {look_up(connected_owner, asin).status_code for asin in ASINS} == {200}
    assert fetch_remaining_scan_count(connected_owner) is None


@pytest.mark.parametrize(
    ("codes", "expected_statuses", "expected_remaining_count"),
    [([*ASINS, "0306406152"], [200] * 5 + [402] * 2, 0), ([LUNCH_BAG_UPC] * 7, [200] * 7, 4)],
)
def test_concurrent_lookups_are_counted_exactly(
    free_owner, monkeypatch, codes, expected_statuses, expected_remaining_count
):
    monkeypatch.setattr(RateLimiter, "acquire_token", lambda *_: None)
    with ThreadPoolExecutor(len(codes)) as executor:
        statuses = executor.map(lambda code: look_up(free_owner, code).status_code, codes)
    assert sorted(statuses) == expected_statuses
    assert fetch_remaining_scan_count(free_owner) == expected_remaining_count
