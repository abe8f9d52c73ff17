"""Worker processes die by SIGKILL, with their transactions open and their leases held."""

import os
import random
import signal
import sys
from datetime import timedelta
from itertools import pairwise

import pytest
from sqlalchemy import event, select

from dev.fake_amazon.settings import create_amazon_settings
from tallyport.jobs.runner import LEASE_DURATION
from tallyport.models.sql import get_table
from tallyport.models.stores import Store
from tallyport.models.totals import DailyTotal
from tallyport.stores.lifecycle import remove_authorization
from tests.amazon_sync.generated_store import add_frozen_seller, assert_store_matches_seller
from tests.faults.killable_worker import SharedClock, run_paused_worker
from tests.faults.loopback import serve_on_loopback
from tests.faults.server_process import run_server_process, wait_until
from tests.fixtures.application import START_TIME
from tests.fixtures.store_sync import connect_seller
from tests.reports.files import ORDER_ROW, build_report

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="needs a fork server and /proc")

KILL_COUNT = 20
SYNC_DURATION = timedelta(minutes=5)
QUOTA_RECOVERY_DURATION = timedelta(minutes=30)


@pytest.fixture
def clock():
    return SharedClock(START_TIME)


def read_daily_totals(store):
    table = get_table(DailyTotal)
    columns = [column for column in table.c if column.name not in ("organization_id", "version")]
    query = select(*columns).filter_by(organization_id=store.account.organization_id)
    return store.read_rows(query.order_by(*table.primary_key))


def sync_without_interruption(account, seller, worker):
    """Return the daily totals, and the number of SQL statements that the sync executed."""
    store = connect_seller(account, seller)
    engine, statements = account.services.database.engine, []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    worker.run_jobs_for(SYNC_DURATION)
    event.remove(engine, "before_cursor_execute", record_statement)
    with account.write() as session:
        remove_authorization(session, session.get_one(Store, store.id))
    return read_daily_totals(store), len(statements)


def test_backfill_with_20_kills_equals_an_uninterrupted_one(
    owner, other_owner, worker, clock, settings, fake_amazon, fake_amazon_app
):
    seller = add_frozen_seller(fake_amazon, settings)
    expected_totals, statement_count = sync_without_interruption(other_owner, seller, worker)
    kill_indexes = sorted(random.Random(1).sample(range(statement_count), KILL_COUNT))
    clock.advance_by(QUOTA_RECOVERY_DURATION)
    store = connect_seller(owner, seller)

    with serve_on_loopback(fake_amazon_app) as amazon_url:
        amazon_settings = create_amazon_settings(amazon_url)
        amazon_settings.history_days = settings.amazon.history_days
        worker_settings = settings.model_copy(update={"amazon": amazon_settings})
        for previous_index, kill_index in pairwise([0, *kill_indexes]):
            with run_paused_worker(worker_settings, clock, kill_index - previous_index) as process:
                process.kill()
            assert process.exitcode == -signal.SIGKILL
            clock.advance_by(LEASE_DURATION)
    assert not store.fetch_details()["backfill"]["is_complete"]
    worker.run_jobs_for(SYNC_DURATION)

    assert read_daily_totals(store) == expected_totals
    assert_store_matches_seller(store, seller, clock.get_time())


def test_serve_replaces_a_killed_worker(tmp_path):
    with run_server_process(tmp_path) as server:
        wait_until(server.find_worker_process_id)
        worker_id = server.find_worker_process_id()

        os.kill(worker_id, signal.SIGKILL)

        assert server.import_report(build_report(ORDER_ROW))["status"] == "succeeded"
        assert server.find_worker_process_id() != worker_id
