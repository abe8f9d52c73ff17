"""Repricing strategies, the organization's pause switch and the log of price changes."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId, ProductId


class StrategyType(StrEnum):
    MATCH_LOWEST = "match_lowest"
    BEAT_LOWEST = "beat_lowest"
    MATCH_BUYBOX = "match_buybox"


class PriceLimit(StrEnum):
    MIN = "min"
    MAX = "max"


class PriceChangeResult(StrEnum):
    APPLIED = "applied"
    CLAMPED = "clamped"
    FAILED = "failed"


class RepricingFailure(StrEnum):
    READ_FAILED = "read_failed"
    REJECTED = "rejected"
    NOT_LIVE = "not_live"


class Strategy(Base):
    __tablename__ = "strategies"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    name: Mapped[str]
    type: Mapped[StrategyType]
    beat_by: Mapped[int] = mapped_column(default=0)
    currency: Mapped[str | None]
    """The currency of `beat_by`, which the listings must share. None for the other types."""
    excludes_fbm: Mapped[bool] = mapped_column(default=False)


class RepricerSettings(Base):
    __tablename__ = "repricer_settings"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    is_paused: Mapped[bool]


class PriceChange(Base):
    """A price update, committed before its request is sent, or a failure to read the offers."""

    __tablename__ = "price_changes"
    __table_args__ = (
        UniqueConstraint("product_id", "marketplace_id", "tick_at"),
        Index("ix_price_changes_log", "organization_id", "local_date", "id"),
        Index("ix_price_changes_result", "organization_id", "result", "local_date", "id"),
        Index("ix_price_changes_pending", "product_id", "marketplace_id", "is_pending"),
        {"sqlite_autoincrement": True},
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    product_id: Mapped[ProductId]
    marketplace_id: Mapped[str]
    currency: Mapped[str]
    tick_at: Mapped[datetime]
    """The scheduled start of the cycle."""
    created_at: Mapped[datetime] = mapped_column(index=True)
    local_date: Mapped[date]
    result: Mapped[PriceChangeResult]
    is_pending: Mapped[bool] = mapped_column(default=False)
    """Whether `new_price` has yet to be read back."""
    old_price: Mapped[int | None]
    new_price: Mapped[int | None]
    strategy_type: Mapped[StrategyType | None]
    competitor_amount: Mapped[int | None]
    """The landed price that the strategy followed."""
    beat_by: Mapped[int] = mapped_column(default=0)
    own_shipping_amount: Mapped[int] = mapped_column(default=0)
    clamped_to: Mapped[PriceLimit | None]
    failure: Mapped[RepricingFailure | None]
    amazon_message: Mapped[str | None]
