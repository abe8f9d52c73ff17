from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev.fake_amazon.faults import Fault
from dev.fake_amazon.records import US, Offer
from tallyport.amazon.listing_prices import patch_listing_price
from tallyport.models.accounts import Organization, Tier
from tallyport.models.repricer import PriceChange
from tallyport.repricer import listing_check, state
from tallyport.repricer.jobs import LOG_RETENTION, REPRICE_JOB_NAME


def set_tier(store, tier, expires_at=None):
    values = {"granted_tier": Tier.NONE, "tier": tier, "tier_expires_at": expires_at}
    with store.account.write() as session:
        session.execute(update(Organization).values(values))


def list_outcomes(store):
    return [(entry["new_price"], entry["result"], entry["failure"]) for entry in store.fetch_log()]


def test_price_below_minimum_is_clamped_logged_and_read_back(store):
    listing = store.add_listing("A", 980)

    store.run_cycles(2)

    [entry] = store.fetch_log()
    assert listing.price == store.fetch_pricing("A")["price"] == 1000
    assert (entry["old_price"], entry["new_price"], entry["result"]) == (1200, 1000, "clamped")
    assert (entry["competitor_amount"], entry["is_pending"]) == (980, False)


def test_preview_matches_the_live_run_and_changes_nothing(store):
    listing = store.add_listing("A", 1320, is_on=False)
    settings = {"strategy_id": store.strategy_id, "min_price": 1000, "max_price": 1500}

    preview = store.account.client.get(f"{store.get_path('A')}/preview", params=settings).json()
    assert listing.price == 1200
    store.toggle_listings("A", is_on=True)
    store.run_cycles()

    assert listing.price == preview["target"]["new_price"] == 1270
    assert (preview["profit_at_min"], preview["profit_at_max"]) == (150, 575)


def test_profit_is_unknown_without_a_fee_estimate(store):
    store.add_listing("A", 1320).item.fba_fee_amount = None

    response = store.account.client.get(f"{store.get_path('A')}/preview?min_price=1000")

    assert response.json()["profit_at_min"] is None


def test_accepted_price_that_never_goes_live_fails(store):
    store.add_listing("A", 1200).patch_behavior = "ignore"

    store.run_cycles(2)
    assert list_outcomes(store) == [(1150, "applied", None)]
    store.run_cycles()

    assert list_outcomes(store)[-1] == (1150, "failed", "not_live")


def test_invalid_status_fails_at_once_and_stops_no_other_sku(store):
    store.add_listing("A", 1200).patch_behavior = "reject"
    store.add_listing("B", 1300)

    store.run_cycles()

    assert list_outcomes(store) == [(1250, "applied", None), (1150, "failed", "rejected")]
    assert "purchasable_offer" in store.fetch_log(result="failed")[0]["amazon_message"]


def test_unusable_batch_entries_change_no_price(store):
    empty_listing = store.add_listing("EMPTY", None)
    empty_listing.available_quantity = 0
    store.add_listing("DELETED", 1100)
    del store.seller.listings[US, "DELETED"]
    store.add_listing("VALID", 1300)

    store.run_cycles(2)

    assert empty_listing.price == 1200
    assert list_outcomes(store) == [(1250, "applied", None), (None, "failed", "read_failed")]


def test_sku_with_reserved_characters_is_read_by_asin(store, fake_amazon):
    listing = store.add_listing("KIT/2 A+B,C", 1300)
    store.add_listing("PLAIN", None)

    store.run_cycles()

    assert listing.price == 1250
    assert len(fake_amazon.get_requests("getItemOffersBatch")[0].body["requests"]) == 1
    assert "KIT%2F2%20A%2BB%2CC" in str(fake_amazon.get_requests("patchListingsItem")[0].raw_path)


def test_early_run_changes_no_price_twice_and_a_late_run_skips_no_tick(store, clock, worker):
    listing = store.add_listing("A", 1300)
    start_time = clock.get_time()
    worker.run_due_jobs()

    prices = []
    for minutes, competitor_price in ((14, 1400), (16, 1400), (30, 1450)):
        listing.item.offers[US] = [Offer(competitor_price)]
        clock.advance_to(start_time + timedelta(minutes=minutes))
        store.toggle_listings("A", is_on=True)
        worker.run_due_jobs()
        prices.append(listing.price)

    assert prices == [1250, 1350, 1400]


