from sqlalchemy import select

from dev.fake_amazon.records import US
from tallyport.models.stores import Store
from tallyport.store_sync.deleted_listings import mark_reported_listings
from tallyport.store_sync.store_jobs import SyncJobName, schedule_store_job
from tests import factories


def import_listed_skus(store, *skus):
    with store.account.write() as session:
        product_ids = {store.product_ids[sku] for sku in skus}
        record, now = session.scalar(select(Store)), store.account.services.clock.get_time()
        mark_reported_listings(session, record, factories.US, product_ids)
        schedule_store_job(session, record, SyncJobName.OMITTED_LISTINGS, now)
    store.worker.runner.run_next_job([SyncJobName.OMITTED_LISTINGS], should_raise=True)


def test_deleted_listing_stops_failing_and_resumes_when_listed_again(store, fake_amazon):
    store.add_listing("KEPT", None)
    listing = store.add_listing("A", 1320)
    del store.seller.listings[US, "A"]
    store.run_cycles()
    assert store.fetch_pricing("A")["failure"] == "read_failed"

    import_listed_skus(store, "KEPT")
    request_count = len(fake_amazon.get_requests("getListingsItem"))
    store.run_cycles(2)
    assert store.fetch_pricing("A")["failure"] is None
    assert len(fake_amazon.get_requests("getListingsItem")) == request_count

    store.seller.listings[US, "A"] = listing
    import_listed_skus(store, "KEPT", "A")
    store.run_cycles()
    assert listing.price == 1270


def test_price_sent_before_the_deletion_raises_no_alert(store):
    store.add_listing("KEPT", None, is_on=False)
    store.add_listing("A", 1320)
    store.run_cycles()

    del store.seller.listings[US, "A"]
    import_listed_skus(store, "KEPT")
    store.run_cycles(2)

    assert store.fetch_pricing("A")["failure"] is None
    assert [entry["is_pending"] for entry in store.fetch_log()] == [True]


def test_listing_that_a_partial_report_omits_is_still_repriced(store):
    store.add_listing("KEPT", None)
    listing = store.add_listing("A", 1320)

    import_listed_skus(store, "KEPT")
    store.run_cycles()

    assert listing.price == 1270
