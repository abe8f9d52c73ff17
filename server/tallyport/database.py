"""Transactions on SQLite and PostgreSQL."""

import sqlite3
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import Connection, Engine, create_engine, event, make_url, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tallyport.catalog_version import track_catalog_changes
from tallyport.errors import NotFoundError, ServiceUnavailableError
from tallyport.models.accounts import Organization

WRITE_LOCK_TIMEOUT_SECONDS = 60
_WRITE_LOCK_POLL_MILLISECONDS = 5
SQLITE_STORAGE_PRAGMAS = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = NORMAL;
PRAGMA cache_size = -32000;
-- With the default of 1,000 pages, every batch of an import would end in a checkpoint.
PRAGMA wal_autocheckpoint = 20000;
"""
_POSTGRESQL_TIMEOUTS = {"connect_timeout": "10", "tcp_user_timeout": "30000"}
"""In seconds and milliseconds. Without them, an unreachable host blocks a thread for minutes."""


class Database:
    def __init__(self, url: str) -> None:
        self.is_sqlite = make_url(url).get_backend_name() == "sqlite"
        if self.is_sqlite:
            self.engine = _create_sqlite_engine(url)
            self._read_engine: Engine = self.engine
            self._write_engine: Engine = self.engine.execution_options(is_write=True)
        else:
            self.engine = _create_postgresql_engine(url)
            self._read_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
            self._write_engine = self.engine
        self._sqlite_write_lock = threading.Lock()

    @contextmanager
    def read(self) -> Iterator[Session]:
        """Open a transaction that reads one consistent snapshot and commits nothing."""
        with Session(self._read_engine, expire_on_commit=False) as session:
            yield session

    @contextmanager
    def write(self) -> Iterator[Session]:
        """Open a transaction that commits on exit. It must not contain a network call."""
        with (
            self._hold_write_lock(),
            Session(self._write_engine, expire_on_commit=False) as session,
            session.begin(),
        ):
            yield session

    @contextmanager
    def write_organization(self, organization_id: int) -> Iterator[Session]:
        """Open a write transaction that increments the organization's `data_version`.

        The increment locks the organization's row, which serializes its writers on PostgreSQL.
        """
        with self.write() as session:
            data_version = session.scalar(
                update(Organization)
                .where(Organization.id == organization_id)
                .values(data_version=Organization.data_version + 1)
                .returning(Organization.data_version)
            )
            if data_version is None:
                raise NotFoundError("organization", organization_id)
            with track_catalog_changes(session, organization_id):
                yield session

    def close(self) -> None:
        self.engine.dispose()

    @contextmanager
    def _hold_write_lock(self) -> Iterator[None]:
        """Queue this process's SQLite writers, which SQLite's polling busy handler can starve."""
        if not self.is_sqlite:
            yield
            return
        if not self._sqlite_write_lock.acquire(timeout=WRITE_LOCK_TIMEOUT_SECONDS):
            raise ServiceUnavailableError(
                "database_unavailable", f"no write lock within {WRITE_LOCK_TIMEOUT_SECONDS} seconds"
            )
        try:
            yield
        finally:
            self._sqlite_write_lock.release()


def _create_postgresql_engine(url: str) -> Engine:
    address = make_url(url)
    return create_engine(
        address.set(
            drivername="postgresql+psycopg", query={**_POSTGRESQL_TIMEOUTS, **address.query}
        ),
        pool_size=10,
        max_overflow=20,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def _create_sqlite_engine(url: str) -> Engine:
    engine = create_engine(
        url,
        connect_args={
            "timeout": WRITE_LOCK_TIMEOUT_SECONDS,
            # Each length of an IN list is a statement of its own, which can take a megabyte.
            "cached_statements": 32,
        },
        pool_size=10,
        max_overflow=-1,
        pool_use_lifo=True,
        hide_parameters=True,
    )
    event.listen(engine, "connect", _configure_sqlite_connection)
    event.listen(engine, "begin", _begin_sqlite_transaction)
    return engine


def _configure_sqlite_connection(connection: sqlite3.Connection, _record: Any) -> None:
    # The driver would defer BEGIN until the first write, which loses concurrent updates.
    connection.isolation_level = None
    connection.executescript(SQLITE_STORAGE_PRAGMAS)
    connection.execute("PRAGMA foreign_keys = ON")


def _begin_sqlite_transaction(connection: Connection) -> None:
    if connection.get_execution_options().get("is_write"):
        _begin_sqlite_write(connection)
    else:
        connection.exec_driver_sql("BEGIN")


def _begin_sqlite_write(connection: Connection) -> None:
    """Poll for the write lock more often than SQLite does.

    Its busy handler backs off to 100 ms, and so misses the gaps between another process's batches.
    """
    deadline = time.monotonic() + WRITE_LOCK_TIMEOUT_SECONDS
    connection.exec_driver_sql(f"PRAGMA busy_timeout = {_WRITE_LOCK_POLL_MILLISECONDS}")
    try:
        while True:
            try:
                connection.exec_driver_sql("BEGIN IMMEDIATE")
                return
            except OperationalError as error:
                is_busy = getattr(error.orig, "sqlite_errorname", "").startswith("SQLITE_BUSY")
                if not is_busy or time.monotonic() > deadline:
                    raise
    finally:
        connection.exec_driver_sql(f"PRAGMA busy_timeout = {WRITE_LOCK_TIMEOUT_SECONDS * 1000}")
