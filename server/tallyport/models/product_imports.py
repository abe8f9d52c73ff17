"""Spreadsheet imports of product data, kept so that they can be applied and undone."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId


class ProductImportStatus(StrEnum):
    PREVIEWED = "previewed"
    APPLIED = "applied"
    UNDONE = "undone"


class ProductImport(Base):
    __tablename__ = "product_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    status: Mapped[ProductImportStatus]
    file_name: Mapped[str]
    created_at: Mapped[datetime]
    changed_product_count: Mapped[int]
    kept_product_count: Mapped[int] = mapped_column(default=0)
    """Products on which the undo kept a value, because it was edited after the import."""
    change_set: Mapped[dict[str, Any]] = mapped_column(deferred=True)
    """A serialized `product_imports.changes.ChangeSet`."""
