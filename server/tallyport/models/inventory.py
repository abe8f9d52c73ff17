"""Stock and its history. A `pool` is a value of `marketplaces.get_inventory_pool`."""

from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from tallyport.enums import Channel
from tallyport.models.base import Base, OrganizationId, ProductId


class StockLevel(Base):
    """The latest known stock of a product in one pool."""

    __tablename__ = "stock_levels"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    pool: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    channel: Mapped[Channel]
    available: Mapped[int]
    inbound: Mapped[int]
    taken_at: Mapped[datetime]


class LocationStock(Base):
    """Sellable FBA units in one fulfilment centre, from the latest day of the ledger."""

    __tablename__ = "location_stocks"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    pool: Mapped[str] = mapped_column(primary_key=True)
    location: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    available: Mapped[int]
    ledger_date: Mapped[date]


class StockoutPeriod(Base):
    """The half-open range of local dates without stock. Periods of one pool never overlap."""

    __tablename__ = "stockout_periods"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    pool: Mapped[str] = mapped_column(primary_key=True)
    start_date: Mapped[date] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    end_date: Mapped[date | None]
    """The first date with stock again, or None while the stock-out lasts."""


class RemovedStock(Base):
    """Marks a deleted `StockLevel`, whose stock-outs before `removed_on` stay in the lost sales.

    It has no effect while the product has a level in the pool again.
    """

    __tablename__ = "removed_stocks"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    pool: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    removed_on: Mapped[date]
