"""Suppliers and the purchase plans ordered from them."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId, ProductId


class Supplier(Base):
    __tablename__ = "suppliers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    name: Mapped[str]
    default_production_days: Mapped[int]
    default_lead_days: Mapped[int]


class PurchasePlanStatus(StrEnum):
    DRAFT = "draft"
    ORDERED = "ordered"
    SHIPPED = "shipped"
    RECEIVED = "received"
    CANCELED = "canceled"


CLOSED_PLAN_STATUSES = (PurchasePlanStatus.RECEIVED, PurchasePlanStatus.CANCELED)


class PurchasePlan(Base):
    __tablename__ = "purchase_plans"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    supplier_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("suppliers.id", ondelete="SET NULL"), index=True
    )
    currency: Mapped[str]
    status: Mapped[PurchasePlanStatus]
    created_at: Mapped[datetime]
    promised_days: Mapped[int | None]
    """Production plus lead days at the time of ordering."""
    ordered_on: Mapped[date | None]
    expected_arrival_date: Mapped[date | None]
    received_on: Mapped[date | None]


class PurchasePlanLine(Base):
    __tablename__ = "purchase_plan_lines"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("purchase_plans.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[ProductId] = mapped_column(primary_key=True, index=True)
    pool: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    quantity: Mapped[int]
    unit_cost: Mapped[int | None]
