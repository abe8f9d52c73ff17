"""Amounts that Amazon posted, and customer returns."""

from datetime import date, datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.enums import AccountTransactionCategory, OrderTransactionType
from tallyport.models.base import Base, OrganizationId, ProductId, StoreId


class OrderTransaction(Base):
    """The fees or the refund of one SKU in one order. A deferred pair has one row.

    Fees are positive when charged and negative when credited. Refunds are positive, without tax.
    The row names its order by Amazon's id, so it can precede the order and outlives a re-import.
    """

    __tablename__ = "order_transactions"
    __table_args__ = (
        Index("ix_order_transactions_order", "product_id", "amazon_order_id", "type"),
        Index("ix_order_transactions_store_order", "store_id", "amazon_order_id"),
        Index("ix_order_transactions_posted_date", "organization_id", "type", "posted_date"),
    )

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    amazon_order_id: Mapped[str]
    type: Mapped[OrderTransactionType]
    posted_at: Mapped[datetime]
    posted_date: Mapped[date]
    """The marketplace's local date."""
    posted_minute: Mapped[int]
    """The marketplace's wall-clock minute of the day."""
    quantity: Mapped[int]
    """0 for a service fee, which is stored as a shipment, and where Amazon omits the quantity."""
    fee_amount: Mapped[int]
    """All fees, including `commission_amount` and `fulfillment_fee_amount`."""
    commission_amount: Mapped[int] = mapped_column(default=0)
    fulfillment_fee_amount: Mapped[int] = mapped_column(default=0)
    refund_amount: Mapped[int] = mapped_column(default=0)


class AccountTransaction(Base):
    """A posted amount that belongs to no order line. Money paid to the seller is positive."""

    __tablename__ = "account_transactions"
    __table_args__ = (Index("ix_account_transactions_date", "organization_id", "posted_date"),)

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    marketplace_id: Mapped[str]
    currency: Mapped[str]
    posted_date: Mapped[date]
    category: Mapped[AccountTransactionCategory]
    amount: Mapped[int]


class ProductReturn(Base):
    __tablename__ = "product_returns"
    __table_args__ = (Index("ix_product_returns_date", "organization_id", "return_date"),)

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    amazon_order_id: Mapped[str] = mapped_column(primary_key=True)
    return_date: Mapped[date] = mapped_column(primary_key=True)
    reason: Mapped[str] = mapped_column(primary_key=True)
    """Amazon's reason code, such as `DEFECTIVE`."""
    is_sellable: Mapped[bool] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    store_id: Mapped[StoreId]
    quantity: Mapped[int]
