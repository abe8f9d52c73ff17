"""Products, their listings and their dated costs."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.enums import Channel
from tallyport.models.base import Base, OrganizationId, ProductId, StoreId
from tallyport.models.repricer import RepricingFailure

EARLIEST_COST_DATE = date(1970, 1, 1)
"""The `effective_date` of a product's first cost, which covers all history."""


class Product(Base):
    """One SKU of one store."""

    __tablename__ = "products"
    __table_args__ = (UniqueConstraint("store_id", "sku"), {"sqlite_autoincrement": True})

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    store_id: Mapped[StoreId]
    sku: Mapped[str]
    title: Mapped[str]
    asin: Mapped[str | None]
    upc: Mapped[str | None]
    brand: Mapped[str | None]
    category: Mapped[str | None]
    image_url: Mapped[str | None]
    has_catalog_data: Mapped[bool] = mapped_column(default=False)
    """Whether `title` came from the catalog, in which case no report overwrites it."""
    supplier_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("suppliers.id", ondelete="SET NULL"), index=True
    )
    production_days: Mapped[int | None]
    lead_days: Mapped[int | None]
    case_size: Mapped[int | None]
    discontinued_on: Mapped[date | None]


class Listing(Base):
    """A product in one marketplace. It exists wherever the product is offered or has sold."""

    __tablename__ = "listings"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    marketplace_id: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    currency: Mapped[str]
    channel: Mapped[Channel]
    price: Mapped[int | None]
    price_read_at: Mapped[datetime | None]
    """The time of the newest report with a price. An older one keeps `price` and `channel`."""
    condition: Mapped[str | None]
    is_listed: Mapped[bool | None]
    """False if deleted at Amazon. None while neither a report nor a check confirms the listing."""
    listed_on: Mapped[date | None]
    estimated_unit_fee: Mapped[int | None]
    """The latest posted fee per unit, else Amazon's estimate."""
    unit_fee_posted_at: Mapped[datetime | None]
    """When `estimated_unit_fee` posted, or None if it is Amazon's estimate."""
    min_price: Mapped[int | None]
    max_price: Mapped[int | None]
    is_repricing_on: Mapped[bool] = mapped_column(default=False)
    strategy_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("strategies.id", ondelete="SET NULL"), index=True
    )
    repricing_tick_at: Mapped[datetime | None]
    """The scheduled start of the last cycle that checked the listing."""
    repricing_failure: Mapped[RepricingFailure | None]
    """The failure that persists, until a price goes live or no change is needed."""

    @property
    def is_repriced(self) -> bool:
        """A deleted listing keeps its settings, which apply again if it returns."""
        return self.is_repricing_on and self.is_listed is not False


class ProductCost(Base):
    """A unit cost, valid from `effective_date` until the product's next cost in `currency`."""

    __tablename__ = "product_costs"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    currency: Mapped[str] = mapped_column(primary_key=True)
    effective_date: Mapped[date] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    unit_cost: Mapped[int]
