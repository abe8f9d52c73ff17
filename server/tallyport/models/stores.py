"""Amazon seller accounts and the marketplaces in which they sell."""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint, bindparam, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from tallyport.enums import Region
from tallyport.models.base import Base, OrganizationId, StoreId

DateRange = tuple[date, date]
"""A first day, and the day after the last."""


class StoreStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REVOKED = "revoked"
    ERROR = "error"
    UPLOADED = "uploaded"
    """The store has no Amazon authorization; uploaded reports feed it."""


class StoreErrorCode(StrEnum):
    """Why a store's status is `error`."""

    APPLICATION_CREDENTIALS = "application_credentials"
    """The server's own client secret or encryption key is wrong. Its operator must fix that."""
    ACCESS_DENIED = "access_denied"
    NO_MARKETPLACES = "no_marketplaces"


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (UniqueConstraint("organization_id", "region"), {"sqlite_autoincrement": True})

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    region: Mapped[Region]
    status: Mapped[StoreStatus]
    created_at: Mapped[datetime]
    name: Mapped[str | None]
    """The storefront's name at Amazon."""
    error_code: Mapped[StoreErrorCode | None]
    seller_id: Mapped[str | None]
    encrypted_refresh_token: Mapped[str | None]
    authorized_at: Mapped[datetime | None]
    last_sync_at: Mapped[datetime | None]
    backfill_percent: Mapped[int | None]
    """Progress of the order backfill from 0 to 100, or None when none is running."""


class StoreMarketplace(Base):
    __tablename__ = "store_marketplaces"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    marketplace_id: Mapped[str] = mapped_column(primary_key=True)
    store_id: Mapped[StoreId] = mapped_column(index=True)
    is_participating: Mapped[bool] = mapped_column(default=False)
    """Whether Amazon currently lists the marketplace for the seller, so that it is synced."""
    history_start_date: Mapped[date | None]
    """The first local date that the imported orders cover."""
    orders_covered_until: Mapped[datetime | None]
    """The time up to which the imported orders are complete, apart from any gaps."""


class OrderHistoryGap(Base):
    """Days inside a marketplace's history that no import covers, so their sales are unknown."""

    __tablename__ = "order_history_gaps"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    marketplace_id: Mapped[str] = mapped_column(primary_key=True)
    start_date: Mapped[date] = mapped_column(primary_key=True)
    end_date: Mapped[date]
    """The first covered day after the gap."""
    store_id: Mapped[StoreId] = mapped_column(index=True)


_HISTORY_GAPS = (
    select(OrderHistoryGap.marketplace_id, OrderHistoryGap.start_date, OrderHistoryGap.end_date)
    .filter_by(organization_id=bindparam("organization_id"))
    .order_by(OrderHistoryGap.start_date)
)


def load_history_gaps(session: Session, organization_id: int) -> dict[str, list[DateRange]]:
    """Return the gaps by marketplace id, oldest first."""
    gaps: dict[str, list[DateRange]] = {}
    rows = session.execute(_HISTORY_GAPS, {"organization_id": organization_id})
    for marketplace_id, start_date, end_date in rows:
        gaps.setdefault(marketplace_id, []).append((start_date, end_date))
    return gaps
