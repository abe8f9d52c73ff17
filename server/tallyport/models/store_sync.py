"""The state of store authorizations and of the sync with Amazon."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.enums import Region
from tallyport.models.base import Base, OrganizationId, StoreId

LEDGER_HISTORY = timedelta(days=180)
"""How far before its authorization a store's inventory ledger is imported."""


class AuthorizationKind(StrEnum):
    STORE = "store"
    ADS = "ads"


class StoreAuthorization(Base):
    """An authorization between its start and its confirmation. Only hashes of secrets are kept."""

    __tablename__ = "store_authorizations"

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[AuthorizationKind] = mapped_column(default=AuthorizationKind.STORE)
    region: Mapped[Region]
    return_url: Mapped[str]
    expires_at: Mapped[datetime]
    state_hash: Mapped[str | None] = mapped_column(unique=True)
    """None once Amazon's callback has used the state."""
    confirmation_code_hash: Mapped[str | None] = mapped_column(unique=True)
    seller_id: Mapped[str | None]
    encrypted_refresh_token: Mapped[str | None]


class SyncReportKind(StrEnum):
    """Members are declared in descending order of priority."""

    ORDER_UPDATES = "order_updates"
    LISTINGS = "listings"
    ORDERS = "orders"
    LEDGER = "ledger"
    FBA_RETURNS = "fba_returns"
    FBM_RETURNS = "fbm_returns"
    SHIPMENTS = "shipments"


class ReportRequest(Base):
    """A report that the sync must import. Completed rows of the backfill record its progress."""

    __tablename__ = "report_requests"
    __table_args__ = ({"sqlite_autoincrement": True},)

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    store_id: Mapped[StoreId] = mapped_column(index=True)
    kind: Mapped[SyncReportKind]
    marketplace_id: Mapped[str | None]
    """None for a report over all of the store's marketplaces."""
    start_time: Mapped[datetime | None]
    end_time: Mapped[datetime | None]
    next_attempt_at: Mapped[datetime | None]
    """None when nothing is left to do."""
    amazon_report_id: Mapped[str | None]
    requested_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    cancellation_count: Mapped[int] = mapped_column(default=0)
    is_complete: Mapped[bool] = mapped_column(default=False)
    """True once imported, or assumed empty while a later attempt checks the assumption."""


class TransactionPairing(Base):
    """What is needed to count both transactions of a deferred pair once, in any order."""

    __tablename__ = "transaction_pairings"
    __table_args__ = (
        Index("ix_transaction_pairings_pair_key", "store_id", "pair_key"),
        {"sqlite_with_rowid": False},
    )

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    pair_key: Mapped[str]
    posted_at: Mapped[datetime]
    is_deferred: Mapped[bool]
    counterpart_id: Mapped[str | None]
