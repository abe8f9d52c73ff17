"""Products that an organization looked up, their observed prices, and each member's list."""

import datetime as dt
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId, StoreId

_UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)]
_ScoutProductId = Annotated[int, mapped_column(ForeignKey("scout_products.id", ondelete="CASCADE"))]


class ScoutProduct(Base):
    """An ASIN in one marketplace, with its latest price and Amazon's fees at that price."""

    __tablename__ = "scout_products"
    __table_args__ = (
        UniqueConstraint("organization_id", "marketplace_id", "asin"),
        {"sqlite_autoincrement": True},
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    store_id: Mapped[StoreId] = mapped_column(index=True)
    marketplace_id: Mapped[str]
    asin: Mapped[str]
    title: Mapped[str]
    brand: Mapped[str | None]
    category: Mapped[str | None]
    image_url: Mapped[str | None]
    price: Mapped[int | None]
    """Including shipping. None if there is no offer in new condition."""
    is_buy_box_price: Mapped[bool]
    offer_count: Mapped[int]
    fba_fee: Mapped[int | None]
    fbm_fee: Mapped[int | None]
    checked_at: Mapped[dt.datetime]
    last_attempt_date: Mapped[dt.date]
    """The latest local date on which the price was requested, successfully or not."""


class ScoutPricePoint(Base):
    """The last price that was observed on a local date."""

    __tablename__ = "scout_price_points"

    scout_product_id: Mapped[_ScoutProductId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True, index=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    price: Mapped[int]


class ScoutItem(Base):
    """A product in one member's recent scans or favourites."""

    __tablename__ = "scout_items"
    __table_args__ = (UniqueConstraint("scout_product_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    user_id: Mapped[_UserId]
    scout_product_id: Mapped[_ScoutProductId]
    scanned_at: Mapped[dt.datetime]
    unit_cost: Mapped[int | None]
    shipping_cost: Mapped[int | None]
    is_favourite: Mapped[bool] = mapped_column(default=False)
    starred_at: Mapped[dt.datetime | None]
    starred_price: Mapped[int | None]
    """Kept when the star is removed, so that an undo can restore it."""


class ScoutScan(Base):
    """An ASIN that a counted scan matched. The matches of one scan share `scan_number`."""

    __tablename__ = "scout_scans"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    marketplace_id: Mapped[str] = mapped_column(primary_key=True)
    asin: Mapped[str] = mapped_column(primary_key=True)
    scan_number: Mapped[int]


class ScoutPreference(Base):
    """The inputs of one member's profit estimates in one marketplace."""

    __tablename__ = "scout_preferences"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    user_id: Mapped[_UserId] = mapped_column(primary_key=True)
    marketplace_id: Mapped[str] = mapped_column(primary_key=True)
    target_return_percent: Mapped[int]
    tax_basis_points: Mapped[int | None]
    """None selects the marketplace's standard rate."""
