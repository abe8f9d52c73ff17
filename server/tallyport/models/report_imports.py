"""Uploaded Seller Central reports."""

from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId


class ReportImportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ReportKind(StrEnum):
    ORDERS = "orders"
    LISTINGS = "listings"
    FBA_INVENTORY = "fba_inventory"


class ReportImport(Base):
    __tablename__ = "report_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    sequence_number: Mapped[int]
    """The organization's imports are applied in this order."""
    file_name: Mapped[str]
    created_at: Mapped[datetime]
    downloaded_at: Mapped[datetime]
    """The latest time at which Amazon can have produced the file."""
    marketplace_id: Mapped[str | None]
    """The marketplace of a report that names none, as the seller chose it or as inferred."""
    status: Mapped[ReportImportStatus]
    progress_percent: Mapped[int] = mapped_column(default=0)
    kind: Mapped[ReportKind | None]
    record_count: Mapped[int] = mapped_column(default=0)
    """Orders in an orders report, else SKUs."""
    new_order_count: Mapped[int] = mapped_column(default=0)
    outdated_stock_count: Mapped[int] = mapped_column(default=0)
    """Stock levels that were not applied because a newer one is stored."""
    first_order_date: Mapped[date | None]
    last_order_date: Mapped[date | None]
    error: Mapped[dict[str, Any] | None]
