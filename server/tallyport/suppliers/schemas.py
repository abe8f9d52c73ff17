from uuid import UUID

from pydantic import BaseModel

from tallyport.api.fields import DayCount, Name, RequestModel


class SupplierCreation(RequestModel):
    id: UUID
    name: Name
    default_production_days: DayCount
    default_lead_days: DayCount


class SupplierUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    name: Name | None = None
    default_production_days: DayCount | None = None
    default_lead_days: DayCount | None = None


class SupplierDetail(BaseModel):
    id: UUID
    name: str
    default_production_days: int
    default_lead_days: int
    product_count: int
    inheriting_product_count: int
    """Linked products that take their production or lead days from this supplier."""
    open_plan_count: int


class SupplierList(BaseModel):
    items: list[SupplierDetail]
