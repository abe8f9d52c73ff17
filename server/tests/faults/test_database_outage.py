"""The database fails at a seeded commit or statement, and comes back."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from itertools import count

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from dev.fake_amazon.records import OrderLine
from tallyport.jobs.runner import LEASE_DURATION


@contextmanager
def fail_database(database, first_failing_statement_index=0) -> Iterator[None]:
    statement_indexes = count()

    def fail_statement(*_arguments):
        if next(statement_indexes) >= first_failing_statement_index:
            raise OperationalError("", None, ConnectionError("server closed the connection"))

    event.listen(database.engine, "before_cursor_execute", fail_statement)
    try:
        yield
    finally:
        event.remove(database.engine, "before_cursor_execute", fail_statement)


def test_requests_answer_503_and_recover(owner, database):
    with fail_database(database):
        response = owner.client.get("/sync")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
    assert owner.client.get("/sync").status_code == 200


def test_health_check_fails(client, database):
    with fail_database(database):
        assert client.get("/health").status_code == 503


@pytest.mark.parametrize("statement_index", range(0, 60, 10))
def test_order_is_stored_and_announced_once(
    seller, sync_seller, database, worker, clock, delivered_pushes, statement_index
):
    store = sync_seller(minutes=10)
    seller.add_order(clock.get_time(), [OrderLine("MUG-1", 2, 4000)])
    clock.advance_by(timedelta(minutes=6))

    with fail_database(database, statement_index), suppress(OperationalError):
        worker.runner.run_next_job(["poll_orders"])
    worker.run_jobs_for(LEASE_DURATION + timedelta(minutes=6))

    assert store.sum_measure("revenue_amount") == 4000
    assert [push.title for push in delivered_pushes] == ["New order: $40.00"]
