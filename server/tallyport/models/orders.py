"""Orders and their lines."""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.enums import Channel, OrderStatus
from tallyport.models.base import Base, OrganizationId, ProductId, StoreId


class LineKind(StrEnum):
    SALE = "sale"
    CANCELED = "canceled"
    """The line or its order was canceled. It counts nowhere."""
    MULTI_CHANNEL = "multi_channel"
    """The line was sold outside Amazon. It counts only as stock demand."""


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("store_id", "amazon_order_id"),
        Index("ix_orders_purchased_at", "organization_id", "purchased_at", "id"),
        Index("ix_orders_id_suffix", "store_id", "amazon_order_id_suffix"),
        Index("ix_orders_status", "organization_id", "status", "purchased_at", "id"),
        Index(
            "ix_orders_buyer_key",
            "organization_id",
            "buyer_key",
            sqlite_where=text("buyer_key IS NOT NULL"),
            postgresql_where=text("buyer_key IS NOT NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    store_id: Mapped[StoreId]
    marketplace_id: Mapped[str]
    amazon_order_id: Mapped[str]
    amazon_order_id_suffix: Mapped[str] = mapped_column(
        Computed("substr(amazon_order_id, 13)", persisted=True)
    )
    """The id's last group of digits, by which sellers search."""
    purchased_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    """Amazon's last update time. The import with the newer value wins."""
    channel: Mapped[Channel]
    status: Mapped[OrderStatus]
    is_multi_channel: Mapped[bool] = mapped_column(default=False)
    is_replacement: Mapped[bool] = mapped_column(default=False)
    buyer_key: Mapped[str | None]
    shipped_at: Mapped[datetime | None]
    estimated_delivery_at: Mapped[datetime | None]


class OrderLine(Base):
    """All units of one product and kind in an order.

    Amazon's rows for the same SKU are summed into one line, because fees and refunds post per
    order and SKU. Amounts are line totals; None means unknown.
    """

    __tablename__ = "order_lines"
    __table_args__ = (
        Index("ix_order_lines_purchase_date", "organization_id", "purchase_date", "product_id"),
        Index("ix_order_lines_product_id", "product_id", "purchased_at"),
        {"sqlite_with_rowid": False},
    )

    order_id: Mapped[int] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    kind: Mapped[LineKind] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    line_index: Mapped[int]
    """Position in the order, sales first. The sale at index 0 carries the order's count."""
    marketplace_id: Mapped[str]
    currency: Mapped[str]
    channel: Mapped[Channel]
    purchased_at: Mapped[datetime]
    purchase_date: Mapped[date]
    """The marketplace's local date."""
    purchase_minute: Mapped[int]
    """The marketplace's wall-clock minute of the day."""
    quantity: Mapped[int]
    sales_amount: Mapped[int | None]
    revenue_amount: Mapped[int | None]
    tax_amount: Mapped[int | None]
    is_price_estimated: Mapped[bool] = mapped_column(default=False)
    estimated_fee_amount: Mapped[int | None]
