"""PostgreSQL's connections drop, also between a COMMIT and its reply, and come back."""

import threading
from collections.abc import Iterator
from contextlib import suppress
from datetime import timedelta

import pytest
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.fake_amazon.records import OrderLine
from tallyport.jobs.runner import LEASE_DURATION
from tallyport.jobs.worker import Worker
from tests.faults.database_proxy import DatabaseProxy
from tests.faults.server_process import wait_until
from tests.feedback.scenario import EMAIL_FIELDS, Scenario
from tests.fixtures.database import POSTGRESQL_URL, prepare_empty_database
from tests.imports.uploads import post_report
from tests.reports.files import ORDER_ROW, build_report

pytestmark = pytest.mark.skipif(POSTGRESQL_URL is None, reason="needs TEST_DATABASE_URL")
parametrize_commit_outcome = pytest.mark.parametrize("is_committed", [False, True])


@pytest.fixture
def proxy(request, tmp_path) -> Iterator[DatabaseProxy]:
    with DatabaseProxy(make_url(prepare_empty_database(request, tmp_path))) as proxy:
        threading.Thread(target=proxy.serve_forever, args=[0.01], daemon=True).start()
        yield proxy
        proxy.shutdown()


@pytest.fixture
def database_url(proxy) -> str:
    return proxy.url


def interrupt_job(proxy, worker, job_name, commit_number, is_committed):
    """Run one step whose `commit_number`th COMMIT starts an outage, then end the outage."""
    proxy.remaining_commit_count, proxy.should_deliver_last_commit = commit_number, is_committed
    with suppress(OperationalError):
        worker.runner.run_next_job([job_name])
    assert proxy.is_down
    proxy.end_outage()


def test_requests_answer_503_and_recover(owner, proxy):
    proxy.start_outage()
    response, health_response = owner.client.get("/sync"), owner.client.get("/health")
    proxy.end_outage()

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
    assert health_response.status_code == 503
    assert owner.client.get("/sync").status_code == 200


def test_no_request_fails_after_an_outage_between_requests(owner, proxy):
    proxy.start_outage()
    proxy.end_outage()

    assert owner.client.get("/sync").status_code == 200


@parametrize_commit_outcome
def test_replayed_edit_is_stored_once(owner, proxy, is_committed):
    body = {
        "id": "00000000-0000-4000-8000-000000000001",
        "name": "Acme",
        "default_production_days": 1,
        "default_lead_days": 2,
    }
    proxy.remaining_commit_count, proxy.should_deliver_last_commit = 1, is_committed
    assert owner.client.post("/suppliers", json=body).status_code == 503
    proxy.end_outage()

    assert owner.client.post("/suppliers", json=body).is_success
    assert len(owner.client.get("/suppliers").json()["items"]) == 1


@parametrize_commit_outcome
def test_upload_that_answered_503_does_not_block_the_next_one(owner, proxy, worker, is_committed):
    content = build_report(ORDER_ROW)
    proxy.remaining_commit_count, proxy.should_deliver_last_commit = 1, is_committed
    assert owner.client.post("/imports/reports", files={"file": content}).status_code == 503
    proxy.end_outage()

    import_id = post_report(owner, content)
    worker.run_due_jobs()

    assert owner.client.get(f"/imports/{import_id}").json()["status"] == "succeeded"
    assert len(owner.client.get("/orders").json()["items"]) == 1


@parametrize_commit_outcome
@pytest.mark.parametrize("commit_number", [1, 2, 3])
def test_order_is_stored_and_announced_once(
    seller, sync_seller, proxy, worker, clock, delivered_pushes, commit_number, is_committed
):
    store = sync_seller(minutes=10)
    seller.add_order(clock.get_time(), [OrderLine("MUG-1", 2, 4000)])
    clock.advance_by(timedelta(minutes=6))

    interrupt_job(proxy, worker, "poll_orders", commit_number, is_committed)
    worker.run_jobs_for(LEASE_DURATION + timedelta(minutes=6))

    assert store.sum_measure("revenue_amount") == 4000
    assert [push.title for push in delivered_pushes] == ["New order: $40.00"]


@parametrize_commit_outcome
@pytest.mark.parametrize("commit_number", [1, 2, 3])
def test_feedback_mail_is_sent_once_or_logged_as_unknown(
    owner, seller, proxy, worker, clock, mailer, commit_number, is_committed
):
    scenario = Scenario(owner, seller, worker, clock, mailer)
    scenario.add_order()
    scenario.add_campaign(**EMAIL_FIELDS)
    scenario.queue_orders()

    interrupt_job(proxy, worker, "send_feedback", commit_number, is_committed)
    scenario.run_jobs(hours=3)

    assert (scenario.count_messages(), *scenario.read_results()) in [
        (1, ("sent", None)),
        (1, ("failed", "outcome_unknown")),
        (0, ("failed", "outcome_unknown")),
    ]


def test_worker_threads_resume_after_an_outage(owner, proxy, worker, caplog):
    background_worker = Worker(worker.runner)
    background_worker.start()
    try:
        proxy.start_outage()
        wait_until(lambda: any(record.exc_info for record in caplog.records))
        proxy.end_outage()

        path = f"/imports/{post_report(owner, build_report(ORDER_ROW))}"
        wait_until(lambda: owner.client.get(path).json()["progress_percent"] == 100)
    finally:
        background_worker.stop()

    assert owner.client.get(path).json()["new_order_count"] == 1
