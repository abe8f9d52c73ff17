"""A connected store's status, refresh, renewal and removal."""

from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.fake_amazon.faults import Fault
from dev.fake_amazon.records import OrderLine
from dev.fake_amazon.state import CLIENT_SECRET
from tallyport.encryption import SecretCipher
from tallyport.models.base import Base
from tallyport.models.stores import Store, StoreStatus
from tallyport.stores.reauthorization import REMINDER_JOB
from tests.factories import Line
from tests.fixtures.store_sync import connect_seller

TEN_MINUTES = timedelta(minutes=10)


@pytest.fixture
def store(seller, sync_seller, clock):
    seller.add_listing("MUG-1", available_quantity=5)
    seller.add_order(clock.get_time() - timedelta(days=2), [OrderLine("MUG-1", 1, 2000, 600)])
    return sync_seller()


def get_status(store):
    details = store.fetch_details()
    return details["status"], details["error_code"]


def test_revocation_keeps_the_data(store, seller, worker):
    seller.revoke_authorization()

    worker.run_jobs_for(TEN_MINUTES)

    assert (get_status(store), store.sum_measure("order_count")) == (("revoked", None), 1)


def test_reconnection_fetches_the_missed_orders(
    store, owner, seller, worker, clock, authorize_store
):
    seller.revoke_authorization()
    worker.run_jobs_for(TEN_MINUTES)
    seller.add_order(clock.get_time(), [OrderLine("MUG-1", 1, 2000)])
    clock.advance_by(timedelta(days=3))

    assert authorize_store(owner).json()["id"] == store.id
    worker.run_jobs_for(timedelta(minutes=1))

    assert (get_status(store), store.sum_measure("order_count")) == (("active", None), 2)


def test_refused_client_secret_is_an_error_until_it_is_fixed(store, fake_amazon, worker):
    fake_amazon.client_secret = "rotated"
    fake_amazon.access_tokens.clear()
    worker.run_jobs_for(timedelta(minutes=4))
    assert get_status(store) == ("error", "application_credentials")

    fake_amazon.client_secret = CLIENT_SECRET
    worker.run_jobs_for(TEN_MINUTES)

    assert get_status(store) == ("active", None)


def test_persistent_403_is_an_error_and_not_a_revocation(store, fake_amazon, worker):
    fake_amazon.faults.add_script("searchOrders", *[Fault.FORBIDDEN] * 20)

    worker.run_jobs_for(timedelta(minutes=5))

    assert get_status(store) == ("error", "access_denied")


def test_connection_adopts_the_uploaded_store(owner, seller, sync_seller, clock):
    order = owner.add_order(Line(owner.add_product(sku="MUG-1")), purchased_at=clock.get_time())
    with owner.write() as session:
        uploaded_store = session.scalars(select(Store)).one()
        uploaded_store.status, uploaded_store.seller_id = StoreStatus.UPLOADED, None
    seller.add_order(clock.get_time(), [OrderLine("MUG-1", 1, 2000)], id=order.amazon_order_id)

    store = sync_seller()

    assert (store.id, store.sum_measure("order_count")) == (uploaded_store.id, 1)


def test_repeated_sync_requests_stay_within_the_rate_limit(store, owner, worker, fake_amazon):
    for _ in range(25):
        assert owner.client.post(f"/stores/{store.id}/sync").status_code == 202
        worker.runner.run_next_job(["poll_orders"], should_raise=True)

    statuses = [request.status_code for request in fake_amazon.get_requests("searchOrders")]
    assert statuses == [200] * 21


def test_disconnection_stops_the_sync_and_keeps_the_data(store, owner, worker, fake_amazon):
    assert owner.client.delete(f"/stores/{store.id}").status_code == 204
    fake_amazon.request_log.clear()

    worker.run_jobs_for(timedelta(days=2))

    assert (get_status(store), store.sum_measure("order_count")) == (("uploaded", None), 1)
    assert store.read_rows(select(Store.encrypted_refresh_token)) == [(None,)]
    assert not fake_amazon.request_log
    assert owner.client.post(f"/stores/{store.id}/sync").json()["code"] == "store_not_connected"


def test_deletion_leaves_no_row_of_the_store(store, owner):
    owner.client.delete(f"/stores/{store.id}", params={"delete_data": True}).raise_for_status()

    filled_tables = {
        table.name
        for table in Base.metadata.sorted_tables
        if store.read_rows(select(func.count()).select_from(table)) != [(0,)]
    }
    assert filled_tables == {"organizations", "users", "memberships", "auth_sessions"}


def test_owner_is_reminded_30_and_7_days_before_renewal(owner, seller, worker, clock, mailer):
    connect_seller(owner, seller)
    reminder_days = []

    for day in range(370):
        worker.runner.run_next_job([REMINDER_JOB.name], should_raise=True)
        if len(mailer.sent_mails) > len(reminder_days):
            reminder_days.append(day)
        clock.advance_by(timedelta(days=1))

    assert reminder_days == [335, 358]
    assert mailer.sent_mails[0].subject == "Renew your Amazon connection by 15 July 2027"


def test_wrong_encryption_key_is_an_error(store, services, worker):
    services.cipher = SecretCipher("another key")

    worker.run_jobs_for(timedelta(minutes=4))

    assert get_status(store) == ("error", "application_credentials")
