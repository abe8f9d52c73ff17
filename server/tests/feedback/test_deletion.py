"""A deleted campaign vanishes at once, while a job releases or detaches its sends."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, table, text, update

from tallyport.feedback import campaigns, deletion
from tallyport.models.feedback import FeedbackCampaign, FeedbackMethod, FeedbackSend
from tests.feedback.scenario import EMAIL_FIELDS, build_campaign_body

ORDER_COUNT = 5


@pytest.fixture
def campaign_path(scenario, monkeypatch):
    """A campaign with more queued sends than two batches."""
    monkeypatch.setattr(deletion, "BATCH_ROW_COUNT", 2)
    for _ in range(ORDER_COUNT):
        scenario.add_order()
    path = scenario.add_campaign(**EMAIL_FIELDS)
    scenario.queue_orders()
    return path


def test_campaign_is_not_found_before_the_job_runs(scenario, campaign_path):
    client = scenario.client

    assert [client.delete(campaign_path).status_code for _ in range(2)] == [204, 204]

    responses = [
        client.put(campaign_path, json={"name": "New"}),
        client.put(f"{campaign_path}/activation", json={"is_active": True}),
        client.get(f"{campaign_path}/coverage"),
        client.get(f"{campaign_path}/sends", params={"status": "queued"}),
    ]
    assert [response.status_code for response in responses] == [404] * 4
    assert client.get("/feedback-campaigns").json()["items"] == []


def test_id_is_in_use_until_the_job_has_run(scenario, campaign_path):
    body = build_campaign_body(id=campaign_path.rpartition("/")[2])
    scenario.client.delete(campaign_path)

    refused = scenario.client.post("/feedback-campaigns", json=body)
    scenario.run_jobs()

    assert (refused.status_code, refused.json()["code"]) == (409, "id_in_use")
    assert scenario.client.post("/feedback-campaigns", json=body).status_code == 201


def test_campaign_does_not_count_towards_the_limit(scenario, campaign_path, monkeypatch):
    monkeypatch.setattr(campaigns, "MAX_CAMPAIGN_COUNT", 1)
    scenario.client.delete(campaign_path)

    response = scenario.client.post("/feedback-campaigns", json=build_campaign_body())

    assert response.status_code == 201


def test_queued_sends_are_deleted_and_never_go_out(scenario, campaign_path, database):
    scenario.client.delete(campaign_path)

    scenario.run_jobs()

    assert (scenario.read_sends(), scenario.count_messages()) == ([], 0)
    with database.read() as session:
        assert session.scalars(select(FeedbackCampaign)).all() == []


def test_next_campaign_takes_the_queued_orders(scenario, campaign_path):
    scenario.client.delete(campaign_path)
    scenario.add_campaign(**EMAIL_FIELDS)

    scenario.run_jobs()

    assert scenario.count_messages() == ORDER_COUNT


def test_next_campaign_repeats_no_send(scenario, campaign_path):
    scenario.run_jobs()
    scenario.client.delete(campaign_path)
    scenario.worker.runner.run_next_job(["purge_campaigns"], should_raise=True)
    scenario.add_campaign(**EMAIL_FIELDS)

    scenario.run_jobs(hours=1)

    sends = [(send.status, send.campaign_id) for send in scenario.read_sends()]
    assert sends == [("sent", None)] * ORDER_COUNT
    assert scenario.count_messages() == ORDER_COUNT


def test_send_that_is_claimed_during_the_purge_stays(scenario, campaign_path, database):
    if database.is_sqlite:
        pytest.skip("SQLite runs one write transaction at a time")
    blocked_count = select(func.count()).select_from(table("pg_locks"))
    blocked_count = blocked_count.where(text("pg_backend_pid() = ANY(pg_blocking_pids(pid))"))
    scenario.client.delete(campaign_path)

    with ThreadPoolExecutor() as executor, database.write() as session:
        session.execute(update(FeedbackSend).values(method=FeedbackMethod.CUSTOM_EMAIL))
        purge = executor.submit(scenario.worker.runner.run_next_job, ["purge_campaigns"])
        while not purge.done() and not session.scalar(blocked_count):
            pass

    assert purge.result()
    assert len(scenario.read_sends()) == ORDER_COUNT
