"""Requests wait for the finance sync, which stores refunds."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from tallyport.jobs.scheduling import schedule_job
from tallyport.models.jobs import Job
from tallyport.store_sync.store_jobs import SyncJobName


def schedule_finance_sync(scenario, order, ages_in_days):
    """Schedule the finance job in 10 minutes, with state times that are `ages_in_days` old."""
    now = scenario.clock.get_time()
    state = {key: (now - timedelta(days=age)).isoformat() for key, age in ages_in_days.items()}
    with scenario.owner.write() as session:
        schedule_job(
            session,
            SyncJobName.FINANCES,
            order.store_id,
            now + timedelta(minutes=10),
            organization_id=order.organization_id,
            store_id=order.store_id,
        )
        session.execute(update(Job).filter_by(name=SyncJobName.FINANCES).values(state=state))


@pytest.mark.parametrize(
    "ages_in_days",
    [
        {},
        {"history_start": 100, "synced_from": 100, "synced_until": 3},
        {"history_start": 100, "synced_from": 30, "synced_until": 0},
    ],
    ids=["not_started", "stale", "partial_history"],
)
def test_request_waits_until_finances_are_current(scenario, ages_in_days):
    schedule_finance_sync(scenario, scenario.add_order(), ages_in_days)
    scenario.add_campaign()

    scenario.run_jobs()
    assert scenario.count_messages() == 0

    scenario.worker.run_jobs_for(timedelta(minutes=20))
    assert scenario.count_messages() == 1


def test_request_does_not_wait_for_older_finance_history(scenario):
    ages_in_days = {"history_start": 700, "synced_from": 120, "synced_until": 0}
    schedule_finance_sync(scenario, scenario.add_order(), ages_in_days)
    scenario.add_campaign()

    scenario.run_jobs()

    assert scenario.count_messages() == 1
