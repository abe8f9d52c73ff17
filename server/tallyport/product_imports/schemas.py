from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, TypeAdapter, ValidationError

from tallyport.api.fields import Currency, RequestModel
from tallyport.errors import InvalidFieldError
from tallyport.models.product_imports import ProductImportStatus
from tallyport.product_imports.columns import ColumnMapping, ImportField
from tallyport.product_imports.problems import ImportProblem

_COLUMN_MAPPING_TYPE = TypeAdapter(ColumnMapping)


class ProductUploadFields(BaseModel):
    """`column_mapping` is a JSON object from field to header text. It replaces recognition."""

    currency: Currency
    column_mapping: str | None = Field(None, max_length=10_000)

    def parse_mapping(self) -> ColumnMapping | None:
        if self.column_mapping is None:
            return None
        error = InvalidFieldError(
            "column_mapping",
            "invalid_column_mapping",
            "column_mapping must map field names to distinct headers",
        )
        try:
            mapping = _COLUMN_MAPPING_TYPE.validate_json(self.column_mapping)
        except ValidationError as cause:
            raise error from cause
        if len(set(mapping.values())) < len(mapping):
            raise error
        return mapping


class ImportFieldChange(BaseModel):
    """A supplier's values are names. `marketplace_id` is set for a price limit."""

    field: ImportField
    marketplace_id: str | None
    previous_value: int | str | None
    value: int | str | None


class ImportProductChange(BaseModel):
    """The changes of one product in one currency. `unit_cost` is the cost after the import."""

    product_id: int
    sku: str
    title: str
    currency: str
    unit_cost: int | None
    fields: list[ImportFieldChange]


class ImportColumn(BaseModel):
    field: ImportField
    header: str


class ProductImportPreview(BaseModel):
    """`errors` lists at most the first 1,000 of `error_count`.

    With `is_rejected`, the only error concerns the whole file, and there are no changes.
    """

    id: UUID
    is_rejected: bool
    headers: list[str]
    columns: list[ImportColumn]
    changes: list[ImportProductChange]
    errors: list[ImportProblem]
    error_count: int
    unchanged_row_count: int
    new_supplier_names: list[str]


class CostScope(StrEnum):
    FROM_TODAY = "from_today"
    ALL_HISTORY = "all_history"


class ProductImportApplication(RequestModel):
    cost_scope: CostScope = CostScope.FROM_TODAY


class ProductImportSummary(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    status: ProductImportStatus
    file_name: str
    created_at: datetime
    changed_product_count: int
    kept_product_count: int


class ProductImportList(BaseModel):
    items: list[ProductImportSummary]
