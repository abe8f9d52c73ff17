"""Reads data versions from the database, so that changes by any process are seen."""

import asyncio
import time
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from tallyport.auth.access import Caller
from tallyport.models.accounts import Membership, Organization
from tallyport.models.auth import AuthSession
from tallyport.services import Services

POLL_INTERVAL_SECONDS = 1.0


class VersionReader:
    """Serves all of a process's connections with one query per poll interval."""

    def __init__(self, services: Services) -> None:
        self._services = services
        self._connection_counts: Counter[UUID] = Counter()
        self._versions: dict[tuple[UUID, int], int] = {}
        self._read_at = 0.0
        self._lock = asyncio.Lock()

    @contextmanager
    def track_caller(self, caller: Caller) -> Iterator[None]:
        self._connection_counts += Counter([caller.session_id])
        try:
            yield
        finally:
            self._connection_counts -= Counter([caller.session_id])

    async def read_version(self, caller: Caller) -> int | None:
        """Return the organization's data version, or None once the caller has lost access."""
        key = (caller.session_id, caller.organization_id)
        async with self._lock:
            is_stale = time.monotonic() - self._read_at >= POLL_INTERVAL_SECONDS
            if is_stale or key not in self._versions:
                session_ids = list(self._connection_counts)
                self._versions = await run_in_threadpool(self._load_versions, session_ids)
                self._read_at = time.monotonic()
            return self._versions.get(key)

    def _load_versions(self, session_ids: list[UUID]) -> dict[tuple[UUID, int], int]:
        statement = (
            select(AuthSession.id, Organization.id, Organization.data_version)
            .join(Membership, Membership.user_id == AuthSession.user_id)
            .join(Organization, Organization.id == Membership.organization_id)
            .where(
                AuthSession.id.in_(session_ids),
                AuthSession.expires_at > self._services.clock.get_time(),
            )
        )
        with self._services.database.read() as session:
            return {
                (session_id, organization_id): version
                for session_id, organization_id, version in session.execute(statement)
            }
