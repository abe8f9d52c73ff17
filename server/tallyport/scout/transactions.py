"""The write transaction of the Scout routes."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.models.accounts import Organization


@contextmanager
def write_scout_data(caller: Caller) -> Iterator[Session]:
    """Serialize the organization's writers like `Caller.write`, but keep its `data_version`.

    A scan changes no sales figure, so it must not invalidate every cache and client.
    """
    with caller.services.database.write() as session:
        session.execute(
            select(Organization.id)
            .where(Organization.id == caller.organization_id)
            .with_for_update(key_share=True)
        )
        yield session
