import pytest

from tallyport.store_sync import store_purge
from tests.factories import UK, Line


@pytest.fixture
def deleted_store(owner, monkeypatch):
    """A store whose deletion has started, with more orders than one batch."""
    monkeypatch.setattr(store_purge, "BATCH_ROW_COUNT", 2)
    product = owner.add_product()
    for _ in range(5):
        owner.add_order(Line(product, 1, 2000, posted_fee=300))
    owner.client.delete(f"/stores/{product.store_id}?delete_data=true").raise_for_status()


def upload_report(account):
    return account.client.post("/imports/reports", files={"file": ("orders.txt", b"sku")})


def test_the_job_deletes_the_rest_of_a_large_store(owner, deleted_store, worker):
    assert len(owner.client.get("/orders").json()["items"]) == 3

    worker.run_due_jobs()

    snapshot = owner.client.get("/sync").json()
    assert (snapshot["stores"], snapshot["daily_totals"]) == ([], [])
    assert owner.client.get("/orders").json()["items"] == []


def test_the_job_keeps_the_orders_of_another_organization(other_owner, deleted_store, worker):
    other_owner.add_order(Line(other_owner.add_product(), 1, 2000))

    worker.run_due_jobs()

    assert len(other_owner.client.get("/orders").json()["items"]) == 1


def test_the_job_keeps_the_orders_of_the_organizations_other_store(owner, deleted_store, worker):
    order = owner.add_order(Line(owner.add_product(marketplace=UK)), marketplace=UK)

    worker.run_due_jobs()

    assert [item["id"] for item in owner.client.get("/orders").json()["items"]] == [order.id]


def test_an_upload_is_refused_until_the_job_has_finished(owner, deleted_store, worker):
    assert upload_report(owner).json()["code"] == "store_deletion_running"

    worker.run_due_jobs()

    assert upload_report(owner).status_code == 202
