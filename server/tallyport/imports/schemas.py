from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict

from tallyport.api.fields import MarketplaceId, RequestModel
from tallyport.models.report_imports import ReportImportStatus, ReportKind
from tallyport.tabular.errors import TableErrorCode

ImportErrorCode = Literal[
    "no_rows", "too_many_skus", "ambiguous_sku", "marketplace_required", "import_failed"
]


class ReportUploadFields(RequestModel):
    marketplace_id: MarketplaceId | None = None
    """For a report that names no marketplace. It is required unless the organization has one."""
    modified_at: AwareDatetime | None = None
    """The file's modification time, which dates its stock levels. The default is now."""


class ReportImportError(BaseModel):
    code: TableErrorCode | ImportErrorCode
    column: str | None = None
    line_number: int | None = None
    value: str | None = None


class ReportImportResponse(BaseModel):
    """`record_count` counts the orders of an orders report, else the SKUs."""

    model_config = ConfigDict(from_attributes=True)

    id: UUID
    file_name: str
    created_at: datetime
    status: ReportImportStatus
    progress_percent: int
    kind: ReportKind | None
    marketplace_id: str | None
    record_count: int
    new_order_count: int
    outdated_stock_count: int
    first_order_date: date | None
    last_order_date: date | None
    error: ReportImportError | None
