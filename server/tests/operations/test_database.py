import threading
from contextlib import closing

import pytest
from sqlalchemy import text

from tallyport.database import Database


@pytest.fixture
def databases(tmp_path):
    """Two connection pools on one SQLite file, as in the API and the worker process."""
    url = f"sqlite:///{tmp_path / 'shared.db'}"
    with closing(Database(url)) as first, closing(Database(url)) as second:
        yield first, second


def test_a_write_waits_for_the_transaction_of_another_process(databases):
    first, second = databases

    def insert_row():
        with second.write() as session:
            session.execute(text("INSERT INTO numbers VALUES (1)"))

    writer = threading.Thread(target=insert_row)
    with first.write() as session:
        session.execute(text("CREATE TABLE numbers (value INTEGER)"))
        writer.start()
        writer.join(timeout=0.2)
        assert writer.is_alive()
    writer.join()

    with first.read() as session:
        assert session.scalars(text("SELECT value FROM numbers")).all() == [1]


def test_a_write_that_waited_still_rolls_back(databases):
    first, second = databases
    with first.write() as session:
        session.execute(text("CREATE TABLE numbers (value INTEGER)"))

    def insert_row_and_roll_back():
        with second.write() as session:
            session.execute(text("INSERT INTO numbers VALUES (1)"))
            session.rollback()

    writer = threading.Thread(target=insert_row_and_roll_back)
    with first.write() as session:
        session.connection()
        writer.start()
        writer.join(timeout=0.2)
    writer.join()

    with first.read() as session:
        assert session.scalars(text("SELECT value FROM numbers")).all() == []
