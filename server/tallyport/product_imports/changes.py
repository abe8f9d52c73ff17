"""What an import changes, in the form in which it is stored."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from pydantic import BaseModel

from tallyport.product_imports.columns import ImportField

FieldValue = int | UUID | None


class FieldKey(NamedTuple):
    """Identifies one stored value."""

    product_id: int
    field: ImportField
    scope: str = ""
    """The currency of a cost, the marketplace id of a price limit, and otherwise empty."""


class FieldChange(NamedTuple):
    key: FieldKey
    previous_value: FieldValue
    value: FieldValue


class CostHistoryChange(NamedTuple):
    product_id: int
    currency: str
    previous_history: dict[date, int]
    history: dict[date, int]


class ChangeSet(BaseModel):
    changes: list[FieldChange] = []
    new_supplier_names: dict[UUID, str] = {}
    cost_history_changes: list[CostHistoryChange] = []
    """Recorded when the import is applied, for the undo."""
