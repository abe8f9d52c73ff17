"""Daily totals derived from order lines, transactions and costs. Only `rollups` writes them."""

import datetime

from sqlalchemy import Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped

from tallyport.enums import Channel
from tallyport.models.base import Base, OrganizationId, ProductId


class BaseMeasures:
    """Additive figures that do not depend on costs. Refunds count on the day they posted."""

    sales_amount: Mapped[int]
    revenue_amount: Mapped[int]
    unit_count: Mapped[int]
    order_count: Mapped[int]
    demand_unit_count: Mapped[int]
    """`unit_count` plus multi-channel units."""
    refund_amount: Mapped[int]
    refund_unit_count: Mapped[int]
    fee_amount: Mapped[int]
    """Posted and estimated fees, net of the credits on refunds."""
    commission_amount: Mapped[int]
    fulfillment_fee_amount: Mapped[int]
    estimated_fee_amount: Mapped[int]
    estimated_price_line_count: Mapped[int]
    """Lines whose price is estimated or unknown."""
    known_fee_unit_count: Mapped[int]
    """Units of the lines whose price and fees are posted or estimated."""
    known_fee_revenue_amount: Mapped[int]
    known_fee_refund_amount: Mapped[int]


class CostMeasures:
    """Figures that depend on costs. A line is "covered" when its cost and fees are known."""

    costed_revenue_amount: Mapped[int]
    """Revenue of the lines that have a cost, whether or not their fees are known."""
    covered_unit_count: Mapped[int]
    covered_revenue_amount: Mapped[int]
    covered_fee_amount: Mapped[int]
    covered_refund_amount: Mapped[int]
    cost_amount: Mapped[int]
    profit_amount: Mapped[int]


class ProductDailyTotal(BaseMeasures, Base):
    """It holds no cost, so a cost edit leaves it alone. `select_costed_totals` adds the cost."""

    __tablename__ = "product_daily_totals"
    __table_args__ = (
        PrimaryKeyConstraint("organization_id", "date", "product_id", "marketplace_id", "channel"),
        # On SQLite, the third column makes the index cover the forecast's backtest.
        Index("ix_product_daily_totals_product_id", "product_id", "date", "demand_unit_count"),
        {"sqlite_with_rowid": False},
    )

    organization_id: Mapped[OrganizationId]
    date: Mapped[datetime.date]
    product_id: Mapped[ProductId]
    marketplace_id: Mapped[str]
    channel: Mapped[Channel]
    currency: Mapped[str]


class DailyTotal(BaseMeasures, CostMeasures, Base):
    """One marketplace, channel and day."""

    __tablename__ = "daily_totals"
    __table_args__ = (
        PrimaryKeyConstraint("organization_id", "date", "marketplace_id", "channel"),
        Index("ix_daily_totals_version", "organization_id", "version"),
    )

    organization_id: Mapped[OrganizationId]
    date: Mapped[datetime.date]
    marketplace_id: Mapped[str]
    channel: Mapped[Channel]
    currency: Mapped[str]
    version: Mapped[int]
    """The organization's `data_version` when the row last changed."""


class EntryBlock(Base):
    """The order lines and refunds of one marketplace, channel and day, packed as arrays.

    Rankings sum a year of these in a fraction of the time that SQL takes over rows. A block holds
    no cost, so a cost edit leaves it alone. `rollups.entry_blocks` defines the format.
    """

    __tablename__ = "entry_blocks"
    __table_args__ = (PrimaryKeyConstraint("organization_id", "date", "marketplace_id", "channel"),)

    organization_id: Mapped[OrganizationId]
    date: Mapped[datetime.date]
    marketplace_id: Mapped[str]
    channel: Mapped[Channel]
    entry_count: Mapped[int]
    numbers: Mapped[bytes]
    buyer_keys: Mapped[bytes]
