"""Creations that are safe to repeat, because the client chooses the record's id."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from tallyport.errors import NotFoundError
from tallyport.models.base import Base

ModelT = TypeVar("ModelT", bound=Base)


def find_replayed_record(
    session: Session, model: type[ModelT], organization_id: int, record_id: UUID
) -> ModelT | None:
    """Return the record of an earlier request, or raise 404 for another organization's."""
    record = session.get(model, record_id)
    if record is not None and getattr(record, "organization_id") != organization_id:  # noqa: B009
        raise NotFoundError("record", record_id)
    return record
