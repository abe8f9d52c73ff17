from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.fake_amazon.ads.state import AdActivity
from tallyport.ads import disconnection
from tallyport.models.ads import AdConnection, AdDailyMetric
from tests.ads.queries import YESTERDAY, fetch_connection, fetch_summary, list_rows

LEVELS = ("campaign", "keyword", "search_term")


@pytest.fixture
def connection_path(advertiser, connect_ads, monkeypatch):
    """A connection with more rows at each level than one batch."""
    monkeypatch.setattr(disconnection, "BATCH_ROW_COUNT", 2)
    advertiser.activities += [AdActivity(YESTERDAY - timedelta(index)) for index in range(5)]
    return f"/ads/connections/{connect_ads()}"


def run_purge_step(worker):
    return worker.runner.run_next_job(["purge_ads"], should_raise=True)


def finish_purge(worker):
    while run_purge_step(worker):
        pass


def count_rows(database, model):
    with database.read() as session:
        return session.scalar(select(func.count()).select_from(model))


def fetch_state(account):
    rows = [list_rows(account, level) for level in LEVELS]
    return fetch_connection(account), fetch_summary(account), rows


def test_job_deletes_every_batch_and_the_connection(owner, connection_path, worker, database):
    assert owner.client.delete(connection_path).status_code == 204

    finish_purge(worker)

    assert [count_rows(database, model) for model in (AdDailyMetric, AdConnection)] == [0, 0]


def test_responses_are_final_before_the_job_runs(owner, connection_path, worker, database):
    owner.client.delete(connection_path)
    state, stored_count = fetch_state(owner), count_rows(database, AdDailyMetric)

    finish_purge(worker)

    assert stored_count == 15
    assert state == fetch_state(owner)


def test_repeated_request_succeeds(owner, connection_path, worker):
    responses = [owner.client.delete(connection_path) for _ in range(2)]
    finish_purge(worker)
    responses.append(owner.client.delete(connection_path))

    assert [response.status_code for response in responses] == [204] * 3


def test_reconnection_during_the_purge_imports_every_figure(
    owner, connection_path, worker, connect_ads, run_ads_sync
):
    expected_rows = [list_rows(owner, level) for level in LEVELS]
    owner.client.delete(connection_path)
    run_purge_step(worker)

    connect_ads()
    status_during_purge = fetch_connection(owner)["status"]
    finish_purge(worker)
    run_ads_sync()

    assert status_during_purge == fetch_connection(owner)["status"] == "active"
    assert [list_rows(owner, level) for level in LEVELS] == expected_rows
    assert all(expected_rows)