def test_crash_after_the_patch_keeps_the_entry_and_the_limit(store, worker, monkeypatch):
    listing = store.add_listing("A", 1300)

    def patch_and_crash(*arguments):
        patch_listing_price(*arguments)
        raise RuntimeError("simulated crash")

    with monkeypatch.context() as patch:
        patch.setattr(listing_check, "patch_listing_price", patch_and_crash)
        worker.runner.run_next_job([REPRICE_JOB_NAME])
    listing.item.offers[US] = [Offer(1400)]
    store.run_cycles()
    assert (listing.price, list_outcomes(store)) == (1250, [(1250, "applied", None)])
    store.run_cycles()

    assert list_outcomes(store) == [(1350, "applied", None), (1250, "applied", None)]


def test_lost_patch_response_is_read_back_and_not_resent(store, fake_amazon):
    store.add_listing("A", 1300)
    fake_amazon.faults.add_script("patchListingsItem", Fault.LOST_RESPONSE)

    store.run_cycles(3)

    assert list_outcomes(store) == [(1250, "applied", None)]
    assert len(fake_amazon.get_requests("patchListingsItem")) == 1


def test_throttled_patch_is_logged_once(store, fake_amazon):
    listing = store.add_listing("A", 1300)
    fake_amazon.faults.add_script("patchListingsItem", *[Fault.THROTTLED] * 4)

    store.run_cycles()

    assert (listing.price, list_outcomes(store)) == (1250, [(1250, "applied", None)])


@pytest.mark.parametrize(
    ("edit_settings", "expected_price"),
    [
        (lambda store: store.edit_pricing("B", min_price=1180), 1180),
        (lambda store: store.toggle_listings("B", is_on=False), 1200),
        (lambda store: store.account.client.put("/repricer/pause", json={"is_paused": True}), 1200),
        (lambda store: store.account.client.delete(f"/strategies/{store.strategy_id}"), 1200),
    ],
)
def test_edit_during_a_batch_takes_effect(store, monkeypatch, edit_settings, expected_price):
    store.add_listing("A", 1100)
    listing = store.add_listing("B", 1100)

    def edit_and_patch(*arguments):
        edit_settings(store).raise_for_status()
        return patch_listing_price(*arguments)

    monkeypatch.setattr(listing_check, "patch_listing_price", edit_and_patch)
    store.run_cycles()

    assert listing.price == expected_price


def test_prices_hold_after_expiry_and_resume_after_renewal(store, clock, worker):
    listing = store.add_listing("A", 1300)
    worker.runner.schedule_periodic_jobs()
    set_tier(store, Tier.STARTER, expires_at=clock.get_time())

    store.run_cycles()
    assert listing.price == 1200
    set_tier(store, Tier.STARTER)
    store.run_cycles()

    assert listing.price == 1250


def test_downgrade_pauses_until_the_seller_keeps_the_limit(store, monkeypatch):
    monkeypatch.setattr(state, "STARTER_PRODUCT_LIMIT", 1)
    listings = [store.add_listing(sku, 1300) for sku in "AB"]
    set_tier(store, Tier.STARTER)

    store.run_cycles()
    assert [listing.price for listing in listings] == [1200, 1200]
    store.toggle_listings("A", is_on=False)
    store.run_cycles()

    assert [listing.price for listing in listings] == [1200, 1250]


def test_failures_push_once_and_need_attention_until_fixed(store, delivered_pushes):
    listings = [store.add_listing(sku, 1300) for sku in "AB"]

    def list_attention_facts():
        items = store.account.client.get("/attention?currency=USD").json()["items"]
        return [(item["facts"]["kind"], item["facts"]["product_count"]) for item in items]

    for listing in listings:
        listing.patch_behavior = "reject"
    store.run_cycles(3)
    assert len(delivered_pushes) == 1
    assert list_attention_facts() == [("repricing_failure", 2)]
    for listing in listings:
        listing.patch_behavior = "apply"
    store.run_cycles(2)

    assert list_attention_facts() == []


def test_log_filters_by_local_date_and_pages(store):
    for sku in "AB":
        store.add_listing(sku, 1300)
    store.run_cycles()

    first_page = store.account.client.get("/repricer/changes?limit=1").json()

    assert store.fetch_log(cursor=first_page["next_cursor"])[0]["product"]["sku"] == "A"
    assert len(store.fetch_log(start_date="2026-07-15", end_date="2026-07-16")) == 2
    assert store.fetch_log(end_date="2026-07-15") == []


def test_log_is_pruned_after_its_retention(store, clock, worker):
    store.add_listing("A", 1300)
    store.run_cycles()
    worker.runner.schedule_periodic_jobs()
    clock.advance_to(clock.get_time() + LOG_RETENTION)

    worker.runner.run_next_job(["prune_price_changes"], should_raise=True)

    with store.account.services.database.read() as session:
        assert session.scalars(select(PriceChange)).all() == []
