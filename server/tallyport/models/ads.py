"""Amazon Ads connections, their report cursors and the daily metrics. Amazon's ids are strings."""

import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.enums import AdLevel
from tallyport.models.base import Base, OrganizationId, StoreId

AdAccountId = Annotated[int, mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"))]
AdProfileId = Annotated[int, mapped_column(ForeignKey("ad_profiles.id", ondelete="CASCADE"))]


class AdConnectionStatus(StrEnum):
    ACTIVE = "active"
    REVOKED = "revoked"
    ERROR = "error"
    """Amazon keeps refusing or failing requests. The sync continues to retry."""


class AdMatchType(StrEnum):
    EXACT = "exact"
    PHRASE = "phrase"
    BROAD = "broad"
    AUTOMATIC = "automatic"
    OTHER = "other"
    """A product, category or audience target."""


class AdConnection(Base):
    __tablename__ = "ad_connections"

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    status: Mapped[AdConnectionStatus]
    encrypted_refresh_token: Mapped[str | None]
    """None once revoked."""
    authorized_at: Mapped[datetime.datetime]


class AdAccount(Base):
    """An advertiser account. One report covers all of its profiles."""

    __tablename__ = "ad_accounts"
    __table_args__ = (
        UniqueConstraint("store_id", "amazon_account_id"),
        {"sqlite_autoincrement": True},
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    store_id: Mapped[int] = mapped_column(ForeignKey("ad_connections.store_id", ondelete="CASCADE"))
    amazon_account_id: Mapped[str]


class AdProfile(Base):
    __tablename__ = "ad_profiles"
    __table_args__ = (
        UniqueConstraint("organization_id", "marketplace_id"),
        {"sqlite_autoincrement": True},
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId]
    account_id: Mapped[AdAccountId] = mapped_column(index=True)
    marketplace_id: Mapped[str]
    amazon_profile_id: Mapped[str]


class AdReportCursor(Base):
    """The imported dates of one account and level, and its running report. Ends are exclusive."""

    __tablename__ = "ad_report_cursors"
    __table_args__ = (UniqueConstraint("account_id", "level"), {"sqlite_autoincrement": True})

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    account_id: Mapped[AdAccountId]
    level: Mapped[AdLevel]
    start_date: Mapped[datetime.date | None]
    end_date: Mapped[datetime.date | None]
    refreshed_at: Mapped[datetime.datetime | None]
    """When the latest imported report that reached the current day was requested."""
    next_attempt_at: Mapped[datetime.datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    report_id: Mapped[str | None]
    report_start_date: Mapped[datetime.date | None]
    report_end_date: Mapped[datetime.date | None]
    requested_at: Mapped[datetime.datetime | None]


class AdCampaign(Base):
    __tablename__ = "ad_campaigns"

    profile_id: Mapped[AdProfileId] = mapped_column(primary_key=True)
    campaign_id: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    name: Mapped[str]


class AdKeyword(Base):
    """`keyword_id` is empty for the rows of an automatic campaign that name no target."""

    __tablename__ = "ad_keywords"

    profile_id: Mapped[AdProfileId] = mapped_column(primary_key=True)
    campaign_id: Mapped[str] = mapped_column(primary_key=True)
    keyword_id: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    text: Mapped[str]
    match_type: Mapped[AdMatchType]


class AdDailyMetric(Base):
    """Each level reports the same spend again, so a sum must stay within one level."""

    __tablename__ = "ad_daily_metrics"
    __table_args__ = (
        Index("ix_ad_daily_metrics_campaign", "profile_id", "level", "campaign_id", "date"),
        {"sqlite_with_rowid": False},
    )

    profile_id: Mapped[AdProfileId] = mapped_column(primary_key=True)
    level: Mapped[AdLevel] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    campaign_id: Mapped[str] = mapped_column(primary_key=True)
    keyword_id: Mapped[str] = mapped_column(primary_key=True)
    search_term: Mapped[str] = mapped_column(primary_key=True)
    """Like `keyword_id`, empty above its level."""
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    impression_count: Mapped[int | None]
    click_count: Mapped[int | None]
    spend_amount: Mapped[int | None]
    sales_amount: Mapped[int | None]
